package mark_test

import (
	"bytes"
	"image/jpeg"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func listMarkTimes(client *testutil.Client, query string) ([]string, *string) {
	page := testutil.Decode[gen.MarkPage](client.Get("/marks?"+query), http.StatusOK)
	var times []string
	for _, listed := range page.Items {
		times = append(times, listed.At.Format("02 15:04"))
	}
	return times, page.NextCursor
}

func TestListMarks_PagesInTimeOrder(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 17:00", "03 09:00")

	firstPage, cursor := listMarkTimes(marker.Org.Admin.Client, "limit=2")
	secondPage, lastCursor := listMarkTimes(marker.Org.Admin.Client, "limit=2&cursor="+*cursor)

	assert.Equal(t, []string{"02 09:00", "02 17:00"}, firstPage)
	assert.Equal(t, []string{"03 09:00"}, secondPage)
	assert.Nil(t, lastCursor)
}

func TestListMarks_ListsNewestFirstOnRequest(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.MarkAt("02 09:00", "02 17:00")

	times, _ := listMarkTimes(marker.Org.Admin.Client, "order=desc")

	assert.Equal(t, []string{"02 17:00", "02 09:00"}, times)
}

func TestListMarks_FiltersByWorkDate(t *testing.T) {
	marker := testutil.NewMarker(t)
	marker.Org.UpdateSettings(testutil.Object{"overnightEnabled": true})
	marker.MarkAt("02 22:00", "03 06:00", "03 22:00", "04 06:00", "04 22:00")

	times, _ := listMarkTimes(marker.Org.Admin.Client, "from=2026-03-03&to=2026-03-03")

	assert.Equal(t, []string{"03 22:00", "04 06:00"}, times)
}

func TestListMarks_GivesAnEmployeeOnlyTheirOwn(t *testing.T) {
	marker := testutil.NewMarker(t)
	colleague := marker.Org.AddMarker(marker.Station, "7", "Jonas Berg")
	marker.MarkAt("02 09:00")
	colleague.MarkAt("02 10:00")
	account := marker.Org.CreateEmployeeAccount(marker.EmployeeID)

	times, _ := listMarkTimes(account.Client, "")

	assert.Equal(t, []string{"02 09:00"}, times)
	account.Get("/marks?employeeId="+colleague.EmployeeID.String()).AssertError(http.StatusForbidden, "forbidden")
}

func TestListMarks_RefusesAnAccountThatAwaitsApproval(t *testing.T) {
	testutil.NewMarker(t).Org.Join(testutil.GenerateEmail()).Get("/marks").AssertError(http.StatusForbidden, "forbidden")
}

func TestGetPhoto_ReturnsTheUploadedBytesAndForbidsCaching(t *testing.T) {
	marker := testutil.NewMarker(t)
	uploaded := testutil.EncodeJPEG(t, 480, 640)
	created := marker.Mark(testutil.Object{"photo": uploaded})

	response := marker.Org.Admin.Get("/photos/" + *created.PhotoRef).RequireStatus(http.StatusOK)

	assert.Equal(t, uploaded, response.Body)
	assert.Equal(t, []string{"no-store"}, response.Header.Values("Cache-Control"))
}

func TestGetPhoto_ScalesAThumbnailTo160Pixels(t *testing.T) {
	marker := testutil.NewMarker(t)
	created := marker.Mark(testutil.Object{"photo": testutil.EncodeJPEG(t, 480, 720)})

	response := marker.Org.Admin.Get("/photos/" + *created.PhotoRef + "?size=thumbnail").RequireStatus(http.StatusOK)

	config, err := jpeg.DecodeConfig(bytes.NewReader(response.Body))
	require.NoError(t, err)
	assert.Equal(t, []int{160, 240}, []int{config.Width, config.Height})
}

func TestGetPhoto_GivesAnEmployeeOnlyTheirOwn(t *testing.T) {
	marker := testutil.NewMarker(t)
	own := marker.Mark(nil)
	colleagues := marker.Org.AddMarker(marker.Station, "7", "Jonas Berg").Mark(nil)
	account := marker.Org.CreateEmployeeAccount(marker.EmployeeID)

	account.Get("/photos/" + *own.PhotoRef).RequireStatus(http.StatusOK)
	account.Get("/photos/"+*colleagues.PhotoRef).AssertError(http.StatusNotFound, "not_found")
}

func TestGetPhoto_HidesAnotherOrganisationsPhoto(t *testing.T) {
	marker := testutil.NewMarker(t)
	created := marker.Mark(nil)

	marker.Org.Server.CreateOrg().Admin.Get("/photos/"+*created.PhotoRef).AssertError(http.StatusNotFound, "not_found")
}
