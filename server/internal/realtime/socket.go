package realtime

import (
	"net/http"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"daymark/server/internal/access"
)

const (
	writeTimeout = 10 * time.Second
	readTimeout  = 2*heartbeatInterval + writeTimeout
	maxReadBytes = 4096
)

var (
	readyDelivery = &delivery{Message: []byte(`{"event":"ready"}`)}
	pongDelivery  = &delivery{Message: []byte(`{"event":"pong"}`)}
	// accessCheckOrder makes the writer check the credential before it sends any later delivery.
	accessCheckOrder = &delivery{}
)

var upgrader = websocket.Upgrader{
	// Each socket keeps its read buffer. The size of the buffer does not limit that of a message.
	ReadBufferSize:  128,
	WriteBufferPool: &sync.Pool{},
	// The credential is in the first message and never a cookie, so the origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

// socket is one client's connection. While idle it has one goroutine, its reader, and one timer.
type socket struct {
	hub          *Hub
	connection   *websocket.Conn
	authenticate access.Authenticator
	token        string
	rooms        []Room
	// renewedTokens passes the answer to tokenExpiredMessage from the reader to the writer.
	renewedTokens chan string
	queue         deliveryQueue
}

// clientMessage is a credential or an event.
type clientMessage struct {
	Token string `json:"token"`
	Event string `json:"event"`
}

// ServeSocket upgrades the request and authenticates its first message. It then returns, which frees
// the request's buffers and stack, and events are sent in the background until the socket closes.
func (h *Hub) ServeSocket(writer http.ResponseWriter, request *http.Request, authenticate access.Authenticator) {
	connection, err := upgrader.Upgrade(writer, request, nil)
	if err != nil {
		return // Upgrade has written the error response.
	}
	connection.SetReadLimit(maxReadBytes)
	s := &socket{hub: h, connection: connection, authenticate: authenticate, renewedTokens: make(chan string, 1)}

	if s.token, err = s.readToken(); err != nil {
		s.close(CloseUnauthenticated)
		return
	}
	if s.rooms, err = s.authorize(); err != nil {
		s.close(selectCloseCode(err))
		return
	}
	// The first push claims the writer, so nothing is sent until this function schedules it.
	s.queue.push(readyDelivery)
	if !h.register(s) {
		s.close(CloseReconnect)
		return
	}
	// Access may have been lost between authentication and registration.
	if err := s.checkAccess(); err != nil {
		s.end(selectCloseCode(err))
		return
	}
	h.writers.schedule(s)
	go s.readMessages()
}

// readMessages reads until the peer closes or goes silent. React Native does not expose control
// frames, so the client checks its connection with a ping event.
func (s *socket) readMessages() {
	defer s.abort()
	defer close(s.renewedTokens)
	defer startHeartbeat(s).stop()
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		var message clientMessage
		if err := s.connection.ReadJSON(&message); err != nil {
			return
		}
		switch {
		case message.Event == "ping":
			s.enqueue(pongDelivery)
		case message.Token != "" && len(s.renewedTokens) == 0:
			s.renewedTokens <- message.Token
		}
	}
}

// enqueue never blocks: a client that falls socketQueueSize messages behind is disconnected.
func (s *socket) enqueue(item *delivery) {
	if s.queue.push(item) {
		s.hub.writers.schedule(s)
	}
}

// abort ends the socket without sending the rest of its queue.
func (s *socket) abort() {
	if s.queue.abort() {
		s.hub.writers.schedule(s)
	}
}

// flush is the connection's only writer of messages, and runs until the queue is empty. When it ends
// the socket it does not release the queue's writer, so it is not scheduled again.
func (s *socket) flush() {
	for item := s.queue.pop(); item != nil; item = s.queue.pop() {
		var err error
		switch {
		case item.CloseCode != 0:
			s.end(item.CloseCode)
			return
		case item == accessCheckOrder:
			err = s.checkOrRenewAccess()
		default:
			err = s.writeMessage(item.Message)
		}
		if err != nil {
			s.end(selectCloseCode(err))
			return
		}
	}
}

func (s *socket) writeMessage(message []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(websocket.TextMessage, message)
}

// end closes a registered socket and removes it from its rooms.
func (s *socket) end(code int) {
	s.close(code)
	s.hub.unregister(s)
}

func (s *socket) close(code int) {
	// The connection is closed next, whether or not the peer receives the frame.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	_ = s.connection.Close()
}
