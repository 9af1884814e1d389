package billing

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// EntitlementListener runs in each transaction that changes one of a user's subscriptions.
type EntitlementListener func(tx *gorm.DB, userID uuid.UUID, now time.Time) error

type Service struct {
	db       *gorm.DB
	clock    clock.Clock
	hub      *realtime.Hub
	stores   Stores
	listener EntitlementListener
	logger   *slog.Logger
}

func NewService(
	db *gorm.DB, clock clock.Clock, hub *realtime.Hub, stores Stores, listener EntitlementListener, logger *slog.Logger,
) *Service {
	return &Service{db: db, clock: clock, hub: hub, stores: stores, listener: listener, logger: logger}
}

// GetEntitlement reads the stored entitlement without asking a store.
func (s *Service) GetEntitlement(ctx context.Context, userID uuid.UUID) (openapi.Entitlement, error) {
	return getEntitlement(s.db.WithContext(ctx), userID, s.clock.Now())
}

// VerifyPurchase asks the store about a new or restored purchase and binds it to the user.
func (s *Service) VerifyPurchase(ctx context.Context, userID uuid.UUID, request openapi.Purchase) (openapi.Entitlement, error) {
	purchase, err := s.stores[request.Platform].VerifyPurchase(ctx, request.PurchaseToken)
	if err != nil {
		s.logger.WarnContext(ctx, "purchase verification failed", "platform", request.Platform, "error", err)
		return openapi.Entitlement{}, convertStoreError(err)
	}
	now := s.clock.Now()
	subscription := Subscription{Platform: request.Platform, PurchaseToken: purchase.Token, UserID: userID, ExpiresAt: now}
	if err := s.claimPurchase(ctx, subscription, purchase, now); err != nil {
		return openapi.Entitlement{}, err
	}
	return getEntitlement(s.db.WithContext(ctx), userID, now)
}

func convertStoreError(err error) error {
	if errors.Is(err, ErrInvalidPurchase) {
		return apperror.New(openapi.ErrorCodeInvalidPurchase, "%v", ErrInvalidPurchase)
	}
	return apperror.New(openapi.ErrorCodeStoreUnavailable, "the store is unavailable")
}

// changeSubscriptions runs change and the listener in one transaction, then notifies the user's apps.
func (s *Service) changeSubscriptions(ctx context.Context, userID uuid.UUID, now time.Time, change func(tx *gorm.DB) error) error {
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := user.Lock(tx, userID); err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		return s.listener(tx, userID, now)
	})
	if err != nil {
		return err
	}
	// Pro also decides the length of the history and the team limit.
	s.hub.EmitResourceChange(userID, openapi.ResourceSubscription, openapi.ResourceUser, openapi.ResourceItems,
		openapi.ResourceActivity, openapi.ResourceTeams)
	return nil
}
