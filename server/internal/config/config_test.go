package config

import (
	"maps"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

var requiredVariables = map[string]string{
	"VOISOL_DATABASE_PATH": "data/voisol.db",
	"VOISOL_PUBLIC_URL":    "https://voisol.example.org/",
	"VOISOL_JWT_SECRET":    "0123456789abcdef0123456789abcdef",
	"VOISOL_INGEST_TOKEN":  "fedcba9876543210fedcba9876543210",
	"VOISOL_SMTP_HOST":     "smtp.example.org",
	"VOISOL_MAIL_FROM":     "Voisol <voisol@example.org>",
}

// loadWith loads the required variables with changes applied, and every other variable empty.
func loadWith(t *testing.T, changes map[string]string) (Config, error) {
	t.Helper()
	for name := range strings.FieldsSeq(
		"ADDRESS SMTP_PORT SMTP_USERNAME SMTP_PASSWORD SMTP_TLS WEB_DIRECTORY BACKUP_DIRECTORY ALLOWED_ORIGINS TRUSTED_PROXIES") {
		t.Setenv("VOISOL_"+name, "")
	}
	variables := maps.Clone(requiredVariables)
	maps.Copy(variables, changes)
	for name, value := range variables {
		t.Setenv(name, value)
	}
	return Load()
}

func TestOptionalVariablesTakeTheirDefaults(t *testing.T) {
	config, err := loadWith(t, nil)

	require.NoError(t, err)
	assert.Equal(t, Config{
		Storage:     Storage{DatabasePath: "data/voisol.db", BackupDirectory: filepath.Join("data", "backups")},
		SMTP:        SMTP{Host: "smtp.example.org", Port: 587, TLS: "starttls", From: "Voisol <voisol@example.org>"},
		Address:     "127.0.0.1:8080",
		PublicURL:   "https://voisol.example.org",
		JWTSecret:   "0123456789abcdef0123456789abcdef",
		IngestToken: "fedcba9876543210fedcba9876543210",
	}, config)
}

func TestImplicitTLSDefaultsToPort465(t *testing.T) {
	config, err := loadWith(t, map[string]string{"VOISOL_SMTP_TLS": "tls"})

	require.NoError(t, err)
	assert.Equal(t, Port(465), config.SMTP.Port)
}

func TestListItemsAreTrimmed(t *testing.T) {
	config, err := loadWith(t, map[string]string{"VOISOL_ALLOWED_ORIGINS": "https://a.example.org/, http://localhost:8081,"})

	require.NoError(t, err)
	assert.Equal(t, []string{"https://a.example.org", "http://localhost:8081"}, config.AllowedOrigins)
}

func TestMissingVariableIsNamed(t *testing.T) {
	for name := range requiredVariables {
		t.Run(name, func(t *testing.T) {
			_, err := loadWith(t, map[string]string{name: ""})

			assert.ErrorContains(t, err, name)
		})
	}
}

func TestInvalidVariableIsNamed(t *testing.T) {
	testCases := []struct{ name, value string }{
		{"VOISOL_JWT_SECRET", strings.Repeat("s", 31)},
		{"VOISOL_INGEST_TOKEN", "short"},
		{"VOISOL_INGEST_TOKEN", requiredVariables["VOISOL_JWT_SECRET"]},
		{"VOISOL_PUBLIC_URL", "voisol.example.org"},
		{"VOISOL_PUBLIC_URL", "https://example.org/voisol"},
		{"VOISOL_ADDRESS", "8080"},
		{"VOISOL_SMTP_PORT", "smtp"},
		{"VOISOL_SMTP_TLS", "ssl"},
		{"VOISOL_SMTP_USERNAME", "voisol"},
		{"VOISOL_MAIL_FROM", "Voisol"},
		{"VOISOL_ALLOWED_ORIGINS", "*"},
		{"VOISOL_ALLOWED_ORIGINS", "https://*.example.org"},
		{"VOISOL_TRUSTED_PROXIES", "proxy.example.org"},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name+"="+testCase.value, func(t *testing.T) {
			_, err := loadWith(t, map[string]string{testCase.name: testCase.value})

			assert.ErrorContains(t, err, testCase.name)
		})
	}
}

func TestErrorDoesNotRepeatASecret(t *testing.T) {
	_, err := loadWith(t, map[string]string{"VOISOL_JWT_SECRET": "hunter2"})

	require.Error(t, err)
	assert.NotContains(t, err.Error(), "hunter2")
}
