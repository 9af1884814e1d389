package billing

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

// ErrInvalidPurchase means that the store has no Pro subscription under a purchase token. Any other
// error of a Store is temporary.
var ErrInvalidPurchase = errors.New("purchaseToken is not a Pro subscription")

// Store is an app store's server API.
type Store interface {
	// VerifyPurchase returns the current state of a subscription.
	VerifyPurchase(ctx context.Context, purchaseToken string) (Purchase, error)
	// AcknowledgePurchase confirms the delivery of a purchase that NeedsAcknowledgement.
	AcknowledgePurchase(ctx context.Context, purchase Purchase) error
}

// Stores holds the Store of every platform.
type Stores map[openapi.MobilePlatform]Store

// Purchase is a store's description of a subscription.
type Purchase struct {
	// Token identifies the subscription across its renewals.
	Token string
	// ReplacedToken identifies the subscription that a change of plan has replaced, if any.
	ReplacedToken string
	// BuyerID is the user id that the app passed to the store at purchase, or uuid.Nil.
	BuyerID uuid.UUID
	PlanID  openapi.PlanID
	// IsEntitled is false for a subscription that is pending, paused, unpaid, refunded or expired.
	IsEntitled bool
	// ExpiresAt includes any grace period. It is zero until the first payment.
	ExpiresAt            time.Time
	WillRenew            bool
	IsSandbox            bool
	NeedsAcknowledgement bool
}

// ParseBuyerID returns uuid.Nil for a purchase made outside the app, which carries no user id.
func ParseBuyerID(value string) uuid.UUID {
	buyerID, err := uuid.Parse(value)
	if err != nil {
		return uuid.Nil
	}
	return buyerID
}
