package api_test

import (
	"bytes"
	"compress/gzip"
	"net"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/servertest"
)

func compressWithGzip(t *testing.T, data []byte) []byte {
	t.Helper()
	var compressed bytes.Buffer
	writer, err := gzip.NewWriterLevel(&compressed, gzip.BestSpeed)
	require.NoError(t, err)
	_, err = writer.Write(data)
	require.NoError(t, err)
	require.NoError(t, writer.Close())
	return compressed.Bytes()
}

func TestInvalidUploadKeepsStoredBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	revision := server.CreateBackup(token, servertest.BuildSnapshot(3))
	oversizedSnapshot := buildPaddedSnapshot(maxSnapshotBytes + 1)

	for name, testCase := range map[string]struct {
		body           []byte
		encoding       string
		isChunked      bool
		expectedStatus int
		expectedCode   model.ErrorCode
	}{
		"empty":                {nil, "", false, http.StatusBadRequest, model.ErrorCodeInvalidRequest},
		"malformed JSON":       {[]byte(`{"schemaVersion":`), "", false, http.StatusBadRequest, model.ErrorCodeInvalidRequest},
		"wrong envelope":       {[]byte(`{"schemaVersion":1}`), "", false, http.StatusBadRequest, model.ErrorCodeInvalidSnapshot},
		"oversized":            {oversizedSnapshot, "", false, http.StatusRequestEntityTooLarge, model.ErrorCodePayloadTooLarge},
		"oversized chunked":    {oversizedSnapshot, "", true, http.StatusRequestEntityTooLarge, model.ErrorCodePayloadTooLarge},
		"oversized compressed": {compressWithGzip(t, oversizedSnapshot), "gzip", false, http.StatusUnsupportedMediaType, model.ErrorCodeUnsupportedEncoding},
	} {
		t.Run(name, func(t *testing.T) {
			request := servertest.BuildUploadRequest(token, testCase.body, revision)
			request.Header["Content-Encoding"], request.IsChunked = testCase.encoding, testCase.isChunked

			server.Send(request).RequireError(t, testCase.expectedStatus, testCase.expectedCode)

			assert.Equal(t, servertest.BuildSnapshot(3), server.GetStoredSnapshot(token))
		})
	}
}

func TestUploadAcceptsSnapshotAtSizeLimit(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)

	server.UploadBackup(token, buildPaddedSnapshot(maxSnapshotBytes), "").RequireStatus(t, http.StatusOK)
}

func TestUploadAcceptsChunkedBody(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	request := servertest.BuildUploadRequest(token, servertest.BuildSnapshot(1000), "")
	request.IsChunked = true

	server.Send(request).RequireStatus(t, http.StatusOK)

	assert.Equal(t, request.Body, server.GetStoredSnapshot(token))
}

func TestOversizedUploadIsRefusedBeforeItsBodyArrives(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)

	upload := server.StartRequest(servertest.BuildUploadRequest(token, make([]byte, maxSnapshotBytes+1), ""), 31<<20)

	upload.ReadResponse().RequireError(t, http.StatusRequestEntityTooLarge, model.ErrorCodePayloadTooLarge)
}

func TestClientThatSendsWholeBodyBeforeReadingReceivesRefusal(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)

	upload := server.StartRequest(servertest.BuildUploadRequest("revoked", largeSnapshot, ""), 0)

	upload.ReadResponse().RequireError(t, http.StatusUnauthorized, model.ErrorCodeUnauthorized)
}

func TestInterruptedUploadKeepsStoredBackup(t *testing.T) {
	t.Parallel()
	server, token := startServerWithAccount(t)
	revision := server.CreateBackup(token, servertest.BuildSnapshot(3))
	upload := server.StartRequest(servertest.BuildUploadRequest(token, servertest.BuildSnapshot(1000), revision), 1)

	require.NoError(t, upload.Connection.(*net.TCPConn).CloseWrite())

	upload.ReadResponse().RequireError(t, http.StatusBadRequest, model.ErrorCodeInvalidRequest)
	assert.Equal(t, servertest.BuildSnapshot(3), server.GetStoredSnapshot(token))
}

func TestAuthOperationsRejectInvalidBody(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	for name, testCase := range map[string]struct {
		body           string
		expectedStatus int
		expectedCode   model.ErrorCode
	}{
		"empty":          {"", http.StatusBadRequest, model.ErrorCodeInvalidRequest},
		"malformed JSON": {`{"email":`, http.StatusBadRequest, model.ErrorCodeInvalidRequest},
		"wrong type":     {`{"email":5}`, http.StatusBadRequest, model.ErrorCodeInvalidRequest},
		"invalid UTF-8":  {"{\"email\":\"\xff\"}", http.StatusBadRequest, model.ErrorCodeInvalidRequest},
		"over 16 KiB":    {strings.Repeat(" ", 16<<10) + "{}", http.StatusRequestEntityTooLarge, model.ErrorCodePayloadTooLarge},
	} {
		t.Run(name, func(t *testing.T) {
			for _, path := range []string{"/auth/register", "/auth/login", "/auth/reset", "/auth/reset/confirm"} {
				server.Send(servertest.Request{Method: http.MethodPost, Path: path, Body: []byte(testCase.body)}).
					RequireError(t, testCase.expectedStatus, testCase.expectedCode)
			}
		})
	}
}

func TestStalledBodyTimesOut(t *testing.T) {
	t.Parallel()
	server := servertest.StartServer(t)
	// fasthttp reads the first 8 KiB of a body, and the handler reads the rest.
	stalledRequests := []*servertest.PartialRequest{
		server.StartRequest(servertest.Request{Method: http.MethodPost, Path: "/auth/login", Body: make([]byte, 100)}, 1),
		server.StartRequest(servertest.Request{Method: http.MethodPost, Path: "/auth/login", Body: make([]byte, 12<<10)}, 1),
	}

	for _, request := range stalledRequests {
		request.ReadResponse().RequireError(t, http.StatusRequestTimeout, model.ErrorCodeRequestTimeout)
	}
}
