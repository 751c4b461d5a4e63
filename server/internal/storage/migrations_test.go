package storage_test

import (
	"net/http"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

// The values that the account in testdata/schema_v1.sql received, under servertest.JWTSecret.
const (
	version1Token     = "eyJhbGciOiJIUzI1NiIsInR5cCI6IkpXVCJ9.eyJleHAiOjE3ODc5MDc2MDAsImp0aSI6IjJjZjkzNzg3LTQyMzAtNGE3ZC1iY2MwLWMxZjY0OTc5Njc3ZiJ9.ABuwDXuF4drn1du5LFlMCHOcwNenrFB77_0MiyFaNS4"
	version1Revision  = "dcfafbf4-0c19-4bc9-8297-07f3dfc89bba"
	version1ResetCode = "25946449"
)

// startServerOnVersion1Database restores the fixture, migrates it and serves it.
func startServerOnVersion1Database(t *testing.T) *servertest.Server {
	t.Helper()
	dump, err := os.ReadFile("testdata/schema_v1.sql")
	require.NoError(t, err)
	database := servertest.CreateDatabase(t)
	database.Execute(t, string(dump))
	return servertest.CreateEnvironment(t, database).StartServer(t)
}

func TestVersion1DatabaseKeepsSessionAndBackup(t *testing.T) {
	t.Parallel()
	server := startServerOnVersion1Database(t)

	backup := servertest.DecodeBody[model.Backup](t, server.DownloadBackup(version1Token), http.StatusOK)

	assert.Equal(t, model.Backup{
		Snapshot:     servertest.BuildSnapshot(2),
		Revision:     version1Revision,
		LastBackupAt: time.Date(2026, time.March, 1, 9, 0, 0, 0, time.UTC),
	}, backup)
}

func TestVersion1DatabaseKeepsPassword(t *testing.T) {
	t.Parallel()

	startServerOnVersion1Database(t).Login(servertest.Email, servertest.Password).RequireStatus(t, http.StatusOK)
}

func TestVersion1DatabaseKeepsResetCode(t *testing.T) {
	t.Parallel()

	startServerOnVersion1Database(t).ConfirmReset(servertest.Email, version1ResetCode, "new-password").RequireStatus(t, http.StatusNoContent)
}

func TestVersion1DatabaseKeepsRateCounters(t *testing.T) {
	t.Parallel()

	startServerOnVersion1Database(t).RequestReset(servertest.Email).RequireStatus(t, http.StatusTooManyRequests)
}

func TestMigrateAppliesNothingToCurrentSchema(t *testing.T) {
	t.Parallel()
	store := servertest.OpenMigratedStore(t, servertest.CreateDatabase(t))

	appliedCount, err := store.Migrate(t.Context())

	require.NoError(t, err)
	assert.Zero(t, appliedCount)
}
