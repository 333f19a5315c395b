package report

import (
	"bufio"
	"context"
	"encoding/csv"
	"fmt"
	"io"
	"strconv"
	"strings"
	"time"

	"daymark/server/internal/access"
	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

// byteOrderMark makes Excel read the file as UTF-8.
const byteOrderMark = "\uFEFF"

const csvBufferBytes = 64 << 10

var exportHeader = []string{"date", "code", "name", "site", "first_in", "last_out", "worked_hours", "flags"}

// Export is a checked request for a CSV file.
type Export struct {
	scope scope
}

// PrepareExport checks the request, so that a refusal comes before any of the file is sent.
func (s *Service) PrepareExport(ctx context.Context, caller access.Caller, request Request) (Export, error) {
	scope, err := s.openScope(ctx, caller, request)
	return Export{scope: scope}, err
}

// WriteCSV streams the rows to output, oldest date first and then by name. A slow output does not
// keep the query's database connection.
func (e Export) WriteCSV(output io.Writer) error {
	return writeThroughSpool(output, e.writeRows)
}

func (e Export) writeRows(output io.Writer) error {
	rows, err := e.scope.queryDaysWithEmployees().
		Joins("JOIN sites ON sites.id = days.site_id").
		Select(`days.work_date, employees.code, employees.name, sites.name, first_in, last_out, worked_hundredths,
			missing_out_count, missing_in, long_interval, ambiguous_pairs`).
		Order("days.work_date, employees.name, employees.id").Rows()
	if err != nil {
		return fmt.Errorf("query export rows: %w", err)
	}
	defer rows.Close()

	writer := NewCSVWriter(output, exportHeader)
	var day model.WorkDay
	var code, name, site string
	for rows.Next() {
		err := rows.Scan(&day.WorkDate, &code, &name, &site, &day.FirstIn, &day.LastOut, &day.WorkedHundredths,
			&day.MissingOutCount, &day.MissingIn, &day.LongInterval, &day.AmbiguousPairs)
		if err != nil {
			return fmt.Errorf("scan export row: %w", err)
		}
		record := []string{
			day.WorkDate.Format(time.DateOnly), EscapeFormula(code), EscapeFormula(name), EscapeFormula(site),
			e.formatTime(day.FirstIn), e.formatTime(day.LastOut), FormatHours(day.WorkedHundredths), joinFlags(day.Flags()),
		}
		if err := writer.Write(record); err != nil {
			return fmt.Errorf("write export row: %w", err)
		}
	}
	if err := rows.Err(); err != nil {
		return fmt.Errorf("read export rows: %w", err)
	}
	writer.Flush()
	return writer.Error()
}

func (e Export) formatTime(instant *time.Time) string {
	if instant == nil {
		return ""
	}
	return instant.In(e.scope.rules.Location).Format(time.TimeOnly)
}

// NewCSVWriter returns a buffered writer of a file that Excel opens cleanly, with header written.
// Its Error method reports any failure after Flush.
func NewCSVWriter(output io.Writer, header []string) *csv.Writer {
	writer := csv.NewWriter(bufio.NewWriterSize(output, csvBufferBytes))
	writer.UseCRLF = true
	_ = writer.Write(append([]string{byteOrderMark + header[0]}, header[1:]...)) // Error reports it.
	return writer
}

// EscapeFormula keeps a spreadsheet from evaluating text as a formula.
func EscapeFormula(text string) string {
	if strings.IndexAny(text, "=+-@\t\r") == 0 {
		return "'" + text
	}
	return text
}

// FormatHours returns hundredths of an hour as hours with two decimals.
func FormatHours(hundredths int) string {
	return strconv.FormatFloat(timesheet.ConvertToHours(hundredths), 'f', 2, 64)
}

func joinFlags(flags []model.DayFlag) string {
	names := make([]string, len(flags))
	for index, flag := range flags {
		names[index] = string(flag)
	}
	return strings.Join(names, " ")
}
