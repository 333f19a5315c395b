package jobs

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/hibiken/asynq"

	"daymark/server/internal/model"
)

const (
	relayBatchSize = 500
	// relayLease is how long a relayed job may wait in Redis before it is relayed again.
	relayLease = 30 * time.Second
)

const leaseDueJobsSQL = `
UPDATE jobs SET leased_until = @leasedUntil, is_running = false
WHERE id IN (
    SELECT id FROM jobs
    WHERE failed_at IS NULL AND run_at <= @now AND (leased_until IS NULL OR leased_until <= @now)
    ORDER BY run_at LIMIT @batchSize
    FOR UPDATE SKIP LOCKED)
RETURNING id, kind, attempt_count`

// AddSource makes each relay first call enqueueJobs, for a feature that keeps its due work in a table
// of its own. Call it before Start.
func (r *Runner) AddSource(enqueueJobs func(ctx context.Context) error) {
	r.sources = append(r.sources, enqueueJobs)
}

// Relay turns due schedules into jobs and hands one batch of due jobs to asynq. A started runner
// calls it every second, and it is safe on several instances at once.
func (r *Runner) Relay(ctx context.Context) error {
	if err := r.enqueueDueSchedules(ctx); err != nil {
		return err
	}
	for _, enqueueJobs := range r.sources {
		if err := enqueueJobs(ctx); err != nil {
			return err
		}
	}
	if err := r.client.Ping(); err != nil {
		return fmt.Errorf("ping Redis: %w", err)
	}

	now := r.clock.Now()
	var dueJobs []model.Job
	err := r.db.WithContext(ctx).
		Raw(leaseDueJobsSQL, map[string]any{"now": now, "leasedUntil": now.Add(relayLease), "batchSize": relayBatchSize}).
		Scan(&dueJobs).Error
	if err != nil {
		return fmt.Errorf("lease due jobs: %w", err)
	}
	for _, job := range dueJobs {
		// The task id keeps a job that is still in Redis from being queued twice.
		_, err := r.client.EnqueueContext(ctx, asynq.NewTask(job.Kind, []byte(job.ID.String())),
			asynq.Queue(r.getQueueName(r.handlers[job.Kind].isSlow)), asynq.TaskID(fmt.Sprintf("%s:%d", job.ID, job.AttemptCount)))
		if err != nil && !errors.Is(err, asynq.ErrTaskIDConflict) {
			return fmt.Errorf("enqueue job %s: %w", job.ID, err)
		}
	}
	return nil
}
