// Package access identifies the caller of a request.
package access

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"

	"github.com/google/uuid"
)

// Kind is a kind of caller. Its values are the security scheme names of the OpenAPI document.
type Kind string

// The kinds of caller.
const (
	Admin    Kind = "admin"
	Employee Kind = "employee"
	Station  Kind = "station"
	APIKey   Kind = "apiKey"
)

// The prefixes of opaque tokens. A bearer token without one is a user's access token.
const (
	StationTokenPrefix = "dms_"
	APIKeyPrefix       = "dmk_"
)

// Caller is an authenticated user, station or API key. Ids of the other kinds are uuid.Nil.
type Caller struct {
	Kind      Kind
	OrgID     uuid.UUID
	UserID    uuid.UUID
	SessionID uuid.UUID
	// EmployeeID is nil unless the caller is an employee whose enrollment is approved.
	EmployeeID   *uuid.UUID
	DeviceID     uuid.UUID
	DeviceSiteID uuid.UUID
	DeviceName   string
}

// Authenticator resolves a bearer token to its caller, checking the caller's current status.
// It returns apperror.ErrUnauthenticated for an unknown token.
type Authenticator func(ctx context.Context, token string) (Caller, error)

// GenerateToken returns prefix followed by 128 or more random bits.
func GenerateToken(prefix string) string {
	return prefix + rand.Text()
}

// HashToken returns the SHA-256 digest, in hex, under which a random token is stored.
func HashToken(token string) string {
	digest := sha256.Sum256([]byte(token))
	return hex.EncodeToString(digest[:])
}
