package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/notification"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

type NotificationHandler struct {
	Notifications *notification.Service
}

func (h NotificationHandler) RegisterPushToken(ctx context.Context, request openapi.RegisterPushTokenRequestObject) (openapi.RegisterPushTokenResponseObject, error) {
	return openapi.RegisterPushToken204Response{}, h.Notifications.RegisterToken(ctx, getUser(ctx).ID, getAuthSessionID(ctx), *request.Body)
}

func (h NotificationHandler) UnregisterPushTokens(ctx context.Context, _ openapi.UnregisterPushTokensRequestObject) (openapi.UnregisterPushTokensResponseObject, error) {
	return openapi.UnregisterPushTokens204Response{}, h.Notifications.UnregisterTokens(ctx, getAuthSessionID(ctx))
}
