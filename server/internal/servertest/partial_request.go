package servertest

import (
	"bufio"
	"bytes"
	"net"
	"net/http"
	"time"

	"github.com/stretchr/testify/require"
)

const maxHeaderBytes = 4096

// PartialRequest is a request of a slow client, which reads the response only when the test says so.
type PartialRequest struct {
	Connection net.Conn
	client     *Client
	request    *http.Request
	reader     *bufio.Reader
}

// StartRequest sends all of a request but its last unsentByteCount bytes, and reads nothing.
func (c *Client) StartRequest(request Request, unsentByteCount int) *PartialRequest {
	c.t.Helper()
	httpRequest, err := c.buildRequest(request)
	require.NoError(c.t, err)
	var message bytes.Buffer
	message.Grow(len(request.Body) + maxHeaderBytes)
	require.NoError(c.t, httpRequest.Write(&message))

	connection, err := net.Dial("tcp", c.Address)
	require.NoError(c.t, err)
	// The test may have closed the connection.
	c.t.Cleanup(func() { _ = connection.Close() })
	require.NoError(c.t, connection.SetDeadline(time.Now().Add(waitTimeout)))
	_, err = connection.Write(message.Next(message.Len() - unsentByteCount))
	require.NoError(c.t, err)
	return &PartialRequest{Connection: connection, client: c, request: httpRequest, reader: bufio.NewReader(connection)}
}

// WaitForFirstByte waits until the server has started its response.
func (p *PartialRequest) WaitForFirstByte() {
	p.client.t.Helper()
	_, err := p.reader.Peek(1)
	require.NoError(p.client.t, err)
}

// ReadResponse reads the whole response.
func (p *PartialRequest) ReadResponse() Response {
	httpResponse, err := http.ReadResponse(p.reader, p.request)
	if err != nil {
		return Response{Err: err}
	}
	defer httpResponse.Body.Close()
	return p.client.readResponse(p.request, httpResponse)
}
