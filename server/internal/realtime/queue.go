package realtime

import "sync"

const socketQueueSize = 512

var reconnectOrder = &delivery{CloseCode: CloseReconnect}

// deliveryQueue holds the unsent deliveries of one socket, and no memory while it is empty. It has
// at most one writer: push and abort return true when the caller must schedule it.
type deliveryQueue struct {
	mutex     sync.Mutex
	items     []*delivery
	hasWriter bool
	isAborted bool
}

// push appends item, or aborts the queue when it holds socketQueueSize items.
func (q *deliveryQueue) push(item *delivery) (needsWriter bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.isAborted || len(q.items) == socketQueueSize {
		q.items, q.isAborted = nil, true
	} else {
		q.items = append(q.items, item)
	}
	return q.claimWriter()
}

// abort discards the queued and all later items. From then on pop returns reconnectOrder.
func (q *deliveryQueue) abort() (needsWriter bool) {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	q.items, q.isAborted = nil, true
	return q.claimWriter()
}

// pop returns the oldest item. With nil it releases the writer, which must not call it again.
func (q *deliveryQueue) pop() *delivery {
	q.mutex.Lock()
	defer q.mutex.Unlock()
	if q.isAborted {
		return reconnectOrder
	}
	if len(q.items) == 0 {
		q.items, q.hasWriter = nil, false
		return nil
	}
	item := q.items[0]
	q.items = q.items[1:]
	return item
}

func (q *deliveryQueue) claimWriter() bool {
	hadWriter := q.hasWriter
	q.hasWriter = true
	return !hadWriter
}
