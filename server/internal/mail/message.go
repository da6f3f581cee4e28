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

// templateData is the data of both templates.
type templateData struct {
	Translation translation
	Locale      openapi.Locale
	HomeLabel   string
	Link        string
}

func buildMessage(sender, recipient string, data templateData) (*gomail.Msg, error) {
	// On one line, a label cannot pass for a paragraph of the text part.
	data.HomeLabel = strings.Join(strings.Fields(data.HomeLabel), " ")

	message := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	message.Subject(data.Translation.Subject)
	message.SetGenHeader("Auto-Submitted", "auto-generated")
	message.SetGenHeader(gomail.HeaderContentLang, string(data.Locale))
	return message, errors.Join(
		message.From(sender),
		message.To(recipient),
		message.SetBodyTextTemplate(textTemplate, data),
		message.AddAlternativeHTMLTemplate(htmlTemplate, data),
	)
}
