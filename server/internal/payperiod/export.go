package payperiod

import (
	"context"
	"fmt"
	"io"
	"strconv"
	"time"

	"daymark/server/internal/access"
	"daymark/server/internal/report"
)

var exportHeader = []string{"from", "to", "code", "name", "days", "regular_hours", "overtime_hours", "total_hours", "incomplete_days"}

// Export is the content of a CSV file.
type Export struct {
	request report.Request
	rows    []Row
}

// PrepareExport reads every row, so that a failure comes before any of the file is sent.
func (s *Service) PrepareExport(ctx context.Context, caller access.Caller, request report.Request) (Export, error) {
	export := Export{request: request}
	err := s.readPeriod(ctx, caller, request, func(p period) error {
		return p.queryRows().Order("name, employee_id").Find(&export.rows).Error
	})
	return export, err
}

// WriteCSV writes the rows to output, by name.
func (e Export) WriteCSV(output io.Writer) error {
	writer := report.NewCSVWriter(output, exportHeader)
	from, to := e.request.From.Format(time.DateOnly), e.request.To.Format(time.DateOnly)
	for _, row := range e.rows {
		err := writer.Write([]string{
			from, to, report.EscapeFormula(row.Code), report.EscapeFormula(row.Name), strconv.Itoa(row.DayCount),
			report.FormatHours(row.GetRegularHundredths()), report.FormatHours(row.OvertimeHundredths),
			report.FormatHours(row.WorkedHundredths), strconv.Itoa(row.IncompleteDayCount),
		})
		if err != nil {
			return fmt.Errorf("write pay period row: %w", err)
		}
	}
	writer.Flush()
	return writer.Error()
}
