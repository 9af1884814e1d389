// Package jsonhttp sends the JSON requests of the push and app store clients.
package jsonhttp

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

const (
	requestTimeout   = 10 * time.Second
	pingInterval     = time.Minute
	maxResponseBytes = 1 << 20
)

// Request is an HTTP request. Only Method and URL are required.
type Request struct {
	Method      string
	URL         string
	BearerToken string
	Headers     map[string]string
	// Body is encoded as JSON.
	Body any
}

// NewClient keeps HTTP/2 connections open, as APNs requires, and pings them to detect one that
// was dropped silently.
func NewClient() *http.Client {
	return &http.Client{
		Timeout: requestTimeout,
		Transport: &http.Transport{
			Proxy:               http.ProxyFromEnvironment,
			TLSHandshakeTimeout: requestTimeout,
			ForceAttemptHTTP2:   true,
			HTTP2:               &http.HTTP2Config{SendPingTimeout: pingInterval},
		},
	}
}

// SendRequest decodes the response into responseBody, whatever its status. Its errors leave out
// the URL, which contains a push token or a purchase token.
func SendRequest(ctx context.Context, client *http.Client, request Request, responseBody any) (statusCode int, err error) {
	httpRequest, err := request.toHTTPRequest(ctx)
	if err != nil {
		return 0, removeURL(err)
	}
	response, err := client.Do(httpRequest)
	if err != nil {
		return 0, removeURL(err)
	}
	defer response.Body.Close()

	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(responseBody)
	// Any other response can have an empty body or a proxy's HTML page.
	if err != nil && request.Method == http.MethodGet && response.StatusCode == http.StatusOK {
		return 0, fmt.Errorf("decode response: %w", err)
	}
	return response.StatusCode, nil
}

func (r Request) toHTTPRequest(ctx context.Context) (*http.Request, error) {
	var body bytes.Buffer
	header := http.Header{}
	if r.Body != nil {
		if err := json.NewEncoder(&body).Encode(r.Body); err != nil {
			return nil, err
		}
		header.Set("Content-Type", "application/json")
	}
	if r.BearerToken != "" {
		header.Set("Authorization", "Bearer "+r.BearerToken)
	}
	for name, value := range r.Headers {
		header.Set(name, value)
	}
	httpRequest, err := http.NewRequestWithContext(ctx, r.Method, r.URL, &body)
	if err != nil {
		return nil, err
	}
	httpRequest.Header = header
	return httpRequest, nil
}

func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}
