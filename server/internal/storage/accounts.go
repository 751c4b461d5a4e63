package storage

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
)

// Account is a row of accounts.
type Account struct {
	ID           uuid.UUID
	Email        string
	PasswordHash string
	CreatedAt    time.Time
}

// CreateAccount inserts an account with its first session. It returns ErrDuplicateKey when an
// account has the same email.
func (s *Store) CreateAccount(ctx context.Context, account Account, session Session) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Create(&account).Error; err != nil {
			return err
		}
		return tx.Create(&session).Error
	})
}

// GetAccountByEmail returns the account with a normalized email, or ErrNotFound.
func (s *Store) GetAccountByEmail(ctx context.Context, email string) (Account, error) {
	var account Account
	err := s.db.WithContext(ctx).Take(&account, "email = ?", email).Error
	return account, err
}

// GetAccountByID returns an account, or ErrNotFound.
func (s *Store) GetAccountByID(ctx context.Context, accountID uuid.UUID) (Account, error) {
	var account Account
	err := s.db.WithContext(ctx).Take(&account, "id = ?", accountID).Error
	return account, err
}

// DeleteAccount deletes an account, the rows that reference it, and the counters of emailHash.
func (s *Store) DeleteAccount(ctx context.Context, accountID uuid.UUID, emailHash []byte) error {
	return s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if err := tx.Delete(&Account{}, "id = ?", accountID).Error; err != nil {
			return err
		}
		return tx.Delete(&RateCounter{}, "email_hash = ?", emailHash).Error
	})
}
