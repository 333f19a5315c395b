// Package realtime delivers events to WebSockets on every server instance.
//
// Delivery is best effort. A socket that may have missed an event is closed, and its client
// reconnects and fetches the current state.
package realtime

import (
	"encoding/json"
	"log/slog"
	"sync"
	"sync/atomic"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
)

// The WebSocket close codes that the server sends.
const (
	CloseUnauthenticated = 4401
	CloseForbidden       = 4403
	CloseReconnect       = websocket.CloseServiceRestart
)

const outboundQueueSize = 4096

// Event is one message to a client. Data is a generated API type, never a model.
type Event struct {
	Name string `json:"event"`
	Data any    `json:"data,omitempty"`
}

// delivery is a message, or an order to close, for the sockets in Rooms.
type delivery struct {
	Rooms     []Room          `json:"rooms"`
	Message   json.RawMessage `json:"message,omitempty"`
	CloseCode int             `json:"closeCode,omitempty"`
}

// Hub tracks the sockets of this instance.
type Hub struct {
	logger     *slog.Logger
	instanceID uuid.UUID
	// outbound holds the deliveries that await NOTIFY to the other instances.
	outbound chan delivery
	// hasLostDelivery is true from a failure to send a delivery until the other instances are told.
	hasLostDelivery atomic.Bool
	writers         writerPool

	mutex         sync.RWMutex
	socketsByRoom map[Room]map[*socket]struct{}
	socketCount   int
	isClosed      bool
	// isListenerDown is true while the deliveries of other instances cannot arrive.
	isListenerDown bool
	openSockets    sync.WaitGroup
}

// NewHub returns a hub without sockets. Call Start to connect it to the other instances.
func NewHub(logger *slog.Logger) *Hub {
	return &Hub{
		logger:        logger,
		instanceID:    uuid.New(),
		outbound:      make(chan delivery, outboundQueueSize),
		socketsByRoom: map[Room]map[*socket]struct{}{},
	}
}

// Publish sends event to the sockets in rooms, which must not overlap. It never blocks. Call it
// after the transaction has committed.
func (h *Hub) Publish(event Event, rooms ...Room) {
	message, err := json.Marshal(event)
	if err != nil {
		h.logger.Error("encode event", "event", event.Name, "error", err)
		return
	}
	h.broadcast(delivery{Rooms: rooms, Message: message})
}

// Disconnect closes the sockets of a user, session or device that has lost access, after the
// events already published to them.
func (h *Hub) Disconnect(id uuid.UUID) {
	h.broadcast(delivery{Rooms: []Room{UserRoom(id), sessionRoom(id), DeviceRoom(id)}, CloseCode: CloseUnauthenticated})
}

// Reconnect makes the sockets in rooms connect again, for a caller whose rooms have changed.
func (h *Hub) Reconnect(rooms ...Room) {
	h.broadcast(delivery{Rooms: rooms, CloseCode: CloseReconnect})
}

// CountSockets returns the number of authenticated sockets on this instance.
func (h *Hub) CountSockets() int {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	return h.socketCount
}

func (h *Hub) broadcast(item delivery) {
	h.deliverLocally(item)
	select {
	case h.outbound <- item:
	default:
		if !h.hasLostDelivery.Swap(true) {
			h.logger.Warn("events not sent to other instances: outbound queue is full", "queueSize", outboundQueueSize)
		}
	}
}

func (h *Hub) deliverLocally(item delivery) {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, room := range item.Rooms {
		for socket := range h.socketsByRoom[room] {
			socket.enqueue(&item)
		}
	}
}

// register adds the socket to its rooms, and returns false when the hub is closed or is not listening.
func (h *Hub) register(s *socket) bool {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.isClosed || h.isListenerDown {
		return false
	}
	h.openSockets.Add(1)
	h.socketCount++
	for _, room := range s.rooms {
		if h.socketsByRoom[room] == nil {
			h.socketsByRoom[room] = map[*socket]struct{}{}
		}
		h.socketsByRoom[room][s] = struct{}{}
	}
	return true
}

func (h *Hub) unregister(s *socket) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, room := range s.rooms {
		delete(h.socketsByRoom[room], s)
		if len(h.socketsByRoom[room]) == 0 {
			delete(h.socketsByRoom, room)
		}
	}
	h.socketCount--
	h.openSockets.Done()
}

func (h *Hub) reconnectLocalSockets() {
	h.mutex.RLock()
	defer h.mutex.RUnlock()
	for _, sockets := range h.socketsByRoom {
		for socket := range sockets {
			socket.enqueue(reconnectOrder)
		}
	}
}

func (h *Hub) setListenerDown(isDown bool) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isListenerDown = isDown
}

// close refuses new sockets, closes the open ones and waits for them.
func (h *Hub) close() {
	h.mutex.Lock()
	h.isClosed = true
	h.mutex.Unlock()
	h.reconnectLocalSockets()
	h.openSockets.Wait()
}
