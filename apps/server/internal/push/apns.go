package push

import (
	"context"
	"crypto/ecdsa"
	"errors"
	"fmt"
	"net/http"
	"net/url"
	"strconv"
	"sync"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"github.com/mossbit/mossbit/apps/server/internal/credential"
	"github.com/mossbit/mossbit/apps/server/internal/jsonhttp"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// APNs refuses a provider token that is renewed within 20 minutes or is over an hour old.
const providerTokenLifetime = 40 * time.Minute

// APNsConfig holds the token-based credentials of the Apple Push Notification service.
type APNsConfig struct {
	TeamID     string
	KeyID      string `env:"APNS_KEY_ID,notEmpty"`
	PrivateKey string `env:"APNS_PRIVATE_KEY,notEmpty"`
	Topic      string `env:"APNS_TOPIC,notEmpty"`
	URL        string `env:"APNS_URL" envDefault:"https://api.push.apple.com"`
	SandboxURL string `env:"APNS_SANDBOX_URL" envDefault:"https://api.sandbox.push.apple.com"`
}

type apnsClient struct {
	config     APNsConfig
	privateKey *ecdsa.PrivateKey
	httpClient *http.Client
	now        func() time.Time

	mutex         sync.Mutex
	providerToken string
	renewAt       time.Time
}

type apnsPayload struct {
	APS apnsOptions `json:"aps"`
	// expo-notifications reads a remote notification's data only from the key "body".
	Data openapi.PushData `json:"body"`
}

type apnsOptions struct {
	Alert             apnsAlert `json:"alert"`
	Sound             string    `json:"sound"`
	ThreadID          Channel   `json:"thread-id"`
	InterruptionLevel string    `json:"interruption-level"`
}

type apnsAlert struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

type apnsResponse struct {
	Reason      string `json:"reason"`
	TimestampMs int64  `json:"timestamp"`
}

func newAPNsClient(config APNsConfig, httpClient *http.Client) (*apnsClient, error) {
	privateKey, err := credential.ParseAppleKey(config.PrivateKey)
	if err != nil {
		return nil, fmt.Errorf("parse APNS_PRIVATE_KEY: %w", err)
	}
	return &apnsClient{config: config, privateKey: privateKey, httpClient: httpClient, now: time.Now}, nil
}

func (c *apnsClient) sendMessage(ctx context.Context, token Token, message Message) error {
	providerToken, err := c.getProviderToken()
	if err != nil {
		return err
	}
	var response apnsResponse
	statusCode, err := jsonhttp.SendRequest(ctx, c.httpClient, c.buildRequest(providerToken, token, message), &response)
	switch {
	case err != nil:
		return fmt.Errorf("post to APNs: %w", err)
	case statusCode == http.StatusOK:
		return nil
	case statusCode == http.StatusGone:
		return &UnregisteredError{Since: time.UnixMilli(response.TimestampMs)}
	case response.Reason == "ExpiredProviderToken":
		c.expireProviderToken(providerToken)
		return errors.New("APNs provider token expired")
	default:
		return newStatusError("APNs", statusCode, response.Reason)
	}
}

func (c *apnsClient) buildRequest(providerToken string, token Token, message Message) jsonhttp.Request {
	baseURL := c.config.URL
	if token.IsSandbox {
		baseURL = c.config.SandboxURL
	}
	interruptionLevel := "active"
	if message.IsTimeSensitive {
		interruptionLevel = "time-sensitive"
	}
	return jsonhttp.Request{
		Method:      http.MethodPost,
		URL:         baseURL + "/3/device/" + url.PathEscape(token.Value),
		BearerToken: providerToken,
		Headers: map[string]string{
			"apns-topic":       c.config.Topic,
			"apns-push-type":   "alert",
			"apns-priority":    "10",
			"apns-expiration":  strconv.FormatInt(c.now().Add(message.TimeToLive).Unix(), 10),
			"apns-collapse-id": message.CollapseID,
		},
		Body: apnsPayload{
			APS: apnsOptions{
				Alert:             apnsAlert{Title: message.Title, Body: message.Body},
				Sound:             "default",
				ThreadID:          message.Channel,
				InterruptionLevel: interruptionLevel,
			},
			Data: message.Data,
		},
	}
}

func (c *apnsClient) getProviderToken() (string, error) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	now := c.now()
	if now.Before(c.renewAt) {
		return c.providerToken, nil
	}
	token := jwt.NewWithClaims(jwt.SigningMethodES256, jwt.RegisteredClaims{
		Issuer:   c.config.TeamID,
		IssuedAt: jwt.NewNumericDate(now),
	})
	token.Header["kid"] = c.config.KeyID
	signedToken, err := token.SignedString(c.privateKey)
	if err != nil {
		return "", fmt.Errorf("sign APNs provider token: %w", err)
	}
	c.providerToken, c.renewAt = signedToken, now.Add(providerTokenLifetime)
	return signedToken, nil
}

// expireProviderToken has no effect if a concurrent request has already replaced providerToken.
func (c *apnsClient) expireProviderToken(providerToken string) {
	c.mutex.Lock()
	defer c.mutex.Unlock()
	if c.providerToken == providerToken {
		c.renewAt = time.Time{}
	}
}
