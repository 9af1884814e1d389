package api

import (
	"context"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/team"
)

type TeamHandler struct {
	Teams     *team.Service
	PublicURL string
}

func (h TeamHandler) ListTeams(ctx context.Context, _ openapi.ListTeamsRequestObject) (openapi.ListTeamsResponseObject, error) {
	result, err := h.Teams.List(ctx, getUser(ctx).ID)
	return openapi.ListTeams200JSONResponse(result), err
}

func (h TeamHandler) CreateTeam(ctx context.Context, request openapi.CreateTeamRequestObject) (openapi.CreateTeamResponseObject, error) {
	result, err := h.Teams.Create(ctx, getUser(ctx), request.Body.Name)
	return openapi.CreateTeam200JSONResponse(h.addInviteURL(result)), err
}

func (h TeamHandler) JoinTeam(ctx context.Context, request openapi.JoinTeamRequestObject) (openapi.JoinTeamResponseObject, error) {
	result, err := h.Teams.Join(ctx, getUser(ctx), request.Body.Code)
	return openapi.JoinTeam200JSONResponse(h.addInviteURL(result)), err
}

func (h TeamHandler) GetTeam(ctx context.Context, request openapi.GetTeamRequestObject) (openapi.GetTeamResponseObject, error) {
	result, err := h.Teams.Get(ctx, getUser(ctx), request.ID)
	return openapi.GetTeam200JSONResponse(h.addInviteURL(result)), err
}

func (h TeamHandler) GetTeamReport(ctx context.Context, request openapi.GetTeamReportRequestObject) (openapi.GetTeamReportResponseObject, error) {
	weeksAgo := 0
	if request.Params.WeeksAgo != nil {
		weeksAgo = *request.Params.WeeksAgo
	}
	result, err := h.Teams.GetReport(ctx, getUser(ctx), request.ID, weeksAgo)
	return openapi.GetTeamReport200JSONResponse(result), err
}

func (h TeamHandler) RotateInviteCode(ctx context.Context, request openapi.RotateInviteCodeRequestObject) (openapi.RotateInviteCodeResponseObject, error) {
	result, err := h.Teams.RotateInviteCode(ctx, getUser(ctx), request.ID)
	return openapi.RotateInviteCode200JSONResponse(h.addInviteURL(result)), err
}

func (h TeamHandler) RemoveTeamMember(ctx context.Context, request openapi.RemoveTeamMemberRequestObject) (openapi.RemoveTeamMemberResponseObject, error) {
	return openapi.RemoveTeamMember204Response{}, h.Teams.RemoveMember(ctx, getUser(ctx).ID, request.ID, request.UserID)
}

func (h TeamHandler) SendKudos(ctx context.Context, request openapi.SendKudosRequestObject) (openapi.SendKudosResponseObject, error) {
	return openapi.SendKudos204Response{}, h.sendTeamMessage(ctx, openapi.TeamMessageKindKudos, request.ID, *request.Body)
}

func (h TeamHandler) SendNudge(ctx context.Context, request openapi.SendNudgeRequestObject) (openapi.SendNudgeResponseObject, error) {
	return openapi.SendNudge204Response{}, h.sendTeamMessage(ctx, openapi.TeamMessageKindNudge, request.ID, *request.Body)
}

func (h TeamHandler) GetInbox(ctx context.Context, _ openapi.GetInboxRequestObject) (openapi.GetInboxResponseObject, error) {
	result, err := h.Teams.GetInbox(ctx, getUser(ctx).ID)
	return openapi.GetInbox200JSONResponse(result), err
}

func (h TeamHandler) MarkInboxRead(ctx context.Context, _ openapi.MarkInboxReadRequestObject) (openapi.MarkInboxReadResponseObject, error) {
	return openapi.MarkInboxRead204Response{}, h.Teams.MarkInboxRead(ctx, getUser(ctx).ID)
}

// addInviteURL puts the code in the URL's fragment, which browsers do not send, so that no server
// or proxy can log it.
func (h TeamHandler) addInviteURL(result openapi.Team) openapi.Team {
	result.InviteURL = h.PublicURL + "/join#" + result.InviteCode
	return result
}

func (h TeamHandler) sendTeamMessage(ctx context.Context, kind openapi.TeamMessageKind, teamID uuid.UUID, body openapi.TeamMessageRequest) error {
	return h.Teams.SendMessage(ctx, team.Message{
		ClientID:   body.ID,
		Kind:       kind,
		FromUserID: getUser(ctx).ID,
		ToUserID:   body.ToUserID,
		TeamID:     teamID,
	})
}
