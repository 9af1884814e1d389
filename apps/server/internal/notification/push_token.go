package notification

import (
	"context"
	"errors"
	"fmt"
	"regexp"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

var pushTokenPattern = regexp.MustCompile(`^[[:graph:]]+$`)

// pushToken is a row of push_tokens.
type pushToken struct {
	ID            uuid.UUID
	UserID        uuid.UUID
	AuthSessionID uuid.UUID
	Token         string
	Platform      openapi.MobilePlatform
	IsSandbox     bool
	RegisteredAt  time.Time
}

// Service registers push tokens.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// RegisterToken attaches a push token to a sign-in, in place of that sign-in's previous token for
// the platform. A token that belongs to another sign-in moves.
func (s *Service) RegisterToken(ctx context.Context, userID, authSessionID uuid.UUID, input openapi.PushToken) error {
	if !pushTokenPattern.MatchString(input.Token) {
		return apperror.New(openapi.ErrorCodeInvalidRequest, "invalid token: expected printable ASCII without spaces")
	}
	token := pushToken{
		ID:            uuid.New(),
		UserID:        userID,
		AuthSessionID: authSessionID,
		Token:         input.Token,
		Platform:      input.Platform,
		IsSandbox:     input.IsSandbox != nil && *input.IsSandbox,
		RegisteredAt:  s.clock.Now(),
	}
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) error { return replacePushToken(tx, token) })
	if errors.Is(err, gorm.ErrForeignKeyViolated) {
		return apperror.New(openapi.ErrorCodeUnauthorized, "auth session was revoked")
	}
	if err != nil {
		return fmt.Errorf("register push token: %w", err)
	}
	return nil
}

// UnregisterTokens removes the push tokens of a sign-in.
func (s *Service) UnregisterTokens(ctx context.Context, authSessionID uuid.UUID) error {
	if err := s.db.WithContext(ctx).Where("auth_session_id = ?", authSessionID).Delete(&pushToken{}).Error; err != nil {
		return fmt.Errorf("unregister push tokens: %w", err)
	}
	return nil
}

func replacePushToken(tx *gorm.DB, token pushToken) error {
	if _, err := user.Lock(tx, token.UserID); err != nil {
		return err
	}
	err := tx.Where("auth_session_id = ? AND platform = ?", token.AuthSessionID, token.Platform).Delete(&pushToken{}).Error
	if err != nil {
		return err
	}
	return tx.Clauses(clause.OnConflict{
		Columns: []clause.Column{{Name: "token"}},
		DoUpdates: clause.AssignmentColumns(
			[]string{"id", "user_id", "auth_session_id", "platform", "is_sandbox", "registered_at"}),
	}).Create(&token).Error
}

// listPushTokens leaves out the tokens of expired sign-ins.
func listPushTokens(db *gorm.DB, userIDs []uuid.UUID, now time.Time) ([]pushToken, error) {
	var tokens []pushToken
	err := db.Joins("JOIN auth_sessions ON auth_sessions.id = push_tokens.auth_session_id").
		Where("push_tokens.user_id IN ? AND auth_sessions.expires_at > ?", userIDs, now).
		Order("push_tokens.token").Find(&tokens).Error
	if err != nil {
		return nil, fmt.Errorf("list push tokens: %w", err)
	}
	return tokens, nil
}

// deleteUnregisteredToken keeps a token that the app registered again after unregisteredAt, which
// is zero if unknown. A registration during the send has changed the id, so it is kept too.
func deleteUnregisteredToken(db *gorm.DB, token pushToken, unregisteredAt time.Time) error {
	if !unregisteredAt.IsZero() && token.RegisteredAt.After(unregisteredAt) {
		return nil
	}
	return db.Delete(&token).Error
}
