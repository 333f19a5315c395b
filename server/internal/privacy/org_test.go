package privacy_test

import (
	"fmt"
	"net/http"
	"path/filepath"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

// sharedTables belong to no organisation. Their rows hold no personal data, apart from the address
// of a password reset, which expires within minutes.
var sharedTables = []string{"goose_db_version", "jobs", "job_schedules", "org_erasures", "password_resets", "rate_limits"}

func scheduleDeletion(org *testutil.Org) gen.Org {
	return testutil.Decode[gen.Org](org.Admin.Post("/org/deletion", object{"orgName": "Harbour Bakery"}), http.StatusOK)
}

func eraseAfter(t *testing.T, server *testutil.Server, duration time.Duration) {
	t.Helper()
	server.Clock.Advance(duration)
	require.NoError(t, server.Services.Privacy.EraseDueOrgs(t.Context()))
}

func dumpOwnedTables(t *testing.T, server *testutil.Server) map[string][]string {
	t.Helper()
	rowsByTable := dumpTables(t, server)
	for _, table := range sharedTables {
		delete(rowsByTable, table)
	}
	return rowsByTable
}

func TestSchema_GivesEveryTableAnOwner(t *testing.T) {
	server := testutil.NewServer(t)

	for table := range dumpTables(t, server) {
		if table != "organisations" && !slices.Contains(sharedTables, table) {
			assert.True(t, server.DB.Migrator().HasColumn(table, "org_id"), "table %s needs org_id, by which its rows are erased", table)
		}
	}
}

func TestEraseOrg_LeavesExactlyTheRowsOfAnotherOrg(t *testing.T) {
	server := testutil.NewServer(t, testutil.AllowLoopbackWebhooks)
	createPopulatedOrg(t, server)
	erased := createPopulatedOrg(t, server)
	scheduleDeletion(erased)
	expected := dumpOwnedTables(t, server)
	for table, rows := range expected {
		expected[table] = slices.DeleteFunc(rows, func(row string) bool { return strings.Contains(row, erased.ID.String()) })
		require.Less(t, len(expected[table]), len(rows), "createPopulatedOrg must add a row to table %s", table)
	}

	eraseAfter(t, server, 30*day)

	assert.Equal(t, expected, dumpOwnedTables(t, server))
	assert.NotContains(t, fmt.Sprint(dumpTables(t, server)), erased.ID.String())
}

func TestEraseOrg_RevokesStationOfLastOrg(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	scheduleDeletion(org)

	eraseAfter(t, org.Server, 30*day)

	refusal := station.Get("/devices/roster").AssertError(http.StatusUnauthorized, "unauthenticated")
	assert.Equal(t, &map[string]string{"status": "revoked"}, refusal.Fields)
}

func TestEraseOrg_CoversNewTables(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Mark(nil)
	server := marker.Org.Server
	require.NoError(t, server.DB.Exec(`
		CREATE TABLE notes (id serial PRIMARY KEY, org_id uuid, mark_id uuid REFERENCES marks);
		CREATE TABLE replies (org_id uuid, note_id integer REFERENCES notes);
		INSERT INTO notes (org_id, mark_id) SELECT org_id, id FROM marks, generate_series(1, 2500);
		INSERT INTO replies SELECT org_id, id FROM notes`).Error)
	scheduleDeletion(marker.Org)

	eraseAfter(t, server, 30*day)

	assert.Zero(t, server.CountRows("notes")+server.CountRows("replies"))
}

func TestEraseOrg_RemovesOnlyItsPhotos(t *testing.T) {
	server := testutil.NewServer(t, testutil.AllowLoopbackWebhooks)
	kept, erased := createPopulatedOrg(t, server), createPopulatedOrg(t, server)
	scheduleDeletion(erased)

	runJobs(t, server, 30*day)

	assert.NoDirExists(t, filepath.Join(server.Config.PhotoDirectory, erased.ID.String()))
	assert.Len(t, listPhotoFiles(t, kept), 2)
}

func TestEraseOrg_DeletesItsWaitingJobs(t *testing.T) {
	marker, account := newLinkedMarker(t)
	deleteAccount(account)
	scheduleDeletion(marker.Org)

	eraseAfter(t, marker.Org.Server, 30*day)

	assert.NotContains(t, fmt.Sprint(dumpTables(t, marker.Org.Server)["jobs"]), marker.Org.ID.String())
}

// interruptErasure makes the erasure fail at the sites, through the returned table.
func interruptErasure(t *testing.T, org *testutil.Org) string {
	t.Helper()
	require.NoError(t, org.Server.DB.Exec("CREATE TABLE blockers (site_id uuid REFERENCES sites); INSERT INTO blockers SELECT id FROM sites").Error)
	scheduleDeletion(org)
	org.Server.Clock.Advance(30 * day)
	require.Error(t, org.Server.Services.Privacy.EraseDueOrgs(t.Context()))
	return "blockers"
}

func TestEraseOrg_ResumesAfterFailure(t *testing.T) {
	org := testutil.NewMarker(t).Org
	require.NoError(t, org.Server.DB.Migrator().DropTable(interruptErasure(t, org)))

	eraseAfter(t, org.Server, 0)

	assert.Zero(t, org.Server.CountRows("organisations"))
}

func TestEraseOrg_RefusesJoinWhilePartlyErased(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	interruptErasure(t, org)

	response := org.Server.NewClient("").Post("/auth/join", object{"joinCode": org.JoinCode, "email": accountEmail, "password": testutil.Password})

	response.AssertError(http.StatusUnprocessableEntity, "join_code_invalid")
}

func TestEraseOrg_WaitsForGracePeriod(t *testing.T) {
	marker := testutil.NewMarker(t)
	scheduleDeletion(marker.Org)

	eraseAfter(t, marker.Org.Server, 30*day-time.Second)

	marker.Send(nil).RequireStatus(http.StatusCreated)
}

func TestScheduleDeletion_RefusesAnotherName(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	org.Admin.Post("/org/deletion", object{"orgName": "Harbour"}).AssertError(http.StatusUnprocessableEntity, "org_name_mismatch")
}

func TestScheduleDeletion_IgnoresLetterCaseAndSpacing(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	org.Admin.Post("/org/deletion", object{"orgName": "harbour  BAKERY"}).RequireStatus(http.StatusOK)
}

func TestScheduleDeletion_ShowsDateToAnotherAdmin(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	scheduleDeletion(org)

	seen := testutil.Decode[gen.Org](org.CreateAdmin().Get("/org"), http.StatusOK)

	assert.WithinDuration(t, testutil.StartTime.Add(30*day), *seen.DeletionDueAt, 0)
}

func TestScheduleDeletion_KeepsFirstDateWhenRepeated(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	first := scheduleDeletion(org)
	org.Server.Clock.Advance(day)

	assert.Equal(t, first.DeletionDueAt, scheduleDeletion(org).DeletionDueAt)
}

func TestCancelDeletion_KeepsOrgWhenSentByAnotherAdmin(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	scheduleDeletion(org)
	org.Server.Clock.Advance(29 * day)

	org.CreateAdmin().Delete("/org/deletion").RequireStatus(http.StatusOK)
	eraseAfter(t, org.Server, 2*day)

	assert.Nil(t, testutil.Decode[gen.Org](org.Admin.Get("/org"), http.StatusOK).DeletionDueAt)
}

func TestCancelDeletion_LeavesAnotherOrgScheduled(t *testing.T) {
	server := testutil.NewServer(t)
	scheduled := server.CreateOrg()
	scheduleDeletion(scheduled)

	server.CreateOrg().Admin.Delete("/org/deletion").RequireStatus(http.StatusOK)

	assert.NotNil(t, testutil.Decode[gen.Org](scheduled.Admin.Get("/org"), http.StatusOK).DeletionDueAt)
}

func TestCancelDeletion_RefusesAfterGracePeriod(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	scheduleDeletion(org)
	org.Server.Clock.Advance(30 * day)

	org.Admin.Delete("/org/deletion").AssertError(http.StatusConflict, "org_deletion_due")
}
