package storemock

import (
	"net/http"
	"strings"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/testkeys"
	"github.com/mossbit/mossbit/apps/server/internal/billing/googleplay"
)

const (
	purchasesPath = "/androidpublisher/v3/applications/" + applicationID + "/purchases"
	accessToken   = "test-access-token"
)

// GooglePlay is a mock of the Play Developer API and its OAuth token endpoint.
type GooglePlay struct {
	mock
	Client *googleplay.Client
	// IsAcknowledgementDown makes only acknowledgements fail with status 503.
	IsAcknowledgementDown atomic.Bool

	acknowledgedTokens sync.Map
}

func NewGooglePlay(t testing.TB) *GooglePlay {
	t.Helper()
	store, mux := &GooglePlay{}, http.NewServeMux()
	mux.HandleFunc("POST /token", func(writer http.ResponseWriter, _ *http.Request) {
		writeJSON(writer, http.StatusOK, Fields{"access_token": accessToken, "token_type": "Bearer", "expires_in": 3600})
	})
	mux.HandleFunc("GET "+purchasesPath+"/subscriptionsv2/tokens/{token}", requireAccessToken(store.serveSubscription))
	mux.HandleFunc("POST "+purchasesPath+"/subscriptions/mossbit_pro_monthly/tokens/{method}", requireAccessToken(store.serveAcknowledgement))
	url := store.startServer(t, mux)

	account := testkeys.BuildServiceAccountJSON(t, url+"/token")
	var err error
	store.Client, err = googleplay.NewClient(googleplay.Config{PackageName: applicationID, ServiceAccountJSON: account, URL: url})
	require.NoError(t, err)
	return store
}

// SetSubscription makes the store report an active, renewing, monthly subscription, changed by overrides.
func (s *GooglePlay) SetSubscription(purchaseToken string, expiresAt time.Time, overrides Fields) {
	defaults := Fields{
		"subscriptionState": "SUBSCRIPTION_STATE_ACTIVE",
		"lineItems": []Fields{
			{"productId": "mossbit_pro_monthly", "expiryTime": expiresAt, "autoRenewingPlan": Fields{"autoRenewEnabled": true}},
		},
	}
	s.responses.Store(purchasesPath+"/subscriptionsv2/tokens/"+purchaseToken, mergeFields(defaults, overrides))
}

func (s *GooglePlay) IsAcknowledged(purchaseToken string) bool {
	_, isAcknowledged := s.acknowledgedTokens.Load(purchaseToken)
	return isAcknowledged
}

func (s *GooglePlay) serveSubscription(writer http.ResponseWriter, request *http.Request) {
	response, isFound := s.responses.Load(request.URL.Path)
	if !isFound {
		writeJSON(writer, http.StatusBadRequest, Fields{"error": Fields{"code": 400, "message": "Invalid Value"}})
		return
	}
	state := "ACKNOWLEDGEMENT_STATE_PENDING"
	if s.IsAcknowledged(request.PathValue("token")) {
		state = "ACKNOWLEDGEMENT_STATE_ACKNOWLEDGED"
	}
	writeJSON(writer, http.StatusOK, mergeFields(response.(Fields), Fields{"acknowledgementState": state}))
}

func (s *GooglePlay) serveAcknowledgement(writer http.ResponseWriter, request *http.Request) {
	purchaseToken, isAcknowledgement := strings.CutSuffix(request.PathValue("method"), ":acknowledge")
	switch {
	case !isAcknowledgement:
		writer.WriteHeader(http.StatusNotFound)
	case s.IsAcknowledgementDown.Load():
		writer.WriteHeader(http.StatusServiceUnavailable)
	default:
		s.acknowledgedTokens.Store(purchaseToken, true)
		writer.WriteHeader(http.StatusNoContent)
	}
}

func requireAccessToken(next http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		if request.Header.Get("Authorization") != "Bearer "+accessToken {
			writer.WriteHeader(http.StatusUnauthorized)
			return
		}
		next(writer, request)
	}
}
