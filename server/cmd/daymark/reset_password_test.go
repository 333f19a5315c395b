package main

import (
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

func buildEnviron(server *testutil.Server) []string {
	settings := server.Config
	return []string{
		"DATABASE_URL=" + settings.DatabaseURL, "TOKEN_SECRET=" + settings.TokenSecret,
		"PIN_SECRET=" + settings.PINSecret, "PHOTO_DIRECTORY=" + settings.PhotoDirectory,
	}
}

func TestResetPassword_PrintsPasswordThatSignsIn(t *testing.T) {
	server := testutil.NewServer(t)
	email := server.CreateOrg().Admin.User.Email
	var output strings.Builder

	require.NoError(t, resetPassword(t.Context(), buildEnviron(server), email, &output))

	password := strings.TrimSpace(strings.TrimPrefix(output.String(), "New password for "+email+":"))
	server.NewClient("").Post("/auth/login", testutil.Object{"email": email, "password": password}).RequireStatus(http.StatusOK)
}

func TestResetPassword_NamesUnknownAddress(t *testing.T) {
	err := resetPassword(t.Context(), buildEnviron(testutil.NewServer(t)), "nobody@example.com", io.Discard)

	assert.ErrorContains(t, err, `"nobody@example.com": not_found`)
}
