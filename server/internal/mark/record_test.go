package mark_test

import (
	"net/http"
	"os"
	"path/filepath"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func countPhotos(t *testing.T, marker *testutil.Marker) int {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(marker.Org.Server.Config.PhotoDirectory, "*", "*", "*.jpg"))
	require.NoError(t, err)
	return len(paths)
}

func sendConcurrently(marker *testutil.Marker, count int, overrides testutil.Object) map[int]int {
	statuses := make([]int, count)
	var senders sync.WaitGroup
	for index := range count {
		senders.Go(func() { statuses[index] = marker.Send(overrides).Status })
	}
	senders.Wait()
	countByStatus := map[int]int{}
	for _, status := range statuses {
		countByStatus[status]++
	}
	return countByStatus
}

func TestCreateMark_AnswersWithTheStoredMark(t *testing.T) {
	marker := testutil.NewMarker(t)

	created := marker.Mark(nil)

	assert.Equal(t, []gen.Mark{created}, marker.ListMarks())
	assert.Equal(t, gen.MarkSourceStation, created.Source)
	assert.Equal(t, "2026-03-02", created.WorkDate.String())
	assert.Equal(t, new("Front gate"), created.DeviceName)
	assert.Empty(t, created.Flags)
}

func TestCreateMark_DecidesTheTypeAndKeepsTheReportedOne(t *testing.T) {
	created := testutil.NewMarker(t).Mark(testutil.Object{"type": "out"})

	assert.Equal(t, gen.MarkTypeIn, created.Type)
	assert.Equal(t, gen.MarkTypeOut, created.ReportedType)
}

func TestCreateMark_KeepsAnOverriddenTypeOnlyWithOvernightShifts(t *testing.T) {
	for overnightEnabled, expected := range map[bool]gen.MarkType{true: gen.MarkTypeOut, false: gen.MarkTypeIn} {
		marker := testutil.NewMarker(t)
		marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": overnightEnabled})

		assert.Equal(t, expected, marker.Mark(testutil.Object{"type": "out", "typeOverridden": true}).Type)
	}
}

func TestCreateMark_StoresOneOfTwentySimultaneousMarks(t *testing.T) {
	marker := testutil.NewMarker(t)

	countByStatus := sendConcurrently(marker, 20, nil)

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 19}, countByStatus)
	assert.Len(t, marker.ListMarks(), 1)
	assert.Equal(t, 1, countPhotos(t, marker))
}

func TestCreateMark_StoresOneOfTwentySimultaneousReplays(t *testing.T) {
	marker := testutil.NewMarker(t)

	countByStatus := sendConcurrently(marker, 20, testutil.Object{"id": uuid.New()})

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusOK: 19}, countByStatus)
	assert.Equal(t, 1, countPhotos(t, marker))
}

func TestCreateMark_ReplayWithOtherValuesChangesNothing(t *testing.T) {
	marker := testutil.NewMarker(t)
	created := marker.Mark(nil)
	marker.Clock.Advance(10 * 24 * time.Hour)

	replayed := testutil.Decode[gen.Mark](marker.Send(testutil.Object{"id": created.ID}), http.StatusOK)

	assert.Equal(t, created, replayed)
	assert.Equal(t, []gen.Mark{created}, marker.ListMarks())
}

func TestCreateMark_ReplaySucceedsAfterTheEmployeeIsDeactivated(t *testing.T) {
	marker := testutil.NewMarker(t)
	created := marker.Mark(nil)
	marker.UpdateEmployee(testutil.Object{"status": "inactive"})

	marker.Send(testutil.Object{"id": created.ID}).RequireStatus(http.StatusOK)
}

func TestCreateMark_ReplaySucceedsAfterPairingAgain(t *testing.T) {
	marker := testutil.NewMarker(t)
	created := marker.Mark(nil)
	marker.Station.SetStatus("revoked")
	marker.Station = marker.Org.PairStation()

	marker.Send(testutil.Object{"id": created.ID, "deviceId": *created.DeviceID, "offline": true}).RequireStatus(http.StatusOK)
}

func TestCreateMark_RefusesTheIDOfAnotherStationsMark(t *testing.T) {
	marker := testutil.NewMarker(t)
	created := marker.Mark(nil)
	marker.Station = marker.Org.PairStation()

	marker.Send(testutil.Object{"id": created.ID}).AssertError(http.StatusConflict, "mark_id_conflict")
}

func TestCreateMark_RefusesTheIDOfAnotherOrganisationsMark(t *testing.T) {
	marker := testutil.NewMarker(t)
	otherOrg := marker.Org.Server.CreateOrg()
	created := otherOrg.AddMarker(otherOrg.PairStation(), "7", "Jonas Berg").Mark(nil)

	marker.Send(testutil.Object{"id": created.ID}).AssertError(http.StatusConflict, "mark_id_conflict")
}

func TestCreateMark_RefusesAnOfflineDuplicateBeforeAStoredMark(t *testing.T) {
	marker := testutil.NewMarker(t)
	created := marker.Mark(nil)

	response := marker.Send(testutil.Object{"at": created.At.Add(-time.Minute), "offline": true})

	assert.Equal(t, "Already marked", response.AssertError(http.StatusConflict, "already_marked").Message)
}

func TestCreateMark_NamesTheInvalidField(t *testing.T) {
	marker := testutil.NewMarker(t)
	validPhoto := testutil.EncodeJPEG(t, 48, 64)
	tests := map[string]struct {
		field string
		value any
	}{
		"photo that is not a JPEG": {"photo", []byte("GIF89a")},
		"truncated photo":          {"photo", validPhoto[:len(validPhoto)-10]},
		"photo over 2000 pixels":   {"photo", testutil.EncodeJPEG(t, 2001, 8)},
		"photo over 1 MB":          {"photo", append(validPhoto, make([]byte, 1<<20)...)},
		"nil UUID":                 {"id", uuid.Nil},
		"no face":                  {"faceCount", 0},
		"two faces":                {"faceCount", 2},
		"unknown type":             {"type", "lunch"},
		"time without a zone":      {"at", "2026-03-02 09:00"},
		"time in year 1":           {"at", time.Time{}},
		"NUL in the proof":         {"pinProof", "a\x00b"},
		"another phone's station":  {"deviceId", marker.Org.PairStation().ID},
	}
	for name, test := range tests {
		t.Run(name, func(t *testing.T) {
			marker.Send(testutil.Object{test.field: test.value}).AssertInvalidField(test.field)

			assert.Zero(t, countPhotos(t, marker))
		})
	}
}

func TestCreateMark_RequiresTheEmployeeAndProofFromAStation(t *testing.T) {
	marker := testutil.NewMarker(t)
	for _, field := range []string{"employeeId", "pinProof"} {
		form := marker.BuildForm(nil)
		delete(form, field)

		marker.Station.PostForm("/marks", form).AssertInvalidField(field)
	}
}

func TestCreateMark_StoresNothingWhenThePhotoCannotBeWritten(t *testing.T) {
	marker := testutil.NewMarker(t)
	orgDirectory := filepath.Join(marker.Org.Server.Config.PhotoDirectory, marker.Org.ID.String())
	require.NoError(t, os.WriteFile(orgDirectory, nil, 0o600))

	marker.Send(nil).AssertError(http.StatusServiceUnavailable, "unavailable")

	assert.Empty(t, marker.ListMarks())
}

func TestCreateMark_FlagsALaterMarkWhoseTypeChanged(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 17:30")

	marker.Mark(testutil.Object{"at": testutil.ParseTime(t, "02 09:00"), "offline": true})

	later := marker.ListMarks()[1]
	assert.Equal(t, []gen.MarkFlag{gen.MarkFlagTypeChanged}, later.Flags)
	assert.False(t, later.NeedsReview)
}

func TestCreateMark_FlagsLateSyncOnlyAfter72Hours(t *testing.T) {
	marker := testutil.NewMarker(t)
	now := marker.Clock.Now()

	onTime := marker.Mark(testutil.Object{"at": now.Add(-72 * time.Hour), "offline": true})
	late := marker.Mark(testutil.Object{"at": now.Add(-73 * time.Hour), "offline": true})

	assert.Empty(t, onTime.Flags)
	assert.Equal(t, []gen.MarkFlag{gen.MarkFlagLateSync}, late.Flags)
	assert.False(t, late.Voided)
}

func TestCreateMark_KeepsTheTimeOfAStationWithAWrongClock(t *testing.T) {
	marker := testutil.NewMarker(t)
	stationTime := marker.Clock.Now().Add(-121 * time.Second)

	created := marker.Mark(testutil.Object{"at": stationTime, "sentAt": stationTime})

	assert.Equal(t, stationTime, created.At)
	assert.Equal(t, []gen.MarkFlag{gen.MarkFlagClockSkew}, created.Flags)
	assert.Equal(t, new(int64(-121)), created.ClockSkewSeconds)
}
