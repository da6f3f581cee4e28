// Package mailtest runs an SMTP server on the loopback interface for tests.
package mailtest

import (
	"io"
	"net"
	"net/netip"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/require"

	"voisol/internal/config"
)

var tokenPattern = regexp.MustCompile(`\?token=(\w+)`)

// Message is a delivered mail, decoded.
type Message struct {
	Recipient string
	Subject   string
	Text      string
	HTML      string
}

// Server records the messages that it accepts.
type Server struct {
	// Config points a mailer at this server.
	Config config.SMTP
	// IsRefusing makes the server reject every recipient.
	IsRefusing atomic.Bool

	mutex    sync.Mutex
	messages []Message
}

// Start listens on a free port until the test ends.
func Start(tb testing.TB) *Server {
	tb.Helper()
	listener, smtpConfig := Listen(tb)
	server := &Server{Config: smtpConfig}
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: server}, nil
	}))
	go func() { _ = smtpServer.Serve(listener) }()
	tb.Cleanup(func() { _ = smtpServer.Close() })
	return server
}

// Listen opens a free port that answers nothing, and returns the configuration that points at it.
func Listen(tb testing.TB) (net.Listener, config.SMTP) {
	tb.Helper()
	listener, err := new(net.ListenConfig).Listen(tb.Context(), "tcp", "127.0.0.1:0")
	require.NoError(tb, err)
	tb.Cleanup(func() { _ = listener.Close() })
	return listener, config.SMTP{
		Host: "127.0.0.1",
		Port: config.Port(netip.MustParseAddrPort(listener.Addr().String()).Port()),
		TLS:  config.SMTPNoTLS,
		From: "Voisol <voisol@example.org>",
	}
}

// ListMessages returns the delivered messages, oldest first.
func (s *Server) ListMessages() []Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return slices.Clone(s.messages)
}

// GetLastMessage returns the newest message and fails the test when there is none.
func (s *Server) GetLastMessage(tb testing.TB) Message {
	tb.Helper()
	messages := s.ListMessages()
	require.NotEmpty(tb, messages, "no mail was delivered")
	return messages[len(messages)-1]
}

// GetLastToken returns the token of the link in the newest message.
func (s *Server) GetLastToken(tb testing.TB) string {
	tb.Helper()
	match := tokenPattern.FindStringSubmatch(s.GetLastMessage(tb).Text)
	require.NotNil(tb, match, "the mail has no link")
	return match[1]
}

type session struct {
	server    *Server
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if s.server.IsRefusing.Load() {
		return &smtp.SMTPError{Code: 451, Message: "service unavailable"}
	}
	s.recipient = recipient
	return nil
}

func (s *session) Data(reader io.Reader) error {
	envelope, err := enmime.ReadEnvelope(reader)
	if err != nil {
		return err
	}
	s.server.mutex.Lock()
	defer s.server.mutex.Unlock()
	s.server.messages = append(s.server.messages, Message{
		Recipient: s.recipient,
		Subject:   envelope.GetHeader("Subject"),
		Text:      envelope.Text,
		HTML:      envelope.HTML,
	})
	return nil
}
