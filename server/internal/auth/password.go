package auth

import (
	"unicode/utf8"

	"golang.org/x/crypto/bcrypt"

	"voisol/internal/apperror"
)

const (
	// DefaultPasswordCost is the bcrypt cost outside tests.
	DefaultPasswordCost = 11

	minPasswordLength = 10
	maxPasswordBytes  = 72
)

// PasswordHasher hashes passwords with bcrypt.
type PasswordHasher struct {
	Cost int
}

// HashPassword checks the length of a new password and returns its hash.
func (h PasswordHasher) HashPassword(password string) (string, error) {
	if utf8.RuneCountInString(password) < minPasswordLength {
		return "", apperror.New(apperror.InvalidRequest, "password must have at least %d characters", minPasswordLength).
			WithField("password", apperror.FieldTooShort)
	}
	if len(password) > maxPasswordBytes {
		return "", apperror.New(apperror.InvalidRequest, "password must have at most %d bytes", maxPasswordBytes).
			WithField("password", apperror.FieldTooLong)
	}
	hash, err := bcrypt.GenerateFromPassword([]byte(password), h.Cost)
	return string(hash), err
}

// verifyPassword takes as long for an unknown account, whose hash is empty, as for a known one.
func (h PasswordHasher) verifyPassword(hash, password string) bool {
	if len(password) > maxPasswordBytes {
		return false // bcrypt would compare the first 72 bytes only.
	}
	if hash == "" {
		_, _ = bcrypt.GenerateFromPassword([]byte(password), h.Cost)
		return false
	}
	return bcrypt.CompareHashAndPassword([]byte(hash), []byte(password)) == nil
}
