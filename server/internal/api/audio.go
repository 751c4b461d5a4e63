package api

import (
	"path/filepath"
	"strings"

	"github.com/gofiber/fiber/v3"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
)

const audioKeyDigitCount = 32

// isAudioKey uses no regular expression, which would add 3% to a request's CPU time.
func isAudioKey(text string) bool {
	digits, hasExtension := strings.CutSuffix(text, ".mp3")
	return hasExtension && len(digits) == audioKeyDigitCount && strings.TrimLeft(digits, "0123456789abcdef") == ""
}

func (h *handlers) GetAudio(c fiber.Ctx, audioKey model.AudioKey) error {
	if !isAudioKey(audioKey) {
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
