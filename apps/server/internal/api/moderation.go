package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/moderation"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

type ModerationHandler struct {
	Moderation *moderation.Service
}

func (h ModerationHandler) ListBlockedUsers(ctx context.Context, _ openapi.ListBlockedUsersRequestObject) (openapi.ListBlockedUsersResponseObject, error) {
	users, err := h.Moderation.ListBlockedUsers(ctx, getUser(ctx).ID)
	return openapi.ListBlockedUsers200JSONResponse{Users: users}, err
}

func (h ModerationHandler) BlockUser(ctx context.Context, request openapi.BlockUserRequestObject) (openapi.BlockUserResponseObject, error) {
	return openapi.BlockUser204Response{}, h.Moderation.BlockUser(ctx, getUser(ctx).ID, request.UserID)
}

func (h ModerationHandler) UnblockUser(ctx context.Context, request openapi.UnblockUserRequestObject) (openapi.UnblockUserResponseObject, error) {
	return openapi.UnblockUser204Response{}, h.Moderation.UnblockUser(ctx, getUser(ctx).ID, request.UserID)
}

func (h ModerationHandler) ReportUser(ctx context.Context, request openapi.ReportUserRequestObject) (openapi.ReportUserResponseObject, error) {
	return openapi.ReportUser204Response{}, h.Moderation.ReportUser(ctx, getUser(ctx).ID, *request.Body)
}
