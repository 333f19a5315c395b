package csvimport_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/csvimport"
	"daymark/server/internal/model"
)

func TestCheckRows_RejectsEachFaultInTheSample(t *testing.T) {
	rows := csvimport.CheckRows(parseText(t, readSample(t, "row-errors.csv")), []model.Site{mainSite}, nil)

	actual := map[int]csvimport.RowErrorCode{}
	for _, row := range rows {
		if row.Error != nil {
			actual[row.Number] = row.Error.Code
		}
	}
	assert.Equal(t, map[int]csvimport.RowErrorCode{
		3: csvimport.DuplicateCode,
		4: csvimport.EmptyName,
		5: csvimport.InvalidEmail,
		6: csvimport.UnknownSite,
		7: csvimport.InvalidCode,
	}, actual)
}

func TestCheckRows_NamesTheFirstRowOfADuplicateCode(t *testing.T) {
	rows := csvimport.CheckRows(parseText(t, "code,name\nA1,Ada\na1,Ugo\nA1,Vera"), []model.Site{mainSite}, nil)

	require.NotNil(t, rows[2].Error)
	assert.Equal(t, 2, rows[2].Error.DuplicateOfRow)
}

func TestCheckRows_KeepsCodesApartByLeadingZeros(t *testing.T) {
	rows := csvimport.CheckRows(parseText(t, "code,name\n042,Ada"), []model.Site{mainSite}, []string{"42", "0042"})

	assert.Nil(t, rows[0].Error)
}

func TestCheckRows_RejectsRow(t *testing.T) {
	sites := []model.Site{mainSite, {ID: uuid.New(), Name: "Harbour"}}
	cases := map[string]struct {
		line         string
		expectedCode csvimport.RowErrorCode
	}{
		"existing code in another case": {"e7,Ada,,Harbour", csvimport.CodeTaken},
		"empty code":                    {",Ada,,Harbour", csvimport.InvalidCode},
		"code of 21 characters":         {strings.Repeat("1", 21) + ",Ada,,Harbour", csvimport.InvalidCode},
		"code in scientific notation":   {"1.2E+11,Ada,,Harbour", csvimport.InvalidCode},
		"name of 101 characters":        {"1," + strings.Repeat("a", 101) + ",,Harbour", csvimport.InvalidName},
		"name with a lost letter":       {"1,Zo\ufffd,,Harbour", csvimport.InvalidName},
		"unquoted delimiter":            {"1,Hallam, Jörg,,Harbour", csvimport.ExtraCells},
		"empty site among several":      {"1,Ada,,", csvimport.MissingSite},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			rows := csvimport.CheckRows(parseText(t, headerLine+testCase.line), sites, []string{"E7"})

			require.NotNil(t, rows[0].Error)
			assert.Equal(t, testCase.expectedCode, rows[0].Error.Code)
		})
	}
}
