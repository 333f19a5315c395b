package httpapi

import (
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/labstack/echo/v4"
	"github.com/labstack/echo/v4/middleware"

	"daymark/server/api"
	"daymark/server/internal/config"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/metrics"
)

const socketPath = "/ws"

// NewRouter returns the handler of every operation. It fails when a route has no security rule.
func NewRouter(server *Server, trustedProxies []config.AddressRange, registry *metrics.Registry) (http.Handler, error) {
	operations, err := parseOperations(api.Document)
	if err != nil {
		return nil, err
	}

	router := echo.New()
	router.Binder = jsonBinder{}
	router.HTTPErrorHandler = writeError
	router.IPExtractor = newIPExtractor(trustedProxies)
	router.Use(
		observeRequests(registry, operations),
		server.logRequest,
		middleware.RecoverWithConfig(middleware.RecoverConfig{
			DisableStackAll:     true,
			DisableErrorHandler: true,
			LogErrorFunc: func(_ echo.Context, err error, stack []byte) error {
				return fmt.Errorf("panic: %w\n%s", err, stack)
			},
		}),
		setResponseHeaders,
		server.enforceOperationRules(operations),
		serializeLargeBodies(operations),
	)
	gen.RegisterHandlers(router, gen.NewStrictHandler(server, []gen.StrictMiddlewareFunc{validateRequest}))
	router.GET(socketPath, server.openSocket)

	for _, route := range router.Routes() {
		if _, ok := operations[routeKey{route.Method, route.Path}]; !ok {
			return nil, fmt.Errorf("route %s %s is not in the OpenAPI document", route.Method, route.Path)
		}
	}
	return router, nil
}

// newIPExtractor believes X-Forwarded-For only from trustedProxies. Echo trusts private ranges
// unless told otherwise.
func newIPExtractor(trustedProxies []config.AddressRange) echo.IPExtractor {
	options := []echo.TrustOption{echo.TrustLoopback(false), echo.TrustLinkLocal(false), echo.TrustPrivateNet(false)}
	for _, proxy := range trustedProxies {
		options = append(options, echo.TrustIPRange(proxy.IPNet))
	}
	return echo.ExtractIPFromXFFHeader(options...)
}

func setResponseHeaders(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		header := c.Response().Header()
		header.Set(echo.HeaderCacheControl, "no-store")
		header.Set(echo.HeaderXContentTypeOptions, "nosniff")
		return next(c)
	}
}

// logRequest writes one line per request. It logs the route pattern and never the URL, headers or
// body, which hold credentials and personal data.
func (s *Server) logRequest(next echo.HandlerFunc) echo.HandlerFunc {
	return func(c echo.Context) error {
		start := time.Now()
		err := next(c)
		// An error after the response has begun has no status of its own.
		isInterrupted := err != nil && c.Response().Committed
		if err != nil {
			c.Error(err)
		}

		ctx, status, level := c.Request().Context(), c.Response().Status, slog.LevelInfo
		attributes := []slog.Attr{
			slog.String("method", c.Request().Method),
			slog.String("route", c.Path()),
			slog.Int("status", status),
			slog.Int64("durationMs", time.Since(start).Milliseconds()),
		}
		if caller := getCaller(ctx); caller.Kind != "" {
			attributes = append(attributes, slog.String("caller", string(caller.Kind)), slog.String("orgId", caller.OrgID.String()))
		}
		if err != nil {
			attributes = append(attributes, slog.String("code", toAppError(err).Code))
			if (status >= http.StatusInternalServerError || isInterrupted) && ctx.Err() == nil {
				level = slog.LevelError
				attributes = append(attributes, slog.String("error", err.Error()))
			}
		}
		s.Logger.LogAttrs(ctx, level, "request", attributes...)

		if isInterrupted {
			// Dropping the connection keeps a client from taking a partial body for a whole one.
			panic(http.ErrAbortHandler)
		}
		return nil
	}
}
