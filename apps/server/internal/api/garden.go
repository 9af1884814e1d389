package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/garden"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/unlock"
)

type GardenHandler struct {
	Gardens *garden.Service
	Unlocks *unlock.Service
}

func (h GardenHandler) GetGarden(ctx context.Context, _ openapi.GetGardenRequestObject) (openapi.GetGardenResponseObject, error) {
	result, err := h.Gardens.Get(ctx, getUser(ctx))
	return openapi.GetGarden200JSONResponse(result), err
}

func (h GardenHandler) UpdateGarden(ctx context.Context, request openapi.UpdateGardenRequestObject) (openapi.UpdateGardenResponseObject, error) {
	result, err := h.Gardens.SetFocus(ctx, getUser(ctx).ID, request.Body.Focus)
	return openapi.UpdateGarden200JSONResponse(result), err
}

func (h GardenHandler) TickGarden(ctx context.Context, _ openapi.TickGardenRequestObject) (openapi.TickGardenResponseObject, error) {
	result, err := h.Unlocks.TickGarden(ctx, getUser(ctx).ID)
	return openapi.TickGarden200JSONResponse(result), err
}

func (h GardenHandler) PlaceItem(ctx context.Context, request openapi.PlaceItemRequestObject) (openapi.PlaceItemResponseObject, error) {
	result, err := h.Gardens.PlaceItem(ctx, getUser(ctx).ID, request.PlotID, *request.Body)
	return openapi.PlaceItem200JSONResponse(result), err
}

func (h GardenHandler) RemoveDecor(ctx context.Context, request openapi.RemoveDecorRequestObject) (openapi.RemoveDecorResponseObject, error) {
	result, err := h.Gardens.RemoveDecor(ctx, getUser(ctx).ID, request.PlotID)
	return openapi.RemoveDecor200JSONResponse(result), err
}
