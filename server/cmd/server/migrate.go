package main

import (
	"context"
	"log/slog"
	"os"

	"bolbol/server/internal/config"
	"bolbol/server/internal/storage"
)

func runMigrate(ctx context.Context, logger *slog.Logger) error {
	database, err := config.LoadDatabase(os.Environ())
	if err != nil {
		return err
	}
	store, err := storage.Open(ctx, database.URL)
	if err != nil {
		return err
	}
	defer store.Close()
	appliedCount, err := store.Migrate(ctx)
	if err != nil {
		return err
	}
	logger.Info("database schema is current", "appliedMigrationCount", appliedCount)
	return nil
}
