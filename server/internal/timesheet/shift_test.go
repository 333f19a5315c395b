package timesheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/clock"
	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

func TestBuildShiftWindow_MovesAStartThatDaylightSavingSkipsForward(t *testing.T) {
	for _, testCase := range []struct {
		zone        string
		date        string
		startMinute int
		expected    string
	}{
		{"America/New_York", "2026-03-08", 120, "2026-03-08 03:00:00"},
		{"Europe/Madrid", "2026-03-29", 150, "2026-03-29 03:30:00"},
		{"America/Santiago", "2026-09-06", 0, "2026-09-06 01:00:00"},
	} {
		location, err := clock.LoadLocation(testCase.zone)
		require.NoError(t, err)
		date, err := time.Parse(time.DateOnly, testCase.date)
		require.NoError(t, err)

		window := timesheet.Rules{Location: location}.BuildShiftWindow(model.ShiftTimes{StartMinute: testCase.startMinute, EndMinute: 600}, date)

		assert.Equal(t, testCase.expected, window.StartsAt.In(location).Format(time.DateTime), testCase.zone)
	}
}
