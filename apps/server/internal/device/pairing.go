package device

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/text"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const (
	// PairingTokenLifetime is the time within which a pairing token must be used.
	PairingTokenLifetime = 15 * time.Minute

	pairingTokenLength = 8
	maxDevicesPerUser  = 100
	// deviceTokenPrefix lets secret scanners recognize a leaked token.
	deviceTokenPrefix = "mossbit_"
)

var errInvalidPairingToken = apperror.New(openapi.ErrorCodeInvalidPairingToken, "pairing token is unknown, used or expired")

// pairingToken is a row of pairing_tokens.
type pairingToken struct {
	TokenHash []byte
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// CreatePairingToken returns a token that pairs one device. The user's earlier tokens stay valid.
func (s *Service) CreatePairingToken(ctx context.Context, userID uuid.UUID) (token string, expiresAt time.Time, err error) {
	token = text.GenerateCode(text.UnambiguousAlphabet, pairingTokenLength)
	row := pairingToken{TokenHash: hashToken(token), UserID: userID, ExpiresAt: s.clock.Now().Add(PairingTokenLifetime)}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		if _, err := user.Lock(tx, userID); err != nil {
			return err
		}
		return tx.Create(&row).Error
	})
	if err != nil {
		return "", time.Time{}, fmt.Errorf("create pairing token: %w", err)
	}
	return token, row.ExpiresAt, nil
}

// Pair exchanges a pairing token for a new device and its token.
func (s *Service) Pair(ctx context.Context, request openapi.PairDeviceRequest) (paired Device, token string, err error) {
	now := s.clock.Now()
	token = deviceTokenPrefix + rand.Text()
	paired = Device{
		ID: uuid.New(),
		// The name is a host name that nobody typed, so it is adjusted instead of refused.
		Name:       cmp.Or(text.Truncate(text.NormalizeName(request.Name), nameRule.MaxLength), string(request.Os)),
		OS:         request.Os,
		TokenHash:  hashToken(token),
		LastSeenAt: now,
		CreatedAt:  now,
	}
	err = s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if paired.UserID, err = consumePairingToken(tx, request.PairingToken, now); err != nil {
			return err
		}
		if err := checkDeviceLimit(tx, paired.UserID); err != nil {
			return err
		}
		return tx.Create(&paired).Error
	})
	if err != nil {
		return Device{}, "", fmt.Errorf("pair device: %w", err)
	}
	s.hub.EmitResourceChange(paired.UserID, openapi.ResourceDevices)
	return paired, token, nil
}

// PurgeExpired deletes the pairing tokens that expired unused.
func (s *Service) PurgeExpired(ctx context.Context) error {
	if err := s.db.WithContext(ctx).Where("expires_at <= ?", s.clock.Now()).Delete(&pairingToken{}).Error; err != nil {
		return fmt.Errorf("purge pairing tokens: %w", err)
	}
	return nil
}

// consumePairingToken locks the token's user, deletes the token and returns the user's ID.
func consumePairingToken(tx *gorm.DB, input string, now time.Time) (uuid.UUID, error) {
	var row pairingToken
	err := tx.Where("token_hash = ? AND expires_at > ?", hashToken(text.NormalizeCode(input)), now).Take(&row).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return uuid.Nil, errInvalidPairingToken
	}
	if err != nil {
		return uuid.Nil, err
	}
	if _, err := user.Lock(tx, row.UserID); err != nil {
		return uuid.Nil, err
	}
	deletion := tx.Where("token_hash = ?", row.TokenHash).Delete(&pairingToken{})
	if deletion.Error == nil && deletion.RowsAffected == 0 {
		// A concurrent request used the token while this one waited for the lock.
		return uuid.Nil, errInvalidPairingToken
	}
	return row.UserID, deletion.Error
}

func checkDeviceLimit(tx *gorm.DB, userID uuid.UUID) error {
	var deviceCount int64
	if err := queryPairedDevices(tx, userID).Count(&deviceCount).Error; err != nil {
		return err
	}
	if deviceCount >= maxDevicesPerUser {
		return apperror.New(openapi.ErrorCodeDeviceLimitReached, "the account has reached the limit of %d devices", maxDevicesPerUser)
	}
	return nil
}
