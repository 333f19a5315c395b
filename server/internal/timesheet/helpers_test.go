package timesheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

var (
	dayRules       = timesheet.Rules{Location: time.UTC}
	overnightRules = timesheet.Rules{Location: time.UTC, OvernightEnabled: true}
)

// parseTime reads a UTC time in July 2026, such as "13 08:00:00".
func parseTime(t *testing.T, dayAndTime string) time.Time {
	t.Helper()
	instant, err := time.Parse(time.DateTime, "2026-07-"+dayAndTime)
	require.NoError(t, err)
	return instant
}

func addMark(rules timesheet.Rules, marks []*model.Mark, mark *model.Mark) []*model.Mark {
	marks = rules.InsertMark(marks, mark)
	rules.ResolveMarks(marks, mark.At, mark.At)
	return marks
}

func createMarks(t *testing.T, rules timesheet.Rules, times ...string) []*model.Mark {
	t.Helper()
	var marks []*model.Mark
	for _, dayAndTime := range times {
		marks = addMark(rules, marks, &model.Mark{At: parseTime(t, dayAndTime)})
	}
	return marks
}

func buildDays(rules timesheet.Rules, marks []*model.Mark) []*model.WorkDay {
	var days []*model.WorkDay
	for _, mark := range marks {
		if !mark.Voided && (len(days) == 0 || !days[len(days)-1].WorkDate.Equal(mark.WorkDate)) {
			days = append(days, rules.BuildDay(marks, mark.WorkDate))
		}
	}
	if rules.OvernightEnabled {
		timesheet.FlagAmbiguousDays(days)
	}
	return days
}
