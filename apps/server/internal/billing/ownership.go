package billing

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

var errPurchaseClaimed = apperror.New(openapi.ErrorCodePurchaseClaimed, "the purchase belongs to another account")

// claimPurchase stores purchase for subscription.UserID. A purchase belongs to the account that paid
// for it or, once that account is deleted, to the first one that restores it.
func (s *Service) claimPurchase(ctx context.Context, subscription Subscription, purchase Purchase, now time.Time) error {
	if err := checkBuyer(s.db.WithContext(ctx), purchase, subscription.UserID); err != nil {
		return err
	}
	if purchase.BuyerID == subscription.UserID {
		// The App Store keeps a subscription's token when another account of ours pays to resume it.
		if err := s.deleteSubscriptions(ctx, now, "platform = ? AND purchase_token = ? AND user_id <> ?",
			subscription.Platform, subscription.PurchaseToken, subscription.UserID); err != nil {
			return err
		}
	}
	subscription.applyPurchase(purchase, now)
	err := s.changeSubscriptions(ctx, subscription.UserID, now, func(tx *gorm.DB) error {
		return upsertSubscription(tx, subscription)
	})
	if err != nil {
		return err
	}
	return s.completePurchase(ctx, subscription, purchase, now)
}

// checkBuyer returns errPurchaseClaimed if an existing account other than userID paid for purchase.
func checkBuyer(db *gorm.DB, purchase Purchase, userID uuid.UUID) error {
	if purchase.BuyerID == userID {
		return nil
	}
	_, err := user.Get(db, purchase.BuyerID)
	switch {
	case errors.Is(err, user.ErrNotFound):
		return nil
	case err != nil:
		return err
	default:
		return errPurchaseClaimed
	}
}

// upsertSubscription returns errPurchaseClaimed if the row exists and belongs to another user.
func upsertSubscription(tx *gorm.DB, subscription Subscription) error {
	isSameUser := clause.Where{Exprs: []clause.Expression{gorm.Expr("subscriptions.user_id = excluded.user_id")}}
	result := tx.Clauses(clause.OnConflict{UpdateAll: true, Where: isSameUser}).Create(&subscription)
	if result.Error != nil {
		return fmt.Errorf("store subscription: %w", result.Error)
	}
	if result.RowsAffected == 0 {
		return errPurchaseClaimed
	}
	return nil
}

// completePurchase follows a grant of Pro: it acknowledges the purchase and deletes the one that it replaced.
func (s *Service) completePurchase(ctx context.Context, subscription Subscription, purchase Purchase, now time.Time) error {
	if !subscription.IsActive {
		return nil
	}
	if purchase.NeedsAcknowledgement {
		// The refresh that applyPurchase scheduled retries a failure.
		if err := s.stores[subscription.Platform].AcknowledgePurchase(ctx, purchase); err != nil {
			s.logger.WarnContext(ctx, "purchase acknowledgement failed", "userId", subscription.UserID, "error", err)
		}
	}
	if purchase.ReplacedToken == "" {
		return nil
	}
	return s.deleteSubscriptions(ctx, now, "platform = ? AND purchase_token = ?", subscription.Platform, purchase.ReplacedToken)
}

// deleteSubscriptions deletes the rows that match an SQL condition, each under its own user's lock.
func (s *Service) deleteSubscriptions(ctx context.Context, now time.Time, condition string, args ...any) error {
	var subscriptions []Subscription
	if err := s.db.WithContext(ctx).Where(condition, args...).Find(&subscriptions).Error; err != nil {
		return fmt.Errorf("find subscriptions to delete: %w", err)
	}
	for _, subscription := range subscriptions {
		err := s.changeSubscriptions(ctx, subscription.UserID, now, func(tx *gorm.DB) error {
			return tx.Where("user_id = ?", subscription.UserID).Delete(&subscription).Error
		})
		if err != nil && !errors.Is(err, user.ErrNotFound) {
			return fmt.Errorf("delete subscription: %w", err)
		}
	}
	return nil
}
