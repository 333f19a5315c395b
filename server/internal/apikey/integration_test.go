package apikey_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

const march = "?from=2026-03-01&to=2026-03-31"

func getChanges(key *testutil.APIKey, query string) gen.MarkChanges {
	return testutil.Decode[gen.MarkChanges](key.Get("/api/v1/changes?"+query), http.StatusOK)
}

func TestIntegration_AnswersAsTheAppDoes(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 17:30")
	marker.VoidMark(marker.MarkAt("03 09:00").ID)
	key := marker.Org.CreateAPIKey()

	for integrationPath, appPath := range map[string]string{
		"/api/v1/attendance":         "/marks",
		"/api/v1/employees":          "/employees",
		"/api/v1/sites":              "/sites",
		"/api/v1/timesheets" + march: "/reports" + march,
	} {
		expected := marker.Org.Admin.Get(appPath).RequireStatus(http.StatusOK).Body
		assert.JSONEq(t, string(expected), string(key.Get(integrationPath).Body), integrationPath)
	}
}

func TestIntegration_HidesAnotherOrg(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00")
	otherKey := marker.Org.Server.CreateOrg().CreateAPIKey()

	for _, path := range []string{"/api/v1/attendance", "/api/v1/employees", "/api/v1/timesheets" + march, "/api/v1/changes"} {
		assert.Contains(t, string(otherKey.Get(path).RequireStatus(http.StatusOK).Body), `"items":[]`, path)
	}
}

func TestAttendance_FiltersByWorkDate(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00")
	expected := marker.MarkAt("03 09:00")
	marker.MarkAt("04 09:00")

	response := marker.Org.CreateAPIKey().Get("/api/v1/attendance?from=2026-03-03&to=2026-03-03")

	marks := testutil.Decode[gen.MarkPage](response, http.StatusOK).Items
	require.Len(t, marks, 1)
	assert.Equal(t, expected.ID, marks[0].ID)
}

func TestEmployees_FiltersByEmployeeID(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	org.CreateEmployee()
	expected := org.CreateEmployee()

	response := org.CreateAPIKey().Get("/api/v1/employees?employeeId=" + expected.ID.String())

	assert.Equal(t, gen.EmployeeList{Items: []gen.Employee{expected}}, testutil.Decode[gen.EmployeeList](response, http.StatusOK))
}

func TestTimesheets_NamesCauseOfBadRange(t *testing.T) {
	key := testutil.NewServer(t).CreateOrg().CreateAPIKey()

	key.Get("/api/v1/timesheets?from=2026-03-01&to=2026-04-01").AssertError(http.StatusUnprocessableEntity, "range_too_long")
	key.Get("/api/v1/timesheets?from=2026-03-02&to=2026-03-01").AssertError(http.StatusUnprocessableEntity, "range_reversed")
}

func TestChanges_RejectsBadCursor(t *testing.T) {
	testutil.NewServer(t).CreateOrg().CreateAPIKey().Get("/api/v1/changes?cursor=yesterday").AssertInvalidField("cursor")
}

func TestChanges_ListsMarkWhoseTypeAVoidChanged(t *testing.T) {
	marker := testutil.NewMarker(t)
	first, second := marker.MarkAt("02 09:00"), marker.MarkAt("02 17:30")
	key := marker.Org.CreateAPIKey()
	cursor := getChanges(key, "").NextCursor

	marker.VoidMark(first.ID)

	var changes []string
	for _, mark := range getChanges(key, "cursor="+cursor).Items {
		changes = append(changes, fmt.Sprint(mark.ID, mark.Type, mark.Voided))
	}
	assert.ElementsMatch(t, []string{fmt.Sprint(first.ID, gen.MarkTypeIn, true), fmt.Sprint(second.ID, gen.MarkTypeIn, false)}, changes)
}

// follower keeps a copy of the marks from the change feed alone.
type follower struct {
	org       *testutil.Org
	query     string
	marksByID map[uuid.UUID]gen.Mark
}

// readPage uses a new key each time, because the test's clock never ends a rate limit's window.
func (f *follower) readPage() (hasMore bool) {
	page := getChanges(f.org.CreateAPIKey(), "limit=7&"+f.query)
	for _, mark := range page.Items {
		f.marksByID[mark.ID] = mark
	}
	f.query = "cursor=" + page.NextCursor
	return page.HasMore
}

func TestChanges_FollowerMissesNothingWhileSixteenWritersMarkAndVoid(t *testing.T) {
	const writerCount, marksPerWriter = 16, 12
	org := testutil.NewServer(t).CreateOrg()
	station, now := org.PairStation(), org.Server.Clock.Now()
	var writers sync.WaitGroup
	for writerIndex := range writerCount {
		marker := org.AddMarker(station, fmt.Sprint(writerIndex), fmt.Sprint("Writer ", writerIndex))
		writers.Go(func() {
			// Each mark is older than the previous one, so it changes the types of those already stored.
			for markIndex := range marksPerWriter {
				mark := marker.Mark(testutil.Object{"at": now.Add(-time.Duration(markIndex) * 10 * time.Minute), "offline": true})
				if markIndex%3 == 2 {
					marker.VoidMark(mark.ID)
				}
			}
		})
	}
	writersDone := make(chan struct{})
	go func() {
		writers.Wait()
		close(writersDone)
	}()

	client := follower{org: org, marksByID: map[uuid.UUID]gen.Mark{}}
	for isWriting := true; isWriting; {
		select {
		case <-writersDone:
			isWriting = false
		default:
			client.readPage()
		}
	}
	for hasMore := true; hasMore; {
		hasMore = client.readPage()
	}

	stored := testutil.Decode[gen.MarkPage](org.Admin.Get("/marks?limit=1000"), http.StatusOK).Items
	require.Len(t, stored, writerCount*marksPerWriter)
	for _, mark := range stored {
		assert.Equal(t, mark, client.marksByID[mark.ID])
	}
}
