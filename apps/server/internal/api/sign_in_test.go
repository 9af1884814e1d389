package api_test

import (
	"errors"
	"testing"
	"time"

	"github.com/oapi-codegen/nullable"
	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const testEmail = "alice@example.com"

func verifyCode(server *apitest.Server, code string) apitest.Response {
	return server.Post("/auth/verify", apitest.JSON{"email": testEmail, "code": code})
}

func submitWrongCodes(server *apitest.Server, attemptCount int) {
	for range attemptCount {
		verifyCode(server, "wrong").RequireError(400, openapi.ErrorCodeInvalidSignInCode)
	}
}

func TestFirstSignInCreatesAnAccountWithDefaults(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(testEmail)

	actual := apitest.Decode[openapi.SignInResult](server.Post("/auth/verify",
		apitest.JSON{"email": testEmail, "code": code, "locale": "ko", "timeZone": "Asia/Seoul"})).User

	assert.Equal(t, openapi.User{
		ID:          actual.ID,
		Email:       testEmail,
		Slime:       openapi.Slime{SproutLevel: 1},
		Locale:      openapi.LocaleKo,
		TimeZone:    "Asia/Seoul",
		CountryCode: nullable.NewNullNullable[string](),
		Alerts:      openapi.AlertSettings{Permission: true, TurnFinished: true, Kudos: true, Nudge: true},
		CreatedAt:   apitest.StartTime,
	}, actual)
}

func TestLaterSignInUpdatesTheTimeZoneAndKeepsTheLocale(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(testEmail)
	code := server.RequestSignInCode(testEmail)

	actual := apitest.Decode[openapi.SignInResult](server.Post("/auth/verify",
		apitest.JSON{"email": testEmail, "code": code, "locale": "ja", "timeZone": "Asia/Tokyo"})).User

	assert.Equal(t, "Asia/Tokyo", actual.TimeZone)
	assert.Equal(t, openapi.LocaleEn, actual.Locale)
}

func TestUnknownTimeZoneDoesNotPreventSignIn(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(testEmail)

	response := server.Post("/auth/verify", apitest.JSON{"email": testEmail, "code": code, "timeZone": "GMT+09:00"})

	assert.Equal(t, "UTC", apitest.Decode[openapi.SignInResult](response).User.TimeZone)
}

func TestEmailIgnoresCaseAndSurroundingSpaces(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, server.SignIn(testEmail).ID, server.SignIn("  Alice@Example.COM ").ID)
}

func TestSignInCodeIgnoresSpacesAndHyphens(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(testEmail)

	verifyCode(server, " "+code[:3]+" - "+code[3:]+"\n").RequireSuccess()
}

func TestSignInMailIsInTheRequestedLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for locale, expected := range map[string]string{"en": "within 10 minutes", "ko": "10분 안에", "ja": "10分以内"} {
		email := locale + "@example.com"

		server.Post("/auth/request", apitest.JSON{"email": email, "locale": locale}).RequireSuccess()

		assert.Contains(t, server.Mail.ListMessages(email)[0].Text, expected)
	}
}

func TestSignInMailDefaultsToTheAccountsLanguage(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(testEmail).Patch("/me", apitest.JSON{"locale": "ja"}).RequireSuccess()

	server.RequestSignInCode(testEmail)

	assert.Contains(t, server.Mail.ListMessages(testEmail)[1].Text, "10分以内")
}

func TestSignInCodeWorksOnceEvenForConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(testEmail)

	actual := apitest.SendConcurrently(5, func(int) apitest.Response { return verifyCode(server, code) })

	assert.Equal(t, map[int]int{200: 1, 400: 4}, actual)
}

func TestSignInCodeExpiresAfter10Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(testEmail)

	server.Clock.Advance(10 * time.Minute)

	verifyCode(server, code).RequireError(400, openapi.ErrorCodeInvalidSignInCode)
}

func TestNewSignInCodeVoidsThePreviousOne(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousCode := server.RequestSignInCode(testEmail)

	verifyCode(server, server.RequestSignInCode(testEmail)).RequireSuccess()

	verifyCode(server, previousCode).RequireError(400, openapi.ErrorCodeInvalidSignInCode)
}

func TestSignInCodeWorksOnTheFifthAttempt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(testEmail)

	submitWrongCodes(server, 4)

	verifyCode(server, code).RequireSuccess()
}

func TestFiveConcurrentWrongAttemptsVoidTheSignInCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(testEmail)

	apitest.SendConcurrently(5, func(int) apitest.Response { return verifyCode(server, "wrong") })

	verifyCode(server, code).RequireError(400, openapi.ErrorCodeInvalidSignInCode)
}

func TestEmailGetsFiveSignInCodesAnHour(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for range 5 {
		server.RequestSignInCode(testEmail)
		server.Clock.Advance(10 * time.Minute)
	}

	response := server.Post("/auth/request", apitest.JSON{"email": testEmail})

	response.RequireError(429, openapi.ErrorCodeTooManySignInAttempts)
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
	server.Clock.Advance(10 * time.Minute)
	server.SignIn(testEmail)
}

func TestEmailGets20WrongAttemptsADay(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var code string
	for range 5 {
		code = server.RequestSignInCode(testEmail)
		submitWrongCodes(server, 4)
	}

	response := verifyCode(server, code)

	response.RequireError(429, openapi.ErrorCodeTooManySignInAttempts)
	assert.Equal(t, "86400", response.Header.Get("Retry-After"))
	server.Clock.Advance(day)
	server.SignIn(testEmail)
}

func TestMailOutageVoidsNoCodeAndUsesNoLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestSignInCode(testEmail)
	server.Mail.SetError(errors.New("connection refused"))

	for range 6 {
		server.Post("/auth/request", apitest.JSON{"email": testEmail}).RequireError(503, openapi.ErrorCodeMailUnavailable)
	}

	verifyCode(server, code).RequireSuccess()
}

func TestRefusedSignInDoesNotRevealWhetherTheAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	withoutAccount := verifyCode(server, "wrong")
	server.SignIn(testEmail)

	withAccount := verifyCode(server, "wrong")

	assert.Equal(t, withoutAccount.Status, withAccount.Status)
	assert.Equal(t, withoutAccount.Body, withAccount.Body)
}

func TestCodeRequestDoesNotRevealWhetherTheAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignIn(testEmail)

	for _, email := range []string{testEmail, "unknown@example.com"} {
		assert.Equal(t, 204, server.Post("/auth/request", apitest.JSON{"email": email}).Status)
	}
}
