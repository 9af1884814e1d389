// Package fakestore is an in-memory app store whose subscriptions renew until they are expired.
package fakestore

import (
	"context"
	"crypto/rand"
	"fmt"
	"slices"
	"sync"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

var monthsPerPeriod = map[openapi.PlanID]int{openapi.PlanIDMossbitProMonthly: 1, openapi.PlanIDMossbitProAnnual: 12}

// Store implements billing.Store for both platforms. It is safe for concurrent use.
type Store struct {
	clock     clock.Clock
	mutex     sync.Mutex
	purchases []*billing.Purchase
}

func New(clock clock.Clock) *Store {
	return &Store{clock: clock}
}

// LoadPurchases adds the purchases that the server has recorded, so that Pro survives a restart.
func (s *Store) LoadPurchases(db *gorm.DB) error {
	var subscriptions []billing.Subscription
	if err := db.Find(&subscriptions).Error; err != nil {
		return fmt.Errorf("read subscriptions: %w", err)
	}
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, subscription := range subscriptions {
		s.purchases = append(s.purchases, &billing.Purchase{
			Token:      subscription.PurchaseToken,
			BuyerID:    subscription.UserID,
			PlanID:     subscription.PlanID,
			IsEntitled: subscription.IsActive,
			ExpiresAt:  subscription.ExpiresAt,
			WillRenew:  subscription.WillRenew,
		})
	}
	return nil
}

// CreatePurchase returns the token of a new subscription to a valid planID.
func (s *Store) CreatePurchase(userID uuid.UUID, planID openapi.PlanID) string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	purchase := &billing.Purchase{
		Token: rand.Text(), BuyerID: userID, PlanID: planID, IsEntitled: true, ExpiresAt: s.clock.Now(), WillRenew: true,
	}
	s.purchases = append(s.purchases, purchase)
	return purchase.Token
}

// ListActiveTokens returns the user's purchases that have not been expired.
func (s *Store) ListActiveTokens(userID uuid.UUID) []string {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	var tokens []string
	for _, purchase := range s.purchases {
		if purchase.BuyerID == userID && purchase.IsEntitled {
			tokens = append(tokens, purchase.Token)
		}
	}
	return tokens
}

// ExpirePurchases ends all of the user's subscriptions now.
func (s *Store) ExpirePurchases(userID uuid.UUID) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	for _, purchase := range s.purchases {
		if purchase.BuyerID == userID && purchase.IsEntitled {
			purchase.IsEntitled, purchase.WillRenew, purchase.ExpiresAt = false, false, s.clock.Now()
		}
	}
}

func (s *Store) VerifyPurchase(_ context.Context, purchaseToken string) (billing.Purchase, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	index := slices.IndexFunc(s.purchases, func(purchase *billing.Purchase) bool { return purchase.Token == purchaseToken })
	if index < 0 {
		return billing.Purchase{}, billing.ErrInvalidPurchase
	}
	purchase := s.purchases[index]
	for purchase.WillRenew && !purchase.ExpiresAt.After(s.clock.Now()) {
		purchase.ExpiresAt = purchase.ExpiresAt.AddDate(0, monthsPerPeriod[purchase.PlanID], 0)
	}
	return *purchase, nil
}

func (s *Store) AcknowledgePurchase(context.Context, billing.Purchase) error {
	return nil
}
