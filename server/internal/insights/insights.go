// Package insights derives advice for tenants and flags for operators from the scheme's own data.
package insights

import (
	"slices"
	"time"

	"voisol/internal/database"
)

// Service computes insights on each request.
type Service struct {
	db  *database.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *database.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// computeMedian sorts values, which must not be empty.
func computeMedian(values []float64) float64 {
	slices.Sort(values)
	return (values[(len(values)-1)/2] + values[len(values)/2]) / 2
}
