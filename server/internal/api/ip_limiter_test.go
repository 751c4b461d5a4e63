package api_test

import (
	"net/http"
	"testing"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

// sendAuthRequestFrom sends a request that answers 401 unless it is limited.
func sendAuthRequestFrom(server *servertest.Server, forwardedFor string) servertest.Response {
	return server.Send(servertest.Request{Method: http.MethodPost, Path: "/auth/logout", Header: servertest.Header{"X-Forwarded-For": forwardedFor}})
}

func TestIPLimitIgnoresForwardedForOfUntrustedPeer(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t, "AUTH_REQUESTS_PER_MINUTE_PER_IP=1")
	sendAuthRequestFrom(server, "192.0.2.1").RequireStatus(t, http.StatusUnauthorized)

	sendAuthRequestFrom(server, "192.0.2.2").RequireError(t, http.StatusTooManyRequests, model.ErrorCodeRateLimited)
}

func TestIPLimitIdentifiesClientsBehindTrustedProxy(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t, "AUTH_REQUESTS_PER_MINUTE_PER_IP=1", "TRUSTED_PROXIES=127.0.0.1")
	for name, testCase := range map[string]struct {
		firstAddress, secondAddress string
		expectedStatus              int
	}{
		"other IPv4 address":    {"192.0.2.1", "192.0.2.2", http.StatusUnauthorized},
		"client-supplied entry": {"192.0.2.3", "192.0.2.4, 192.0.2.3", http.StatusTooManyRequests},
		"same IPv6 subnet":      {"2001:db8:0:1::1", "2001:db8:0:1::2", http.StatusTooManyRequests},
		"other IPv6 subnet":     {"2001:db8:0:2::1", "2001:db8:0:3::1", http.StatusUnauthorized},
	} {
		t.Run(name, func(t *testing.T) {
			sendAuthRequestFrom(server, testCase.firstAddress).RequireStatus(t, http.StatusUnauthorized)

			sendAuthRequestFrom(server, testCase.secondAddress).RequireStatus(t, testCase.expectedStatus)
		})
	}
}

func TestIPLimitAppliesOnlyToAuthOperations(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t, "AUTH_REQUESTS_PER_MINUTE_PER_IP=1")
	token := server.CreateAccount(email)

	server.UploadBackup(token, servertest.BuildSnapshot(1), "").RequireStatus(t, http.StatusOK)
}
