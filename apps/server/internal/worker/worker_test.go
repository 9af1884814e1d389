package worker_test

import (
	"context"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"github.com/mossbit/mossbit/apps/server/internal/worker"
)

// fakeScheduler records the interval of each job.
type fakeScheduler map[string]time.Duration

func (s fakeScheduler) HandlePeriodic(name string, interval time.Duration, _ func(context.Context) error) {
	s[name] = interval
}

func TestEachJobIsScheduledAtItsInterval(t *testing.T) {
	actual := fakeScheduler{}

	worker.RegisterJobs(actual, nil, nil, nil)

	assert.Equal(t, fakeScheduler{"garden:tick": 15 * time.Minute, "billing:refresh": time.Minute, "retention:purge": time.Hour}, actual)
}
