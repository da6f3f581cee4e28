// Package webapp serves the app's web export from memory.
package webapp

import (
	"bytes"
	"compress/gzip"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"mime"
	"net/http"
	"net/url"
	"path"
	"regexp"
	"strings"
	"time"
)

// PathPrefix is the URL path under which the app's pages and assets are served.
const PathPrefix = "/app/"

const indexName = "index.html"

// hashedName matches the MD5 content hash that Expo puts in the names of bundles and assets.
var hashedName = regexp.MustCompile(`[.-][0-9a-f]{32}[.@]`)

// gzipRefusal matches an Accept-Encoding header that gives gzip a quality of 0.
var gzipRefusal = regexp.MustCompile(`gzip\s*;\s*q=0(\.0*)?\s*(,|$)`)

// Handler serves the files of the export, and index.html for every page of the app.
type Handler struct {
	assets                map[string]asset
	contentSecurityPolicy string
}

type asset struct {
	contentType string
	digest      string
	content     []byte
	gzipContent []byte // nil when compression saves less than a tenth
}

// NewHandler reads and compresses every file of export. publicURL is the address at which
// browsers reach the server.
func NewHandler(export fs.FS, publicURL string) (*Handler, error) {
	policy, err := buildContentSecurityPolicy(publicURL)
	if err != nil {
		return nil, err
	}
	if _, err := fs.Stat(export, indexName); err != nil {
		return nil, fmt.Errorf("directory is not a web export: %w", err)
	}

	assets := map[string]asset{}
	err = fs.WalkDir(export, ".", func(name string, entry fs.DirEntry, err error) error {
		if err != nil || !entry.Type().IsRegular() || strings.HasPrefix(entry.Name(), ".") {
			return err
		}
		assets[name], err = loadAsset(export, name)
		return err
	})
	if err != nil {
		return nil, fmt.Errorf("read web export: %w", err)
	}
	return &Handler{assets: assets, contentSecurityPolicy: policy}, nil
}

func (h *Handler) ServeHTTP(writer http.ResponseWriter, request *http.Request) {
	name := strings.TrimPrefix(request.URL.Path, PathPrefix)
	if _, exists := h.assets[name]; !exists && path.Ext(name) == "" {
		name = indexName
	}
	file, exists := h.assets[name]
	if !exists {
		http.NotFound(writer, request)
		return
	}

	header := writer.Header()
	header.Set("Content-Type", file.contentType)
	header.Set("Content-Security-Policy", h.contentSecurityPolicy)
	header.Add("Vary", "Accept-Encoding")
	if hashedName.MatchString(path.Base(name)) {
		header.Set("Cache-Control", "public, max-age=31536000, immutable")
	} else {
		header.Set("Cache-Control", "no-cache")
	}

	content, entityTag := file.content, file.digest
	if file.gzipContent != nil && acceptsGzip(request) {
		content, entityTag = file.gzipContent, file.digest+"-gzip"
		header.Set("Content-Encoding", "gzip")
	}
	header.Set("ETag", `"`+entityTag+`"`)
	http.ServeContent(writer, request, name, time.Time{}, bytes.NewReader(content))
}

func acceptsGzip(request *http.Request) bool {
	encodings := request.Header.Get("Accept-Encoding")
	return strings.Contains(encodings, "gzip") && !gzipRefusal.MatchString(encodings)
}

func loadAsset(export fs.FS, name string) (asset, error) {
	content, err := fs.ReadFile(export, name)
	if err != nil {
		return asset{}, err
	}
	digest := sha256.Sum256(content)
	loaded := asset{
		contentType: mime.TypeByExtension(path.Ext(name)),
		digest:      fmt.Sprintf("%x", digest[:12]),
		content:     content,
	}
	if loaded.contentType == "" {
		loaded.contentType = http.DetectContentType(content)
	}

	compressed, err := compressContent(content)
	if err != nil {
		return asset{}, fmt.Errorf("compress %s: %w", name, err)
	}
	if len(compressed) < len(content)*9/10 {
		loaded.gzipContent = compressed
	}
	return loaded, nil
}

func compressContent(content []byte) ([]byte, error) {
	var buffer bytes.Buffer
	writer, err := gzip.NewWriterLevel(&buffer, gzip.BestCompression)
	if err != nil {
		return nil, err
	}
	if _, err := writer.Write(content); err != nil {
		return nil, err
	}
	if err := writer.Close(); err != nil {
		return nil, err
	}
	return buffer.Bytes(), nil
}

func buildContentSecurityPolicy(publicURL string) (string, error) {
	address, err := url.Parse(publicURL)
	if err != nil {
		return "", fmt.Errorf("parse publicURL %q: %w", publicURL, err)
	}
	socketOrigin := strings.Replace(address.Scheme, "http", "ws", 1) + "://" + address.Host

	return strings.Join([]string{
		"default-src 'self'",
		// Safari before 15.4 does not match WebSocket URLs against 'self'.
		"connect-src 'self' " + socketOrigin,
		// react-native-web and expo-font insert style elements at run time.
		"style-src 'self' 'unsafe-inline'",
		"img-src 'self' data:",
		"object-src 'none'",
		"base-uri 'none'",
		"form-action 'self'",
		"frame-ancestors 'none'",
	}, "; "), nil
}
