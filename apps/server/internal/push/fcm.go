package push

import (
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"net/url"

	"golang.org/x/oauth2"
	"golang.org/x/sync/singleflight"

	"github.com/mossbit/mossbit/apps/server/internal/credential"
	"github.com/mossbit/mossbit/apps/server/internal/jsonhttp"
)

const (
	fcmScope     = "https://www.googleapis.com/auth/firebase.messaging"
	fcmErrorType = "type.googleapis.com/google.firebase.fcm.v1.FcmError"
)

// FCMConfig holds the credentials of the Firebase Cloud Messaging HTTP v1 API.
type FCMConfig struct {
	ProjectID          string `env:"FCM_PROJECT_ID,notEmpty"`
	ServiceAccountJSON string `env:"FCM_SERVICE_ACCOUNT_JSON,notEmpty"`
	URL                string `env:"FCM_URL" envDefault:"https://fcm.googleapis.com"`
}

type fcmClient struct {
	sendURL       string
	httpClient    *http.Client
	tokenSource   oauth2.TokenSource
	tokenRequests singleflight.Group
}

type fcmPayload struct {
	Message fcmMessage `json:"message"`
}

type fcmMessage struct {
	Token        string            `json:"token"`
	Notification fcmNotification   `json:"notification"`
	Data         map[string]string `json:"data"`
	Android      fcmAndroidOptions `json:"android"`
}

type fcmNotification struct {
	Title string `json:"title"`
	Body  string `json:"body"`
}

type fcmAndroidOptions struct {
	Priority     string                 `json:"priority"`
	TimeToLive   string                 `json:"ttl"`
	Notification fcmAndroidNotification `json:"notification"`
}

type fcmAndroidNotification struct {
	ChannelID Channel `json:"channel_id"`
	Tag       string  `json:"tag"`
}

type fcmResponse struct {
	Error struct {
		Status  string `json:"status"`
		Details []struct {
			Type      string `json:"@type"`
			ErrorCode string `json:"errorCode"`
		} `json:"details"`
	} `json:"error"`
}

func newFCMClient(config FCMConfig, httpClient *http.Client) (*fcmClient, error) {
	tokenSource, err := credential.NewGoogleTokenSource(config.ServiceAccountJSON, fcmScope, httpClient)
	if err != nil {
		return nil, fmt.Errorf("parse FCM_SERVICE_ACCOUNT_JSON: %w", err)
	}
	return &fcmClient{
		sendURL:     config.URL + "/v1/projects/" + url.PathEscape(config.ProjectID) + "/messages:send",
		httpClient:  httpClient,
		tokenSource: tokenSource,
	}, nil
}

func (c *fcmClient) sendMessage(ctx context.Context, token Token, message Message) error {
	payload, err := buildFCMPayload(token, message)
	if err != nil {
		return err
	}
	accessToken, err := c.getAccessToken()
	if err != nil {
		return err
	}
	var response fcmResponse
	request := jsonhttp.Request{Method: http.MethodPost, URL: c.sendURL, BearerToken: accessToken, Body: payload}
	statusCode, err := jsonhttp.SendRequest(ctx, c.httpClient, request, &response)
	switch {
	case err != nil:
		return fmt.Errorf("post to FCM: %w", err)
	case statusCode == http.StatusOK:
		return nil
	case response.getErrorCode() == "UNREGISTERED":
		return &UnregisteredError{}
	default:
		return newStatusError("FCM", statusCode, response.getErrorCode())
	}
}

// getAccessToken shares one token request among concurrent callers. The token source alone would
// queue them, each for a full timeout, while the token endpoint hangs.
func (c *fcmClient) getAccessToken() (string, error) {
	token, err, _ := c.tokenRequests.Do("", func() (any, error) { return c.tokenSource.Token() })
	if err != nil {
		return "", fmt.Errorf("get FCM access token: %w", err)
	}
	return token.(*oauth2.Token).AccessToken, nil
}

func buildFCMPayload(token Token, message Message) (fcmPayload, error) {
	data, err := json.Marshal(message.Data)
	if err != nil {
		return fcmPayload{}, fmt.Errorf("encode push data: %w", err)
	}
	return fcmPayload{Message: fcmMessage{
		Token:        token.Value,
		Notification: fcmNotification{Title: message.Title, Body: message.Body},
		// expo-notifications reads a remote notification's data as JSON from the key "body".
		Data: map[string]string{"body": string(data)},
		Android: fcmAndroidOptions{
			Priority:     "high",
			TimeToLive:   fmt.Sprintf("%.0fs", message.TimeToLive.Seconds()),
			Notification: fcmAndroidNotification{ChannelID: message.Channel, Tag: message.CollapseID},
		},
	}}, nil
}

// getErrorCode returns the FCM error code or, without one, the generic status name.
func (r fcmResponse) getErrorCode() string {
	for _, detail := range r.Error.Details {
		if detail.Type == fcmErrorType {
			return detail.ErrorCode
		}
	}
	return r.Error.Status
}
