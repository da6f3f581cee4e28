package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/openapi"
)

func (h *harness) importHomes(text string) response {
	h.t.Helper()
	return h.request(http.MethodPost, "/homes/import", h.operatorToken, object{"text": text, "dryRun": false})
}

func TestPastedHomeAppearsInList(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	requireStatus(t, http.StatusOK, h.importHomes("Logement\tCompteur\tkWc\nAllée 1\t007\t3\n"))

	list := decodeJSON[[]openapi.Home](t, h.request(http.MethodGet, "/homes", h.operatorToken, nil))
	require.Len(t, list, 1)
	assert.Equal(t, "007", list[0].MeterID)
}

func TestPasteWithoutHeaderIsRefused(t *testing.T) {
	t.Parallel()

	requireErrorCode(t, http.StatusBadRequest, "invalid_file", newHarness(t).importHomes("Allée 1\t007\t3\n"))
}
