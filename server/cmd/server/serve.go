package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"syscall"
	"time"

	"bolbol/server/internal/api"
	"bolbol/server/internal/auth"
	"bolbol/server/internal/config"
	"bolbol/server/internal/mail"
	"bolbol/server/internal/storage"
)

func runServe(ctx context.Context, logger *slog.Logger) error {
	configureGarbageCollector()
	settings, err := config.LoadServer(os.Environ())
	if err != nil {
		return err
	}
	store, err := storage.Open(ctx, settings.Database.URL)
	if err != nil {
		return err
	}
	defer store.Close()
	if err := store.CheckSchema(ctx); err != nil {
		return err
	}
	mailSender, err := mail.NewSender(settings.SMTP, logger)
	if err != nil {
		return err
	}
	defer mailSender.WaitForDeliveries()
	authService, err := auth.NewService(auth.Options{
		Store:      store,
		Mail:       mailSender,
		Secret:     []byte(settings.JWTSecret),
		BcryptCost: auth.ProductionBcryptCost,
		Now:        time.Now,
	})
	if err != nil {
		return err
	}
	listener, err := openListener(settings.HTTP.ListenAddress)
	if err != nil {
		return err
	}
	cleanupScheduler := startCleanup(ctx, store, logger, cleanupInterval)
	defer cleanupScheduler.Stop()

	logger.Info("listening", "address", listener.Addr().String())
	return api.Serve(ctx, listener, api.Options{Config: settings.HTTP, Store: store, Auth: authService, Logger: logger, Now: time.Now})
}

func openListener(address string) (net.Listener, error) {
	listener, err := net.Listen("tcp", address)
	if errors.Is(err, syscall.EADDRINUSE) {
		return nil, fmt.Errorf("address %s is in use: stop the process that listens on it, or set LISTEN_ADDRESS to a free port", address)
	}
	if err != nil {
		return nil, fmt.Errorf("cannot listen on LISTEN_ADDRESS %q, expected [host]:port: %w", address, err)
	}
	return listener, nil
}
