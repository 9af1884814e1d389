// Package auth owns passwordless sign-in: emailed codes, and the sessions that they open.
package auth

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/mail"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
	"github.com/mossbit/mossbit/apps/server/internal/text"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const defaultLocale = openapi.LocaleEn

var errMailUnavailable = apperror.New(openapi.ErrorCodeMailUnavailable, "the sign-in code could not be sent")

// Service signs users in and out. Every field is required.
type Service struct {
	DB     *gorm.DB
	Clock  clock.Clock
	Hub    *realtime.Hub
	Mailer mail.Sender
	Secret Secret
	// ProvisionAccount creates what higher-level domains keep for every user.
	ProvisionAccount func(tx *gorm.DB, userID uuid.UUID, now time.Time) error
}

// RequestCode emails a new sign-in code. It behaves the same whether or not the email has an account.
func (s *Service) RequestCode(ctx context.Context, request openapi.SignInCodeRequest) error {
	email, err := ParseEmail(request.Email)
	if err != nil {
		return err
	}
	// A client that disconnects must not interrupt the delivery or the cleanup after a failed one.
	ctx = context.WithoutCancel(ctx)
	db := s.DB.WithContext(ctx)

	locale, err := getMailLocale(db, email, request.Locale)
	if err != nil {
		return err
	}
	code := text.GenerateCode(text.DigitAlphabet, codeLength)
	message, err := mail.BuildSignInMessage(email, code, codeLifetime, locale)
	if err != nil {
		return err
	}
	codeID, err := createCode(db, email, s.Secret.hashCode(email, code), s.Clock.Now())
	if err != nil {
		return err
	}
	if err := s.Mailer.Send(ctx, message); err != nil {
		return errors.Join(errMailUnavailable, err, deleteUnsentCode(db, codeID))
	}
	return nil
}

// VerifyCode exchanges a sign-in code for a session token.
func (s *Service) VerifyCode(ctx context.Context, request openapi.SignInRequest) (user.User, string, error) {
	email, err := ParseEmail(request.Email)
	if err != nil {
		return user.User{}, "", err
	}
	codeHash := s.Secret.hashCode(email, text.NormalizeCode(request.Code))
	if err := consumeCode(s.DB.WithContext(ctx), email, codeHash, s.Clock.Now()); err != nil {
		return user.User{}, "", err
	}
	locale := *cmp.Or(request.Locale, new(defaultLocale))
	return s.SignIn(ctx, email, locale, parseOptionalTimeZone(request.TimeZone))
}

// SignIn opens a session for a verified email and returns its token, creating the account if it
// is new. locale applies only to a new account. An empty timeZone keeps the current one.
func (s *Service) SignIn(ctx context.Context, email string, locale openapi.Locale, timeZone calendar.TimeZone) (account user.User, token string, err error) {
	now := s.Clock.Now()
	session := authSession{ID: uuid.New(), CreatedAt: now, ExpiresAt: now.Add(sessionLifetime)}
	err = s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if account, err = s.findOrCreateUser(tx, email, locale, now); err != nil {
			return err
		}
		account.TimeZone = cmp.Or(timeZone, account.TimeZone)
		if err := user.SetTimeZone(tx, account.ID, account.TimeZone); err != nil {
			return err
		}
		session.UserID = account.ID
		return tx.Create(&session).Error
	})
	if err != nil {
		return user.User{}, "", fmt.Errorf("sign in: %w", err)
	}
	token, err = s.Secret.signToken(session)
	return account, token, err
}

// RefreshToken extends a session and returns a token with the new expiry.
func (s *Service) RefreshToken(ctx context.Context, identity Identity) (string, error) {
	session := authSession{ID: identity.SessionID, UserID: identity.User.ID, ExpiresAt: s.Clock.Now().Add(sessionLifetime)}
	if err := s.DB.WithContext(ctx).Select("expires_at").Updates(&session).Error; err != nil {
		return "", fmt.Errorf("extend auth session: %w", err)
	}
	return s.Secret.signToken(session)
}

// SignOut revokes every token of a session and closes its sockets.
func (s *Service) SignOut(ctx context.Context, sessionID uuid.UUID) error {
	if err := s.DB.WithContext(ctx).Where("id = ?", sessionID).Delete(&authSession{}).Error; err != nil {
		return fmt.Errorf("delete auth session: %w", err)
	}
	s.Hub.DisconnectAuthSession(sessionID)
	return nil
}

// PurgeExpired deletes expired sessions, and the codes that no longer count toward a limit.
func (s *Service) PurgeExpired(ctx context.Context) error {
	db, now := s.DB.WithContext(ctx), s.Clock.Now()
	if err := db.Where("expires_at <= ?", now).Delete(&authSession{}).Error; err != nil {
		return fmt.Errorf("purge auth sessions: %w", err)
	}
	if err := db.Where("created_at <= ?", now.Add(-failedAttemptWindow)).Delete(&signInCode{}).Error; err != nil {
		return fmt.Errorf("purge sign-in codes: %w", err)
	}
	return nil
}

func (s *Service) findOrCreateUser(tx *gorm.DB, email string, locale openapi.Locale, now time.Time) (user.User, error) {
	if err := lockEmail(tx, email); err != nil {
		return user.User{}, err
	}
	account, err := user.GetByEmail(tx, email)
	if !errors.Is(err, user.ErrNotFound) {
		return account, err
	}
	if account, err = user.Create(tx, email, locale, calendar.UTC, now); err != nil {
		return user.User{}, err
	}
	return account, s.ProvisionAccount(tx, account.ID, now)
}

// getMailLocale prefers the language that the app is showing to that of the email's account.
func getMailLocale(db *gorm.DB, email string, requested *openapi.Locale) (openapi.Locale, error) {
	if requested != nil {
		return *requested, nil
	}
	account, err := user.GetByEmail(db, email)
	if errors.Is(err, user.ErrNotFound) {
		return defaultLocale, nil
	}
	return account.Locale, err
}

// parseOptionalTimeZone returns "" for a missing or unknown name. The phone reports the name, and
// a user who cannot correct it must still be able to sign in.
func parseOptionalTimeZone(name *string) calendar.TimeZone {
	if name == nil {
		return ""
	}
	timeZone, _ := calendar.ParseTimeZone(*name)
	return timeZone
}
