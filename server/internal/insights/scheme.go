package insights

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/energy"
	"voisol/internal/homes"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
	"voisol/internal/tenancy"
)

// schemeHome is a home with its activity and its totals over one period.
type schemeHome struct {
	homes.Home

	GroupName       *string
	LastReadingAt   *int64
	LastIntervalEnd *int64

	sums         energy.Sums
	missingCount int
}

func (h *schemeHome) getGroupID() string {
	if h.GroupID == nil {
		return ""
	}
	return *h.GroupID
}

// ListSchemeHomes returns a row for each active home, and for each archived home with readings in period.
func (s *Service) ListSchemeHomes(ctx context.Context, period calendar.Period) ([]openapi.SchemeHome, error) {
	now := s.now()
	rows := []openapi.SchemeHome{}
	err := s.db.Read(ctx).Transaction(func(tx *gorm.DB) error {
		allHomes, err := listHomes(tx, period, now)
		if err != nil {
			return err
		}
		yieldRatios, err := readYieldRatios(tx, allHomes, now)
		if err != nil {
			return err
		}
		accessByHome, err := tenancy.ListAccess(tx, now)
		if err != nil {
			return err
		}
		for index := range allHomes {
			home := &allHomes[index]
			if home.ArchivedAt != nil && home.sums.ReadingCount == 0 {
				continue
			}
			row := newSchemeHomeRow(home)
			if access, found := accessByHome[home.Key]; found {
				row.TenantAccess = access.Status
			}
			if ratio, found := yieldRatios[home.Key]; found {
				row.YieldRatio = &ratio
			}
			rows = append(rows, row)
		}
		return nil
	})
	setPeerRates(rows)
	for index := range rows {
		rows[index].Flags = listFlags(&rows[index], now)
	}
	return rows, err
}

// ListSchemeGroups returns the totals of each group's current homes over period.
func (s *Service) ListSchemeGroups(ctx context.Context, period calendar.Period) ([]openapi.SchemeGroup, error) {
	var groups []homes.Group
	var allHomes []schemeHome
	err := s.db.Read(ctx).Transaction(func(tx *gorm.DB) (err error) {
		if err = tx.Order("normalized_name").Find(&groups).Error; err != nil {
			return fmt.Errorf("list groups: %w", err)
		}
		allHomes, err = listHomes(tx, period, s.now())
		return err
	})
	if err != nil {
		return nil, err
	}
	membersByGroup := map[string][]schemeHome{}
	for _, home := range allHomes {
		membersByGroup[home.getGroupID()] = append(membersByGroup[home.getGroupID()], home)
	}
	rows := make([]openapi.SchemeGroup, len(groups))
	for index, group := range groups {
		rows[index] = newSchemeGroupRow(group, membersByGroup[group.ID])
	}
	return rows, nil
}

func listHomes(tx *gorm.DB, period calendar.Period, now time.Time) ([]schemeHome, error) {
	var allHomes []schemeHome
	err := tx.Raw(`
		SELECT homes.*, home_groups.name AS group_name, last_reading_at, last_interval_end
		FROM homes
		JOIN home_activity ON home_key = homes.key
		LEFT JOIN home_groups ON home_groups.id = group_id
		ORDER BY homes.key`).Scan(&allHomes).Error
	if err != nil {
		return nil, fmt.Errorf("list homes: %w", err)
	}
	sumsByHome, err := rollup.SumByHome(tx, rollup.Scope{}, period)
	if err != nil {
		return nil, err
	}
	coverages, err := rollup.ListCoverage(tx, rollup.Scope{}, now)
	if err != nil {
		return nil, err
	}
	dueCounts := make(map[int64]int, len(coverages))
	for _, coverage := range coverages {
		dueCounts[coverage.HomeKey] = coverage.CountDue(period)
	}
	for index := range allHomes {
		home := &allHomes[index]
		home.sums = sumsByHome[home.Key]
		home.missingCount = dueCounts[home.Key] - home.sums.ReadingCount
	}
	return allHomes, nil
}

func newSchemeHomeRow(home *schemeHome) openapi.SchemeHome {
	status := openapi.HomeStatusActive
	if home.ArchivedAt != nil {
		status = openapi.HomeStatusArchived
	}
	return openapi.SchemeHome{
		ID:             home.ID,
		Label:          home.Label,
		MeterID:        home.MeterID,
		GroupID:        home.GroupID,
		GroupName:      home.GroupName,
		HasStorage:     home.HasStorage,
		Status:         status,
		Totals:         home.sums.ToTotals(home.missingCount),
		LastReadingAt:  convertToTime(home.LastReadingAt),
		LastIntervalAt: convertToTime(home.LastIntervalEnd),
		TenantAccess:   openapi.TenantAccessStatusNone,
	}
}

func newSchemeGroupRow(group homes.Group, members []schemeHome) openapi.SchemeGroup {
	row := openapi.SchemeGroup{ID: group.ID, Name: group.Name}
	var sums energy.Sums
	missingCount := 0
	for _, home := range members {
		sums.Add(home.sums)
		missingCount += home.missingCount
		if home.ArchivedAt != nil {
			continue
		}
		row.HomeCount++
		if home.HasStorage {
			row.StorageHomeCount++
		}
	}
	row.Totals = sums.ToTotals(missingCount)
	return row
}

func convertToTime(seconds *int64) *time.Time {
	if seconds == nil {
		return nil
	}
	return new(time.Unix(*seconds, 0).UTC())
}
