package auth

import (
	"crypto/rand"
	"crypto/sha256"
	"encoding/hex"
	"time"
)

// LinkRetention is how long an expired link is kept, so that its holder is told why it fails.
const LinkRetention = 30 * 24 * time.Hour

// NewLinkToken returns a 256-bit random token for a mailed link.
func NewLinkToken() string {
	token := make([]byte, 32)
	rand.Read(token)
	return hex.EncodeToString(token)
}

// HashValue returns the SHA-256 digest that is stored in place of value.
func HashValue(value string) string {
	digest := sha256.Sum256([]byte(value))
	return hex.EncodeToString(digest[:])
}
