package enrollment_test

import (
	"net/http"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func getMe(account *testutil.Account) gen.Me {
	return testutil.Decode[gen.Me](account.Get("/me"), http.StatusOK)
}

func listEnrollments(org *testutil.Org) []gen.Enrollment {
	return testutil.Decode[gen.EnrollmentList](org.Admin.Get("/enrollments"), http.StatusOK).Items
}

func sendDecision(org *testutil.Org, enrollment gen.OwnEnrollment, decision string) *testutil.Response {
	return org.Admin.Post("/enrollments/"+enrollment.ID.String()+"/"+decision, nil)
}
