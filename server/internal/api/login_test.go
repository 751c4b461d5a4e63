package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

func TestLoginReturnsRegisteredAccount(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	registration := servertest.DecodeBody[model.Session](t, server.Register(email, password), http.StatusCreated)

	session := servertest.DecodeBody[model.Session](t, server.Login(" Learner@Example.com ", password), http.StatusOK)

	assert.Equal(t, registration.Account, session.Account)
}

func TestLoginRejectsWrongPassword(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)

	server.Login(email, wrongPassword).RequireError(t, http.StatusUnauthorized, model.ErrorCodeInvalidCredentials)
}

func TestLoginAnswersUnknownEmailLikeWrongPassword(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)

	response := server.Login("unknown@example.com", password)

	response.RequireStatus(t, http.StatusUnauthorized)
	assert.Equal(t, server.Login(email, wrongPassword).Body, response.Body)
}

func TestLoginIsLimitedAfterTenFailures(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	exhaustLoginLimit(t, server)
	server.Clock.Advance(5 * time.Minute)

	response := server.Login(email, password)

	response.RequireError(t, http.StatusTooManyRequests, model.ErrorCodeRateLimited)
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
}

func TestLoginLimitEndsAfterFifteenMinutes(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	exhaustLoginLimit(t, server)

	server.Clock.Advance(15 * time.Minute)

	server.Login(email, password).RequireStatus(t, http.StatusOK)
}

func TestLoginLimitIsPerEmail(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	server.CreateAccount("other@example.com")

	exhaustLoginLimit(t, server)

	server.Login("other@example.com", password).RequireStatus(t, http.StatusOK)
}

func TestSuccessfulLoginsAreNotLimited(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)

	for range 12 {
		server.Login(email, password).RequireStatus(t, http.StatusOK)
	}
}

func TestConcurrentPasswordGuessesGetTenAttempts(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)

	countByStatus := servertest.SendConcurrently(30, func(int) servertest.Response { return server.Login(email, wrongPassword) })

	assert.Equal(t, map[int]int{http.StatusUnauthorized: 10, http.StatusTooManyRequests: 20}, countByStatus)
}

func TestLoginFailsWhenPasswordChangesConcurrently(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	commitPasswordChange := server.Database.BeginTransaction(t, "UPDATE accounts SET password_hash = 'changed'")
	waitForLogin := servertest.SendInBackground(func() servertest.Response { return server.Login(email, password) })
	server.Database.WaitForBlockedQueries(t, 1)

	commitPasswordChange()

	waitForLogin().RequireError(t, http.StatusUnauthorized, model.ErrorCodeInvalidCredentials)
}
