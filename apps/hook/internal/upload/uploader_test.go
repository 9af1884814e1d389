package upload

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestRetryDelayDoublesUpToOneMinute(t *testing.T) {
	var delaySeconds []float64
	for retryCount := range maxRetryCount {
		delaySeconds = append(delaySeconds, calculateRetryDelay(retryCount).Seconds())
	}

	assert.Equal(t, []float64{1, 2, 4, 8, 16, 32, 60, 60, 60, 60, 60, 60, 60, 60, 60}, delaySeconds)
}
