package devserver

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// GrantPro buys an annual subscription in the fake store and verifies it.
func (s *Server) GrantPro(ctx context.Context, userID uuid.UUID) error {
	purchaseToken := s.Store.CreatePurchase(userID, openapi.PlanIDMossbitProAnnual)
	purchase := openapi.Purchase{Platform: openapi.MobilePlatformIos, PurchaseToken: purchaseToken}
	_, err := s.Billing.VerifyPurchase(ctx, userID, purchase)
	return err
}

type purchaseRequest struct {
	UserID uuid.UUID      `json:"userId" binding:"required"`
	PlanID openapi.PlanID `json:"planId"`
}

type purchaseResponse struct {
	PurchaseToken string `json:"purchaseToken"`
}

func (s *Server) createPurchase(_ context.Context, request purchaseRequest) (purchaseResponse, error) {
	if !request.PlanID.Valid() {
		return purchaseResponse{}, apperror.New(openapi.ErrorCodeInvalidRequest, "invalid planId %q", request.PlanID)
	}
	return purchaseResponse{PurchaseToken: s.Store.CreatePurchase(request.UserID, request.PlanID)}, nil
}

func (s *Server) listPurchases(userID uuid.UUID) []purchaseResponse {
	purchases := []purchaseResponse{}
	for _, purchaseToken := range s.Store.ListActiveTokens(userID) {
		purchases = append(purchases, purchaseResponse{PurchaseToken: purchaseToken})
	}
	return purchases
}

type expiryRequest struct {
	UserID uuid.UUID `json:"userId" binding:"required"`
}

// expirePurchases ends the purchases in the fake store, and refreshes them as the scheduled job would.
func (s *Server) expirePurchases(ctx context.Context, request expiryRequest) (openapi.Entitlement, error) {
	s.Store.ExpirePurchases(request.UserID)
	var subscriptions []billing.Subscription
	if err := s.DB.WithContext(ctx).Where("user_id = ?", request.UserID).Find(&subscriptions).Error; err != nil {
		return openapi.Entitlement{}, fmt.Errorf("read subscriptions: %w", err)
	}
	for _, subscription := range subscriptions {
		if err := s.Billing.RefreshSubscription(ctx, subscription); err != nil {
			return openapi.Entitlement{}, err
		}
	}
	return s.Billing.GetEntitlement(ctx, request.UserID)
}
