package mail

import (
	_ "embed" // For the template.
	"html/template"
	"strings"
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/i18n"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

var (
	//go:embed sign_in.gohtml
	signInSource   string
	signInTemplate = template.Must(template.New("sign_in").Parse(signInSource))
)

type signInContent struct {
	Locale                             openapi.Locale
	Heading, Code, Instruction, Notice string
}

// BuildSignInMessage returns the email with a sign-in code that is valid for lifetime.
func BuildSignInMessage(to, code string, lifetime time.Duration, locale openapi.Locale) (Message, error) {
	params := i18n.Params{"Code": code, "Minutes": int(lifetime.Minutes())}
	content := signInContent{
		Locale:      locale,
		Heading:     i18n.Translate(locale, "auth.signInCode.heading", params),
		Code:        code,
		Instruction: i18n.Translate(locale, "auth.signInCode.instruction", params),
		Notice:      i18n.Translate(locale, "auth.signInCode.notice", params),
	}
	var html strings.Builder
	if err := signInTemplate.Execute(&html, content); err != nil {
		return Message{}, err
	}
	return Message{
		To:      to,
		Subject: i18n.Translate(locale, "auth.signInCode.subject", params),
		Text:    strings.Join([]string{content.Heading, content.Code, content.Instruction, content.Notice}, "\n\n"),
		HTML:    html.String(),
	}, nil
}
