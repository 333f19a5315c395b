package httpapi

import (
	"context"

	"github.com/oapi-codegen/runtime/types"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/mark"
	"daymark/server/internal/markrequest"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
)

func (s *Server) CreateMarkRequest(ctx context.Context, request gen.CreateMarkRequestRequestObject) (gen.CreateMarkRequestResponseObject, error) {
	body := request.Body
	created, err := s.MarkRequests.Create(ctx, getCaller(ctx), model.MarkType(body.Type), body.At, body.Reason)
	if err != nil {
		return nil, err
	}
	s.publishMarkRequestChange(created)
	return gen.CreateMarkRequest201JSONResponse(toMarkRequestResponse(created)), nil
}

func (s *Server) ListMarkRequests(ctx context.Context, request gen.ListMarkRequestsRequestObject) (gen.ListMarkRequestsResponseObject, error) {
	params := request.Params
	filter := mark.Filter{From: fromOptionalDate(params.From), To: fromOptionalDate(params.To)}
	page, err := s.MarkRequests.List(ctx, getCaller(ctx), filter, (*model.ApprovalStatus)(params.Status),
		database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return gen.ListMarkRequests200JSONResponse{Items: mapSlice(page.Items, toMarkRequestResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) ApproveMarkRequest(ctx context.Context, request gen.ApproveMarkRequestRequestObject) (gen.ApproveMarkRequestResponseObject, error) {
	approved, events, err := s.MarkRequests.Approve(ctx, getCaller(ctx), request.ID)
	if err != nil {
		return nil, err
	}
	s.publishMarkEvents(events)
	s.publishMarkRequestChange(approved)
	return gen.ApproveMarkRequest200JSONResponse(toMarkRequestResponse(approved)), nil
}

func (s *Server) RejectMarkRequest(ctx context.Context, request gen.RejectMarkRequestRequestObject) (gen.RejectMarkRequestResponseObject, error) {
	rejected, err := s.MarkRequests.Reject(ctx, getCaller(ctx), request.ID, request.Body.Reason)
	if err != nil {
		return nil, err
	}
	s.publishMarkRequestChange(rejected)
	return gen.RejectMarkRequest200JSONResponse(toMarkRequestResponse(rejected)), nil
}

func (s *Server) publishMarkRequestChange(changed markrequest.Detail) {
	s.Hub.Publish(realtime.Event{Name: "mark-request:changed"}, realtime.AdminRoom(changed.OrgID), realtime.EmployeeRoom(changed.EmployeeID))
	s.publishReviewChange(changed.OrgID)
}

func toMarkRequestResponse(detail markrequest.Detail) gen.MarkRequest {
	return gen.MarkRequest{
		ID:              detail.ID,
		EmployeeID:      detail.EmployeeID,
		EmployeeName:    detail.Employee.Name,
		EmployeeCode:    detail.Employee.Code,
		Type:            gen.MarkType(detail.Type),
		At:              detail.At,
		WorkDate:        types.Date{Time: detail.WorkDate},
		Reason:          detail.Reason,
		Status:          gen.ApprovalStatus(detail.Status),
		RejectionReason: detail.RejectionReason,
		CreatedAt:       detail.CreatedAt,
	}
}
