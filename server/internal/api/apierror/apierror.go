// Package apierror defines the error type whose code and message reach API clients.
package apierror

import (
	"fmt"
	"time"

	"bolbol/server/internal/api/model"
)

// Error is a failure that is safe to report to a client. Any other error is reported as internal.
type Error struct {
	Code    model.ErrorCode
	Message string
	// RetryAfter is the value of the Retry-After header, or zero for no header.
	RetryAfter time.Duration
}

// New returns an Error with a formatted message.
func New(code model.ErrorCode, format string, args ...any) *Error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// WithRetryAfter returns a copy of the error that tells the client when to retry.
func (e *Error) WithRetryAfter(delay time.Duration) *Error {
	return &Error{Code: e.Code, Message: e.Message, RetryAfter: delay}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Message)
}
