package api_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestReadinessDependsOnTheDatabaseAndHealthDoesNot(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Get("/ready").RequireSuccess()

	require.NoError(t, database.Close(server.DB))

	assert.Equal(t, 503, server.Get("/ready").Status)
	assert.Equal(t, 200, server.Get("/health").Status)
}

func TestDatabaseFaultIsNeitherRevealedNorReportedAsUnauthorized(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)
	require.NoError(t, database.Close(alice.server.DB))

	for _, response := range []apitest.Response{alice.Get("/me"), alice.device.Get("/device")} {
		assert.Equal(t, "internal server error", response.RequireError(500, openapi.ErrorCodeInternalError).Message)
	}
}

func TestUnknownRouteGetsAnErrorBodyAndARequestID(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := server.Get("/unknown")

	response.RequireError(404, openapi.ErrorCodeNotFound)
	assert.NoError(t, uuid.Validate(response.Header.Get("X-Request-Id")))
}

func TestMalformedParametersAreRefused(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for _, path := range []string{"/days/today", "/days/2027-02-30", "/days/%00", "/forest/2027-13", "/teams/42"} {
		alice.Get(path).RequireError(400, openapi.ErrorCodeInvalidRequest)
	}
}

func TestExtremeDatesAreEmpty(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	for _, month := range []string{"0000-01", "0001-01", "9999-12"} {
		assert.Empty(t, alice.getForest(month).Trees)
		assert.Zero(t, alice.getDay(month+"-01").Minutes)
	}
}

func TestMalformedBodiesAreRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, body := range []string{"", "{", "null", "[]", `{"email": 1}`, "\xff"} {
		server.Post("/auth/request", []byte(body)).RequireError(400, openapi.ErrorCodeInvalidRequest)
	}
}

func TestValidationErrorNamesTheFieldButNoValue(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	body := server.Post("/devices", apitest.JSON{"pairingToken": "ABCD2345", "name": "Desktop", "os": "plan9"}).
		RequireError(400, openapi.ErrorCodeInvalidRequest)

	assert.Equal(t, `invalid os: value is not one of the allowed values ["macos","linux","windows"]`, body.Message)
}

func TestDifferentlyCasedKeyDoesNotEscapeValidation(t *testing.T) {
	t.Parallel()
	alice := newCoder(t)

	alice.Patch("/me", []byte(`{"slimeColor": 2, "SLIMECOLOR": 99}`)).RequireSuccess()

	assert.Equal(t, 2, getProfile(alice.User).SlimeColor)
}
