// Package auth implements registration, login, session tokens, password reset and account deletion.
package auth

import (
	"context"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"time"

	"github.com/google/uuid"
	"golang.org/x/crypto/bcrypt"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
	"bolbol/server/internal/mail"
	"bolbol/server/internal/storage"
)

// ProductionBcryptCost is the work factor of stored password hashes.
const ProductionBcryptCost = 12

var (
	errEmailTaken         = apierror.New(model.ErrorCodeEmailTaken, "an account with this email exists")
	errInvalidCredentials = apierror.New(model.ErrorCodeInvalidCredentials, "email or password is incorrect")
)

// Options holds the dependencies of a Service. Every field is required.
type Options struct {
	Store      *storage.Store
	Mail       *mail.Sender
	Secret     []byte
	BcryptCost int
	Now        func() time.Time
}

// Service applies the account rules. It is safe for concurrent use.
type Service struct {
	options Options
	// dummyPasswordHash makes a login with an unknown email take as long as one with a known email.
	dummyPasswordHash string
}

// NewService returns a Service.
func NewService(options Options) (*Service, error) {
	service := &Service{options: options}
	var err error
	service.dummyPasswordHash, err = service.hashPassword(rand.Text())
	return service, err
}

// Register creates an account and its first session.
func (s *Service) Register(ctx context.Context, credentials model.Credentials) (model.Session, error) {
	email, err := validateCredentials(credentials.Email, credentials.Password)
	if err != nil {
		return model.Session{}, err
	}
	passwordHash, err := s.hashPassword(credentials.Password)
	if err != nil {
		return model.Session{}, err
	}
	account := storage.Account{ID: uuid.New(), Email: email, PasswordHash: passwordHash, CreatedAt: s.options.Now()}
	session := s.buildSession(account)
	err = s.options.Store.CreateAccount(ctx, account, session)
	if err != nil {
		return model.Session{}, replaceError(err, storage.ErrDuplicateKey, errEmailTaken)
	}
	return s.issueToken(account, session)
}

// Login creates a session for the account that has these credentials.
func (s *Service) Login(ctx context.Context, credentials model.Credentials) (model.Session, error) {
	email, err := validateCredentials(credentials.Email, credentials.Password)
	if err != nil {
		return model.Session{}, err
	}
	// Each login counts as failed until it succeeds, so that concurrent guesses cannot pass the limit.
	if err := s.consumeLimit(ctx, failedLoginLimit, email); err != nil {
		return model.Session{}, err
	}
	account, err := s.verifyPassword(ctx, email, credentials.Password)
	if err != nil {
		return model.Session{}, err
	}
	if err := s.options.Store.DecrementRateCounter(ctx, s.hashEmail(email), failedLoginLimit.name); err != nil {
		return model.Session{}, err
	}
	session := s.buildSession(account)
	if err := s.options.Store.CreateSession(ctx, session, account.PasswordHash); err != nil {
		return model.Session{}, replaceError(err, storage.ErrNotFound, errInvalidCredentials)
	}
	return s.issueToken(account, session)
}

// DeleteAccount deletes an account and every row that belongs to it.
func (s *Service) DeleteAccount(ctx context.Context, accountID uuid.UUID) error {
	account, err := s.options.Store.GetAccountByID(ctx, accountID)
	if err != nil {
		return replaceError(err, storage.ErrNotFound, ErrUnauthorized)
	}
	return s.options.Store.DeleteAccount(ctx, account.ID, s.hashEmail(account.Email))
}

func (s *Service) verifyPassword(ctx context.Context, email, password string) (storage.Account, error) {
	account, err := s.options.Store.GetAccountByEmail(ctx, email)
	if errors.Is(err, storage.ErrNotFound) {
		account.PasswordHash = s.dummyPasswordHash
	} else if err != nil {
		return storage.Account{}, err
	}
	err = bcrypt.CompareHashAndPassword([]byte(account.PasswordHash), []byte(password))
	return account, replaceError(err, bcrypt.ErrMismatchedHashAndPassword, errInvalidCredentials)
}

func (s *Service) hashPassword(password string) (string, error) {
	passwordHash, err := bcrypt.GenerateFromPassword([]byte(password), s.options.BcryptCost)
	return string(passwordHash), err
}

// computeHMAC hashes a value that is too guessable for an unkeyed hash. The purpose keeps the
// hashes of different kinds of value apart.
func (s *Service) computeHMAC(purpose, value string) []byte {
	mac := hmac.New(sha256.New, s.options.Secret)
	mac.Write([]byte(purpose + "\x00" + value))
	return mac.Sum(nil)
}

// replaceError returns replacement when err matches target, and err otherwise.
func replaceError(err, target, replacement error) error {
	if errors.Is(err, target) {
		return replacement
	}
	return err
}
