package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

type BillingHandler struct {
	Billing *billing.Service
}

func (h BillingHandler) GetEntitlement(ctx context.Context, _ openapi.GetEntitlementRequestObject) (openapi.GetEntitlementResponseObject, error) {
	result, err := h.Billing.GetEntitlement(ctx, getUser(ctx).ID)
	return openapi.GetEntitlement200JSONResponse(result), err
}

func (h BillingHandler) VerifyPurchase(ctx context.Context, request openapi.VerifyPurchaseRequestObject) (openapi.VerifyPurchaseResponseObject, error) {
	result, err := h.Billing.VerifyPurchase(ctx, getUser(ctx).ID, *request.Body)
	return openapi.VerifyPurchase200JSONResponse(result), err
}
