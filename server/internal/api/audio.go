package api

import (
	"path/filepath"
	"regexp"

	"github.com/gofiber/fiber/v3"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
)

var audioKeyPattern = regexp.MustCompile(`^[0-9a-f]{32}\.mp3$`)

func (h *handlers) GetAudio(c fiber.Ctx, audioKey model.AudioKey) error {
	if !audioKeyPattern.MatchString(audioKey) {
		return apierror.New(model.ErrorCodeNotFound, "audioKey is invalid, expected 32 hexadecimal digits and .mp3")
	}
	if err := c.SendFile(filepath.Join(h.audioDirectory, audioKey), fiber.SendFile{ByteRange: true}); err != nil {
		return err
	}
	if c.Response().StatusCode() == fiber.StatusRequestedRangeNotSatisfiable {
		return apierror.New(model.ErrorCodeRangeNotSatisfiable, "Range is invalid or outside the file")
	}
	c.Set(fiber.HeaderContentType, "audio/mpeg")
	c.Set(fiber.HeaderCacheControl, "public, max-age=31536000, immutable")
	return nil
}
