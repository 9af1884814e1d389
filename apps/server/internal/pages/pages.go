// Package pages serves the public web pages that the app stores require.
package pages

import (
	"embed"
	"encoding/base64"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"golang.org/x/text/language"
)

const contentSecurityPolicy = "default-src 'none'; img-src data:; style-src 'unsafe-inline'"

var (
	//go:embed templates
	templateFiles embed.FS
	//go:embed logo.png
	logo []byte

	pageNames = []string{"terms", "privacy", "delete-account"}
	// languages starts with the default.
	languages       = []language.Tag{language.English, language.Korean, language.Japanese}
	languageMatcher = language.NewMatcher(languages)
)

type Handler struct {
	supportEmail string
}

func NewHandler(supportEmail string) Handler {
	return Handler{supportEmail: supportEmail}
}

// RegisterRoutes adds a route per page. The lang parameter, or else Accept-Language, selects the language.
func (h Handler) RegisterRoutes(router gin.IRouter) {
	for _, name := range pageNames {
		router.Match([]string{http.MethodGet, http.MethodHead}, "/"+name, h.servePage(parseTranslations(name)))
	}
}

func (h Handler) servePage(translations []*template.Template) gin.HandlerFunc {
	return func(c *gin.Context) {
		_, index := language.MatchStrings(languageMatcher, c.Query("lang"), c.GetHeader("Accept-Language"))
		c.Header("Content-Language", languages[index].String())
		c.Header("Content-Security-Policy", contentSecurityPolicy)
		c.Writer.Header().Add("Vary", "Accept-Language")
		c.Render(http.StatusOK, render.HTML{Template: translations[index], Data: gin.H{
			"Language":     languages[index].String(),
			"SupportEmail": h.supportEmail,
			"LogoBase64":   base64.StdEncoding.EncodeToString(logo),
		}})
	}
}

// parseTranslations returns a page's template for each of languages.
func parseTranslations(pageName string) []*template.Template {
	translations := make([]*template.Template, len(languages))
	for index, tag := range languages {
		directory := "templates/" + tag.String() + "/"
		translations[index] = template.Must(template.ParseFS(templateFiles,
			"templates/layout.gohtml", directory+"titles.gohtml", directory+pageName+".gohtml"))
	}
	return translations
}
