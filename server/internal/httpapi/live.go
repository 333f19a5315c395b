package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/mark"
	"daymark/server/internal/model"
)

func (s *Server) GetLive(ctx context.Context, request gen.GetLiveRequestObject) (gen.GetLiveResponseObject, error) {
	live, err := s.Marks.GetLive(ctx, getCaller(ctx), request.Params.SiteID)
	if err != nil {
		return nil, err
	}
	return gen.GetLive200JSONResponse{
		Date: types.Date{Time: live.Date},
		Counts: gen.LiveCounts{
			In:     live.CountByStatus[model.LiveIn],
			Out:    live.CountByStatus[model.LiveOut],
			Absent: live.CountByStatus[model.LiveAbsent],
		},
		Items: mapSlice(live.Entries, toLiveEntryResponse),
	}, nil
}

func (s *Server) GetOwnStatus(ctx context.Context, _ gen.GetOwnStatusRequestObject) (gen.GetOwnStatusResponseObject, error) {
	presence, err := s.Marks.GetOwnPresence(ctx, getCaller(ctx))
	if err != nil {
		return nil, err
	}
	return gen.GetOwnStatus200JSONResponse{Status: gen.LiveStatus(presence.Status), LastMark: toLastMarkResponse(presence.LastMark)}, nil
}

func toLiveEntryResponse(entry mark.LiveEntry) gen.LiveEntry {
	response := gen.LiveEntry{
		EmployeeID: entry.EmployeeID,
		Code:       entry.Code,
		Name:       entry.Name,
		SiteID:     entry.SiteID,
		PhotoRef:   entry.PhotoRef,
		Status:     gen.LiveStatus(entry.Status),
		LastMarkAt: entry.StatusMarkAt,
	}
	if entry.Shift != nil {
		response.Shift = new(toShiftDayResponse(*entry.Shift))
	}
	return response
}
