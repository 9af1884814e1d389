package team

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/agentsession"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
)

// memberProfile is a membership with the member's own values that team screens need.
type memberProfile struct {
	TeamID       uuid.UUID
	UserID       uuid.UUID
	JoinedAt     time.Time
	DisplayName  string
	TimeZone     calendar.TimeZone
	LastActiveAt *time.Time
	// RecentMinutes is keyed by yyyy-mm-dd, and covers the current date of every time zone.
	RecentMinutes map[string]int `gorm:"serializer:json"`
}

// listMemberProfiles returns the memberships that query selects, oldest first.
func listMemberProfiles(query *gorm.DB, now time.Time) ([]memberProfile, error) {
	var members []memberProfile
	err := query.Table("team_members").
		Select(`team_id, team_members.user_id, joined_at, display_name, time_zone, last_active_at, (
			SELECT json_object_agg(date, minutes) FROM daily_stats
			WHERE user_id = team_members.user_id AND date >= GREATEST(first_visible_date, ?)
		) AS recent_minutes`, calendar.UTC.DateAt(now).AddDays(-1)).
		Joins("JOIN users ON users.id = team_members.user_id").
		Joins("LEFT JOIN lifetime_totals ON lifetime_totals.user_id = team_members.user_id").
		Order("joined_at, team_members.id").Find(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list team members: %w", err)
	}
	return members, nil
}

func collectUserIDs(members []memberProfile) []uuid.UUID {
	userIDs := make([]uuid.UUID, len(members))
	for i, member := range members {
		userIDs[i] = member.UserID
	}
	return userIDs
}

// getTodayMinutes returns the minutes on the current date of the member's own time zone.
func (m memberProfile) getTodayMinutes(now time.Time) int {
	return m.RecentMinutes[m.TimeZone.DateAt(now).String()]
}

func sumTodayMinutes(members []memberProfile, now time.Time) int {
	minutes := 0
	for _, member := range members {
		minutes += member.getTodayMinutes(now)
	}
	return minutes
}

func (m memberProfile) isCodingNow(now time.Time) bool {
	return m.LastActiveAt != nil && now.Sub(*m.LastActiveAt) < agentsession.IdleTimeout
}

func (m memberProfile) getIdleStart() time.Time {
	if m.LastActiveAt == nil {
		return m.JoinedAt
	}
	return *m.LastActiveAt
}

func findEarliestCurrentDate(members []memberProfile, now time.Time) calendar.Date {
	dates := make([]calendar.Date, len(members))
	for i, member := range members {
		dates[i] = member.TimeZone.DateAt(now)
	}
	return slices.MinFunc(dates, calendar.Date.Compare)
}
