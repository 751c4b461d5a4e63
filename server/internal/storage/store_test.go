package storage_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/servertest"
	"bolbol/server/internal/storage"
)

func TestOpenOmitsPasswordOfInvalidURL(t *testing.T) {
	_, err := storage.Open(t.Context(), "postgres://user:secret-password@127.0.0.1:port/bolbol")

	require.ErrorContains(t, err, "DATABASE_URL is invalid")
	assert.NotContains(t, err.Error(), "secret-password")
}

// startServerWithRowInEveryTable returns a server whose sessions, codes and counters are all new.
func startServerWithRowInEveryTable(t *testing.T) *servertest.Server {
	t.Helper()
	server := servertest.StartServer(t)
	server.CreateBackup(server.CreateAccount(servertest.Email), servertest.BuildSnapshot(1))
	server.RequestReset(servertest.Email).RequireStatus(t, http.StatusNoContent)
	return server
}

func TestDeleteExpiredRowsKeepsUnexpiredRows(t *testing.T) {
	t.Parallel()
	server := startServerWithRowInEveryTable(t)
	expectedRows := server.Database.DumpRows(t)

	require.NoError(t, server.Store.DeleteExpiredRows(t.Context(), server.Clock.Now().Add(59*time.Second)))

	assert.ElementsMatch(t, expectedRows, server.Database.DumpRows(t))
}

func TestDeleteExpiredRowsLeavesOnlyAccountsAndBackups(t *testing.T) {
	t.Parallel()
	server := startServerWithRowInEveryTable(t)
	expectedRows := servertest.QueryColumn[string](t, server.Database, "SELECT accounts::text FROM accounts UNION SELECT backups::text FROM backups")

	require.NoError(t, server.Store.DeleteExpiredRows(t.Context(), server.Clock.Now().AddDate(1, 0, 0)))

	assert.ElementsMatch(t, expectedRows, server.Database.DumpRows(t))
}
