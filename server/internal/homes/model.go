// Package homes manages the scheme's homes and their groups.
package homes

import (
	"errors"
	"strings"

	"golang.org/x/text/unicode/norm"
	"gorm.io/gorm"

	"voisol/internal/apperror"
)

// Home is a row of the homes table. Instants are epoch seconds.
type Home struct {
	Key                int64 `gorm:"primaryKey"`
	ID                 string
	Label              string
	GroupID            *string
	HasStorage         bool
	BatteryCapacityKWh *float64 `gorm:"column:battery_capacity_kwh"`
	PeakKWp            float64  `gorm:"column:peak_kwp"`
	MeterID            string
	ArchivedAt         *int64
	CreatedAt          int64 `gorm:"autoCreateTime:false"`
}

// Group is a row of the home_groups table.
type Group struct {
	ID             string
	Name           string
	NormalizedName string
	CreatedAt      int64 `gorm:"autoCreateTime:false"`
}

// TableName avoids GROUPS, which is an SQL keyword.
func (Group) TableName() string { return "home_groups" }

// FindHome returns the home with the given id, archived or not, or a NotFound error.
func FindHome(tx *gorm.DB, id string) (Home, error) {
	var home Home
	err := tx.Take(&home, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Home{}, apperror.New(apperror.NotFound, "home %q does not exist", id)
	}
	return home, err
}

// FindGroup returns the group with the given id, or a NotFound error.
func FindGroup(tx *gorm.DB, id string) (Group, error) {
	var group Group
	err := tx.Take(&group, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Group{}, apperror.New(apperror.NotFound, "group %q does not exist", id)
	}
	return group, err
}

// NormalizeGroupName returns the uniqueness key of a group name, which ignores case and spacing.
func NormalizeGroupName(name string) string {
	return norm.NFC.String(strings.ToLower(strings.Join(strings.Fields(name), " ")))
}
