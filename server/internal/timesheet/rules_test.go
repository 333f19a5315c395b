package timesheet_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/model"
	"daymark/server/internal/timesheet"
)

func TestGetLiveStatus(t *testing.T) {
	tests := []struct {
		name     string
		rules    timesheet.Rules
		marks    []string
		now      string
		expected model.LiveStatus
	}{
		{"no mark", dayRules, nil, "13 09:00:00", model.LiveAbsent},
		{"IN today", dayRules, []string{"13 08:00:00"}, "13 23:59:59", model.LiveIn},
		{"OUT today", dayRules, []string{"13 08:00:00", "13 12:00:00"}, "13 13:00:00", model.LiveOut},
		{"IN yesterday", dayRules, []string{"13 22:00:00"}, "14 00:00:00", model.LiveAbsent},
		{"overnight IN 16 hours old", overnightRules, []string{"13 22:00:00"}, "14 14:00:00", model.LiveIn},
		{"overnight IN over 16 hours old", overnightRules, []string{"13 22:00:00"}, "14 14:00:01", model.LiveAbsent},
		{"break across midnight", overnightRules, []string{"13 20:00:00", "13 23:50:00"}, "14 00:10:00", model.LiveOut},
		{"overnight shift ended today", overnightRules, []string{"13 18:00:00", "14 07:00:00"}, "14 15:00:00", model.LiveOut},
		{"shift ended yesterday", overnightRules, []string{"13 09:00:00", "13 17:00:00"}, "14 08:00:00", model.LiveAbsent},
	}
	for _, test := range tests {
		t.Run(test.name, func(t *testing.T) {
			last := timesheet.FindLastMark(createMarks(t, test.rules, test.marks...))

			require.Equal(t, test.expected, test.rules.GetLiveStatus(last, parseTime(t, test.now)))
		})
	}
}

func TestResolveMark_AddedInAfterAnOpenInStartsAShift(t *testing.T) {
	previous := createMarks(t, overnightRules, "13 22:00:00")[0]
	added := &model.Mark{At: parseTime(t, "14 06:00:00"), ReportedType: model.MarkIn, TypeFixed: true}

	expected := timesheet.Resolution{Type: model.MarkIn, WorkDate: parseTime(t, "14 00:00:00"), ShiftStartedAt: added.At}
	require.Equal(t, expected, overnightRules.ResolveMark(previous, added))
}

func TestResolveMarks_LeavesLaterDaysOfEarlierSettingsUnchanged(t *testing.T) {
	marks := createMarks(t, overnightRules, "15 22:00:00", "16 06:00:00")

	marks = addMark(dayRules, marks, &model.Mark{At: parseTime(t, "13 09:00:00")})

	require.Equal(t, model.MarkOut, marks[2].Type)
}

func TestBuildDay_DropsFractionsOfASecondAtEachEnd(t *testing.T) {
	marks := createMarks(t, dayRules, "13 08:00:00.900", "13 09:00:00.100")

	require.Equal(t, 3600, dayRules.BuildDay(marks, marks[0].WorkDate).WorkedSeconds)
}

func TestFlagAmbiguousDays_StopsAtMaxAmbiguousDays(t *testing.T) {
	var marks []*model.Mark
	const shiftCount = timesheet.MaxAmbiguousDays + 1
	for index := range 2*shiftCount + 1 {
		at := parseTime(t, "01 07:00:00").Add(time.Duration(index) * 12 * time.Hour)
		marks = addMark(overnightRules, marks, &model.Mark{At: at})
	}

	days := buildDays(overnightRules, marks)

	require.False(t, days[0].AmbiguousPairs)
	require.True(t, days[1].AmbiguousPairs)
}
