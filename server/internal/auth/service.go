// Package auth manages accounts, passwords and sessions.
package auth

import (
	"fmt"
	"runtime"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"
	"gorm.io/gorm"

	"daymark/server/internal/access"
	"daymark/server/internal/clock"
	"daymark/server/internal/mail"
	"daymark/server/internal/ratelimit"
	"daymark/server/internal/realtime"
)

// PasswordHashCost is the bcrypt cost of stored passwords.
const PasswordHashCost = 11

// Options holds the settings of a Service.
type Options struct {
	TokenSecret      string
	PasswordHashCost int
}

// Service signs users in and manages their accounts.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	limiter *ratelimit.Limiter
	hub     *realtime.Hub
	mail    *mail.Sender

	tokenSecret      []byte
	passwordHashCost int
	// hashSlots confines bcrypt to half the processors, so that sign-ins cannot starve marking.
	hashSlots *semaphore.Weighted
	// dummyHash is compared for an unknown e-mail address, so that timing reveals no account.
	dummyHash string
}

// NewService returns a Service.
func NewService(db *gorm.DB, clk clock.Clock, limiter *ratelimit.Limiter, hub *realtime.Hub, sender *mail.Sender, options Options) (*Service, error) {
	dummyHash, err := bcrypt.GenerateFromPassword([]byte(access.GenerateToken("")), options.PasswordHashCost)
	if err != nil {
		return nil, fmt.Errorf("generate dummy password hash: %w", err)
	}
	return &Service{
		db: db, clock: clk, limiter: limiter, hub: hub, mail: sender,
		tokenSecret:      []byte(options.TokenSecret),
		passwordHashCost: options.PasswordHashCost,
		hashSlots:        semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2))),
		dummyHash:        string(dummyHash),
	}, nil
}
