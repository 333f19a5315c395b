package httpapi

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/shift"
)

const minutesPerHour = 60

func (s *Server) ListShifts(ctx context.Context, _ gen.ListShiftsRequestObject) (gen.ListShiftsResponseObject, error) {
	summaries, err := s.Shifts.List(ctx, getCaller(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	return gen.ListShifts200JSONResponse{Items: mapSlice(summaries, toShiftResponse)}, nil
}

func (s *Server) CreateShift(ctx context.Context, request gen.CreateShiftRequestObject) (gen.CreateShiftResponseObject, error) {
	times, err := fromShiftRequest(request.Body)
	if err != nil {
		return nil, err
	}
	summary, err := s.Shifts.Create(ctx, getCaller(ctx).OrgID, request.Body.Name, times)
	if err != nil {
		return nil, err
	}
	return gen.CreateShift201JSONResponse(toShiftResponse(summary)), nil
}

func (s *Server) UpdateShift(ctx context.Context, request gen.UpdateShiftRequestObject) (gen.UpdateShiftResponseObject, error) {
	times, err := fromShiftRequest(request.Body)
	if err != nil {
		return nil, err
	}
	summary, err := s.Shifts.Update(ctx, getCaller(ctx).OrgID, request.ID, request.Body.Name, times)
	if err != nil {
		return nil, err
	}
	return gen.UpdateShift200JSONResponse(toShiftResponse(summary)), nil
}

func (s *Server) RemoveShift(ctx context.Context, request gen.RemoveShiftRequestObject) (gen.RemoveShiftResponseObject, error) {
	if err := s.Shifts.Remove(ctx, getCaller(ctx).OrgID, request.ID); err != nil {
		return nil, err
	}
	return gen.RemoveShift204Response{}, nil
}

func (s *Server) AssignShift(ctx context.Context, request gen.AssignShiftRequestObject) (gen.AssignShiftResponseObject, error) {
	body := request.Body
	if err := s.Shifts.Assign(ctx, getCaller(ctx).OrgID, body.ShiftID, body.EmployeeIds, body.From.Time); err != nil {
		return nil, err
	}
	return gen.AssignShift204Response{}, nil
}

func (s *Server) ListShiftAssignments(ctx context.Context, request gen.ListShiftAssignmentsRequestObject) (gen.ListShiftAssignmentsResponseObject, error) {
	params := request.Params
	page, err := s.Shifts.ListAssignments(ctx, getCaller(ctx).OrgID, params.EmployeeID, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return gen.ListShiftAssignments200JSONResponse{Items: mapSlice(page.Items, toShiftAssignmentResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListOwnShiftDays(ctx context.Context, request gen.ListOwnShiftDaysRequestObject) (gen.ListOwnShiftDaysResponseObject, error) {
	days, err := s.Shifts.ListOwnDays(ctx, getCaller(ctx), request.Params.From.Time, request.Params.To.Time)
	if err != nil {
		return nil, err
	}
	return gen.ListOwnShiftDays200JSONResponse{Items: mapSlice(days, toShiftDayResponse)}, nil
}

func fromShiftRequest(body *gen.ShiftRequest) (model.ShiftTimes, error) {
	startMinute, startErr := parseMinuteOfDay(body.StartTime)
	endMinute, endErr := parseMinuteOfDay(body.EndTime)
	times := model.ShiftTimes{StartMinute: startMinute, EndMinute: endMinute, Weekdays: body.Weekdays, GraceMinutes: body.GraceMinutes}
	return times, errors.Join(startErr, endErr)
}

func parseMinuteOfDay(text string) (int, error) {
	parsed, err := time.Parse("15:04", text)
	return parsed.Hour()*minutesPerHour + parsed.Minute(), err
}

func formatMinuteOfDay(minute int) string {
	return fmt.Sprintf("%02d:%02d", minute/minutesPerHour, minute%minutesPerHour)
}

func toShiftResponse(summary shift.Summary) gen.Shift {
	return gen.Shift{
		ID:            summary.ID,
		Name:          summary.Name,
		StartTime:     formatMinuteOfDay(summary.StartMinute),
		EndTime:       formatMinuteOfDay(summary.EndMinute),
		Weekdays:      summary.Weekdays,
		GraceMinutes:  summary.GraceMinutes,
		EmployeeCount: summary.EmployeeCount,
	}
}

func toShiftAssignmentResponse(assignment model.ShiftAssignment) gen.ShiftAssignment {
	response := gen.ShiftAssignment{EmployeeID: assignment.EmployeeID, ShiftID: assignment.ShiftID, From: types.Date{Time: assignment.FromDate}}
	if assignment.ToDate != nil {
		response.To = &types.Date{Time: *assignment.ToDate}
	}
	return response
}

func toShiftDayResponse(day shift.Day) gen.ShiftDay {
	return gen.ShiftDay{
		Date:        types.Date{Time: day.Date},
		Name:        day.Name,
		IsDayOff:    day.IsDayOff,
		StartsAt:    day.StartsAt,
		LateFrom:    day.LateFrom,
		EndsAt:      day.EndsAt,
		ArrivedAt:   day.ArrivedAt,
		MinutesLate: day.GetMinutesLate(),
	}
}
