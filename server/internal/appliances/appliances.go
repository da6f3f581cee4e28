// Package appliances stores each tenant's appliance profiles. Every query is scoped to one user.
package appliances

import (
	"context"
	"errors"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/database"
	"voisol/internal/openapi"
)

const (
	maxApplianceCount = 50
	maxNameLength     = 40
	minPowerW         = 50
	maxPowerW         = 5000
	minCycleMin       = 5
	maxCycleMin       = 300
)

type appliance struct {
	Key       int64 `gorm:"primaryKey"`
	UserID    string
	ID        string
	Name      string
	PowerW    int
	CycleMin  int
	CreatedAt int64 `gorm:"autoCreateTime:false"`
}

// Service creates, edits and lists appliances.
type Service struct {
	db  *database.DB
	now func() time.Time
}

// NewService returns a service.
func NewService(db *database.DB, now func() time.Time) *Service {
	return &Service{db: db, now: now}
}

// ListAppliances returns the user's appliances in order of creation.
func (s *Service) ListAppliances(ctx context.Context, userID string) ([]openapi.Appliance, error) {
	var rows []appliance
	err := s.db.Read(ctx).Order("key").Find(&rows, "user_id = ?", userID).Error
	list := make([]openapi.Appliance, len(rows))
	for index, row := range rows {
		list[index] = row.toAppliance()
	}
	return list, err
}

// CreateAppliance stores an appliance. A replay with the same id returns the stored one unchanged.
func (s *Service) CreateAppliance(ctx context.Context, userID string, input openapi.ApplianceInput) (openapi.Appliance, error) {
	row := appliance{UserID: userID, ID: uuid.NewString(), CreatedAt: s.now().Unix()}
	if input.ID != nil {
		row.ID = *input.ID
	}
	if parsed, err := uuid.Parse(row.ID); err != nil || !strings.EqualFold(parsed.String(), row.ID) {
		return openapi.Appliance{}, apperror.FieldErrors{"id": apperror.FieldInvalid}.Err()
	}
	if err := row.applyInput(input); err != nil {
		return openapi.Appliance{}, err
	}

	err := s.db.Write(ctx, func(tx *gorm.DB) error {
		stored, err := findAppliance(tx, userID, row.ID)
		if !apperror.HasCode(err, apperror.NotFound) {
			row = stored
			return err
		}
		var applianceCount int64
		if err := tx.Model(&appliance{}).Where("user_id = ?", userID).Count(&applianceCount).Error; err != nil {
			return err
		}
		if applianceCount >= maxApplianceCount {
			return apperror.New(apperror.ApplianceLimit, "a tenant may have at most %d appliances", maxApplianceCount)
		}
		return tx.Create(&row).Error
	})
	return row.toAppliance(), err
}

// UpdateAppliance replaces the name, power and cycle of one of the user's appliances.
func (s *Service) UpdateAppliance(ctx context.Context, userID, id string, input openapi.ApplianceInput) (openapi.Appliance, error) {
	var row appliance
	err := s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if row, err = findAppliance(tx, userID, id); err != nil {
			return err
		}
		if err := row.applyInput(input); err != nil {
			return err
		}
		return tx.Save(&row).Error
	})
	return row.toAppliance(), err
}

// DeleteAppliance deletes one of the user's appliances. An absent one is not an error.
func (s *Service) DeleteAppliance(ctx context.Context, userID, id string) error {
	return s.db.Writer.WithContext(ctx).Delete(&appliance{}, "user_id = ? AND id = ?", userID, id).Error
}

func findAppliance(tx *gorm.DB, userID, id string) (appliance, error) {
	var row appliance
	err := tx.Take(&row, "user_id = ? AND id = ?", userID, id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return appliance{}, apperror.New(apperror.NotFound, "appliance %q does not exist", id)
	}
	return row, err
}

func (a *appliance) applyInput(input openapi.ApplianceInput) error {
	a.Name, a.PowerW, a.CycleMin = strings.TrimSpace(input.Name), input.PowerW, input.CycleMin
	fields := apperror.FieldErrors{}
	fields.CheckText("name", a.Name, maxNameLength)
	fields.CheckRange("powerW", float64(a.PowerW), minPowerW, maxPowerW)
	fields.CheckRange("cycleMin", float64(a.CycleMin), minCycleMin, maxCycleMin)
	return fields.Err()
}

func (a *appliance) toAppliance() openapi.Appliance {
	return openapi.Appliance{
		ID:        a.ID,
		UserID:    a.UserID,
		Name:      a.Name,
		PowerW:    a.PowerW,
		CycleMin:  a.CycleMin,
		CreatedAt: time.Unix(a.CreatedAt, 0).UTC(),
	}
}
