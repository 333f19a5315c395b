package model

import (
	"time"

	"github.com/google/uuid"
)

// PasswordReset is the newest request for a reset code to one e-mail address.
type PasswordReset struct {
	ID uuid.UUID
	// Email is stored in lower case. It need not have an account.
	Email        string
	Language     string
	AttemptCount int
	ExpiresAt    time.Time
}
