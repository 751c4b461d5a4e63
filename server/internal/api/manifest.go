package api

import (
	"strings"

	"github.com/gofiber/fiber/v3"

	"bolbol/server/internal/api/model"
)

var errNotPublished = createUnavailableError("no course is published in CONTENT_DIRECTORY")

// GetManifest answers from memory, because SendFile would serve a replaced file for 10 s more.
func (h *handlers) GetManifest(c fiber.Ctx, params model.GetManifestParams) error {
	manifest := h.manifests.getCurrent()
	if !manifest.isPublished() {
		return errNotPublished
	}
	c.Set(fiber.HeaderETag, manifest.etag)
	c.Set(fiber.HeaderCacheControl, "no-cache")
	c.Vary(fiber.HeaderAcceptEncoding)
	// c.Fresh is false under "Cache-Control: no-cache", which some clients add to a conditional request.
	if params.IfNoneMatch != nil && strings.Contains(*params.IfNoneMatch, strings.TrimPrefix(manifest.etag, "W/")) {
		return c.SendStatus(fiber.StatusNotModified)
	}
	c.Set(fiber.HeaderContentType, fiber.MIMEApplicationJSONCharsetUTF8)
	if c.HasHeader(fiber.HeaderAcceptEncoding) && c.AcceptsEncodings("gzip") != "" {
		c.Set(fiber.HeaderContentEncoding, "gzip")
		return c.Send(manifest.gzipBody)
	}
	return c.Send(manifest.body)
}
