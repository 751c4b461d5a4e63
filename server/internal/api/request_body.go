package api

import (
	"bytes"
	"errors"
	"io"
	"net"
	"os"
	"strings"
	"time"

	"github.com/go-json-experiment/json"
	"github.com/gofiber/fiber/v3"
	"github.com/valyala/fasthttp"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
)

const (
	maxJSONBodyBytes = 16 << 10
	// chunkedContentLength is the length that fasthttp reports for a chunked body.
	chunkedContentLength = -1
	lingerTimeout        = 30 * time.Second
)

// decodeJSONBody parses a request body of at most maxJSONBodyBytes.
func decodeJSONBody[T any](c fiber.Ctx) (T, error) {
	var value T
	var body bytes.Buffer
	if err := copyBody(c, &body, maxJSONBodyBytes); err != nil {
		return value, err
	}
	if err := json.Unmarshal(body.Bytes(), &value); err != nil {
		// The parser's error can quote a password.
		return value, apierror.New(model.ErrorCodeInvalidRequest, "body is invalid, expected a UTF-8 JSON object with string values")
	}
	return value, nil
}

// copyBody streams an uncompressed request body of at most maxBytes to destination.
func copyBody(c fiber.Ctx, destination io.Writer, maxBytes int) error {
	if encoding := c.Get(fiber.HeaderContentEncoding); encoding != "" && !strings.EqualFold(encoding, "identity") {
		return apierror.New(model.ErrorCodeUnsupportedEncoding, "Content-Encoding is not supported, expected an uncompressed body")
	}
	errTooLarge := apierror.New(model.ErrorCodePayloadTooLarge, "body is too large, expected at most %d bytes", maxBytes)
	if c.Request().Header.ContentLength() > maxBytes {
		return errTooLarge
	}
	stream := c.Request().BodyStream()
	if stream == nil {
		return nil
	}
	byteCount, err := io.Copy(destination, io.LimitReader(clientReader{stream}, int64(maxBytes)+1))
	if byteCount > int64(maxBytes) {
		return errTooLarge
	}
	return err
}

// clientReader turns read failures into client errors, which tells them apart from write failures.
type clientReader struct {
	stream io.Reader
}

func (r clientReader) Read(buffer []byte) (int, error) {
	byteCount, err := r.stream.Read(buffer)
	switch {
	case err == nil || errors.Is(err, io.EOF):
		return byteCount, err
	case errors.Is(err, os.ErrDeadlineExceeded):
		return byteCount, apierror.New(model.ErrorCodeRequestTimeout, "body did not arrive before the read timeout")
	default:
		return byteCount, apierror.New(model.ErrorCodeInvalidRequest, "body is truncated or has invalid chunked encoding")
	}
}

// mayHaveUnreadBody reports whether the client of a refused request may still be sending its body.
func mayHaveUnreadBody(c fiber.Ctx) bool {
	contentLength := c.Request().Header.ContentLength()
	return c.Request().IsBodyStream() && (contentLength > maxJSONBodyBytes || contentLength == chunkedContentLength)
}

// respondWithLingeringClose sends the response, then discards input until the client disconnects.
// Closing a socket with unread input resets it, and the client would see a network error instead
// of the 401, 413 or 503 (RFC 9112, section 9.6).
func respondWithLingeringClose(c fiber.Ctx) {
	var response fasthttp.Response
	c.Response().CopyTo(&response)
	response.SetConnectionClose()
	c.RequestCtx().HijackSetNoResponse(true)
	c.RequestCtx().Hijack(func(connection net.Conn) {
		defer connection.Close()
		// A failure here means that the client has disconnected, so no response can report it.
		_ = connection.SetDeadline(time.Now().Add(lingerTimeout))
		_, _ = response.WriteTo(connection)
		_, _ = io.Copy(io.Discard, connection)
	})
}
