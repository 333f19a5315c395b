// Package csvimport reads a CSV file of employees, checks its rows and creates the valid ones.
package csvimport

import (
	"errors"
	"io"
	"regexp"
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/encoding"
	textunicode "golang.org/x/text/encoding/unicode"
	"golang.org/x/text/transform"
)

const (
	// maxTitleRowCount is how many non-empty rows may come before the header.
	maxTitleRowCount = 100
	// maxLineBytes bounds the memory that encoding/csv uses for the cells of one line.
	maxLineBytes = 256 << 10
)

var (
	defaultDelimiters = []rune{',', ';', '\t', '|'}
	// separatorLine matches the "sep=;" line that Excel reads and does not show as a row.
	separatorLine = regexp.MustCompile(`^"?(?i:sep)=([,;\t|])[",;\t| ]*\n`)
	// textCell matches ="0042" and '0042, which exports use to keep leading zeros in a spreadsheet.
	textCell   = regexp.MustCompile(`^(?:="(.*)"|'(.*))$`)
	totalLabel = regexp.MustCompile(`(?i)^(?:grand |sub)?totals?\b`)
)

// Row is one row of a file, with its cells cleaned.
type Row struct {
	// Number is the row number that a spreadsheet shows.
	Number int
	Code   string
	Name   string
	Email  string
	Site   string
	// HasExtraCells is true when the row has text beyond the header's last column, which means that
	// an unquoted delimiter has shifted its cells.
	HasExtraCells bool
}

// Parse returns the employee rows of a file, or an *apperror.Error that names why it is unreadable.
func Parse(content []byte) ([]Row, error) {
	if len(content) > MaxFileBytes {
		return nil, ErrFileTooLarge
	}
	decoded, _, err := transform.Bytes(transform.Chain(textunicode.BOMOverride(transform.Nop), encoding.UTF8Validator), content)
	if err != nil {
		return nil, ErrNotUTF8
	}
	if slices.Contains(decoded, 0) {
		return nil, ErrNotUTF8.WithMessage(`The file has NUL bytes, so it is not CSV text. Save it as "CSV UTF-8" and try again`)
	}
	text := strings.ReplaceAll(strings.ReplaceAll(string(decoded), "\r\n", "\n"), "\r", "\n")
	for line := range strings.Lines(text) {
		if len(line) > maxLineBytes {
			return nil, ErrNotUTF8.WithMessage(`The file has a line over the limit of 256 KB. Save it as "CSV UTF-8" and try again`)
		}
	}
	reader, fileHeader, err := findHeader(text)
	if err != nil {
		return nil, err
	}
	return readRows(reader, fileHeader)
}

// findHeader tries each delimiter until a row names the code and name columns. It returns a reader
// positioned after that row.
func findHeader(text string) (*recordReader, header, error) {
	delimiters := defaultDelimiters
	if match := separatorLine.FindStringSubmatch(text); match != nil {
		text, delimiters = text[len(match[0]):], []rune(match[1])
	}
	var hasRecord, hasCodeColumn bool
	// With the wrong delimiter, balanced quotes also look unclosed.
	hasUnbalancedQuotes := strings.Count(text, `"`)%2 == 1
	var quoteError error
	for _, delimiter := range delimiters {
		reader := newRecordReader(text, delimiter)
		for range maxTitleRowCount + 1 {
			current, err := reader.readRecord()
			if errors.Is(err, io.EOF) {
				break
			}
			if err != nil {
				return nil, header{}, err
			}
			candidate := parseHeader(current.cells)
			if candidate.hasColumn(codeColumn) && candidate.hasName() {
				return reader, candidate, checkHeader(current, candidate)
			}
			hasRecord = true
			hasCodeColumn = hasCodeColumn || candidate.hasColumn(codeColumn)
			if hasUnbalancedQuotes && quoteError == nil {
				quoteError = current.checkQuotes()
			}
		}
	}
	switch {
	case !hasRecord:
		return nil, header{}, ErrEmpty
	case quoteError != nil:
		return nil, header{}, quoteError
	case hasCodeColumn:
		return nil, header{}, ErrNameColumnMissing
	default:
		return nil, header{}, ErrCodeColumnMissing
	}
}

func checkHeader(source record, fileHeader header) error {
	if title := fileHeader.duplicateTitle; title != "" {
		return ErrDuplicateColumn.WithMessage("The file has two columns named %q", title).WithField("column", title)
	}
	return source.checkQuotes()
}

func readRows(reader *recordReader, fileHeader header) ([]Row, error) {
	var rows []Row
	for {
		current, err := reader.readRecord()
		if errors.Is(err, io.EOF) {
			break
		}
		if err != nil {
			return nil, err
		}
		if err := current.checkQuotes(); err != nil {
			return nil, err
		}
		row := buildRow(current, fileHeader)
		if fileHeader.isRepeatedIn(current.cells) || isTotalRow(row) {
			continue
		}
		if len(rows) == MaxRowCount {
			return nil, ErrTooManyRows
		}
		rows = append(rows, row)
	}
	if len(rows) == 0 {
		return nil, ErrEmpty
	}
	return rows, nil
}

func buildRow(source record, fileHeader header) Row {
	extraCells := source.cells[min(fileHeader.cellCount, len(source.cells)):]
	return Row{
		Number:        source.number,
		Code:          textCell.ReplaceAllString(fileHeader.getCell(source.cells, codeColumn), "$1$2"),
		Name:          fileHeader.getName(source.cells),
		Email:         strings.ToLower(fileHeader.getCell(source.cells, emailColumn)),
		Site:          fileHeader.getCell(source.cells, siteColumn),
		HasExtraCells: slices.ContainsFunc(extraCells, hasText),
	}
}

// isTotalRow matches a report's last row, which has at most a number where the name would be.
func isTotalRow(row Row) bool {
	return totalLabel.MatchString(row.Code) && !strings.ContainsFunc(row.Name, unicode.IsLetter)
}
