// Package apperror defines the one error type that may reach a client.
//
// A feature declares its errors as package variables:
//
//	var ErrAlreadyMarked = apperror.New(apperror.Conflict, "already_marked", "Already marked")
//
// Any other error is logged and answered with a generic 500.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Kind classifies an error. The HTTP layer maps each kind to one status.
type Kind int

// The kinds of error.
const (
	Internal Kind = iota
	Malformed
	Unauthenticated
	Forbidden
	NotFound
	Conflict
	TooLarge
	Invalid
	RateLimited
	Unavailable
)

// Error is an error whose code and message are safe to send to a client.
type Error struct {
	Kind Kind
	// Code is a stable snake_case identifier that the app translates.
	Code    string
	Message string
	// Fields maps the name of each rejected request field to the reason.
	Fields map[string]string
	// Violations holds the rule that a field in Fields broke, where a Rule describes it.
	Violations map[string]Violation
	// RetryAfter becomes the Retry-After header when it is positive.
	RetryAfter time.Duration
}

// Errors that every feature shares. Compare with errors.Is, which matches by code.
var (
	ErrUnauthenticated = New(Unauthenticated, "unauthenticated", "The credential is missing, invalid or expired")
	ErrForbidden       = New(Forbidden, "forbidden", "The credential does not permit this operation")
	ErrNotFound        = New(NotFound, "not_found", "The resource was not found")
	ErrAlreadyDecided  = New(Conflict, "already_decided", "The request has already been approved or rejected")
	ErrValidation      = New(Invalid, "validation_failed", "The request is invalid")
	ErrRateLimited     = New(RateLimited, "rate_limited", "Too many requests")
	ErrUnavailable     = &Error{Kind: Unavailable, Code: "unavailable", Message: "The service is temporarily unavailable", RetryAfter: 5 * time.Second}
)

// New returns an error with a stable code and a client-safe message.
func New(kind Kind, code, message string) *Error {
	return &Error{Kind: kind, Code: code, Message: message}
}

// NewNotFound returns ErrNotFound with a message that names the resource, such as "site".
func NewNotFound(resource string) *Error {
	return ErrNotFound.WithMessage("The %s was not found", resource)
}

// NewInvalidField returns ErrValidation for one field. The reason reads as a continuation of the
// field's name, such as "must be an IANA time zone". Add WithRule when a form can cause the error.
func NewInvalidField(field, reason string) *Error {
	return ErrValidation.WithMessage("%s %s", field, reason).WithField(field, reason)
}

// WithMessage returns a copy of the error with a formatted message.
func (e *Error) WithMessage(format string, args ...any) *Error {
	copied := *e
	copied.Message = fmt.Sprintf(format, args...)
	return &copied
}

// WithField returns a copy of the error that names one rejected field.
func (e *Error) WithField(field, reason string) *Error {
	copied := *e
	copied.Fields = map[string]string{field: reason}
	return &copied
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// Is reports whether target is an *Error with the same code.
func (e *Error) Is(target error) bool {
	var other *Error
	return errors.As(target, &other) && other.Code == e.Code
}
