// Package api is the client of the Mossbit server. Its models are generated from the server's OpenAPI file.
package api

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../../server/openapi.yaml

import (
	"bytes"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"time"
)

const (
	// RequestTimeout bounds each request, from connecting to the end of the response.
	RequestTimeout   = 10 * time.Second
	maxResponseBytes = 1 << 20
)

// Client calls one server as one device.
type Client struct {
	serverURL   string
	deviceToken string
	httpClient  *http.Client
}

// NewClient returns a client for serverURL. deviceToken is empty before pairing.
func NewClient(serverURL, deviceToken string) *Client {
	return &Client{serverURL: serverURL, deviceToken: deviceToken, httpClient: &http.Client{
		Timeout: RequestTimeout,
		// The server never redirects. A captive portal does, and must not receive the events.
		CheckRedirect: func(*http.Request, []*http.Request) error { return http.ErrUseLastResponse },
	}}
}

// PairDevice exchanges a pairing token for a device token.
func (c *Client) PairDevice(ctx context.Context, request PairDeviceRequest) (PairDeviceResult, error) {
	var result PairDeviceResult
	err := c.fetchJSON(ctx, http.MethodPost, "/devices", request, "deviceToken", &result)
	return result, err
}

// IngestEvents sends one batch. A nil error means that the server has stored every event.
func (c *Client) IngestEvents(ctx context.Context, request IngestRequest) (IngestResult, error) {
	var result IngestResult
	err := c.fetchJSON(ctx, http.MethodPost, "/ingest", request, "acceptedCount", &result)
	return result, err
}

// GetCurrentDevice returns the device that owns the device token.
func (c *Client) GetCurrentDevice(ctx context.Context) (Device, error) {
	var device Device
	err := c.fetchJSON(ctx, http.MethodGet, "/device", nil, "name", &device)
	return device, err
}

// RevokeCurrentDevice revokes the device token. A token that is already revoked is not an error.
func (c *Client) RevokeCurrentDevice(ctx context.Context) error {
	if _, err := c.sendRequest(ctx, http.MethodDelete, "/device", nil, http.StatusNoContent); !IsUnauthorized(err) {
		return err
	}
	return nil
}

// fetchJSON decodes a 200 response into result. requiredMember distinguishes the server's response
// from that of a captive portal or proxy.
func (c *Client) fetchJSON(ctx context.Context, method, path string, body any, requiredMember string, result any) error {
	content, err := c.sendRequest(ctx, method, path, body, http.StatusOK)
	if err != nil {
		return err
	}
	var members map[string]any
	if json.Unmarshal(content, &members) != nil || members[requiredMember] == nil || json.Unmarshal(content, result) != nil {
		return errUnexpectedResponse
	}
	return nil
}

func (c *Client) sendRequest(ctx context.Context, method, path string, body any, expectedStatus int) ([]byte, error) {
	request, err := c.buildRequest(ctx, method, path, body)
	if err != nil {
		return nil, err
	}
	response, err := c.httpClient.Do(request)
	if err != nil {
		return nil, err
	}
	defer response.Body.Close()

	content, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes))
	if err != nil {
		return nil, err
	}
	if response.StatusCode != expectedStatus {
		return nil, parseErrorResponse(response, content)
	}
	return content, nil
}

func (c *Client) buildRequest(ctx context.Context, method, path string, body any) (*http.Request, error) {
	var content bytes.Buffer
	header := http.Header{}
	if body != nil {
		if err := json.NewEncoder(&content).Encode(body); err != nil {
			return nil, err
		}
		header.Set("Content-Type", "application/json")
	}
	if c.deviceToken != "" {
		header.Set("Authorization", "Bearer "+c.deviceToken)
	}
	request, err := http.NewRequestWithContext(ctx, method, c.serverURL+path, &content)
	if err != nil {
		return nil, err
	}
	request.Header = header
	return request, nil
}
