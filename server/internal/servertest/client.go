package servertest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/api/model"
)

// Header maps request header names to values.
type Header map[string]string

// Request describes an HTTP request. Token, when set, is sent as the Bearer token.
type Request struct {
	Method string
	Path   string
	Token  string
	Header Header
	Body   []byte
	// IsChunked sends Body without Content-Length.
	IsChunked bool
}

// Response is a fully read HTTP response. When the connection failed, it has only Err.
type Response struct {
	Status int
	Header http.Header
	Body   []byte
	// IsDecompressed is true when the server sent Body with gzip.
	IsDecompressed bool
	Err            error
}

// Client calls one server, and fails the test on any response that openapi.yaml does not allow.
// Its methods that return a Response are safe for concurrent use.
type Client struct {
	Address    string
	t          *testing.T
	httpClient *http.Client
}

func newClient(t *testing.T, address string) *Client {
	t.Helper()
	httpClient := &http.Client{Transport: &http.Transport{}, Timeout: waitTimeout}
	t.Cleanup(httpClient.CloseIdleConnections)
	return &Client{Address: address, t: t, httpClient: httpClient}
}

// Send performs a request.
func (c *Client) Send(request Request) Response {
	httpRequest, err := c.buildRequest(request)
	if err != nil {
		return Response{Err: err}
	}
	httpResponse, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return Response{Err: err}
	}
	defer httpResponse.Body.Close()
	return c.readResponse(httpRequest, httpResponse)
}

// Get performs a GET request without a token.
func (c *Client) Get(path string, header Header) Response {
	return c.Send(Request{Method: http.MethodGet, Path: path, Header: header})
}

// PostJSON performs a POST request with value as its body.
func (c *Client) PostJSON(path string, value any) Response {
	body, err := json.Marshal(value)
	if err != nil {
		return Response{Err: err}
	}
	return c.Send(Request{Method: http.MethodPost, Path: path, Body: body})
}

func (c *Client) buildRequest(request Request) (*http.Request, error) {
	var body io.Reader = bytes.NewReader(request.Body)
	if request.IsChunked {
		body = io.NopCloser(body)
	}
	httpRequest, err := http.NewRequestWithContext(c.t.Context(), request.Method, "http://"+c.Address+request.Path, body)
	if err != nil {
		return nil, err
	}
	if request.Body != nil {
		httpRequest.Header.Set("Content-Type", "application/json")
	}
	if request.Token != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+request.Token)
	}
	for name, value := range request.Header {
		httpRequest.Header.Set(name, value)
	}
	return httpRequest, nil
}

func (c *Client) readResponse(httpRequest *http.Request, httpResponse *http.Response) Response {
	body, err := io.ReadAll(httpResponse.Body)
	if err != nil {
		return Response{Err: err}
	}
	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, IsDecompressed: httpResponse.Uncompressed}
	assert.NoError(c.t, validateResponse(httpRequest, response), "response to %s %s", httpRequest.Method, httpRequest.URL.Path)
	return response
}

// RequireStatus fails the test unless the response has expectedStatus.
func (r Response) RequireStatus(t *testing.T, expectedStatus int) {
	t.Helper()
	require.NoError(t, r.Err)
	require.Equal(t, expectedStatus, r.Status, "body: %.300s", r.Body)
}

// RequireError fails the test unless the response is the expected error, and returns its message.
func (r Response) RequireError(t *testing.T, expectedStatus int, expectedCode model.ErrorCode) string {
	t.Helper()
	body := DecodeBody[model.Error](t, r, expectedStatus)
	require.Equal(t, expectedCode, body.Code)
	return body.Message
}

// DecodeBody checks the response's status and returns its parsed body.
func DecodeBody[T any](t *testing.T, response Response, expectedStatus int) T {
	t.Helper()
	response.RequireStatus(t, expectedStatus)
	var value T
	require.NoError(t, json.Unmarshal(response.Body, &value))
	return value
}
