package notification

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestOnlyAPermissionAlertIsTimeSensitive(t *testing.T) {
	for kind, expected := range map[alertKind]bool{kindPermission: true, kindTurnFinished: false} {
		message := buildMessage(dueAlert{Alert: Alert{Kind: kind, AgentSessionID: new("session-1")}})

		assert.Equal(t, expected, message.IsTimeSensitive, kind)
	}
}
