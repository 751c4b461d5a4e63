// Package config reads and validates the server's environment variables.
package config

import (
	"errors"
	"fmt"
	"net/mail"
	"net/netip"
	"net/url"
	"strings"

	"github.com/caarlos0/env/v11"
)

const (
	minJWTSecretBytes = 32
	// minSpoolMiB holds the largest snapshot together with the envelope of its download.
	minSpoolMiB = 33
)

// TLSMode is the transport security of an SMTP connection.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSModeStartTLS TLSMode = "starttls"
	TLSModeImplicit TLSMode = "tls"
	TLSModeNone     TLSMode = "none"
)

var defaultSMTPPorts = map[TLSMode]uint16{TLSModeStartTLS: 587, TLSModeImplicit: 465, TLSModeNone: 25}

// Database is the configuration of `server migrate`.
type Database struct {
	URL string `env:"DATABASE_URL,notEmpty"`
}

// SMTP is the configuration of the relay that delivers mail.
type SMTP struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     uint16  `env:"SMTP_PORT"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	From     string  `env:"SMTP_FROM,notEmpty"`
	TLS      TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
}

// HTTP is the configuration of the API.
type HTTP struct {
	ListenAddress              string   `env:"LISTEN_ADDRESS" envDefault:":8080"`
	ContentDirectory           string   `env:"CONTENT_DIRECTORY,notEmpty"`
	TrustedProxies             []string `env:"TRUSTED_PROXIES"`
	AllowedOrigins             []string `env:"ALLOWED_ORIGINS"`
	AuthRequestsPerMinutePerIP int      `env:"AUTH_REQUESTS_PER_MINUTE_PER_IP" envDefault:"60"`
	MaxSpoolMiB                int64    `env:"MAX_SPOOL_MIB" envDefault:"2048"`
}

// Server is the configuration of `server serve`.
type Server struct {
	Database  Database
	SMTP      SMTP
	HTTP      HTTP
	JWTSecret string `env:"JWT_SECRET,notEmpty"`
}

// LoadDatabase reads a Database from "NAME=value" strings.
func LoadDatabase(environment []string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: env.ToMap(environment)})
}

// LoadServer reads a Server from "NAME=value" strings. The error lists each invalid setting.
func LoadServer(environment []string) (Server, error) {
	server, err := env.ParseAsWithOptions[Server](env.Options{Environment: env.ToMap(environment)})
	if err != nil {
		return Server{}, err
	}
	if server.SMTP.Port == 0 {
		server.SMTP.Port = defaultSMTPPorts[server.SMTP.TLS]
	}
	server.HTTP.TrustedProxies = trimEntries(server.HTTP.TrustedProxies)
	server.HTTP.AllowedOrigins = trimEntries(server.HTTP.AllowedOrigins)
	return server, errors.Join(validateJWTSecret(server.JWTSecret), server.SMTP.validate(), server.HTTP.validate())
}

func trimEntries(entries []string) []string {
	var trimmedEntries []string
	for _, entry := range entries {
		if entry = strings.TrimSpace(entry); entry != "" {
			trimmedEntries = append(trimmedEntries, entry)
		}
	}
	return trimmedEntries
}

func validateJWTSecret(secret string) error {
	if len(secret) < minJWTSecretBytes {
		return fmt.Errorf("JWT_SECRET has %d bytes, expected at least %d", len(secret), minJWTSecretBytes)
	}
	return nil
}

func (s SMTP) validate() error {
	var errs []error
	if _, isKnown := defaultSMTPPorts[s.TLS]; !isKnown {
		errs = append(errs, fmt.Errorf("SMTP_TLS is %q, expected starttls, tls or none", s.TLS))
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		errs = append(errs, fmt.Errorf("SMTP_FROM is %q, expected an email address", s.From))
	}
	if (s.Username == "") != (s.Password == "") {
		errs = append(errs, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together"))
	}
	return errors.Join(errs...)
}

func (h HTTP) validate() error {
	var errs []error
	if h.AuthRequestsPerMinutePerIP < 1 {
		errs = append(errs, fmt.Errorf("AUTH_REQUESTS_PER_MINUTE_PER_IP is %d, expected at least 1", h.AuthRequestsPerMinutePerIP))
	}
	if h.MaxSpoolMiB < minSpoolMiB {
		errs = append(errs, fmt.Errorf("MAX_SPOOL_MIB is %d, expected at least %d", h.MaxSpoolMiB, minSpoolMiB))
	}
	for _, proxy := range h.TrustedProxies {
		if !isAddressOrPrefix(proxy) {
			errs = append(errs, fmt.Errorf("TRUSTED_PROXIES has %q, expected an IP address or CIDR range", proxy))
		}
	}
	for _, origin := range h.AllowedOrigins {
		if !isOrigin(origin) {
			errs = append(errs, fmt.Errorf("ALLOWED_ORIGINS has %q, expected http(s)://host[:port] or *", origin))
		}
	}
	return errors.Join(errs...)
}

func isAddressOrPrefix(text string) bool {
	_, addressErr := netip.ParseAddr(text)
	_, prefixErr := netip.ParsePrefix(text)
	return addressErr == nil || prefixErr == nil
}

func isOrigin(text string) bool {
	if text == "*" {
		return true
	}
	parsed, err := url.Parse(text)
	if err != nil || parsed.Host == "" || (parsed.Scheme != "http" && parsed.Scheme != "https") {
		return false
	}
	return strings.TrimSuffix(text, "/") == parsed.Scheme+"://"+parsed.Host
}
