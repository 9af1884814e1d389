package ingest

import (
	"strings"
	"time"

	"github.com/mossbit/mossbit/apps/server/internal/activity"
	"github.com/mossbit/mossbit/apps/server/internal/apperror"
	"github.com/mossbit/mossbit/apps/server/internal/openapi"
	"github.com/mossbit/mossbit/apps/server/internal/text"
)

const (
	maxFutureOffset    = 5 * time.Minute
	clockSkewTolerance = time.Minute
	maxProjectLength   = 80
)

// RejectBatch returns the error for a batch that has malformed events, which are nil in events.
func (s *Service) RejectBatch(events []*openapi.ActivityEvent, sentAt *time.Time) error {
	return newInvalidEventsError(listInvalidEvents(events, sentAt, s.clock.Now()))
}

// normalizeBatch returns the events in their stored form, or an error that names each invalid one.
func normalizeBatch(batch openapi.IngestRequest, now time.Time) ([]openapi.ActivityEvent, error) {
	received := make([]*openapi.ActivityEvent, len(batch.Events))
	normalized := make([]openapi.ActivityEvent, len(batch.Events))
	for i, event := range batch.Events {
		received[i] = &batch.Events[i]
		normalized[i] = normalizeEvent(event, getSenderTime(batch.SentAt, now), now)
	}
	if invalidEvents := listInvalidEvents(received, batch.SentAt, now); len(invalidEvents) > 0 {
		return nil, newInvalidEventsError(invalidEvents)
	}
	return normalized, nil
}

func normalizeEvent(event openapi.ActivityEvent, senderNow, now time.Time) openapi.ActivityEvent {
	event.At = now.Add(event.At.Sub(senderNow)).UTC().Truncate(time.Millisecond)
	// The session ID is opaque, but PostgreSQL cannot store NUL.
	event.SessionID = strings.ReplaceAll(event.SessionID, "\x00", "\ufffd")
	event.Project = text.Truncate(text.NormalizeName(event.Project), maxProjectLength)
	event.Language.Set(text.NormalizeName(event.Language.GetOrEmpty()))
	return event
}

// getSenderTime returns what the sender's clock reads at now.
func getSenderTime(sentAt *time.Time, now time.Time) time.Time {
	if sentAt == nil || now.Sub(*sentAt).Abs() <= clockSkewTolerance {
		return now
	}
	return *sentAt
}

func listInvalidEvents(events []*openapi.ActivityEvent, sentAt *time.Time, now time.Time) []openapi.InvalidEvent {
	senderNow := getSenderTime(sentAt, now)
	var invalidEvents []openapi.InvalidEvent
	for index, event := range events {
		var code openapi.InvalidEventCode
		switch {
		case event == nil:
			code = openapi.InvalidEventCodeInvalidEvent
		case event.At.Before(senderNow.Add(-activity.MaxEventAge)):
			code = openapi.InvalidEventCodeEventTooOld
		case event.At.After(senderNow.Add(maxFutureOffset)):
			code = openapi.InvalidEventCodeEventInFuture
		default:
			continue
		}
		invalidEvents = append(invalidEvents, openapi.InvalidEvent{Index: index, Code: code})
	}
	return invalidEvents
}

func newInvalidEventsError(invalidEvents []openapi.InvalidEvent) error {
	err := apperror.New(openapi.ErrorCodeInvalidEvents, "no event was stored: %d invalid", len(invalidEvents))
	err.InvalidEvents = invalidEvents
	return err
}
