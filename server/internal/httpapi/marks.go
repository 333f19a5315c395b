package httpapi

import (
	"bytes"
	"context"
	"time"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
	"daymark/server/internal/photo"
	"daymark/server/internal/realtime"
)

func (s *Server) CreateMark(ctx context.Context, request gen.CreateMarkRequestObject) (gen.CreateMarkResponseObject, error) {
	body, err := bindMultipart[gen.CreateMarkMultipartRequestBody](request.Body)
	if err != nil {
		return nil, err
	}
	content, err := body.Photo.Bytes()
	if err != nil {
		return nil, err
	}
	receipt, err := s.Marks.Record(ctx, getCaller(ctx), mark.Upload{
		ID:             body.ID,
		EmployeeID:     body.EmployeeID,
		PINProof:       body.PinProof,
		DeviceID:       body.DeviceID,
		Type:           model.MarkType(body.Type),
		TypeOverridden: body.TypeOverridden != nil && *body.TypeOverridden,
		At:             body.At,
		SentAt:         body.SentAt,
		FaceCount:      body.FaceCount,
		Offline:        body.Offline,
		Photo:          content,
	})
	if err != nil {
		return nil, err
	}
	if receipt.IsReplay {
		return gen.CreateMark200JSONResponse(toMarkResponse(receipt.Detail)), nil
	}
	s.publishMarkEvents(receipt.Events)
	return gen.CreateMark201JSONResponse(toMarkResponse(receipt.Detail)), nil
}

func (s *Server) ListMarks(ctx context.Context, request gen.ListMarksRequestObject) (gen.ListMarksResponseObject, error) {
	params := request.Params
	filter := mark.Filter{EmployeeID: params.EmployeeID, SiteID: params.SiteID, From: fromOptionalDate(params.From), To: fromOptionalDate(params.To)}
	newestFirst := params.Order != nil && *params.Order == gen.MarkOrderDesc
	page, err := s.Marks.List(ctx, getCaller(ctx), filter, newestFirst, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return gen.ListMarks200JSONResponse{Items: mapSlice(page.Items, toMarkResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) GetPhoto(ctx context.Context, request gen.GetPhotoRequestObject) (gen.GetPhotoResponseObject, error) {
	content, err := s.Marks.ReadPhoto(ctx, getCaller(ctx), request.PhotoRef)
	if err != nil {
		return nil, err
	}
	if size := request.Params.Size; size != nil && *size == gen.PhotoSizeThumbnail {
		if content, err = photo.CreateThumbnail(ctx, content); err != nil {
			return nil, err
		}
	}
	return gen.GetPhoto200ImageJpegResponse{
		Body:          bytes.NewReader(content),
		ContentLength: int64(len(content)),
	}, nil
}

// publishMarkEvents sends the events of a committed transaction.
func (s *Server) publishMarkEvents(events []mark.Event) {
	for _, event := range events {
		name, changed := "mark:created", event.Mark
		if event.IsVoid {
			name = "mark:voided"
		}
		data := gen.MarkEvent{
			ID:          changed.ID,
			EmployeeID:  changed.EmployeeID,
			SiteID:      changed.SiteID,
			Type:        gen.MarkType(changed.Type),
			At:          changed.At,
			WorkDate:    types.Date{Time: changed.WorkDate},
			Voided:      changed.Voided,
			NeedsReview: changed.NeedsReview,
			Status:      gen.LiveStatus(event.Presence.Status),
			LastMarkAt:  event.Presence.StatusMarkAt,
			LastMark:    toLastMarkResponse(event.Presence.LastMark),
		}
		s.Hub.Publish(realtime.Event{Name: name, Data: data},
			realtime.AdminRoom(changed.OrgID), realtime.StationRoom(changed.OrgID), realtime.EmployeeRoom(changed.EmployeeID))
	}
}

func toMarkResponse(detail mark.Detail) gen.Mark {
	return gen.Mark{
		ID:               detail.ID,
		OrgID:            detail.OrgID,
		EmployeeID:       detail.EmployeeID,
		EmployeeName:     detail.EmployeeName,
		EmployeeCode:     detail.EmployeeCode,
		SiteID:           detail.SiteID,
		Type:             gen.MarkType(detail.Type),
		ReportedType:     gen.MarkType(detail.ReportedType),
		At:               detail.At,
		ReceivedAt:       detail.ReceivedAt,
		WorkDate:         types.Date{Time: detail.WorkDate},
		ShiftStartedAt:   detail.ShiftStartedAt,
		Source:           gen.MarkSource(detail.Source),
		DeviceID:         detail.DeviceID,
		DeviceName:       detail.DeviceName,
		PhotoRef:         detail.PhotoRef,
		FaceCount:        detail.FaceCount,
		Offline:          detail.Offline,
		Voided:           detail.Voided,
		Reason:           detail.Reason,
		CreatedBy:        detail.CreatedBy,
		CorrectedBy:      detail.CorrectorEmail,
		CorrectedAt:      detail.CorrectedAt,
		Flags:            mapSlice(detail.Flags(), func(flag model.MarkFlag) gen.MarkFlag { return gen.MarkFlag(flag) }),
		NeedsReview:      detail.NeedsReview,
		ReviewCause:      (*gen.ReviewCause)(detail.ReviewCause),
		ClockSkewSeconds: detail.ClockSkewSeconds,
	}
}

func fromOptionalDate(date *types.Date) *time.Time {
	if date == nil {
		return nil
	}
	return &date.Time
}
