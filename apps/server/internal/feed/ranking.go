package feed

import (
	"fmt"
	"slices"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/moderation"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/slime"
)

const (
	activityWindow = 10 * time.Minute
	pageSize       = 50
	// rankingSize includes the entries that replace a viewer's blocked ones.
	rankingSize = 2 * pageSize
)

// A coder with parallel sessions is shown with the longest open one, so that the row does not
// alternate between them.
const rankingQuery = `
	SELECT users.id AS user_id, users.display_name, users.country_code,
		session.tool, session.active_minutes, count(*) OVER () AS total_count
	FROM lifetime_totals
	JOIN users ON users.id = lifetime_totals.user_id
	CROSS JOIN LATERAL (
		SELECT tool, active_minutes FROM agent_sessions
		WHERE user_id = users.id AND last_event_at > @windowStart
		ORDER BY state = 'ended', active_minutes DESC, id
		LIMIT 1
	) session
	WHERE lifetime_totals.last_active_at >= @firstMinute AND users.feed_visible AND users.display_name <> ''
	ORDER BY session.active_minutes DESC, users.id
	LIMIT @limit`

type rankingRow struct {
	UserID        uuid.UUID
	DisplayName   string
	CountryCode   *string
	Tool          openapi.Tool
	ActiveMinutes int
	TotalCount    int
}

// ranking is the top of the feed before blocks are applied, longest session first. All viewers
// share one, so it is read-only.
type ranking struct {
	userIDs    []uuid.UUID
	entries    []openapi.FeedEntry
	totalCount int
	loadedAt   time.Time
}

func loadRanking(db *gorm.DB, now time.Time) (ranking, error) {
	windowStart := now.Add(-activityWindow)
	params := map[string]any{"windowStart": windowStart, "firstMinute": windowStart.Truncate(time.Minute), "limit": rankingSize}
	var rows []rankingRow
	if err := db.Raw(rankingQuery, params).Find(&rows).Error; err != nil {
		return ranking{}, fmt.Errorf("rank active coders: %w", err)
	}
	result := ranking{entries: make([]openapi.FeedEntry, len(rows)), loadedAt: now}
	for _, row := range rows {
		result.userIDs = append(result.userIDs, row.UserID)
		result.totalCount = row.TotalCount
	}
	slimes, err := slime.Load(db, result.userIDs, now)
	if err != nil {
		return ranking{}, err
	}
	for i, row := range rows {
		result.entries[i] = openapi.FeedEntry{
			UserID:      row.UserID,
			DisplayName: row.DisplayName,
			Slime:       slimes[row.UserID],
			Tool:        row.Tool,
			CountryCode: row.CountryCode,
			Minutes:     row.ActiveMinutes,
		}
	}
	return result, nil
}

func (r ranking) isTruncated() bool {
	return r.totalCount > len(r.entries)
}

// buildPages returns each viewer's page, in one query.
func (r ranking) buildPages(db *gorm.DB, viewerIDs []uuid.UUID) (map[uuid.UUID]openapi.Feed, error) {
	blocks, err := moderation.LoadBlocksBetween(db, viewerIDs, r.userIDs)
	if err != nil {
		return nil, err
	}
	pages := make(map[uuid.UUID]openapi.Feed, len(viewerIDs))
	for _, viewerID := range viewerIDs {
		entries := slices.DeleteFunc(slices.Clone(r.entries), func(entry openapi.FeedEntry) bool {
			return blocks.HasBlockBetween(viewerID, entry.UserID)
		})
		blockedCount := len(r.entries) - len(entries)
		pages[viewerID] = openapi.Feed{Entries: entries[:min(len(entries), pageSize)], TotalCount: r.totalCount - blockedCount}
	}
	return pages, nil
}
