// Package apperror defines the failures that a client is told about.
// Package api maps each Code to an HTTP status; any other error is an internal one.
package apperror

import (
	"errors"
	"fmt"
	"time"
)

// Code is the machine-readable class of an Error.
type Code string

// The values of ErrorCode in openapi.yaml.
const (
	CodeInvalid        Code = "invalid_request"
	CodeUnauthorized   Code = "unauthorized"
	CodeLimitReached   Code = "limit_reached"
	CodeNotFound       Code = "not_found"
	CodeConflict       Code = "conflict"
	CodeTooLarge       Code = "too_large"
	CodeUnsupported    Code = "unsupported_file"
	CodeRateLimited    Code = "rate_limited"
	CodeUnavailable    Code = "unavailable"
	CodeInvalidCode    Code = "invalid_code"
	CodeInvalidReceipt Code = "invalid_receipt"
	CodeCursorReset    Code = "cursor_reset"
	CodeDeleted        Code = "deleted"
	CodeInternal       Code = "internal"
	CodeStorageFull    Code = "storage_full"
)

// Error is a failure whose Message is safe to send to the client.
type Error struct {
	Code    Code
	Message string
	// Limit names the plan limit of a CodeLimitReached error.
	Limit string
	// RetryAfter is the wait that a CodeRateLimited error asks for.
	RetryAfter time.Duration
	// IsAccountDeleted marks a CodeUnauthorized error after which a device removes its copy of the account.
	IsAccountDeleted bool
}

func (e *Error) Error() string {
	return e.Message
}

// New returns an Error with a formatted message.
func New(code Code, format string, args ...any) error {
	return &Error{Code: code, Message: fmt.Sprintf(format, args...)}
}

// HasCode reports whether err wraps an Error with the code.
func HasCode(err error, code Code) bool {
	appError, ok := errors.AsType[*Error](err)
	return ok && appError.Code == code
}

// Invalid reports input that can never succeed.
func Invalid(format string, args ...any) error {
	return New(CodeInvalid, format, args...)
}

// Unauthorized reports a missing, expired or revoked credential.
func Unauthorized(format string, args ...any) error {
	return New(CodeUnauthorized, format, args...)
}

// AccountDeleted reports a token whose account has been deleted.
func AccountDeleted() error {
	return &Error{Code: CodeUnauthorized, Message: "the account has been deleted", IsAccountDeleted: true}
}

// NotFound reports that the user has no such record.
func NotFound(recordType string) error {
	return New(CodeNotFound, "%s not found", recordType)
}

// Deleted reports a write to a record that has been deleted.
func Deleted(recordType string) error {
	return New(CodeDeleted, "%s has been deleted", recordType)
}

// Conflict reports a request that the record's current state does not allow.
func Conflict(format string, args ...any) error {
	return New(CodeConflict, format, args...)
}

// TooLarge reports input past a size limit.
func TooLarge(format string, args ...any) error {
	return New(CodeTooLarge, format, args...)
}

// Unsupported reports a file of a type that the server does not read.
func Unsupported(format string, args ...any) error {
	return New(CodeUnsupported, format, args...)
}

// Unavailable reports that a service needed for the request is down or not configured.
func Unavailable(format string, args ...any) error {
	return New(CodeUnavailable, format, args...)
}

// StorageFull reports that the storage directory has no space left.
func StorageFull() error {
	return New(CodeStorageFull, "the server has no storage space left")
}

// LimitReached reports that the user's plan does not allow the action.
func LimitReached(limit, message string) error {
	return &Error{Code: CodeLimitReached, Message: message, Limit: limit}
}

// RateLimited reports too many requests, and when to retry.
func RateLimited(retryAfter time.Duration, message string) error {
	return &Error{Code: CodeRateLimited, Message: message, RetryAfter: retryAfter}
}
