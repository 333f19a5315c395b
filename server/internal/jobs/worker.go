package jobs

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"runtime/debug"
	"strings"
	"time"

	"github.com/hibiken/asynq"

	"daymark/server/internal/model"
)

const (
	handlerTimeout = 5 * time.Minute
	// runLease is how long a job whose instance has died waits before it runs again.
	runLease = handlerTimeout + time.Minute

	firstRetryDelay = 10 * time.Second
	retryFactor     = 3
	maxRetryDelay   = 6 * time.Hour
)

type handler struct {
	maxAttempts int
	isSlow      bool
	handle      func(ctx context.Context, payload string) error
}

// claimJobSQL matches no row for a duplicate task, so that only one worker runs each attempt.
const claimJobSQL = `
UPDATE jobs SET is_running = true, leased_until = @leasedUntil, attempt_count = attempt_count + 1
WHERE id = @id AND NOT is_running AND leased_until IS NOT NULL
RETURNING *`

// processTask always reports success to asynq, because the outbox row schedules the retries.
func (r *Runner) processTask(ctx context.Context, task *asynq.Task) error {
	jobID := string(task.Payload())
	if err := r.runJob(ctx, jobID); err != nil {
		r.logger.Error("job state was not stored", "jobId", jobID, "kind", task.Type(), "error", err)
	}
	return nil
}

func (r *Runner) runJob(ctx context.Context, jobID string) error {
	// The outcome is stored even when a shutdown has cancelled ctx.
	db := r.db.WithContext(context.WithoutCancel(ctx))
	var job model.Job
	claim := db.Raw(claimJobSQL, map[string]any{"id": jobID, "leasedUntil": r.clock.Now().Add(runLease)}).Scan(&job)
	if claim.Error != nil || claim.RowsAffected == 0 {
		return claim.Error
	}

	handlerError := r.callHandler(ctx, job)
	if handlerError == nil {
		return db.Delete(&job).Error
	}

	now := r.clock.Now()
	maxAttempts := cmp.Or(r.handlers[job.Kind].maxAttempts, defaultMaxAttempts)
	isFinal := job.AttemptCount >= maxAttempts || errors.Is(handlerError, ErrNoRetry)
	r.logger.Warn("job attempt failed", "jobId", job.ID, "kind", job.Kind, "attempt", job.AttemptCount, "isFinal", isFinal, "error", handlerError)
	changes := map[string]any{
		"is_running":   false,
		"leased_until": nil,
		"run_at":       now.Add(ComputeRetryDelay(job.AttemptCount)),
		// The message may quote a remote server's bytes, which PostgreSQL could refuse.
		"last_error": strings.ReplaceAll(strings.ToValidUTF8(handlerError.Error(), "?"), "\x00", "?"),
	}
	if isFinal {
		changes["failed_at"] = now
	}
	return db.Model(&job).Updates(changes).Error
}

func (r *Runner) callHandler(ctx context.Context, job model.Job) (err error) {
	registered, ok := r.handlers[job.Kind]
	if !ok {
		// During an upgrade, a retry can reach an instance that knows the kind.
		return fmt.Errorf("no handler for job kind %q", job.Kind)
	}
	defer func() {
		if recovered := recover(); recovered != nil {
			err = fmt.Errorf("panic: %v\n%s", recovered, debug.Stack())
		}
	}()
	ctx, cancel := context.WithTimeout(ctx, handlerTimeout)
	defer cancel()
	return registered.handle(ctx, job.Payload)
}

// ComputeRetryDelay returns the time between a failed attempt, numbered from 1, and the next.
func ComputeRetryDelay(attemptNumber int) time.Duration {
	delay := firstRetryDelay
	for range attemptNumber - 1 {
		delay = min(delay*retryFactor, maxRetryDelay)
	}
	return delay
}
