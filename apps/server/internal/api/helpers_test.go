package api_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/server/dev/apitest"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
)

const day = 24 * time.Hour

// coder is a user with a paired device, on a server of their own.
type coder struct {
	*apitest.User
	server *apitest.Server
	device *apitest.Device
}

func newCoder(t *testing.T) coder {
	t.Helper()
	return addCoder(apitest.NewServer(t), "Alice")
}

func addCoder(server *apitest.Server, displayName string) coder {
	user := server.CreateUser(displayName)
	return coder{User: user, server: server, device: user.PairDevice()}
}

type eventOption func(*openapi.ActivityEvent)

func withOffset(offset time.Duration) eventOption {
	return func(event *openapi.ActivityEvent) { event.At = event.At.Add(offset) }
}

func withSession(id string) eventOption {
	return func(event *openapi.ActivityEvent) { event.SessionID = id }
}

func withTool(tool openapi.Tool) eventOption {
	return func(event *openapi.ActivityEvent) { event.Tool = tool }
}

func withProject(project string) eventOption {
	return func(event *openapi.ActivityEvent) { event.Project = project }
}

func withLanguage(language string) eventOption {
	return func(event *openapi.ActivityEvent) { event.Language.Set(language) }
}

func withFiles(count int) eventOption {
	return func(event *openapi.ActivityEvent) { event.Files = count }
}

func withReason(reason openapi.WaitReason) eventOption {
	return func(event *openapi.ActivityEvent) { event.Reason = &reason }
}

func (c coder) newEvent(kind openapi.EventKind, options ...eventOption) openapi.ActivityEvent {
	event := c.server.NewEvent(kind)
	for _, apply := range options {
		apply(&event)
	}
	return event
}

func (c coder) newEvents(count int, kind openapi.EventKind, options ...eventOption) []openapi.ActivityEvent {
	events := make([]openapi.ActivityEvent, count)
	for i := range events {
		events[i] = c.newEvent(kind, options...)
	}
	return events
}

func (c coder) ingestEvent(kind openapi.EventKind, options ...eventOption) {
	c.device.Ingest(c.newEvent(kind, options...))
}

// ingestMinutesUntil sets the clock to end, an RFC 3339 time, and ingests the minutes up to it.
func (c coder) ingestMinutesUntil(end string, minuteCount int) {
	c.setClock(end)
	c.device.IngestMinutes(minuteCount)
}

func (c coder) setClock(now string) {
	c.server.Clock.Set(mustParseTime(now))
}

func (c coder) setTimeZone(name string) {
	c.Patch("/me", apitest.JSON{"timeZone": name}).RequireSuccess()
}

func (c coder) getActivity() openapi.Activity {
	return apitest.Decode[openapi.Activity](c.Get("/activity"))
}

func (c coder) getDay(date string) openapi.DailyStat {
	return apitest.Decode[openapi.DailyStat](c.Get("/days/" + date))
}

func (c coder) getForest(month string) openapi.Forest {
	return apitest.Decode[openapi.Forest](c.Get("/forest/" + month))
}

func (c coder) getEnergy() int {
	return apitest.Decode[openapi.Garden](c.Get("/garden")).Energy
}

func (c coder) listSessions() []openapi.AgentSession {
	return apitest.Decode[openapi.AgentSessionList](c.Get("/sessions")).Sessions
}

func (c coder) listDevices() []openapi.Device {
	return apitest.Decode[openapi.DeviceList](c.Get("/devices")).Devices
}

func mustParseTime(value string) time.Time {
	parsed, err := time.Parse(time.RFC3339, value)
	if err != nil {
		panic(err)
	}
	return parsed
}

func countRows(t *testing.T, server *apitest.Server, table string) int {
	t.Helper()
	var rowCount int64
	require.NoError(t, server.DB.Table(table).Count(&rowCount).Error)
	return int(rowCount)
}
