// Package pages serves the public web pages: a team's invite, and those that the app stores require.
// It also serves the files that associate invite links with the app.
package pages

import (
	"embed"
	"html/template"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/gin-gonic/gin/render"
	"golang.org/x/text/language"

	"github.com/mossbit/mossbit/apps/server/internal/config"
	"github.com/mossbit/mossbit/apps/server/internal/team"
)

const contentSecurityPolicy = "default-src 'none'; img-src 'self'; script-src 'self'; style-src 'self'"

var (
	//go:embed static templates
	files embed.FS

	pageNames   = []string{"join", "terms", "privacy", "delete-account"}
	staticPaths = []string{"/static/invite.png", "/static/join.js", "/static/logo.png", "/static/pages.css"}
	// languages starts with the default.
	languages       = []language.Tag{language.English, language.Korean, language.Japanese}
	languageMatcher = language.NewMatcher(languages)
)

type Handler struct {
	PublicURL    string
	SupportEmail string
	Apps         config.MobileApps
}

// RegisterRoutes adds a route per page. The lang parameter, or else Accept-Language, selects the language.
func (h Handler) RegisterRoutes(router gin.IRouter) {
	methods := []string{http.MethodGet, http.MethodHead}
	for _, name := range pageNames {
		router.Match(methods, "/"+name, h.servePage(parseTranslations(name)))
	}
	router.Match(methods, "/.well-known/apple-app-site-association", h.serveAppSiteAssociation)
	router.Match(methods, "/.well-known/assetlinks.json", h.serveAssetLinks)
	for _, path := range staticPaths {
		router.StaticFileFS(path, path, http.FS(files))
	}
}

func (h Handler) servePage(translations []*template.Template) gin.HandlerFunc {
	return func(c *gin.Context) {
		_, index := language.MatchStrings(languageMatcher, c.Query("lang"), c.GetHeader("Accept-Language"))
		c.Header("Content-Language", languages[index].String())
		c.Header("Content-Security-Policy", contentSecurityPolicy)
		c.Writer.Header().Add("Vary", "Accept-Language")
		c.Render(http.StatusOK, render.HTML{Template: translations[index], Data: gin.H{
			"Language":          languages[index].String(),
			"PublicURL":         h.PublicURL,
			"SupportEmail":      h.SupportEmail,
			"InviteCodePattern": team.InviteCodePattern,
			"Apps":              h.Apps,
		}})
	}
}

// parseTranslations returns a page's template for each of languages.
func parseTranslations(pageName string) []*template.Template {
	translations := make([]*template.Template, len(languages))
	for index, tag := range languages {
		directory := "templates/" + tag.String() + "/"
		translations[index] = template.Must(template.ParseFS(files,
			"templates/layout.gohtml", directory+"titles.gohtml", directory+pageName+".gohtml"))
	}
	return translations
}
