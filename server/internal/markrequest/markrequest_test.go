package markrequest_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

const reason = "The station was being moved"

// requester is an employee with an account.
type requester struct {
	*testutil.Marker
	account *testutil.Account
	t       *testing.T
}

// newRequester returns, on day 4, an employee who clocked in at 09:00 on day 3 and never out.
func newRequester(t *testing.T) requester {
	marker := testutil.NewMarker(t)
	marker.MarkAt("03 09:00")
	marker.SetClock("04 12:00")
	return requester{Marker: marker, account: marker.Org.CreateEmployeeAccount(marker.EmployeeID), t: t}
}

func (r requester) sendRequest(at time.Time) *testutil.Response {
	return r.account.Post("/mark-requests", testutil.Object{"type": "out", "at": at, "reason": reason})
}

func (r requester) requestOut(dayAndTime string) gen.MarkRequest {
	return testutil.Decode[gen.MarkRequest](r.sendRequest(testutil.ParseTime(r.t, dayAndTime)), http.StatusCreated)
}

func (r requester) sendDecision(request gen.MarkRequest, decision string) *testutil.Response {
	return r.Org.Admin.Post("/mark-requests/"+request.ID.String()+"/"+decision, testutil.Object{"reason": "You left at noon"})
}

func listRequests(account *testutil.Account, query string) []gen.MarkRequest {
	return testutil.Decode[gen.MarkRequestList](account.Get("/mark-requests"+query), http.StatusOK).Items
}

func TestCreate_AddsNoMark(t *testing.T) {
	r := newRequester(t)

	r.requestOut("03 17:30")

	assert.Len(t, r.ListMarks(), 1)
}

func TestCreate_CountsInReview(t *testing.T) {
	r := newRequester(t)

	r.requestOut("03 17:30")

	// The day with the missing OUT is the other item.
	assert.Equal(t, 2, testutil.Decode[gen.ReviewCount](r.Org.Admin.Get("/review/count"), http.StatusOK).Count)
}

func TestCreate_CountsInExportCheckOfItsDateAndSite(t *testing.T) {
	r := newRequester(t)

	r.requestOut("03 17:30")

	for query, expectedCount := range map[string]int{
		"from=2026-03-03&to=2026-03-03&siteId=" + r.Org.SiteID.String():                1,
		"from=2026-03-03&to=2026-03-03&siteId=" + r.Org.CreateSite("Airport").String(): 0,
		"from=2026-03-04&to=2026-03-04":                                                0,
	} {
		check := testutil.Decode[gen.ExportCheck](r.Org.Admin.Get("/reports/export-check?"+query), http.StatusOK)
		assert.Equal(t, expectedCount, check.OpenReviewCount, query)
	}
}

func TestCreate_AssignsOvernightOutToWorkDateOfItsShift(t *testing.T) {
	r := newRequester(t)
	r.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.Equal(t, "2026-03-03", r.requestOut("04 00:30").WorkDate.String())
}

func TestCreate_RefusesTimeOutsideLast90Days(t *testing.T) {
	r := newRequester(t)

	r.sendRequest(r.Clock.Now().Add(time.Minute)).AssertViolation("at", gen.Violation{Rule: gen.ViolationRuleNotFuture})
	r.sendRequest(r.Clock.Now().AddDate(0, 0, -91)).AssertViolation("at", gen.Violation{Rule: gen.ViolationRuleMaxAge, Limit: new(90)})
}

func TestCreate_RefusesDuplicatePendingRequest(t *testing.T) {
	r := newRequester(t)

	r.sendRequest(r.requestOut("03 17:30").At).AssertError(http.StatusConflict, "mark_already_requested")
}

func TestCreate_RefusesInactiveEmployee(t *testing.T) {
	r := newRequester(t)
	r.UpdateEmployee(testutil.Object{"status": "inactive"})

	r.sendRequest(r.Clock.Now()).AssertError(http.StatusForbidden, "employee_not_allowed")
}

func TestList_HidesRequestsOfOtherEmployees(t *testing.T) {
	r := newRequester(t)
	r.requestOut("03 17:30")

	assert.Empty(t, listRequests(r.Org.CreateEmployeeAccount(r.Org.CreateEmployee().ID), ""))
}

func TestList_FiltersByStatusAndWorkDate(t *testing.T) {
	r := newRequester(t)
	r.requestOut("02 17:30")
	r.requestOut("04 11:00")
	r.sendDecision(r.requestOut("03 17:00"), "reject").RequireStatus(http.StatusOK)
	expected := r.requestOut("03 17:30")

	requests := listRequests(r.Org.Admin, "?status=pending&from=2026-03-03&to=2026-03-03")

	require.Len(t, requests, 1)
	assert.Equal(t, expected.ID, requests[0].ID)
	assert.Equal(t, "Amara Okafor", requests[0].EmployeeName)
}

func TestList_RefusesReversedRange(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	org.Admin.Get("/mark-requests?from=2026-03-02&to=2026-03-01").AssertError(http.StatusUnprocessableEntity, "range_reversed")
}

func TestApprove_MakesCorrectionWithEmployeesReason(t *testing.T) {
	r := newRequester(t)

	r.sendDecision(r.requestOut("03 17:30"), "approve").RequireStatus(http.StatusOK)

	added := r.ListMarks()[1]
	assert.Equal(t, reason, *added.Reason)
	assert.Equal(t, r.Org.Admin.User.Email, *added.CorrectedBy)
	assert.InDelta(t, 8.5, r.ListDays()[0].WorkedHours, 0)
}

func TestApprove_RefusesDecidedRequest(t *testing.T) {
	r := newRequester(t)
	request := r.requestOut("03 17:30")
	r.sendDecision(request, "reject").RequireStatus(http.StatusOK)

	r.sendDecision(request, "approve").AssertError(http.StatusConflict, "already_decided")
}

func TestApprove_KeepsRequestPendingWhenCorrectionIsRefused(t *testing.T) {
	r := newRequester(t)
	request := r.requestOut("03 17:30")
	r.AddMark("out", request.At)

	r.sendDecision(request, "approve").AssertError(http.StatusConflict, "already_marked")

	assert.Equal(t, gen.ApprovalStatusPending, listRequests(r.account, "")[0].Status)
}

func TestReject_GivesReasonToEmployee(t *testing.T) {
	r := newRequester(t)
	request := r.requestOut("03 17:30")
	socket := r.account.OpenSocket()

	r.sendDecision(request, "reject").RequireStatus(http.StatusOK)

	assert.Equal(t, []string{"mark-request:changed"}, socket.ListPendingEvents())
	assert.Equal(t, "You left at noon", *listRequests(r.account, "")[0].RejectionReason)
}

func TestCreate_RefusesLockedDay(t *testing.T) {
	r := newRequester(t)
	r.Org.LockPeriod("2026-03-03", "2026-03-03")

	r.sendRequest(testutil.ParseTime(t, "03 17:00")).AssertError(http.StatusConflict, "period_locked")
}

func TestApprove_LeavesRequestPendingWhenItsDayIsLocked(t *testing.T) {
	r := newRequester(t)
	request := r.requestOut("03 17:00")
	r.Org.LockPeriod("2026-03-03", "2026-03-03")

	r.sendDecision(request, "approve").AssertError(http.StatusConflict, "period_locked")

	assert.Len(t, listRequests(r.account, "?status=pending"), 1)
}

func TestUpdateOrg_TimeZoneMovesPendingRequestToItsNewWorkDate(t *testing.T) {
	r := newRequester(t)
	r.requestOut("03 17:30")

	r.Org.UpdateSettings(testutil.Object{"timeZone": "Asia/Tokyo"})

	assert.Equal(t, "2026-03-04", listRequests(r.account, "")[0].WorkDate.String())
}

func TestUpdateOrg_OvernightSwitchMovesPendingRequestToWorkDateOfItsShift(t *testing.T) {
	r := newRequester(t)
	r.requestOut("04 00:30")

	r.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.Equal(t, "2026-03-03", listRequests(r.account, "")[0].WorkDate.String())
}
