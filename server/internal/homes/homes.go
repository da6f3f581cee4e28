package homes

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/database"
	"voisol/internal/openapi"
	"voisol/internal/tenancy"
)

const (
	maxLabelLength   = 80
	maxMeterIDLength = 64
	// minRating and maxRating bound both peakKWp and batteryCapacityKWh.
	minRating = 0.1
	maxRating = 100
)

// Service creates, edits and lists homes and groups.
type Service struct {
	db  *database.DB
	now func() time.Time
}

// NewService returns a service.
func NewService(db *database.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// ListHomes returns the homes that match filter.
func (s *Service) ListHomes(ctx context.Context, filter openapi.HomeStatusFilter) ([]openapi.Home, error) {
	if !filter.Valid() {
		return nil, apperror.FieldErrors{"status": apperror.FieldInvalid}.Err()
	}
	details, err := ListDetails(s.db.Read(ctx), s.now(), filter)
	list := make([]openapi.Home, len(details))
	for index, entry := range details {
		list[index] = entry.Home
	}
	return list, err
}

// GetHome returns one home, archived or not.
func (s *Service) GetHome(ctx context.Context, id string) (openapi.Home, error) {
	return describeHome(s.db.Read(ctx), id, s.now())
}

// CreateHome validates input and stores a new home.
func (s *Service) CreateHome(ctx context.Context, input openapi.HomeInput) (openapi.Home, error) {
	var created Home
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		created, err = InsertHome(tx, input, s.now())
		return err
	})
	if err != nil {
		return openapi.Home{}, err
	}
	return s.GetHome(ctx, created.ID)
}

// UpdateHome replaces the details of a home.
func (s *Service) UpdateHome(ctx context.Context, id string, input openapi.HomeInput) (openapi.Home, error) {
	return s.modifyHome(ctx, id, func(tx *gorm.DB, home Home) error {
		return UpdateHome(tx, home, input)
	})
}

// ArchiveHome archives a home and revokes its tenant and invitation. A repeat keeps the first date.
func (s *Service) ArchiveHome(ctx context.Context, id string) (openapi.Home, error) {
	return s.modifyHome(ctx, id, func(tx *gorm.DB, home Home) error {
		if home.ArchivedAt != nil {
			return nil
		}
		now := s.now()
		if err := tx.Model(&home).Update("archived_at", now.Unix()).Error; err != nil {
			return err
		}
		return tenancy.RevokeAccess(tx, home.Key, now)
	})
}

// RestoreHome makes an archived home active.
func (s *Service) RestoreHome(ctx context.Context, id string) (openapi.Home, error) {
	return s.modifyHome(ctx, id, func(tx *gorm.DB, home Home) error {
		return tx.Model(&home).Update("archived_at", nil).Error
	})
}

func (s *Service) modifyHome(ctx context.Context, id string, modify func(*gorm.DB, Home) error) (openapi.Home, error) {
	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		home, err := FindHome(tx, id)
		if err != nil {
			return err
		}
		return modify(tx, home)
	})
	if err != nil {
		return openapi.Home{}, err
	}
	return s.GetHome(ctx, id)
}

// ValidateInput checks the fields of input that do not depend on other rows.
func ValidateInput(input openapi.HomeInput) apperror.FieldErrors {
	fields := apperror.FieldErrors{}
	fields.CheckText("label", strings.TrimSpace(input.Label), maxLabelLength)
	fields.CheckText("meterId", strings.TrimSpace(input.MeterID), maxMeterIDLength)
	fields.CheckRange("peakKWp", input.PeakKWp, minRating, maxRating)
	if input.HasStorage && input.BatteryCapacityKWh != nil {
		fields.CheckRange("batteryCapacityKWh", *input.BatteryCapacityKWh, minRating, maxRating)
	}
	return fields
}

// InsertHome validates input and stores a new home in tx.
func InsertHome(tx *gorm.DB, input openapi.HomeInput, now time.Time) (Home, error) {
	home := Home{ID: uuid.NewString(), CreatedAt: now.Unix()}
	if err := applyInput(tx, &home, input); err != nil {
		return Home{}, err
	}
	err := tx.Create(&home).Error
	return home, err
}

// UpdateHome validates input and replaces the details of home in tx.
func UpdateHome(tx *gorm.DB, home Home, input openapi.HomeInput) error {
	if err := applyInput(tx, &home, input); err != nil {
		return err
	}
	return tx.Save(&home).Error
}

func applyInput(tx *gorm.DB, home *Home, input openapi.HomeInput) error {
	fields := ValidateInput(input)
	if input.GroupID != nil {
		if _, err := FindGroup(tx, *input.GroupID); apperror.HasCode(err, apperror.NotFound) {
			fields["groupId"] = apperror.FieldNotFound
		} else if err != nil {
			return err
		}
	}
	if err := fields.Err(); err != nil {
		return err
	}

	home.Label = strings.TrimSpace(input.Label)
	home.MeterID = strings.TrimSpace(input.MeterID)
	home.GroupID = input.GroupID
	home.PeakKWp = input.PeakKWp
	home.HasStorage = input.HasStorage
	home.BatteryCapacityKWh = nil
	if input.HasStorage {
		home.BatteryCapacityKWh = input.BatteryCapacityKWh
	}

	var duplicateCount int64
	err := tx.Model(&Home{}).Where("meter_id = ? AND id <> ?", home.MeterID, home.ID).Count(&duplicateCount).Error
	if duplicateCount > 0 {
		return apperror.New(apperror.Conflict, "meterId %q belongs to another home", home.MeterID).
			WithField("meterId", apperror.FieldDuplicate)
	}
	return err
}
