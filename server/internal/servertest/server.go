// Package servertest runs the server for tests, on a real PostgreSQL database and SMTP listener.
package servertest

import (
	"context"
	"log/slog"
	"net"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"bolbol/server/internal/api"
	"bolbol/server/internal/auth"
	"bolbol/server/internal/config"
	"bolbol/server/internal/mail"
	"bolbol/server/internal/storage"
)

// JWTSecret signs the tokens of every test server.
const JWTSecret = "test-secret-that-has-32-bytes-or-more"

// Server is the API running inside the test process, with a client for it.
type Server struct {
	*Client
	*Environment
	Clock *Clock
	Logs  *LogBuffer
	Store *storage.Store
	Mail  *mail.Sender
}

// StartServer starts a server in a new environment. Each setting has the form "NAME=value".
func StartServer(t *testing.T, settings ...string) *Server {
	t.Helper()
	return CreateEnvironment(t, CreateDatabase(t), settings...).StartServer(t)
}

// StartServer migrates the environment's database and serves it until the test ends.
func (e *Environment) StartServer(t *testing.T) *Server {
	t.Helper()
	settings, err := config.LoadServer(e.variables)
	require.NoError(t, err)
	clock, logs := newClock(), &LogBuffer{}
	logger := slog.New(slog.NewTextHandler(logs, nil))

	store := OpenMigratedStore(t, e.Database)
	sender, err := mail.NewSender(settings.SMTP, logger)
	require.NoError(t, err)
	t.Cleanup(sender.WaitForDeliveries)
	authService, err := auth.NewService(auth.Options{
		Store: store, Mail: sender, Secret: []byte(settings.JWTSecret), BcryptCost: bcrypt.MinCost, Now: clock.Now,
	})
	require.NoError(t, err)

	listener, err := net.Listen("tcp", settings.HTTP.ListenAddress)
	require.NoError(t, err)
	options := api.Options{Config: settings.HTTP, Store: store, Auth: authService, Logger: logger, Now: clock.Now}
	ctx, cancel := context.WithCancel(context.WithoutCancel(t.Context()))
	serveResult := make(chan error)
	go func() { serveResult <- api.Serve(ctx, listener, options) }()
	t.Cleanup(func() {
		cancel()
		require.NoError(t, <-serveResult)
	})

	client := newClient(t, listener.Addr().String())
	return &Server{Client: client, Environment: e, Clock: clock, Logs: logs, Store: store, Mail: sender}
}

// OpenMigratedStore migrates a database and returns a store that closes when the test ends.
func OpenMigratedStore(t *testing.T, database *Database) *storage.Store {
	t.Helper()
	store, err := storage.Open(t.Context(), database.URL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, store.Close()) })
	_, err = store.Migrate(t.Context())
	require.NoError(t, err)
	return store
}
