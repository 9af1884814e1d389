package api

import (
	"bytes"
	"errors"
	"io"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestEveryErrorCodeHasAStatus(t *testing.T) {
	spec, err := openapi.GetSpec()
	require.NoError(t, err)

	for _, code := range spec.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByErrorCode, openapi.ErrorCode(code.(string)))
	}
}

func TestEveryHourlyLimitNamesARoute(t *testing.T) {
	routes, err := loadSpec()
	require.NoError(t, err)

	for routeKey := range hourlyLimits {
		assert.NotNil(t, routes[routeKey], routeKey)
	}
}

func TestRequestLogHoldsNoClientInput(t *testing.T) {
	var log bytes.Buffer
	router := gin.New()
	router.Use(logRequests(slog.New(slog.NewTextHandler(&log, nil))))
	router.GET("/install/:token", func(c *gin.Context) {
		AbortWithError(c, apperror.New(openapi.ErrorCodeInvalidRequest, "invalid value SECRET"))
	})
	request := httptest.NewRequest(http.MethodGet, "/install/SECRET?code=SECRET", nil)
	request.Header.Set("Authorization", "Bearer SECRET")

	router.ServeHTTP(httptest.NewRecorder(), request)

	assert.Contains(t, log.String(), "route=/install/:token status=400")
	assert.NotContains(t, log.String(), "SECRET")
}

func TestIPv6ClientsAreLimitedByNetwork(t *testing.T) {
	for remoteAddress, expected := range map[string]string{
		"192.0.2.7:1234":              "192.0.2.7",
		"[2001:db8:1:2:3:4:5:6]:1234": "2001:db8:1:2::/64",
	} {
		c, _ := gin.CreateTestContext(httptest.NewRecorder())
		c.Request = &http.Request{RemoteAddr: remoteAddress}

		assert.Equal(t, expected, getClientNetwork(c))
	}
}

func TestErrorAfterThePartialBodyFailsTheDownload(t *testing.T) {
	router := gin.New()
	router.GET("/", func(c *gin.Context) {
		c.String(http.StatusOK, "partial")
		c.Writer.Flush()
		AbortWithError(c, errors.New("connection lost"))
	})
	server := httptest.NewServer(router)
	defer server.Close()

	response, err := http.Get(server.URL)
	require.NoError(t, err)
	defer response.Body.Close()
	_, err = io.ReadAll(response.Body)

	assert.ErrorIs(t, err, io.ErrUnexpectedEOF)
}
