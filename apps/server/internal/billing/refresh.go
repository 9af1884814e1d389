package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const (
	refreshBatchSize   = 50
	refreshConcurrency = 10
)

// RefreshDueSubscriptions asks the stores about the subscriptions whose RefreshAt has passed, which
// applies renewals, refunds and expiries while the app is closed.
func (s *Service) RefreshDueSubscriptions(ctx context.Context) error {
	// Each refresh, failed or not, moves RefreshAt past now, so the loop ends.
	now := s.clock.Now()
	for {
		var due []Subscription
		err := s.db.WithContext(ctx).Where("refresh_at <= ?", now).Order("refresh_at").Limit(refreshBatchSize).Find(&due).Error
		if err != nil {
			return fmt.Errorf("list due subscriptions: %w", err)
		}
		if err := s.refreshSubscriptions(ctx, due); err != nil || len(due) < refreshBatchSize {
			return err
		}
	}
}

func (s *Service) refreshSubscriptions(ctx context.Context, due []Subscription) error {
	var group errgroup.Group
	group.SetLimit(refreshConcurrency)
	for _, subscription := range due {
		group.Go(func() error {
			if err := s.RefreshSubscription(ctx, subscription); !errors.Is(err, user.ErrNotFound) {
				return err
			}
			return nil
		})
	}
	return group.Wait()
}

// RefreshSubscription updates one subscription from its store. If the store fails, it schedules a
// retry and returns nil.
func (s *Service) RefreshSubscription(ctx context.Context, stored Subscription) error {
	purchase, err := s.stores[stored.Platform].VerifyPurchase(ctx, stored.PurchaseToken)
	now, refreshed := s.clock.Now(), stored
	if err != nil {
		s.logger.WarnContext(ctx, "subscription refresh failed", "userId", stored.UserID, "error", err)
		refreshed.applyStoreFailure(now)
		return s.replaceSubscription(ctx, stored, refreshed, now)
	}

	switch err := checkBuyer(s.db.WithContext(ctx), purchase, stored.UserID); {
	case errors.Is(err, errPurchaseClaimed):
		refreshed.UserID = purchase.BuyerID
		return s.claimPurchase(ctx, refreshed, purchase, now)
	case err != nil:
		return err
	}
	refreshed.applyPurchase(purchase, now)
	if err := s.replaceSubscription(ctx, stored, refreshed, now); err != nil {
		return err
	}
	return s.completePurchase(ctx, refreshed, purchase, now)
}

// replaceSubscription writes refreshed, unless a concurrent request has verified the row since stored was read.
func (s *Service) replaceSubscription(ctx context.Context, stored, refreshed Subscription, now time.Time) error {
	err := s.changeSubscriptions(ctx, stored.UserID, now, func(tx *gorm.DB) error {
		return tx.Where("user_id = ? AND verified_at = ?", stored.UserID, stored.VerifiedAt).
			Select("*").Updates(&refreshed).Error
	})
	if err != nil {
		return fmt.Errorf("update subscription: %w", err)
	}
	return nil
}
