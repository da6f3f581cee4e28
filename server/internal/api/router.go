package api

import (
	"fmt"
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/apperror"
	"voisol/internal/openapi"
)

func init() {
	gin.SetMode(gin.ReleaseMode)
}

// NewRouter returns the handler of every route.
func (s *Server) NewRouter() (http.Handler, error) {
	router := gin.New()
	router.HandleMethodNotAllowed = true
	router.RedirectTrailingSlash = false
	router.RemoteIPHeaders = []string{"X-Forwarded-For"}
	if err := router.SetTrustedProxies(s.config.TrustedProxies); err != nil {
		return nil, fmt.Errorf("VOISOL_TRUSTED_PROXIES: %w", err)
	}
	router.Use(logRequest, recoverPanic, s.setSecurityHeaders, s.newCORSMiddleware())
	router.NoRoute(func(c *gin.Context) {
		respondError(c, apperror.New(apperror.NotFound, "no route matches the path"))
	})
	router.NoMethod(func(c *gin.Context) {
		respondError(c, apperror.New(apperror.MethodNotAllowed, "the route does not allow %s", c.Request.Method))
	})

	// Group middleware runs before the generated code validates parameters, so a refusal for
	// access always comes first.
	operations := router.Group("", s.checkAccess, limitRequest)
	openapi.RegisterHandlersWithOptions(operations, s, openapi.GinServerOptions{
		ErrorHandler: func(c *gin.Context, err error, _ int) {
			respondError(c, apperror.New(apperror.InvalidRequest, "%v", err))
		},
	})
	if err := s.registerWebApp(router); err != nil {
		return nil, err
	}
	return compressResponses(router)
}

// getRoute returns the method and path pattern of the request, such as "GET /homes/:id".
func getRoute(c *gin.Context) string {
	return c.Request.Method + " " + c.FullPath()
}
