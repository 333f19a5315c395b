package correction_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func previewVoids(marker *testutil.Marker, markIDs ...uuid.UUID) []gen.HoursChange {
	response := marker.Org.Admin.Post("/corrections/preview-voids", testutil.Object{"markIds": markIDs})
	return testutil.Decode[gen.VoidsPreview](response, http.StatusOK).Days
}

func TestPreviewVoids_CombinesTheVoidsOfOneDay(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 12:00", "02 13:00", "02 17:00")
	marks := marker.ListMarks()

	days := previewVoids(marker, marks[1].ID, marks[2].ID)

	require.Len(t, days, 1)
	assert.Equal(t, []float64{7, 8}, []float64{days[0].PreviousWorkedHours, days[0].WorkedHours})
}

func TestPreviewVoids_SavesNothing(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 17:00")
	marks := marker.ListMarks()

	previewVoids(marker, marks[0].ID)

	assert.Equal(t, marks, marker.ListMarks())
}

func TestPreviewVoids_SkipsAVoidedMark(t *testing.T) {
	marker := testutil.NewMarker(t)
	voided := marker.VoidMark(marker.Mark(nil).ID)

	assert.Empty(t, previewVoids(marker, voided.ID))
}
