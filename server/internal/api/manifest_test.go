package api_test

import (
	"bytes"
	"fmt"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

func buildManifest(version int) []byte {
	return fmt.Appendf(nil, `{"version":%d,"units":[],"lessons":[],"words":[]}`, version)
}

// publishManifest writes a manifest, waits until the server has loaded it, and returns its ETag.
func publishManifest(t *testing.T, server *servertest.Server, version int) string {
	t.Helper()
	server.WriteContentFile(t, "manifest.json", buildManifest(version))
	servertest.WaitUntil(t, "the manifest is served", func() bool {
		return bytes.Equal(server.Get("/manifest", nil).Body, buildManifest(version))
	})
	return server.Get("/manifest", nil).Header.Get("ETag")
}

func TestManifestIsUnavailableBeforeFirstPublish(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	server.Get("/manifest", nil).RequireError(t, http.StatusServiceUnavailable, model.ErrorCodeUnavailable)
}

func TestManifestIsServedFromFirstRequest(t *testing.T) {
	t.Parallel()
	environment := servertest.CreateEnvironment(t, servertest.CreateDatabase(t))
	environment.WriteContentFile(t, "manifest.json", buildManifest(1))

	response := environment.StartServer(t).Get("/manifest", nil)

	assert.Equal(t, buildManifest(1), response.Body)
}

func TestManifestIsCompressedWhenClientAcceptsGzip(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	publishManifest(t, server, 1)

	response := server.Get("/manifest", nil)

	assert.True(t, response.IsDecompressed)
	assert.Equal(t, "Accept-Encoding", response.Header.Get("Vary"))
}

func TestManifestIsUncompressedWhenClientRefusesGzip(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	publishManifest(t, server, 1)

	for _, acceptEncoding := range []string{"identity", "gzip;q=0"} {
		assert.Equal(t, buildManifest(1), server.Get("/manifest", servertest.Header{"Accept-Encoding": acceptEncoding}).Body)
	}
}

func TestManifestIsNotModifiedForCurrentETag(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	etag := publishManifest(t, server, 1)

	response := server.Get("/manifest", servertest.Header{"If-None-Match": etag, "Cache-Control": "no-cache"})

	response.RequireStatus(t, http.StatusNotModified)
}

func TestPublishInvalidatesETag(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	previousETag := publishManifest(t, server, 1)
	publishManifest(t, server, 2)

	response := server.Get("/manifest", servertest.Header{"If-None-Match": previousETag})

	assert.Equal(t, buildManifest(2), response.Body)
}

func TestCorruptManifestKeepsPreviousVersion(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	publishManifest(t, server, 1)

	server.WriteContentFile(t, "manifest.json", []byte(`{"version":2,"units":[`))

	servertest.WaitUntil(t, "the failure is logged", func() bool { return strings.Contains(server.Logs.String(), "unexpected EOF") })
	assert.Equal(t, buildManifest(1), server.Get("/manifest", nil).Body)
}
