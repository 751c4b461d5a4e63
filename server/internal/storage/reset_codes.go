package storage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// ResetCode is a row of reset_codes. An account has at most one.
type ResetCode struct {
	AccountID    uuid.UUID `gorm:"primaryKey"`
	CodeHash     []byte
	AttemptCount int
	ExpiresAt    time.Time
}

// ReplaceResetCode stores a code in place of the account's previous one.
func (s *Store) ReplaceResetCode(ctx context.Context, code ResetCode) error {
	return s.db.WithContext(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&code).Error
}

// ConsumeResetAttempt atomically counts one attempt and returns the code of the email's account.
// It returns ErrNotFound when the code is absent, expired or has had maxAttemptCount attempts.
func (s *Store) ConsumeResetAttempt(ctx context.Context, email string, maxAttemptCount int, now time.Time) (ResetCode, error) {
	var code ResetCode
	err := requireAffectedRow(s.db.WithContext(ctx).Model(&code).Clauses(clause.Returning{}).
		Where("account_id = (SELECT id FROM accounts WHERE email = ?)", email).
		Where("attempt_count < ? AND expires_at > ?", maxAttemptCount, now).
		Update("attempt_count", gorm.Expr("attempt_count + 1")))
	return code, err
}

// RedeemResetCode sets the account's password, and deletes the code and the account's sessions.
// It changes nothing and returns ErrNotFound when the code was redeemed or replaced concurrently.
func (s *Store) RedeemResetCode(ctx context.Context, code ResetCode, passwordHash string) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// Locking the account first, as DeleteAccount does, prevents a deadlock with it.
		if err := tx.Model(&Account{ID: code.AccountID}).Update("password_hash", passwordHash).Error; err != nil {
			return err
		}
		deletion := tx.Delete(&ResetCode{}, "account_id = ? AND code_hash = ?", code.AccountID, code.CodeHash)
		if err := requireAffectedRow(deletion); err != nil {
			return err
		}
		return tx.Delete(&Session{}, "account_id = ?", code.AccountID).Error
	})
}
