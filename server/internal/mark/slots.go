package mark

import (
	"context"
	"fmt"
	"sync"
	"time"

	"github.com/google/uuid"
	"golang.org/x/sync/semaphore"

	"daymark/server/internal/apperror"
)

const (
	// slotTimeout is below the app's request timeout, so that the phone gets an answer.
	slotTimeout = 10 * time.Second
	// One organisation's marks leave a fifth of the connection pool to others, and at least two connections.
	reservedPoolDivisor        = 5
	minReservedConnectionCount = 2
)

// orgSlots limits the concurrent uploads of each organisation. Without it, the marks that wait for
// one organisation's locks, as during a change of its time zone, would hold every database connection.
type orgSlots struct {
	slotCount int64
	// semaphoreByOrg maps a uuid.UUID to a *semaphore.Weighted.
	semaphoreByOrg sync.Map
}

func newOrgSlots(poolSize int) *orgSlots {
	reservedCount := max(poolSize/reservedPoolDivisor, minReservedConnectionCount)
	return &orgSlots{slotCount: int64(max(poolSize-reservedCount, 1))}
}

// acquireSlot waits for one of the organisation's slots and returns the function that releases it.
func (s *orgSlots) acquireSlot(ctx context.Context, orgID uuid.UUID) (release func(), err error) {
	stored, _ := s.semaphoreByOrg.LoadOrStore(orgID, semaphore.NewWeighted(s.slotCount))
	slots := stored.(*semaphore.Weighted)
	ctx, cancel := context.WithTimeout(ctx, slotTimeout)
	defer cancel()
	if err := slots.Acquire(ctx, 1); err != nil {
		return nil, fmt.Errorf("wait for an upload slot of organisation %s: %w: %w", orgID, err, apperror.ErrUnavailable)
	}
	return func() { slots.Release(1) }, nil
}
