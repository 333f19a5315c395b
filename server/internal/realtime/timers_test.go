package realtime_test

import (
	"bufio"
	"context"
	"log/slog"
	"net"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"
	"testing/synctest"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

// These tests run on synctest's clock, which needs a connection in memory.

type pipeResponseWriter struct {
	http.ResponseWriter
	connection net.Conn
}

func (w pipeResponseWriter) Hijack() (net.Conn, *bufio.ReadWriter, error) {
	return w.connection, bufio.NewReadWriter(bufio.NewReader(w.connection), bufio.NewWriter(w.connection)), nil
}

func authenticateAdmin(context.Context, string) (access.Caller, error) {
	return access.Caller{Kind: access.Admin}, nil
}

func openPipeSocket(t *testing.T, authenticate access.Authenticator) (*realtime.Hub, *websocket.Conn) {
	hub := realtime.NewHub(slog.New(slog.DiscardHandler))
	return hub, connectPipeSocket(t, hub, authenticate)
}

// connectPipeSocket returns a connection without a buffer: the server's write blocks until the test reads.
func connectPipeSocket(t *testing.T, hub *realtime.Hub, authenticate access.Authenticator) *websocket.Conn {
	clientEnd, serverEnd := net.Pipe()
	go func() {
		request, err := http.ReadRequest(bufio.NewReader(serverEnd))
		if assert.NoError(t, err) {
			hub.ServeSocket(pipeResponseWriter{httptest.NewRecorder(), serverEnd}, request, authenticate)
		}
	}()
	dialer := websocket.Dialer{NetDial: func(string, string) (net.Conn, error) { return clientEnd, nil }}
	connection, response, err := dialer.Dial("ws://pipe/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })

	require.NoError(t, connection.WriteJSON(testutil.Object{"token": "token"}))
	var ready realtime.Event
	require.NoError(t, connection.ReadJSON(&ready))
	return connection
}

// readFor handles control frames for duration, and returns the error that ends the read.
func readFor(t *testing.T, connection *websocket.Conn, duration time.Duration) error {
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(duration)))
	_, _, err := connection.ReadMessage()
	return err
}

func TestSocket_StaysOpenWhileClientAnswersPings(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, connection := openPipeSocket(t, authenticateAdmin)

		err := readFor(t, connection, time.Hour+time.Second)

		assert.ErrorContains(t, err, "timeout")
		assert.Equal(t, 1, hub.CountSockets())
	})
}

func TestSocket_ClosesWhenClientStopsAnsweringPings(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, connection := openPipeSocket(t, authenticateAdmin)
		connection.SetPingHandler(func(string) error { return nil })

		err := readFor(t, connection, 70*time.Second)

		assert.True(t, websocket.IsCloseError(err, realtime.CloseReconnect), "error: %v", err)
	})
}

func TestSocket_IsRemovedWhenClientDisconnects(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, connection := openPipeSocket(t, authenticateAdmin)

		require.NoError(t, connection.Close())
		synctest.Wait()

		assert.Zero(t, hub.CountSockets())
	})
}

func TestPublish_IsNotDelayedBySocketsThatDoNotRead(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		const stalledCount = 500
		hub, reading := openPipeSocket(t, authenticateAdmin)
		for range stalledCount {
			connectPipeSocket(t, hub, authenticateAdmin)
		}

		for range 10 {
			hub.Publish(realtime.Event{Name: "org:updated"}, realtime.AdminRoom(uuid.Nil))

			require.NoError(t, readFor(t, reading, 100*time.Millisecond))
		}
	})
}

// openLaggingSocket returns a socket with one event in a blocked write and queuedCount events behind it.
func openLaggingSocket(t *testing.T, queuedCount int) *websocket.Conn {
	hub, connection := openPipeSocket(t, authenticateAdmin)
	for range 1 + queuedCount {
		hub.Publish(realtime.Event{Name: "org:updated"}, realtime.AdminRoom(uuid.Nil))
		synctest.Wait()
	}
	return connection
}

func TestSocket_GetsEveryEventWhen512Behind(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connection := openLaggingSocket(t, 512)

		for range 1 + 512 {
			require.NoError(t, readFor(t, connection, time.Second))
		}
	})
}

func TestSocket_ClosesWithoutQueuedEventsWhen513Behind(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		connection := openLaggingSocket(t, 513)

		require.NoError(t, readFor(t, connection, time.Second))
		err := readFor(t, connection, time.Second)

		assert.True(t, websocket.IsCloseError(err, realtime.CloseReconnect), "error: %v", err)
	})
}

// openExpiredSocket returns a socket whose server has just asked for a new token. Only "renewed" is valid.
func openExpiredSocket(t *testing.T) (*realtime.Hub, *websocket.Conn) {
	var isExpired atomic.Bool
	hub, connection := openPipeSocket(t, func(ctx context.Context, token string) (access.Caller, error) {
		if isExpired.Load() && token != "renewed" {
			return access.Caller{}, apperror.ErrUnauthenticated
		}
		return authenticateAdmin(ctx, token)
	})
	isExpired.Store(true)
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(5*time.Minute+time.Second)))
	var event realtime.Event
	require.NoError(t, connection.ReadJSON(&event))
	require.Equal(t, "token:expired", event.Name)
	return hub, connection
}

func TestSocket_ClosesWithoutFurtherEventsWhenTokenIsNotRenewed(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, connection := openExpiredSocket(t)

		hub.Publish(realtime.Event{Name: "org:updated"}, realtime.AdminRoom(uuid.Nil))
		err := readFor(t, connection, 11*time.Second)

		assert.True(t, websocket.IsCloseError(err, realtime.CloseUnauthenticated), "error: %v", err)
	})
}

func TestSocket_ClosesWhenRenewedTokenIsInvalid(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		_, connection := openExpiredSocket(t)

		require.NoError(t, connection.WriteJSON(testutil.Object{"token": "unknown"}))
		err := readFor(t, connection, time.Second)

		assert.True(t, websocket.IsCloseError(err, realtime.CloseUnauthenticated), "error: %v", err)
	})
}

func TestSocket_SendsEventsHeldDuringTokenRenewal(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hub, connection := openExpiredSocket(t)
		hub.Publish(realtime.Event{Name: "org:updated"}, realtime.AdminRoom(uuid.Nil))

		require.NoError(t, connection.WriteJSON(testutil.Object{"token": "renewed"}))

		var event realtime.Event
		require.NoError(t, connection.ReadJSON(&event))
		assert.Equal(t, "org:updated", event.Name)
	})
}
