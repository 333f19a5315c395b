package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"
)

const (
	notifyChannel = "daymark_events"
	// maxPayloadBytes is PostgreSQL's limit for a NOTIFY payload.
	maxPayloadBytes  = 7999
	maxNotifyBatch   = 256
	notifyTimeout    = 5 * time.Second
	listenRetryDelay = time.Second
)

// notification carries a delivery to the other instances. Sequence makes each payload of a batch
// distinct, because PostgreSQL merges equal payloads within a transaction.
type notification struct {
	InstanceID uuid.UUID `json:"instanceId"`
	Sequence   int       `json:"sequence"`
	Delivery   delivery  `json:"delivery"`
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

func openListener(ctx context.Context, databaseURL string) (*pgx.Conn, error) {
	ctx, cancel := context.WithTimeout(ctx, notifyTimeout)
	defer cancel()
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return nil, fmt.Errorf("connect event listener: %w", err)
	}
	if _, err := connection.Exec(ctx, "LISTEN "+notifyChannel); err != nil {
		_ = connection.Close(ctx) // err is the failure to report.
		return nil, fmt.Errorf("listen on %s: %w", notifyChannel, err)
	}
	return connection, nil
}

func (h *Hub) listen(ctx context.Context, connection *pgx.Conn, databaseURL string) {
	for {
		err := h.receiveNotifications(ctx, connection)
		_ = connection.Close(ctx) // The connection has already failed or been cancelled.
		for err != nil {
			if ctx.Err() != nil {
				return
			}
			h.logger.Warn("event listener is disconnected", "error", err)
			select {
			case <-ctx.Done():
			case <-time.After(listenRetryDelay):
				connection, err = openListener(ctx, databaseURL)
			}
		}
		// Events that other instances published in the meantime are lost.
		h.reconnectLocalSockets()
	}
}

// receiveNotifications returns only with an error.
func (h *Hub) receiveNotifications(ctx context.Context, connection *pgx.Conn) error {
	for {
		received, err := connection.WaitForNotification(ctx)
		if err != nil {
			return err
		}
		var payload notification
		if err := json.Unmarshal([]byte(received.Payload), &payload); err != nil {
			return fmt.Errorf("decode notification: %w", err)
		}
		if payload.InstanceID != h.instanceID {
			h.deliverLocally(payload.Delivery)
		}
	}
}

// sendOutbound sends the queued deliveries in batches until ctx is done and the queue is empty.
func (h *Hub) sendOutbound(ctx context.Context, db *gorm.DB) {
	for ctx.Err() == nil || len(h.outbound) > 0 {
		select {
		case <-ctx.Done():
		case first := <-h.outbound:
			batch := []delivery{first}
			for len(batch) < maxNotifyBatch && len(h.outbound) > 0 {
				batch = append(batch, <-h.outbound)
			}
			if err := h.notify(ctx, db, batch); err != nil {
				h.logger.Warn("events not sent to other instances", "eventCount", len(batch), "error", err)
			}
		}
	}
}

func (h *Hub) notify(ctx context.Context, db *gorm.DB, batch []delivery) error {
	payloads := make([]json.RawMessage, len(batch))
	for index, item := range batch {
		payload, err := json.Marshal(notification{h.instanceID, index, item})
		if len(payload) > maxPayloadBytes {
			payload, err = json.Marshal(notification{h.instanceID, index, delivery{Rooms: item.Rooms, CloseCode: CloseReconnect}})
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
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), notifyTimeout)
	defer cancel()
	return db.WithContext(ctx).
		Exec("SELECT pg_notify(?, payload::text) FROM json_array_elements(?::json) payload", notifyChannel, string(encoded)).Error
}
