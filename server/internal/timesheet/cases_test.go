package timesheet_test

import (
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/testutil/attendancecase"
	"daymark/server/internal/timesheet"
)

func TestRules_GiveTheExpectedOutcomeOfEachCase(t *testing.T) {
	for _, testCase := range attendancecase.Load(t) {
		t.Run(testCase.Name, func(t *testing.T) {
			location, err := time.LoadLocation(testCase.TimeZone)
			require.NoError(t, err)
			rules := timesheet.Rules{Location: location, OvernightEnabled: testCase.OvernightEnabled}

			testCase.RequireOutcome(t, applyEvents(rules, testCase.Events))
		})
	}
}

func applyEvents(rules timesheet.Rules, events []attendancecase.Event) attendancecase.Outcome {
	var outcome attendancecase.Outcome
	var marks []*model.Mark
	for _, event := range events {
		switch {
		case event.Action == "add":
			marks = addMark(rules, marks, &model.Mark{At: event.At, ReportedType: model.MarkType(event.Type), TypeFixed: true})
		case event.Action == "void":
			index := slices.IndexFunc(marks, func(mark *model.Mark) bool { return mark.At.Equal(event.At) })
			marks[index].Voided = true
			rules.ResolveMarks(marks, event.At, event.At)
		case timesheet.IsDuplicate(marks, event.At):
			outcome.Rejected = append(outcome.Rejected, event.At)
		default:
			marks = addMark(rules, marks, &model.Mark{At: event.At})
		}
	}
	for _, mark := range marks {
		if !mark.Voided {
			outcome.Marks = append(outcome.Marks, attendancecase.Mark{
				At: mark.At, Type: string(mark.Type), WorkDate: mark.WorkDate.Format(time.DateOnly),
			})
		}
	}
	for _, day := range buildDays(rules, marks) {
		hours := timesheet.ConvertToHours(day.WorkedHundredths)
		outcome.Days = append(outcome.Days, attendancecase.NewDay(day.WorkDate, hours, day.Flags()))
	}
	return outcome
}
