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
)

// schemeHome is a home with its activity and its totals over one period.
type schemeHome struct {
	homes.Details

	sums           energy.Sums
	missingCount   int
	lastIntervalAt *time.Time
}

func (h *schemeHome) isActive() bool {
	return h.Status == openapi.HomeStatusActive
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
		for index := range allHomes {
			home := &allHomes[index]
			if !home.isActive() && home.sums.ReadingCount == 0 {
				continue
			}
			row := newSchemeHomeRow(home)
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
	details, err := homes.ListDetails(tx, now, openapi.HomeStatusFilterAll)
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
	coverageByHome := make(map[int64]rollup.Coverage, len(coverages))
	for _, coverage := range coverages {
		coverageByHome[coverage.HomeKey] = coverage
	}
	allHomes := make([]schemeHome, len(details))
	for index, home := range details {
		sums, coverage := sumsByHome[home.Key], coverageByHome[home.Key]
		allHomes[index] = schemeHome{
			Details:        home,
			sums:           sums,
			missingCount:   coverage.CountDue(period) - sums.ReadingCount,
			lastIntervalAt: coverage.LastReadingEnd,
		}
	}
	return allHomes, nil
}

func newSchemeHomeRow(home *schemeHome) openapi.SchemeHome {
	return openapi.SchemeHome{
		ID:             home.ID,
		Label:          home.Label,
		MeterID:        home.MeterID,
		GroupID:        home.GroupID,
		GroupName:      home.GroupName,
		HasStorage:     home.HasStorage,
		Status:         home.Status,
		Totals:         home.sums.ToTotals(home.missingCount),
		LastReadingAt:  home.LastReadingAt,
		LastIntervalAt: home.lastIntervalAt,
		TenantAccess:   home.TenantAccess.Status,
	}
}

func newSchemeGroupRow(group homes.Group, members []schemeHome) openapi.SchemeGroup {
	row := openapi.SchemeGroup{ID: group.ID, Name: group.Name}
	var sums energy.Sums
	missingCount := 0
	for _, home := range members {
		sums.Add(home.sums)
		missingCount += home.missingCount
		if !home.isActive() {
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
