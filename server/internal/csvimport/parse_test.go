package csvimport_test

import (
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/text/encoding/unicode"

	"daymark/server/internal/apperror"
	"daymark/server/internal/csvimport"
	"daymark/server/internal/model"
)

const (
	sampleDirectory = "../../../testdata/import"
	headerLine      = "code,name,email,site\n"
	cleanRows       = "0042,Zoë Marlowe,zoe@example.com,Main site\nE11,\"Hallam, Jörg\",,Main site\n"
	cleanText       = headerLine + cleanRows
)

var mainSite = model.Site{ID: uuid.New(), Name: "Main site"}

func readSample(t testing.TB, fileName string) string {
	t.Helper()
	content, err := os.ReadFile(filepath.Join(sampleDirectory, fileName))
	require.NoError(t, err)
	return string(content)
}

func parseText(t *testing.T, text string) []csvimport.Row {
	t.Helper()
	rows, err := csvimport.Parse([]byte(text))
	require.NoError(t, err)
	return rows
}

func encodeUTF16(t *testing.T, text string, order unicode.Endianness, policy unicode.BOMPolicy) string {
	t.Helper()
	encoded, err := unicode.UTF16(order, policy).NewEncoder().String(text)
	require.NoError(t, err)
	return encoded
}

func buildFile(rowCount int) string {
	var text strings.Builder
	text.WriteString(headerLine)
	for index := range rowCount {
		fmt.Fprintf(&text, "E%d,Employee %d,employee%d@example.com,Main site\n", index, index, index)
	}
	return text.String()
}

func TestParse_ReadsEveryFormLikeTheCleanFile(t *testing.T) {
	tabText := "code\tname\temail\tsite\n0042\tZoë Marlowe\tzoe@example.com\tMain site\nE11\t \"Hallam, Jörg\" \t\tMain site\n"
	forms := map[string]string{
		"clean.csv":             readSample(t, "clean.csv"),
		"excel-utf8.csv":        readSample(t, "excel-utf8.csv"),
		"semicolon-title.csv":   readSample(t, "semicolon-title.csv"),
		"hr-export.csv":         readSample(t, "hr-export.csv"),
		"tabs":                  tabText,
		"sep line":              "sep=;\r\ncode;name;email\r\n0042;Zoë Marlowe;zoe@example.com\r\nE11;Hallam, Jörg;\r\n",
		"carriage returns":      strings.ReplaceAll(cleanText, "\n", "\r"),
		"no final line ending":  strings.TrimSuffix(cleanText, "\n"),
		"UTF-16 little-endian":  encodeUTF16(t, tabText, unicode.LittleEndian, unicode.UseBOM),
		"UTF-16 big-endian":     encodeUTF16(t, cleanText, unicode.BigEndian, unicode.UseBOM),
		"title rows":            "\"Staff; January\"\nName,Northwind Ltd\n\n" + cleanText,
		"empty rows":            "\n" + headerLine + ",,,\n \n" + cleanRows + "\n\n",
		"decorative lines":      "```\n" + headerLine + "----,----\n" + cleanRows + "```\n",
		"total row":             cleanText + "Total,2,,\n",
		"repeated header":       cleanText + headerLine,
		"reordered columns":     "SITE,Notes,EMAIL,NAME,CODE\nMain site,\"a\nb\",zoe@example.com,Zoë Marlowe,0042\n,,,\"Hallam, Jörg\",E11\n",
		"spaces around values":  "code , name , email\n 0042\u00a0, Zoë  Marlowe ,\u200bzoe@example.com\n \"E11\" , \"Hallam, Jörg\" , \n",
		"decomposed accents":    strings.ReplaceAll(cleanText, "ë", "e\u0308"),
		"short rows":            headerLine + "0042,Zoë Marlowe,zoe@example.com\nE11,\"Hallam, Jörg\"\n",
		"trailing delimiters":   headerLine + strings.ReplaceAll(cleanRows, "\n", ",,\n"),
		"code as a formula":     strings.Replace(cleanText, "0042", `="0042"`, 1),
		"code after apostrophe": strings.Replace(cleanText, "0042", "'0042", 1),
		"Employee ID":           "Employee ID,Full name,Work email,Location\n" + cleanRows,
		"Employee Number":       "Employee Number,Employee Name,Company email,Branch\n" + cleanRows,
		"Badge ID":              "badge_id,name,E-mail address,site\n" + cleanRows,
		"Spanish headers":       "Código,Nombre,Correo electrónico,Sede\n" + cleanRows,
	}
	expected := [][]string{
		{"0042", "Zoë Marlowe", "zoe@example.com", "Main site"},
		{"E11", "Hallam, Jörg", "", "Main site"},
	}
	for name, text := range forms {
		t.Run(name, func(t *testing.T) {
			var actual [][]string
			for _, row := range csvimport.CheckRows(parseText(t, text), []model.Site{mainSite}, nil) {
				assert.Nil(t, row.Error)
				actual = append(actual, []string{row.Code, row.Name, row.Email, row.Site})
			}
			assert.Equal(t, expected, actual)
		})
	}
}

func TestParse_BuildsTheFullName(t *testing.T) {
	for _, text := range []string{
		"code,Last name,First name\n1,Marlowe,Zoë",
		"code,Name,Surname\n1,Zoë,Marlowe",
		"code,Name,Surname\n1,Zoë Marlowe,Marlowe",
		"code,Name,Surname\n1,Zoë Marlowe,MARLOWE",
		"code,First name,Last name,Full name\n1,Z.,Marlowe,Zoë Marlowe",
		"code,name\n1,\"Zoë\nMarlowe\"",
	} {
		assert.Equal(t, "Zoë Marlowe", parseText(t, text)[0].Name, text)
	}
}

func TestParse_KeepsASurnameThatIsPartOfTheFirstName(t *testing.T) {
	rows := parseText(t, "code,Name,Surname\n1,Martina,Martin")

	assert.Equal(t, "Martina Martin", rows[0].Name)
}

func TestParse_KeepsQuotesInsideAName(t *testing.T) {
	rows := parseText(t, "code,name\n1,Robert \"Bob\" Lane\n2,\"Robert \"\"Bob\"\" Lane\"\n")

	assert.Equal(t, `Robert "Bob" Lane`, rows[0].Name)
	assert.Equal(t, `Robert "Bob" Lane`, rows[1].Name)
}

func TestParse_NumbersRowsLikeASpreadsheet(t *testing.T) {
	rows := parseText(t, "sep=,\nTitle\n\ncode,name,notes\n1,Ada,\"two\nlines\"\n\n,,\n2,Ugo,\n")

	assert.Equal(t, []int{4, 7}, []int{rows[0].Number, rows[1].Number})
}

func TestParse_AcceptsTheRowLimit(t *testing.T) {
	assert.Len(t, parseText(t, buildFile(2000)+",,,\n"), 2000)
}

func TestParse_NamesWhyAFileIsRefused(t *testing.T) {
	cases := map[string]struct {
		text            string
		expectedError   error
		expectedMessage string
	}{
		"windows-1252.csv":       {readSample(t, "windows-1252.csv"), csvimport.ErrNotUTF8, `"CSV UTF-8"`},
		"late legacy byte":       {buildFile(500) + "X1,Zo\xeb,,\n", csvimport.ErrNotUTF8, `"CSV UTF-8"`},
		"legacy byte after BOM":  {"\ufeff" + headerLine + "X1,Zo\xeb,,\n", csvimport.ErrNotUTF8, `"CSV UTF-8"`},
		"workbook":               {"PK\x03\x04\x14\x00\x06\x00", csvimport.ErrNotUTF8, `"CSV UTF-8"`},
		"UTF-16 without BOM":     {encodeUTF16(t, "code,name\n1,Ada", unicode.LittleEndian, unicode.IgnoreBOM), csvimport.ErrNotUTF8, `"CSV UTF-8"`},
		"empty file":             {"", csvimport.ErrEmpty, "no employee rows"},
		"header only":            {headerLine, csvimport.ErrEmpty, "no employee rows"},
		"no header":              {cleanRows, csvimport.ErrCodeColumnMissing, `"code" column`},
		"no name column":         {"\"code\";\"First name\"\n1;Ada", csvimport.ErrNameColumnMissing, `"name" column`},
		"two name columns":       {"code,Name,name\n1,Ada,Ugo", csvimport.ErrDuplicateColumn, `"Name"`},
		"unclosed quote":         {headerLine + "1,\"Ada,,\n" + cleanRows, csvimport.ErrUnclosedQuote, "Row 2"},
		"unclosed in last row":   {cleanText + "1,\"Ada", csvimport.ErrUnclosedQuote, "Row 4"},
		"unclosed in the header": {"code,\"name\n1,Ada\n", csvimport.ErrUnclosedQuote, "Row 1"},
		"2,001 rows":             {buildFile(2001), csvimport.ErrTooManyRows, "2,000"},
		"over 5 MB":              {cleanText + strings.Repeat("\n", 5<<20), csvimport.ErrFileTooLarge, "5 MB"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			_, err := csvimport.Parse([]byte(testCase.text))

			require.ErrorIs(t, err, testCase.expectedError)
			assert.ErrorContains(t, err, testCase.expectedMessage)
		})
	}
}

func FuzzParse(f *testing.F) {
	entries, err := filepath.Glob(filepath.Join(sampleDirectory, "*.csv"))
	require.NoError(f, err)
	for _, entry := range entries {
		f.Add([]byte(readSample(f, filepath.Base(entry))))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		rows, err := csvimport.Parse(content)
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		require.NotEmpty(t, rows)
		previousNumber := 1
		for _, row := range rows {
			require.Greater(t, row.Number, previousNumber)
			previousNumber = row.Number
			text := row.Code + row.Name + row.Email + row.Site
			require.True(t, utf8.ValidString(text))
			require.False(t, strings.ContainsAny(text, "\x00\r\n"))
		}
	})
}
