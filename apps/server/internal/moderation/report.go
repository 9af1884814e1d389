package moderation

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/mail"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const (
	reportWindow        = 24 * time.Hour
	maxReportsPerWindow = 10
)

const reportTextFormat = `Reason: %s
Time: %s

Reported user
  Display name: %s
  ID: %s

Reported by
  Email: %s
  ID: %s
`

var errMailUnavailable = apperror.New(openapi.ErrorCodeMailUnavailable, "the report could not be sent")

// abuseReport is a row of abuse_reports.
type abuseReport struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	ReportedUserID uuid.UUID
	Reason         openapi.AbuseReason
	CreatedAt      time.Time
}

// ReportUser mails a report to support. The same report within reportWindow succeeds without a
// second mail.
func (s *Service) ReportUser(ctx context.Context, userID uuid.UUID, input openapi.AbuseReport) error {
	report := abuseReport{
		ID:             uuid.New(),
		UserID:         userID,
		ReportedUserID: input.UserID,
		Reason:         input.Reason,
		CreatedAt:      s.clock.Now(),
	}
	var reporter, reported user.User
	var isNew bool
	err := s.db.WithContext(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if reporter, reported, err = lockUsers(tx, userID, input.UserID); err != nil {
			return err
		}
		isNew, err = insertReport(tx, report)
		return err
	})
	if err != nil {
		return fmt.Errorf("report user: %w", err)
	}
	if !isNew {
		return nil
	}
	return s.mailReport(ctx, report, reporter, reported)
}

func insertReport(tx *gorm.DB, report abuseReport) (isNew bool, err error) {
	windowStart := report.CreatedAt.Add(-reportWindow)
	var recentReports []abuseReport
	err = tx.Where("user_id = ? AND created_at > ?", report.UserID, windowStart).Order("created_at").Find(&recentReports).Error
	if err != nil {
		return false, err
	}
	if slices.ContainsFunc(recentReports, report.isDuplicateOf) {
		return false, nil
	}
	if len(recentReports) >= maxReportsPerWindow {
		return false, apperror.New(openapi.ErrorCodeRateLimited, "limit of %d reports a day reached", maxReportsPerWindow).
			WithRetryAfter(recentReports[0].CreatedAt.Sub(windowStart))
	}
	return true, tx.Create(&report).Error
}

func (r abuseReport) isDuplicateOf(other abuseReport) bool {
	return r.ReportedUserID == other.ReportedUserID && r.Reason == other.Reason
}

// mailReport deletes a report that it cannot mail, so that the user's retry is not a duplicate.
func (s *Service) mailReport(ctx context.Context, report abuseReport, reporter, reported user.User) error {
	// A client that disconnects must not interrupt the delivery or the cleanup.
	ctx = context.WithoutCancel(ctx)
	err := s.mailer.Send(ctx, mail.Message{
		To:      s.supportEmail,
		Subject: "Mossbit user report: " + string(report.Reason),
		Text: fmt.Sprintf(reportTextFormat, report.Reason, report.CreatedAt.Format(time.RFC3339),
			reported.DisplayName, reported.ID, reporter.Email, reporter.ID),
	})
	if err != nil {
		return errors.Join(errMailUnavailable, err, s.db.WithContext(ctx).Delete(&report).Error)
	}
	return nil
}
