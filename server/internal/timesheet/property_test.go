package timesheet_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

// Santiago skips midnight on 6 September 2026, and Lord Howe shifts by 30 minutes.
var timeZones = []string{"UTC", "America/Santiago", "Pacific/Kiritimati", "Australia/Lord_Howe"}

func drawRules(t *rapid.T) timesheet.Rules {
	location, err := time.LoadLocation(rapid.SampledFrom(timeZones).Draw(t, "timeZone"))
	require.NoError(t, err)
	return timesheet.Rules{Location: location, OvernightEnabled: rapid.Bool().Draw(t, "overnightEnabled")}
}

// drawMarks returns unresolved marks in time order, more than 60 seconds apart.
func drawMarks(t *rapid.T) []model.Mark {
	at := time.Date(2026, time.September, 3, 0, 0, 0, 0, time.UTC)
	marks := make([]model.Mark, rapid.IntRange(1, 20).Draw(t, "markCount"))
	for index := range marks {
		gap := time.Duration(rapid.IntRange(0, 26).Draw(t, "gapHours"))*time.Hour +
			time.Duration(rapid.IntRange(61, 3600).Draw(t, "gapSeconds"))*time.Second
		at = at.Add(gap)
		marks[index] = model.Mark{
			At:           at,
			ReportedType: rapid.SampledFrom([]model.MarkType{model.MarkIn, model.MarkOut}).Draw(t, "reportedType"),
			TypeFixed:    rapid.IntRange(0, 4).Draw(t, "typeFixed") == 4,
		}
	}
	return marks
}

func resolveInArrivalOrder(rules timesheet.Rules, arrivals []model.Mark) []*model.Mark {
	var marks []*model.Mark
	for _, mark := range arrivals {
		marks = addMark(rules, marks, &mark)
	}
	return marks
}

func TestResolveMarks_GivesTheSameDaysInAnyArrivalOrder(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rules, inOrder := drawRules(t), drawMarks(t)
		shuffled := rapid.Permutation(inOrder).Draw(t, "arrivalOrder")

		expected := buildDays(rules, resolveInArrivalOrder(rules, inOrder))
		require.Equal(t, expected, buildDays(rules, resolveInArrivalOrder(rules, shuffled)))
	})
}

func TestResolveMarks_GivesTheSameDaysAfterAVoidAsWithoutTheMark(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rules, arrivals := drawRules(t), drawMarks(t)
		index := rapid.IntRange(0, len(arrivals)-1).Draw(t, "voidedIndex")
		marks := resolveInArrivalOrder(rules, arrivals)

		marks[index].Voided = true
		rules.ResolveMarks(marks, marks[index].At, marks[index].At)

		expected := buildDays(rules, resolveInArrivalOrder(rules, slices.Delete(arrivals, index, index+1)))
		require.Equal(t, expected, buildDays(rules, marks))
	})
}

func TestResolveMark_KeepsTheWorkDateWithinMaxShiftDays(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		rules := drawRules(t)
		for _, mark := range resolveInArrivalOrder(rules, drawMarks(t)) {
			localDate := rules.GetLocalDate(mark.At)
			require.WithinRange(t, mark.WorkDate, localDate.AddDate(0, 0, -timesheet.MaxShiftDays), localDate)
		}
	})
}
