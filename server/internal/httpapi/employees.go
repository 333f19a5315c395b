package httpapi

import (
	"context"

	"daymark/server/internal/database"
	"daymark/server/internal/employee"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/pin"
)

// ListEmployees implements GET /employees.
func (s *Server) ListEmployees(ctx context.Context, request gen.ListEmployeesRequestObject) (gen.ListEmployeesResponseObject, error) {
	page, err := s.Employees.List(ctx, getCaller(ctx).OrgID, database.PageRequest(request.Params))
	if err != nil {
		return nil, err
	}
	return gen.ListEmployees200JSONResponse{Items: mapSlice(page.Items, toEmployeeResponse), NextCursor: page.NextCursor}, nil
}

// CreateEmployee implements POST /employees.
func (s *Server) CreateEmployee(ctx context.Context, request gen.CreateEmployeeRequestObject) (gen.CreateEmployeeResponseObject, error) {
	body := request.Body
	profile := employee.Profile{Code: body.Code, Name: body.Name, SiteID: body.SiteID}
	if body.Email != nil {
		profile.Email = *body.Email
	}
	var temporaryPIN *string
	initialPIN := body.Pin
	if initialPIN == nil {
		temporaryPIN = new(pin.GenerateTemporary())
		initialPIN = temporaryPIN
	}
	created, err := s.Employees.Create(ctx, getCaller(ctx).OrgID, profile, *initialPIN)
	if err != nil {
		return nil, err
	}
	return gen.CreateEmployee201JSONResponse{Employee: toEmployeeResponse(created), TemporaryPin: temporaryPIN}, nil
}

// GetEmployee implements GET /employees/{id}.
func (s *Server) GetEmployee(ctx context.Context, request gen.GetEmployeeRequestObject) (gen.GetEmployeeResponseObject, error) {
	found, err := s.Employees.Get(ctx, getCaller(ctx).OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	return gen.GetEmployee200JSONResponse(toEmployeeResponse(found)), nil
}

// UpdateEmployee implements PATCH /employees/{id}.
func (s *Server) UpdateEmployee(ctx context.Context, request gen.UpdateEmployeeRequestObject) (gen.UpdateEmployeeResponseObject, error) {
	body := request.Body
	changes := employee.Changes{Code: body.Code, Name: body.Name, SiteID: body.SiteID, Status: (*model.EmployeeStatus)(body.Status)}
	if body.Email.IsSpecified() {
		changes.Email = new(body.Email.GetOrEmpty())
	}
	updated, err := s.Employees.Update(ctx, getCaller(ctx).OrgID, request.ID, changes)
	if err != nil {
		return nil, err
	}
	return gen.UpdateEmployee200JSONResponse(toEmployeeResponse(updated)), nil
}

// ResetEmployeePin implements POST /employees/{id}/reset-pin.
func (s *Server) ResetEmployeePin(ctx context.Context, request gen.ResetEmployeePinRequestObject) (gen.ResetEmployeePinResponseObject, error) {
	temporaryPIN, err := s.Employees.ResetPIN(ctx, getCaller(ctx).OrgID, request.ID)
	if err != nil {
		return nil, err
	}
	return gen.ResetEmployeePin200JSONResponse{TemporaryPin: temporaryPIN}, nil
}

func toEmployeeResponse(source model.Employee) gen.Employee {
	return gen.Employee{
		ID:        source.ID,
		OrgID:     source.OrgID,
		Code:      source.Code,
		Name:      source.Name,
		Email:     source.Email,
		SiteID:    source.SiteID,
		PhotoRef:  source.PhotoRef,
		Status:    gen.EmployeeStatus(source.Status),
		CreatedAt: source.CreatedAt,
	}
}
