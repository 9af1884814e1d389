package activity

import (
	"context"

	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

// Service reads the aggregates. Each method takes a fixed number of queries.
type Service struct {
	db    *gorm.DB
	clock clock.Clock
}

func NewService(db *gorm.DB, clock clock.Clock) *Service {
	return &Service{db: db, clock: clock}
}

// GetDailyStat returns one day. A day without activity is all zero and never locked.
func (s *Service) GetDailyStat(ctx context.Context, owner user.User, date calendar.Date) (openapi.DailyStat, error) {
	db := s.db.WithContext(ctx)
	access, err := loadHistoryAccess(db, owner, s.clock.Now())
	if err != nil {
		return openapi.DailyStat{}, err
	}
	stats, err := listDailyStats(db, owner.ID, date, date)
	if err != nil {
		return openapi.DailyStat{}, err
	}
	if len(stats) > 0 && access.isLocked(date) {
		return openapi.DailyStat{}, apperror.New(openapi.ErrorCodeHistoryLocked,
			"date %s requires Pro: free history starts on %s", date, access.freeStart)
	}
	return findDailyStat(stats, owner.ID, date).toAPI(), nil
}
