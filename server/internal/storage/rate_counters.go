package storage

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// RateCounter is a row of rate_counters: the requests of one email in one limit's current window.
type RateCounter struct {
	EmailHash    []byte
	LimitName    string
	RequestCount int
	ExpiresAt    time.Time
}

// IncrementRateCounter atomically counts one request and returns the counter. It starts a new
// window when the counter is absent or expired.
func (s *Store) IncrementRateCounter(
	ctx context.Context, emailHash []byte, limitName string, window time.Duration, now time.Time,
) (RateCounter, error) {
	var counter RateCounter
	err := s.db.WithContext(ctx).Raw(`
		INSERT INTO rate_counters AS stored (limit_name, email_hash, request_count, expires_at)
		VALUES (@limitName, @emailHash, 1, @expiresAt)
		ON CONFLICT (email_hash, limit_name) DO UPDATE SET
			request_count = CASE WHEN stored.expires_at > @now THEN stored.request_count + 1 ELSE 1 END,
			expires_at = CASE WHEN stored.expires_at > @now THEN stored.expires_at ELSE excluded.expires_at END
		RETURNING *`,
		map[string]any{"emailHash": emailHash, "limitName": limitName, "expiresAt": now.Add(window), "now": now},
	).Take(&counter).Error
	return counter, err
}

// DecrementRateCounter removes one request from a counter.
func (s *Store) DecrementRateCounter(ctx context.Context, emailHash []byte, limitName string) error {
	return s.db.WithContext(ctx).Model(&RateCounter{}).
		Where("email_hash = ? AND limit_name = ? AND request_count > 0", emailHash, limitName).
		Update("request_count", gorm.Expr("request_count - 1")).Error
}

// DeleteRateCounter deletes a counter if it exists.
func (s *Store) DeleteRateCounter(ctx context.Context, emailHash []byte, limitName string) error {
	return s.db.WithContext(ctx).Delete(&RateCounter{}, "email_hash = ? AND limit_name = ?", emailHash, limitName).Error
}
