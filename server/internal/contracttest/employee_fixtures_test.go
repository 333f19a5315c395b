package contracttest

import (
	"net/http"

	"daymark/server/internal/access"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func init() {
	clientGeneratedIDs["commitImport.batchId"] = true
	credentials[access.Employee] = func(org *testutil.Org) *testutil.Client {
		return org.CreateEmployeeAccount(org.CreateEmployee().ID).Client
	}
	registerResource(func(org *testutil.Org) any { return org.CreateEmployee().ID }, "employeeId", "employeeIds", "/employees/{id}")
	registerResource(func(org *testutil.Org) any {
		org.Admin.PostForm("/employees/import/commit", testutil.Object{"file": []byte("code,name\n0042,Ana Ruiz\n")}).RequireStatus(http.StatusOK)
		return testutil.Decode[gen.ImportBatchList](org.Admin.Get("/import-batches"), http.StatusOK).Items[0].ID
	}, "/import-batches/{id}")
}
