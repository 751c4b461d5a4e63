package api_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

const (
	maxSnapshotsInMemory = 4
	slowClientCount      = maxSnapshotsInMemory + 1
)

func createNumberedAccount(server *servertest.Server, index int) string {
	return server.CreateAccount(fmt.Sprintf("learner-%d@example.com", index))
}

func startStalledUpload(server *servertest.Server, token string) *servertest.PartialRequest {
	return server.StartRequest(servertest.BuildUploadRequest(token, largeSnapshot, ""), 1)
}

func TestUploadBeyondMemoryLimitIsUnavailable(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	releaseLock := server.Database.BeginTransaction(t, "LOCK TABLE backups")
	var blockedUploads []*servertest.PartialRequest
	for index := range maxSnapshotsInMemory {
		request := servertest.BuildUploadRequest(createNumberedAccount(server, index), servertest.BuildSnapshot(1), "")
		blockedUploads = append(blockedUploads, server.StartRequest(request, 0))
	}
	server.Database.WaitForBlockedQueries(t, maxSnapshotsInMemory)

	response := server.UploadBackup(token, servertest.BuildSnapshot(1), "")
	releaseLock()

	response.RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
	assert.Equal(t, "5", response.Header.Get("Retry-After"))
	for _, upload := range blockedUploads {
		upload.ReadResponse().RequireStatus(t, http.StatusOK)
	}
}

func TestStalledUploadsDoNotBlockOtherAccounts(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	for index := range slowClientCount {
		startStalledUpload(server, createNumberedAccount(server, index))
	}

	server.UploadBackup(token, servertest.BuildSnapshot(1), "").RequireStatus(t, http.StatusOK)
}

func TestStalledUnauthenticatedUploadsDoNotBlockAccounts(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	for range slowClientCount {
		startStalledUpload(server, "")
	}

	server.UploadBackup(token, servertest.BuildSnapshot(1), "").RequireStatus(t, http.StatusOK)
}

func TestStalledDownloadsDoNotBlockOtherAccounts(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	for index := range slowClientCount {
		slowToken := createNumberedAccount(server, index)
		server.CreateBackup(slowToken, largeSnapshot)
		server.StartRequest(servertest.Request{Method: http.MethodGet, Path: "/backup", Token: slowToken}, 0).WaitForFirstByte()
	}

	server.UploadBackup(token, servertest.BuildSnapshot(1), "").RequireStatus(t, http.StatusOK)
}

func TestThirdConcurrentTransferOfAccountIsUnavailable(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	startStalledUpload(server, token)
	startStalledUpload(server, token)

	server.DownloadBackup(token).RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
}

func TestAbandonedTransfersReleaseTheirPermits(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	revision := server.CreateBackup(token, largeSnapshot)
	for range 2 {
		download := server.StartRequest(servertest.Request{Method: http.MethodGet, Path: "/backup", Token: token}, 0)
		download.WaitForFirstByte()
		require.NoError(t, download.Connection.Close())
		require.NoError(t, startStalledUpload(server, token).Connection.Close())
	}

	server.UploadBackup(token, servertest.BuildSnapshot(1), revision).RequireStatus(t, http.StatusOK)
}

func TestUploadBeyondDiskLimitIsUnavailable(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t, "MAX_SPOOL_MIB=33")
	slowToken := createNumberedAccount(server, 0)
	server.CreateBackup(slowToken, buildPaddedSnapshot(maxSnapshotBytes))
	server.StartRequest(servertest.Request{Method: http.MethodGet, Path: "/backup", Token: slowToken}, 0).WaitForFirstByte()

	response := server.UploadBackup(server.CreateAccount(email), largeSnapshot, "")

	response.RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
}

func TestFinishedUploadReleasesItsDisk(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t, "MAX_SPOOL_MIB=33")
	token := server.CreateAccount(email)
	revision := server.CreateBackup(token, buildPaddedSnapshot(maxSnapshotBytes))

	server.UploadBackup(token, largeSnapshot, revision).RequireStatus(t, http.StatusOK)
}
