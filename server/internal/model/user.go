package model

import (
	"time"

	"github.com/google/uuid"
)

// Role decides which operations a user may call.
type Role string

// The roles of a user.
const (
	RoleAdmin    Role = "admin"
	RoleEmployee Role = "employee"
)

// User is an account that signs in with an e-mail address and a password.
type User struct {
	ID    uuid.UUID
	OrgID uuid.UUID
	Role  Role
	// EmployeeID is nil for an administrator, and for an employee until enrollment is approved.
	EmployeeID *uuid.UUID
	// Email is stored in lower case.
	Email        string
	PasswordHash string
	CreatedAt    time.Time
	RemovedAt    *time.Time
}

// Session is one sign-in on one phone. Deleting the row invalidates all of its tokens.
type Session struct {
	ID     uuid.UUID
	OrgID  uuid.UUID
	UserID uuid.UUID
	// TokenHash is the hash of the newest refresh token.
	TokenHash string
	// PreviousTokenHash is the hash of the refresh token that was exchanged for the newest one.
	PreviousTokenHash *string
	CreatedAt         time.Time
	ExpiresAt         time.Time
}
