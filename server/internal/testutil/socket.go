package testutil

import (
	"encoding/json"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// WaitTimeout bounds every wait for a condition that is expected to come true.
const WaitTimeout = 30 * time.Second

// Socket is a client's WebSocket.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
}

// SocketEvent is a message from the server.
type SocketEvent struct {
	Event string          `json:"event"`
	Data  json.RawMessage `json:"data"`
}

// OpenSocket connects with the client's credential and waits for the ready event.
func (c *Client) OpenSocket() *Socket {
	c.server.t.Helper()
	socket := c.DialSocket()
	require.Equal(socket.t, "ready", socket.ReadEvent().Event)
	return socket
}

// WaitForSocket is OpenSocket that connects again, as the app does, until the server accepts.
func (c *Client) WaitForSocket() *Socket {
	c.server.t.Helper()
	for deadline := time.Now().Add(WaitTimeout); ; time.Sleep(PollInterval) {
		socket := c.DialSocket()
		_, err := socket.readMessage()
		if err == nil {
			return socket
		}
		require.True(socket.t, time.Now().Before(deadline), "socket was not accepted: %v", err)
	}
}

// DialSocket connects and sends the client's credential, without waiting for the answer.
func (c *Client) DialSocket() *Socket {
	t := c.server.t
	t.Helper()
	connection, response, err := websocket.DefaultDialer.Dial("ws"+strings.TrimPrefix(c.server.URL, "http")+"/ws", nil)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(Object{"token": c.getToken()}))
	return &Socket{Connection: connection, t: t}
}

// ReadEvent returns the next event.
func (s *Socket) ReadEvent() SocketEvent {
	s.t.Helper()
	event, err := s.readMessage()
	require.NoError(s.t, err)
	return event
}

// WaitForEvent skips other events until the named one arrives, and returns its data.
func (s *Socket) WaitForEvent(name string) json.RawMessage {
	s.t.Helper()
	for {
		if event := s.ReadEvent(); event.Event == name {
			return event.Data
		}
	}
}

// ListPendingEvents returns the names of the unread events that the socket's own instance has
// published so far. Use it to show that an event was not sent.
func (s *Socket) ListPendingEvents() []string {
	s.t.Helper()
	require.NoError(s.t, s.Connection.WriteJSON(Object{"event": "ping"}))
	var names []string
	for event := s.ReadEvent(); event.Event != "pong"; event = s.ReadEvent() {
		names = append(names, event.Event)
	}
	return names
}

// WaitForClose skips events until the server closes the socket, and returns the close code.
func (s *Socket) WaitForClose() int {
	s.t.Helper()
	for {
		if _, err := s.readMessage(); err != nil {
			var closeError *websocket.CloseError
			require.ErrorAs(s.t, err, &closeError)
			return closeError.Code
		}
	}
}

func (s *Socket) readMessage() (SocketEvent, error) {
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(WaitTimeout)))
	var event SocketEvent
	err := s.Connection.ReadJSON(&event)
	return event, err
}
