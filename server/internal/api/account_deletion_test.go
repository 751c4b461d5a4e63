package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

func TestAccountDeletionLeavesNoRowOfTheAccount(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	server.CreateBackup(server.CreateAccount("other@example.com"), servertest.BuildSnapshot(1))
	server.Login("other@example.com", wrongPassword).RequireStatus(t, http.StatusUnauthorized)
	otherAccountRows := server.Database.DumpRows(t)
	token := server.CreateAccount(email)
	server.CreateBackup(token, servertest.BuildSnapshot(2))
	server.Login(email, wrongPassword).RequireStatus(t, http.StatusUnauthorized)
	requestResetCode(t, server)

	server.DeleteAccount(token).RequireStatus(t, http.StatusNoContent)

	assert.ElementsMatch(t, otherAccountRows, server.Database.DumpRows(t))
}

func TestEmailOfDeletedAccountRegistersWithoutItsBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	server.CreateBackup(token, servertest.BuildSnapshot(1))
	server.DeleteAccount(token).RequireStatus(t, http.StatusNoContent)

	newToken := server.CreateAccount(email)

	server.DownloadBackup(newToken).RequireError(t, http.StatusNotFound, model.ErrorCodeBackupNotFound)
}

func TestUploadDuringAccountDeletionStoresNothing(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	commitDeletion := server.Database.BeginTransaction(t, "DELETE FROM accounts")
	waitForUpload := servertest.SendInBackground(func() servertest.Response {
		return server.UploadBackup(token, servertest.BuildSnapshot(1), "")
	})
	server.Database.WaitForBlockedQueries(t, 1)

	commitDeletion()

	waitForUpload().RequireError(t, http.StatusUnauthorized, model.ErrorCodeUnauthorized)
	assert.Empty(t, server.Database.DumpRows(t))
}
