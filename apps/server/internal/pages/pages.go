// Package pages serves the public web pages that the app stores require.
package pages

import (
	"bytes"
	"embed"
	"encoding/base64"
	"fmt"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"golang.org/x/text/language"
)

const contentSecurityPolicy = "default-src 'none'; img-src data:; style-src 'unsafe-inline'"

var (
	//go:embed templates
	templates embed.FS
	//go:embed logo.png
	logo []byte

	pageNames = []string{"terms", "privacy", "delete-account"}
	// languages starts with the default.
	languages       = []language.Tag{language.English, language.Korean, language.Japanese}
	languageMatcher = language.NewMatcher(languages)
)

// page is one page in one language.
type page struct {
	Name     string
	Language string
}

// Handler serves pages that it renders once.
type Handler struct {
	html map[page][]byte
}

func NewHandler(supportEmail string) (*Handler, error) {
	handler := &Handler{html: map[page][]byte{}}
	for _, name := range pageNames {
		for _, tag := range languages {
			key := page{Name: name, Language: tag.String()}
			html, err := renderPage(key, supportEmail)
			if err != nil {
				return nil, fmt.Errorf("render page %s in %s: %w", name, tag, err)
			}
			handler.html[key] = html
		}
	}
	return handler, nil
}

// RegisterRoutes adds a route per page. The lang parameter, or else Accept-Language, selects the language.
func (h *Handler) RegisterRoutes(router gin.IRouter) {
	for _, name := range pageNames {
		router.Match([]string{http.MethodGet, http.MethodHead}, "/"+name, func(c *gin.Context) {
			_, index := language.MatchStrings(languageMatcher, c.Query("lang"), c.GetHeader("Accept-Language"))
			key := page{Name: name, Language: languages[index].String()}
			c.Header("Content-Language", key.Language)
			c.Header("Content-Security-Policy", contentSecurityPolicy)
			c.Writer.Header().Add("Vary", "Accept-Language")
			c.Data(http.StatusOK, "text/html; charset=utf-8", h.html[key])
		})
	}
}

func renderPage(key page, supportEmail string) ([]byte, error) {
	directory := "templates/" + key.Language
	parsed, err := template.ParseFS(templates, "templates/layout.gohtml", directory+"/titles.gohtml", directory+"/"+key.Name+".gohtml")
	if err != nil {
		return nil, err
	}
	var html bytes.Buffer
	err = parsed.Execute(&html, map[string]string{
		"Language":     key.Language,
		"SupportEmail": supportEmail,
		"LogoBase64":   base64.StdEncoding.EncodeToString(logo),
	})
	return html.Bytes(), err
}
