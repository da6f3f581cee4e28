// Package mailtest runs an SMTP server on the loopback interface for tests.
package mailtest

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"log"
	"net"
	"net/http/httptest"
	"net/netip"
	"regexp"
	"slices"
	"sync"
	"sync/atomic"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/jhillyerd/enmime/v2"
	"github.com/stretchr/testify/require"

	"voisol/internal/config"
)

var tokenPattern = regexp.MustCompile(`\?token=(\w+)`)

// Message is a delivered mail, decoded.
type Message struct {
	// Login is the "username:password" of the SMTP session, if it authenticated.
	Login     string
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

// Start listens on a free port, without TLS, until the test ends.
func Start(tb testing.TB) *Server {
	tb.Helper()
	listener, smtpConfig := Listen(tb)
	server := &Server{Config: smtpConfig}
	server.serve(tb, listener, nil)
	return server
}

// StartWithTLS is Start for a TLS mode of config.SMTP. It also returns the certificate to trust.
func StartWithTLS(tb testing.TB, mode string) (*Server, *x509.CertPool) {
	tb.Helper()
	// httptest has a certificate for 127.0.0.1.
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates, MinVersion: tls.VersionTLS12}
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())

	listener, smtpConfig := Listen(tb)
	smtpConfig.TLS = mode
	if mode == config.SMTPImplicitTLS {
		listener = tls.NewListener(listener, tlsConfig)
	}
	server := &Server{Config: smtpConfig}
	server.serve(tb, listener, tlsConfig)
	return server, rootCAs
}

func (s *Server) serve(tb testing.TB, listener net.Listener, tlsConfig *tls.Config) {
	tb.Helper()
	smtpServer := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &session{server: s}, nil
	}))
	smtpServer.TLSConfig = tlsConfig
	smtpServer.ErrorLog = log.New(io.Discard, "", 0)
	go func() { _ = smtpServer.Serve(listener) }()
	tb.Cleanup(func() { _ = smtpServer.Close() })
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
	login     string
	recipient string
}

func (s *session) Mail(string, *smtp.MailOptions) error { return nil }
func (s *session) Reset()                               {}
func (s *session) Logout() error                        { return nil }

func (s *session) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *session) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		s.login = username + ":" + password
		return nil
	}), nil
}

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
		Login:     s.login,
		Recipient: s.recipient,
		Subject:   envelope.GetHeader("Subject"),
		Text:      envelope.Text,
		HTML:      envelope.HTML,
	})
	return nil
}
