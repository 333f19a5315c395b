package realtime

import (
	"sync"
	"time"
)

const (
	maxWriterCount = 64
	// writerStallTimeout is the time for which one socket can keep a writer from the other sockets.
	writerStallTimeout = 10 * time.Millisecond
)

// writerPool flushes the sockets that have queued deliveries, so that an event for thousands of
// sockets does not cost a goroutine's stack for each. It has no goroutine while no socket waits.
type writerPool struct {
	mutex          sync.Mutex
	pendingSockets []*socket
	writerCount    int
}

// schedule has a writer call s.flush. It never blocks.
func (p *writerPool) schedule(s *socket) {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	p.pendingSockets = append(p.pendingSockets, s)
	if p.writerCount < maxWriterCount {
		p.writerCount++
		go p.runWriter()
	}
}

// runWriter flushes sockets until none is pending. A writer that stalls on a socket is replaced,
// and ends when that flush returns.
func (p *writerPool) runWriter() {
	replacement := time.AfterFunc(writerStallTimeout, p.runWriter)
	for replacement.Stop() {
		s := p.takeSocket()
		if s == nil {
			return
		}
		replacement.Reset(writerStallTimeout)
		s.flush()
	}
}

// takeSocket returns the socket that has waited longest. With nil it counts the calling writer as ended.
func (p *writerPool) takeSocket() *socket {
	p.mutex.Lock()
	defer p.mutex.Unlock()
	if len(p.pendingSockets) == 0 {
		p.pendingSockets = nil
		p.writerCount--
		return nil
	}
	s := p.pendingSockets[0]
	p.pendingSockets = p.pendingSockets[1:]
	return s
}
