package notification

import (
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/i18n"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/push"
)

const (
	waitingPushTimeToLive = 10 * time.Minute
	teamPushTimeToLive    = 24 * time.Hour
)

var toolNames = map[openapi.Tool]string{
	openapi.ToolClaudeCode: "Claude Code",
	openapi.ToolCursor:     "Cursor",
	openapi.ToolCodex:      "Codex",
	openapi.ToolGeminiCli:  "Gemini CLI",
}

func buildRecipient(alert dueAlert) push.Recipient {
	tokens := make([]push.Token, len(alert.Tokens))
	for i, token := range alert.Tokens {
		tokens[i] = push.Token{Value: token.Token, Platform: token.Platform, IsSandbox: token.IsSandbox}
	}
	return push.Recipient{UserID: alert.UserID, Tokens: tokens}
}

func buildMessage(alert dueAlert) push.Message {
	if alert.isWaitingAlert() {
		return buildWaitingMessage(alert)
	}
	return buildTeamMessage(alert)
}

func buildWaitingMessage(alert dueAlert) push.Message {
	params := i18n.Params{"Tool": toolNames[alert.Tool], "Project": alert.Project, "Device": alert.DeviceName}
	return push.Message{
		Title:   translateAlert(alert, "title", params),
		Body:    translateAlert(alert, "body", params),
		Data:    openapi.PushData{Kind: openapi.PushDataKindWaiting, SessionID: alert.AgentSessionID},
		Channel: push.ChannelAgents,
		// A session id is free text, which can be too long or invalid for an HTTP header.
		CollapseID:      uuid.NewSHA1(alert.UserID, []byte(*alert.AgentSessionID)).String(),
		TimeToLive:      waitingPushTimeToLive,
		IsTimeSensitive: alert.Kind == kindPermission,
	}
}

func buildTeamMessage(alert dueAlert) push.Message {
	params := i18n.Params{"Sender": alert.SenderName, "Team": alert.TeamName}
	return push.Message{
		Title:      translateAlert(alert, "title", params),
		Body:       translateAlert(alert, "body", params),
		Data:       openapi.PushData{Kind: openapi.PushDataKind(alert.Kind), TeamID: alert.TeamID},
		Channel:    push.ChannelTeams,
		CollapseID: string(alert.Kind) + ":" + alert.SenderID.String(),
		TimeToLive: teamPushTimeToLive,
	}
}

func translateAlert(alert dueAlert, field string, params i18n.Params) string {
	return i18n.Translate(alert.Locale, "notification."+string(alert.Kind)+"."+field, params)
}
