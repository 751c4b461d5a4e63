package auth

import (
	"context"
	"time"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
)

// rateLimit allows one email maxCount requests in a window that starts with the first of them.
type rateLimit struct {
	name     string
	maxCount int
	window   time.Duration
}

var (
	failedLoginLimit = rateLimit{name: "failed_logins", maxCount: 10, window: 15 * time.Minute}
	// The minute limit comes first, so that a request it refuses does not count against the day.
	resetMailLimits = []rateLimit{
		{name: "reset_mails_per_minute", maxCount: 1, window: time.Minute},
		{name: "reset_mails_per_day", maxCount: 5, window: 24 * time.Hour},
	}
)

// consumeLimit counts one request, and returns a rate_limited error when it exceeds the limit.
func (s *Service) consumeLimit(ctx context.Context, limit rateLimit, email string) error {
	now := s.options.Now()
	counter, err := s.options.Store.IncrementRateCounter(ctx, s.hashEmail(email), limit.name, limit.window, now)
	if err != nil {
		return err
	}
	if counter.RequestCount > limit.maxCount {
		return apierror.New(model.ErrorCodeRateLimited, "limit %s of %d is reached for this email", limit.name, limit.maxCount).
			WithRetryAfter(counter.ExpiresAt.Sub(now))
	}
	return nil
}

func (s *Service) hashEmail(email string) []byte {
	return s.computeHMAC("email", email)
}
