package api_test

import (
	"bytes"
	"net/http"
	"testing"

	"bolbol/server/internal/servertest"
)

const (
	email         = servertest.Email
	password      = servertest.Password
	wrongPassword = "wrong-password"
	newPassword   = "replacement-password"
	// wrongCode has 9 digits, so it never equals a generated code.
	wrongCode        = "123456789"
	maxSnapshotBytes = 32 << 20
)

// largeSnapshot exceeds the socket buffers, so its transfer ends only if the peer reads it.
var largeSnapshot = buildPaddedSnapshot(8 << 20)

// startServerWithAccount returns a server, and the token of an account with email and password.
func startServerWithAccount(t *testing.T) (*servertest.Server, string) {
	t.Helper()
	server := servertest.StartServer(t)
	return server, server.CreateAccount(email)
}

func requestResetCode(t *testing.T, server *servertest.Server) string {
	t.Helper()
	server.RequestReset(email).RequireStatus(t, http.StatusNoContent)
	return server.SMTP.WaitForResetCode(t)
}

func exhaustLoginLimit(t *testing.T, server *servertest.Server) {
	t.Helper()
	for range 10 {
		server.Login(email, wrongPassword).RequireStatus(t, http.StatusUnauthorized)
	}
}

// buildPaddedSnapshot returns a valid snapshot of exactly byteCount bytes.
func buildPaddedSnapshot(byteCount int) []byte {
	snapshot := servertest.BuildSnapshot(1)
	return append(snapshot, bytes.Repeat([]byte(" "), byteCount-len(snapshot))...)
}
