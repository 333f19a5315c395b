package timesheet_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

func suggestFor(t *testing.T, usualTimes, times []string) *timesheet.Suggestion {
	t.Helper()
	days := buildDays(dayRules, createMarks(t, dayRules, append(usualTimes, times...)...))
	day := days[len(days)-1]
	var usualDay *model.WorkDay
	if len(usualTimes) > 0 {
		usualDay = days[0]
	}
	return dayRules.SuggestMissingMark(day, usualDay, day.Intervals[len(day.Intervals)-1])
}

func TestSuggestMissingMark(t *testing.T) {
	plainDay := []string{"13 09:00:00", "13 17:30:20"}
	dayWithLunch := []string{"13 08:00:00", "13 12:00:00", "13 13:00:00", "13 17:00:00"}
	tests := []struct {
		name         string
		usualTimes   []string
		times        []string
		expectedType model.MarkType
		expectedAt   string
	}{
		{"forgotten OUT", plainDay, []string{"14 08:55:00"}, model.MarkOut, "14 17:30:00"},
		{"forgotten IN", plainDay, []string{"14 17:25:00"}, model.MarkIn, "14 09:00:00"},
		{"forgotten end of lunch", dayWithLunch, []string{"14 08:00:00", "14 12:05:00", "14 17:00:00"}, model.MarkIn, "14 13:00:00"},
		{"no usual day", nil, []string{"14 07:00:00"}, model.MarkOut, "14 15:00:00"},
		{"a different shift from the usual day", plainDay, []string{"14 13:00:00"}, model.MarkOut, "14 21:00:00"},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			expected := &timesheet.Suggestion{Type: test.expectedType, At: parseTime(t, test.expectedAt)}

			require.Equal(t, expected, suggestFor(t, test.usualTimes, test.times))
		})
	}
}

func TestSuggestMissingMark_ProposesNothingOnTheNextDay(t *testing.T) {
	require.Nil(t, suggestFor(t, nil, []string{"14 22:00:00"}))
}
