package contracttest

import (
	"crypto/rand"
	"net/http"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func init() {
	registerResource(func(org *testutil.Org) any {
		return org.Enroll(org.Join(testutil.GenerateEmail()), testutil.Object{"code": rand.Text()[:8]}).ID
	}, "/enrollments/{id}")
	registerResource(func(org *testutil.Org) any {
		account := org.CreateEmployeeAccount(org.CreateEmployee().ID)
		response := account.Post("/mark-requests", testutil.Object{"type": "in", "at": testutil.StartTime, "reason": testutil.CorrectionReason})
		return testutil.Decode[gen.MarkRequest](response, http.StatusCreated).ID
	}, "/mark-requests/{id}")
}
