package push

import (
	"context"
	"net/http"
	"sync"

	"github.com/mossbit/mossbit/apps/server/internal/jsonhttp"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// Config holds the credentials and addresses of both push services.
type Config struct {
	APNs APNsConfig
	FCM  FCMConfig
}

// Gateway is the Sender that routes each token to APNs or FCM.
type Gateway struct {
	apns *apnsClient
	fcm  *fcmClient
}

// NewGateway parses the credentials in config. It opens no connection.
func NewGateway(config Config) (*Gateway, error) {
	return newGateway(config, jsonhttp.NewClient())
}

func newGateway(config Config, httpClient *http.Client) (*Gateway, error) {
	apns, err := newAPNsClient(config.APNs, httpClient)
	if err != nil {
		return nil, err
	}
	fcm, err := newFCMClient(config.FCM, httpClient)
	if err != nil {
		return nil, err
	}
	return &Gateway{apns: apns, fcm: fcm}, nil
}

// Send implements Sender. It sends concurrently, so a slow service does not delay the other.
func (g *Gateway) Send(ctx context.Context, recipient Recipient, message Message) []error {
	results := make([]error, len(recipient.Tokens))
	var group sync.WaitGroup
	for index, token := range recipient.Tokens {
		sendMessage := g.fcm.sendMessage
		if token.Platform == openapi.MobilePlatformIos {
			sendMessage = g.apns.sendMessage
		}
		group.Go(func() { results[index] = sendMessage(ctx, token, message) })
	}
	group.Wait()
	return results
}
