package employee_test

import (
	"encoding/json"
	"maps"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func postEmployee(org *testutil.Org, overrides testutil.Object) *testutil.Response {
	body := testutil.Object{"code": "0042", "name": "Zoë Marlowe", "siteId": org.SiteID}
	maps.Copy(body, overrides)
	return org.Admin.Post("/employees", body)
}

func TestCreate_IssuesTemporaryPIN(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	created := testutil.Decode[gen.CreatedEmployee](postEmployee(org, nil), http.StatusCreated)

	require.NotNil(t, created.TemporaryPin)
	assert.True(t, org.HasPIN(created.Employee.ID, *created.TemporaryPin))
	assert.Equal(t, gen.EmployeeStatusActive, created.Employee.Status)
}

func TestCreate_KeepsChosenPIN(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	created := testutil.Decode[gen.CreatedEmployee](postEmployee(org, testutil.Object{"pin": "0071"}), http.StatusCreated)

	assert.Nil(t, created.TemporaryPin)
	assert.True(t, org.HasPIN(created.Employee.ID, "0071"))
}

func TestCreate_NormalizesText(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	created := org.CreateEmployee(testutil.Object{"code": " 0042 ", "name": " Zoe\u0308  Marlowe", "email": "Zoe@Example.com "})

	assert.Equal(t, []string{"0042", "Zoë Marlowe", "zoe@example.com"}, []string{created.Code, created.Name, *created.Email})
}

func TestCreate_NamesInvalidField(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	for field, values := range map[string][]string{
		"code":  {"", "HR-6", "٤٢", strings.Repeat("1", 21)},
		"name":  {" ", "Ada\x00", strings.Repeat("a", 101)},
		"email": {"noel@", "a@example.com, b@example.com"},
		"pin":   {"", "123", "1234567", "12a4"},
	} {
		for _, value := range values {
			postEmployee(org, testutil.Object{field: value}).AssertInvalidField(field)
		}
	}
}

func TestCreate_RejectsExistingCodeInAnyLetterCase(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateEmployee(testutil.Object{"code": "E11"})

	postEmployee(org, testutil.Object{"code": "e11"}).AssertError(http.StatusConflict, "employee_code_taken")
}

func TestCreate_AllowsCodeOfAnotherOrganisation(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreateOrg().CreateEmployee(testutil.Object{"code": "0042"})

	postEmployee(server.CreateOrg(), nil).RequireStatus(http.StatusCreated)
}

func TestCreate_RejectsSiteOfAnotherOrganisation(t *testing.T) {
	server := testutil.NewServer(t)

	postEmployee(server.CreateOrg(), testutil.Object{"siteId": server.CreateOrg().SiteID}).AssertError(http.StatusNotFound, "not_found")
}

func TestList_PagesOwnEmployeesByName(t *testing.T) {
	server := testutil.NewServer(t)
	server.CreateOrg().CreateEmployee(testutil.Object{"name": "Bea"})
	org := server.CreateOrg()
	for _, name := range []string{"Vera", "Ada", "Noel"} {
		org.CreateEmployee(testutil.Object{"name": name})
	}

	first := testutil.Decode[gen.EmployeeList](org.Admin.Get("/employees?limit=2"), http.StatusOK)
	second := testutil.Decode[gen.EmployeeList](org.Admin.Get("/employees?limit=2&cursor="+*first.NextCursor), http.StatusOK)

	assert.Equal(t, []string{"Ada", "Noel", "Vera"}, []string{first.Items[0].Name, first.Items[1].Name, second.Items[0].Name})
	assert.Nil(t, second.NextCursor)
}

func TestUpdate_ChangesOnlyGivenFields(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	expected := org.CreateEmployee(testutil.Object{"email": "amara@example.com"})
	expected.Name, expected.SiteID = "Amara Bell", org.CreateSite("Harbour")

	org.UpdateEmployee(expected.ID, testutil.Object{"name": expected.Name, "siteId": expected.SiteID})

	assert.Equal(t, expected, testutil.Decode[gen.Employee](org.Admin.Get("/employees/"+expected.ID.String()), http.StatusOK))
}

func TestUpdate_RemovesEmail(t *testing.T) {
	for _, value := range []json.RawMessage{[]byte(`null`), []byte(`""`)} {
		org := testutil.NewServer(t).CreateOrg()
		created := org.CreateEmployee(testutil.Object{"email": "amara@example.com"})

		org.UpdateEmployee(created.ID, testutil.Object{"email": value})

		assert.Nil(t, org.ListEmployees()[0].Email)
	}
}

func TestUpdate_RejectsCodeOfAnotherEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	first, second := org.CreateEmployee(), org.CreateEmployee()

	org.Admin.Patch("/employees/"+second.ID.String(), testutil.Object{"code": first.Code}).
		AssertError(http.StatusConflict, "employee_code_taken")
}

func TestUpdate_DoesNotActivatePendingEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	created := org.CreateEmployee()
	require.NoError(t, org.Server.DB.Model(&model.Employee{ID: created.ID}).Update("status", model.EmployeePending).Error)

	org.Admin.Patch("/employees/"+created.ID.String(), testutil.Object{"status": "active"}).
		AssertError(http.StatusConflict, "employee_not_approved")
}

func TestUpdate_NotifiesAdministratorsAndTheEmployee(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	created := org.CreateEmployee()
	adminSocket, employeeSocket := org.Admin.OpenSocket(), org.CreateEmployeeAccount(created.ID).OpenSocket()

	org.UpdateEmployee(created.ID, testutil.Object{"status": "inactive"})

	assert.JSONEq(t, `{"employeeId": "`+created.ID.String()+`"}`, string(adminSocket.WaitForEvent("employee:changed")))
	assert.Contains(t, employeeSocket.ListPendingEvents(), "employee:changed")
}

func TestResetPIN_ReplacesPIN(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	created := org.CreateEmployee()

	temporaryPIN := org.ResetPIN(created.ID)

	assert.True(t, org.HasPIN(created.ID, temporaryPIN))
	assert.False(t, org.HasPIN(created.ID, testutil.PIN))
}
