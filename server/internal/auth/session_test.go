package auth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/access"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/model"
	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

func startSession(t *testing.T) (*testutil.Server, gen.AuthSession) {
	server := testutil.NewServer(t)
	return server, testutil.Decode[gen.AuthSession](register(server, "ana@example.com", testutil.Password), http.StatusCreated)
}

func refresh(server *testutil.Server, refreshToken string) *testutil.Response {
	return server.NewClient("").Post("/auth/refresh", testutil.Object{"refreshToken": refreshToken})
}

func rotateTokens(server *testutil.Server, session gen.AuthSession) gen.AuthSession {
	return testutil.Decode[gen.AuthSession](refresh(server, session.RefreshToken), http.StatusOK)
}

func logout(server *testutil.Server, session gen.AuthSession) {
	server.NewClient("").Post("/auth/logout", testutil.Object{"refreshToken": session.RefreshToken}).RequireStatus(http.StatusNoContent)
}

func getMe(server *testutil.Server, session gen.AuthSession) *testutil.Response {
	return server.NewClient(session.AccessToken).Get("/me")
}

func TestAccessToken_ExpiresAfter15Minutes(t *testing.T) {
	server, session := startSession(t)

	server.Clock.Advance(15*time.Minute - time.Second)
	getMe(server, session).RequireStatus(http.StatusOK)
	server.Clock.Advance(time.Second)
	getMe(server, session).AssertError(http.StatusUnauthorized, "unauthenticated")
}

func TestAccessToken_RequiresServerSignature(t *testing.T) {
	server, session := startSession(t)
	token, _, err := jwt.NewParser().ParseUnverified(session.AccessToken, &jwt.RegisteredClaims{})
	require.NoError(t, err)
	resigned, err := token.SignedString([]byte("another-secret-0123456789abcdefghi"))
	require.NoError(t, err)

	server.NewClient(resigned).Get("/me").RequireStatus(http.StatusUnauthorized)
}

func TestRefresh_IssuesWorkingTokens(t *testing.T) {
	server, first := startSession(t)
	server.Clock.Advance(time.Hour)

	second := rotateTokens(server, first)

	assert.NotEqual(t, first.RefreshToken, second.RefreshToken)
	getMe(server, second).RequireStatus(http.StatusOK)
}

func TestRefresh_StoresOnlyHashes(t *testing.T) {
	server, first := startSession(t)
	second := rotateTokens(server, first)

	var session model.Session
	require.NoError(t, server.DB.Take(&session).Error)
	assert.Equal(t, access.HashToken(second.RefreshToken), session.TokenHash)
	assert.Equal(t, new(access.HashToken(first.RefreshToken)), session.PreviousTokenHash)
}

func TestRefresh_RepeatsSuccessorAfterLostResponse(t *testing.T) {
	server, first := startSession(t)

	lost, retried := rotateTokens(server, first), rotateTokens(server, first)

	assert.Equal(t, lost.RefreshToken, retried.RefreshToken)
	refresh(server, retried.RefreshToken).RequireStatus(http.StatusOK)
}

func TestRefresh_EndsSessionOnReuseAfterSuccessorWasUsed(t *testing.T) {
	server, first := startSession(t)
	third := rotateTokens(server, rotateTokens(server, first))

	refresh(server, first.RefreshToken).AssertError(http.StatusUnauthorized, "session_expired")

	refresh(server, third.RefreshToken).RequireStatus(http.StatusUnauthorized)
	getMe(server, third).RequireStatus(http.StatusUnauthorized)
}

func TestRefresh_KeepsSessionAfterCorruptedToken(t *testing.T) {
	server, session := startSession(t)

	refresh(server, session.RefreshToken+"x").RequireStatus(http.StatusUnauthorized)

	refresh(server, session.RefreshToken).RequireStatus(http.StatusOK)
}

func TestRefresh_ExpiresAfter90DaysWithoutUse(t *testing.T) {
	server, session := startSession(t)
	for range 2 {
		server.Clock.Advance(89 * 24 * time.Hour)
		session = rotateTokens(server, session)
	}

	server.Clock.Advance(90 * 24 * time.Hour)

	refresh(server, session.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestLogout_InvalidatesBothTokens(t *testing.T) {
	server, session := startSession(t)

	logout(server, session)

	getMe(server, session).RequireStatus(http.StatusUnauthorized)
	refresh(server, session.RefreshToken).RequireStatus(http.StatusUnauthorized)
}

func TestLogout_KeepsOtherSessions(t *testing.T) {
	server, session := startSession(t)
	other := server.Login(session.User.Email)

	logout(server, session)

	getMe(server, other).RequireStatus(http.StatusOK)
}

func TestLogout_ClosesSocketOnAnotherInstance(t *testing.T) {
	server, session := startSession(t)
	socket := server.StartInstance().NewClient(session.AccessToken).OpenSocket()

	logout(server, session)

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}
