//go:build unix

package main

import (
	"fmt"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/servertest"
)

func TestLogsHoldNoSecret(t *testing.T) {
	t.Parallel()
	environment := createEnvironment(t)
	process := serverBinary.StartProcess(t, environment)
	token := process.CreateAccount(servertest.Email)
	process.RequestReset(servertest.Email).RequireStatus(t, http.StatusNoContent)
	code := environment.SMTP.WaitForResetCode(t)
	process.Register(servertest.Email, servertest.Password).RequireStatus(t, http.StatusConflict)
	// PostgreSQL reports a constraint violation with the values of the whole row.
	environment.Database.Execute(t, `
		ALTER TABLE accounts ADD CHECK (false) NOT VALID;
		ALTER TABLE backups ADD CHECK (false) NOT VALID;
		ALTER TABLE sessions ADD CHECK (false) NOT VALID`)
	process.Login(servertest.Email, servertest.Password).RequireStatus(t, http.StatusInternalServerError)
	process.ConfirmReset(servertest.Email, code, servertest.Password).RequireStatus(t, http.StatusInternalServerError)
	process.UploadBackup(token, servertest.BuildSnapshot(1), "").RequireStatus(t, http.StatusInternalServerError)

	process.SendSignal(os.Interrupt)
	require.NoError(t, process.Wait())

	require.Equal(t, 3, strings.Count(process.Logs.String(), "request failed"))
	for _, secret := range []string{servertest.Email, servertest.Password, token, code, "reviewLogs", servertest.JWTSecret, "$2a$"} {
		assert.NotContains(t, process.Logs.String(), secret)
	}
}

func TestDatabaseHoldsOnlyHashesOfSecrets(t *testing.T) {
	t.Parallel()
	environment := createEnvironment(t)
	process := serverBinary.StartProcess(t, environment)
	token := process.CreateAccount(servertest.Email)
	process.RequestReset(servertest.Email).RequireStatus(t, http.StatusNoContent)
	code := environment.SMTP.WaitForResetCode(t)

	rows := strings.Join(environment.Database.DumpRows(t), "\n")

	assert.Contains(t, rows, "$2a$12$", "expected a bcrypt hash of cost 12")
	for _, secret := range []string{servertest.Password, token, code} {
		assert.NotContains(t, rows, secret)
		assert.NotContains(t, rows, fmt.Sprintf("%x", secret))
	}
}
