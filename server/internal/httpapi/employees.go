package httpapi

import (
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
)

func toEmployeeResponse(employee model.Employee) gen.Employee {
	return gen.Employee{
		ID:        employee.ID,
		OrgID:     employee.OrgID,
		Code:      employee.Code,
		Name:      employee.Name,
		Email:     employee.Email,
		SiteID:    employee.SiteID,
		PhotoRef:  employee.PhotoRef,
		Status:    gen.EmployeeStatus(employee.Status),
		CreatedAt: employee.CreatedAt,
	}
}
