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

// NewInvalidEventsError returns the error that refuses a whole batch because of invalidEvents.
func NewInvalidEventsError(invalidEvents []openapi.InvalidEvent) error {
	err := apperror.New(openapi.ErrorCodeInvalidEvents, "no event was stored: %d invalid", len(invalidEvents))
	err.InvalidEvents = invalidEvents
	return err
}

// normalizeBatch returns the events in their stored form, or an error that names each invalid one.
func normalizeBatch(batch openapi.IngestRequest, now time.Time) ([]openapi.ActivityEvent, error) {
	correction := getClockCorrection(batch.SentAt, now)
	events := make([]openapi.ActivityEvent, len(batch.Events))
	var invalidEvents []openapi.InvalidEvent
	for index, event := range batch.Events {
		event.At = event.At.Add(correction)
		if code, isValid := checkEventTime(event.At, now); !isValid {
			invalidEvents = append(invalidEvents, openapi.InvalidEvent{Index: index, Code: code})
		}
		events[index] = normalizeEvent(event)
	}
	if len(invalidEvents) > 0 {
		return nil, NewInvalidEventsError(invalidEvents)
	}
	return events, nil
}

// getClockCorrection returns the offset that converts the sender's clock to the server's.
func getClockCorrection(sentAt *time.Time, now time.Time) time.Duration {
	if sentAt == nil || now.Sub(*sentAt).Abs() <= clockSkewTolerance {
		return 0
	}
	return now.Sub(*sentAt)
}

func checkEventTime(at, now time.Time) (code openapi.InvalidEventCode, isValid bool) {
	switch {
	case at.Before(now.Add(-activity.MaxEventAge)):
		return openapi.InvalidEventCodeEventTooOld, false
	case at.After(now.Add(maxFutureOffset)):
		return openapi.InvalidEventCodeEventInFuture, false
	default:
		return "", true
	}
}

func normalizeEvent(event openapi.ActivityEvent) openapi.ActivityEvent {
	event.At = event.At.UTC().Truncate(time.Millisecond)
	// The session ID is opaque, but PostgreSQL cannot store NUL.
	event.SessionID = strings.ReplaceAll(event.SessionID, "\x00", "\ufffd")
	event.Project = text.Truncate(text.NormalizeName(event.Project), maxProjectLength)
	event.Language.Set(text.NormalizeName(event.Language.GetOrEmpty()))
	return event
}
