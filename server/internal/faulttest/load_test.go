//go:build linux && heavy

package faulttest

import (
	"fmt"
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

// countMarkEvents reads socket and answers the server's pings until an error, which it returns.
func countMarkEvents(socket *testutil.Socket, eventCount *atomic.Int64) error {
	// The default handler stops answering for good once a busy machine has delayed it by a second.
	socket.Connection.SetPingHandler(func(string) error {
		return socket.Connection.WriteControl(websocket.PongMessage, nil, time.Time{})
	})
	err := socket.Connection.SetReadDeadline(time.Time{})
	for err == nil {
		var event testutil.SocketEvent
		if err = socket.Connection.ReadJSON(&event); event.Event == "mark:created" {
			eventCount.Add(1)
		}
	}
	return err
}

func TestSockets_5000GetEveryEventWhileOneNeverReads(t *testing.T) {
	const readerCount = 5000
	// These sockets exceed memoryTargetMiB. The bound is their measured peak plus its variation between runs.
	const maxMemoryMiB = 110
	_, server, org := startOrg(t, metricsSetting)
	station := org.PairStation()
	var eventCount atomic.Int64
	readErrors := make(chan error, readerCount)
	for range readerCount {
		socket := station.OpenSocket()
		// The app sends ping events, and decoding one can grow the stack of the socket's reader.
		socket.ListPendingEvents()
		go func() { readErrors <- countMarkEvents(socket, &eventCount) }()
	}
	org.Admin.OpenSocket()

	marks := startRush(t, org, server)
	marks.finish()

	expectedCount := int64(readerCount * len(marks.confirmedIDs))
	waitUntil(t, "every reader has every event", func() bool {
		if len(readErrors) > 0 {
			require.NoError(t, <-readErrors)
		}
		return eventCount.Load() >= expectedCount
	})
	waitUntil(t, "only the socket that never reads is closed", func() bool {
		return strings.Contains(server.readMetrics(), fmt.Sprintf("daymark_sockets %d\n", readerCount))
	})
	assert.Equal(t, expectedCount, eventCount.Load())
	assert.Empty(t, readErrors)
	peakMemoryMiB := server.readPeakMemoryMiB()
	t.Logf("peak memory: %d MiB", peakMemoryMiB)
	assert.LessOrEqual(t, peakMemoryMiB, maxMemoryMiB)
}

func TestSignInFlood_DoesNotStarveMarking(t *testing.T) {
	// With two processors bcrypt has one slot, which cannot finish these before they time out.
	const signInCount = 500
	_, server, org := startOrg(t, "GOMAXPROCS=2")
	marks := startRush(t, org, server)

	var signIns sync.WaitGroup
	var refusalCount atomic.Int64
	for range signInCount {
		signIns.Go(func() {
			response := server.api.NewClient("").Post("/auth/login", testutil.Object{"email": org.Admin.User.Email, "password": testutil.Password})
			if response.Status != http.StatusOK {
				response.AssertError(http.StatusServiceUnavailable, "unavailable")
				refusalCount.Add(1)
			}
		})
	}
	countBeforeFlood := marks.countResponses(http.StatusCreated)
	signIns.Wait()
	markCount := marks.countResponses(http.StatusCreated) - countBeforeFlood

	marks.finish()
	assert.Positive(t, refusalCount.Load())
	assert.Greater(t, int64(markCount), signInCount-refusalCount.Load(), "more marks than sign-ins succeed during the flood")
	assert.LessOrEqual(t, server.readPeakMemoryMiB(), memoryTargetMiB)
	server.api.Login(org.Admin.User.Email)
}
