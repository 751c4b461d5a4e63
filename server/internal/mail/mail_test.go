package mail_test

import (
	"log/slog"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"bolbol/server/internal/config"
	"bolbol/server/internal/mail"
	"bolbol/server/internal/servertest"
)

// sendResetCode sends one mail to a relay without TLS, and returns the relay and the sender's log.
func sendResetCode(t *testing.T, tlsMode config.TLSMode, recipient string) (*servertest.SMTPServer, string) {
	t.Helper()
	relay, logs := servertest.StartSMTPServer(t), &servertest.LogBuffer{}
	settings := config.SMTP{Host: "127.0.0.1", Port: uint16(relay.Port), From: "Bolbol <bolbol@example.com>", TLS: tlsMode}
	sender, err := mail.NewSender(settings, slog.New(slog.NewTextHandler(logs, nil)))
	require.NoError(t, err)
	sender.SendResetCode(recipient, "01234567", 10*time.Minute)
	sender.WaitForDeliveries()
	return relay, logs.String()
}

func TestResetMailHasCodeAndLifetime(t *testing.T) {
	relay, _ := sendResetCode(t, config.TLSModeNone, servertest.Email)

	message := relay.WaitForMail(t)

	assert.Equal(t, servertest.Email, message.Recipient)
	assert.Contains(t, message.Header.Get("From"), "bolbol@example.com")
	assert.Contains(t, message.Body, "01234567")
	assert.Contains(t, message.Body, "10 minutes")
}

func TestTLSModesNeverFallBackToPlainText(t *testing.T) {
	for _, tlsMode := range []config.TLSMode{config.TLSModeStartTLS, config.TLSModeImplicit} {
		relay, logText := sendResetCode(t, tlsMode, servertest.Email)

		assert.Empty(t, relay.Mails)
		assert.Contains(t, logText, "reset mail delivery failed")
	}
}

func TestRejectionIsLoggedWithoutRecipient(t *testing.T) {
	_, logText := sendResetCode(t, config.TLSModeNone, "learner@"+servertest.RejectedDomain)

	assert.Contains(t, logText, "SMTP status 550")
	assert.NotContains(t, logText, servertest.RejectedDomain)
}
