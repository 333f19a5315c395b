package httpapi

import (
	"context"
	"fmt"
	"io"
	"net/http"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/report"
	"daymark/server/internal/timesheet"
)

func (s *Server) ListReportRows(ctx context.Context, request gen.ListReportRowsRequestObject) (gen.ListReportRowsResponseObject, error) {
	page, err := s.listReportPage(ctx, request.Params)
	if err != nil {
		return nil, err
	}
	return gen.ListReportRows200JSONResponse(page), nil
}

func (s *Server) listReportPage(ctx context.Context, params gen.ListReportRowsParams) (gen.ReportPage, error) {
	page, err := s.Reports.ListRows(ctx, getCaller(ctx),
		report.Request{From: params.From.Time, To: params.To.Time, SiteID: params.SiteID, EmployeeID: params.EmployeeID},
		database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return gen.ReportPage{}, err
	}
	return gen.ReportPage{Items: mapSlice(page.Items, toReportRowResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetReportTotals(ctx context.Context, request gen.GetReportTotalsRequestObject) (gen.GetReportTotalsResponseObject, error) {
	totals, err := s.Reports.GetTotals(ctx, getCaller(ctx), fromReportParams(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.GetReportTotals200JSONResponse{
		WorkedHours:     timesheet.ConvertToHours(totals.WorkedHundredths),
		RowCount:        totals.RowCount,
		MissingOutCount: totals.MissingOutCount,
		Days: mapSlice(totals.Days, func(day report.DailyTotal) gen.DailyTotal {
			return gen.DailyTotal{
				WorkDate:      types.Date{Time: day.WorkDate},
				WorkedHours:   timesheet.ConvertToHours(day.WorkedHundredths),
				EmployeeCount: day.EmployeeCount,
			}
		}),
	}, nil
}

func (s *Server) GetExportCheck(ctx context.Context, request gen.GetExportCheckRequestObject) (gen.GetExportCheckResponseObject, error) {
	check, err := s.Reports.CheckExport(ctx, getCaller(ctx), fromReportParams(gen.GetReportTotalsParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return gen.GetExportCheck200JSONResponse{
		MissingOutCount: check.MissingOutCount,
		StillInCount:    check.StillInCount,
		OpenReviewCount: check.OpenReviewCount,
		Stations: mapSlice(check.Stations, func(station model.Device) gen.UnsyncedStation {
			return gen.UnsyncedStation{ID: station.ID, Name: station.Name, QueuedMarkCount: station.QueuedMarkCount, LastSeenAt: station.LastSeenAt}
		}),
	}, nil
}

func (s *Server) ExportReport(ctx context.Context, request gen.ExportReportRequestObject) (gen.ExportReportResponseObject, error) {
	export, err := s.Reports.PrepareExport(ctx, getCaller(ctx), fromReportParams(gen.GetReportTotalsParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return csvResponse{fileName: fmt.Sprintf("attendance-%s-%s.csv", request.Params.From, request.Params.To), write: export.WriteCSV}, nil
}

// csvResponse streams a file. The status is sent with the first bytes, so an earlier failure still
// gets an error response.
type csvResponse struct {
	fileName string
	write    func(io.Writer) error
}

func (r csvResponse) VisitExportReportResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Type", "text/csv; charset=utf-8")
	writer.Header().Set("Content-Disposition", fmt.Sprintf("attachment; filename=%q", r.fileName))
	return r.write(writer)
}

func fromReportParams(params gen.GetReportTotalsParams) report.Request {
	return report.Request{From: params.From.Time, To: params.To.Time, SiteID: params.SiteID, EmployeeID: params.EmployeeID}
}

func toReportRowResponse(row report.Row) gen.ReportRow {
	return gen.ReportRow{
		WorkDate:      types.Date{Time: row.WorkDate},
		EmployeeID:    row.EmployeeID,
		Code:          row.Code,
		Name:          row.Name,
		SiteID:        row.SiteID,
		FirstIn:       row.FirstIn,
		LastOut:       row.LastOut,
		WorkedHours:   timesheet.ConvertToHours(row.WorkedHundredths),
		WorkedSeconds: row.WorkedSeconds,
		MinutesLate:   row.MinutesLate,
		Flags:         mapSlice(row.Flags(), toDayFlagResponse),
		StillIn:       row.StillIn,
		Intervals:     mapSlice(row.Intervals, toIntervalResponse),
	}
}

func toDayFlagResponse(flag model.DayFlag) gen.DayFlag {
	return gen.DayFlag(flag)
}

func toIntervalResponse(interval model.Interval) gen.WorkInterval {
	return gen.WorkInterval{In: interval.In, Out: interval.Out}
}
