package auth

import (
	"net/mail"
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
)

const (
	maxEmailBytes         = 254
	minPasswordCharacters = 8
	maxPasswordBytes      = 72 // bcrypt ignores the bytes after these.
)

// validateCredentials checks both values and returns the normalized email.
func validateCredentials(email, password string) (string, error) {
	normalizedEmail, err := normalizeEmail(email)
	if err != nil {
		return "", err
	}
	return normalizedEmail, validatePassword(password)
}

func normalizeEmail(email string) (string, error) {
	email = strings.ToLower(strings.TrimSpace(email))
	if len(email) > maxEmailBytes {
		return "", apierror.New(model.ErrorCodeInvalidEmail, "email has %d bytes, expected at most %d", len(email), maxEmailBytes)
	}
	for _, character := range email {
		if !unicode.IsPrint(character) {
			return "", apierror.New(model.ErrorCodeInvalidEmail, "email contains the unprintable character %U", character)
		}
	}
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	labels := strings.Split(domain, ".")
	if err != nil || address.Address != email || len(labels) < 2 || slices.Contains(labels, "") {
		return "", apierror.New(model.ErrorCodeInvalidEmail, "email is invalid, expected the form name@example.com")
	}
	return email, nil
}

func validatePassword(password string) error {
	if utf8.RuneCountInString(password) < minPasswordCharacters {
		return apierror.New(model.ErrorCodeInvalidPassword, "password is too short, expected at least %d characters", minPasswordCharacters)
	}
	if len(password) > maxPasswordBytes {
		return apierror.New(model.ErrorCodeInvalidPassword, "password is too long, expected at most %d bytes", maxPasswordBytes)
	}
	return nil
}
