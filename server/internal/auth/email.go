package auth

import (
	"net/mail"
	"strings"

	"voisol/internal/apperror"
)

const maxEmailBytes = 254

// NormalizeEmail returns the form in which addresses are stored and compared.
func NormalizeEmail(email string) string {
	return strings.ToLower(strings.TrimSpace(email))
}

// ParseEmail returns the normalized address, or an error on the email field.
func ParseEmail(input string) (string, error) {
	email := NormalizeEmail(input)
	if email == "" {
		return "", apperror.FieldErrors{"email": apperror.FieldRequired}.Err()
	}
	if len(email) > maxEmailBytes {
		return "", apperror.FieldErrors{"email": apperror.FieldTooLong}.Err()
	}
	address, err := mail.ParseAddress(email)
	_, domain, _ := strings.Cut(email, "@")
	if err != nil || address.Address != email || !strings.Contains(domain, ".") {
		return "", apperror.FieldErrors{"email": apperror.FieldInvalid}.Err()
	}
	return email, nil
}
