// Package problem defines the errors that a caller of the API can act on.
package problem

import (
	"fmt"

	"avens/server/internal/openapi"
)

// Error carries a stable code. Detail is sent to the caller, and logged when the status is 5xx.
type Error struct {
	Code   openapi.ErrorCode
	Detail string
}

// New returns an *Error whose detail is formatted as by fmt.Sprintf.
func New(code openapi.ErrorCode, format string, arguments ...any) error {
	return &Error{Code: code, Detail: fmt.Sprintf(format, arguments...)}
}

func (e *Error) Error() string {
	return fmt.Sprintf("%s: %s", e.Code, e.Detail)
}
