package realtime

import (
	"context"
	"encoding/json"
	"sync"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	notifyChannel = "daymark_events"
	// maxPayloadBytes is PostgreSQL's limit for a NOTIFY payload.
	maxPayloadBytes = 7999
	maxNotifyBatch  = 256
	notifyTimeout   = 5 * time.Second
	// batchInterval lets deliveries collect, so that a rush does not cost a transaction for each.
	batchInterval = 10 * time.Millisecond
	// statusInterval is the longest time between two notifications of a running instance.
	statusInterval = 2 * time.Second
)

// notification carries a delivery, or only the sender's status, to the other instances. Sequence
// makes each payload of a batch distinct, because PostgreSQL merges equal payloads within a transaction.
type notification struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Sequence   int       `json:"sequence"`
	Delivery   delivery  `json:"delivery,omitzero"`
	// HasLostDelivery reports that the sender failed to send an earlier delivery.
	HasLostDelivery bool `json:"hasLostDelivery,omitempty"`
	// IsLast reports that the sender has sent everything and is stopping.
	IsLast bool `json:"isLast,omitempty"`
}

// Start exchanges events with the other instances through LISTEN and NOTIFY, and returns once it
// listens. The returned function sends the pending events and closes every socket.
func (h *Hub) Start(ctx context.Context, db *gorm.DB, databaseURL string) (stop func(), err error) {
	connection, err := openListener(ctx, databaseURL)
	if err != nil {
		return nil, err
	}
	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	var workers sync.WaitGroup
	workers.Go(func() { h.listen(ctx, connection, databaseURL) })
	workers.Go(func() { h.sendOutbound(ctx, db) })
	return func() {
		cancel()
		h.close()
		workers.Wait()
	}, nil
}

// sendOutbound sends the queued deliveries and the instance's status until ctx is done.
func (h *Hub) sendOutbound(ctx context.Context, db *gorm.DB) {
	statusTicker := time.NewTicker(statusInterval)
	defer statusTicker.Stop()
	h.sendBatch(db, nil, false)
	for ctx.Err() == nil {
		select {
		case <-ctx.Done():
		case <-statusTicker.C:
			h.sendBatch(db, h.takeOutbound(nil, maxNotifyBatch), false)
		case first := <-h.outbound:
			if len(h.outbound) < maxNotifyBatch {
				time.Sleep(batchInterval)
			}
			h.sendBatch(db, h.takeOutbound([]delivery{first}, maxNotifyBatch), false)
		}
	}
	h.sendBatch(db, h.takeOutbound(nil, outboundQueueSize), true)
}

// takeOutbound extends batch with queued deliveries, to at most maxCount.
func (h *Hub) takeOutbound(batch []delivery, maxCount int) []delivery {
	for len(batch) < maxCount && len(h.outbound) > 0 {
		batch = append(batch, <-h.outbound)
	}
	return batch
}

// sendBatch never repeats a failed batch, which may have arrived. It reports the loss with the next one.
func (h *Hub) sendBatch(db *gorm.DB, batch []delivery, isLast bool) {
	notifications := make([]notification, max(1, len(batch)))
	for index, item := range batch {
		notifications[index].Delivery = item
	}
	last := &notifications[len(notifications)-1]
	last.HasLostDelivery, last.IsLast = h.hasLostDelivery.Swap(false), isLast

	err := h.notify(db, notifications)
	if err != nil && len(batch) > 0 {
		h.logger.Warn("events not sent to other instances", "eventCount", len(batch), "error", err)
	}
	if err != nil && (len(batch) > 0 || last.HasLostDelivery) {
		h.hasLostDelivery.Store(true)
	}
}

func (h *Hub) notify(db *gorm.DB, notifications []notification) error {
	payloads := make([]json.RawMessage, len(notifications))
	for index, item := range notifications {
		item.InstanceID, item.Sequence = h.instanceID, index
		payload, err := json.Marshal(item)
		if len(payload) > maxPayloadBytes {
			item.Delivery = delivery{Rooms: item.Delivery.Rooms, CloseCode: CloseReconnect}
			payload, err = json.Marshal(item)
		}
		if err != nil {
			return err
		}
		payloads[index] = payload
	}
	encoded, err := json.Marshal(payloads)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(context.Background(), notifyTimeout)
	defer cancel()
	return db.WithContext(ctx).
		Exec("SELECT pg_notify(?, payload::text) FROM json_array_elements(?::json) payload", notifyChannel, string(encoded)).Error
}
