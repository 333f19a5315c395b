package mail

import (
	"fmt"
	"io/fs"
	"strings"
	"text/template"
)

// Templates holds a feature's messages, by language. A message "x" is the two templates "x.subject"
// and "x.body".
type Templates map[string]*template.Template

// MustParseTemplates reads mail.en.tmpl and mail.es.tmpl from files, and panics on an error.
func MustParseTemplates(files fs.FS) Templates {
	templates := Templates{}
	for _, language := range []string{"en", "es"} {
		templates[language] = template.Must(template.ParseFS(files, "mail."+language+".tmpl"))
	}
	return templates
}

// Render returns the message called name, addressed to recipient.
func (t Templates) Render(language, name, recipient string, data any) (Message, error) {
	translation, ok := t[language]
	if !ok {
		return Message{}, fmt.Errorf("render message %q: unknown language %q", name, language)
	}
	var subject, body strings.Builder
	if err := translation.ExecuteTemplate(&subject, name+".subject", data); err != nil {
		return Message{}, err
	}
	if err := translation.ExecuteTemplate(&body, name+".body", data); err != nil {
		return Message{}, err
	}
	return Message{To: recipient, Subject: subject.String(), Body: strings.TrimSpace(body.String()) + "\n"}, nil
}
