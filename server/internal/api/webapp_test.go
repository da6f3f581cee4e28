package api

import (
	"net/http"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/config"
)

func TestRootLeadsToWebApp(t *testing.T) {
	t.Parallel()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "index.html"), []byte("<html>Voisol</html>"), 0o600))
	h := newHarness(t, func(settings *config.Config) { settings.WebDirectory = directory })

	result := h.sendWithoutValidation(h.newRequest(http.MethodGet, "/", "", nil))

	assert.Equal(t, "<html>Voisol</html>", string(result.body))
}
