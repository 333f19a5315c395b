package httpapi

import (
	"context"
	"net/http"
	"net/netip"
	"strings"

	"github.com/labstack/echo/v4"

	"daymark/server/internal/access"
	"daymark/server/internal/apperror"
)

// ipv6SubscriberBits is the prefix length that one subscriber usually controls.
const ipv6SubscriberBits = 64

type requestInfoKey struct{}

type requestInfo struct {
	caller        access.Caller
	clientAddress string
}

// getCaller returns the authenticated caller, or the zero value in a public operation.
func getCaller(ctx context.Context) access.Caller {
	info, _ := ctx.Value(requestInfoKey{}).(requestInfo)
	return info.caller
}

// getClientAddress returns the client's key for rate limits: its IPv4 address or IPv6 prefix.
func getClientAddress(ctx context.Context) string {
	info, _ := ctx.Value(requestInfoKey{}).(requestInfo)
	address, err := netip.ParseAddr(info.clientAddress)
	if err != nil || address.Unmap().Is4() {
		return info.clientAddress
	}
	return netip.PrefixFrom(address, ipv6SubscriberBits).Masked().String()
}

// enforceOperationRules applies an operation's security rule and body limit before the body is read.
func (s *Server) enforceOperationRules(operations map[routeKey]operation) echo.MiddlewareFunc {
	return func(next echo.HandlerFunc) echo.HandlerFunc {
		return func(c echo.Context) error {
			request := c.Request()
			operation, ok := operations[routeKey{request.Method, c.Path()}]
			if !ok {
				return apperror.NewNotFound("operation")
			}
			caller, err := s.authorizeRequest(request, operation)
			if err != nil {
				return err
			}
			request = request.WithContext(context.WithValue(request.Context(), requestInfoKey{}, requestInfo{caller, c.RealIP()}))
			c.SetRequest(request)

			if request.ContentLength > operation.BodyLimitBytes {
				return &http.MaxBytesError{Limit: operation.BodyLimitBytes}
			}
			request.Body = http.MaxBytesReader(c.Response().Writer, request.Body, operation.BodyLimitBytes)
			return next(c)
		}
	}
}

func (s *Server) authorizeRequest(request *http.Request, operation operation) (access.Caller, error) {
	if len(operation.Security) == 0 {
		return access.Caller{}, nil
	}
	scheme, token, _ := strings.Cut(request.Header.Get(echo.HeaderAuthorization), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return access.Caller{}, apperror.ErrUnauthenticated
	}
	authenticate := s.authenticateToken
	if operation.AllowInactiveStation && strings.HasPrefix(token, access.StationTokenPrefix) {
		authenticate = s.Devices.AuthenticateUnlessRevoked
	}
	caller, err := authenticate(request.Context(), token)
	if err != nil {
		return access.Caller{}, err
	}
	if !operation.allowsCaller(caller.Kind) {
		return access.Caller{}, apperror.ErrForbidden
	}
	return caller, nil
}

func (s *Server) authenticateToken(ctx context.Context, token string) (access.Caller, error) {
	for prefix, authenticate := range s.TokenAuthenticators {
		if strings.HasPrefix(token, prefix) {
			return authenticate(ctx, token)
		}
	}
	return s.Auth.Authenticate(ctx, token)
}
