// Package upload sends the spool to the server.
package upload

import (
	"context"
	"errors"
	"slices"
	"time"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/filelock"
	"github.com/mossbit/mossbit/apps/hook/internal/spool"
)

// flushLockTimeout exceeds the time for which another process's hanging request holds the lock.
const flushLockTimeout = 3 * api.RequestTimeout

// Result counts the events that left the spool.
type Result struct {
	SentCount int
	// RejectedCount counts the events that the server named as invalid or too old.
	RejectedCount int
}

// Flush sends batches until the spool is empty or a request fails, and records that failure.
func Flush(ctx context.Context, paths config.Paths, credentials config.Credentials) (Result, error) {
	queue := spool.New(paths)
	if queue.IsEmpty() {
		return Result{}, nil
	}
	release, err := filelock.Acquire(paths.DataFile("flush.lock"), flushLockTimeout)
	if err != nil {
		return Result{}, err
	}
	defer release()

	result, err := sendSpool(ctx, api.NewClient(credentials.ServerURL, credentials.DeviceToken), queue)
	if err != nil && queue.Exists() { // A spool discarded during the request needs no retry.
		return result, errors.Join(err, saveFailure(paths, credentials, err))
	}
	return result, errors.Join(err, clearFailure(paths))
}

// DiscardEvents deletes the spool and the last failure, which also ends a running uploader.
func DiscardEvents(paths config.Paths) error {
	return errors.Join(spool.New(paths).Delete(), clearFailure(paths))
}

func sendSpool(ctx context.Context, client *api.Client, queue spool.Spool) (Result, error) {
	var result Result
	for !queue.IsEmpty() {
		batch, err := queue.ReadBatch()
		if err != nil {
			return result, err
		}
		sentCount, err := sendEvents(ctx, client, batch.Events)
		if err != nil {
			return result, err
		}
		result.SentCount += sentCount
		result.RejectedCount += len(batch.Events) - sentCount
		if err := queue.RemoveBatch(batch); err != nil {
			return result, err
		}
	}
	return result, nil
}

// sendEvents repeats the request without the events that a 422 names, because the server
// stores nothing from a batch that has one.
func sendEvents(ctx context.Context, client *api.Client, events []api.ActivityEvent) (sentCount int, err error) {
	for len(events) > 0 {
		_, err := client.IngestEvents(ctx, api.IngestRequest{Events: events, SentAt: time.Now().UTC()})
		if err == nil {
			return len(events), nil
		}
		validEvents := omitInvalidEvents(events, api.GetResponseError(err).Body.InvalidEvents)
		if len(validEvents) == len(events) {
			return 0, err
		}
		events = validEvents
	}
	return 0, nil
}

func omitInvalidEvents(events []api.ActivityEvent, invalidEvents []api.InvalidEvent) []api.ActivityEvent {
	var validEvents []api.ActivityEvent
	for index, event := range events {
		if !slices.ContainsFunc(invalidEvents, func(invalid api.InvalidEvent) bool { return invalid.Index == index }) {
			validEvents = append(validEvents, event)
		}
	}
	return validEvents
}
