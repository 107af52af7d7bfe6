package database

import (
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"strings"

	"github.com/jackc/pgx/v5/pgconn"
)

var (
	// ErrUserNotFound is returned by Write when the user has no row.
	ErrUserNotFound = errors.New("user not found")
	// ErrNoChange, returned by a Write callback, rolls back and makes Write return nil.
	ErrNoChange = errors.New("no change")
)

// IsInvalidValue reports whether PostgreSQL rejected a value, such as a date out of its range.
func IsInvalidValue(err error) bool {
	return strings.HasPrefix(getSQLState(err), "22")
}

// IsUnavailable reports whether err is a connection failure, a shutdown or a lack of resources.
func IsUnavailable(err error) bool {
	if state := getSQLState(err); state != "" {
		return strings.HasPrefix(state, "08") || strings.HasPrefix(state, "53") || strings.HasPrefix(state, "57")
	}
	_, isConnectError := errors.AsType[*pgconn.ConnectError](err)
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isConnectError || isNetworkError || errors.Is(err, driver.ErrBadConn) || errors.Is(err, io.ErrUnexpectedEOF)
}

func getSQLState(err error) string {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok {
		return pgError.Code
	}
	return ""
}
