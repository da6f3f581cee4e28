package api

import (
	"errors"
	"net/http"
	"time"

	"github.com/gin-gonic/gin"
)

const (
	defaultBodyLimit = 64 << 10
	listBodyLimit    = 1 << 20
	// uploadBodyLimit is a 100 MB file and its multipart envelope. JSON batches have a lower limit of their own.
	uploadBodyLimit = 101 << 20
	// ingestTimeout replaces the server's read and write timeouts, which a large upload would exceed.
	ingestTimeout = 30 * time.Minute
)

var bodyLimitByRoute = map[string]int64{
	"POST /homes/import":       listBodyLimit,
	"PUT /groups/:id/homes":    listBodyLimit,
	"POST /ingest/readings":    uploadBodyLimit,
	"POST /ingest/allocations": uploadBodyLimit,
	"POST /ingest/snapshots":   uploadBodyLimit,
}

// limitRequest runs after checkAccess, so only an authorised caller gets the larger limits.
func limitRequest(c *gin.Context) {
	route := getRoute(c)
	limit, found := bodyLimitByRoute[route]
	if !found {
		limit = defaultBodyLimit
	}
	if c.Request.ContentLength > limit {
		respondError(c, &http.MaxBytesError{Limit: limit})
		return
	}
	c.Request.Body = http.MaxBytesReader(c.Writer, c.Request.Body, limit)

	if accessByRoute[route] == accessIngest {
		controller, deadline := http.NewResponseController(c.Writer), time.Now().Add(ingestTimeout)
		if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
			respondError(c, err)
		}
	}
}
