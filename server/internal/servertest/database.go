package servertest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const defaultDatabaseURL = "postgres://postgres@127.0.0.1:5432/postgres"

// Database is a PostgreSQL database that a test may inspect.
type Database struct {
	URL string
}

// CreateDatabase creates an empty database on the server at DATABASE_URL, and drops it when the
// test ends. An unreachable server fails the test.
func CreateDatabase(t *testing.T) *Database {
	t.Helper()
	maintenanceDatabase := &Database{URL: cmp.Or(os.Getenv("DATABASE_URL"), defaultDatabaseURL)}
	name := "bolbol_test_" + strings.ToLower(rand.Text())
	maintenanceDatabase.Execute(t, "CREATE DATABASE "+name)
	t.Cleanup(func() { maintenanceDatabase.Execute(t, "DROP DATABASE "+name+" WITH (FORCE)") })

	databaseURL, err := url.Parse(maintenanceDatabase.URL)
	require.NoError(t, err)
	databaseURL.Path = name
	return &Database{URL: databaseURL.String()}
}

// Execute runs one or more SQL statements.
func (d *Database) Execute(t *testing.T, statements string) {
	t.Helper()
	d.useConnection(t, func(ctx context.Context, connection *pgx.Conn) error {
		_, err := connection.Exec(ctx, statements)
		return err
	})
}

// BeginTransaction runs statements in a transaction that keeps its locks until commit is called.
func (d *Database) BeginTransaction(t *testing.T, statements string) (commit func()) {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), d.URL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, connection.Close(context.WithoutCancel(t.Context()))) })
	_, err = connection.Exec(t.Context(), "BEGIN; "+statements)
	require.NoError(t, err)
	return func() {
		_, err := connection.Exec(t.Context(), "COMMIT")
		require.NoError(t, err)
	}
}

// WaitForBlockedQueries waits until queryCount queries of this database are waiting for a lock.
func (d *Database) WaitForBlockedQueries(t *testing.T, queryCount int) {
	t.Helper()
	const query = "SELECT count(*) FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
	WaitUntil(t, "queries are blocked", func() bool { return QueryColumn[int](t, d, query)[0] == queryCount })
}

// DumpRows returns the text of every row in the application's tables, including future tables.
func (d *Database) DumpRows(t *testing.T) []string {
	t.Helper()
	var rows []string
	const tablesQuery = "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'goose_db_version'"
	for _, table := range QueryColumn[string](t, d, tablesQuery) {
		rows = append(rows, QueryColumn[string](t, d, "SELECT entry::text FROM "+table+" AS entry")...)
	}
	return rows
}

// QueryColumn returns the values of a query that selects one column.
func QueryColumn[T any](t *testing.T, database *Database, query string) []T {
	t.Helper()
	var values []T
	database.useConnection(t, func(ctx context.Context, connection *pgx.Conn) error {
		rows, err := connection.Query(ctx, query)
		if err != nil {
			return err
		}
		values, err = pgx.CollectRows(rows, pgx.RowTo[T])
		return err
	})
	return values
}

func (d *Database) useConnection(t *testing.T, use func(context.Context, *pgx.Conn) error) {
	t.Helper()
	// Cleanup functions call this after the test's context is canceled.
	ctx := context.WithoutCancel(t.Context())
	connection, err := pgx.Connect(ctx, d.URL)
	require.NoError(t, err, "the tests need PostgreSQL: start it, or set DATABASE_URL for a user that may create databases")
	defer connection.Close(ctx)
	require.NoError(t, use(ctx, connection))
}
