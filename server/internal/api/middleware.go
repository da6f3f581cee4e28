package api

import (
	"fmt"
	"log/slog"
	"net/http"
	"runtime/debug"
	"strings"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"
	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"

	"voisol/internal/webapp"
)

const minCompressedBytes = 1400

// logRequest logs refusals, failures and the changes that users make. It records the route's
// pattern and never the URL, the headers or the body, which can hold tokens and passwords.
func logRequest(c *gin.Context) {
	start := time.Now()
	c.Next()

	status := c.Writer.Status()
	isUserChange := c.Request.Method != http.MethodGet && c.FullPath() != "" && accessByRoute[getRoute(c)] != accessIngest
	if status < http.StatusBadRequest && !isUserChange {
		return
	}
	attributes := []any{"route", getRoute(c), "status", status, "duration", time.Since(start), "address", c.ClientIP()}
	if caller := getCaller(c); caller.UserID != "" {
		attributes = append(attributes, "userId", caller.UserID)
	}
	if failure := c.Errors.Last(); failure != nil {
		slog.ErrorContext(c.Request.Context(), "request failed", append(attributes, "error", failure.Err)...)
		return
	}
	slog.InfoContext(c.Request.Context(), "request", attributes...)
}

// recoverPanic has no writer because Gin's own report includes the request's query string.
var recoverPanic = gin.CustomRecoveryWithWriter(nil, func(c *gin.Context, recovered any) {
	respondError(c, fmt.Errorf("panic: %v\n%s", recovered, debug.Stack()))
})

// setSecurityHeaders suits JSON responses. The web app's handler replaces the CSP and the caching.
func (s *Server) setSecurityHeaders(c *gin.Context) {
	c.Header("Cache-Control", "no-store")
	c.Header("Content-Security-Policy", "default-src 'none'; frame-ancestors 'none'")
	c.Header("Referrer-Policy", "no-referrer")
	c.Header("X-Content-Type-Options", "nosniff")
	c.Header("X-Frame-Options", "DENY")
	if strings.HasPrefix(s.config.PublicURL, "https://") {
		c.Header("Strict-Transport-Security", "max-age=31536000")
	}
}

func (s *Server) newCORSMiddleware() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOrigins:  append([]string{s.config.PublicURL}, s.config.AllowedOrigins...),
		AllowMethods:  []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete},
		AllowHeaders:  []string{"Authorization", "Content-Type"},
		ExposeHeaders: []string{"Retry-After"},
		MaxAge:        2 * time.Hour,
	})
}

// compressResponses uses gzhttp, which takes a compressor only while it writes. A Gin middleware
// would hold one for the whole of every request, so memory would grow whenever requests queue.
// The web app's files bypass it, because their handler negotiates its own precompressed copies.
func compressResponses(handler http.Handler) (http.Handler, error) {
	wrap, err := gzhttp.NewWrapper(
		gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.BestSpeed), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, err
	}
	compressingHandler := wrap(handler)
	return http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		if strings.HasPrefix(request.URL.Path, webapp.PathPrefix) {
			handler.ServeHTTP(writer, request)
		} else {
			compressingHandler.ServeHTTP(writer, request)
		}
	}), nil
}
