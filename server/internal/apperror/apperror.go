// Package apperror defines the errors whose code and detail are sent to clients. Any other error
// is only logged.
package apperror

import (
	"fmt"
	"net/http"
	"time"

	"roundmark/server/internal/api"
)

// Error is a failure that the client can act on.
type Error struct {
	Status      int
	Code        string
	Detail      string
	FieldErrors []api.FieldError
	RetryAfter  time.Duration
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Detail
}

// New returns an Error with an HTTP status that has no constructor of its own.
func New(status int, code, format string, args ...any) *Error {
	return &Error{Status: status, Code: code, Detail: fmt.Sprintf(format, args...)}
}

// NewValidationError reports invalid input.
func NewValidationError(code, format string, args ...any) *Error {
	return New(http.StatusBadRequest, code, format, args...)
}

// NewFieldError reports an invalid value at the dotted path in the request body.
func NewFieldError(path, code, format string, args ...any) *Error {
	err := NewValidationError(code, format, args...)
	err.FieldErrors = []api.FieldError{{Path: path, Code: code}}
	return err
}

// NewUnauthenticatedError reports a missing, invalid or expired credential.
func NewUnauthenticatedError(code, format string, args ...any) *Error {
	return New(http.StatusUnauthorized, code, format, args...)
}

// NewForbiddenError reports that the caller lacks access.
func NewForbiddenError(code, format string, args ...any) *Error {
	return New(http.StatusForbidden, code, format, args...)
}

// NewNotFoundError reports an unknown ID.
func NewNotFoundError(code, format string, args ...any) *Error {
	return New(http.StatusNotFound, code, format, args...)
}

// NewConflictError reports that the record's current state does not allow the request.
func NewConflictError(code, format string, args ...any) *Error {
	return New(http.StatusConflict, code, format, args...)
}

// NewRateLimitError reports that the caller must wait for retryAfter.
func NewRateLimitError(retryAfter time.Duration, format string, args ...any) *Error {
	err := New(http.StatusTooManyRequests, "rate_limited", format, args...)
	err.RetryAfter = retryAfter
	return err
}
