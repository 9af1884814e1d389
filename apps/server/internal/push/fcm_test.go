package push

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const fcmSuccessBody = `{"name":"projects/mossbit/messages/1"}`

func TestFCMRequestHasTheDocumentedForm(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusOK, fcmSuccessBody))

	require.NoError(t, mock.sendMessage(t, androidToken))

	request := <-mock.requests
	assert.Equal(t, "/v1/projects/mossbit/messages:send", request.URL.Path)
	assert.Equal(t, "Bearer access-1", request.Header.Get("Authorization"))
	assert.JSONEq(t, `{"message": {
		"token": "fcm:registration",
		"notification": {"title": "Claude Code needs you", "body": "Waiting in shop on MacBook."},
		"data": {"body": "{\"kind\":\"waiting\",\"sessionId\":\"session-1\"}"},
		"android": {"priority": "high", "ttl": "600s", "notification": {"channel_id": "agents", "tag": "collapse-1"}}
	}}`, request.body)
}

func TestFCMAccessTokenIsRequestedOnceForTheMessagingScope(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusOK, fcmSuccessBody))

	require.NoError(t, mock.sendMessage(t, androidToken))
	require.NoError(t, mock.sendMessage(t, androidToken))

	require.Len(t, mock.assertions, 1)
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(<-mock.assertions, claims)
	require.NoError(t, err)
	assert.Equal(t, "https://www.googleapis.com/auth/firebase.messaging", claims["scope"])
}

func TestFCMReportsAnUnregisteredToken(t *testing.T) {
	mock := startMockServices(t, newFCMErrorHandler(http.StatusNotFound, "UNREGISTERED"))

	assert.Equal(t, &UnregisteredError{}, mock.sendMessage(t, androidToken))
}

func TestFCMStatus404WithoutAnErrorCodeIsNotAnUnregisteredToken(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusNotFound, `{"error":{"code":404,"status":"NOT_FOUND"}}`))

	assert.ErrorIs(t, mock.sendMessage(t, androidToken), ErrRejected)
}

func TestFCMPermanentFailuresAreRejections(t *testing.T) {
	for errorCode, statusCode := range map[string]int{
		"INVALID_ARGUMENT":       400,
		"THIRD_PARTY_AUTH_ERROR": 401,
		"SENDER_ID_MISMATCH":     403,
	} {
		t.Run(errorCode, func(t *testing.T) {
			mock := startMockServices(t, newFCMErrorHandler(statusCode, errorCode))

			err := mock.sendMessage(t, androidToken)

			require.ErrorIs(t, err, ErrRejected)
			assert.ErrorContains(t, err, errorCode)
		})
	}
}

func TestFCMOverloadIsTemporary(t *testing.T) {
	for errorCode, statusCode := range map[string]int{"QUOTA_EXCEEDED": 429, "INTERNAL": 500, "UNAVAILABLE": 503} {
		t.Run(errorCode, func(t *testing.T) {
			mock := startMockServices(t, newFCMErrorHandler(statusCode, errorCode))

			assert.True(t, IsTemporary(mock.sendMessage(t, androidToken)))
		})
	}
}

func newFCMErrorHandler(statusCode int, errorCode string) http.HandlerFunc {
	return newFixedHandler(statusCode, fmt.Sprintf(`{"error": {"code": %d, "details": [
		{"@type": "type.googleapis.com/google.rpc.BadRequest"},
		{"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", "errorCode": %q}
	]}}`, statusCode, errorCode))
}
