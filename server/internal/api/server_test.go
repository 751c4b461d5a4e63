package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

const previewOrigin = "http://localhost:8081"

func TestHealthSucceedsWithDatabase(t *testing.T) {
	t.Parallel()

	servertest.StartServer(t).Get("/health", nil).RequireStatus(t, http.StatusOK)
}

func TestUnknownPathIsJSONError(t *testing.T) {
	t.Parallel()

	servertest.StartServer(t).Get("/unknown", nil).RequireError(t, http.StatusNotFound, model.ErrorCodeNotFound)
}

func TestUnsupportedMethodIsJSONError(t *testing.T) {
	t.Parallel()

	servertest.StartServer(t).Get("/auth/login", nil).RequireError(t, http.StatusMethodNotAllowed, model.ErrorCodeMethodNotAllowed)
}

func TestInternalErrorIsLoggedAndNotSent(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	server.Database.Execute(t, "DROP TABLE backups")

	message := server.DownloadBackup(token).RequireError(t, http.StatusInternalServerError, model.ErrorCodeInternalError)

	assert.Equal(t, "internal server error", message)
	assert.Contains(t, server.Logs.String(), "SQLSTATE 42P01")
}

func TestCORSAllowsNoOriginByDefault(t *testing.T) {
	t.Parallel()

	response := servertest.StartServer(t).Get("/health", servertest.Header{"Origin": previewOrigin})

	response.RequireStatus(t, http.StatusOK)
	assert.Empty(t, response.Header.Get("Access-Control-Allow-Origin"))
}

func TestCORSExposesHeadersToAllowedOrigin(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t, "ALLOWED_ORIGINS="+previewOrigin)

	response := server.Get("/manifest", servertest.Header{"Origin": previewOrigin})

	assert.Equal(t, previewOrigin, response.Header.Get("Access-Control-Allow-Origin"))
	assert.Equal(t, "ETag, Retry-After", response.Header.Get("Access-Control-Expose-Headers"))
}
