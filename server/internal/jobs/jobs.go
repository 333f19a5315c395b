// Package jobs runs background work at least once.
//
// A job is an outbox row, written in the transaction of its cause. A cron entry relays due rows to
// asynq, whose workers run the handler and then delete the row. PostgreSQL decides what is due and
// counts the attempts; Redis only distributes job ids, so it may lose its data at any time.
// Handlers must be idempotent.
package jobs

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"daymark/server/internal/model"
)

const (
	// defaultMaxAttempts spreads the retries over about one day.
	defaultMaxAttempts = 12
	insertBatchSize    = 1000
)

// ErrNoRetry, wrapped in a handler's error, fails the job without further attempts.
var ErrNoRetry = errors.New("not retryable")

// Kind is a type of job whose payload P is stored as JSON. Payloads hold ids, never secrets.
type Kind[P any] struct {
	// Name is stored with each job, so it must stay the same across releases.
	Name string
	// MaxAttempts is defaultMaxAttempts when zero.
	MaxAttempts int
	// IsSlow runs the jobs on separate workers, so that waiting for a remote server delays no other kind.
	IsSlow bool
}

// Enqueue writes one job per payload in tx. The jobs run only if tx commits.
func (k Kind[P]) Enqueue(tx *gorm.DB, payloads ...P) error {
	rows := make([]model.Job, len(payloads))
	for index, payload := range payloads {
		encoded, err := json.Marshal(payload)
		if err != nil {
			return fmt.Errorf("encode payload of job %q: %w", k.Name, err)
		}
		rows[index] = model.Job{ID: uuid.New(), Kind: k.Name, Payload: string(encoded), RunAt: tx.NowFunc()}
	}
	if err := tx.CreateInBatches(rows, insertBatchSize).Error; err != nil {
		return fmt.Errorf("insert job %q: %w", k.Name, err)
	}
	return nil
}

// Register makes handle the handler of the kind. Call it before Runner.Start. When handle returns
// an error or panics, the job is retried with exponential backoff.
func (k Kind[P]) Register(runner *Runner, handle func(ctx context.Context, payload P) error) {
	if _, exists := runner.handlers[k.Name]; exists {
		panic(fmt.Sprintf("job kind %q is registered twice", k.Name))
	}
	runner.handlers[k.Name] = handler{
		maxAttempts: k.MaxAttempts,
		isSlow:      k.IsSlow,
		handle: func(ctx context.Context, encoded string) error {
			var payload P
			if err := json.Unmarshal([]byte(encoded), &payload); err != nil {
				return fmt.Errorf("decode payload: %w: %w", err, ErrNoRetry)
			}
			return handle(ctx, payload)
		},
	}
}
