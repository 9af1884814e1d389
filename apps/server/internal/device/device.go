// Package device owns paired computers and their tokens.
package device

import (
	"crypto/sha256"
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/text"
)

var nameRule = text.NameRule{MinLength: 1, MaxLength: 60, ErrorCode: openapi.ErrorCodeInvalidDeviceName}

// Device is a row of devices. A revoked device stays, because agent sessions show its name.
type Device struct {
	ID         uuid.UUID
	UserID     uuid.UUID
	Name       string
	OS         openapi.OperatingSystem
	TokenHash  []byte
	Revoked    bool
	LastSeenAt time.Time
	CreatedAt  time.Time
}

func (d Device) ToAPI() openapi.Device {
	return openapi.Device{ID: d.ID, Name: d.Name, Os: d.OS, LastSeenAt: d.LastSeenAt, CreatedAt: d.CreatedAt}
}

// hashToken returns the stored form of a device token or a pairing token.
func hashToken(token string) []byte {
	hash := sha256.Sum256([]byte(token))
	return hash[:]
}
