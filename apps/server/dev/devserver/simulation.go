package devserver

import (
	"context"
	"time"

	"github.com/google/uuid"

	"github.com/mossbit/mossbit/apps/server/internal/device"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const simulatedEventInterval = 25 * time.Second

// scenarios lists the events of each simulation, oldest first.
var scenarios = map[string][]openapi.EventKind{
	"coding_run": {
		openapi.EventKindSessionStart, openapi.EventKindPrompt, openapi.EventKindToolUse,
		openapi.EventKindEdit, openapi.EventKindEdit, openapi.EventKindEdit, openapi.EventKindTestFail,
		openapi.EventKindToolUse, openapi.EventKindEdit, openapi.EventKindTestPass, openapi.EventKindCommit,
	},
	"waiting": {
		openapi.EventKindSessionStart, openapi.EventKindPrompt, openapi.EventKindEdit, openapi.EventKindWaiting,
	},
}

type simulationRequest struct {
	UserID   uuid.UUID `json:"userId"   binding:"required"`
	Scenario string    `json:"scenario" binding:"oneof=coding_run waiting"`
}

// runSimulation ingests a new agent session whose last event is now.
func (s *Server) runSimulation(ctx context.Context, request simulationRequest) (openapi.IngestResult, error) {
	sender, err := s.FindOrPairDevice(ctx, request.UserID, "Simulated laptop")
	if err != nil {
		return openapi.IngestResult{}, err
	}
	events := buildScenarioEvents(scenarios[request.Scenario], s.Clock.Now())
	return s.Ingest.Ingest(ctx, sender, openapi.IngestRequest{Events: events})
}

// FindOrPairDevice returns a user's oldest device, or pairs one called name if there is none.
func (s *Server) FindOrPairDevice(ctx context.Context, userID uuid.UUID, name string) (device.Device, error) {
	devices, err := s.Devices.List(ctx, userID)
	if err != nil {
		return device.Device{}, err
	}
	if len(devices) > 0 {
		return devices[0], nil
	}
	token, _, err := s.Devices.CreatePairingToken(ctx, userID)
	if err != nil {
		return device.Device{}, err
	}
	paired, _, err := s.Devices.Pair(ctx, openapi.PairDeviceRequest{PairingToken: token, Name: name, Os: openapi.OperatingSystemMacos})
	return paired, err
}

func buildScenarioEvents(kinds []openapi.EventKind, end time.Time) []openapi.ActivityEvent {
	sessionID := uuid.NewString()
	events := make([]openapi.ActivityEvent, len(kinds))
	for i, kind := range kinds {
		events[i] = openapi.ActivityEvent{
			ID:        uuid.New(),
			SessionID: sessionID,
			Tool:      openapi.ToolClaudeCode,
			Kind:      kind,
			Project:   "storefront",
			At:        end.Add(-time.Duration(len(kinds)-1-i) * simulatedEventInterval),
		}
		if kind == openapi.EventKindEdit {
			events[i].Files = 1
			events[i].Language.Set("TypeScript")
		}
	}
	return events
}
