package api

import (
	"errors"
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/apperror"
	"voisol/internal/openapi"
)

// statusClientClosedRequest appears in logs only: the client is no longer there to read it.
const statusClientClosedRequest = 499

// respond sends err if it is not nil, and value otherwise.
func respond(c *gin.Context, status int, value any, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.JSON(status, value)
}

// respondNoContent sends err if it is not nil, and 204 otherwise.
func respondNoContent(c *gin.Context, err error) {
	if err != nil {
		respondError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

// respondError sends the coded form of err and skips the remaining handlers.
func respondError(c *gin.Context, err error) {
	if cancellation := c.Request.Context().Err(); cancellation != nil && errors.Is(err, cancellation) {
		c.AbortWithStatus(statusClientClosedRequest)
		return
	}
	coded := apperror.From(err)
	status := coded.Code.HTTPStatus()
	if status >= http.StatusInternalServerError {
		_ = c.Error(coded) // logRequest reports it, with its cause.
	}
	if status == http.StatusUnauthorized {
		c.Header("WWW-Authenticate", "Bearer")
	}
	body := openapi.Error{Code: string(coded.Code), Message: coded.Message}
	if len(coded.Fields) > 0 {
		body.Fields = new(map[string]string(coded.Fields))
	}
	c.AbortWithStatusJSON(status, body)
}
