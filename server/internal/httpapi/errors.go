package httpapi

import (
	"errors"
	"fmt"
	"math"
	"net/http"
	"regexp"
	"strconv"

	"github.com/labstack/echo/v4"

	"daymark/server/internal/apperror"
	"daymark/server/internal/database"
	"daymark/server/internal/httpapi/gen"
)

var statusByKind = map[apperror.Kind]int{
	apperror.Malformed:       http.StatusBadRequest,
	apperror.Unauthenticated: http.StatusUnauthorized,
	apperror.Forbidden:       http.StatusForbidden,
	apperror.NotFound:        http.StatusNotFound,
	apperror.Conflict:        http.StatusConflict,
	apperror.TooLarge:        http.StatusRequestEntityTooLarge,
	apperror.Invalid:         http.StatusUnprocessableEntity,
	apperror.RateLimited:     http.StatusTooManyRequests,
	apperror.Internal:        http.StatusInternalServerError,
	apperror.Unavailable:     http.StatusServiceUnavailable,
}

var (
	errMalformedRequest = apperror.New(apperror.Malformed, "malformed_request", "The request is malformed")
	errBodyTooLarge     = apperror.New(apperror.TooLarge, "body_too_large", "The request body is too large")
	errInternal         = apperror.New(apperror.Internal, "internal_error", "An internal error occurred")
)

// parameterErrorPattern matches the generated router's message for a parameter it cannot parse.
var parameterErrorPattern = regexp.MustCompile(`^Invalid format for parameter (\w+)`)

func writeError(err error, c echo.Context) {
	if c.Response().Committed {
		return
	}
	appError := toAppError(err)
	body := gen.Error{Code: appError.Code, Message: appError.Message}
	if len(appError.Fields) > 0 {
		body.Fields = &appError.Fields
	}
	if len(appError.Violations) > 0 {
		body.Violations = new(toViolations(appError.Violations))
	}
	header := c.Response().Header()
	if appError.RetryAfter > 0 {
		header.Set(echo.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(appError.RetryAfter.Seconds()))))
	}
	if appError.Kind == apperror.Unauthenticated {
		header.Set(echo.HeaderWWWAuthenticate, "Bearer")
	}
	header.Set(echo.HeaderContentType, echo.MIMEApplicationJSON)
	_ = c.JSON(statusByKind[appError.Kind], body) // A write fails only when the client has gone.
}

func toViolations(violations map[string]apperror.Violation) map[string]gen.Violation {
	converted := make(map[string]gen.Violation, len(violations))
	for field, violation := range violations {
		converted[field] = gen.Violation{Rule: gen.ViolationRule(violation.Rule), Limit: violation.Limit}
	}
	return converted
}

func toAppError(err error) *apperror.Error {
	if appError, ok := errors.AsType[*apperror.Error](err); ok {
		return appError
	}
	if sizeError, ok := errors.AsType[*http.MaxBytesError](err); ok {
		reason := fmt.Sprintf("must be at most %d KB", sizeError.Limit>>10)
		return errBodyTooLarge.WithMessage("The request body %s", reason).WithField("body", reason)
	}
	if httpError, ok := errors.AsType[*echo.HTTPError](err); ok && httpError.Code == http.StatusBadRequest {
		if match := parameterErrorPattern.FindStringSubmatch(fmt.Sprint(httpError.Message)); match != nil {
			return apperror.NewInvalidField(match[1], "is missing or has an invalid format")
		}
		return errMalformedRequest
	}
	if errors.Is(err, http.ErrNotMultipart) || errors.Is(err, http.ErrMissingBoundary) {
		return errMalformedRequest.WithMessage("The request body must be multipart/form-data")
	}
	if database.IsTransient(err) {
		return apperror.ErrUnavailable
	}
	return errInternal
}

// toReadError classifies a failure to read the request body, which is the client's fault.
func toReadError(err error) error {
	if _, ok := errors.AsType[*http.MaxBytesError](err); ok {
		return err
	}
	return errMalformedRequest.WithMessage("The request body is incomplete or malformed")
}
