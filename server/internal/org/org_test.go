package org_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func getOrg(org *testutil.Org) gen.Org {
	return testutil.Decode[gen.Org](org.Admin.Get("/org"), http.StatusOK)
}

func TestUpdateOrg_KeepsOmittedSettings(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.UpdateSettings(testutil.Object{"employeeModeAllowed": true, "timeZone": "Asia/Kolkata"})

	org.UpdateSettings(testutil.Object{"name": "Quay Bakery"})

	assert.Equal(t, gen.Org{
		ID: org.ID, Name: "Quay Bakery", TimeZone: "Asia/Kolkata", WeekStartDay: 1, EmployeeModeAllowed: true, JoinCode: org.JoinCode, CreatedAt: testutil.StartTime,
	}, getOrg(org))
}

func TestUpdateOrg_TurnsSwitchOff(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.UpdateSettings(testutil.Object{"employeeModeAllowed": true})

	org.UpdateSettings(testutil.Object{"employeeModeAllowed": false})

	assert.False(t, getOrg(org).EmployeeModeAllowed)
}

func TestUpdateOrg_LeavesOtherOrgUnchanged(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	other := org.Server.CreateOrg()
	expected := getOrg(other)

	org.UpdateSettings(testutil.Object{"name": "Quay Bakery"})

	assert.Equal(t, expected, getOrg(other))
}

func TestUpdateOrg_RejectsUnknownTimeZone(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	for _, timeZone := range []string{"Europe/Atlantis", "", "Local", "localtime", "Europe", "+01:00", "posix/Europe/Madrid"} {
		org.Admin.Patch("/org", testutil.Object{"timeZone": timeZone}).AssertInvalidField("timeZone")
	}
}

func TestReplaceJoinCode_InvalidatesOldCode(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	join := func(joinCode string) *testutil.Response {
		return org.Server.NewClient("").Post("/auth/join", testutil.Object{
			"joinCode": joinCode, "email": testutil.GenerateEmail(), "password": testutil.Password,
		})
	}

	replaced := testutil.Decode[gen.Org](org.Admin.Post("/org/join-code", nil), http.StatusOK)

	assert.Equal(t, getOrg(org), replaced)
	join(org.JoinCode).AssertError(http.StatusUnprocessableEntity, "join_code_invalid")
	join(replaced.JoinCode).RequireStatus(http.StatusCreated)
}
