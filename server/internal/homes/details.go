package homes

import (
	"time"

	"gorm.io/gorm"

	"voisol/internal/openapi"
	"voisol/internal/tenancy"
)

// Details is a home as the API describes it, with the key that other tables reference.
type Details struct {
	openapi.Home

	Key int64
}

type detailsRow struct {
	Home

	GroupName     *string
	LastReadingAt *int64
}

// ListDetails returns the homes that match filter, ordered by label.
func ListDetails(tx *gorm.DB, now time.Time, filter openapi.HomeStatusFilter) ([]Details, error) {
	query := selectDetails(tx).Order("homes.label COLLATE NOCASE, homes.key")
	if filter != openapi.HomeStatusFilterAll {
		query = query.Where("(homes.archived_at IS NOT NULL) = ?", filter == openapi.HomeStatusFilterArchived)
	}
	var rows []detailsRow
	if err := query.Scan(&rows).Error; err != nil {
		return nil, err
	}
	accessByHomeKey, err := tenancy.ListAccess(tx, now)
	if err != nil {
		return nil, err
	}
	details := make([]Details, len(rows))
	for index, row := range rows {
		details[index] = Details{Home: row.toHome(accessByHomeKey[row.Key]), Key: row.Key}
	}
	return details, nil
}

func describeHome(tx *gorm.DB, id string, now time.Time) (openapi.Home, error) {
	home, err := FindHome(tx, id)
	if err != nil {
		return openapi.Home{}, err
	}
	var row detailsRow
	if err := selectDetails(tx).Where("homes.key = ?", home.Key).Scan(&row).Error; err != nil {
		return openapi.Home{}, err
	}
	access, err := tenancy.GetAccess(tx, home.Key, now)
	return row.toHome(access), err
}

func selectDetails(tx *gorm.DB) *gorm.DB {
	return tx.Table("homes").
		Select("homes.*, home_groups.name AS group_name, " +
			"(SELECT last_reading_at FROM home_activity WHERE home_key = homes.key) AS last_reading_at").
		Joins("LEFT JOIN home_groups ON home_groups.id = homes.group_id")
}

func (r detailsRow) toHome(access openapi.TenantAccess) openapi.Home {
	home := openapi.Home{
		ID:                 r.ID,
		Label:              r.Label,
		GroupID:            r.GroupID,
		GroupName:          r.GroupName,
		HasStorage:         r.HasStorage,
		BatteryCapacityKWh: r.BatteryCapacityKWh,
		PeakKWp:            r.PeakKWp,
		MeterID:            r.MeterID,
		Status:             openapi.HomeStatusActive,
		TenantAccess:       access,
	}
	if r.ArchivedAt != nil {
		home.Status = openapi.HomeStatusArchived
	}
	if r.LastReadingAt != nil {
		home.LastReadingAt = new(time.Unix(*r.LastReadingAt, 0).UTC())
	}
	return home
}
