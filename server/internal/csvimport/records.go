package csvimport

import (
	"encoding/csv"
	"errors"
	"fmt"
	"io"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"unicode"
)

// record is one non-empty row of a file.
type record struct {
	// number is the row number that a spreadsheet shows: blank lines count, and a cell with line
	// breaks stays in one row.
	number           int
	cells            []string
	hasUnclosedQuote bool
}

// recordReader reads text whose lines end in "\n". Like a spreadsheet, it accepts a quote inside an
// unquoted cell and spaces around a quoted one.
type recordReader struct {
	text           string
	reader         *csv.Reader
	previousNumber int
	previousLine   int
}

func newRecordReader(text string, delimiter rune) *recordReader {
	// encoding/csv has no option for spaces between a quote and a delimiter.
	if strings.Contains(text, `" `) || strings.Contains(text, ` "`) {
		separator := regexp.QuoteMeta(string(delimiter))
		text = regexp.MustCompile(`(?m)" +(`+separator+`|$)`).ReplaceAllString(text, `"$1`)
		text = regexp.MustCompile(`(?m)(^|`+separator+`) +"`).ReplaceAllString(text, `$1"`)
	}
	reader := newCSVReader(text, delimiter)
	reader.LazyQuotes = true
	return &recordReader{text: text, reader: reader}
}

func newCSVReader(text string, delimiter rune) *csv.Reader {
	reader := csv.NewReader(strings.NewReader(text))
	reader.Comma = delimiter
	reader.FieldsPerRecord = -1
	reader.ReuseRecord = true
	return reader
}

// readRecord returns the next non-empty record, or io.EOF. Its cells are valid until the next call.
func (r *recordReader) readRecord() (record, error) {
	for {
		startOffset := r.reader.InputOffset()
		cells, err := r.reader.Read()
		if errors.Is(err, io.EOF) {
			return record{}, io.EOF
		}
		if err != nil {
			return record{}, fmt.Errorf("read the record after row %d: %w", r.previousNumber, err)
		}
		source := strings.Trim(r.text[startOffset:r.reader.InputOffset()], "\n")
		startLine, _ := r.reader.FieldPos(0)
		r.previousNumber += startLine - r.previousLine
		r.previousLine = startLine + strings.Count(source, "\n")
		if slices.ContainsFunc(cells, hasText) {
			return record{r.previousNumber, cells, hasUnclosedQuote(source, r.reader.Comma)}, nil
		}
	}
}

// hasUnclosedQuote reads one record's source strictly, because LazyQuotes lets an unclosed quote
// absorb the rows that follow it.
func hasUnclosedQuote(source string, delimiter rune) bool {
	if !strings.Contains(source, `"`) {
		return false
	}
	_, err := newCSVReader(source, delimiter).Read()
	if errors.Is(err, csv.ErrBareQuote) {
		return strings.Contains(source, "\n")
	}
	return err != nil
}

func (r record) checkQuotes() error {
	if !r.hasUnclosedQuote {
		return nil
	}
	return ErrUnclosedQuote.WithMessage("Row %d has an unclosed quote", r.number).WithField("row", strconv.Itoa(r.number))
}

// hasText is false for a cell without a letter or a digit, such as a line of dashes.
func hasText(cell string) bool {
	return strings.ContainsFunc(cell, isAlphanumeric)
}

func isAlphanumeric(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}
