package enrollment_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

// newLinkedAccount returns an employee whose account is approved, with employee mode on.
func newLinkedAccount(t *testing.T) (*testutil.Marker, *testutil.Account) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"employeeModeAllowed": true})
	account := marker.Org.Join("amara@example.com")
	enrollment := marker.Org.Enroll(account, testutil.Object{"code": "1042", "pin": testutil.PIN})
	sendDecision(marker.Org, enrollment, "approve").RequireStatus(http.StatusOK)
	return marker, account
}

func changePIN(account *testutil.Account, currentPIN string) *testutil.Response {
	return account.Post("/me/pin", testutil.Object{"currentPin": currentPIN, "newPin": "246810"})
}

func TestAccount_ListsOnlyOwnMarks(t *testing.T) {
	marker, account := newLinkedAccount(t)
	own := marker.Mark(nil)
	marker.Org.AddMarker(marker.Station, "1043", "Mei Tanaka").Mark(nil)

	marks := testutil.Decode[gen.MarkPage](account.Get("/marks"), http.StatusOK).Items

	require.Len(t, marks, 1)
	assert.Equal(t, own.ID, marks[0].ID)
}

func TestAccount_ReadsOnlyOwnPhotos(t *testing.T) {
	marker, account := newLinkedAccount(t)
	own, other := marker.Mark(nil), marker.Org.AddMarker(marker.Station, "1043", "Mei Tanaka").Mark(nil)

	account.Get("/photos/" + *own.PhotoRef).RequireStatus(http.StatusOK)
	account.Get("/photos/" + *getMe(account).Employee.PhotoRef).RequireStatus(http.StatusOK)
	account.Get("/photos/" + *other.PhotoRef).RequireStatus(http.StatusNotFound)
}

func TestAccount_IsRefusedOnFirstRequestAfterDeactivation(t *testing.T) {
	marker, account := newLinkedAccount(t)
	account.PostForm("/marks", marker.BuildForm(nil)).RequireStatus(http.StatusCreated)
	marker.Clock.Set(marker.Clock.Now().Add(2 * time.Minute))

	marker.UpdateEmployee(testutil.Object{"status": "inactive"})

	account.PostForm("/marks", marker.BuildForm(nil)).AssertError(http.StatusForbidden, "employee_not_allowed")
	changePIN(account, testutil.PIN).AssertError(http.StatusForbidden, "employee_not_allowed")
}

func TestChangePIN_ReplacesPIN(t *testing.T) {
	marker, account := newLinkedAccount(t)

	changePIN(account, testutil.PIN).RequireStatus(http.StatusNoContent)

	assert.True(t, marker.Org.HasPIN(marker.EmployeeID, "246810"))
}

func TestChangePIN_LimitsWrongPINs(t *testing.T) {
	_, account := newLinkedAccount(t)
	for range 5 {
		changePIN(account, "0000").AssertError(http.StatusUnprocessableEntity, "wrong_pin")
	}

	changePIN(account, testutil.PIN).AssertError(http.StatusTooManyRequests, "rate_limited")
}

func TestChangePIN_RefusesPendingAccount(t *testing.T) {
	marker := testutil.NewMarker(t)
	account := marker.Org.Join("ravi@example.com")
	marker.Org.Enroll(account, testutil.Object{"code": "1042"})

	changePIN(account, testutil.PIN).AssertError(http.StatusForbidden, "employee_not_allowed")
}
