package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/item"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/profile"
	"github.com/mossbit/mossbit/apps/server/internal/unlock"
)

type ItemHandler struct {
	Items    *item.Service
	Unlocks  *unlock.Service
	Profiles *profile.Service
}

func (h ItemHandler) ListItems(ctx context.Context, _ openapi.ListItemsRequestObject) (openapi.ListItemsResponseObject, error) {
	items, err := h.Unlocks.ListItems(ctx, getUser(ctx).ID)
	return openapi.ListItems200JSONResponse{Items: items}, err
}

func (h ItemHandler) UpdateItem(ctx context.Context, request openapi.UpdateItemRequestObject) (openapi.UpdateItemResponseObject, error) {
	if err := h.Items.SetEquipped(ctx, getUser(ctx).ID, request.ItemID, request.Body.Equipped); err != nil {
		return nil, err
	}
	result, err := h.Profiles.GetProfile(ctx, getUser(ctx))
	return openapi.UpdateItem200JSONResponse(result.Slime), err
}

func (h ItemHandler) MarkItemsSeen(ctx context.Context, request openapi.MarkItemsSeenRequestObject) (openapi.MarkItemsSeenResponseObject, error) {
	return openapi.MarkItemsSeen204Response{}, h.Items.MarkItemsSeen(ctx, getUser(ctx).ID, request.Body.ItemIds)
}
