package auth

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
)

func TestEmailIsTrimmedAndLowercased(t *testing.T) {
	email, err := ParseEmail("\u00a0O'Neil+Solar@Example.ORG\n")

	require.NoError(t, err)
	assert.Equal(t, "o'neil+solar@example.org", email)
}

func TestInvalidEmailIsRefused(t *testing.T) {
	testCases := []struct{ input, expected string }{
		{" ", "required"},
		{"tenant", "invalid"},
		{"tenant@example", "invalid"},
		{"Tenant <tenant@example.org>", "invalid"},
		{"first@example.org, second@example.org", "invalid"},
		{"tenant@example.org\r\nBcc: other@example.org", "invalid"},
		{strings.Repeat("a", 250) + "@example.org", "too_long"},
	}
	for _, testCase := range testCases {
		_, err := ParseEmail(testCase.input)

		assert.Equal(t, apperror.FieldErrors{"email": testCase.expected}, apperror.From(err).Fields, testCase.input)
	}
}
