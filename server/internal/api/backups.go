package api

import (
	"context"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/google/uuid"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
	"bolbol/server/internal/auth"
	"bolbol/server/internal/storage"
)

const (
	maxSnapshotBytes   = 32 << 20
	backupQueryTimeout = 30 * time.Second
)

func (h *handlers) UploadBackup(c fiber.Ctx, params model.UploadBackupParams) error {
	spool, accountID, err := h.startTransfer(c)
	if err != nil {
		return err
	}
	defer spool.Close()
	if err := c.RequestCtx().SetReadDeadline(time.Now().Add(transferTimeout)); err != nil {
		return err
	}
	if err := copyBody(c, spool, maxSnapshotBytes); err != nil {
		return err
	}

	var result storage.SaveResult
	err = h.backupLimiter.runWithMemoryPermit(func(ctx context.Context) error {
		backup, err := h.buildBackup(accountID, spool)
		if err != nil {
			return err
		}
		result, err = h.Store.SaveBackup(ctx, backup, parseRevision(params.IfMatch))
		return err
	})
	if errors.Is(err, storage.ErrAccountDeleted) {
		return auth.ErrUnauthorized
	}
	if err != nil {
		return err
	}
	return respondWithSaveResult(c, result)
}

func (h *handlers) DownloadBackup(c fiber.Ctx) error {
	spool, accountID, err := h.startTransfer(c)
	if err != nil {
		return err
	}
	err = h.backupLimiter.runWithMemoryPermit(func(ctx context.Context) error {
		return h.Store.ReadBackup(ctx, accountID, func(backup storage.Backup) error { return writeBackup(spool, backup) })
	})
	if err == nil {
		err = spool.rewind()
	}
	if errors.Is(err, storage.ErrNotFound) {
		err = apierror.New(model.ErrorCodeBackupNotFound, "the account has no backup")
	}
	if err != nil {
		return errors.Join(err, spool.Close())
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	// Fiber closes the stream when the response is written or fails.
	return c.SendStream(spool, spool.byteCount)
}

// startTransfer authenticates the request and opens a spool file for its account.
func (h *handlers) startTransfer(c fiber.Ctx) (*spoolFile, uuid.UUID, error) {
	session, err := h.authenticate(c)
	if err != nil {
		return nil, uuid.Nil, err
	}
	spool, err := h.backupLimiter.openSpoolFile(session.AccountID)
	return spool, session.AccountID, err
}

// buildBackup checks the spooled snapshot and gives it a new revision.
func (h *handlers) buildBackup(accountID uuid.UUID, spool *spoolFile) (storage.Backup, error) {
	snapshot, err := spool.readAll()
	if err != nil {
		return storage.Backup{}, err
	}
	counts, err := checkSnapshot(snapshot)
	if err != nil {
		return storage.Backup{}, err
	}
	summary := storage.BackupSummary{
		Revision: uuid.New(),
		// Both PostgreSQL and a JavaScript Date hold milliseconds without loss.
		LastBackupAt: h.Now().Truncate(time.Millisecond),
		LessonCount:  counts.lessonCount,
		ReviewCount:  counts.reviewCount,
	}
	return storage.Backup{AccountID: accountID, BackupSummary: summary, Snapshot: snapshot}, nil
}

// parseRevision returns the revision in If-Match, or uuid.Nil, which no backup has.
func parseRevision(ifMatch *string) uuid.UUID {
	if ifMatch == nil {
		return uuid.Nil
	}
	revision, err := uuid.Parse(strings.Trim(*ifMatch, `"`))
	if err != nil {
		return uuid.Nil
	}
	return revision
}

func respondWithSaveResult(c fiber.Ctx, result storage.SaveResult) error {
	revision, lastBackupAt := result.Revision.String(), result.LastBackupAt.UTC()
	if !result.IsConflict {
		return c.JSON(model.BackupReceipt{Revision: revision, LastBackupAt: lastBackupAt})
	}
	return c.Status(statusByErrorCode[model.ErrorCodeBackupConflict]).JSON(model.BackupConflict{
		Code:         model.ErrorCodeBackupConflict,
		Message:      "a different backup exists, and If-Match does not hold its revision",
		Revision:     revision,
		LastBackupAt: lastBackupAt,
		LessonCount:  result.LessonCount,
		ReviewCount:  result.ReviewCount,
	})
}

// writeBackup writes a model.Backup. A JSON encoder would parse and copy the checked snapshot again.
func writeBackup(destination io.Writer, backup storage.Backup) error {
	prefix := fmt.Appendf(nil, `{"revision":"%s","lastBackupAt":"%s","snapshot":`,
		backup.Revision, backup.LastBackupAt.UTC().Format(time.RFC3339Nano))
	for _, part := range [][]byte{prefix, backup.Snapshot, []byte("}")} {
		if _, err := destination.Write(part); err != nil {
			return err
		}
	}
	return nil
}
