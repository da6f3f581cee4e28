package jobs

import (
	"context"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestScheduleIsInParisTime(t *testing.T) {
	// The clock of synctest starts at 2000-01-01T00:00:00Z and advances when every goroutine waits.
	synctest.Test(t, func(t *testing.T) {
		runTimes := make(chan time.Time, 1)
		stop, err := Start(t.Context(), []Job{{Name: "record", Schedule: "30 3 * * *", Run: func(context.Context) error {
			runTimes <- time.Now()
			return nil
		}}})
		require.NoError(t, err)
		defer stop()

		assert.Equal(t, "2000-01-01T02:30:00Z", (<-runTimes).UTC().Format(time.RFC3339))
	})
}

func TestInvalidScheduleNamesTheJob(t *testing.T) {
	_, err := Start(t.Context(), []Job{{Name: "backup", Schedule: "nightly"}})

	assert.ErrorContains(t, err, `schedule job "backup"`)
}
