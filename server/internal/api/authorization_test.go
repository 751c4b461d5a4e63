package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

// requireSecuredOperationsReject sends token to every operation that has `security` in openapi.yaml.
func requireSecuredOperationsReject(t *testing.T, server *servertest.Server, token string) {
	t.Helper()
	specification, err := servertest.LoadSpecification()
	require.NoError(t, err)
	operationCount := 0
	for path, pathItem := range specification.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			if operation.Security != nil {
				operationCount++
				server.Send(servertest.Request{Method: method, Path: path, Token: token}).
					RequireError(t, http.StatusUnauthorized, model.ErrorCodeUnauthorized)
			}
		}
	}
	require.Equal(t, 4, operationCount)
}

func TestSecuredOperationsRejectMissingToken(t *testing.T) {
	t.Parallel()
	server, _ := startServerWithAccount(t)

	requireSecuredOperationsReject(t, server, "")
}

func TestSecuredOperationsRejectTokenAfterLogout(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)

	server.Logout(token).RequireStatus(t, http.StatusNoContent)

	requireSecuredOperationsReject(t, server, token)
}

func TestSecuredOperationsRejectTokenAfterPasswordReset(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)

	server.ConfirmReset(email, requestResetCode(t, server), newPassword).RequireStatus(t, http.StatusNoContent)

	requireSecuredOperationsReject(t, server, token)
}

func TestSecuredOperationsRejectTokenAfterAccountDeletion(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	otherSession := servertest.DecodeBody[model.Session](t, server.Login(email, password), http.StatusOK)

	server.DeleteAccount(otherSession.Token).RequireStatus(t, http.StatusNoContent)

	requireSecuredOperationsReject(t, server, token)
}

func TestTokenExpiresAfter180Days(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	server.Clock.Advance(180*24*time.Hour - time.Second)
	server.DownloadBackup(token).RequireStatus(t, http.StatusNotFound)

	server.Clock.Advance(time.Second)

	requireSecuredOperationsReject(t, server, token)
}

func TestSecuredOperationsRejectIncorrectlySignedToken(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(token, &claims)
	require.NoError(t, err)
	secret := []byte(servertest.JWTSecret)

	for name, testCase := range map[string]struct {
		method jwt.SigningMethod
		claims jwt.RegisteredClaims
		key    any
	}{
		"other secret":    {jwt.SigningMethodHS256, claims, []byte("other-secret")},
		"other algorithm": {jwt.SigningMethodHS512, claims, secret},
		"no signature":    {jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType},
		"no expiry":       {jwt.SigningMethodHS256, jwt.RegisteredClaims{ID: claims.ID}, secret},
	} {
		t.Run(name, func(t *testing.T) {
			invalidToken, err := jwt.NewWithClaims(testCase.method, testCase.claims).SignedString(testCase.key)
			require.NoError(t, err)

			requireSecuredOperationsReject(t, server, invalidToken)
		})
	}
}

func TestLogoutKeepsOtherSessions(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	otherSession := servertest.DecodeBody[model.Session](t, server.Login(email, password), http.StatusOK)

	server.Logout(otherSession.Token).RequireStatus(t, http.StatusNoContent)

	server.DownloadBackup(token).RequireError(t, http.StatusNotFound, model.ErrorCodeBackupNotFound)
}
