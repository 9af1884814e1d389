package pages

import (
	"net/http"
	"net/http/httptest"
	"regexp"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/config"
)

var testApps = config.MobileApps{
	AppleTeamID:             "ABCDE12345",
	BundleID:                "test.mossbit.ios",
	AppStoreID:              "1234567890",
	PackageName:             "test.mossbit.android",
	CertificateFingerprints: []string{"AA:01", "BB:02"},
}

func getPage(t *testing.T, target, acceptLanguage string) *httptest.ResponseRecorder {
	t.Helper()
	gin.SetMode(gin.TestMode)
	router := gin.New()
	Handler{PublicURL: "https://mossbit.test", SupportEmail: "help&care@example.com", Apps: testApps}.RegisterRoutes(router)
	request := httptest.NewRequest(http.MethodGet, target, nil)
	request.Header.Set("Accept-Language", acceptLanguage)
	response := httptest.NewRecorder()
	router.ServeHTTP(response, request)
	require.Equal(t, http.StatusOK, response.Code)
	return response
}

func TestEveryLegalPageHasItsTitleAndTheEscapedSupportEmail(t *testing.T) {
	for target, expectedTitle := range map[string]string{
		"/terms?lang=en": "Terms of use", "/privacy?lang=en": "Privacy policy", "/delete-account?lang=en": "Delete your account",
		"/terms?lang=ko": "이용약관", "/privacy?lang=ko": "개인정보 처리방침", "/delete-account?lang=ko": "계정 삭제",
		"/terms?lang=ja": "利用規約", "/privacy?lang=ja": "プライバシーポリシー", "/delete-account?lang=ja": "アカウントの削除",
	} {
		html := getPage(t, target, "").Body.String()

		assert.Contains(t, html, "<h1>"+expectedTitle+"</h1>")
		assert.Contains(t, html, ">help&amp;care@example.com</a>", target)
	}
}

func TestInvitePageOffersTheAppInEachLanguage(t *testing.T) {
	for locale, expectedLabel := range map[string]string{"en": "Open in Mossbit", "ko": "Mossbit에서 열기", "ja": "Mossbitで開く"} {
		assert.Contains(t, getPage(t, "/join", locale).Body.String(), `<a id="app-link" class="button">`+expectedLabel+"</a>")
	}
}

func TestInvitePageLinksToBothStoresInEachLanguage(t *testing.T) {
	for _, tag := range languages {
		html := getPage(t, "/join", tag.String()).Body.String()

		assert.Contains(t, html, `href="https://apps.apple.com/app/id1234567890"`, tag)
		assert.Contains(t, html, `href="https://play.google.com/store/apps/details?id=test.mossbit.android"`, tag)
	}
}

func TestEveryFileThatTheInvitePageReferencesIsServed(t *testing.T) {
	paths := regexp.MustCompile(`static/[\w.-]+`).FindAllString(getPage(t, "/join", "").Body.String(), -1)

	require.NotEmpty(t, paths)
	for _, path := range paths {
		assert.NotZero(t, getPage(t, "/"+path, "").Body.Len(), path)
	}
}

func TestLanguageComesFromTheParameterThenTheHeader(t *testing.T) {
	cases := []struct{ target, acceptLanguage, expected string }{
		{"/terms", "", "en"},
		{"/terms", "de-DE", "en"},
		{"/terms", "ko-KR,ko;q=0.9,en;q=0.8", "ko"},
		{"/terms?lang=ja", "ko-KR", "ja"},
		{"/terms?lang=JA-jp", "", "ja"},
		{"/terms?lang=%3Cb%3E", "ko", "ko"},
	}
	for _, testCase := range cases {
		response := getPage(t, testCase.target, testCase.acceptLanguage)

		assert.Equal(t, testCase.expected, response.Header().Get("Content-Language"), "%+v", testCase)
	}
}
