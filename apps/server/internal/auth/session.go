package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// sessionLifetime runs from the last refresh, which the app requests at each start.
const sessionLifetime = 365 * 24 * time.Hour

var errInvalidToken = apperror.New(openapi.ErrorCodeUnauthorized, "session token is missing, invalid, expired or revoked")

// authSession is a row of auth_sessions: one sign-in. Deleting it revokes its tokens.
type authSession struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	CreatedAt time.Time
	ExpiresAt time.Time
}

// Identity is the owner of a valid session token.
type Identity struct {
	SessionID uuid.UUID
	User      user.User
}

// Authenticator checks session tokens.
type Authenticator struct {
	db     *gorm.DB
	clock  clock.Clock
	secret Secret
}

func NewAuthenticator(db *gorm.DB, clock clock.Clock, secret Secret) *Authenticator {
	return &Authenticator{db: db, clock: clock, secret: secret}
}

// Authenticate checks for revocation and loads the user in one query.
func (a *Authenticator) Authenticate(ctx context.Context, token string) (Identity, error) {
	sessionID, err := a.secret.parseToken(token, a.clock.Now())
	if err != nil {
		return Identity{}, errInvalidToken
	}
	identity := Identity{SessionID: sessionID}
	err = a.db.WithContext(ctx).
		Raw("SELECT * FROM users WHERE id = (SELECT user_id FROM auth_sessions WHERE id = ?)", sessionID).
		Take(&identity.User).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, errInvalidToken
	}
	if err != nil {
		return Identity{}, fmt.Errorf("read auth session: %w", err)
	}
	return identity, nil
}

// AuthenticateSocket implements realtime.AuthenticateFunc.
func (a *Authenticator) AuthenticateSocket(ctx context.Context, token string) (realtime.Identity, error) {
	identity, err := a.Authenticate(ctx, token)
	return realtime.Identity{UserID: identity.User.ID, AuthSessionID: identity.SessionID}, err
}
