package httpapi

import (
	"context"
	"fmt"
	"runtime"
	"time"

	"github.com/labstack/echo/v4"
	"golang.org/x/sync/semaphore"

	"daymark/server/internal/apperror"
)

const (
	// largeBodyBytes is above the limit of a mark, so that marks never wait.
	largeBodyBytes   = 2 << 20
	largeBodyTimeout = 10 * time.Second
)

// serializeLargeBodies bounds memory by handling one request with a large body at a time. A body
// of unknown length counts as large when its operation's limit is.
func serializeLargeBodies(operations map[routeKey]operation) echo.MiddlewareFunc {
	slot := semaphore.NewWeighted(1)
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			sizeBytes := request.ContentLength
			if sizeBytes < 0 {
				sizeBytes = operations[routeKey{request.Method, c.Path()}].BodyLimitBytes
			}
			if sizeBytes < largeBodyBytes {
				return next(c)
			}
			ctx, cancel := context.WithTimeout(request.Context(), largeBodyTimeout)
			defer cancel()
			if err := slot.Acquire(ctx, 1); err != nil {
				return fmt.Errorf("wait for the large body slot: %w: %w", err, apperror.ErrUnavailable)
			}
			defer slot.Release(1)
			// Without a collection, the next large body would be allocated on top of this one's garbage.
			defer runtime.GC()
			return next(c)
		}
	}
}
