package devserver

import (
	"context"
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/dev/fakestore"
	"github.com/mossbit/mossbit/apps/server/internal/api"
	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/item"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/server"
)

// GardenFakes holds the fakes behind server.GardenDependencies.
type GardenFakes struct {
	Store *fakestore.Store
	// Stores is the map that the server reads. A test can replace its entries before the first purchase.
	Stores billing.Stores
}

func newGardenFakes(s *Server) GardenFakes {
	store := fakestore.New(s.Clock)
	if err := store.LoadPurchases(s.DB); err != nil {
		s.Logger.Error("the fake store starts without earlier purchases", "error", err)
	}
	return GardenFakes{Store: store, Stores: billing.Stores{openapi.MobilePlatformIos: store, openapi.MobilePlatformAndroid: store}}
}

func (f GardenFakes) buildDependencies() server.GardenDependencies {
	return server.GardenDependencies{Stores: f.Stores}
}

func (s *Server) registerGardenRoutes() {
	s.Router.POST("/dev/purchases", handleJSON(s.createPurchase))
	s.Router.GET("/dev/purchases", s.listPurchases)
	s.Router.POST("/dev/purchases/expire", handleJSON(s.expirePurchases))
}

// GrantPro buys an annual subscription in the fake store and verifies it.
func (s *Server) GrantPro(ctx context.Context, userID uuid.UUID) error {
	purchaseToken := s.Garden.Store.CreatePurchase(userID, openapi.PlanIDMossbitProAnnual)
	purchase := openapi.Purchase{Platform: openapi.MobilePlatformIos, PurchaseToken: purchaseToken}
	_, err := s.newBillingService().VerifyPurchase(ctx, userID, purchase)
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
	return purchaseResponse{PurchaseToken: s.Garden.Store.CreatePurchase(request.UserID, request.PlanID)}, nil
}

func (s *Server) listPurchases(c *gin.Context) {
	userID, err := uuid.Parse(c.Query("userId"))
	if err != nil {
		api.AbortWithError(c, apperror.New(openapi.ErrorCodeInvalidRequest, "invalid userId: %v", err))
		return
	}
	purchases := []purchaseResponse{}
	for _, purchaseToken := range s.Garden.Store.ListActiveTokens(userID) {
		purchases = append(purchases, purchaseResponse{PurchaseToken: purchaseToken})
	}
	c.JSON(http.StatusOK, purchases)
}

type expiryRequest struct {
	UserID uuid.UUID `json:"userId" binding:"required"`
}

// expirePurchases ends the purchases in the fake store, and refreshes them as the scheduled job would.
func (s *Server) expirePurchases(ctx context.Context, request expiryRequest) (openapi.Entitlement, error) {
	s.Garden.Store.ExpirePurchases(request.UserID)
	var subscriptions []billing.Subscription
	if err := s.DB.WithContext(ctx).Where("user_id = ?", request.UserID).Find(&subscriptions).Error; err != nil {
		return openapi.Entitlement{}, fmt.Errorf("read subscriptions: %w", err)
	}
	service := s.newBillingService()
	for _, subscription := range subscriptions {
		if err := service.RefreshSubscription(ctx, subscription); err != nil {
			return openapi.Entitlement{}, err
		}
	}
	return service.GetEntitlement(ctx, request.UserID)
}

func (s *Server) newBillingService() *billing.Service {
	return billing.NewService(s.DB, s.Clock, s.Hub, s.Garden.Stores, item.ApplyEntitlement, s.Logger)
}
