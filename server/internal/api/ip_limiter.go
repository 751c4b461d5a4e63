package api

import (
	"net/netip"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/limiter"

	"bolbol/server/internal/api/apierror"
	"bolbol/server/internal/api/model"
)

// ipv6SubnetBits is the prefix length of the network that one IPv6 subscriber controls.
const ipv6SubnetBits = 64

// createIPLimiter returns a middleware that counts requests by client address, in this process.
func createIPLimiter(requestsPerMinute int) fiber.Handler {
	return limiter.New(limiter.Config{
		Max:          requestsPerMinute,
		Expiration:   time.Minute,
		KeyGenerator: getClientKey,
		LimitReached: func(fiber.Ctx) error {
			// The middleware has set Retry-After.
			return apierror.New(model.ErrorCodeRateLimited, "limit of %d requests a minute is reached for this IP address", requestsPerMinute)
		},
	})
}

func getClientKey(c fiber.Ctx) string {
	address, err := netip.ParseAddr(c.IP())
	if err != nil {
		return c.RequestCtx().RemoteIP().String()
	}
	if address = address.Unmap(); address.Is4() {
		return address.String()
	}
	return netip.PrefixFrom(address, ipv6SubnetBits).Masked().String()
}
