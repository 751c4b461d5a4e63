//go:build unix

package main

import (
	"log/slog"
	"testing"
	"time"

	"bolbol/server/internal/servertest"
)

const insertExpiredRow = "INSERT INTO rate_counters VALUES ('hash', 'failed_logins', 1, '2000-01-01')"

func waitForEmptyDatabase(t *testing.T, database *servertest.Database) {
	t.Helper()
	servertest.WaitUntil(t, "the expired row is deleted", func() bool { return len(database.DumpRows(t)) == 0 })
}

func TestServeDeletesExpiredRowsAtStartup(t *testing.T) {
	t.Parallel()
	environment := createEnvironment(t)
	servertest.OpenMigratedStore(t, environment.Database)
	environment.Database.Execute(t, insertExpiredRow)

	serverBinary.StartProcess(t, environment)

	waitForEmptyDatabase(t, environment.Database)
}

func TestCleanupRepeatsAfterInterval(t *testing.T) {
	t.Parallel()
	database := servertest.CreateDatabase(t)
	store := servertest.OpenMigratedStore(t, database)
	database.Execute(t, insertExpiredRow)
	defer startCleanup(t.Context(), store, slog.New(slog.DiscardHandler), time.Second).Stop()
	waitForEmptyDatabase(t, database)

	database.Execute(t, insertExpiredRow)

	waitForEmptyDatabase(t, database)
}
