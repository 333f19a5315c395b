package realtime

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
)

const (
	listenRetryDelay = time.Second
	// instanceTimeout is the time without a notification after which an instance counts as failed.
	instanceTimeout = 15 * time.Second
)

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

// listen receives notifications until ctx is done. While it has no connection, the hub has no sockets.
func (h *Hub) listen(ctx context.Context, connection *pgx.Conn, databaseURL string) {
	for {
		err := h.receiveNotifications(ctx, connection)
		_ = connection.Close(ctx) // The connection has already failed or been cancelled.
		h.setListenerDown(true)
		h.reconnectLocalSockets()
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
		h.setListenerDown(false)
	}
}

// receiveNotifications returns only with an error.
func (h *Hub) receiveNotifications(ctx context.Context, connection *pgx.Conn) error {
	lastSeenByInstance := map[uuid.UUID]time.Time{}
	for {
		received, err := readNotification(ctx, connection)
		if err != nil {
			return err
		}
		if received.InstanceID != h.instanceID {
			h.deliverLocally(received.Delivery)
			if received.HasLostDelivery {
				h.reconnectLocalSockets()
			}
			lastSeenByInstance[received.InstanceID] = time.Now()
			if received.IsLast {
				delete(lastSeenByInstance, received.InstanceID)
			}
		}
		// An instance that failed may have committed changes whose events it never sent.
		for instanceID, lastSeen := range lastSeenByInstance {
			if time.Since(lastSeen) > instanceTimeout {
				h.logger.Warn("another instance has stopped sending events", "instanceId", instanceID)
				delete(lastSeenByInstance, instanceID)
				h.reconnectLocalSockets()
			}
		}
	}
}

// readNotification also detects a connection that was dropped without being closed, because the
// instance's own status stops arriving.
func readNotification(ctx context.Context, connection *pgx.Conn) (notification, error) {
	ctx, cancel := context.WithTimeout(ctx, instanceTimeout)
	defer cancel()
	var payload notification
	received, err := connection.WaitForNotification(ctx)
	if err != nil {
		return payload, err
	}
	if err := json.Unmarshal([]byte(received.Payload), &payload); err != nil {
		return payload, fmt.Errorf("decode notification: %w", err)
	}
	return payload, nil
}
