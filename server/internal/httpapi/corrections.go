package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/correction"
	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

func (s *Server) CreateCorrection(ctx context.Context, request gen.CreateCorrectionRequestObject) (gen.CreateCorrectionResponseObject, error) {
	admin := getCaller(ctx)
	result, err := s.Corrections.Create(ctx, admin, fromCorrectionRequest(*request.Body))
	if err != nil {
		return nil, err
	}
	s.publishMarkEvents(result.Events)
	s.publishReviewChange(admin.OrgID)
	return gen.CreateCorrection201JSONResponse{Mark: toMarkResponse(result.Detail)}, nil
}

func (s *Server) PreviewCorrection(ctx context.Context, request gen.PreviewCorrectionRequestObject) (gen.PreviewCorrectionResponseObject, error) {
	preview, err := s.Corrections.Preview(ctx, getCaller(ctx), fromCorrectionRequest(*request.Body))
	if err != nil {
		return nil, err
	}
	return gen.PreviewCorrection200JSONResponse{MarkID: preview.MarkID, Days: mapSlice(preview.Days, toPreviewDayResponse)}, nil
}

func (s *Server) PreviewVoids(ctx context.Context, request gen.PreviewVoidsRequestObject) (gen.PreviewVoidsResponseObject, error) {
	changes, err := s.Corrections.PreviewVoids(ctx, getCaller(ctx), request.Body.MarkIds)
	if err != nil {
		return nil, err
	}
	return gen.PreviewVoids200JSONResponse{Days: mapSlice(changes, toHoursChangeResponse)}, nil
}

func (s *Server) ListCorrections(ctx context.Context, request gen.ListCorrectionsRequestObject) (gen.ListCorrectionsResponseObject, error) {
	params := request.Params
	filter := correction.Filter{EmployeeID: params.EmployeeID}
	if params.WorkDate != nil {
		filter.WorkDate = &params.WorkDate.Time
	}
	page, err := s.Corrections.List(ctx, getCaller(ctx), filter, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return gen.ListCorrections200JSONResponse{Items: mapSlice(page.Items, toCorrectionResponse), NextCursor: page.NextCursor}, nil
}

func fromCorrectionRequest(body gen.CorrectionRequest) correction.Request {
	request := correction.Request{
		Action:     model.CorrectionAction(body.Action),
		EmployeeID: body.EmployeeID,
		MarkID:     body.MarkID,
		Type:       (*model.MarkType)(body.Type),
		At:         body.At,
	}
	if body.Reason != nil {
		request.Reason = *body.Reason
	}
	return request
}

func toPreviewDayResponse(preview correction.PreviewDay) gen.PreviewDay {
	return gen.PreviewDay{
		WorkDate:            types.Date{Time: preview.WorkDate},
		PreviousWorkedHours: timesheet.ConvertToHours(preview.PreviousWorkedHundredths),
		WorkedHours:         timesheet.ConvertToHours(preview.Day.WorkedHundredths),
		Flags:               mapSlice(preview.Day.Flags(), toDayFlagResponse),
		StillIn:             preview.Day.StillIn,
		Intervals:           mapSlice(preview.Day.Intervals, toIntervalResponse),
		Marks:               mapSlice(preview.Marks, toMarkResponse),
	}
}

func toHoursChangeResponse(change correction.HoursChange) gen.HoursChange {
	return gen.HoursChange{
		EmployeeID:          change.EmployeeID,
		EmployeeName:        change.EmployeeName,
		WorkDate:            types.Date{Time: change.WorkDate},
		PreviousWorkedHours: timesheet.ConvertToHours(change.PreviousWorkedHundredths),
		WorkedHours:         timesheet.ConvertToHours(change.WorkedHundredths),
	}
}

func toCorrectionResponse(entry correction.Entry) gen.Correction {
	return gen.Correction{
		ID:         entry.ID,
		Action:     gen.CorrectionKind(entry.Action),
		Mark:       toMarkResponse(entry.Detail),
		PreviousAt: entry.PreviousAt,
		Reason:     entry.Reason,
		Author:     entry.AuthorEmail,
		CreatedAt:  entry.CreatedAt,
	}
}
