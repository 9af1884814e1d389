package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/feed"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

type FeedHandler struct {
	Feed *feed.Service
}

func (h FeedHandler) GetFeed(ctx context.Context, _ openapi.GetFeedRequestObject) (openapi.GetFeedResponseObject, error) {
	result, err := h.Feed.Get(ctx, getUser(ctx).ID)
	return openapi.GetFeed200JSONResponse(result), err
}
