// Package storage keeps accounts, sessions, reset codes, rate counters and backups in PostgreSQL.
package storage

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"net"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/stdlib"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"
)

const (
	maxConnectionCount = 10
	connectionIdleTime = 5 * time.Minute
	connectTimeout     = 5 * time.Second
)

// Store is a connection pool with the server's queries. It is safe for concurrent use.
type Store struct {
	db   *gorm.DB
	pool *sql.DB
}

// Open connects to the PostgreSQL database at databaseURL.
func Open(ctx context.Context, databaseURL string) (*Store, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("DATABASE_URL is invalid, expected postgres://user:password@host:port/database")
	}
	if connectionConfig.ConnectTimeout == 0 {
		connectionConfig.ConnectTimeout = connectTimeout
	}
	pool := stdlib.OpenDB(*connectionConfig)
	pool.SetMaxOpenConns(maxConnectionCount)
	pool.SetMaxIdleConns(maxConnectionCount)
	pool.SetConnMaxIdleTime(connectionIdleTime)

	if err := pool.PingContext(ctx); err != nil {
		address := net.JoinHostPort(connectionConfig.Host, strconv.Itoa(int(connectionConfig.Port)))
		return nil, errors.Join(
			fmt.Errorf("cannot connect to PostgreSQL at %s: start it, or correct DATABASE_URL", address),
			err,
			pool.Close(),
		)
	}
	db, err := gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{
		// GORM's logger prints query parameters, which include emails and snapshots.
		Logger:                 logger.Discard,
		TranslateError:         true,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, errors.Join(fmt.Errorf("initialize GORM: %w", err), pool.Close())
	}
	return &Store{db: db, pool: pool}, nil
}

// Close closes the connection pool.
func (s *Store) Close() error {
	return s.pool.Close()
}

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error {
	return s.pool.PingContext(ctx)
}

// DeleteExpiredRows deletes the sessions, reset codes and rate counters that expired by now.
func (s *Store) DeleteExpiredRows(ctx context.Context, now time.Time) error {
	for _, table := range []any{&Session{}, &ResetCode{}, &RateCounter{}} {
		if err := s.db.WithContext(ctx).Delete(table, "expires_at <= ?", now).Error; err != nil {
			return err
		}
	}
	return nil
}
