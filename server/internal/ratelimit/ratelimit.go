// Package ratelimit keeps a token bucket per key. Buckets refill with time, so no refusal is permanent.
package ratelimit

import (
	"crypto/sha256"
	"time"

	lru "github.com/hashicorp/golang-lru/v2"
	"golang.org/x/time/rate"
)

// maxKeyCount bounds memory. The least recently used bucket is dropped first.
const maxKeyCount = 20_000

// Limiter allows each key a burst of events, then one per refill interval.
type Limiter struct {
	burst          int
	refillInterval time.Duration
	now            func() time.Time
	// Keys come from callers and can be long, so their digests are stored.
	buckets *lru.Cache[[sha256.Size]byte, *rate.Limiter]
}

// NewLimiter returns a limiter whose buckets start full.
func NewLimiter(burst int, refillInterval time.Duration, now func() time.Time) *Limiter {
	buckets, err := lru.New[[sha256.Size]byte, *rate.Limiter](maxKeyCount)
	if err != nil {
		panic(err) // lru.New fails only for a size below 1.
	}
	return &Limiter{burst: burst, refillInterval: refillInterval, now: now, buckets: buckets}
}

// GetDelay returns how long key must wait for its next event, or 0 when it need not.
func (l *Limiter) GetDelay(key string) time.Duration {
	bucket, found := l.buckets.Get(sha256.Sum256([]byte(key)))
	if !found {
		return 0
	}
	missingTokens := max(0, 1-bucket.TokensAt(l.now()))
	return time.Duration(missingTokens * float64(l.refillInterval)).Round(time.Millisecond)
}

// RecordEvent takes a token from the bucket of key, and reports whether there was one.
func (l *Limiter) RecordEvent(key string) bool {
	bucket := rate.NewLimiter(rate.Every(l.refillInterval), l.burst)
	if existing, found, _ := l.buckets.PeekOrAdd(sha256.Sum256([]byte(key)), bucket); found {
		bucket = existing
	}
	return bucket.AllowN(l.now(), 1)
}

// ResetKey refills the bucket of key.
func (l *Limiter) ResetKey(key string) {
	l.buckets.Remove(sha256.Sum256([]byte(key)))
}
