// Package homeimport creates and updates homes from rows pasted from a spreadsheet.
package homeimport

import (
	"context"
	"time"

	"gorm.io/gorm"

	"voisol/internal/database"
	"voisol/internal/openapi"
)

// Service imports homes.
type Service struct {
	db  *database.DB
	now func() time.Time
}

// NewService returns a Service.
func NewService(db *database.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// Import returns the outcome of each row of input.Text. Unless input.DryRun is set or a row has an
// error, it applies them all in one transaction.
func (s *Service) Import(ctx context.Context, input openapi.HomeImportInput) (openapi.HomeImport, error) {
	pasted, err := parseTable(input.Text)
	if err != nil {
		return openapi.HomeImport{}, err
	}
	if input.DryRun {
		preview, err := newPlan(s.db.Read(ctx), pasted)
		if err != nil {
			return openapi.HomeImport{}, err
		}
		return preview.toHomeImport(), nil
	}

	var result openapi.HomeImport
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		changes, err := newPlan(tx, pasted)
		if err != nil {
			return err
		}
		result = changes.toHomeImport()
		if !changes.isApplicable() {
			return nil
		}
		result.Applied = true
		return changes.apply(tx, s.now())
	})
	return result, err
}
