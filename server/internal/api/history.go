package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"voisol/internal/apperror"
	"voisol/internal/calendar"
	"voisol/internal/history"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

// GetHomeHistory returns a home's energy, clipped to the tenancy for a tenant.
func (s *Server) GetHomeHistory(c *gin.Context, id string, params openapi.GetHomeHistoryParams) {
	home, visibleFrom, err := s.authorizeHome(c.Request.Context(), getCaller(c), id)
	if err != nil {
		respondError(c, err)
		return
	}
	query := history.Query{Scope: rollup.Scope{HomeKey: home.Key}, Level: params.Level, VisibleFrom: visibleFrom}
	s.respondHistory(c, query, params.From, params.To)
}

// GetGroupHistory returns the summed energy of a group's current homes.
func (s *Server) GetGroupHistory(c *gin.Context, id string, params openapi.GetGroupHistoryParams) {
	hasStorage, err := parseStorageFilter(params.Storage)
	if err != nil {
		respondError(c, err)
		return
	}
	query := history.Query{Scope: rollup.Scope{GroupID: id, HasStorage: hasStorage}, Level: params.Level}
	s.respondHistory(c, query, params.From, params.To)
}

// GetSchemeHistory returns the summed energy of all homes.
func (s *Server) GetSchemeHistory(c *gin.Context, params openapi.GetSchemeHistoryParams) {
	hasStorage, err := parseStorageFilter(params.Storage)
	if err != nil {
		respondError(c, err)
		return
	}
	query := history.Query{Scope: rollup.Scope{HasStorage: hasStorage}, Level: params.Level}
	s.respondHistory(c, query, params.From, params.To)
}

func (s *Server) respondHistory(c *gin.Context, query history.Query, from, to string) {
	var err error
	if query.Period, err = calendar.ParsePeriod(from, to); err != nil {
		respondError(c, err)
		return
	}
	result, err := s.History.GetHistory(c.Request.Context(), query)
	respond(c, http.StatusOK, result, err)
}

// parseStorageFilter returns the storage flag that filter requires, or nil for any.
func parseStorageFilter(filter *openapi.StorageFilter) (*bool, error) {
	if filter == nil || *filter == openapi.StorageFilterAll {
		return nil, nil
	}
	if !filter.Valid() {
		return nil, apperror.New(apperror.InvalidRequest, "storage %q must be all, with or without", *filter).
			WithField("storage", apperror.FieldInvalid)
	}
	return new(*filter == openapi.StorageFilterWith), nil
}
