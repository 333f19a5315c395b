package httpapi

import (
	"time"

	"github.com/labstack/echo/v4"

	"daymark/server/internal/metrics"
)

// observeRequests labels every request outside operations alike, so that clients cannot create
// label values. It leaves out sockets, whose duration is not a latency.
func observeRequests(registry *metrics.Registry, operations map[routeKey]operation) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			if c.Path() == socketPath {
				return next(c)
			}
			name := "unknown"
			if _, ok := operations[routeKey{c.Request().Method, c.Path()}]; ok {
				name = c.Request().Method + " " + c.Path()
			}
			start := time.Now()
			defer func() { registry.ObserveRequest(name, c.Response().Status, time.Since(start)) }()
			return next(c)
		}
	}
}
