package jobs_test

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"daymark/server/internal/jobs"
	"daymark/server/internal/model"
	"daymark/server/internal/testutil"
)

var numberJob = jobs.Kind[int]{Name: "test:number", MaxAttempts: 3}

// recorder is a handler that records its calls and then returns the result of respond.
type recorder struct {
	respond func() error

	mutex    sync.Mutex
	payloads []int
}

func (r *recorder) handle(_ context.Context, payload int) error {
	r.mutex.Lock()
	r.payloads = append(r.payloads, payload)
	r.mutex.Unlock()
	if r.respond == nil {
		return nil
	}
	return r.respond()
}

func (r *recorder) listPayloads() []int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return slices.Sorted(slices.Values(r.payloads))
}

func startServer(t *testing.T, handler *recorder) (*testutil.Server, *testutil.Redis) {
	redis, server := testutil.StartRedis(t), testutil.NewServer(t)
	numberJob.Register(server.Services.Jobs, handler.handle)
	server.StartJobs(redis)
	return server, redis
}

func runJobsAfter(server *testutil.Server, delay time.Duration) {
	server.Clock.Advance(delay)
	server.WaitForJobs()
}

func TestEnqueue_RunsJobAndDeletesRow(t *testing.T) {
	handler := &recorder{}
	server, _ := startServer(t, handler)

	require.NoError(t, numberJob.Enqueue(server.DB, 7))

	require.Eventually(t, func() bool { return server.CountRows("jobs") == 0 }, testutil.WaitTimeout, testutil.PollInterval)
	assert.Equal(t, []int{7}, handler.listPayloads())
}

func TestEnqueue_WritesNothingWhenTransactionRollsBack(t *testing.T) {
	server := testutil.NewServer(t)
	rollback := errors.New("rollback")

	err := server.DB.Transaction(func(tx *gorm.DB) error {
		require.NoError(t, numberJob.Enqueue(tx, 7))
		return rollback
	})

	require.ErrorIs(t, err, rollback)
	assert.Zero(t, server.CountRows("jobs"))
}

func TestEnqueue_AcceptsNoPayloads(t *testing.T) {
	assert.NoError(t, numberJob.Enqueue(testutil.NewServer(t).DB))
}

func TestRunner_RetriesWithGrowingDelay(t *testing.T) {
	handler := &recorder{respond: func() error { return errors.New("receiver is down") }}
	server, _ := startServer(t, handler)
	require.NoError(t, numberJob.Enqueue(server.DB, 7))

	var attemptCounts []int
	for _, seconds := range []time.Duration{0, 9, 1, 29, 1} {
		runJobsAfter(server, seconds*time.Second)
		attemptCounts = append(attemptCounts, len(handler.listPayloads()))
	}

	assert.Equal(t, []int{1, 1, 2, 2, 3}, attemptCounts)
}

func TestRunner_KeepsJobAsFailedAfterLastAttempt(t *testing.T) {
	handler := &recorder{respond: func() error { return errors.New("receiver sent \x00") }}
	server, _ := startServer(t, handler)
	require.NoError(t, numberJob.Enqueue(server.DB, 7))

	for range 4 {
		runJobsAfter(server, time.Minute)
	}

	var job model.Job
	require.NoError(t, server.DB.Take(&job).Error)
	assert.NotNil(t, job.FailedAt)
	assert.Equal(t, new("receiver sent ?"), job.LastError)
	assert.Len(t, handler.listPayloads(), 3)
}

func TestRunner_DoesNotRetryErrNoRetry(t *testing.T) {
	handler := &recorder{respond: func() error { return fmt.Errorf("address refused: %w", jobs.ErrNoRetry) }}
	server, _ := startServer(t, handler)
	require.NoError(t, numberJob.Enqueue(server.DB, 7))

	server.WaitForJobs()
	runJobsAfter(server, time.Minute)

	assert.Len(t, handler.listPayloads(), 1)
}

func TestRunner_RetriesAfterPanic(t *testing.T) {
	var callCount atomic.Int32
	handler := &recorder{respond: func() error {
		if callCount.Add(1) == 1 {
			panic("handler bug")
		}
		return nil
	}}
	server, _ := startServer(t, handler)
	require.NoError(t, numberJob.Enqueue(server.DB, 7))

	server.WaitForJobs()
	runJobsAfter(server, time.Minute)

	assert.Equal(t, []int{7, 7}, handler.listPayloads())
	assert.Zero(t, server.CountRows("jobs"))
}

func TestRunner_RunsJobWrittenWhileRedisIsDown(t *testing.T) {
	handler := &recorder{}
	server, redis := startServer(t, handler)
	redis.Stop()
	require.NoError(t, numberJob.Enqueue(server.DB, 7))
	require.Error(t, server.Services.Jobs.Relay(t.Context()))

	redis.Start()
	server.WaitForJobs()

	assert.Equal(t, []int{7}, handler.listPayloads())
}

func TestRunner_StartsWhileRedisIsDown(t *testing.T) {
	handler := &recorder{}
	redis, server := testutil.StartRedis(t), testutil.NewServer(t)
	redis.Stop()
	numberJob.Register(server.Services.Jobs, handler.handle)
	server.StartJobs(redis)
	require.NoError(t, numberJob.Enqueue(server.DB, 7))

	redis.Start()
	server.WaitForJobs()

	assert.Equal(t, []int{7}, handler.listPayloads())
}

func createNumbers(count int) []int {
	numbers := make([]int, count)
	for index := range numbers {
		numbers[index] = index
	}
	return numbers
}

func TestRunner_RunsJobsThatRedisLostInRestart(t *testing.T) {
	release := make(chan struct{})
	handler := &recorder{respond: func() error { <-release; return nil }}
	server, redis := startServer(t, handler)
	// The workers block on their first jobs, so the others wait in Redis.
	payloads := createNumbers(30)
	require.NoError(t, numberJob.Enqueue(server.DB, payloads...))
	require.Eventually(t, func() bool { return len(handler.listPayloads()) > 0 }, testutil.WaitTimeout, testutil.PollInterval)

	redis.Stop()
	redis.Start()
	close(release)
	runJobsAfter(server, time.Minute)

	assert.Equal(t, payloads, handler.listPayloads())
}

func TestRunner_RunsJobOfCrashedInstanceAfterLease(t *testing.T) {
	handler := &recorder{}
	redis, server := testutil.StartRedis(t), testutil.NewServer(t)
	require.NoError(t, numberJob.Enqueue(server.DB, 7))
	require.NoError(t, server.DB.Exec("UPDATE jobs SET is_running = true, attempt_count = 1, leased_until = ?", testutil.StartTime.Add(time.Minute)).Error)
	numberJob.Register(server.Services.Jobs, handler.handle)
	server.StartJobs(redis)

	runJobsAfter(server, time.Minute)

	assert.Equal(t, []int{7}, handler.listPayloads())
}

func TestRunner_RunsEachJobOnceOnTwoInstances(t *testing.T) {
	handler := &recorder{}
	first, redis := startServer(t, handler)
	second := first.StartInstance()
	numberJob.Register(second.Services.Jobs, handler.handle)
	second.StartJobs(redis)
	payloads := createNumbers(100)

	require.NoError(t, numberJob.Enqueue(first.DB, payloads...))
	waitForJobsConcurrently(first, second)

	assert.Equal(t, payloads, handler.listPayloads())
}

func waitForJobsConcurrently(servers ...*testutil.Server) {
	var group sync.WaitGroup
	for _, server := range servers {
		group.Go(server.WaitForJobs)
	}
	group.Wait()
}

func startCountingSchedule(server *testutil.Server, redis *testutil.Redis, runCount *atomic.Int64) {
	server.Services.Jobs.Schedule("test:count", "*/5 * * * *", func(context.Context) error {
		runCount.Add(1)
		return nil
	})
	server.StartJobs(redis)
}

func TestSchedule_RunsOncePerTimeOnTwoInstances(t *testing.T) {
	var runCount atomic.Int64
	redis, first := testutil.StartRedis(t), testutil.NewServer(t)
	second := first.StartInstance()
	startCountingSchedule(first, redis, &runCount)
	startCountingSchedule(second, redis, &runCount)

	for range 16 {
		first.Clock.Advance(time.Minute)
		waitForJobsConcurrently(first, second)
	}

	assert.EqualValues(t, 3, runCount.Load())
}

func TestSchedule_RunsOnceForTimesMissedWhileRedisIsDown(t *testing.T) {
	var runCount atomic.Int64
	redis, server := testutil.StartRedis(t), testutil.NewServer(t)
	startCountingSchedule(server, redis, &runCount)
	redis.Stop()
	for range 3 {
		server.Clock.Advance(5 * time.Minute)
		require.Error(t, server.Services.Jobs.Relay(t.Context()))
	}

	redis.Start()
	server.WaitForJobs()

	assert.EqualValues(t, 1, runCount.Load())
}

func TestSchedule_DeletesExpiredSessionsAndRateLimits(t *testing.T) {
	redis, server := testutil.StartRedis(t), testutil.NewServer(t)
	server.CreateOrg()
	server.StartJobs(redis)

	runJobsAfter(server, 91*24*time.Hour)

	assert.Zero(t, server.CountRows("sessions"))
	assert.Zero(t, server.CountRows("rate_limits"))
}
