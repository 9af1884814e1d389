package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/auth"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/profile"
)

type AuthHandler struct {
	Auth     *auth.Service
	Profiles *profile.Service
}

func (h AuthHandler) RequestSignInCode(ctx context.Context, request openapi.RequestSignInCodeRequestObject) (openapi.RequestSignInCodeResponseObject, error) {
	return openapi.RequestSignInCode204Response{}, h.Auth.RequestCode(ctx, *request.Body)
}

func (h AuthHandler) VerifySignInCode(ctx context.Context, request openapi.VerifySignInCodeRequestObject) (openapi.VerifySignInCodeResponseObject, error) {
	account, token, err := h.Auth.VerifyCode(ctx, *request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Profiles.GetProfile(ctx, account)
	return openapi.VerifySignInCode200JSONResponse{Token: token, User: result}, err
}

func (h AuthHandler) RefreshSessionToken(ctx context.Context, _ openapi.RefreshSessionTokenRequestObject) (openapi.RefreshSessionTokenResponseObject, error) {
	token, err := h.Auth.RefreshToken(ctx, getIdentity(ctx))
	return openapi.RefreshSessionToken200JSONResponse{Token: token}, err
}

func (h AuthHandler) SignOut(ctx context.Context, _ openapi.SignOutRequestObject) (openapi.SignOutResponseObject, error) {
	return openapi.SignOut204Response{}, h.Auth.SignOut(ctx, getAuthSessionID(ctx))
}
