package model

import (
	"time"

	"github.com/google/uuid"
)

// APIKey lets another system read one organisation's data. Only the key's hash is stored.
type APIKey struct {
	ID         uuid.UUID
	OrgID      uuid.UUID
	Prefix     string
	Hash       string
	Label      string
	CreatedAt  time.Time
	LastUsedAt *time.Time
	RevokedAt  *time.Time
}
