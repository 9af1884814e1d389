package team

import (
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/moderation"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const (
	maxKudosPerDay   = 20
	minNudgeIdleTime = 24 * time.Hour
)

var (
	errCannotSendToSelf  = apperror.New(openapi.ErrorCodeCannotSendToSelf, "invalid toUserId: expected another member's id")
	errUserBlocked       = apperror.New(openapi.ErrorCodeUserBlocked, "a block exists between the sender and the recipient")
	errKudosLimitReached = apperror.New(openapi.ErrorCodeKudosLimitReached, "limit of %d kudos a day reached", maxKudosPerDay)
	errTeammateNotIdle   = apperror.New(openapi.ErrorCodeTeammateNotIdle, "recipient has been idle for less than %.0f hours", minNudgeIdleTime.Hours())
	errAlreadyNudged     = apperror.New(openapi.ErrorCodeAlreadyNudged, "Already nudged today")
)

// messagePolicy decides to whom one sender can send kudos and nudges. The limits span all teams.
type messagePolicy struct {
	senderID        uuid.UUID
	now             time.Time
	blocks          moderation.BlockSet
	kudosCountToday int
	isNudgedToday   map[uuid.UUID]bool
}

func loadMessagePolicy(db *gorm.DB, sender user.User, recipientIDs []uuid.UUID, now time.Time) (messagePolicy, error) {
	blocks, err := moderation.LoadBlocksBetween(db, []uuid.UUID{sender.ID}, recipientIDs)
	if err != nil {
		return messagePolicy{}, err
	}
	var sentToday []teamMessage
	if err := db.Where("from_user_id = ? AND sender_date = ?", sender.ID, sender.Today(now)).Find(&sentToday).Error; err != nil {
		return messagePolicy{}, fmt.Errorf("list team messages sent today: %w", err)
	}
	policy := messagePolicy{senderID: sender.ID, now: now, blocks: blocks, isNudgedToday: map[uuid.UUID]bool{}}
	for _, message := range sentToday {
		if message.Kind == openapi.TeamMessageKindKudos {
			policy.kudosCountToday++
		} else {
			policy.isNudgedToday[message.ToUserID] = true
		}
	}
	return policy, nil
}

// findViolation returns the error that sending would give, or nil.
func (p messagePolicy) findViolation(kind openapi.TeamMessageKind, recipient memberProfile) *apperror.Error {
	isNudge := kind == openapi.TeamMessageKindNudge
	switch {
	case recipient.UserID == p.senderID:
		return errCannotSendToSelf
	case p.blocks.HasBlockBetween(p.senderID, recipient.UserID):
		return errUserBlocked
	case !isNudge && p.kudosCountToday >= maxKudosPerDay:
		return errKudosLimitReached
	case isNudge && p.now.Sub(recipient.getIdleStart()) < minNudgeIdleTime:
		return errTeammateNotIdle
	case isNudge && p.isNudgedToday[recipient.UserID]:
		return errAlreadyNudged
	default:
		return nil
	}
}

func (p messagePolicy) getErrorCode(kind openapi.TeamMessageKind, recipient memberProfile) *openapi.ErrorCode {
	if violation := p.findViolation(kind, recipient); violation != nil {
		return new(violation.Code)
	}
	return nil
}
