package api

import (
	"context"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/extractors"

	"bolbol/server/internal/api/model"
	"bolbol/server/internal/auth"
	"bolbol/server/internal/storage"
)

var bearerTokenExtractor = extractors.FromAuthHeader("Bearer")

func (h *handlers) Register(c fiber.Ctx) error {
	return respondWithSession(c, fiber.StatusCreated, h.Auth.Register)
}

func (h *handlers) Login(c fiber.Ctx) error {
	return respondWithSession(c, fiber.StatusOK, h.Auth.Login)
}

func (h *handlers) RequestPasswordReset(c fiber.Ctx) error {
	request, err := decodeJSONBody[model.PasswordResetRequest](c)
	if err != nil {
		return err
	}
	return respondWithNoContent(c, request, h.Auth.RequestPasswordReset)
}

func (h *handlers) ConfirmPasswordReset(c fiber.Ctx) error {
	request, err := decodeJSONBody[model.PasswordResetConfirmation](c)
	if err != nil {
		return err
	}
	return respondWithNoContent(c, request, h.Auth.ConfirmPasswordReset)
}

func (h *handlers) Logout(c fiber.Ctx) error {
	session, err := h.authenticate(c)
	if err != nil {
		return err
	}
	return respondWithNoContent(c, session.ID, h.Auth.Logout)
}

func (h *handlers) DeleteAccount(c fiber.Ctx) error {
	session, err := h.authenticate(c)
	if err != nil {
		return err
	}
	return respondWithNoContent(c, session.AccountID, h.Auth.DeleteAccount)
}

// authenticate returns the session of the request's Bearer token. The generated routes do not
// enforce `security`, so the handler of each secured operation calls this first.
func (h *handlers) authenticate(c fiber.Ctx) (storage.Session, error) {
	token, err := bearerTokenExtractor.Extract(c)
	if err != nil {
		return storage.Session{}, auth.ErrUnauthorized
	}
	ctx, cancel := createQueryContext()
	defer cancel()
	return h.Auth.Authenticate(ctx, token)
}

func respondWithSession(c fiber.Ctx, status int, createSession func(context.Context, model.Credentials) (model.Session, error)) error {
	credentials, err := decodeJSONBody[model.Credentials](c)
	if err != nil {
		return err
	}
	ctx, cancel := createQueryContext()
	defer cancel()
	session, err := createSession(ctx, credentials)
	if err != nil {
		return err
	}
	c.Set(fiber.HeaderCacheControl, "no-store")
	return c.Status(status).JSON(session)
}

func respondWithNoContent[T any](c fiber.Ctx, input T, operation func(context.Context, T) error) error {
	ctx, cancel := createQueryContext()
	defer cancel()
	if err := operation(ctx, input); err != nil {
		return err
	}
	return c.SendStatus(fiber.StatusNoContent)
}
