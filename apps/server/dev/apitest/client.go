package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/legacy"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// JSON is a request body that needs no Go type.
type JSON map[string]any

// Client sends requests with one token.
type Client struct {
	URL   string
	Token string

	t          testing.TB
	httpClient *http.Client
}

// NewClient returns a client without a token for the server at url.
func NewClient(t testing.TB, url string) Client {
	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	return Client{URL: url, t: t, httpClient: httpClient}
}

// WithToken returns a copy of c that sends token.
func (c Client) WithToken(token string) Client {
	c.Token = token
	return c
}

func (c Client) Get(path string) Response             { return c.Send(http.MethodGet, path, nil) }
func (c Client) Delete(path string) Response          { return c.Send(http.MethodDelete, path, nil) }
func (c Client) Post(path string, body any) Response  { return c.Send(http.MethodPost, path, body) }
func (c Client) Put(path string, body any) Response   { return c.Send(http.MethodPut, path, body) }
func (c Client) Patch(path string, body any) Response { return c.Send(http.MethodPatch, path, body) }

// Send encodes body as JSON, unless it is nil or already a []byte.
func (c Client) Send(method, path string, body any) Response {
	c.t.Helper()
	request, err := http.NewRequestWithContext(c.t.Context(), method, c.URL+path, bytes.NewReader(c.encodeBody(body)))
	require.NoError(c.t, err)
	request.Header.Set("Content-Type", "application/json")
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}

	httpResponse, err := c.httpClient.Do(request)
	require.NoError(c.t, err)
	defer httpResponse.Body.Close()
	responseBody, err := io.ReadAll(httpResponse.Body)
	require.NoError(c.t, err)

	response := Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: responseBody, t: c.t}
	response.requireConformance(request)
	return response
}

func (c Client) encodeBody(body any) []byte {
	if encoded, ok := body.([]byte); ok || body == nil {
		return encoded
	}
	encoded, err := json.Marshal(body)
	require.NoError(c.t, err)
	return encoded
}

type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires a successful response and returns its body.
func Decode[T any](response Response) T {
	response.t.Helper()
	response.RequireSuccess()
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, "response body: %s", r.Body)
}

// RequireError requires a refusal with the given status and code, and returns its body.
func (r Response) RequireError(status int, code openapi.ErrorCode) openapi.ErrorBody {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "response body: %s", r.Body)
	var body openapi.ErrorBody
	require.NoError(r.t, json.Unmarshal(r.Body, &body))
	require.Equal(r.t, code, body.Code)
	return body
}

var getSpecRouter = sync.OnceValues(func() (routers.Router, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, err
	}
	return legacy.NewRouter(spec)
})

// requireConformance validates the response if openapi.yaml describes the request's route.
func (r Response) requireConformance(request *http.Request) {
	r.t.Helper()
	router, err := getSpecRouter()
	require.NoError(r.t, err)
	route, _, err := router.FindRoute(request)
	if err != nil {
		return
	}
	require.NoError(r.t, openapi3filter.ValidateResponse(r.t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
	}))
}

// SendConcurrently calls send with each index below requestCount at once, and counts the responses
// by status.
func SendConcurrently(requestCount int, send func(index int) Response) map[int]int {
	responses := make([]Response, requestCount)
	var requests sync.WaitGroup
	for index := range responses {
		requests.Go(func() { responses[index] = send(index) })
	}
	requests.Wait()
	countByStatus := map[int]int{}
	for _, response := range responses {
		countByStatus[response.Status]++
	}
	return countByStatus
}
