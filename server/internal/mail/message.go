package mail

import (
	"embed"
	"errors"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	gomail "github.com/wneessen/go-mail"

	"voisol/internal/openapi"
)

//go:embed templates
var templateFiles embed.FS

var (
	textTemplate = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/message.txt"))
	htmlTemplate = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/message.html"))
)

// letter is the data of both templates.
type letter struct {
	Wording   wording
	Locale    openapi.Locale
	HomeLabel string
	Link      string
}

func buildMessage(sender, recipient string, content letter) (*gomail.Msg, error) {
	// On one line, a label cannot pass for a paragraph of the text part.
	content.HomeLabel = strings.Join(strings.Fields(content.HomeLabel), " ")

	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(content.Wording.Subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetGenHeader(gomail.HeaderContentLang, string(content.Locale))
	return message, errors.Join(
		message.From(sender),
		message.To(recipient),
		message.SetBodyTextTemplate(textTemplate, content),
		message.AddAlternativeHTMLTemplate(htmlTemplate, content),
	)
}
