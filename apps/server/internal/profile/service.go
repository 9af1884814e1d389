// Package profile assembles the views of a user that span several domains.
package profile

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/billing"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/slime"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// GetProfile returns a user's settings with their slime and Pro status.
func (s *Service) GetProfile(ctx context.Context, account user.User) (openapi.User, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	isPro, err := billing.IsPro(db, account.ID, now)
	if err != nil {
		return openapi.User{}, err
	}
	slimes, err := slime.Load(db, []uuid.UUID{account.ID}, now)
	if err != nil {
		return openapi.User{}, err
	}

	profile := openapi.User{
		ID:          account.ID,
		Email:       account.Email,
		DisplayName: account.DisplayName,
		SlimeColor:  account.SlimeColor,
		Slime:       slimes[account.ID],
		Locale:      account.Locale,
		TimeZone:    string(account.TimeZone),
		FeedVisible: account.FeedVisible,
		Alerts:      account.Alerts,
		IsPro:       isPro,
		HasActivity: account.HasActivity,
		CreatedAt:   account.CreatedAt,
	}
	profile.CountryCode.SetNull()
	if account.CountryCode != nil {
		profile.CountryCode.Set(*account.CountryCode)
	}
	return profile, nil
}

// GetSummary returns what the widgets and the watch cache.
func (s *Service) GetSummary(ctx context.Context, account user.User) (openapi.Summary, error) {
	db, now := s.db.WithContext(ctx), s.clock.Now()
	entries, err := activity.ListSummaryEntries(db, account.ID, account.Today(now))
	if err != nil {
		return openapi.Summary{}, err
	}
	slimes, err := slime.Load(db, []uuid.UUID{account.ID}, now)
	return openapi.Summary{Slime: slimes[account.ID], Entries: entries}, err
}
