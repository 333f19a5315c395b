package privacy_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func newMarkerWithRetention(t *testing.T, retentionDays int) *testutil.Marker {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(object{"photoRetentionDays": retentionDays})
	return marker
}

func purgeAfter(t *testing.T, server *testutil.Server, duration time.Duration) {
	t.Helper()
	server.Clock.Advance(duration)
	require.NoError(t, server.Services.Privacy.PurgeExpiredPhotos(t.Context()))
}

func TestPurge_KeepsPhotosByDefault(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Mark(nil)

	purgeAfter(t, marker.Org.Server, 4000*day)

	assert.NotNil(t, marker.ListMarks()[0].PhotoRef)
}

func TestPurge_RemovesExpiredPhotoAndThumbnail(t *testing.T) {
	marker := newMarkerWithRetention(t, 30)
	photoPath := "/photos/" + *marker.Mark(nil).PhotoRef
	marker.Org.Admin.Get(photoPath + "?size=thumbnail").RequireStatus(http.StatusOK)

	runJobs(t, marker.Org.Server, 30*day)

	assert.Empty(t, listPhotoFiles(t, marker.Org))
	marker.Org.Admin.Get(photoPath).AssertError(http.StatusNotFound, "not_found")
	marker.Org.Admin.Get(photoPath+"?size=thumbnail").AssertError(http.StatusNotFound, "not_found")
}

func TestPurge_ChangesNothingElseOfMark(t *testing.T) {
	marker := newMarkerWithRetention(t, 30)
	marker.Mark(nil)
	expected := marker.ListMarks()
	expected[0].PhotoRef = nil

	purgeAfter(t, marker.Org.Server, 30*day)

	assert.Equal(t, expected, marker.ListMarks())
}

func TestPurge_KeepsPhotoWithinRetention(t *testing.T) {
	marker := newMarkerWithRetention(t, 30)
	marker.Mark(nil)

	purgeAfter(t, marker.Org.Server, 30*day-time.Second)

	assert.NotNil(t, marker.ListMarks()[0].PhotoRef)
}

func TestPurge_CountsAgeFromArrival(t *testing.T) {
	marker := newMarkerWithRetention(t, 30)
	marker.Mark(object{"offline": true, "at": testutil.StartTime.Add(-40 * day)})

	purgeAfter(t, marker.Org.Server, day)

	assert.NotNil(t, marker.ListMarks()[0].PhotoRef)
}

func TestPurge_KeepsPhotosOfAnotherOrg(t *testing.T) {
	server := newMarkerWithRetention(t, 30).Org.Server
	other := server.CreateOrg()
	marker := other.AddMarker(other.PairStation(), "7", "Ravi Menon")
	marker.Mark(nil)

	purgeAfter(t, server, 31*day)

	assert.NotNil(t, marker.ListMarks()[0].PhotoRef)
}

func TestPurge_KeepsEnrollmentPhoto(t *testing.T) {
	org := newMarkerWithRetention(t, 30).Org
	enrollAndApprove(org, "amara@example.com", "1042")

	runJobs(t, org.Server, 31*day)

	org.Admin.Get("/photos/" + *org.ListEmployees()[0].PhotoRef).RequireStatus(http.StatusOK)
}

func TestPurge_ContinuesPastMissingFile(t *testing.T) {
	marker := newMarkerWithRetention(t, 30)
	marker.MarkAt("02 09:00", "02 17:00")
	require.NoError(t, os.Remove(listPhotoFiles(t, marker.Org)[0]))

	runJobs(t, marker.Org.Server, 31*day)

	assert.Empty(t, listPhotoFiles(t, marker.Org))
}

func TestPurge_TakesMoreThanOneBatch(t *testing.T) {
	marker := newMarkerWithRetention(t, 30)
	marker.Mark(nil)
	server := marker.Org.Server
	require.NoError(t, server.DB.Exec(`
		INSERT INTO marks SELECT (jsonb_populate_record(marks, jsonb_build_object('id', gen_random_uuid()))).*
		FROM marks, generate_series(1, 1500)`).Error)

	purgeAfter(t, server, 31*day)

	var photoCount int64
	require.NoError(t, server.DB.Table("marks").Where("photo_ref IS NOT NULL").Count(&photoCount).Error)
	assert.Zero(t, photoCount)
}

func TestPurge_LeavesChangeFeedPosition(t *testing.T) {
	marker := newMarkerWithRetention(t, 30)
	marker.Mark(nil)
	server := marker.Org.Server
	var before, after string
	require.NoError(t, server.DB.Raw("SELECT change_xid::text FROM marks").Scan(&before).Error)

	purgeAfter(t, server, 31*day)

	require.NoError(t, server.DB.Raw("SELECT change_xid::text FROM marks").Scan(&after).Error)
	assert.Equal(t, before, after)
}

func TestPhotoRetention_ReachesStations(t *testing.T) {
	marker := newMarkerWithRetention(t, 90)

	roster := testutil.Decode[gen.Roster](marker.Station.Get("/devices/roster"), http.StatusOK)

	assert.Equal(t, 90, roster.Org.PhotoRetentionDays)
}

func TestPhotoRetention_RefusesValueOutOfRange(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	for _, retentionDays := range []int{-1, 3651} {
		org.Admin.Patch("/org", object{"photoRetentionDays": retentionDays}).AssertInvalidField("photoRetentionDays")
	}
}
