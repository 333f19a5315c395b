// Package attendancecase reads testdata/attendance-cases.json, the worked examples of the rules.
package attendancecase

import (
	"encoding/json"
	"os"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// casesPath is relative to a package directly under internal/, where go test runs its tests.
const casesPath = "../../../testdata/attendance-cases.json"

// Case is the events of one employee in arrival order, with their expected outcome.
type Case struct {
	Name             string
	TimeZone         string
	OvernightEnabled bool
	Events           []Event
	Expected         Outcome
}

// Event has the action "mark", "add" or "void". Only "add" has a Type.
type Event struct {
	Action string
	Type   string
	At     time.Time
}

// Outcome holds the non-voided marks and the days in time order, and the times of the duplicates.
type Outcome struct {
	Marks    []Mark
	Rejected []time.Time
	Days     []Day
}

// Mark is a resolved mark.
type Mark struct {
	At       time.Time
	Type     string
	WorkDate string
}

// Day is a work day, with its hours as text with two decimals.
type Day struct {
	WorkDate    string
	WorkedHours string
	Flags       []string
}

// Load returns every case.
func Load(t *testing.T) []Case {
	t.Helper()
	content, err := os.ReadFile(casesPath)
	require.NoError(t, err)
	var cases []Case
	require.NoError(t, json.Unmarshal(content, &cases))
	require.NotEmpty(t, cases)
	return cases
}

// RequireOutcome compares actual with the expected outcome, whatever the zones of their times.
func (c Case) RequireOutcome(t *testing.T, actual Outcome) {
	t.Helper()
	require.Equal(t, convertToUTC(c.Expected), convertToUTC(actual))
}

func convertToUTC(outcome Outcome) Outcome {
	converted := Outcome{Days: outcome.Days}
	for _, mark := range outcome.Marks {
		mark.At = mark.At.UTC()
		converted.Marks = append(converted.Marks, mark)
	}
	for _, at := range outcome.Rejected {
		converted.Rejected = append(converted.Rejected, at.UTC())
	}
	return converted
}

// NewDay returns a Day with flags of any string type.
func NewDay[Flag ~string](workDate time.Time, workedHours float64, flags []Flag) Day {
	day := Day{
		WorkDate:    workDate.Format(time.DateOnly),
		WorkedHours: strconv.FormatFloat(workedHours, 'f', 2, 64),
		Flags:       []string{},
	}
	for _, flag := range flags {
		day.Flags = append(day.Flags, string(flag))
	}
	return day
}
