package spool

import (
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"github.com/mossbit/mossbit/apps/hook/internal/api"
	"github.com/mossbit/mossbit/apps/hook/internal/config"
	"github.com/mossbit/mossbit/apps/hook/internal/testutil"
)

func createSpool(t *testing.T) Spool {
	t.Helper()
	paths := config.Paths{HomeDirectory: t.TempDir()}
	testutil.CreateDirectory(t, paths.DataDirectory())
	return New(paths)
}

func createEvents(count int, project string) []api.ActivityEvent {
	events := make([]api.ActivityEvent, count)
	for index := range events {
		events[index] = api.ActivityEvent{ID: strconv.Itoa(index), Project: project}
	}
	return events
}

func readBatch(t *testing.T, queue Spool) Batch {
	t.Helper()
	batch, err := queue.ReadBatch()
	require.NoError(t, err)
	return batch
}

func TestBatchHoldsTheOldest500Events(t *testing.T) {
	queue, events := createSpool(t), createEvents(501, "shop")
	require.NoError(t, queue.Append(events))

	assert.Equal(t, events[:500], readBatch(t, queue).Events)
}

func TestLineOverTheSizeLimitIsSkipped(t *testing.T) {
	queue := createSpool(t)
	require.NoError(t, queue.Append(createEvents(1, strings.Repeat("x", 2000))))

	assert.Empty(t, readBatch(t, queue).Events)
}

func TestBlankAndMalformedLinesAreNotCounted(t *testing.T) {
	queue := createSpool(t)
	testutil.WriteFile(t, queue.path, `{"id":"kill`+"\n\n"+`{"id":"1"}`)

	eventCount, err := queue.CountEvents()

	require.NoError(t, err)
	assert.Equal(t, 1, eventCount)
}

func TestEventAppendedDuringAnUploadStays(t *testing.T) {
	queue, laterEvents := createSpool(t), createEvents(1, "later")
	require.NoError(t, queue.Append(createEvents(2, "shop")))
	batch := readBatch(t, queue)

	require.NoError(t, queue.Append(laterEvents))
	require.NoError(t, queue.RemoveBatch(batch))

	assert.Equal(t, laterEvents, readBatch(t, queue).Events)
}

// appendDuringRewrite appends events while the lock's holder is between reading the spool and emptying it.
func appendDuringRewrite(t *testing.T, queue Spool, events []api.ActivityEvent) {
	t.Helper()
	require.NoError(t, queue.Append(createEvents(1, "uploaded")))
	require.NoError(t, queue.runLocked(func() error {
		return queue.rewriteFile(func([]byte) []byte {
			require.NoError(t, queue.Append(events))
			return nil
		})
	}))
}

func TestEventAppendedDuringAStalledRewriteStays(t *testing.T) {
	queue, events := createSpool(t), createEvents(1, "later")

	appendDuringRewrite(t, queue, events)

	assert.False(t, queue.IsEmpty())
	assert.Equal(t, events, readBatch(t, queue).Events)
}

func TestEventAppendedDuringAStalledRewritePrecedesLaterEvents(t *testing.T) {
	queue, events := createSpool(t), createEvents(2, "shop")
	appendDuringRewrite(t, queue, events[:1])

	require.NoError(t, queue.Append(events[1:]))

	assert.Equal(t, events, readBatch(t, queue).Events)
}

func TestDeleteDiscardsAnEventAppendedDuringAStalledRewrite(t *testing.T) {
	queue := createSpool(t)
	appendDuringRewrite(t, queue, createEvents(1, "later"))

	require.NoError(t, queue.Delete())

	assert.True(t, queue.IsEmpty())
}

func TestRemovingAStaleBatchKeepsNewerEvents(t *testing.T) {
	queue, laterEvents := createSpool(t), createEvents(3, "later")
	require.NoError(t, queue.Append(createEvents(2, "shop")))
	batch := readBatch(t, queue)

	require.NoError(t, queue.Delete())
	require.NoError(t, queue.Append(laterEvents))
	require.NoError(t, queue.RemoveBatch(batch))

	assert.Equal(t, laterEvents, readBatch(t, queue).Events)
}

func TestWriterKilledAtAnyByteDoesNotDamageTheNextEvent(t *testing.T) {
	queue, events := createSpool(t), createEvents(1, "shop")
	require.NoError(t, queue.Append(createEvents(1, "killed")))
	line := strings.TrimSpace(testutil.ReadFile(t, queue.path))

	for length := range len(line) {
		testutil.WriteFile(t, queue.path, line[:length])
		require.NoError(t, queue.Append(events))

		require.Equal(t, events, readBatch(t, queue).Events)
	}
}

func TestFullSpoolDropsItsOldestEvents(t *testing.T) {
	queue := createSpool(t)

	require.NoError(t, queue.Append(createEvents(9000, strings.Repeat("x", 1000))))

	content := testutil.ReadFile(t, queue.path)
	assert.InDelta(t, 7<<20, len(content), 2000)
	assert.True(t, strings.HasPrefix(content, "{"))
	assert.Equal(t, 0, strings.Count(content, `"id":"0"`))
	assert.Equal(t, 1, strings.Count(content, `"id":"8999"`))
}
