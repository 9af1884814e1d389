package unlock

import (
	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/garden"
	"github.com/mossbit/mossbit/apps/server/internal/item"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/team"
)

const minutesPerHour = 60

func loadProgress(db *gorm.DB, userID uuid.UUID) (item.Progress, error) {
	totals, err := activity.GetLifetimeTotals(db, userID)
	if err != nil {
		return nil, err
	}
	harvestCount, err := garden.GetHarvestCount(db, userID)
	if err != nil {
		return nil, err
	}
	kudosLimit := item.GetMaxThreshold(openapi.UnlockMetricKudosSent, openapi.UnlockMetricKudosReceived)
	kudos, err := team.CountKudos(db, userID, kudosLimit)
	if err != nil {
		return nil, err
	}
	return item.Progress{
		openapi.UnlockMetricCommits:       totals.Commits,
		openapi.UnlockMetricTestsPassed:   totals.TestsPassed,
		openapi.UnlockMetricStreak:        totals.BestStreak,
		openapi.UnlockMetricHours:         totals.Minutes / minutesPerHour,
		openapi.UnlockMetricTools:         len(totals.Tools),
		openapi.UnlockMetricLanguages:     len(totals.Languages),
		openapi.UnlockMetricHarvests:      harvestCount,
		openapi.UnlockMetricKudosSent:     kudos.Sent,
		openapi.UnlockMetricKudosReceived: kudos.Received,
	}, nil
}
