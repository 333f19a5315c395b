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

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/testutil"
)

// countMarkEvents reads socket, which also answers the server's pings, until it closes.
func countMarkEvents(socket *testutil.Socket, eventCount *atomic.Int64) {
	_ = socket.Connection.SetReadDeadline(time.Time{}) // A failure ends the first read.
	var event testutil.SocketEvent
	for socket.Connection.ReadJSON(&event) == nil {
		if event.Event == "mark:created" {
			eventCount.Add(1)
		}
	}
}

func TestSockets_5000GetEveryEventWhileOneNeverReads(t *testing.T) {
	const readerCount = 5000
	_, server, org := startOrg(t, metricsSetting)
	station := org.PairStation()
	var eventCount atomic.Int64
	for range readerCount {
		go countMarkEvents(station.OpenSocket(), &eventCount)
	}
	org.Admin.OpenSocket()

	marks := startRush(t, org, server)
	marks.finish()

	expectedCount := int64(readerCount * len(marks.confirmedIDs))
	waitUntil(t, "every reader has every event", func() bool { return eventCount.Load() == expectedCount })
	waitUntil(t, "only the socket that never reads is closed", func() bool {
		return strings.Contains(server.readMetrics(), fmt.Sprintf("daymark_sockets %d\n", readerCount))
	})
	server.readPeakMemoryMiB()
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
