package httpapi

import (
	"context"

	"daymark/server/internal/httpapi/gen"
)

func (s *Server) DeleteAccount(ctx context.Context, request gen.DeleteAccountRequestObject) (gen.DeleteAccountResponseObject, error) {
	if err := s.Privacy.DeleteAccount(ctx, getCaller(ctx), request.Body.CurrentPassword); err != nil {
		return nil, err
	}
	return gen.DeleteAccount204Response{}, nil
}

func (s *Server) ScheduleOrgDeletion(ctx context.Context, request gen.ScheduleOrgDeletionRequestObject) (gen.ScheduleOrgDeletionResponseObject, error) {
	organisation, err := s.Orgs.ScheduleDeletion(ctx, getCaller(ctx).OrgID, request.Body.OrgName)
	if err != nil {
		return nil, err
	}
	return gen.ScheduleOrgDeletion200JSONResponse(toOrgResponse(organisation)), nil
}

func (s *Server) CancelOrgDeletion(ctx context.Context, _ gen.CancelOrgDeletionRequestObject) (gen.CancelOrgDeletionResponseObject, error) {
	organisation, err := s.Orgs.CancelDeletion(ctx, getCaller(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	return gen.CancelOrgDeletion200JSONResponse(toOrgResponse(organisation)), nil
}
