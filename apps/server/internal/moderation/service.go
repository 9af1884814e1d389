// Package moderation owns blocks between users and reports of abuse.
package moderation

import (
	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/mail"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

type Service struct {
	db           *gorm.DB
	clock        clock.Clock
	mailer       mail.Sender
	supportEmail string
}

func NewService(db *gorm.DB, clock clock.Clock, mailer mail.Sender, supportEmail string) *Service {
	return &Service{db: db, clock: clock, mailer: mailer, supportEmail: supportEmail}
}

// lockUsers locks the acting user, and keeps the target from being deleted until tx ends.
func lockUsers(tx *gorm.DB, actorID, targetID uuid.UUID) (actor, target user.User, err error) {
	if actorID == targetID {
		return actor, target, apperror.New(openapi.ErrorCodeInvalidRequest, "invalid userId: expected another user's id")
	}
	if actor, err = user.Lock(tx, actorID); err != nil {
		return actor, target, err
	}
	target, err = user.Get(tx.Clauses(clause.Locking{Strength: "KEY SHARE"}), targetID)
	return actor, target, err
}
