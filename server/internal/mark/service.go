// Package mark records and reads marks. Editor is the only writer of marks and work days.
package mark

import (
	"fmt"
	"time"

	"gorm.io/gorm"

	"daymark/server/internal/apperror"
	"daymark/server/internal/clock"
	"daymark/server/internal/photo"
	"daymark/server/internal/ratelimit"
)

// The years that a mark's time may have. The lower one admits a phone whose clock was reset.
const (
	minYear = 1969
	maxYear = 2199
)

// ErrAlreadyMarked reports a duplicate of a non-voided mark.
var ErrAlreadyMarked = apperror.New(apperror.Conflict, "already_marked", "Already marked")

// Service records and reads marks.
type Service struct {
	db      *gorm.DB
	clock   clock.Clock
	photos  *photo.Store
	limiter *ratelimit.Limiter
	slots   *orgSlots
}

// NewService returns a service that keeps the photos of marks in photos. poolSize is the number of
// connections that db can open.
func NewService(db *gorm.DB, poolSize int, clk clock.Clock, photos *photo.Store, limiter *ratelimit.Limiter) *Service {
	return &Service{db: db, clock: clk, photos: photos, limiter: limiter, slots: newOrgSlots(poolSize)}
}

// NormalizeTime returns instant as PostgreSQL stores it, or an error that names field.
func NormalizeTime(field string, instant time.Time) (time.Time, error) {
	instant = instant.UTC().Truncate(time.Microsecond)
	if instant.Year() < minYear || instant.Year() > maxYear {
		return instant, apperror.NewInvalidField(field, fmt.Sprintf("must be in the years %d to %d", minYear, maxYear)).WithRule(apperror.RuleYearRange)
	}
	return instant, nil
}
