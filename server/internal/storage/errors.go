package storage

import (
	"context"
	"database/sql/driver"
	"errors"
	"io"
	"net"
	"slices"

	"github.com/jackc/pgx/v5/pgconn"
	"gorm.io/gorm"
)

var (
	// ErrNotFound means that no row matches.
	ErrNotFound = gorm.ErrRecordNotFound
	// ErrDuplicateKey means that a row with the same unique key exists.
	ErrDuplicateKey = gorm.ErrDuplicatedKey
	// ErrAccountDeleted means that the account of a new row was deleted concurrently.
	ErrAccountDeleted = gorm.ErrForeignKeyViolated
)

// The SQLSTATE classes of connection exception, insufficient resources and operator intervention.
var unavailableErrorClasses = []string{"08", "53", "57"}

// IsUnavailable reports whether err means that the database is unreachable, restarting or overloaded.
func IsUnavailable(err error) bool {
	if _, isConnectError := errors.AsType[*pgconn.ConnectError](err); isConnectError {
		return true
	}
	if postgresError, isPostgresError := errors.AsType[*pgconn.PgError](err); isPostgresError {
		return slices.Contains(unavailableErrorClasses, postgresError.Code[:2])
	}
	_, isNetworkError := errors.AsType[*net.OpError](err)
	return isNetworkError ||
		errors.Is(err, context.DeadlineExceeded) ||
		errors.Is(err, driver.ErrBadConn) ||
		errors.Is(err, pgconn.ErrConnClosed) ||
		errors.Is(err, io.ErrUnexpectedEOF)
}

// requireAffectedRow returns the statement's error, or ErrNotFound when it changed no row.
func requireAffectedRow(result *gorm.DB) error {
	if result.Error == nil && result.RowsAffected == 0 {
		return ErrNotFound
	}
	return result.Error
}
