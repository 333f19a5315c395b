package httpapi_test

import (
	"bytes"
	"io"
	"log/slog"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/api"
	"daymark/server/internal/app"
	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func TestValidation_NamesFieldAndReason(t *testing.T) {
	admin := testutil.NewServer(t).CreateOrg().Admin

	for _, testCase := range []struct {
		body           testutil.Object
		expectedReason string
	}{
		{testutil.Object{}, "is required"},
		{testutil.Object{"name": nil}, "has an invalid type or format"},
		{testutil.Object{"name": 7}, "has an invalid type or format"},
		{testutil.Object{"name": " \t "}, "must not be empty"},
		{testutil.Object{"name": strings.Repeat("é", 101)}, "must be at most 100 characters"},
		{testutil.Object{"name": "De\x00pot"}, "must be UTF-8 text without NUL characters"},
	} {
		body := admin.Post("/sites", testCase.body).AssertError(http.StatusUnprocessableEntity, "validation_failed")

		assert.Equal(t, &map[string]string{"name": testCase.expectedReason}, body.Fields)
	}
}

func TestValidation_ConvertsNestedInstantToUTC(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	station := org.PairStation()
	setAside := testutil.Object{"employeeName": "Amara Okafor", "errorCode": "validation_failed", "at": "2026-03-02T09:00:00+24:00"}

	station.Post("/devices/heartbeat", testutil.Object{"queuedMarkCount": 0, "setAsideMarks": []any{setAside}}).RequireStatus(http.StatusOK)

	assert.Contains(t, string(org.Admin.Get("/devices/"+station.ID.String()).Body), `"at":"2026-03-01T09:00:00Z"`)
}

func TestValidation_ReportsEveryInvalidField(t *testing.T) {
	response := testutil.NewServer(t).NewClient("").Post("/auth/register-org", testutil.Object{
		"email": "ana@", "password": "short", "orgName": "Harbour Bakery", "timeZone": "Europe/Atlantis",
	})

	assert.Equal(t, &map[string]string{
		"email":    "must be an e-mail address",
		"password": "must be at least 8 characters",
		"timeZone": "must be an IANA time zone name",
	}, response.AssertError(http.StatusUnprocessableEntity, "validation_failed").Fields)
}

func TestValidation_RejectsLimitOutOfRange(t *testing.T) {
	admin := testutil.NewServer(t).CreateOrg().Admin

	for _, limit := range []string{"0", "-1", "1001", "ten", "99999999999999999999"} {
		admin.Get("/sites?limit=" + limit).AssertInvalidField("limit")
	}
}

func TestBodyLimit_AppliesWithoutContentLength(t *testing.T) {
	admin := testutil.NewServer(t).CreateOrg().Admin
	// The client cannot tell the length of a MultiReader, so it sends the body in chunks.
	body := io.MultiReader(strings.NewReader(strings.Repeat(" ", 256<<10+1)))

	response := admin.Send(http.MethodPost, "/sites", "application/json", body)

	assert.Equal(t, "The request body must be at most 256 KB", response.AssertError(http.StatusRequestEntityTooLarge, "body_too_large").Message)
}

func TestUnknownPath_AnswersWithErrorBody(t *testing.T) {
	testutil.NewServer(t).NewClient("").Get("/unknown").AssertError(http.StatusNotFound, "not_found")
}

func TestInternalError_HidesCause(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	require.NoError(t, org.Server.DB.Exec("ALTER TABLE sites RENAME TO renamed_sites").Error)

	body := testutil.Decode[gen.Error](org.Admin.Get("/sites"), http.StatusInternalServerError)

	assert.Equal(t, gen.Error{Code: "internal_error", Message: "An internal error occurred"}, body)
}

func TestRequestLog_HoldsNoCredentialsOrPersonalData(t *testing.T) {
	var log bytes.Buffer
	server := testutil.NewServer(t, func(options *app.Options) {
		options.Logger = slog.New(slog.NewJSONHandler(&log, &slog.HandlerOptions{Level: slog.LevelDebug}))
	})
	org := server.CreateOrg()
	token := org.Admin.GetToken()
	org.Admin.Get("/me?token=" + token).RequireStatus(http.StatusOK)
	server.Stop()

	assert.Contains(t, log.String(), `"route":"/me"`)
	for _, secret := range []string{token, testutil.Password, org.Admin.User.Email, org.JoinCode} {
		assert.NotContains(t, log.String(), secret)
	}
}

func TestGetOpenAPIDocument_ServesContract(t *testing.T) {
	response := testutil.NewServer(t).NewClient("").Get("/openapi.yaml").RequireStatus(http.StatusOK)

	assert.Equal(t, api.Document, response.Body)
}

func TestHealthChecks_OnlyReadinessNeedsDatabase(t *testing.T) {
	server := testutil.NewServer(t)
	client := server.NewClient("")
	client.Get("/readyz").RequireStatus(http.StatusOK)

	require.NoError(t, database.Close(server.DB))

	client.Get("/healthz").RequireStatus(http.StatusOK)
	client.Get("/readyz").AssertError(http.StatusServiceUnavailable, "unavailable")
}
