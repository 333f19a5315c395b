package httpapi

import (
	"context"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/mark"
)

func (s *Server) GetRollCall(ctx context.Context, _ gen.GetRollCallRequestObject) (gen.GetRollCallResponseObject, error) {
	entries, err := s.Marks.ListRollCall(ctx, getCaller(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	return gen.GetRollCall200JSONResponse{Items: mapSlice(entries, toRollCallEntryResponse)}, nil
}

func toRollCallEntryResponse(entry mark.RollCallEntry) gen.RollCallEntry {
	return gen.RollCallEntry{
		EmployeeID:  entry.EmployeeID,
		Code:        entry.Code,
		Name:        entry.Name,
		SiteID:      entry.SiteID,
		ClockedInAt: entry.ClockedInAt,
	}
}
