package user

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/oapi-codegen/nullable"
	"golang.org/x/text/language"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/text"
)

var displayNameRule = text.NameRule{MinLength: 2, MaxLength: 24, ErrorCode: openapi.ErrorCodeInvalidDisplayName}

type Service struct {
	db  *gorm.DB
	hub *realtime.Hub
}

func NewService(db *gorm.DB, hub *realtime.Hub) *Service {
	return &Service{db: db, hub: hub}
}

// Update changes the fields that update specifies, or none if one is invalid.
func (s *Service) Update(ctx context.Context, userID uuid.UUID, update openapi.UserUpdate) (User, error) {
	var updated User
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if updated, err = Lock(tx, userID); err != nil {
			return err
		}
		if err := updated.applyUpdate(update); err != nil {
			return err
		}
		return tx.Select("*").Omit("id", "email").Updates(&updated).Error
	})
	if err != nil {
		return User{}, fmt.Errorf("update user: %w", err)
	}
	resources := []openapi.Resource{openapi.ResourceUser}
	if update.TimeZone != nil {
		// The zone decides which date is today.
		resources = append(resources, openapi.ResourceActivity)
	}
	s.hub.EmitResourceChange(userID, resources...)
	return updated, nil
}

func (u *User) applyUpdate(update openapi.UserUpdate) (err error) {
	if update.DisplayName != nil {
		if u.DisplayName, err = displayNameRule.ParsePublic(*update.DisplayName); err != nil {
			return err
		}
	}
	if update.TimeZone != nil {
		if u.TimeZone, err = calendar.ParseTimeZone(*update.TimeZone); err != nil {
			return err
		}
	}
	if update.CountryCode.IsSpecified() {
		if u.CountryCode, err = parseCountryCode(update.CountryCode); err != nil {
			return err
		}
	}
	assignIfPresent(&u.SlimeColor, update.SlimeColor)
	assignIfPresent(&u.Locale, update.Locale)
	assignIfPresent(&u.FeedVisible, update.FeedVisible)
	if alerts := update.Alerts; alerts != nil {
		assignIfPresent(&u.Alerts.Permission, alerts.Permission)
		assignIfPresent(&u.Alerts.TurnFinished, alerts.TurnFinished)
		assignIfPresent(&u.Alerts.Kudos, alerts.Kudos)
		assignIfPresent(&u.Alerts.Nudge, alerts.Nudge)
	}
	return nil
}

// parseCountryCode returns the uppercase code, or nil for null.
func parseCountryCode(input nullable.Nullable[string]) (*string, error) {
	if input.IsNull() {
		return nil, nil
	}
	region, err := language.ParseRegion(input.MustGet())
	if err != nil || !region.IsCountry() {
		return nil, apperror.New(openapi.ErrorCodeInvalidRequest,
			"invalid countryCode %q: expected an ISO 3166-1 alpha-2 code", input.MustGet())
	}
	return new(region.String()), nil
}

func assignIfPresent[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}
