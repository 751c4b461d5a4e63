package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
	"bolbol/server/internal/storage"
)

const (
	resetCodeLifetime    = 10 * time.Minute
	maxResetAttemptCount = 5
)

var errInvalidResetCode = apierror.New(model.ErrorCodeInvalidResetCode,
	"code is incorrect, expired, used, or has had %d attempts", maxResetAttemptCount)

// RequestPasswordReset mails a new code if the email has an account. The result is the same if not.
func (s *Service) RequestPasswordReset(ctx context.Context, request model.PasswordResetRequest) error {
	email, err := normalizeEmail(request.Email)
	if err != nil {
		return err
	}
	for _, limit := range resetMailLimits {
		if err := s.consumeLimit(ctx, limit, email); err != nil {
			return err
		}
	}
	account, err := s.options.Store.GetAccountByEmail(ctx, email)
	if err != nil {
		return replaceError(err, storage.ErrNotFound, nil)
	}
	code, err := generateResetCode()
	if err != nil {
		return err
	}
	err = s.options.Store.ReplaceResetCode(ctx, storage.ResetCode{
		AccountID: account.ID,
		CodeHash:  s.hashResetCode(account.ID, code),
		ExpiresAt: s.options.Now().Add(resetCodeLifetime),
	})
	if err != nil {
		return replaceError(err, storage.ErrAccountDeleted, nil)
	}
	s.options.Mail.SendResetCode(email, code, resetCodeLifetime)
	return nil
}

// ConfirmPasswordReset sets a new password, revokes every session and lifts the failed login limit.
func (s *Service) ConfirmPasswordReset(ctx context.Context, request model.PasswordResetConfirmation) error {
	email, err := validateCredentials(request.Email, request.Password)
	if err != nil {
		return err
	}
	storedCode, err := s.options.Store.ConsumeResetAttempt(ctx, email, maxResetAttemptCount, s.options.Now())
	if err != nil {
		return replaceError(err, storage.ErrNotFound, errInvalidResetCode)
	}
	code := strings.Join(strings.Fields(request.Code), "")
	if !hmac.Equal(storedCode.CodeHash, s.hashResetCode(storedCode.AccountID, code)) {
		return errInvalidResetCode
	}
	passwordHash, err := s.hashPassword(request.Password)
	if err != nil {
		return err
	}
	if err := s.options.Store.DeleteRateCounter(ctx, s.hashEmail(email), failedLoginLimit.name); err != nil {
		return err
	}
	err = s.options.Store.RedeemResetCode(ctx, storedCode, passwordHash)
	return replaceError(err, storage.ErrNotFound, errInvalidResetCode)
}

// generateResetCode returns 8 uniformly random digits.
func generateResetCode() (string, error) {
	number, err := rand.Int(rand.Reader, big.NewInt(100_000_000))
	if err != nil {
		return "", err
	}
	return fmt.Sprintf("%08d", number), nil
}

func (s *Service) hashResetCode(accountID uuid.UUID, code string) []byte {
	return s.computeHMAC("reset code", accountID.String()+code)
}
