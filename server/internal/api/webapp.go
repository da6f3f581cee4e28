package api

import (
	"fmt"
	"net/http"
	"os"

	"github.com/gin-gonic/gin"

	"voisol/internal/webapp"
)

// registerWebApp serves the web export, when VOISOL_WEB_DIRECTORY names one.
func (s *Server) registerWebApp(router *gin.Engine) error {
	if s.config.WebDirectory == "" {
		return nil
	}
	handler, err := webapp.NewHandler(os.DirFS(s.config.WebDirectory), s.config.PublicURL)
	if err != nil {
		return fmt.Errorf("VOISOL_WEB_DIRECTORY %s: %w", s.config.WebDirectory, err)
	}
	redirect := func(c *gin.Context) { c.Redirect(http.StatusFound, webapp.PathPrefix) }
	methods := []string{http.MethodGet, http.MethodHead}
	router.Match(methods, "/", redirect)
	router.Match(methods, "/app", redirect)
	router.Match(methods, webapp.PathPrefix+"*path", gin.WrapH(handler))
	return nil
}
