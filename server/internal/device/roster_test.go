package device_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

func listCodes(roster gen.Roster) []string {
	codes := []string{}
	for _, employee := range roster.Items {
		codes = append(codes, employee.Code)
	}
	return codes
}

func renameEmployee(t *testing.T, tx *gorm.DB, employeeID uuid.UUID) {
	t.Helper()
	require.NoError(t, tx.Exec("UPDATE employees SET name = 'Renamed' WHERE id = ?", employeeID).Error)
}

func TestGetRoster_ListsOwnEmployeesOfEverySiteAndStatus(t *testing.T) {
	server := testutil.NewServer(t)
	org := server.CreateOrg()
	createEmployee(t, org, "1", model.EmployeeActive)
	createEmployee(t, org, "2", model.EmployeePending)
	createEmployee(t, server.CreateOrg(), "3", model.EmployeeActive)

	roster := getRoster(org.PairStationAt(org.CreateSite("Harbour Shop")), "")

	assert.Equal(t, []string{"1", "2"}, listCodes(roster))
	assert.False(t, roster.HasMore)
}

func TestGetRoster_CarriesCurrentSettings(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	cursor := getRoster(station, "").NextCursor

	org.UpdateSettings(object{"timeZone": "Europe/Madrid"})

	assert.Equal(t, "Europe/Madrid", getRoster(station, "cursor="+cursor).Org.TimeZone)
}

func TestGetRoster_ReturnsEachChangeOnce(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station, employeeID := org.PairStation(), createEmployee(t, org, "1", model.EmployeeActive)
	createEmployee(t, org, "2", model.EmployeeActive)
	cursor := getRoster(station, "").NextCursor

	renameEmployee(t, org.Server.DB, employeeID)

	delta := getRoster(station, "cursor="+cursor)
	assert.Equal(t, []string{"1"}, listCodes(delta))
	assert.Empty(t, getRoster(station, "cursor="+delta.NextCursor).Items)
}

func TestGetRoster_ReturnsChangeThatCommitsAfterALaterOne(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	slowID, fastID := createEmployee(t, org, "slow", model.EmployeeActive), createEmployee(t, org, "fast", model.EmployeeActive)
	cursor := getRoster(station, "").NextCursor
	slowTransaction := org.Server.DB.Begin()
	defer slowTransaction.Rollback()
	renameEmployee(t, slowTransaction, slowID)
	renameEmployee(t, org.Server.DB, fastID)

	beforeCommit := getRoster(station, "cursor="+cursor)
	require.NoError(t, slowTransaction.Commit().Error)
	afterCommit := getRoster(station, "cursor="+beforeCommit.NextCursor)

	assert.Equal(t, []string{"fast"}, listCodes(beforeCommit))
	assert.Equal(t, []string{"slow"}, listCodes(afterCommit))
}

func TestGetRoster_ReturnsChangeMadeBetweenPages(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station, firstID := org.PairStation(), createEmployee(t, org, "1", model.EmployeeActive)
	createEmployee(t, org, "2", model.EmployeeActive)
	firstPage := getRoster(station, "limit=1")

	renameEmployee(t, org.Server.DB, firstID)

	assert.True(t, firstPage.HasMore)
	assert.Equal(t, []string{"2", "1"}, listCodes(getRoster(station, "cursor="+firstPage.NextCursor)))
}

func TestGetRoster_StartsAgainForCursorFromBeforeRestore(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	createEmployee(t, org, "1", model.EmployeeActive)
	cursor, err := database.EncodeCursor(object{"since": "900000000001:900000000001:"})
	require.NoError(t, err)

	assert.Equal(t, []string{"1"}, listCodes(getRoster(org.PairStation(), "cursor="+cursor)))
}

func TestGetRoster_RejectsBadCursor(t *testing.T) {
	station := testutil.NewServer(t).CreateOrg().PairStation()

	for _, position := range []any{"text", object{}, object{"since": "9:1:"}, object{"until": "\x00"}, object{"since": "1:1:", "lastXid": -1}} {
		cursor, err := database.EncodeCursor(position)
		require.NoError(t, err)
		station.Get("/devices/roster?cursor=" + cursor).AssertInvalidField("cursor")
	}
}
