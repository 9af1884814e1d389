package push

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
	maxResponseBytes = 64 << 10
)

// newHTTPClient keeps HTTP/2 connections open, as APNs requires, and pings them to detect
// one that was dropped silently.
func newHTTPClient() *http.Client {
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

type jsonRequest struct {
	url         string
	bearerToken string
	headers     map[string]string
	payload     any
}

// postJSON returns the response's status code, and decodes its body into responseBody if it is
// JSON. Its errors leave out the URL, which for APNs contains the push token.
func postJSON(ctx context.Context, client *http.Client, request jsonRequest, responseBody any) (int, error) {
	payload, err := json.Marshal(request.payload)
	if err != nil {
		return 0, fmt.Errorf("encode payload: %w", err)
	}
	httpRequest, err := http.NewRequestWithContext(ctx, http.MethodPost, request.url, bytes.NewReader(payload))
	if err != nil {
		return 0, removeURL(err)
	}
	httpRequest.Header.Set("Authorization", "Bearer "+request.bearerToken)
	httpRequest.Header.Set("Content-Type", "application/json")
	for name, value := range request.headers {
		httpRequest.Header.Set(name, value)
	}

	response, err := client.Do(httpRequest)
	if err != nil {
		return 0, removeURL(err)
	}
	defer func() { _ = response.Body.Close() }()
	// The status code decides when the body is empty or is a proxy's HTML page.
	_ = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(responseBody)
	return response.StatusCode, nil
}

func removeURL(err error) error {
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return urlError.Err
	}
	return err
}

func newStatusError(service string, statusCode int, reason string) error {
	if statusCode == http.StatusTooManyRequests || statusCode >= http.StatusInternalServerError {
		return fmt.Errorf("%s returned status %d, reason %q", service, statusCode, reason)
	}
	return fmt.Errorf("%w: %s returned status %d, reason %q", ErrRejected, service, statusCode, reason)
}
