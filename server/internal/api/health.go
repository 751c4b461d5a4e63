package api

import (
	"github.com/gofiber/fiber/v3"

	"bolbol/server/internal/api/model"
)

func (h *handlers) GetHealth(c fiber.Ctx) error {
	ctx, cancel := createQueryContext()
	defer cancel()
	if err := h.Store.Ping(ctx); err != nil {
		h.Logger.Error("health check failed", "error", err)
		return errDatabaseUnavailable
	}
	return c.JSON(model.Health{Status: "ok"})
}
