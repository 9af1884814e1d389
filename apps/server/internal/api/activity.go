package api

import (
	"context"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/agentsession"
	"github.com/mossbit/mossbit/apps/server/internal/calendar"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

type ActivityHandler struct {
	Activity      *activity.Service
	AgentSessions *agentsession.Service
}

func (h ActivityHandler) GetActivity(ctx context.Context, _ openapi.GetActivityRequestObject) (openapi.GetActivityResponseObject, error) {
	result, err := h.Activity.GetActivity(ctx, getUser(ctx))
	return openapi.GetActivity200JSONResponse(result), err
}

func (h ActivityHandler) GetDailyStat(ctx context.Context, request openapi.GetDailyStatRequestObject) (openapi.GetDailyStatResponseObject, error) {
	result, err := h.Activity.GetDailyStat(ctx, getUser(ctx), calendar.FromTime(request.Date.Time))
	return openapi.GetDailyStat200JSONResponse(result), err
}

func (h ActivityHandler) GetForest(ctx context.Context, request openapi.GetForestRequestObject) (openapi.GetForestResponseObject, error) {
	result, err := h.Activity.GetForest(ctx, getUser(ctx), request.Month)
	return openapi.GetForest200JSONResponse(result), err
}

func (h ActivityHandler) GetWeeklyRecaps(ctx context.Context, _ openapi.GetWeeklyRecapsRequestObject) (openapi.GetWeeklyRecapsResponseObject, error) {
	result, err := h.Activity.GetWeeklyRecaps(ctx, getUser(ctx))
	return openapi.GetWeeklyRecaps200JSONResponse(result), err
}

func (h ActivityHandler) ListAgentSessions(ctx context.Context, _ openapi.ListAgentSessionsRequestObject) (openapi.ListAgentSessionsResponseObject, error) {
	sessions, err := h.AgentSessions.List(ctx, getUser(ctx).ID)
	return openapi.ListAgentSessions200JSONResponse{Sessions: sessions}, err
}
