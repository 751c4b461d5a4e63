package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

func TestRegisterReturnsUsableToken(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	session := servertest.DecodeBody[model.Session](t, server.Register(email, password), http.StatusCreated)

	server.DownloadBackup(session.Token).RequireError(t, http.StatusNotFound, model.ErrorCodeBackupNotFound)
}

func TestRegisterNormalizesEmail(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	session := servertest.DecodeBody[model.Session](t, server.Register(" O'Learner+eg@Example.COM\n", password), http.StatusCreated)

	assert.Equal(t, "o'learner+eg@example.com", session.Account.Email)
}

func TestRegisterRejectsTakenEmail(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)

	server.Register(strings.ToUpper(email), newPassword).RequireError(t, http.StatusConflict, model.ErrorCodeEmailTaken)
}

func TestConcurrentRegistrationsCreateOneAccount(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	countByStatus := servertest.SendConcurrently(8, func(int) servertest.Response { return server.Register(email, password) })

	assert.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, countByStatus)
}

func TestRegisterAcceptsPasswordsAtLengthLimits(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	server.Register("shortest@example.com", "12345678").RequireStatus(t, http.StatusCreated)
	server.Register("longest@example.com", strings.Repeat("a", 72)).RequireStatus(t, http.StatusCreated)
}

func TestAuthOperationsRejectInvalidEmail(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	for name, invalidEmail := range map[string]string{
		"empty":              "",
		"no domain":          "learner",
		"no dot in domain":   "learner@example",
		"empty label":        "learner@example..com",
		"NUL":                "lear\x00ner@example.com",
		"header injection":   "learner@example.com\r\nBcc: other@example.com",
		"display name":       "Learner <learner@example.com>",
		"two addresses":      "learner@example.com,other@example.com",
		"right-to-left mark": "\u200flearner@example.com",
		"255 bytes":          strings.Repeat("a", 243) + "@example.com",
	} {
		t.Run(name, func(t *testing.T) {
			for _, response := range []servertest.Response{
				server.Register(invalidEmail, password),
				server.Login(invalidEmail, password),
				server.RequestReset(invalidEmail),
				server.ConfirmReset(invalidEmail, wrongCode, password),
			} {
				response.RequireError(t, http.StatusBadRequest, model.ErrorCodeInvalidEmail)
			}
		})
	}
}

func TestAuthOperationsRejectInvalidPassword(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	for name, testCase := range map[string]struct{ password, expectedMessage string }{
		"7 characters":             {"1234567", "at least 8 characters"},
		"7 characters in 14 bytes": {strings.Repeat("ش", 7), "at least 8 characters"},
		"73 bytes":                 {strings.Repeat("a", 73), "at most 72 bytes"},
		"74 bytes in 37 runes":     {strings.Repeat("ش", 37), "at most 72 bytes"},
	} {
		t.Run(name, func(t *testing.T) {
			for _, response := range []servertest.Response{
				server.Register(email, testCase.password),
				server.Login(email, testCase.password),
				server.ConfirmReset(email, wrongCode, testCase.password),
			} {
				assert.Contains(t, response.RequireError(t, http.StatusBadRequest, model.ErrorCodeInvalidPassword), testCase.expectedMessage)
			}
		})
	}
}
