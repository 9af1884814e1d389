package device

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
)

// lastSeenPrecision spares most ingest requests a write.
const lastSeenPrecision = time.Minute

type Service struct {
	db    *gorm.DB
	clock clock.Clock
	hub   *realtime.Hub
}

func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub) *Service {
	return &Service{db: db, clock: clock, hub: hub}
}

// Authenticate returns the device that owns token.
func (s *Service) Authenticate(ctx context.Context, token string) (Device, error) {
	var device Device
	err := s.db.WithContext(ctx).Raw("SELECT * FROM devices WHERE token_hash = ? AND NOT revoked", hashToken(token)).Take(&device).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Device{}, apperror.New(openapi.ErrorCodeUnauthorized, "device token is unknown or revoked")
	}
	if err != nil {
		return Device{}, fmt.Errorf("read device: %w", err)
	}
	return device, nil
}

// MarkSeen records that a device has posted a batch.
func MarkSeen(tx *gorm.DB, seen Device, now time.Time) error {
	if now.Sub(seen.LastSeenAt).Abs() < lastSeenPrecision {
		return nil
	}
	if err := tx.Exec("UPDATE devices SET last_seen_at = ? WHERE id = ?", now, seen.ID).Error; err != nil {
		return fmt.Errorf("update last seen time: %w", err)
	}
	return nil
}

// List returns a user's devices that are not revoked, oldest first.
func (s *Service) List(ctx context.Context, userID uuid.UUID) ([]Device, error) {
	var devices []Device
	if err := queryPairedDevices(s.db.WithContext(ctx), userID).Order("created_at, id").Find(&devices).Error; err != nil {
		return nil, fmt.Errorf("list devices: %w", err)
	}
	return devices, nil
}

func (s *Service) Rename(ctx context.Context, userID, deviceID uuid.UUID, input string) (Device, error) {
	name, err := nameRule.Parse(input)
	if err != nil {
		return Device{}, err
	}
	return s.updateColumn(ctx, userID, deviceID, "name", name)
}

// Revoke invalidates a device's token. Its recorded activity stays.
func (s *Service) Revoke(ctx context.Context, userID, deviceID uuid.UUID) error {
	_, err := s.updateColumn(ctx, userID, deviceID, "revoked", true)
	return err
}

func (s *Service) updateColumn(ctx context.Context, userID, deviceID uuid.UUID, column string, value any) (Device, error) {
	var updated Device
	result := queryPairedDevices(s.db.WithContext(ctx), userID).
		Model(&updated).Clauses(clause.Returning{}).
		Where("id = ?", deviceID).
		Update(column, value)
	if result.Error != nil {
		return Device{}, fmt.Errorf("update devices.%s: %w", column, result.Error)
	}
	if result.RowsAffected == 0 {
		return Device{}, apperror.New(openapi.ErrorCodeNotFound, "device %s not found", deviceID)
	}
	s.hub.EmitResourceChange(userID, openapi.ResourceDevices)
	return updated, nil
}

func queryPairedDevices(db *gorm.DB, userID uuid.UUID) *gorm.DB {
	return db.Model(&Device{}).Where("user_id = ? AND NOT revoked", userID)
}
