package httpapi

import (
	"context"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/org"
	"daymark/server/internal/timesheet"
)

func (s *Server) GetOrg(ctx context.Context, _ gen.GetOrgRequestObject) (gen.GetOrgResponseObject, error) {
	organisation, err := s.Orgs.Get(ctx, getCaller(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	return gen.GetOrg200JSONResponse(toOrgResponse(organisation)), nil
}

func (s *Server) UpdateOrg(ctx context.Context, request gen.UpdateOrgRequestObject) (gen.UpdateOrgResponseObject, error) {
	organisation, err := s.Orgs.Update(ctx, getCaller(ctx).OrgID, org.Changes{
		Name:                   request.Body.Name,
		TimeZone:               request.Body.TimeZone,
		EmployeeModeAllowed:    request.Body.EmployeeModeAllowed,
		OvernightEnabled:       request.Body.OvernightEnabled,
		PhotoRetentionDays:     request.Body.PhotoRetentionDays,
		WeekStartDay:           request.Body.WeekStartDay,
		OvertimeThresholdHours: request.Body.OvertimeThresholdHours,
	})
	if err != nil {
		return nil, err
	}
	return gen.UpdateOrg200JSONResponse(toOrgResponse(organisation)), nil
}

func (s *Server) ReplaceJoinCode(ctx context.Context, _ gen.ReplaceJoinCodeRequestObject) (gen.ReplaceJoinCodeResponseObject, error) {
	organisation, err := s.Orgs.ReplaceJoinCode(ctx, getCaller(ctx).OrgID)
	if err != nil {
		return nil, err
	}
	return gen.ReplaceJoinCode200JSONResponse(toOrgResponse(organisation)), nil
}

func (s *Server) ListSites(ctx context.Context, request gen.ListSitesRequestObject) (gen.ListSitesResponseObject, error) {
	page, err := s.Orgs.ListSites(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListSites200JSONResponse{Items: mapSlice(page.Items, toSiteResponse), NextCursor: page.NextCursor}, nil
}

func (s *Server) CreateSite(ctx context.Context, request gen.CreateSiteRequestObject) (gen.CreateSiteResponseObject, error) {
	site, err := s.Orgs.CreateSite(ctx, getCaller(ctx).OrgID, request.Body.Name)
	if err != nil {
		return nil, err
	}
	return gen.CreateSite201JSONResponse(toSiteResponse(site)), nil
}

func (s *Server) RenameSite(ctx context.Context, request gen.RenameSiteRequestObject) (gen.RenameSiteResponseObject, error) {
	site, err := s.Orgs.RenameSite(ctx, getCaller(ctx).OrgID, request.ID, request.Body.Name)
	if err != nil {
		return nil, err
	}
	return gen.RenameSite200JSONResponse(toSiteResponse(site)), nil
}

func toOrgResponse(organisation model.Organisation) gen.Org {
	return gen.Org{
		ID:                     organisation.ID,
		Name:                   organisation.Name,
		TimeZone:               organisation.TimeZone,
		EmployeeModeAllowed:    organisation.EmployeeModeAllowed,
		OvernightEnabled:       organisation.OvernightEnabled,
		PhotoRetentionDays:     organisation.PhotoRetentionDays,
		WeekStartDay:           organisation.WeekStartDay,
		OvertimeThresholdHours: timesheet.ConvertToHours(organisation.OvertimeThresholdHundredths),
		JoinCode:               organisation.JoinCode,
		DeletionDueAt:          organisation.DeletionDueAt,
		CreatedAt:              organisation.CreatedAt,
	}
}

func toOrgSettingsResponse(organisation model.Organisation) gen.OrgSettings {
	return gen.OrgSettings{
		ID:                     organisation.ID,
		Name:                   organisation.Name,
		TimeZone:               organisation.TimeZone,
		EmployeeModeAllowed:    organisation.EmployeeModeAllowed,
		OvernightEnabled:       organisation.OvernightEnabled,
		PhotoRetentionDays:     organisation.PhotoRetentionDays,
		WeekStartDay:           organisation.WeekStartDay,
		OvertimeThresholdHours: timesheet.ConvertToHours(organisation.OvertimeThresholdHundredths),
	}
}

func toSiteResponse(site model.Site) gen.Site {
	return gen.Site{ID: site.ID, Name: site.Name}
}
