// Package feed lists the coders who are active now and have opted in.
package feed

import (
	"context"
	"log/slog"
	"slices"
	"sync"
	"sync/atomic"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"github.com/mossbit/mossbit/apps/server/internal/clock"
	"github.com/mossbit/mossbit/apps/server/internal/database"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/realtime"
)

const (
	updateInterval = 5 * time.Second
	// maxRankingAge is reached only if RunBroadcasts fails to refresh the ranking.
	maxRankingAge = 2 * updateInterval
	// viewerBatchSize bounds the parameters of one query for blocks.
	viewerBatchSize = 1000
)

type Service struct {
	db     *gorm.DB
	clock  clock.Clock
	hub    *realtime.Hub
	logger *slog.Logger

	refreshMutex sync.Mutex
	lastRanking  atomic.Pointer[ranking]
}

func NewService(db *gorm.DB, clock clock.Clock, hub *realtime.Hub, logger *slog.Logger) *Service {
	service := &Service{db: db, clock: clock, hub: hub, logger: logger}
	service.lastRanking.Store(&ranking{})
	return service
}

// Get returns a viewer's page of the feed.
func (s *Service) Get(ctx context.Context, viewerID uuid.UUID) (openapi.Feed, error) {
	db := s.db.WithContext(ctx)
	current, err := s.getRanking(ctx)
	if err != nil {
		return openapi.Feed{}, err
	}
	pages, err := current.buildPages(db, []uuid.UUID{viewerID})
	return pages[viewerID], err
}

// RunBroadcasts refreshes the ranking and sends each of this replica's subscribers a page, once per
// updateInterval until ctx ends. The rate is thus the same however many coders are active.
func (s *Service) RunBroadcasts(ctx context.Context) {
	ticks := time.Tick(updateInterval)
	for {
		select {
		case <-ctx.Done():
			return
		case <-ticks:
			if err := s.broadcastPages(ctx); err != nil && ctx.Err() == nil {
				s.logger.ErrorContext(ctx, "feed broadcast failed", "error", err)
			}
		}
	}
}

func (s *Service) broadcastPages(ctx context.Context) error {
	subscriberIDs := s.hub.ListFeedSubscribers()
	if len(subscriberIDs) == 0 && !s.lastRanking.Load().isTruncated() {
		return nil
	}
	ctx, cancel := context.WithTimeout(ctx, updateInterval)
	defer cancel()
	current, err := s.refreshRanking(ctx)
	if err != nil {
		return err
	}
	db := s.db.WithContext(ctx)
	for viewerIDs := range slices.Chunk(subscriberIDs, viewerBatchSize) {
		pages, err := current.buildPages(db, viewerIDs)
		if err != nil {
			return err
		}
		for viewerID, page := range pages {
			s.hub.EmitToFeedSubscriber(viewerID, page)
		}
	}
	return nil
}

// getRanking reuses a truncated ranking, because its query reads every active coder.
// A complete ranking is cheap, so each caller loads its own.
func (s *Service) getRanking(ctx context.Context) (ranking, error) {
	if s.lastRanking.Load().isTruncated() {
		s.refreshMutex.Lock()
		defer s.refreshMutex.Unlock()
	}
	if last := s.lastRanking.Load(); last.isTruncated() && s.clock.Now().Sub(last.loadedAt).Abs() < maxRankingAge {
		return *last, nil
	}
	return s.refreshRanking(ctx)
}

func (s *Service) refreshRanking(ctx context.Context) (ranking, error) {
	now := s.clock.Now()
	// One snapshot gives every ranked coder a slime, even if the account is deleted meanwhile.
	loaded, err := database.ReadSnapshot(ctx, s.db, func(tx *gorm.DB) (ranking, error) { return loadRanking(tx, now) })
	if err != nil {
		return ranking{}, err
	}
	s.lastRanking.Store(&loaded)
	return loaded, nil
}
