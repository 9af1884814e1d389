// Package storemock serves the stores' server APIs on loopback, for tests of the real store clients.
package storemock

import (
	"encoding/json"
	"maps"
	"net/http"
	"net/http/httptest"
	"sync"
	"sync/atomic"
	"testing"
)

const applicationID = "com.example.mossbit"

// Fields is a JSON object in a store's own format.
type Fields map[string]any

// mock is what the two stores' mocks share.
type mock struct {
	// IsDown makes every request fail with status 503.
	IsDown atomic.Bool

	t testing.TB
	// responses maps a request path to the body of its response.
	responses sync.Map
}

// startServer serves handler until the test ends, and returns its URL.
func (m *mock) startServer(t testing.TB, handler http.Handler) string {
	m.t = t
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if m.IsDown.Load() {
			http.Error(writer, "<h1>Service Unavailable</h1>", http.StatusServiceUnavailable)
			return
		}
		handler.ServeHTTP(writer, request)
	}))
	t.Cleanup(server.Close)
	return server.URL
}

func writeJSON(writer http.ResponseWriter, statusCode int, body any) {
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(statusCode)
	_ = json.NewEncoder(writer).Encode(body)
}

func mergeFields(defaults, overrides Fields) Fields {
	merged := maps.Clone(defaults)
	maps.Copy(merged, overrides)
	return merged
}
