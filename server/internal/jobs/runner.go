package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/hibiken/asynq"
	"github.com/robfig/cron/v3"
	"gorm.io/gorm"

	"daymark/server/internal/clock"
	"daymark/server/internal/model"
)

const (
	relayInterval      = time.Second
	queuePollInterval  = 200 * time.Millisecond
	workerCount        = 10
	slowWorkerCount    = 50
	failedJobRetention = 30 * 24 * time.Hour
)

// Runner relays and runs the jobs of one server instance.
type Runner struct {
	db        *gorm.DB
	clock     clock.Clock
	logger    *slog.Logger
	handlers  map[string]handler
	schedules map[string]cron.Schedule
	sources   []func(ctx context.Context) error

	client    *asynq.Client
	queueName string
}

// NewRunner returns a runner without handlers.
func NewRunner(db *gorm.DB, clk clock.Clock, logger *slog.Logger) *Runner {
	return &Runner{db: db, clock: clk, logger: logger, handlers: map[string]handler{}, schedules: map[string]cron.Schedule{}}
}

// Start begins to relay and run jobs. Redis need not be reachable. The returned function waits
// briefly for running jobs; one that is cut short runs again later.
func (r *Runner) Start(ctx context.Context, redisURL string) (stop func(), err error) {
	redisOptions, err := asynq.ParseRedisURI(redisURL)
	if err != nil {
		// The parser's message repeats the URL, which may hold a password.
		return nil, errors.New("invalid REDIS_URL: expected redis://[:password@]host:port[/database]")
	}
	// Naming the queue after the database lets several installations share one Redis.
	if err := r.db.WithContext(ctx).Raw("SELECT 'daymark:' || current_database()").Scan(&r.queueName).Error; err != nil {
		return nil, fmt.Errorf("read database name: %w", err)
	}
	if err := r.insertSchedules(ctx); err != nil {
		return nil, err
	}

	workers, err := r.startWorkers(redisOptions, r.getQueueName(false), workerCount)
	if err != nil {
		return nil, err
	}
	slowWorkers, err := r.startWorkers(redisOptions, r.getQueueName(true), slowWorkerCount)
	if err != nil {
		workers.Shutdown()
		return nil, err
	}
	r.client = asynq.NewClient(redisOptions)

	ctx, cancel := context.WithCancel(context.WithoutCancel(ctx))
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(r.logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.SkipIfStillRunning(cronLogger), cron.Recover(cronLogger)))
	scheduler.Schedule(cron.Every(relayInterval), r.newRelayJob(ctx))
	scheduler.Start()

	return func() {
		cancel()
		<-scheduler.Stop().Done()
		var shutdowns sync.WaitGroup
		shutdowns.Go(workers.Shutdown)
		shutdowns.Go(slowWorkers.Shutdown)
		shutdowns.Wait()
		if err := r.client.Close(); err != nil {
			r.logger.Warn("close Redis client", "error", err)
		}
	}, nil
}

func (r *Runner) getQueueName(isSlow bool) string {
	if isSlow {
		return r.queueName + ":slow"
	}
	return r.queueName
}

func (r *Runner) startWorkers(redisOptions asynq.RedisConnOpt, queueName string, concurrency int) (*asynq.Server, error) {
	workers := asynq.NewServer(redisOptions, asynq.Config{
		Concurrency:       concurrency,
		Queues:            map[string]int{queueName: 1},
		TaskCheckInterval: queuePollInterval,
		// asynq logs every failed poll; the relay reports an outage once.
		LogLevel: asynq.FatalLevel,
	})
	if err := workers.Start(asynq.HandlerFunc(r.processTask)); err != nil {
		return nil, fmt.Errorf("start workers of queue %q: %w", queueName, err)
	}
	return workers, nil
}

// newRelayJob returns the cron entry, which logs only when the relay starts or stops failing.
func (r *Runner) newRelayJob(ctx context.Context) cron.FuncJob {
	wasFailing := false
	return func() {
		err := r.Relay(ctx)
		switch {
		case err != nil && !wasFailing && ctx.Err() == nil:
			r.logger.Warn("background jobs are waiting", "error", err)
		case err == nil && wasFailing:
			r.logger.Info("background jobs have resumed")
		}
		wasFailing = err != nil
	}
}

// DeleteOldFailures removes the failed jobs that have been kept for failedJobRetention.
func (r *Runner) DeleteOldFailures(ctx context.Context) error {
	return r.db.WithContext(ctx).Delete(&model.Job{}, "failed_at < ?", r.clock.Now().Add(-failedJobRetention)).Error
}
