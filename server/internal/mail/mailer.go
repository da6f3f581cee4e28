// Package mail renders invitation and password reset messages and delivers them by SMTP.
package mail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"
	"net/url"
	"time"

	gomail "github.com/wneessen/go-mail"

	"voisol/internal/apperror"
	"voisol/internal/config"
	"voisol/internal/openapi"
)

// deliveryTimeout is below the app's 15 s request timeout, so staff learn that the relay is unresponsive.
const deliveryTimeout = 10 * time.Second

// Mailer sends each message over its own SMTP connection.
type Mailer struct {
	smtp      config.SMTP
	publicURL string
	timeout   time.Duration
	// rootCAs is nil for the system's certificate authorities.
	rootCAs *x509.CertPool
}

// NewMailer returns a mailer whose links start with publicURL.
func NewMailer(smtp config.SMTP, publicURL string) *Mailer {
	return &Mailer{smtp: smtp, publicURL: publicURL, timeout: deliveryTimeout}
}

// SendInvitation mails the link that lets recipient become the tenant of the home named homeLabel.
func (m *Mailer) SendInvitation(ctx context.Context, recipient string, locale openapi.Locale, homeLabel, token string) error {
	return m.send(ctx, recipient, templateData{
		Translation: invitationTranslations[locale],
		Locale:      locale,
		HomeLabel:   homeLabel,
		Link:        m.buildLink("accept-invite", token),
	})
}

// SendPasswordReset mails the link that lets recipient choose a new password.
func (m *Mailer) SendPasswordReset(ctx context.Context, recipient string, locale openapi.Locale, token string) error {
	return m.send(ctx, recipient, templateData{
		Translation: resetTranslations[locale],
		Locale:      locale,
		Link:        m.buildLink("reset-password", token),
	})
}

func (m *Mailer) buildLink(page, token string) string {
	return m.publicURL + "/app/" + page + "?token=" + url.QueryEscape(token)
}

func (m *Mailer) send(ctx context.Context, recipient string, data templateData) error {
	message, err := buildMessage(m.smtp.From, recipient, data)
	if err != nil {
		return fmt.Errorf("build mail: %w", err)
	}
	if err := m.deliver(ctx, message); err != nil {
		return apperror.New(apperror.MailUnavailable, "the SMTP server did not accept the message").WithCause(err)
	}
	return nil
}

func (m *Mailer) deliver(ctx context.Context, message *gomail.Msg) error {
	client, err := gomail.NewClient(m.smtp.Host, m.buildOptions()...)
	if err != nil {
		return err
	}
	err = client.DialAndSendWithContext(ctx, message)
	if message.IsDelivered() {
		return nil // A failure to close the session does not undo the delivery.
	}
	return err
}

func (m *Mailer) buildOptions() []gomail.Option {
	options := []gomail.Option{
		gomail.WithPort(int(m.smtp.Port)),
		gomail.WithTimeout(m.timeout),
		gomail.WithTLSConfig(&tls.Config{ServerName: m.smtp.Host, RootCAs: m.rootCAs, MinVersion: tls.VersionTLS12}),
	}
	authentication := gomail.SMTPAuthAutoDiscover
	switch m.smtp.TLS {
	case config.SMTPImplicitTLS:
		options = append(options, gomail.WithSSL())
	case config.SMTPNoTLS:
		options = append(options, gomail.WithTLSPolicy(gomail.NoTLS))
		authentication = gomail.SMTPAuthPlainNoEnc
	default:
		options = append(options, gomail.WithTLSPolicy(gomail.TLSMandatory))
	}
	if m.smtp.Username != "" {
		options = append(options,
			gomail.WithSMTPAuth(authentication),
			gomail.WithUsername(m.smtp.Username),
			gomail.WithPassword(m.smtp.Password))
	}
	return options
}
