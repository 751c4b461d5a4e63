package servertest

import (
	"io"
	"mime/quotedprintable"
	"net"
	"net/mail"
	"regexp"
	"strings"
	"testing"
	"time"

	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/require"
)

// RejectedDomain is the domain whose recipients the SMTP server refuses, naming them in its reply.
const RejectedDomain = "rejected.example.com"

var resetCodePattern = regexp.MustCompile(`\b\d{8}\b`)

// Mail is a message that the SMTP server accepted.
type Mail struct {
	Recipient string
	Header    mail.Header
	Body      string
}

// SMTPServer is an in-process relay without TLS or authentication.
type SMTPServer struct {
	Port  int
	Mails chan Mail
}

// StartSMTPServer listens on a free loopback port until the test ends.
func StartSMTPServer(t *testing.T) *SMTPServer {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, listener.Close()) })
	mails := make(chan Mail, 100)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &smtpSession{mails: mails}, nil
	}))
	// Serve returns an error when the cleanup closes the listener.
	go func() { _ = server.Serve(listener) }()
	return &SMTPServer{Port: listener.Addr().(*net.TCPAddr).Port, Mails: mails}
}

// WaitForMail returns the next accepted mail.
func (s *SMTPServer) WaitForMail(t *testing.T) Mail {
	t.Helper()
	select {
	case message := <-s.Mails:
		return message
	case <-time.After(waitTimeout):
		require.FailNow(t, "no mail arrived", "timeout: %s", waitTimeout)
		return Mail{}
	}
}

// WaitForResetCode returns the code in the next accepted mail.
func (s *SMTPServer) WaitForResetCode(t *testing.T) string {
	t.Helper()
	body := s.WaitForMail(t).Body
	require.Regexp(t, resetCodePattern, body)
	return resetCodePattern.FindString(body)
}

type smtpSession struct {
	mails     chan<- Mail
	recipient string
}

func (*smtpSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*smtpSession) Reset()                               {}
func (*smtpSession) Logout() error                        { return nil }

func (s *smtpSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if strings.HasSuffix(recipient, "@"+RejectedDomain) {
		return &smtp.SMTPError{Code: 550, Message: "no such user: " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *smtpSession) Data(data io.Reader) error {
	message, err := mail.ReadMessage(data)
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(message.Body))
	if err != nil {
		return err
	}
	s.mails <- Mail{Recipient: s.recipient, Header: message.Header, Body: string(body)}
	return nil
}
