package team

import (
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
)

// streakWindowDays is the length from which a team's streak needs the members' whole history.
const streakWindowDays = 30

type streaks struct {
	// team counts the consecutive dates on which any member met the streak goal.
	// A date breaks it only once that date has ended in every member's time zone.
	team     int
	byMember map[uuid.UUID]int
}

func loadStreaks(db *gorm.DB, teamID uuid.UUID, members []memberProfile, now time.Time) (streaks, error) {
	today := findEarliestCurrentDate(members, now)
	minEndDate := today.AddDays(-streakWindowDays)
	runsByMember, err := activity.ListStreakRuns(db, collectUserIDs(members), minEndDate)
	if err != nil {
		return streaks{}, err
	}
	byMember := make(map[uuid.UUID]int, len(members))
	for _, member := range members {
		byMember[member.UserID] = activity.CalculateStreak(runsByMember[member.UserID], member.TimeZone.DateAt(now))
	}

	// Older runs can extend the streak only if no date in the window breaks it.
	windowRuns := slices.Concat(slices.Collect(maps.Values(runsByMember))...)
	if calculateTeamStreak(windowRuns, today) >= streakWindowDays {
		minEndDate = calendar.Date{}
	}
	visibleRuns, err := listVisibleRuns(db, teamID, minEndDate)
	return streaks{team: calculateTeamStreak(visibleRuns, today), byMember: byMember}, err
}

func calculateTeamStreak(runs []activity.StreakRun, today calendar.Date) int {
	return activity.CalculateStreak(activity.MergeStreakRuns(runs), today)
}
