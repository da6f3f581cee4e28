package webapp_test

import (
	"compress/gzip"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/webapp"
)

const bundleName = "_expo/static/js/web/index-0123456789abcdef0123456789abcdef.js"

var bundle = strings.Repeat("render();", 200)

func requestPath(t *testing.T, path string, header http.Header) *httptest.ResponseRecorder {
	t.Helper()
	handler, err := webapp.NewHandler(fstest.MapFS{
		"index.html": {Data: []byte("<html>Voisol</html>")},
		bundleName:   {Data: []byte(bundle)},
		".env":       {Data: []byte("SECRET=1")},
	}, "https://voisol.example.org")
	require.NoError(t, err)

	request := httptest.NewRequestWithContext(t.Context(), http.MethodGet, path, nil)
	request.Header = header
	response := httptest.NewRecorder()
	handler.ServeHTTP(response, request)
	return response
}

func TestServesIndexForAppPage(t *testing.T) {
	response := requestPath(t, "/app/homes/42?period=day", nil)

	assert.Equal(t, "<html>Voisol</html>", response.Body.String())
}

func TestAnswers404ForFileOutsideExport(t *testing.T) {
	for _, path := range []string{"/app/missing.js", "/app/../voisol.db", "/app/.env"} {
		assert.Equal(t, http.StatusNotFound, requestPath(t, path, nil).Code, path)
	}
}

func TestCachesHashedFileAsImmutable(t *testing.T) {
	response := requestPath(t, "/app/"+bundleName, nil)

	assert.Equal(t, "public, max-age=31536000, immutable", response.Header().Get("Cache-Control"))
}

func TestRevalidatesIndex(t *testing.T) {
	assert.Equal(t, "no-cache", requestPath(t, "/app/", nil).Header().Get("Cache-Control"))
}

func TestAnswers304ForCurrentEntityTag(t *testing.T) {
	entityTag := requestPath(t, "/app/", nil).Header().Get("ETag")

	response := requestPath(t, "/app/", http.Header{"If-None-Match": {entityTag}})

	assert.Equal(t, http.StatusNotModified, response.Code)
}

func TestCompressesForClientThatAcceptsGzip(t *testing.T) {
	response := requestPath(t, "/app/"+bundleName, http.Header{"Accept-Encoding": {"gzip, br"}})

	require.Equal(t, "gzip", response.Header().Get("Content-Encoding"))
	reader, err := gzip.NewReader(response.Body)
	require.NoError(t, err)
	content, err := io.ReadAll(reader)
	require.NoError(t, err)
	assert.Equal(t, bundle, string(content))
}

func TestSendsIdentityToClientThatRefusesGzip(t *testing.T) {
	response := requestPath(t, "/app/"+bundleName, http.Header{"Accept-Encoding": {"gzip;q=0"}})

	assert.Equal(t, bundle, response.Body.String())
}

func TestPolicyLimitsConnectionsToOwnOrigin(t *testing.T) {
	policy := requestPath(t, "/app/", nil).Header().Get("Content-Security-Policy")

	assert.Contains(t, policy, "default-src 'self'; connect-src 'self' wss://voisol.example.org;")
}

func TestRefusesDirectoryWithoutIndex(t *testing.T) {
	_, err := webapp.NewHandler(fstest.MapFS{}, "https://voisol.example.org")

	assert.ErrorContains(t, err, "index.html")
}
