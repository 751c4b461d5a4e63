// Package mail sends the password reset mail through an SMTP relay.
package mail

import (
	"errors"
	"fmt"
	"log/slog"
	"sync"
	"time"

	gomail "github.com/wneessen/go-mail"

	"bolbol/server/internal/config"
)

const (
	smtpTimeout  = 15 * time.Second
	resetSubject = "Your Bolbol password reset code"
	resetBody    = `Your code is %s

Enter it in Bolbol to choose a new password.
It works once, for the next %d minutes.

If you didn't ask for it, you can ignore this email.
Your password stays the same.
`
)

// Sender delivers mail in the background. It is safe for concurrent use.
type Sender struct {
	client     *gomail.Client
	from       string
	logger     *slog.Logger
	deliveries sync.WaitGroup
}

// NewSender returns a Sender. It does not connect until a mail is sent.
func NewSender(smtp config.SMTP, logger *slog.Logger) (*Sender, error) {
	options := []gomail.Option{gomail.WithPort(int(smtp.Port)), gomail.WithTimeout(smtpTimeout)}
	switch smtp.TLS {
	case config.TLSModeStartTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	case config.TLSModeImplicit:
		options = append(options, gomail.WithSSL())
	case config.TLSModeNone:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
	}
	if smtp.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(smtp.Username),
			gomail.WithPassword(smtp.Password),
		)
	}
	client, err := gomail.NewClient(smtp.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("configure SMTP client: %w", err)
	}
	return &Sender{client: client, from: smtp.From, logger: logger}, nil
}

// SendResetCode starts the delivery of a reset code and returns at once. A failure is logged.
func (s *Sender) SendResetCode(recipient, code string, lifetime time.Duration) {
	s.deliveries.Go(func() {
		if err := s.deliver(recipient, resetSubject, fmt.Sprintf(resetBody, code, int(lifetime.Minutes()))); err != nil {
			s.logger.Error("reset mail delivery failed", "error", err)
		}
	})
}

// WaitForDeliveries blocks until every started delivery has ended.
func (s *Sender) WaitForDeliveries() {
	s.deliveries.Wait()
}

// deliver sends one plain-text mail. Its error never contains the recipient.
func (s *Sender) deliver(recipient, subject, body string) error {
	message := gomail.NewMsg()
	if err := message.From(s.from); err != nil {
		return err
	}
	if err := message.To(recipient); err != nil {
		return errors.New("recipient is not a valid SMTP address")
	}
	message.Subject(subject)
	message.SetBodyString(gomail.TypeTextPlain, body)

	err := s.client.DialAndSend(message)
	if sendError, isSendError := errors.AsType[*gomail.SendError](err); isSendError {
		// The text of a SendError, and the relay's reply in it, can name the recipient.
		return fmt.Errorf("%s: SMTP status %d", sendError.Reason, sendError.ErrorCode())
	}
	return err
}
