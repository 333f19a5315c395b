package httpapi

import (
	"context"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/mark"
)

func (s *Server) ListIntegrationMarks(ctx context.Context, request gen.ListIntegrationMarksRequestObject) (gen.ListIntegrationMarksResponseObject, error) {
	params := request.Params
	filter := mark.Filter{EmployeeID: params.EmployeeID, SiteID: params.SiteID, From: fromOptionalDate(params.From), To: fromOptionalDate(params.To)}
	page, err := s.Marks.List(ctx, getCaller(ctx), filter, false, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return gen.ListIntegrationMarks200JSONResponse{Items: mapSlice(page.Items, toMarkResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListIntegrationEmployees(ctx context.Context, request gen.ListIntegrationEmployeesRequestObject) (gen.ListIntegrationEmployeesResponseObject, error) {
	orgID, params := getCaller(ctx).OrgID, request.Params
	if params.EmployeeID != nil {
		found, err := s.Employees.Get(ctx, orgID, *params.EmployeeID)
		return gen.ListIntegrationEmployees200JSONResponse{Items: []gen.Employee{toEmployeeResponse(found)}}, err
	}
	page, err := s.Employees.List(ctx, orgID, database.PageRequest{Cursor: params.Cursor, Limit: params.Limit})
	if err != nil {
		return nil, err
	}
	return gen.ListIntegrationEmployees200JSONResponse{Items: mapSlice(page.Items, toEmployeeResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListIntegrationSites(ctx context.Context, request gen.ListIntegrationSitesRequestObject) (gen.ListIntegrationSitesResponseObject, error) {
	page, err := s.Orgs.ListSites(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListIntegrationSites200JSONResponse{Items: mapSlice(page.Items, toSiteResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) ListIntegrationTimesheets(ctx context.Context, request gen.ListIntegrationTimesheetsRequestObject) (gen.ListIntegrationTimesheetsResponseObject, error) {
	page, err := s.listReportPage(ctx, gen.ListReportRowsParams(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListIntegrationTimesheets200JSONResponse(page), nil
}

func (s *Server) ListIntegrationChanges(ctx context.Context, request gen.ListIntegrationChangesRequestObject) (gen.ListIntegrationChangesResponseObject, error) {
	page, err := s.Marks.ListChanges(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListIntegrationChanges200JSONResponse{Items: mapSlice(page.Items, toMarkResponse), NextCursor: page.NextCursor, HasMore: page.HasMore}, nil
}
