// Package storehttp sends the JSON requests that the App Store and Google Play clients share.
package storehttp

import (
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"time"
)

// Timeout bounds one request to a store.
const Timeout = 10 * time.Second

const maxResponseBytes = 1 << 20

// SendRequest returns the response's status code, and decodes its JSON into body whatever the status.
// Its errors leave out the URL, which contains a purchase token.
func SendRequest(client *http.Client, request *http.Request, body any) (int, error) {
	response, err := client.Do(request)
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return 0, fmt.Errorf("request %s: %w", request.URL.Host, urlError.Err)
	}
	defer response.Body.Close()
	err = json.NewDecoder(io.LimitReader(response.Body, maxResponseBytes)).Decode(body)
	// Any other response can have an empty body or a proxy's HTML page.
	if err != nil && response.StatusCode == http.StatusOK && request.Method == http.MethodGet {
		return 0, fmt.Errorf("decode response of %s: %w", request.URL.Host, err)
	}
	return response.StatusCode, nil
}
