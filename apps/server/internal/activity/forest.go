package activity

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/user"
)

const monthLayout = "2006-01"

// GetForest returns the trees of a month, given as yyyy-mm.
func (s *Service) GetForest(ctx context.Context, owner user.User, month string) (openapi.Forest, error) {
	monthStart, err := time.Parse(monthLayout, month)
	if err != nil {
		return openapi.Forest{}, apperror.New(openapi.ErrorCodeInvalidRequest, "invalid month %q: expected yyyy-mm", month)
	}
	db, first := s.db.WithContext(ctx), calendar.FromTime(monthStart)

	access, err := loadHistoryAccess(db, owner, s.clock.Now())
	if err != nil {
		return openapi.Forest{}, err
	}
	stats, err := listDailyStats(db.Select("date", "minutes", "commits", "by_language"), owner.ID, first, first.EndOfMonth())
	if err != nil {
		return openapi.Forest{}, err
	}
	forest := buildForest(first, stats, access)
	forest.HasEarlierMonth, err = hasActivityBefore(db, owner.ID, first)
	return forest, err
}

func buildForest(first calendar.Date, stats []DailyStat, access historyAccess) openapi.Forest {
	forest := openapi.Forest{
		Month:       first.Time().Format(monthLayout),
		Season:      first.Season(),
		Trees:       []openapi.ForestTree{},
		LockedDates: []types.Date{},
	}
	for _, stat := range stats {
		if !stat.hasTree() {
			continue
		}
		if access.isLocked(stat.Date) {
			forest.LockedDates = append(forest.LockedDates, stat.Date.ToAPI())
			continue
		}
		forest.Trees = append(forest.Trees, buildTree(stat))
		forest.Minutes += stat.Minutes
		forest.Commits += stat.Commits
		forest.BestDayMinutes = max(forest.BestDayMinutes, stat.Minutes)
	}
	return forest
}

func hasActivityBefore(db *gorm.DB, userID uuid.UUID, date calendar.Date) (bool, error) {
	var exists bool
	err := db.Raw("SELECT EXISTS (SELECT FROM daily_stats WHERE user_id = ? AND date < ?)", userID, date).
		Find(&exists).Error
	if err != nil {
		return false, fmt.Errorf("find activity before %s: %w", date, err)
	}
	return exists, nil
}
