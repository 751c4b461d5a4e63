package api

import (
	"errors"
	"math"
	"net/http"
	"strconv"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
	"bolbol/server/internal/storage"
)

const unavailableRetryDelay = 5 * time.Second

var statusByErrorCode = map[model.ErrorCode]int{
	model.ErrorCodeInvalidRequest:      fiber.StatusBadRequest,
	model.ErrorCodeInvalidEmail:        fiber.StatusBadRequest,
	model.ErrorCodeInvalidPassword:     fiber.StatusBadRequest,
	model.ErrorCodeInvalidResetCode:    fiber.StatusBadRequest,
	model.ErrorCodeInvalidSnapshot:     fiber.StatusBadRequest,
	model.ErrorCodeInvalidCredentials:  fiber.StatusUnauthorized,
	model.ErrorCodeUnauthorized:        fiber.StatusUnauthorized,
	model.ErrorCodeNotFound:            fiber.StatusNotFound,
	model.ErrorCodeBackupNotFound:      fiber.StatusNotFound,
	model.ErrorCodeMethodNotAllowed:    fiber.StatusMethodNotAllowed,
	model.ErrorCodeRequestTimeout:      fiber.StatusRequestTimeout,
	model.ErrorCodeEmailTaken:          fiber.StatusConflict,
	model.ErrorCodeBackupConflict:      fiber.StatusPreconditionFailed,
	model.ErrorCodePayloadTooLarge:     fiber.StatusRequestEntityTooLarge,
	model.ErrorCodeUnsupportedEncoding: fiber.StatusUnsupportedMediaType,
	model.ErrorCodeRangeNotSatisfiable: fiber.StatusRequestedRangeNotSatisfiable,
	model.ErrorCodeUpgradeRequired:     fiber.StatusUpgradeRequired,
	model.ErrorCodeRateLimited:         fiber.StatusTooManyRequests,
	model.ErrorCodeInternalError:       fiber.StatusInternalServerError,
	model.ErrorCodeUnavailable:         fiber.StatusServiceUnavailable,
}

// errorCodeByFiberStatus covers the errors that Fiber raises. Any other of them is invalid_request.
var errorCodeByFiberStatus = map[int]model.ErrorCode{
	fiber.StatusNotFound:         model.ErrorCodeNotFound,
	fiber.StatusMethodNotAllowed: model.ErrorCodeMethodNotAllowed,
	fiber.StatusRequestTimeout:   model.ErrorCodeRequestTimeout,
	fiber.StatusUpgradeRequired:  model.ErrorCodeUpgradeRequired,
}

var errDatabaseUnavailable = createUnavailableError("the database is unavailable")

func createUnavailableError(message string) *apierror.Error {
	return &apierror.Error{Code: model.ErrorCodeUnavailable, Message: message, RetryAfter: unavailableRetryDelay}
}

// handleError writes the response for an error that a handler or Fiber returned.
func (h *handlers) handleError(c fiber.Ctx, err error) error {
	apiError := h.convertError(c, err)
	if apiError.RetryAfter > 0 {
		c.Set(fiber.HeaderRetryAfter, strconv.Itoa(int(math.Ceil(apiError.RetryAfter.Seconds()))))
	}
	if apiError.Code == model.ErrorCodeUnauthorized {
		c.Set(fiber.HeaderWWWAuthenticate, "Bearer")
	}
	body := model.Error{Code: apiError.Code, Message: apiError.Message}
	if err := c.Status(statusByErrorCode[apiError.Code]).JSON(body); err != nil {
		return err
	}
	if mayHaveUnreadBody(c) {
		respondWithLingeringClose(c)
	}
	return nil
}

// convertError logs an unexpected error, and returns the description that the client may see.
func (h *handlers) convertError(c fiber.Ctx, err error) *apierror.Error {
	if apiError, isAPIError := errors.AsType[*apierror.Error](err); isAPIError {
		return apiError
	}
	// The message of a fiber.Error can hold a file path or request bytes, so only its status is used.
	if fiberError, isFiberError := errors.AsType[*fiber.Error](err); isFiberError {
		code, isMapped := errorCodeByFiberStatus[fiberError.Code]
		if !isMapped {
			code = model.ErrorCodeInvalidRequest
		}
		return &apierror.Error{Code: code, Message: strings.ToLower(http.StatusText(fiberError.Code))}
	}
	h.Logger.Error("request failed", "method", c.Method(), "route", c.Route().Path, "error", err)
	if storage.IsUnavailable(err) {
		return errDatabaseUnavailable
	}
	return apierror.New(model.ErrorCodeInternalError, "internal server error")
}
