package api_test

import (
	"bytes"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

const unknownRevision = "3f0c8a52-6f0e-4c57-9d6b-1b7f5c2e9a10"

func TestDownloadReturnsUploadedBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	snapshot := servertest.BuildSnapshot(3)
	revision := server.CreateBackup(token, snapshot)

	backup := servertest.DecodeBody[model.Backup](t, server.DownloadBackup(token), http.StatusOK)

	assert.Equal(t, model.Backup{Snapshot: snapshot, Revision: revision, LastBackupAt: server.Clock.Now()}, backup)
}

func TestBackupPreservesUnknownPropertiesAndEscapes(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	snapshot := `{ "schemaVersion": 99, "future": ["\u0000", "\ud83d", "إزيك", "<&>", 1.50],
		"lessonProgress": [], "reviewItems": [], "reviewLogs": [], "settings": {} }`

	server.CreateBackup(token, []byte(snapshot))

	assert.Equal(t, snapshot, string(server.GetStoredSnapshot(token)))
}

func TestBackupWith100000LogsRoundTrips(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	snapshot := servertest.BuildSnapshot(100_000)

	server.CreateBackup(token, snapshot)

	assert.True(t, bytes.Equal(snapshot, server.GetStoredSnapshot(token)), "downloaded snapshot differs from the upload")
}

func TestAccountCannotReadAnotherAccountsBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	server.CreateBackup(token, servertest.BuildSnapshot(1))

	response := server.DownloadBackup(server.CreateAccount("other@example.com"))

	response.RequireError(t, http.StatusNotFound, model.ErrorCodeBackupNotFound)
}

func TestAccountCannotReplaceAnotherAccountsBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	revision := server.CreateBackup(token, servertest.BuildSnapshot(1))

	server.UploadBackup(server.CreateAccount("other@example.com"), servertest.BuildSnapshot(2), revision).RequireStatus(t, http.StatusOK)

	assert.Equal(t, servertest.BuildSnapshot(1), server.GetStoredSnapshot(token))
}

func TestUploadWithCurrentRevisionReplacesBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	revision := server.CreateBackup(token, servertest.BuildSnapshot(1))
	server.Clock.Advance(time.Hour)

	receipt := servertest.DecodeBody[model.BackupReceipt](t, server.UploadBackup(token, servertest.BuildSnapshot(2), revision), http.StatusOK)

	assert.NotEqual(t, revision, receipt.Revision)
	assert.Equal(t,
		model.Backup{Snapshot: servertest.BuildSnapshot(2), Revision: receipt.Revision, LastBackupAt: server.Clock.Now()},
		servertest.DecodeBody[model.Backup](t, server.DownloadBackup(token), http.StatusOK))
}

func TestUploadWithRevisionCreatesMissingBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)

	server.UploadBackup(token, servertest.BuildSnapshot(1), unknownRevision).RequireStatus(t, http.StatusOK)

	assert.Equal(t, servertest.BuildSnapshot(1), server.GetStoredSnapshot(token))
}

func TestUploadWithoutCurrentRevisionKeepsBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	server.CreateBackup(token, servertest.BuildSnapshot(1))
	for name, revision := range map[string]string{"missing": "", "stale": unknownRevision, "malformed": "*"} {
		t.Run(name, func(t *testing.T) {
			response := server.UploadBackup(token, servertest.BuildSnapshot(2), revision)

			response.RequireError(t, http.StatusPreconditionFailed, model.ErrorCodeBackupConflict)
			assert.Equal(t, servertest.BuildSnapshot(1), server.GetStoredSnapshot(token))
		})
	}
}

func TestConflictDescribesStoredBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	revision, backupTime := server.CreateBackup(token, servertest.BuildSnapshot(7)), server.Clock.Now()
	server.Clock.Advance(time.Hour)

	conflict := servertest.DecodeBody[model.BackupConflict](t, server.UploadBackup(token, servertest.BuildSnapshot(2), ""), http.StatusPreconditionFailed)

	assert.Equal(t, revision, conflict.Revision)
	assert.Equal(t, backupTime, conflict.LastBackupAt)
	assert.Equal(t, 1, conflict.LessonCount)
	assert.Equal(t, 7, conflict.ReviewCount)
}

func TestRepeatedUploadReturnsSameReceipt(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	revision := server.CreateBackup(token, servertest.BuildSnapshot(1))
	firstResponse := server.UploadBackup(token, servertest.BuildSnapshot(2), revision)
	server.Clock.Advance(time.Minute)

	secondResponse := server.UploadBackup(token, servertest.BuildSnapshot(2), revision)

	secondResponse.RequireStatus(t, http.StatusOK)
	assert.Equal(t, string(firstResponse.Body), string(secondResponse.Body))
}

func TestOneOfTwentyConcurrentUploadsWins(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	revision := server.CreateBackup(token, servertest.BuildSnapshot(100))
	var winningSnapshot []byte

	countByStatus := servertest.SendConcurrently(20, func(index int) servertest.Response {
		response := server.UploadBackup(token, servertest.BuildSnapshot(index), revision)
		if response.Status == http.StatusOK {
			winningSnapshot = servertest.BuildSnapshot(index)
		}
		return response
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusPreconditionFailed: 19}, countByStatus)
	assert.Equal(t, winningSnapshot, server.GetStoredSnapshot(token))
}

func TestOneOfConcurrentFirstUploadsWins(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)

	countByStatus := servertest.SendConcurrently(5, func(index int) servertest.Response {
		return server.UploadBackup(token, servertest.BuildSnapshot(index), "")
	})

	assert.Equal(t, map[int]int{http.StatusOK: 1, http.StatusPreconditionFailed: 4}, countByStatus)
}
