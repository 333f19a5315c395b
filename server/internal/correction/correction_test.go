package correction_test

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

func TestCreateCorrection_VoidKeepsTheMarkWithReasonAndAuthor(t *testing.T) {
	marker := testutil.NewMarker(t)

	marker.VoidMark(marker.Mark(nil).ID)

	voided := marker.ListMarks()[0]
	assert.True(t, voided.Voided)
	assert.Equal(t, new(testutil.CorrectionReason), voided.Reason)
	assert.Equal(t, &marker.Org.Admin.User.Email, voided.CorrectedBy)
}

func TestCreateCorrection_VoidOfTheOnlyMarkRemovesTheDay(t *testing.T) {
	marker := testutil.NewMarker(t)

	marker.VoidMark(marker.Mark(nil).ID)

	assert.Empty(t, marker.ListDays())
}

func TestCreateCorrection_RefusesASecondVoid(t *testing.T) {
	marker := testutil.NewMarker(t)
	voided := marker.VoidMark(marker.Mark(nil).ID)

	response := marker.Org.Admin.Post("/corrections", testutil.Object{"action": "void", "markId": voided.ID, "reason": "Again"})

	response.AssertError(http.StatusConflict, "mark_already_voided")
}

func TestCreateCorrection_RefusesAnIdenticalAdd(t *testing.T) {
	marker := testutil.NewMarker(t)
	added := marker.AddMark("in", marker.Clock.Now())

	response := marker.Org.Admin.Post("/corrections", testutil.Object{
		"action": "add", "employeeId": marker.EmployeeID, "type": "in", "at": added.At, "reason": "Again",
	})

	response.AssertError(http.StatusConflict, "already_marked")
}

func TestCreateCorrection_ChangeTimeVoidsAndAdds(t *testing.T) {
	marker := testutil.NewMarker(t)
	in := marker.MarkAt("02 10:00")
	marker.MarkAt("02 17:30")

	marker.Correct(testutil.Object{"action": "change_time", "markId": in.ID, "at": testutil.ParseTime(t, "02 09:00")})

	var summaries []string
	for _, listed := range marker.ListMarks() {
		summaries = append(summaries, fmt.Sprintf("%s %s voided=%t %v", listed.At.Format("15:04"), listed.Type, listed.Voided, listed.Flags))
	}
	assert.Equal(t, []string{"09:00 in voided=false []", "10:00 in voided=true []", "17:30 out voided=false []"}, summaries)
	assert.Equal(t, 8.5, marker.ListDays()[0].WorkedHours)
}

func TestCreateCorrection_ChangeTimeMovesAMarkToAnEarlierWeek(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00")
	misdated := marker.MarkAt("20 17:00")

	marker.Correct(testutil.Object{"action": "change_time", "markId": misdated.ID, "at": testutil.ParseTime(t, "02 17:00")})

	days := marker.ListDays()
	require.Len(t, days, 1)
	assert.Equal(t, 8.0, days[0].WorkedHours)
}

func TestCreateCorrection_NamesTheInvalidField(t *testing.T) {
	marker := testutil.NewMarker(t)
	now := marker.Clock.Now()
	tests := map[string]struct {
		field string
		value any
	}{
		"blank reason":     {"reason", "  "},
		"future time":      {"at", now.Add(time.Second)},
		"missing time":     {"at", nil},
		"missing type":     {"type", nil},
		"missing employee": {"employeeId", nil},
		"unknown action":   {"action", "delete"},
	}
	for name, test := range tests {
		t.Run(name, func(*testing.T) {
			request := testutil.Object{"action": "add", "employeeId": marker.EmployeeID, "type": "in", "at": now, "reason": "Forgot"}
			request[test.field] = test.value

			marker.Org.Admin.Post("/corrections", request).AssertInvalidField(test.field)
		})
	}
}

func TestCreateCorrection_HidesAnotherOrganisationsMark(t *testing.T) {
	marker := testutil.NewMarker(t)
	request := testutil.Object{"action": "void", "markId": marker.Mark(nil).ID, "reason": "Stray"}

	marker.Org.Server.CreateOrg().Admin.Post("/corrections", request).AssertError(http.StatusNotFound, "not_found")
}

func previewAddedOut(t *testing.T, marker *testutil.Marker) gen.CorrectionPreview {
	t.Helper()
	marker.MarkAt("02 09:00")
	marker.SetClock("03 09:00")
	return testutil.Decode[gen.CorrectionPreview](marker.Org.Admin.Post("/corrections/preview", testutil.Object{
		"action": "add", "employeeId": marker.EmployeeID, "type": "out", "at": testutil.ParseTime(t, "02 17:30"),
	}), http.StatusOK)
}

func TestPreviewCorrection_ShowsTheResultingDay(t *testing.T) {
	preview := previewAddedOut(t, testutil.NewMarker(t))

	require.Len(t, preview.Days, 1)
	day := preview.Days[0]
	assert.Equal(t, []float64{0, 8.5}, []float64{day.PreviousWorkedHours, day.WorkedHours})
	assert.Empty(t, day.Flags)
	assert.Equal(t, preview.MarkID, day.Marks[1].ID)
}

func TestPreviewCorrection_SavesNothing(t *testing.T) {
	marker := testutil.NewMarker(t)

	previewAddedOut(t, marker)

	assert.Len(t, marker.ListMarks(), 1)
	assert.Zero(t, marker.ListDays()[0].WorkedHours)
}

func TestListCorrections_KeepsEachReasonNewestFirst(t *testing.T) {
	marker := testutil.NewMarker(t)
	added := marker.AddMark("in", testutil.ParseTime(t, "02 08:00"))
	marker.Org.Admin.Post("/corrections", testutil.Object{
		"action": "change_time", "markId": added.ID, "at": testutil.ParseTime(t, "02 07:00"), "reason": "Came early",
	}).RequireStatus(http.StatusCreated)

	entries := testutil.Decode[gen.CorrectionPage](marker.Org.Admin.Get("/corrections"), http.StatusOK).Items

	require.Len(t, entries, 2)
	assert.Equal(t, []string{"Came early", testutil.CorrectionReason}, []string{*entries[0].Reason, *entries[1].Reason})
	assert.Equal(t, &added.At, entries[0].PreviousAt)
	assert.Equal(t, marker.Org.Admin.User.Email, entries[0].Author)
	assert.Equal(t, added.ID, entries[1].Mark.ID)
}

func TestListCorrections_ListsAMovedMarkOnBothWorkDates(t *testing.T) {
	marker := testutil.NewMarker(t)
	original := marker.MarkAt("04 09:00")
	marker.Correct(testutil.Object{"action": "change_time", "markId": original.ID, "at": testutil.ParseTime(t, "02 09:00")})

	for workDate, expectedCount := range map[string]int{"2026-03-02": 1, "2026-03-03": 0, "2026-03-04": 1} {
		page := testutil.Decode[gen.CorrectionPage](marker.Org.Admin.Get("/corrections?workDate="+workDate), http.StatusOK)
		assert.Len(t, page.Items, expectedCount, workDate)
	}
}
