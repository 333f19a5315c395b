// Package ratelimit enforces sliding-window limits that hold across server instances.
//
// To limit failures alone, Take before the check and Refund on success. Counting afterwards
// would let concurrent guesses exceed the limit.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
	"daymark/server/internal/clock"
)

// Rule allows Limit attempts per key in any period of length Window.
type Rule struct {
	// Name is unique among rules and appears in the error message, such as "failed sign-ins".
	Name   string
	Limit  int
	Window time.Duration
}

// Attempt identifies a counted attempt, so that it can be refunded.
type Attempt struct {
	keyHash string
	at      time.Time
}

// Limiter keeps the attempts in PostgreSQL. It uses its own connection, so never call it inside
// a transaction.
type Limiter struct {
	db    *gorm.DB
	clock clock.Clock
}

// NewLimiter returns a limiter on db.
func NewLimiter(db *gorm.DB, clk clock.Clock) *Limiter {
	return &Limiter{db: db, clock: clk}
}

const takeSQL = `
INSERT INTO rate_limits AS existing (key_hash, attempt_times, expires_at)
VALUES (@keyHash, ARRAY[CAST(@now AS timestamptz)], @expiresAt)
ON CONFLICT (key_hash) DO UPDATE
SET attempt_times = ARRAY(SELECT t FROM unnest(existing.attempt_times) t WHERE t > @windowStart) || excluded.attempt_times,
    expires_at = excluded.expires_at
WHERE (SELECT count(*) FROM unnest(existing.attempt_times) t WHERE t > @windowStart) < @limit`

// Take counts one attempt for key. At the limit it counts nothing and returns
// apperror.ErrRateLimited with RetryAfter set.
func (l *Limiter) Take(ctx context.Context, rule Rule, key string) (Attempt, error) {
	attempt := Attempt{keyHash: hashKey(rule, key), at: l.clock.Now()}
	result := l.db.WithContext(ctx).Exec(takeSQL, map[string]any{
		"keyHash":     attempt.keyHash,
		"now":         attempt.at,
		"windowStart": attempt.at.Add(-rule.Window),
		"expiresAt":   attempt.at.Add(rule.Window),
		"limit":       rule.Limit,
	})
	if result.Error != nil {
		return Attempt{}, fmt.Errorf("count attempt for %q: %w", rule.Name, result.Error)
	}
	if result.RowsAffected == 1 {
		return attempt, nil
	}

	times, err := l.listAttemptTimes(ctx, rule, key)
	if err != nil {
		return Attempt{}, err
	}
	limitError := apperror.ErrRateLimited.WithMessage(
		"Too many %s: the limit is %d in %.0f seconds", rule.Name, rule.Limit, rule.Window.Seconds())
	limitError.RetryAfter = time.Second
	if len(times) > 0 {
		limitError.RetryAfter = times[0].Add(rule.Window).Sub(attempt.at)
	}
	return Attempt{}, limitError
}

const refundSQL = `
UPDATE rate_limits
SET attempt_times = attempt_times[:array_position(attempt_times, @at) - 1] || attempt_times[array_position(attempt_times, @at) + 1:]
WHERE key_hash = @keyHash AND @at = ANY (attempt_times)`

// Refund removes an attempt from its count, even when ctx is already cancelled.
func (l *Limiter) Refund(ctx context.Context, attempt Attempt) error {
	err := l.db.WithContext(context.WithoutCancel(ctx)).
		Exec(refundSQL, map[string]any{"keyHash": attempt.keyHash, "at": attempt.at}).Error
	if err != nil {
		return fmt.Errorf("refund attempt: %w", err)
	}
	return nil
}

// DeleteExpired removes the keys whose attempts have all left their window.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	return l.db.WithContext(ctx).Exec("DELETE FROM rate_limits WHERE expires_at <= ?", l.clock.Now()).Error
}

func (l *Limiter) listAttemptTimes(ctx context.Context, rule Rule, key string) ([]time.Time, error) {
	var times []time.Time
	err := l.db.WithContext(ctx).Raw(
		"SELECT t FROM rate_limits, unnest(attempt_times) t WHERE key_hash = ? AND t > ? ORDER BY t",
		hashKey(rule, key), l.clock.Now().Add(-rule.Window)).Scan(&times).Error
	if err != nil {
		return nil, fmt.Errorf("list attempts for %q: %w", rule.Name, err)
	}
	return times, nil
}

// hashKey bounds the key's length and keeps addresses and e-mail addresses out of the table.
func hashKey(rule Rule, key string) string {
	return access.HashToken(rule.Name + "\n" + key)
}
