// Package api serves the HTTP API of openapi.yaml on Fiber.
package api

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"path/filepath"
	"runtime/debug"
	"time"

	"github.com/gofiber/contrib/v3/websocket"
	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/cors"
	"github.com/gofiber/fiber/v3/middleware/recover"

	"bolbol/server/internal/api/routes"
	"bolbol/server/internal/auth"
	"bolbol/server/internal/config"
	"bolbol/server/internal/storage"
)

const (
	readTimeout     = 10 * time.Second
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	// transferTimeout bounds the upload of a backup, and the write of any response.
	transferTimeout = 60 * time.Second
	// queryTimeout is below the app's 10 s timeout, so that the app receives the 503.
	queryTimeout = 8 * time.Second
	// writeBufferBytes holds the headers and a typical audio clip, which then take one system call.
	writeBufferBytes = 16 << 10
)

// Options holds the dependencies of the API. Every field is required.
type Options struct {
	Config config.HTTP
	Store  *storage.Store
	Auth   *auth.Service
	Logger *slog.Logger
	Now    func() time.Time
}

// handlers implements routes.ServerInterface.
type handlers struct {
	Options
	audioDirectory     string
	manifests          *manifestWatcher
	backupLimiter      *backupLimiter
	upgradeToWebSocket fiber.Handler
}

// Serve answers requests on listener until ctx is canceled, then lets the active requests finish.
func Serve(ctx context.Context, listener net.Listener, options Options) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	if err := checkSpoolDirectory(); err != nil {
		return err
	}
	contentDirectory, err := filepath.Abs(options.Config.ContentDirectory)
	if err != nil {
		return fmt.Errorf("resolve CONTENT_DIRECTORY: %w", err)
	}
	manifests := startManifestWatcher(ctx, filepath.Join(contentDirectory, "manifest.json"), options.Logger)
	app := createApp(&handlers{
		Options:            options,
		audioDirectory:     filepath.Join(contentDirectory, "audio"),
		manifests:          manifests,
		backupLimiter:      newBackupLimiter(options.Config.MaxSpoolMiB << 20),
		upgradeToWebSocket: websocket.New(createManifestUpdateSender(ctx, manifests)),
	})

	serveResult := make(chan error, 1)
	go func() { serveResult <- app.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) }()
	select {
	case err := <-serveResult:
		return err
	case <-ctx.Done():
		shutdownErr := app.ShutdownWithTimeout(shutdownTimeout)
		// Shutdown leaves the listener open when Fiber has not started to accept on it yet.
		_ = listener.Close()
		return errors.Join(shutdownErr, <-serveResult)
	}
}

func createApp(h *handlers) *fiber.App {
	app := fiber.New(fiber.Config{
		ErrorHandler:    h.handleError,
		ReadTimeout:     readTimeout,
		WriteTimeout:    transferTimeout,
		IdleTimeout:     idleTimeout,
		WriteBufferSize: writeBufferBytes,
		// Handlers read bodies through copyBody, so nothing large is buffered before authentication.
		StreamRequestBody:            true,
		DisablePreParseMultipartForm: true,
		TrustProxy:                   true,
		TrustProxyConfig:             fiber.TrustProxyConfig{Proxies: h.Config.TrustedProxies},
		ProxyHeader:                  fiber.HeaderXForwardedFor,
		EnableIPValidation:           true,
	})
	app.Use(recover.New(recover.Config{
		EnableStackTrace: true,
		StackTraceHandler: func(fiber.Ctx, any) {
			h.Logger.Error("handler panicked", "stack", string(debug.Stack()))
		},
	}))
	// Fiber's CORS middleware allows every origin when its list is empty.
	if len(h.Config.AllowedOrigins) > 0 {
		app.Use(cors.New(cors.Config{
			AllowOrigins:  h.Config.AllowedOrigins,
			ExposeHeaders: []string{fiber.HeaderETag, fiber.HeaderRetryAfter},
		}))
	}
	app.Use("/auth", createIPLimiter(h.Config.AuthRequestsPerMinutePerIP))
	routes.RegisterHandlers(app, h)
	return app
}

// createQueryContext bounds a handler's database calls. Fiber never cancels a request's context.
func createQueryContext() (context.Context, context.CancelFunc) {
	return context.WithTimeout(context.Background(), queryTimeout)
}
