package storage

import (
	"context"
	"database/sql"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// BackupSummary is a backup without its snapshot.
type BackupSummary struct {
	Revision     uuid.UUID
	LastBackupAt time.Time
	LessonCount  int
	ReviewCount  int
}

// Backup is a row of backups. An account has at most one.
type Backup struct {
	AccountID uuid.UUID `gorm:"primaryKey"`
	BackupSummary
	Snapshot []byte
}

// SaveResult is the outcome of SaveBackup.
type SaveResult struct {
	// BackupSummary describes the backup that is stored after the call.
	BackupSummary
	// IsConflict is true when a different snapshot was stored and remains so.
	IsConflict bool
}

// SaveBackup writes a backup when the account has none, or when the stored one has
// expectedRevision. Otherwise it writes nothing, and reports a conflict unless the snapshots are equal.
func (s *Store) SaveBackup(ctx context.Context, backup Backup, expectedRevision uuid.UUID) (SaveResult, error) {
	result := SaveResult{BackupSummary: backup.BackupSummary}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		upsert := tx.Clauses(clause.OnConflict{
			UpdateAll: true,
			Where:     clause.Where{Exprs: []clause.Expression{clause.Eq{Column: "backups.revision", Value: expectedRevision}}},
		}).Create(&backup)
		if upsert.Error != nil || upsert.RowsAffected == 1 {
			return upsert.Error
		}
		// The upsert locked the row although it wrote nothing, so this reads the row that it compared.
		return tx.Model(&Backup{}).
			Select("revision, last_backup_at, lesson_count, review_count, snapshot <> ? AS is_conflict", backup.Snapshot).
			Where("account_id = ?", backup.AccountID).
			Take(&result).Error
	})
	return result, err
}

// ReadBackup passes the account's backup to consume, or returns ErrNotFound. The snapshot aliases
// the driver's buffer, which saves a copy of it, and is valid only until consume returns.
func (s *Store) ReadBackup(ctx context.Context, accountID uuid.UUID, consume func(Backup) error) error {
	rows, err := s.db.WithContext(ctx).Model(&Backup{}).
		Select("revision", "last_backup_at", "lesson_count", "review_count", "snapshot").
		Where("account_id = ?", accountID).
		Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	if !rows.Next() {
		if err := rows.Err(); err != nil {
			return err
		}
		return ErrNotFound
	}
	var summary BackupSummary
	var snapshot sql.RawBytes
	if err := rows.Scan(&summary.Revision, &summary.LastBackupAt, &summary.LessonCount, &summary.ReviewCount, &snapshot); err != nil {
		return err
	}
	return consume(Backup{AccountID: accountID, BackupSummary: summary, Snapshot: snapshot})
}
