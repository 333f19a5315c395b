package mark_test

import (
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
	"daymark/server/internal/testutil/attendancecase"
)

func TestAPI_GivesTheExpectedOutcomeOfEachCase(t *testing.T) {
	for _, testCase := range attendancecase.Load(t) {
		t.Run(testCase.Name, func(t *testing.T) {
			marker := testutil.NewMarker(t)
			marker.Org.UpdateSettings(testutil.Object{"timeZone": testCase.TimeZone, "overnightEnabled": testCase.OvernightEnabled})

			rejected := sendEvents(marker, testCase.Events)

			outcome := readOutcome(marker)
			outcome.Rejected = rejected
			testCase.RequireOutcome(t, outcome)
		})
	}
}

// sendEvents keeps the clock at the latest event so far, and returns the times of the duplicates.
func sendEvents(marker *testutil.Marker, events []attendancecase.Event) []time.Time {
	var rejected []time.Time
	for _, event := range events {
		isOffline := event.At.Before(marker.Clock.Now())
		if !isOffline {
			marker.Clock.Set(event.At)
		}
		switch event.Action {
		case "add":
			marker.AddMark(event.Type, event.At)
		case "void":
			marks := marker.ListMarks()
			marker.VoidMark(marks[slices.IndexFunc(marks, func(listed gen.Mark) bool { return listed.At.Equal(event.At) })].ID)
		default:
			response := marker.Send(testutil.Object{"at": event.At, "offline": isOffline})
			if response.Status != http.StatusCreated {
				response.AssertError(http.StatusConflict, "already_marked")
				rejected = append(rejected, event.At)
			}
		}
	}
	return rejected
}

func readOutcome(marker *testutil.Marker) attendancecase.Outcome {
	var outcome attendancecase.Outcome
	var workDates []string
	for _, listed := range marker.ListMarks() {
		workDates = append(workDates, listed.WorkDate.String())
		if !listed.Voided {
			outcome.Marks = append(outcome.Marks, attendancecase.Mark{At: listed.At, Type: string(listed.Type), WorkDate: listed.WorkDate.String()})
		}
	}
	for _, workDate := range slices.Compact(workDates) {
		response := marker.Org.Admin.Get("/reports?from=" + workDate + "&to=" + workDate)
		for _, row := range testutil.Decode[gen.ReportPage](response, http.StatusOK).Items {
			outcome.Days = append(outcome.Days, attendancecase.NewDay(row.WorkDate.Time, row.WorkedHours, row.Flags))
		}
	}
	return outcome
}

func TestAPI_GivesTheSameDaysInAnyArrivalOrder(t *testing.T) {
	const markCount = 14
	server := testutil.NewServer(t)
	server.Clock.Set(testutil.ParseTime(t, "31 00:00"))
	for seed := range uint64(12) {
		random := rand.New(rand.NewPCG(seed, 0))
		times := []time.Time{testutil.StartTime}
		for len(times) < markCount {
			times = append(times, times[len(times)-1].Add(61*time.Second+time.Duration(random.IntN(18*3600))*time.Second))
		}
		shuffled := slices.Clone(times)
		random.Shuffle(markCount, func(i, j int) { shuffled[i], shuffled[j] = shuffled[j], shuffled[i] })
		org := server.CreateOrg()
		org.UpdateSettings(testutil.Object{"timeZone": "America/Denver", "overnightEnabled": seed%3 != 0})

		expected := listDaysAfterMarks(org, "1", times)

		require.NotEmpty(t, expected)
		assert.Equal(t, expected, listDaysAfterMarks(org, "2", shuffled), "seed %d", seed)
	}
}

// listDaysAfterMarks sends times as offline marks of a new employee, and returns the anonymous rows.
func listDaysAfterMarks(org *testutil.Org, code string, times []time.Time) []gen.ReportRow {
	marker := org.AddMarker(org.PairStation(), code, "Amara Okafor")
	for _, at := range times {
		marker.Mark(testutil.Object{"at": at, "offline": true})
	}
	rows := marker.ListDays()
	for index := range rows {
		rows[index].EmployeeID, rows[index].Code = uuid.Nil, ""
	}
	return rows
}
