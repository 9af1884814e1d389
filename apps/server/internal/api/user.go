package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/profile"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

type UserHandler struct {
	Users    *user.Service
	Profiles *profile.Service
}

func (h UserHandler) GetUser(ctx context.Context, _ openapi.GetUserRequestObject) (openapi.GetUserResponseObject, error) {
	result, err := h.Profiles.GetProfile(ctx, getUser(ctx))
	return openapi.GetUser200JSONResponse(result), err
}

func (h UserHandler) UpdateUser(ctx context.Context, request openapi.UpdateUserRequestObject) (openapi.UpdateUserResponseObject, error) {
	updated, err := h.Users.Update(ctx, getUser(ctx).ID, *request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Profiles.GetProfile(ctx, updated)
	return openapi.UpdateUser200JSONResponse(result), err
}

func (h UserHandler) GetSummary(ctx context.Context, _ openapi.GetSummaryRequestObject) (openapi.GetSummaryResponseObject, error) {
	result, err := h.Profiles.GetSummary(ctx, getUser(ctx))
	return openapi.GetSummary200JSONResponse(result), err
}
