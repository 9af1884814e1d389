package push

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestAPNsRequestHasTheDocumentedForm(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusOK, ""))
	mock.gateway.apns.now = func() time.Time { return time.Unix(1_800_000_000, 0) }

	require.NoError(t, mock.sendMessage(t, iosToken))

	request := <-mock.requests
	assert.Equal(t, "/production/3/device/0a1b2c3d", request.URL.Path)
	assert.Equal(t, "app.mossbit", request.Header.Get("apns-topic"))
	assert.Equal(t, "alert", request.Header.Get("apns-push-type"))
	assert.Equal(t, "10", request.Header.Get("apns-priority"))
	assert.Equal(t, "1800000600", request.Header.Get("apns-expiration"))
	assert.Equal(t, "collapse-1", request.Header.Get("apns-collapse-id"))
	assert.JSONEq(t, `{
		"aps": {
			"alert": {"title": "Claude Code needs you", "body": "Waiting in shop on MacBook."},
			"sound": "default",
			"thread-id": "agents",
			"interruption-level": "time-sensitive"
		},
		"body": {"kind": "waiting", "sessionId": "session-1"}
	}`, request.body)
}

func TestAPNsSandboxTokenUsesTheSandboxURL(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusOK, ""))

	require.NoError(t, mock.sendMessage(t, Token{Value: "ff", Platform: openapi.MobilePlatformIos, IsSandbox: true}))

	assert.Equal(t, "/sandbox/3/device/ff", (<-mock.requests).URL.Path)
}

func TestAPNsTokenStaysOnePathSegment(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusOK, ""))

	require.NoError(t, mock.sendMessage(t, Token{Value: "a/b?c", Platform: openapi.MobilePlatformIos}))

	assert.Equal(t, "/production/3/device/a%2Fb%3Fc", (<-mock.requests).RequestURI)
}

func TestAPNsProviderTokenIsSignedWithTheTeamKey(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusOK, ""))

	require.NoError(t, mock.sendMessage(t, iosToken))

	token, err := jwt.Parse(readBearerToken(mock), func(*jwt.Token) (any, error) { return mock.apnsKey.Public(), nil },
		jwt.WithValidMethods([]string{"ES256"}), jwt.WithIssuer("TEAM123456"), jwt.WithIssuedAt())
	require.NoError(t, err)
	assert.Equal(t, "KEY1234567", token.Header["kid"])
}

func TestAPNsProviderTokenIsRenewedAfter40Minutes(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusOK, ""))
	startedAt := time.Now()
	readTokenAfter := func(elapsed time.Duration) string {
		mock.gateway.apns.now = func() time.Time { return startedAt.Add(elapsed) }
		require.NoError(t, mock.sendMessage(t, iosToken))
		return readBearerToken(mock)
	}

	firstToken := readTokenAfter(0)

	assert.Equal(t, firstToken, readTokenAfter(39*time.Minute))
	assert.NotEqual(t, firstToken, readTokenAfter(40*time.Minute))
}

func TestAPNsExpiredProviderTokenIsReplacedForTheRetry(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusForbidden, `{"reason":"ExpiredProviderToken"}`))
	require.Error(t, mock.sendMessage(t, iosToken))
	expiredToken := readBearerToken(mock)

	err := mock.sendMessage(t, iosToken)

	assert.True(t, IsTemporary(err))
	assert.NotEqual(t, expiredToken, readBearerToken(mock))
}

func TestAPNsStatus410ReportsWhenTheTokenWasUnregistered(t *testing.T) {
	for _, reason := range []string{"Unregistered", "ExpiredToken"} {
		t.Run(reason, func(t *testing.T) {
			mock := startMockServices(t, newFixedHandler(http.StatusGone, `{"reason":"`+reason+`","timestamp":1800000000123}`))

			err := mock.sendMessage(t, iosToken)

			assert.Equal(t, &UnregisteredError{Since: time.UnixMilli(1_800_000_000_123)}, err)
		})
	}
}

func TestAPNsPermanentFailuresAreRejections(t *testing.T) {
	for reason, statusCode := range map[string]int{
		"BadDeviceToken":         400,
		"DeviceTokenNotForTopic": 400,
		"InvalidProviderToken":   403,
		"PayloadTooLarge":        413,
	} {
		t.Run(reason, func(t *testing.T) {
			mock := startMockServices(t, newFixedHandler(statusCode, `{"reason":"`+reason+`"}`))

			err := mock.sendMessage(t, iosToken)

			require.ErrorIs(t, err, ErrRejected)
			assert.ErrorContains(t, err, reason)
		})
	}
}

func TestAPNsOverloadIsTemporary(t *testing.T) {
	for body, statusCode := range map[string]int{
		`{"reason":"TooManyRequests"}`:     429,
		`{"reason":"InternalServerError"}`: 500,
		`<html>Bad Gateway</html>`:         502,
		`{"reason":"Shutdown"}`:            503,
	} {
		t.Run(http.StatusText(statusCode), func(t *testing.T) {
			mock := startMockServices(t, newFixedHandler(statusCode, body))

			assert.True(t, IsTemporary(mock.sendMessage(t, iosToken)))
		})
	}
}

func TestAPNsKeyMayHaveEscapedLineBreaks(t *testing.T) {
	mock := startMockServices(t, http.NotFound)
	mock.config.APNs.PrivateKey = strings.ReplaceAll(mock.config.APNs.PrivateKey, "\n", `\n`)

	gateway, err := NewGateway(mock.config)

	require.NoError(t, err)
	assert.True(t, mock.apnsKey.Equal(gateway.apns.privateKey))
}

func readBearerToken(mock *mockServices) string {
	return strings.TrimPrefix((<-mock.requests).Header.Get("Authorization"), "Bearer ")
}
