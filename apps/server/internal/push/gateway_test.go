package push

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/jsonhttp"
)

func TestResultsFollowTheOrderOfTheTokens(t *testing.T) {
	router := http.NewServeMux()
	router.Handle("/production/", newFixedHandler(http.StatusOK, ""))
	router.Handle("/v1/", newFCMErrorHandler(http.StatusNotFound, "UNREGISTERED"))
	mock := startMockServices(t, router.ServeHTTP)

	results := mock.gateway.Send(t.Context(), Recipient{Tokens: []Token{androidToken, iosToken}}, testMessage)

	assert.Equal(t, []error{&UnregisteredError{}, nil}, results)
}

func TestProductionClientNegotiatesHTTP2(t *testing.T) {
	mock := startMockServices(t, newFixedHandler(http.StatusOK, ""))
	client, roots := jsonhttp.NewClient(), x509.NewCertPool()
	roots.AddCert(mock.server.Certificate())
	client.Transport.(*http.Transport).TLSClientConfig = &tls.Config{RootCAs: roots}
	mock.gateway.apns.httpClient = client

	require.NoError(t, mock.sendMessage(t, iosToken))

	assert.Equal(t, "HTTP/2.0", (<-mock.requests).Proto)
}

func TestCancellationEndsARequestThatHangs(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	mock := startMockServices(t, func(_ http.ResponseWriter, request *http.Request) {
		cancel()
		<-request.Context().Done()
	})

	results := mock.gateway.Send(ctx, Recipient{Tokens: []Token{iosToken}}, testMessage)

	assert.ErrorIs(t, results[0], context.Canceled)
}

func TestConnectionFailureIsTemporaryAndOmitsTheToken(t *testing.T) {
	mock := startMockServices(t, func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) })

	err := mock.sendMessage(t, iosToken)

	require.True(t, IsTemporary(err))
	assert.NotContains(t, err.Error(), iosToken.Value)
}

func TestMalformedCredentialsAreRefusedAtStartup(t *testing.T) {
	for setting, corruptConfig := range map[string]func(*Config){
		"parse APNS_PRIVATE_KEY":         func(config *Config) { config.APNs.PrivateKey = "AuthKey.p8" },
		"parse FCM_SERVICE_ACCOUNT_JSON": func(config *Config) { config.FCM.ServiceAccountJSON = "account.json" },
		"parse private_key": func(config *Config) {
			config.FCM.ServiceAccountJSON = strings.Replace(config.FCM.ServiceAccountJSON, "BEGIN", "", 1)
		},
	} {
		t.Run(setting, func(t *testing.T) {
			config := startMockServices(t, http.NotFound).config
			corruptConfig(&config)

			_, err := NewGateway(config)

			assert.ErrorContains(t, err, setting)
		})
	}
}
