package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

const (
	audioPath  = "/audio/0123456789abcdef0123456789abcdef.mp3"
	audioBytes = "0123456789"
)

func startServerWithClip(t *testing.T) *servertest.Server {
	t.Helper()
	server := servertest.StartServer(t)
	server.WriteContentFile(t, audioPath, []byte(audioBytes))
	return server
}

func TestAudioIsServedAsImmutable(t *testing.T) {
	t.Parallel()

	response := startServerWithClip(t).Get(audioPath, nil)

	response.RequireStatus(t, http.StatusOK)
	assert.Equal(t, audioBytes, string(response.Body))
	assert.Contains(t, response.Header.Get("Cache-Control"), "immutable")
}

func TestAudioServesByteRange(t *testing.T) {
	t.Parallel()

	response := startServerWithClip(t).Get(audioPath, servertest.Header{"Range": "bytes=2-4"})

	response.RequireStatus(t, http.StatusPartialContent)
	assert.Equal(t, "234", string(response.Body))
	assert.Equal(t, "bytes 2-4/10", response.Header.Get("Content-Range"))
}

func TestAudioRejectsRangeOutsideFile(t *testing.T) {
	t.Parallel()

	response := startServerWithClip(t).Get(audioPath, servertest.Header{"Range": "bytes=50-"})

	response.RequireError(t, http.StatusRequestedRangeNotSatisfiable, model.ErrorCodeRangeNotSatisfiable)
}

func TestMissingAudioErrorHasNoFilePath(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	message := server.Get(audioPath, nil).RequireError(t, http.StatusNotFound, model.ErrorCodeNotFound)

	assert.NotContains(t, message, server.ContentDirectory)
}

func TestAudioRejectsPathInKey(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	server.WriteContentFile(t, "private.mp3", []byte(audioBytes))
	server.WriteContentFile(t, "audio/not-a-key.mp3", []byte(audioBytes))

	for _, audioKey := range []string{"../private.mp3", "..%2Fprivate.mp3", "%2e%2e%252Fprivate.mp3", "..%5Cprivate.mp3", "not-a-key.mp3", "%00"} {
		server.Get("/audio/"+audioKey, nil).RequireError(t, http.StatusNotFound, model.ErrorCodeNotFound)
	}
}

func TestAudioRejectsKeyOfValidLengthWithOtherCharacters(t *testing.T) {
	t.Parallel()
	const path = "/audio/0123456789abcdef-123456789abcdef.mp3"
	server := servertest.StartServer(t)
	server.WriteContentFile(t, path, []byte(audioBytes))

	server.Get(path, nil).RequireError(t, http.StatusNotFound, model.ErrorCodeNotFound)
}
