package config_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/config"
)

var requiredVariables = []string{
	"DATABASE_URL=postgres://localhost/bolbol",
	"JWT_SECRET=01234567890123456789012345678901",
	"CONTENT_DIRECTORY=/srv/content",
	"SMTP_HOST=smtp.example.com",
	"SMTP_FROM=Bolbol <bolbol@example.com>",
}

func loadServerWith(variables ...string) (config.Server, error) {
	return config.LoadServer(slices.Concat(requiredVariables, variables))
}

func TestLoadServerAppliesSafeDefaults(t *testing.T) {
	server, err := loadServerWith()

	require.NoError(t, err)
	assert.Equal(t, config.HTTP{ListenAddress: ":8080", ContentDirectory: "/srv/content", AuthRequestsPerMinutePerIP: 60, MaxSpoolMiB: 2048}, server.HTTP)
	assert.Equal(t, config.TLSModeStartTLS, server.SMTP.TLS)
}

func TestLoadServerNamesEveryMissingVariable(t *testing.T) {
	_, err := config.LoadServer([]string{"UNRELATED=1"})

	for _, name := range []string{"DATABASE_URL", "JWT_SECRET", "CONTENT_DIRECTORY", "SMTP_HOST", "SMTP_FROM"} {
		assert.ErrorContains(t, err, name)
	}
}

func TestSMTPPortDefaultsByTLSMode(t *testing.T) {
	for mode, expectedPort := range map[string]uint16{"starttls": 587, "tls": 465, "none": 25} {
		server, err := loadServerWith("SMTP_TLS=" + mode)

		require.NoError(t, err)
		assert.Equal(t, expectedPort, server.SMTP.Port)
	}
}

func TestListsIgnoreSpacesAndEmptyEntries(t *testing.T) {
	server, err := loadServerWith("TRUSTED_PROXIES=10.0.0.0/8, ::1,")

	require.NoError(t, err)
	assert.Equal(t, []string{"10.0.0.0/8", "::1"}, server.HTTP.TrustedProxies)
}

func TestLoadServerNamesInvalidVariable(t *testing.T) {
	for name, value := range map[string]string{
		"JWT_SECRET":                      "0123456789012345678901234567890",
		"SMTP_TLS":                        "ssl",
		"SMTP_FROM":                       "Bolbol",
		"SMTP_USERNAME":                   "user-without-password",
		"TRUSTED_PROXIES":                 "proxy.example.com",
		"ALLOWED_ORIGINS":                 "https://example.com/path",
		"AUTH_REQUESTS_PER_MINUTE_PER_IP": "0",
		"MAX_SPOOL_MIB":                   "32",
	} {
		t.Run(name, func(t *testing.T) {
			_, err := loadServerWith(name + "=" + value)

			assert.ErrorContains(t, err, name)
		})
	}
}
