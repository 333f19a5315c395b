package httpapi

import (
	"context"
	"fmt"
	"net/http"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/payperiod"
	"daymark/server/internal/report"
	"daymark/server/internal/timesheet"
)

func (s *Server) ListPayPeriodRows(ctx context.Context, request gen.ListPayPeriodRowsRequestObject) (gen.ListPayPeriodRowsResponseObject, error) {
	page, err := s.findPayPeriodPage(ctx, request.Params)
	return gen.ListPayPeriodRows200JSONResponse(page), err
}

func (s *Server) ListIntegrationPayPeriodRows(
	ctx context.Context, request gen.ListIntegrationPayPeriodRowsRequestObject,
) (gen.ListIntegrationPayPeriodRowsResponseObject, error) {
	page, err := s.findPayPeriodPage(ctx, gen.ListPayPeriodRowsParams(request.Params))
	return gen.ListIntegrationPayPeriodRows200JSONResponse(page), err
}

func (s *Server) GetPayPeriodTotals(ctx context.Context, request gen.GetPayPeriodTotalsRequestObject) (gen.GetPayPeriodTotalsResponseObject, error) {
	totals, err := s.PayPeriods.GetTotals(ctx, getCaller(ctx), fromReportParams(gen.GetReportTotalsParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return gen.GetPayPeriodTotals200JSONResponse{
		EmployeeCount:      totals.EmployeeCount,
		RegularHours:       timesheet.ConvertToHours(totals.GetRegularHundredths()),
		OvertimeHours:      timesheet.ConvertToHours(totals.OvertimeHundredths),
		TotalHours:         timesheet.ConvertToHours(totals.WorkedHundredths),
		IncompleteDayCount: totals.IncompleteDayCount,
		Locked:             totals.IsLocked,
		Locks:              mapSlice(totals.Locks, toPeriodLockResponse),
	}, nil
}

func (s *Server) ExportPayPeriod(ctx context.Context, request gen.ExportPayPeriodRequestObject) (gen.ExportPayPeriodResponseObject, error) {
	export, err := s.PayPeriods.PrepareExport(ctx, getCaller(ctx), fromReportParams(gen.GetReportTotalsParams(request.Params)))
	if err != nil {
		return nil, err
	}
	return csvResponse{fileName: fmt.Sprintf("pay-period-%s-%s.csv", request.Params.From, request.Params.To), write: export.WriteCSV}, nil
}

func (r csvResponse) VisitExportPayPeriodResponse(writer http.ResponseWriter) error {
	return r.VisitExportReportResponse(writer)
}

func (s *Server) ListPeriodLocks(ctx context.Context, request gen.ListPeriodLocksRequestObject) (gen.ListPeriodLocksResponseObject, error) {
	page, err := s.PayPeriods.ListLocks(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListPeriodLocks200JSONResponse{Items: mapSlice(page.Items, toPeriodLockResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) LockPeriod(ctx context.Context, request gen.LockPeriodRequestObject) (gen.LockPeriodResponseObject, error) {
	lock, err := s.PayPeriods.Lock(ctx, getCaller(ctx), request.Body.From.Time, request.Body.To.Time)
	if err != nil {
		return nil, err
	}
	return gen.LockPeriod201JSONResponse(toPeriodLockResponse(lock)), nil
}

func (s *Server) UnlockPeriod(ctx context.Context, request gen.UnlockPeriodRequestObject) (gen.UnlockPeriodResponseObject, error) {
	lock, err := s.PayPeriods.Unlock(ctx, getCaller(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	return gen.UnlockPeriod200JSONResponse(toPeriodLockResponse(lock)), nil
}

func (s *Server) findPayPeriodPage(ctx context.Context, params gen.ListPayPeriodRowsParams) (gen.PayPeriodPage, error) {
	page, err := s.PayPeriods.ListRows(ctx, getCaller(ctx),
		report.Request{From: params.From.Time, To: params.To.Time, SiteID: params.SiteID, EmployeeID: params.EmployeeID},
		database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	return gen.PayPeriodPage{Items: mapSlice(page.Items, toPayPeriodRowResponse), NextCursor: page.NextCursor, Locked: page.IsLocked}, err
}

func toPayPeriodRowResponse(row payperiod.Row) gen.PayPeriodRow {
	return gen.PayPeriodRow{
		EmployeeID:         row.EmployeeID,
		Code:               row.Code,
		Name:               row.Name,
		DayCount:           row.DayCount,
		RegularHours:       timesheet.ConvertToHours(row.GetRegularHundredths()),
		OvertimeHours:      timesheet.ConvertToHours(row.OvertimeHundredths),
		TotalHours:         timesheet.ConvertToHours(row.WorkedHundredths),
		IncompleteDayCount: row.IncompleteDayCount,
	}
}

func toPeriodLockResponse(lock payperiod.LockDetail) gen.PeriodLock {
	return gen.PeriodLock{
		ID:              lock.ID,
		From:            types.Date{Time: lock.FromDate},
		To:              types.Date{Time: lock.ToDate},
		LockedAt:        lock.LockedAt,
		LockedByEmail:   lock.LockedByEmail,
		UnlockedAt:      lock.UnlockedAt,
		UnlockedByEmail: lock.UnlockedByEmail,
		UnlockReason:    lock.UnlockReason,
	}
}
