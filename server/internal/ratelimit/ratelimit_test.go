package ratelimit

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// newExhaustedLimiter returns a limiter whose key "a" has used its burst, and its clock.
func newExhaustedLimiter(t *testing.T) (*Limiter, *time.Time) {
	t.Helper()
	now := time.Date(2026, time.June, 16, 12, 0, 0, 0, time.UTC)
	limiter := NewLimiter(2, time.Minute, func() time.Time { return now })
	require.True(t, limiter.RecordEvent("a"))
	require.True(t, limiter.RecordEvent("a"))
	return limiter, &now
}

func TestEventPastTheBurstIsRefused(t *testing.T) {
	limiter, _ := newExhaustedLimiter(t)

	assert.False(t, limiter.RecordEvent("a"))
}

func TestKeysAreIndependent(t *testing.T) {
	limiter, _ := newExhaustedLimiter(t)

	assert.Zero(t, limiter.GetDelay("b"))
}

func TestDelayShrinksWithTime(t *testing.T) {
	limiter, now := newExhaustedLimiter(t)

	*now = now.Add(45 * time.Second)

	assert.Equal(t, 15*time.Second, limiter.GetDelay("a"))
}

func TestRefusedEventsDoNotExtendTheDelay(t *testing.T) {
	limiter, _ := newExhaustedLimiter(t)

	limiter.RecordEvent("a")

	assert.Equal(t, time.Minute, limiter.GetDelay("a"))
}

func TestResetRefillsTheBucket(t *testing.T) {
	limiter, _ := newExhaustedLimiter(t)

	limiter.ResetKey("a")

	assert.Zero(t, limiter.GetDelay("a"))
}
