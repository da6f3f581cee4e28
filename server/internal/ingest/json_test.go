package ingest_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
	"voisol/internal/ingest"
)

func TestMalformedDocumentsAreRefused(t *testing.T) {
	tests := map[string]string{
		"empty":          ``,
		"truncated":      `{"records": [{"meterId": "plain"}`,
		"bare array":     `[{"meterId": "plain"}]`,
		"records object": `{"records": {}}`,
		"deep nesting":   `{"records": ` + strings.Repeat("[", 100_000) + strings.Repeat("]", 100_000) + `}`,
	}
	for name, document := range tests {
		t.Run(name, func(t *testing.T) {
			_, err := ingest.NewJSONSource([]byte(document))

			assert.True(t, apperror.HasCode(err, apperror.InvalidRequest), err)
		})
	}
}

func TestMoreThan20000RecordsAreRefused(t *testing.T) {
	_, err := ingest.NewJSONSource([]byte(`{"records": [{}` + strings.Repeat(",{}", 20_000) + `]}`))

	assert.True(t, apperror.HasCode(err, apperror.TooLarge), err)
}

func TestElementsOfTheWrongTypeDoNotBlockTheBatch(t *testing.T) {
	source, err := ingest.NewJSONSource([]byte(`{"records": [null, 7, "text", [], {"meterId": true},
		{"meterId": "plain", "start": "2026-06-16T11:00:00Z", "productionWh": 1e3, "exportWh": 400.0, "gridImportWh": 0}]}`))
	require.NoError(t, err)

	result, err := newFixture(t).Service.Ingest(t.Context(), ingest.KindReadings, source, ingest.Options{})

	require.NoError(t, err)
	assert.Equal(t, 1, result.AcceptedCount)
	assert.Equal(t, 5, result.RejectedCount)
}
