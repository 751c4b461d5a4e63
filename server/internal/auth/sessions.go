package auth

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
	"bolbol/server/internal/storage"
)

const sessionLifetime = 180 * 24 * time.Hour

// ErrUnauthorized means that a request has no valid session.
var ErrUnauthorized = apierror.New(model.ErrorCodeUnauthorized, "Bearer token is missing, invalid, expired or revoked")

// Authenticate returns the session of a token, or ErrUnauthorized.
func (s *Service) Authenticate(ctx context.Context, token string) (storage.Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.options.Secret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.options.Now),
	)
	if err != nil {
		return storage.Session{}, ErrUnauthorized
	}
	sessionID, err := uuid.Parse(claims.ID)
	if err != nil {
		return storage.Session{}, ErrUnauthorized
	}
	session, err := s.options.Store.GetSession(ctx, sessionID)
	return session, replaceError(err, storage.ErrNotFound, ErrUnauthorized)
}

// Logout revokes the token of one session.
func (s *Service) Logout(ctx context.Context, sessionID uuid.UUID) error {
	return s.options.Store.DeleteSession(ctx, sessionID)
}

func (s *Service) buildSession(account storage.Account) storage.Session {
	return storage.Session{ID: uuid.New(), AccountID: account.ID, ExpiresAt: s.options.Now().Add(sessionLifetime)}
}

func (s *Service) issueToken(account storage.Account, session storage.Session) (model.Session, error) {
	claims := jwt.RegisteredClaims{ID: session.ID.String(), ExpiresAt: jwt.NewNumericDate(session.ExpiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.options.Secret)
	return model.Session{Token: token, Account: model.Account{UID: account.ID.String(), Email: account.Email}}, err
}
