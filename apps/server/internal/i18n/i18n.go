// Package i18n translates the text that the server sends to people, such as mail and pushes.
package i18n

import (
	"embed"
	"io/fs"

	goi18n "github.com/nicksnyder/go-i18n/v2/i18n"
	"golang.org/x/text/language"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// messageFiles holds one file per domain and locale, named <domain>.<locale>.json.
//
//go:embed messages/*.json
var messageFiles embed.FS

var bundle = mustLoadBundle()

// Params holds the values of a message's {{.Name}} placeholders.
type Params map[string]any

// Translate returns a message as plain text. It panics on an unknown messageID.
func Translate(locale openapi.Locale, messageID string, params Params) string {
	return goi18n.NewLocalizer(bundle, string(locale)).MustLocalize(&goi18n.LocalizeConfig{
		MessageID:    messageID,
		TemplateData: params,
	})
}

func mustLoadBundle() *goi18n.Bundle {
	paths, err := fs.Glob(messageFiles, "messages/*.json")
	if err != nil {
		panic(err)
	}
	result := goi18n.NewBundle(language.English)
	for _, path := range paths {
		if _, err := result.LoadMessageFileFS(messageFiles, path); err != nil {
			panic(err)
		}
	}
	return result
}
