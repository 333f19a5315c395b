//go:build linux && heavy

package faulttest

import (
	"syscall"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/realtime"
)

func TestKill_ReconnectsSocketsOfOtherInstance(t *testing.T) {
	t.Parallel()
	_, first, second, org := startTwoInstances(t)
	socket := org.Admin.WithServer(first.api).OpenSocket()
	addMarker(org).Mark(nil)
	socket.WaitForEvent("mark:created")

	second.kill()

	assert.Equal(t, realtime.CloseReconnect, socket.WaitForClose())
}

func TestShutdown_KeepsSocketsOfOtherInstance(t *testing.T) {
	t.Parallel()
	_, first, second, org := startTwoInstances(t)
	socket := org.Admin.WithServer(first.api).OpenSocket()
	addMarker(org).Mark(nil)
	socket.WaitForEvent("mark:created")

	second.shutDown()

	// The read outlasts the 15 seconds after which a silent instance counts as failed.
	require.NoError(t, socket.Connection.SetReadDeadline(time.Now().Add(20*time.Second)))
	var err error
	for err == nil {
		_, _, err = socket.Connection.ReadMessage()
	}
	assert.ErrorContains(t, err, "timeout")
}

func TestUnresponsiveListener_IsReplaced(t *testing.T) {
	t.Parallel()
	deployment, first, _, org := startTwoInstances(t)
	admin := org.Admin.WithServer(first.api)
	socket := admin.OpenSocket()
	rows, err := deployment.database.execute("").Query(t.Context(), "SELECT pid FROM pg_stat_activity WHERE query LIKE 'LISTEN%'")
	require.NoError(t, err)
	processIDs, err := pgx.CollectRows(rows, pgx.RowTo[int])
	require.NoError(t, err)

	// A stopped backend keeps its connection open and sends nothing, like a lost network path.
	for _, processID := range processIDs {
		require.NoError(t, syscall.Kill(processID, syscall.SIGSTOP))
		defer func() { assert.NoError(t, syscall.Kill(processID, syscall.SIGCONT)) }()
	}

	assert.Equal(t, realtime.CloseReconnect, socket.WaitForClose())
	socket = admin.WaitForSocket()
	stored := addMarker(org).Mark(nil)
	assert.Contains(t, string(socket.WaitForEvent("mark:created")), stored.ID.String())
}
