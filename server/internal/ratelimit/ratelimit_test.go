package ratelimit_test

import (
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/apperror"
	"daymark/server/internal/ratelimit"
	"daymark/server/internal/testutil"
)

var rule = ratelimit.Rule{Name: "requests", Limit: 3, Window: time.Minute}

// countAllowed makes attemptCount concurrent attempts and returns how many were allowed.
func countAllowed(t *testing.T, server *testutil.Server, key string, attemptCount int) int {
	var allowedCount atomic.Int64
	var group sync.WaitGroup
	for range attemptCount {
		group.Go(func() {
			if _, err := server.Services.Limiter.Take(t.Context(), rule, key); err != nil {
				assert.ErrorIs(t, err, apperror.ErrRateLimited)
				return
			}
			allowedCount.Add(1)
		})
	}
	group.Wait()
	return int(allowedCount.Load())
}

func TestTake_AllowsLimitForEachKey(t *testing.T) {
	server := testutil.NewServer(t)

	assert.Equal(t, 3, countAllowed(t, server, "first", 20))
	assert.Equal(t, 3, countAllowed(t, server, "second", 20))
}

func TestTake_SlidesWindow(t *testing.T) {
	server := testutil.NewServer(t)
	countAllowed(t, server, "key", 1)
	server.Clock.Advance(59 * time.Second)
	countAllowed(t, server, "key", 2)

	server.Clock.Advance(time.Second)

	assert.Equal(t, 1, countAllowed(t, server, "key", 3))
}

func TestTake_ReportsTimeUntilOldestAttemptExpires(t *testing.T) {
	server := testutil.NewServer(t)
	countAllowed(t, server, "key", 1)
	server.Clock.Advance(20 * time.Second)
	countAllowed(t, server, "key", 2)

	_, err := server.Services.Limiter.Take(t.Context(), rule, "key")

	var limitError *apperror.Error
	require.ErrorAs(t, err, &limitError)
	assert.Equal(t, 40*time.Second, limitError.RetryAfter)
}

func TestRefund_RemovesOneOfSimultaneousAttempts(t *testing.T) {
	server := testutil.NewServer(t)
	countAllowed(t, server, "key", 2)
	attempt, err := server.Services.Limiter.Take(t.Context(), rule, "key")
	require.NoError(t, err)

	require.NoError(t, server.Services.Limiter.Refund(t.Context(), attempt))

	assert.Equal(t, 1, countAllowed(t, server, "key", 3))
}

func TestDeleteExpired_KeepsKeysInTheirWindow(t *testing.T) {
	server := testutil.NewServer(t)
	countAllowed(t, server, "old", 3)
	server.Clock.Advance(time.Minute)
	countAllowed(t, server, "recent", 3)

	require.NoError(t, server.Services.Limiter.DeleteExpired(t.Context()))

	assert.Equal(t, 1, server.CountRows("rate_limits"))
	assert.Zero(t, countAllowed(t, server, "recent", 1))
}
