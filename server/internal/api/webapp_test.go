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

func newWebAppHarness(t *testing.T) *harness {
	t.Helper()
	directory := t.TempDir()
	require.NoError(t, os.WriteFile(filepath.Join(directory, "index.html"), []byte("<html>Voisol</html>"), 0o600))
	return newHarness(t, func(settings *config.Config) { settings.WebDirectory = directory })
}

func TestRootRedirectsToWebApp(t *testing.T) {
	t.Parallel()
	h := newWebAppHarness(t)

	result := h.sendWithoutValidation(h.newRequest(http.MethodGet, "/", "", nil))

	assert.Equal(t, "<html>Voisol</html>", string(result.body))
}

func TestVaryNamesAcceptEncodingOnce(t *testing.T) {
	t.Parallel()
	h := newWebAppHarness(t)

	for _, path := range []string{"/app/", "/healthz"} {
		header := h.sendWithoutValidation(h.newRequest(http.MethodGet, path, "", nil)).header

		assert.Equal(t, []string{"Accept-Encoding"}, header.Values("Vary"), path)
	}
}

func TestCrossOriginWebFileVariesByOriginAndEncoding(t *testing.T) {
	t.Parallel()
	h := newWebAppHarness(t)
	request := h.newRequest(http.MethodGet, "/app/", "", nil)
	request.Header.Set("Origin", testPublicURL)

	assert.Equal(t, []string{"Origin", "Accept-Encoding"}, h.sendWithoutValidation(request).header.Values("Vary"))
}
