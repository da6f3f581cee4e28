package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"voisol/internal/apperror"
)

var hasher = PasswordHasher{Cost: bcrypt.MinCost}

func TestPasswordAtEitherLimitIsAccepted(t *testing.T) {
	for _, password := range []string{strings.Repeat("a", 10), strings.Repeat("é", 36)} {
		hash, err := hasher.HashPassword(password)

		require.NoError(t, err)
		assert.True(t, hasher.verifyPassword(hash, password))
	}
}

func TestMinimumPasswordLengthCountsCharacters(t *testing.T) {
	_, err := hasher.HashPassword(strings.Repeat("é", 9))

	assert.Equal(t, apperror.FieldErrors{"password": "too_short"}, apperror.From(err).Fields)
}

func TestMaximumPasswordLengthCountsBytes(t *testing.T) {
	_, err := hasher.HashPassword(strings.Repeat("é", 37))

	assert.Equal(t, apperror.FieldErrors{"password": "too_long"}, apperror.From(err).Fields)
}

func TestLongerPasswordDoesNotMatchOnItsFirst72Bytes(t *testing.T) {
	password := strings.Repeat("a", 72)
	hash, err := hasher.HashPassword(password)
	require.NoError(t, err)

	assert.False(t, hasher.verifyPassword(hash, password+"b"))
}
