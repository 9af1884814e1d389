package api_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func getProfile(user *apitest.User) openapi.User {
	return apitest.Decode[openapi.User](user.Get("/me"))
}

func TestUpdateChangesOnlyTheGivenFields(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	expected := getProfile(alice)
	expected.SlimeColor, expected.Slime.Color = 7, 7
	expected.Locale = openapi.LocaleJa
	expected.Alerts.Kudos = false

	alice.Patch("/me", apitest.JSON{"slimeColor": 7, "locale": "ja", "alerts": apitest.JSON{"kudos": false}}).RequireSuccess()

	assert.Equal(t, expected, getProfile(alice))
}

func TestUpdateStoresZeroFalseAndNull(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	expected := getProfile(alice)
	alice.Patch("/me", apitest.JSON{"slimeColor": 7, "feedVisible": true, "countryCode": "KR"}).RequireSuccess()

	alice.Patch("/me", apitest.JSON{"slimeColor": 0, "feedVisible": false, "countryCode": nil}).RequireSuccess()

	assert.Equal(t, expected, getProfile(alice))
}

func TestCountryCodeIsStoredInUppercase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")

	alice.Patch("/me", apitest.JSON{"countryCode": "kr"}).RequireSuccess()

	assert.Equal(t, "KR", getProfile(alice).CountryCode.MustGet())
}

func TestDisplayNameIsTrimmedAndCountedInCharacters(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	expected := strings.Repeat("정", 24)

	alice.Patch("/me", apitest.JSON{"displayName": "  " + expected + " "}).RequireSuccess()

	assert.Equal(t, expected, getProfile(alice).DisplayName)
}

func TestInvalidUpdateChangesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	alice := server.CreateUser("Alice")
	expected := getProfile(alice)

	for _, testCase := range []struct {
		field string
		value any
		code  openapi.ErrorCode
	}{
		{"displayName", " A ", openapi.ErrorCodeInvalidDisplayName},
		{"displayName", strings.Repeat("a", 25), openapi.ErrorCodeInvalidDisplayName},
		{"displayName", "sh1t coder", openapi.ErrorCodeNameNotAllowed},
		{"slimeColor", 10, openapi.ErrorCodeInvalidRequest},
		{"locale", "fr", openapi.ErrorCodeInvalidRequest},
		{"timeZone", "Mars/Olympus", openapi.ErrorCodeInvalidRequest},
		{"countryCode", "ZZ", openapi.ErrorCodeInvalidRequest},
	} {
		alice.Patch("/me", apitest.JSON{testCase.field: testCase.value, "feedVisible": true}).RequireError(400, testCase.code)
	}

	assert.Equal(t, expected, getProfile(alice))
}
