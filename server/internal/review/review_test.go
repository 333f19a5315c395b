package review_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func listItems(marker *testutil.Marker) []gen.ReviewItem {
	return testutil.Decode[gen.ReviewPage](marker.Org.Admin.Get("/review"), http.StatusOK).Items
}

func decideAll(marker *testutil.Marker, decision string) gen.ReviewDecisionResult {
	var keys []gen.ReviewItemKey
	for _, item := range listItems(marker) {
		keys = append(keys, gen.ReviewItemKey{Kind: item.Kind, MarkID: item.Mark.ID})
	}
	request := testutil.Object{"decision": decision, "items": keys, "reason": "Not this person"}
	return testutil.Decode[gen.ReviewDecisionResult](marker.Org.Admin.Post("/review/decisions", request), http.StatusOK)
}

func createPendingMark(t *testing.T, marker *testutil.Marker, dayAndTime string) gen.Mark {
	t.Helper()
	wrongProof := marker.Station.PINKey.ComputeProof(marker.EmployeeID, "0000")
	return marker.Mark(testutil.Object{"at": testutil.ParseTime(t, dayAndTime), "offline": true, "pinProof": wrongProof})
}

// createOneItemOfEachKind leaves the employee clocked in on 6 March.
func createOneItemOfEachKind(t *testing.T) *testutil.Marker {
	t.Helper()
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "03 06:00", "03 21:00", "06 09:00")
	marker.AddMark("out", testutil.ParseTime(t, "04 17:00"))
	createPendingMark(t, marker, "05 09:00")
	return marker
}

func TestListReviewItems_PagesEachKindNewestFirst(t *testing.T) {
	marker := createOneItemOfEachKind(t)

	first := testutil.Decode[gen.ReviewPage](marker.Org.Admin.Get("/review?limit=3"), http.StatusOK)
	second := testutil.Decode[gen.ReviewPage](marker.Org.Admin.Get("/review?limit=3&cursor="+*first.NextCursor), http.StatusOK)

	var summaries []string
	for _, item := range append(first.Items, second.Items...) {
		summaries = append(summaries, fmt.Sprintf("%s %s", item.Mark.At.Format("02 15:04"), item.Kind))
	}
	expected := []string{"05 09:00 flagged_mark", "04 17:00 missing_in", "03 21:00 long_interval", "02 09:00 missing_out"}
	assert.Equal(t, expected, summaries)
}

func TestGetReviewCount_CountsTheListedItems(t *testing.T) {
	marker := createOneItemOfEachKind(t)

	assert.Equal(t, 4, testutil.Decode[gen.ReviewCount](marker.Org.Admin.Get("/review/count"), http.StatusOK).Count)
}

func TestListReviewItems_ListsAnOvernightInOnlyOnceNoMarkCanCloseIt(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})
	marker.MarkAt("02 22:00")

	marker.SetClock("03 14:00")
	assert.Empty(t, listItems(marker))
	marker.SetClock("03 14:01")
	assert.Len(t, listItems(marker), 1)
}

func TestListReviewItems_SuggestsTheUsualOut(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 17:30", "03 08:55")
	marker.SetClock("04 09:00")

	expected := &gen.CorrectionRequest{
		Action: gen.CorrectionActionAdd, EmployeeID: &marker.EmployeeID, Type: new(gen.MarkTypeOut), At: new(testutil.ParseTime(t, "03 17:30")),
	}
	assert.Equal(t, expected, listItems(marker)[0].SuggestedCorrection)
}

func TestListReviewItems_SuggestedTimeEndsAClockSkewReview(t *testing.T) {
	marker := testutil.NewMarker(t)
	stationTime := marker.Clock.Now().Add(time.Hour)
	marker.Mark(testutil.Object{"at": stationTime, "sentAt": stationTime})
	suggestion := listItems(marker)[0].SuggestedCorrection

	corrected := marker.Correct(testutil.Object{"action": suggestion.Action, "markId": suggestion.MarkID, "at": suggestion.At})

	assert.Equal(t, marker.Clock.Now(), corrected.At)
	assert.Empty(t, listItems(marker))
}

func TestDecideReviewItems_AcceptMakesAPendingMarkCount(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 17:30")
	createPendingMark(t, marker, "02 09:00")

	decideAll(marker, "accept")

	assert.Equal(t, 8.5, marker.ListDays()[0].WorkedHours)
	assert.Empty(t, marker.ListMarks()[0].Flags)
}

func TestDecideReviewItems_AcceptRecordsItsAuthor(t *testing.T) {
	marker := testutil.NewMarker(t)
	createPendingMark(t, marker, "02 09:00")

	decideAll(marker, "accept")

	entry := testutil.Decode[gen.CorrectionPage](marker.Org.Admin.Get("/corrections"), http.StatusOK).Items[0]
	assert.Equal(t, gen.CorrectionKindAccept, entry.Action)
	assert.Equal(t, marker.Org.Admin.User.Email, entry.Author)
}

func TestDecideReviewItems_AcceptSkipsADuplicate(t *testing.T) {
	marker := testutil.NewMarker(t)
	pending := createPendingMark(t, marker, "02 09:00")
	marker.Mark(nil)

	result := decideAll(marker, "accept")

	assert.Equal(t, gen.ReviewDecisionResult{Skipped: []gen.SkippedReviewItem{{MarkID: pending.ID, Code: "already_marked"}}}, result)
}

func TestDecideReviewItems_AcceptedDayKeepsItsHoursAndFlag(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("03 06:00", "03 21:00")

	decideAll(marker, "accept")

	assert.Empty(t, listItems(marker))
	day := marker.ListDays()[0]
	assert.Equal(t, 15.0, day.WorkedHours)
	assert.Equal(t, []gen.DayFlag{gen.DayFlagLongInterval}, day.Flags)
}

func TestDecideReviewItems_AcceptedDayReturnsWhenItsMarksChange(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("03 06:00", "03 21:00")
	decideAll(marker, "accept")

	marker.MarkAt("03 22:00")

	assert.Len(t, listItems(marker), 1)
}

// acceptLongIntervalWhileIn leaves the employee clocked in since 21:00 on 2 March.
func acceptLongIntervalWhileIn(t *testing.T) *testutil.Marker {
	t.Helper()
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 05:00", "02 20:00", "02 21:00")
	require.Equal(t, 1, decideAll(marker, "accept").DecidedCount)
	require.Empty(t, listItems(marker))
	return marker
}

func TestDecideReviewItems_DayAcceptedWhileInReturnsWithItsMissingOut(t *testing.T) {
	marker := acceptLongIntervalWhileIn(t)

	marker.SetClock("03 09:00")

	items := listItems(marker)
	require.Len(t, items, 1)
	assert.EqualValues(t, "missing_out", items[0].Kind)
}

func TestDecideReviewItems_DayAcceptedWhileInReturnsWhenItsMarksChange(t *testing.T) {
	marker := acceptLongIntervalWhileIn(t)

	marker.MarkAt("02 22:00", "02 23:00")

	assert.Len(t, listItems(marker), 1)
}

func TestDecideReviewItems_VoidEndsTheReviewOfPendingMarks(t *testing.T) {
	marker := testutil.NewMarker(t)
	createPendingMark(t, marker, "02 07:00")
	createPendingMark(t, marker, "02 08:00")

	result := decideAll(marker, "void")

	assert.Equal(t, 2, result.DecidedCount)
	assert.Empty(t, listItems(marker))
	assert.Equal(t, new("Not this person"), marker.ListMarks()[0].Reason)
}

func TestDecideReviewItems_VoidRequiresAReason(t *testing.T) {
	marker := testutil.NewMarker(t)
	keys := []gen.ReviewItemKey{{Kind: gen.ReviewKindFlaggedMark, MarkID: createPendingMark(t, marker, "02 08:00").ID}}

	marker.Org.Admin.Post("/review/decisions", testutil.Object{"decision": "void", "items": keys}).AssertInvalidField("reason")
}

func TestDecideReviewItems_HidesAnotherOrganisationsMark(t *testing.T) {
	marker := testutil.NewMarker(t)
	keys := []gen.ReviewItemKey{{Kind: gen.ReviewKindFlaggedMark, MarkID: createPendingMark(t, marker, "02 08:00").ID}}

	response := marker.Org.Server.CreateOrg().Admin.Post("/review/decisions", testutil.Object{"decision": "accept", "items": keys})

	response.AssertError(http.StatusNotFound, "not_found")
}
