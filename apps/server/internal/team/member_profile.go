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
	TeamID           uuid.UUID
	UserID           uuid.UUID
	JoinedAt         time.Time
	FirstVisibleDate calendar.Date
	DisplayName      string
	TimeZone         calendar.TimeZone
	LastActiveAt     *time.Time
}

// listMemberProfiles returns the memberships that query selects, oldest first.
func listMemberProfiles(query *gorm.DB) ([]memberProfile, error) {
	var members []memberProfile
	err := query.Table("team_members").
		Select("team_id, team_members.user_id, joined_at, first_visible_date, display_name, time_zone, last_active_at").
		Joins("JOIN users ON users.id = team_members.user_id").
		Joins("LEFT JOIN lifetime_totals ON lifetime_totals.user_id = team_members.user_id").
		Order("joined_at, team_members.id").Find(&members).Error
	if err != nil {
		return nil, fmt.Errorf("list team members: %w", err)
	}
	return members, nil
}

// listVisibleMembers returns the members of a team of which viewerID is one.
func listVisibleMembers(db *gorm.DB, teamID, viewerID uuid.UUID) ([]memberProfile, error) {
	members, err := listMemberProfiles(db.Where("team_id = ?", teamID))
	if err == nil && !slices.Contains(collectUserIDs(members), viewerID) {
		return nil, errTeamNotFound
	}
	return members, err
}

func collectUserIDs(members []memberProfile) []uuid.UUID {
	userIDs := make([]uuid.UUID, len(members))
	for i, member := range members {
		userIDs[i] = member.UserID
	}
	return userIDs
}

func findFirstVisibleDate(members []memberProfile) calendar.Date {
	return slices.MinFunc(members, func(a, b memberProfile) int {
		return a.FirstVisibleDate.Compare(b.FirstVisibleDate)
	}).FirstVisibleDate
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

// getCurrentDateRange returns the earliest and the latest of the members' current dates.
func getCurrentDateRange(members []memberProfile, now time.Time) (earliest, latest calendar.Date) {
	dates := make([]calendar.Date, len(members))
	for i, member := range members {
		dates[i] = member.TimeZone.DateAt(now)
	}
	return slices.MinFunc(dates, calendar.Date.Compare), slices.MaxFunc(dates, calendar.Date.Compare)
}
