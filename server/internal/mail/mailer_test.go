package mail

import (
	"reflect"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
	"voisol/internal/config"
	"voisol/internal/mail/mailtest"
	"voisol/internal/openapi"
)

const (
	publicURL = "https://voisol.example.org"
	recipient = "tenant@example.org"
)

func deliverInvitation(t *testing.T, locale openapi.Locale, homeLabel string) mailtest.Message {
	t.Helper()
	server := mailtest.Start(t)
	require.NoError(t, NewMailer(server.Config, publicURL).SendInvitation(t.Context(), recipient, locale, homeLabel, "abc123"))
	return server.GetLastMessage(t)
}

func sendReset(t *testing.T, mailer *Mailer) error {
	t.Helper()
	return mailer.SendPasswordReset(t.Context(), recipient, openapi.LocaleEn, "abc123")
}

func TestInvitationHasItsLinkInBothParts(t *testing.T) {
	message := deliverInvitation(t, openapi.LocaleEn, "12 rue des Lilas")

	assert.Equal(t, "tenant@example.org", message.Recipient)
	assert.Contains(t, message.Text, "https://voisol.example.org/app/accept-invite?token=abc123")
	assert.Contains(t, message.HTML, `href="https://voisol.example.org/app/accept-invite?token=abc123"`)
}

func TestResetLinksToTheResetPage(t *testing.T) {
	server := mailtest.Start(t)

	require.NoError(t, sendReset(t, NewMailer(server.Config, publicURL)))

	assert.Contains(t, server.GetLastMessage(t).Text, "https://voisol.example.org/app/reset-password?token=abc123")
}

func TestFrenchMailKeepsItsAccents(t *testing.T) {
	message := deliverInvitation(t, openapi.LocaleFr, "Allée des Frênes")

	assert.Equal(t, "Votre invitation à Voisol", message.Subject)
	assert.Contains(t, message.Text, "Allée des Frênes")
	assert.Contains(t, message.HTML, "Suivez l’énergie solaire")
}

func TestMarkupInALabelStaysText(t *testing.T) {
	message := deliverInvitation(t, openapi.LocaleEn, "<b>O'Neil</b>")

	assert.Contains(t, message.Text, "<b>O'Neil</b>")
	assert.Contains(t, message.HTML, "&lt;b&gt;O&#39;Neil&lt;/b&gt;")
}

func TestLineBreakInALabelBecomesASpace(t *testing.T) {
	message := deliverInvitation(t, openapi.LocaleEn, "Flat 2\r\nBcc: other@example.org")

	assert.Contains(t, message.Text, "Flat 2 Bcc: other@example.org")
}

func TestBothLanguagesFillTheSameFields(t *testing.T) {
	for _, translations := range []map[openapi.Locale]translation{invitationTranslations, resetTranslations} {
		english, french := reflect.ValueOf(translations[openapi.LocaleEn]), reflect.ValueOf(translations[openapi.LocaleFr])
		for index := range english.NumField() {
			assert.Equal(t, english.Field(index).IsZero(), french.Field(index).IsZero(), english.Type().Field(index).Name)
		}
	}
}

func TestTLSModesAuthenticateAndDeliver(t *testing.T) {
	for _, mode := range []string{config.SMTPStartTLS, config.SMTPImplicitTLS} {
		server, rootCAs := mailtest.StartWithTLS(t, mode)
		smtp := server.Config
		smtp.Username, smtp.Password = "voisol", "secret"
		mailer := NewMailer(smtp, publicURL)
		mailer.rootCAs = rootCAs

		require.NoError(t, sendReset(t, mailer), mode)

		assert.Equal(t, "voisol:secret", server.GetLastMessage(t).Login, mode)
	}
}

func TestTLSModesRefuseAnUntrustedCertificate(t *testing.T) {
	for _, mode := range []string{config.SMTPStartTLS, config.SMTPImplicitTLS} {
		server, _ := mailtest.StartWithTLS(t, mode)

		assert.ErrorContains(t, sendReset(t, NewMailer(server.Config, publicURL)), "failed to verify certificate", mode)
	}
}

func TestTLSModesNeverFallBackToPlainText(t *testing.T) {
	for _, mode := range []string{config.SMTPStartTLS, config.SMTPImplicitTLS} {
		server := mailtest.Start(t)
		smtp := server.Config
		smtp.TLS = mode

		err := sendReset(t, NewMailer(smtp, publicURL))

		assert.True(t, apperror.HasCode(err, apperror.MailUnavailable), mode)
		assert.Empty(t, server.ListMessages(), mode)
	}
}

func TestUnresponsiveServerTimesOut(t *testing.T) {
	_, smtp := mailtest.Listen(t)
	mailer := NewMailer(smtp, publicURL)
	mailer.timeout = 20 * time.Millisecond

	assert.True(t, apperror.HasCode(sendReset(t, mailer), apperror.MailUnavailable))
}
