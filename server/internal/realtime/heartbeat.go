package realtime

import (
	"sync"
	"time"

	"github.com/gorilla/websocket"
)

const (
	heartbeatInterval   = 25 * time.Second
	pingsPerAccessCheck = int(accessCheckInterval / heartbeatInterval)
)

// heartbeat pings a socket and orders its access checks. It runs on a timer, without a goroutine.
type heartbeat struct {
	socket *socket

	mutex     sync.Mutex
	timer     *time.Timer
	pingCount int
	isStopped bool
}

func startHeartbeat(s *socket) *heartbeat {
	h := &heartbeat{socket: s}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.timer = time.AfterFunc(heartbeatInterval, h.sendPing)
	return h
}

func (h *heartbeat) stop() {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	h.isStopped = true
	h.timer.Stop()
}

// sendPing bypasses the socket's queue, since WriteControl may run concurrently with the writer.
func (h *heartbeat) sendPing() {
	if pingCount := h.restartTimer(); pingCount%pingsPerAccessCheck == 0 {
		h.socket.enqueue(accessCheckOrder)
	}
	if h.socket.connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout)) != nil {
		h.socket.abort()
	}
}

// restartTimer returns the number of times that the timer has fired.
func (h *heartbeat) restartTimer() int {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if !h.isStopped {
		h.timer.Reset(heartbeatInterval)
	}
	h.pingCount++
	return h.pingCount
}
