package mark_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

func summarizeDays(marker *testutil.Marker) []string {
	var summaries []string
	for _, day := range marker.ListDays() {
		summaries = append(summaries, fmt.Sprintf("%s %.2f %v", day.WorkDate.Format("02"), day.WorkedHours, day.Flags))
	}
	return summaries
}

func TestUpdateOrg_SwitchingOvernightOnPairsRecentNightShifts(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00", "03 06:00", "03 22:00", "04 06:00")

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.Equal(t, []string{"03 8.00 []", "02 8.00 []"}, summarizeDays(marker))
}

func TestUpdateOrg_SwitchingOvernightOnKeepsAnOpenInPastMidnight(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00")
	marker.SetClock("03 01:00")

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.True(t, marker.ListDays()[0].StillIn)
}

func TestUpdateOrg_SwitchingOvernightOffClearsAmbiguousPairs(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})
	marker.MarkAt("02 09:00", "02 21:00", "03 09:00")
	require.Equal(t, []string{"03 0.00 [missing_out]", "02 12.00 [ambiguous_pairs]"}, summarizeDays(marker))

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": false})

	assert.Equal(t, []string{"03 0.00 [missing_out]", "02 12.00 []"}, summarizeDays(marker))
}

func TestUpdateOrg_ChangingTheTimeZoneMovesRecentMarksToTheirNewDate(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00", "03 06:00")

	marker.Org.UpdateSettings(testutil.Object{"timeZone": "Australia/Brisbane"})

	assert.Equal(t, []string{"03 8.00 []"}, summarizeDays(marker))
}

func TestUpdateOrg_LeavesMarksOlderThan31DaysUnchanged(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 22:00", "03 06:00")
	marker.Clock.Advance(33 * 24 * time.Hour)

	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})

	assert.Equal(t, []string{"03 0.00 [missing_out]", "02 0.00 [missing_out]"}, summarizeDays(marker))
}
