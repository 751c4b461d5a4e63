package api_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

func requireCodeRejected(t *testing.T, server *servertest.Server, code string) {
	t.Helper()
	server.ConfirmReset(email, code, newPassword).RequireError(t, http.StatusBadRequest, model.ErrorCodeInvalidResetCode)
}

func TestPasswordResetReplacesPassword(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)

	server.ConfirmReset(email, requestResetCode(t, server), newPassword).RequireStatus(t, http.StatusNoContent)

	server.Login(email, newPassword).RequireStatus(t, http.StatusOK)
	server.Login(email, password).RequireStatus(t, http.StatusUnauthorized)
}

func TestPasswordResetLeavesOtherAccountsUnchanged(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	otherToken := server.CreateAccount("other@example.com")

	server.ConfirmReset(email, requestResetCode(t, server), newPassword).RequireStatus(t, http.StatusNoContent)

	server.Login("other@example.com", password).RequireStatus(t, http.StatusOK)
	server.Logout(otherToken).RequireStatus(t, http.StatusNoContent)
}

func TestPasswordResetLiftsLoginLimit(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	exhaustLoginLimit(t, server)

	server.ConfirmReset(email, requestResetCode(t, server), newPassword).RequireStatus(t, http.StatusNoContent)

	server.Login(email, newPassword).RequireStatus(t, http.StatusOK)
}

func TestResetRequestForUnknownEmailSendsNoMail(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	server.RequestReset(email).RequireStatus(t, http.StatusNoContent)

	server.Mail.WaitForDeliveries()
	assert.Empty(t, server.SMTP.Mails)
}

func TestResetCodeIgnoresWhitespace(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	code := requestResetCode(t, server)

	server.ConfirmReset(email, " "+code[:4]+" "+code[4:]+"\n", newPassword).RequireStatus(t, http.StatusNoContent)
}

func TestResetCodeIsSingleUse(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	code := requestResetCode(t, server)

	countByStatus := servertest.SendConcurrently(5, func(int) servertest.Response { return server.ConfirmReset(email, code, newPassword) })

	assert.Equal(t, map[int]int{http.StatusNoContent: 1, http.StatusBadRequest: 4}, countByStatus)
}

func TestResetCodeExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	code := requestResetCode(t, server)

	server.Clock.Advance(10 * time.Minute)

	requireCodeRejected(t, server, code)
}

func TestResetCodeIsValidOnlyForItsAccount(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	server.CreateAccount("other@example.com")
	server.RequestReset("other@example.com").RequireStatus(t, http.StatusNoContent)

	requireCodeRejected(t, server, server.SMTP.WaitForResetCode(t))
}

func TestNewResetCodeReplacesPreviousCode(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	previousCode := requestResetCode(t, server)
	server.Clock.Advance(time.Minute)

	requestResetCode(t, server)

	requireCodeRejected(t, server, previousCode)
}

func TestNewResetCodeHasItsOwnAttempts(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	requestResetCode(t, server)
	for range 5 {
		requireCodeRejected(t, server, wrongCode)
	}
	server.Clock.Advance(time.Minute)

	server.ConfirmReset(email, requestResetCode(t, server), newPassword).RequireStatus(t, http.StatusNoContent)
}

func TestResetCodeIsAcceptedOnFifthAttempt(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	code := requestResetCode(t, server)
	for range 4 {
		requireCodeRejected(t, server, wrongCode)
	}

	server.ConfirmReset(email, code, newPassword).RequireStatus(t, http.StatusNoContent)
}

func TestConcurrentCodeGuessesGetFiveAttempts(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	code := requestResetCode(t, server)

	countByStatus := servertest.SendConcurrently(40, func(int) servertest.Response { return server.ConfirmReset(email, wrongCode, newPassword) })

	assert.Equal(t, map[int]int{http.StatusBadRequest: 40}, countByStatus)
	assert.Equal(t, []int{5}, servertest.QueryColumn[int](t, server.Database, "SELECT attempt_count FROM reset_codes"))
	requireCodeRejected(t, server, code)
}

func TestResetRequestsAreLimitedToOneAMinute(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	for _, address := range []string{email, "unknown@example.com"} {
		server.RequestReset(address).RequireStatus(t, http.StatusNoContent)

		response := server.RequestReset(address)

		response.RequireError(t, http.StatusTooManyRequests, model.ErrorCodeRateLimited)
		assert.Equal(t, "60", response.Header.Get("Retry-After"))
	}
}

func TestResetRequestsAreLimitedToFiveADay(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)
	for range 5 {
		requestResetCode(t, server)
		server.Clock.Advance(time.Hour)
	}

	response := server.RequestReset(email)

	response.RequireError(t, http.StatusTooManyRequests, model.ErrorCodeRateLimited)
	assert.Equal(t, fmt.Sprint(19*60*60), response.Header.Get("Retry-After"))
}
