package device

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"daymark/server/internal/clock"
	"daymark/server/internal/model"
)

const (
	// OfflineDelay is how long an active station may go without a heartbeat before it is offline.
	OfflineDelay = 15 * time.Minute
	// startupDelay exceeds the heartbeat interval, so that the server's own downtime is not taken
	// for an outage of every station.
	startupDelay = 6 * time.Minute
)

// OutageListener is called in the transaction that opens an outage or, with EndedAt set, ends it.
type OutageListener func(tx *gorm.DB, outage model.StationOutage) error

// OutageDetector records in station_outages when stations go offline and when they come back.
type OutageDetector struct {
	db        *gorm.DB
	clock     clock.Clock
	listeners []OutageListener
	startedAt time.Time
}

// NewOutageDetector returns a detector that reports each transition once to every listener.
func NewOutageDetector(db *gorm.DB, clk clock.Clock, listeners ...OutageListener) *OutageDetector {
	return &OutageDetector{db: db, clock: clk, listeners: listeners, startedAt: clk.Now()}
}

const endOutagesSQL = `
UPDATE station_outages outages SET ended_at = @now
FROM devices
WHERE outages.ended_at IS NULL AND devices.id = outages.device_id
  AND (devices.last_seen_at > outages.last_seen_at OR devices.status <> 'active')
RETURNING outages.*`

// A station that was just enabled again gets OfflineDelay to report.
const openOutagesSQL = `
INSERT INTO station_outages (id, org_id, device_id, last_seen_at, detected_at)
SELECT gen_random_uuid(), org_id, id, coalesce(last_seen_at, created_at), @now
FROM devices
WHERE status = 'active' AND coalesce(last_seen_at, created_at) < @threshold
  AND NOT EXISTS (SELECT FROM device_past_statuses WHERE device_id = devices.id AND valid_until >= @threshold)
ON CONFLICT DO NOTHING
RETURNING *`

// Detect ends the outages of stations that have reported or are no longer active, then opens new ones.
func (d *OutageDetector) Detect(ctx context.Context) error {
	now := d.clock.Now()
	return d.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := d.applyTransitions(tx, endOutagesSQL, now); err != nil {
			return fmt.Errorf("end station outages: %w", err)
		}
		if now.Sub(d.startedAt) < startupDelay {
			return nil
		}
		if err := d.applyTransitions(tx, openOutagesSQL, now); err != nil {
			return fmt.Errorf("open station outages: %w", err)
		}
		return nil
	})
}

func (d *OutageDetector) applyTransitions(tx *gorm.DB, statement string, now time.Time) error {
	var outages []model.StationOutage
	if err := tx.Raw(statement, map[string]any{"now": now, "threshold": now.Add(-OfflineDelay)}).Scan(&outages).Error; err != nil {
		return err
	}
	for _, outage := range outages {
		for _, notify := range d.listeners {
			if err := notify(tx, outage); err != nil {
				return err
			}
		}
	}
	return nil
}
