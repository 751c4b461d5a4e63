package storage

import (
	"context"
	"time"

	"github.com/google/uuid"
)

// Session is a row of sessions. A token is valid only while its row exists.
type Session struct {
	ID        uuid.UUID
	AccountID uuid.UUID
	ExpiresAt time.Time
}

// CreateSession inserts a session if the account still has passwordHash, and returns ErrNotFound
// otherwise. The row lock stops a login with the old password from outliving a concurrent reset.
func (s *Store) CreateSession(ctx context.Context, session Session, passwordHash string) error {
	return requireAffectedRow(s.db.WithContext(ctx).Exec(`
		INSERT INTO sessions (id, account_id, expires_at)
		SELECT ?, id, ? FROM accounts WHERE id = ? AND password_hash = ? FOR SHARE`,
		session.ID, session.ExpiresAt, session.AccountID, passwordHash,
	))
}

// GetSession returns a session, or ErrNotFound.
func (s *Store) GetSession(ctx context.Context, sessionID uuid.UUID) (Session, error) {
	var session Session
	err := s.db.WithContext(ctx).Take(&session, "id = ?", sessionID).Error
	return session, err
}

// DeleteSession deletes a session if it exists.
func (s *Store) DeleteSession(ctx context.Context, sessionID uuid.UUID) error {
	return s.db.WithContext(ctx).Delete(&Session{}, "id = ?", sessionID).Error
}
