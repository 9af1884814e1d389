package filelock

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestTimeoutNamesItsCause(t *testing.T) {
	path := t.TempDir() + "/spool.lock"
	release, isAcquired := TryAcquire(path)
	require.True(t, isAcquired)
	defer release()

	_, err := Acquire(path, time.Millisecond)

	assert.ErrorContains(t, err, "another mossbit process has held "+path)
}
