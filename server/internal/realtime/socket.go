package realtime

import (
	"context"
	"errors"
	"net/http"
	"slices"
	"sync"
	"time"

	"github.com/gorilla/websocket"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
)

const (
	credentialTimeout = 10 * time.Second
	writeTimeout      = 10 * time.Second
	heartbeatInterval = 25 * time.Second
	readTimeout       = 2*heartbeatInterval + writeTimeout
	// accessCheckInterval bounds how long a socket outlives its token or a lost Disconnect.
	accessCheckInterval = 5 * time.Minute
	maxReadBytes        = 4096
	socketQueueSize     = 512
)

var (
	readyMessage        = []byte(`{"event":"ready"}`)
	pongMessage         = []byte(`{"event":"pong"}`)
	tokenExpiredMessage = []byte(`{"event":"token:expired"}`)
)

var upgrader = websocket.Upgrader{
	ReadBufferSize:  512,
	WriteBufferPool: &sync.Pool{},
	// The credential is in the first message and never a cookie, so the origin grants nothing.
	CheckOrigin: func(*http.Request) bool { return true },
}

type socket struct {
	connection *websocket.Conn
	token      string
	rooms      []Room
	// renewedTokens passes the answer to tokenExpiredMessage from the reader to the writer.
	renewedTokens chan string
	queue         chan *delivery
	// abort ends the socket without sending the rest of its queue.
	abort context.CancelFunc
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

	ctx, abort := context.WithCancel(context.Background())
	s := &socket{connection: connection, queue: make(chan *delivery, socketQueueSize), renewedTokens: make(chan string, 1), abort: abort}

	if s.token, err = s.readToken(); err != nil {
		s.close(CloseUnauthenticated)
		return
	}
	authorize := func() ([]Room, error) {
		ctx, cancel := context.WithTimeout(ctx, credentialTimeout)
		defer cancel()
		caller, err := authenticate(ctx, s.token)
		if err != nil {
			return nil, err
		}
		if rooms := listRooms(caller); rooms != nil {
			return rooms, nil
		}
		return nil, apperror.ErrForbidden
	}
	if s.rooms, err = authorize(); err != nil {
		s.close(selectCloseCode(err))
		return
	}
	if !h.register(s) {
		s.close(CloseReconnect)
		return
	}
	// Access may have been lost between authentication and registration.
	if err := s.checkAccess(authorize); err != nil {
		s.close(selectCloseCode(err))
		h.unregister(s)
		return
	}

	go s.readMessages()
	go func() {
		defer h.unregister(s)
		s.close(s.writeEvents(ctx, authorize))
	}()
}

func (s *socket) readToken() (string, error) {
	if err := s.connection.SetReadDeadline(time.Now().Add(credentialTimeout)); err != nil {
		return "", err
	}
	var credential clientMessage
	err := s.connection.ReadJSON(&credential)
	return credential.Token, err
}

// readMessages reads until the peer closes or goes silent. React Native does not expose control
// frames, so the client checks its connection with a ping event.
func (s *socket) readMessages() {
	defer s.abort()
	extendDeadline := func(string) error { return s.connection.SetReadDeadline(time.Now().Add(readTimeout)) }
	s.connection.SetPongHandler(extendDeadline)
	for extendDeadline("") == nil {
		var message clientMessage
		if err := s.connection.ReadJSON(&message); err != nil {
			return
		}
		switch {
		case message.Event == "ping":
			s.enqueue(&delivery{Message: pongMessage})
		case message.Token != "" && len(s.renewedTokens) == 0:
			s.renewedTokens <- message.Token
		}
	}
}

// writeEvents is the connection's only writer of messages. It returns the close code to send.
func (s *socket) writeEvents(ctx context.Context, authorize func() ([]Room, error)) int {
	heartbeat := time.NewTicker(heartbeatInterval)
	defer heartbeat.Stop()
	accessCheck := time.NewTicker(accessCheckInterval)
	defer accessCheck.Stop()

	err := s.writeMessage(readyMessage)
	for err == nil {
		select {
		case <-ctx.Done():
			err = ctx.Err()
		case item := <-s.queue:
			if item.CloseCode != 0 {
				return item.CloseCode
			}
			err = s.writeMessage(item.Message)
		case <-heartbeat.C:
			err = s.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case <-accessCheck.C:
			err = s.checkAccess(authorize)
			if errors.Is(err, apperror.ErrUnauthenticated) && s.renewToken(ctx) {
				err = s.checkAccess(authorize)
			}
		}
	}
	return selectCloseCode(err)
}

func (s *socket) checkAccess(authorize func() ([]Room, error)) error {
	rooms, err := authorize()
	if err == nil && !slices.Equal(rooms, s.rooms) {
		return errors.New("the caller's rooms have changed")
	}
	return err
}

// renewToken asks for a new token and reports whether one came. Events stay queued meanwhile, so
// the client misses none and has nothing to refetch.
func (s *socket) renewToken(ctx context.Context) bool {
	if s.writeMessage(tokenExpiredMessage) != nil {
		return false
	}
	ctx, cancel := context.WithTimeout(ctx, credentialTimeout)
	defer cancel()
	select {
	case s.token = <-s.renewedTokens:
		return true
	case <-ctx.Done():
		return false
	}
}

// enqueue never blocks: a client that falls socketQueueSize messages behind is disconnected.
func (s *socket) enqueue(item *delivery) {
	select {
	case s.queue <- item:
	default:
		s.abort()
	}
}

func (s *socket) writeMessage(message []byte) error {
	if err := s.connection.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return s.connection.WriteMessage(websocket.TextMessage, message)
}

func (s *socket) close(code int) {
	defer s.abort()
	// The connection is closed next, whether or not the peer receives the frame.
	_ = s.connection.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(code, ""), time.Now().Add(time.Second))
	_ = s.connection.Close()
}

func selectCloseCode(err error) int {
	var appError *apperror.Error
	switch {
	case errors.As(err, &appError) && appError.Kind == apperror.Unauthenticated:
		return CloseUnauthenticated
	case errors.As(err, &appError) && appError.Kind == apperror.Forbidden:
		return CloseForbidden
	default:
		return CloseReconnect
	}
}
