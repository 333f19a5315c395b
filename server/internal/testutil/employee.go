package testutil

import (
	"crypto/rand"
	"maps"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/employee"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/pin"
)

// PIN is the PIN of every employee that CreateEmployee adds.
const PIN = "4821"

// CreateEmployee adds an active employee with a unique code at the first site. Each of overrides
// replaces fields of the request.
func (o *Org) CreateEmployee(overrides ...Object) gen.Employee {
	o.Server.t.Helper()
	body := Object{"code": rand.Text()[:10], "name": "Amara Okafor", "siteId": o.SiteID, "pin": PIN}
	for _, fields := range overrides {
		maps.Copy(body, fields)
	}
	return Decode[gen.CreatedEmployee](o.Admin.Post("/employees", body), http.StatusCreated).Employee
}

// UpdateEmployee sends changes to PATCH /employees/{id}.
func (o *Org) UpdateEmployee(employeeID uuid.UUID, changes Object) gen.Employee {
	o.Server.t.Helper()
	return Decode[gen.Employee](o.Admin.Patch("/employees/"+employeeID.String(), changes), http.StatusOK)
}

// ListEmployees returns the first 1,000 employees.
func (o *Org) ListEmployees() []gen.Employee {
	o.Server.t.Helper()
	return Decode[gen.EmployeeList](o.Admin.Get("/employees?limit=1000"), http.StatusOK).Items
}

// ResetPIN returns the employee's new temporary PIN.
func (o *Org) ResetPIN(employeeID uuid.UUID) string {
	o.Server.t.Helper()
	return Decode[gen.ResetPin](o.Admin.Post("/employees/"+employeeID.String()+"/reset-pin", nil), http.StatusOK).TemporaryPin
}

// ComputePINProof returns the proof that a station sends when the employee types enteredPIN.
func (o *Org) ComputePINProof(employeeID uuid.UUID, enteredPIN string) string {
	o.Server.t.Helper()
	key, err := pin.DeriveKey(o.Server.Config.PINSecret, o.ID)
	require.NoError(o.Server.t, err)
	return key.ComputeProof(employeeID, enteredPIN)
}

// HasPIN reports whether enteredPIN is the employee's current PIN.
func (o *Org) HasPIN(employeeID uuid.UUID, enteredPIN string) bool {
	o.Server.t.Helper()
	stored, err := employee.Find(o.Server.DB, o.ID, employeeID)
	require.NoError(o.Server.t, err)
	return pin.VerifyProof(o.ComputePINProof(employeeID, enteredPIN), stored.PINHash)
}
