package main

import (
	"context"
	"log/slog"
	"time"

	"github.com/robfig/cron/v3"

	"bolbol/server/internal/storage"
)

const cleanupInterval = time.Hour

// startCleanup deletes the expired rows now, since a process may exit before the first interval
// ends, and then once per interval. The deletion is idempotent, so every replica runs it.
func startCleanup(ctx context.Context, store *storage.Store, logger *slog.Logger, interval time.Duration) *cron.Cron {
	job := cron.FuncJob(func() {
		if err := store.DeleteExpiredRows(ctx, time.Now()); err != nil && ctx.Err() == nil {
			logger.Error("cleanup of expired rows failed", "error", err)
		}
	})
	go job.Run()
	scheduler := cron.New()
	scheduler.Schedule(cron.Every(interval), job)
	scheduler.Start()
	return scheduler
}
