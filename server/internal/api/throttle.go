package api

import (
	"math"
	"net/netip"
	"runtime"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"

	"voisol/internal/apperror"
	"voisol/internal/auth"
	"voisol/internal/ratelimit"
)

// throttle holds the rate limits of the public routes. Known and unknown accounts are treated alike.
type throttle struct {
	// Sign-in counts failures only, so many tenants can share an address. One address exhausts
	// its own allowance for an account long before the account's, and cannot lock its owner out.
	signInsByAddress           *ratelimit.Limiter
	signInsByAccountAndAddress *ratelimit.Limiter
	signInsByAccount           *ratelimit.Limiter
	resetsByAddress            *ratelimit.Limiter
	resetsByAccount            *ratelimit.Limiter
	invalidLinksByAddress      *ratelimit.Limiter

	// signInSlots bounds the CPU that bcrypt takes, and the number of parallel guesses
	// that can pass a limit before the first of them is counted.
	signInSlots chan struct{}
}

func newThrottle(now func() time.Time) *throttle {
	return &throttle{
		signInsByAddress:           ratelimit.NewLimiter(50, 2*time.Second, now),
		signInsByAccountAndAddress: ratelimit.NewLimiter(10, 30*time.Second, now),
		signInsByAccount:           ratelimit.NewLimiter(50, 10*time.Second, now),
		resetsByAddress:            ratelimit.NewLimiter(30, 10*time.Second, now),
		resetsByAccount:            ratelimit.NewLimiter(5, 5*time.Minute, now),
		invalidLinksByAddress:      ratelimit.NewLimiter(20, 3*time.Second, now),
		signInSlots:                make(chan struct{}, max(1, runtime.GOMAXPROCS(0)/2)),
	}
}

// bucket is one key of one limiter.
type bucket struct {
	limiter *ratelimit.Limiter
	key     string
}

// limitSignIn runs attempt unless the caller or the account has failed too often.
func (t *throttle) limitSignIn(c *gin.Context, email string, attempt func() error) error {
	select {
	case t.signInSlots <- struct{}{}:
		defer func() { <-t.signInSlots }()
	case <-c.Request.Context().Done():
		return c.Request.Context().Err()
	}
	buckets := append(t.listAccountBuckets(c, email), bucket{t.signInsByAddress, getAddressKey(c)})
	return limitFailures(c, buckets, apperror.InvalidCredentials, attempt)
}

// clearSignInFailures lets a user who has just set a password sign in at once.
func (t *throttle) clearSignInFailures(c *gin.Context, email string) {
	for _, entry := range t.listAccountBuckets(c, email) {
		entry.limiter.ResetKey(entry.key)
	}
}

func (t *throttle) listAccountBuckets(c *gin.Context, email string) []bucket {
	account := auth.NormalizeEmail(email)
	return []bucket{{t.signInsByAccount, account}, {t.signInsByAccountAndAddress, getAddressKey(c) + " " + account}}
}

// limitLink runs attempt unless the caller has sent too many unknown link tokens.
func (t *throttle) limitLink(c *gin.Context, attempt func() error) error {
	return limitFailures(c, []bucket{{t.invalidLinksByAddress, getAddressKey(c)}}, apperror.LinkInvalid, attempt)
}

// limitResetRequest counts a request for a reset link, or refuses it.
func (t *throttle) limitResetRequest(c *gin.Context, email string) error {
	for _, entry := range []bucket{{t.resetsByAddress, getAddressKey(c)}, {t.resetsByAccount, email}} {
		if !entry.limiter.RecordEvent(entry.key) {
			return refuseRequest(c, entry.limiter.GetDelay(entry.key))
		}
	}
	return nil
}

func limitFailures(c *gin.Context, buckets []bucket, failureCode apperror.Code, attempt func() error) error {
	var delay time.Duration
	for _, entry := range buckets {
		delay = max(delay, entry.limiter.GetDelay(entry.key))
	}
	if delay > 0 {
		return refuseRequest(c, delay)
	}
	err := attempt()
	if apperror.HasCode(err, failureCode) {
		for _, entry := range buckets {
			entry.limiter.RecordEvent(entry.key)
		}
	}
	return err
}

func refuseRequest(c *gin.Context, delay time.Duration) error {
	seconds := max(1, int(math.Ceil(delay.Seconds())))
	c.Header("Retry-After", strconv.Itoa(seconds))
	return apperror.New(apperror.RateLimited, "too many attempts; retry in %d seconds", seconds)
}

// getAddressKey treats an IPv6 /64 as one address, since one subscriber controls all of it.
func getAddressKey(c *gin.Context) string {
	address, err := netip.ParseAddr(c.ClientIP())
	if err != nil || address.Unmap().Is4() {
		return c.ClientIP()
	}
	return netip.PrefixFrom(address, 64).Masked().String()
}
