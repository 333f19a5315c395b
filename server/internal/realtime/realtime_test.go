package realtime_test

import (
	"encoding/json"
	"strconv"
	"strings"
	"testing"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/access"
	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

func publishToAdmins(org *testutil.Org, data any) {
	org.Server.Services.Hub.Publish(realtime.Event{Name: "test:event", Data: data}, realtime.AdminRoom(org.ID))
}

func TestPublish_ReachesOnlyAdminsOfOrg(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	outsiders := []*testutil.Socket{
		org.Join(testutil.GenerateEmail()).OpenSocket(), org.PairStation().OpenSocket(), org.Server.CreateOrg().Admin.OpenSocket(),
	}
	admin := org.Admin.OpenSocket()

	publishToAdmins(org, testutil.Object{"count": 1})

	assert.JSONEq(t, `{"count": 1}`, string(admin.WaitForEvent("test:event")))
	for _, socket := range outsiders {
		assert.NotContains(t, socket.ListPendingEvents(), "test:event")
	}
}

func TestPublish_DeliversOnceAndInOrderOnEveryInstance(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	sockets := []*testutil.Socket{org.Admin.OpenSocket(), org.Admin.WithServer(org.Server.StartInstance()).OpenSocket()}
	const eventCount = 300

	for index := range eventCount {
		publishToAdmins(org, index/2)
	}

	for _, socket := range sockets {
		for index := range eventCount {
			require.Equal(t, json.RawMessage(strconv.Itoa(index/2)), socket.ReadEvent().Data)
		}
		assert.Empty(t, socket.ListPendingEvents())
	}
}

func TestPublish_ReconnectsRemoteSocketWhenEventExceedsNotifyLimit(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	remote := org.Admin.WithServer(org.Server.StartInstance()).OpenSocket()

	publishToAdmins(org, strings.Repeat("x", 8000))

	assert.Equal(t, realtime.CloseReconnect, remote.WaitForClose())
}

func TestPublish_DropsSocketThatDoesNotRead(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	stalled, reading := org.Admin.OpenSocket(), org.Admin.OpenSocket()
	// Together the events exceed the socket's queue and the kernel's buffers.
	const eventCount = 1200
	data := strings.Repeat("x", 32<<10)

	for range eventCount {
		publishToAdmins(org, data)
		reading.ReadEvent()
	}

	assert.Contains(t, []int{realtime.CloseReconnect, websocket.CloseAbnormalClosure}, stalled.WaitForClose())
}

func TestDisconnect_SendsEarlierEventsFirst(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	socket := org.Admin.OpenSocket()

	publishToAdmins(org, nil)
	org.Server.Services.Hub.Disconnect(org.Admin.User.ID)

	assert.Equal(t, "test:event", socket.ReadEvent().Event)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestSocket_ClosesForUnknownToken(t *testing.T) {
	socket := testutil.NewServer(t).NewClient("unknown").DialSocket()

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestSocket_ClosesForTokenWithNUL(t *testing.T) {
	socket := testutil.NewServer(t).NewClient(access.StationTokenPrefix + "\x00").DialSocket()

	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestSocket_ClosesOnShutdown(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	socket := org.Admin.OpenSocket()

	org.Server.Stop()

	assert.Equal(t, realtime.CloseReconnect, socket.WaitForClose())
}

func TestSocket_ReconnectsAndResumesAfterListenerFailure(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	remoteAdmin := org.Admin.WithServer(org.Server.StartInstance())
	socket := remoteAdmin.OpenSocket()

	require.NoError(t, org.Server.DB.Exec(
		"SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND query LIKE 'LISTEN%'").Error)

	assert.Equal(t, realtime.CloseReconnect, socket.WaitForClose())
	socket = remoteAdmin.WaitForSocket()
	publishToAdmins(org, nil)
	assert.Equal(t, "test:event", socket.ReadEvent().Event)
}

func TestPublish_ReconnectsRemoteSocketAfterFailedNotify(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	remote := org.Admin.WithServer(org.Server.StartInstance()).OpenSocket()
	pool, err := org.Server.DB.DB()
	require.NoError(t, err)
	// NOTIFY times out while the test holds the only connection of the publishing instance.
	pool.SetMaxOpenConns(1)
	connection, err := pool.Conn(t.Context())
	require.NoError(t, err)

	publishToAdmins(org, nil)
	// The next attempt carries the event, and the one after it begins when that has failed.
	waitCount := pool.Stats().WaitCount
	require.Eventually(t, func() bool { return pool.Stats().WaitCount >= waitCount+2 }, testutil.WaitTimeout, testutil.PollInterval)
	require.NoError(t, connection.Close())

	assert.Equal(t, realtime.CloseReconnect, remote.WaitForClose())
}
