package agentsession

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

func TestHasCountedMinuteOfRequiresAnActiveEventWithTheSameMinuteToolAndProject(t *testing.T) {
	at := time.Date(2027, time.January, 13, 12, 0, 30, 0, time.UTC)
	event := openapi.ActivityEvent{Kind: openapi.EventKindToolUse, Tool: openapi.ToolCodex, Project: "shop", At: at}

	for name, testCase := range map[string]struct {
		changePrevious func(*openapi.ActivityEvent)
		expected       bool
	}{
		"same minute":     {func(e *openapi.ActivityEvent) { e.At = at.Add(-30 * time.Second) }, true},
		"previous minute": {func(e *openapi.ActivityEvent) { e.At = at.Add(-31 * time.Second) }, false},
		"other tool":      {func(e *openapi.ActivityEvent) { e.Tool = openapi.ToolCursor }, false},
		"other project":   {func(e *openapi.ActivityEvent) { e.Project = "docs" }, false},
		"waiting":         {func(e *openapi.ActivityEvent) { e.Kind = openapi.EventKindWaiting }, false},
		"ended":           {func(e *openapi.ActivityEvent) { e.Kind = openapi.EventKindSessionEnd }, false},
	} {
		previous := event
		testCase.changePrevious(&previous)

		assert.Equal(t, testCase.expected, newSession(uuid.Nil, uuid.Nil, previous).HasCountedMinuteOf(event), name)
	}
}
