// Package billing grants Pro from subscriptions that it has verified with the app stores.
package billing

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const (
	// storeOutageAllowance is how long Pro outlasts ExpiresAt while the store has not confirmed the expiry.
	storeOutageAllowance = 3 * 24 * time.Hour

	minRefreshDelay = 10 * time.Minute
	maxRefreshDelay = 24 * time.Hour
	// recoveryPeriod is how long after expiry a store may still collect a failed renewal.
	recoveryPeriod = 60 * 24 * time.Hour
)

// Subscription is a row of subscriptions: a purchase as its store last described it.
type Subscription struct {
	Platform      openapi.MobilePlatform `gorm:"primaryKey"`
	PurchaseToken string                 `gorm:"primaryKey"`
	UserID        uuid.UUID
	PlanID        openapi.PlanID
	IsActive      bool
	ExpiresAt     time.Time
	WillRenew     bool
	IsSandbox     bool
	VerifiedAt    time.Time
	// RefreshAt is when to ask the store again. It is nil after recoveryPeriod.
	RefreshAt *time.Time
}

// IsPro reports whether the user has Pro at now.
func IsPro(db *gorm.DB, userID uuid.UUID, now time.Time) (bool, error) {
	var isPro bool
	if err := QueryIsPro(db, userID, now).Find(&isPro).Error; err != nil {
		return false, fmt.Errorf("read subscriptions: %w", err)
	}
	return isPro, nil
}

// QueryIsPro selects true if the user has Pro at now, and otherwise no row.
func QueryIsPro(db *gorm.DB, userID uuid.UUID, now time.Time) *gorm.DB {
	return queryActiveSubscriptions(db, now).Where("user_id = ?", userID).Select("true")
}

// FilterProUsers returns those of userIDs who have Pro at now.
func FilterProUsers(db *gorm.DB, userIDs []uuid.UUID, now time.Time) ([]uuid.UUID, error) {
	var proUserIDs []uuid.UUID
	err := queryActiveSubscriptions(db, now).Where("user_id IN ?", userIDs).Distinct().Pluck("user_id", &proUserIDs).Error
	if err != nil {
		return nil, fmt.Errorf("read subscriptions: %w", err)
	}
	return proUserIDs, nil
}

// getEntitlement describes the active subscription that expires last.
func getEntitlement(db *gorm.DB, userID uuid.UUID, now time.Time) (openapi.Entitlement, error) {
	var active []Subscription
	err := queryActiveSubscriptions(db, now).Where("user_id = ?", userID).Order("expires_at DESC").Find(&active).Error
	if err != nil {
		return openapi.Entitlement{}, fmt.Errorf("read entitlement: %w", err)
	}
	if len(active) == 0 {
		return openapi.Entitlement{}, nil
	}
	latest := active[0]
	return openapi.Entitlement{
		IsPro:     true,
		PlanID:    &latest.PlanID,
		Platform:  &latest.Platform,
		ExpiresAt: &latest.ExpiresAt,
		WillRenew: &latest.WillRenew,
	}, nil
}

func queryActiveSubscriptions(db *gorm.DB, now time.Time) *gorm.DB {
	return db.Model(&Subscription{}).Where("is_active AND expires_at > ?", now.Add(-storeOutageAllowance))
}

// applyPurchase records the store's response and schedules the next refresh.
func (s *Subscription) applyPurchase(purchase Purchase, now time.Time) {
	s.PlanID = purchase.PlanID
	s.IsActive = purchase.IsEntitled && purchase.ExpiresAt.After(now)
	s.WillRenew = purchase.WillRenew
	s.IsSandbox = purchase.IsSandbox
	s.VerifiedAt = now
	if !purchase.ExpiresAt.IsZero() {
		s.ExpiresAt = purchase.ExpiresAt
	}

	switch {
	case !s.IsActive:
		s.scheduleRecoveryCheck(now)
	case purchase.NeedsAcknowledgement:
		s.RefreshAt = new(now.Add(minRefreshDelay))
	default:
		s.RefreshAt = new(now.Add(min(s.ExpiresAt.Sub(now), maxRefreshDelay)))
	}
}

// applyStoreFailure keeps the last known state until storeOutageAllowance ends, and schedules a retry.
func (s *Subscription) applyStoreFailure(now time.Time) {
	s.IsActive = s.IsActive && now.Before(s.ExpiresAt.Add(storeOutageAllowance))
	if s.IsActive {
		s.RefreshAt = new(now.Add(minRefreshDelay))
	} else {
		s.scheduleRecoveryCheck(now)
	}
}

// scheduleRecoveryCheck waits for as long as the subscription has been expired, so the delay doubles.
func (s *Subscription) scheduleRecoveryCheck(now time.Time) {
	s.RefreshAt = nil
	if elapsed := now.Sub(s.ExpiresAt); elapsed < recoveryPeriod {
		s.RefreshAt = new(now.Add(min(max(elapsed.Abs(), minRefreshDelay), maxRefreshDelay)))
	}
}
