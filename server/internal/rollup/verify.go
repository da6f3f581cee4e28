package rollup

import (
	"context"
	"fmt"
	"maps"
	"slices"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/database"
	"voisol/internal/energy"
	"voisol/internal/homes"
)

// Mismatch identifies a derived row that differs from the intervals, is absent or should not exist.
type Mismatch struct {
	MeterID string
	Table   string
	// Date is the first day of the row, and is empty for interval_bounds.
	Date string
}

func (m Mismatch) String() string {
	if m.Date == "" {
		return fmt.Sprintf("%s of meter %q differs from its intervals", m.Table, m.MeterID)
	}
	return fmt.Sprintf("%s of meter %q on %s differs from its intervals", m.Table, m.MeterID, m.Date)
}

// Verify compares every derived row with the intervals. It reads each home in one
// transaction, so it is safe while another process ingests.
func Verify(ctx context.Context, db *database.DB) ([]Mismatch, error) {
	var allHomes []homes.Home
	if err := db.Read(ctx).Order("key").Find(&allHomes).Error; err != nil {
		return nil, fmt.Errorf("list homes: %w", err)
	}
	var mismatches []Mismatch
	for _, home := range allHomes {
		err := db.Read(ctx).Transaction(func(tx *gorm.DB) error {
			found, err := verifyHome(tx, home)
			mismatches = append(mismatches, found...)
			return err
		})
		if err != nil {
			return nil, fmt.Errorf("verify rollups of meter %q: %w", home.MeterID, err)
		}
	}
	return mismatches, nil
}

// sumsByStart maps the epoch second at which a day or month starts to its sums.
type sumsByStart map[int64]energy.Sums

func (s sumsByStart) add(start int64, sums energy.Sums) {
	sums.Add(s[start])
	s[start] = sums
}

func verifyHome(tx *gorm.DB, home homes.Home) ([]Mismatch, error) {
	daily, monthly, err := sumIntervals(tx, home.Key)
	if err != nil {
		return nil, err
	}
	dailyMismatches, err := compareTable(tx, home, dailyTable, daily)
	if err != nil {
		return nil, err
	}
	monthlyMismatches, err := compareTable(tx, home, monthlyTable, monthly)
	if err != nil {
		return nil, err
	}
	boundsMismatches, err := compareBounds(tx, home)
	return slices.Concat(dailyMismatches, monthlyMismatches, boundsMismatches), err
}

func sumIntervals(tx *gorm.DB, homeKey int64) (daily, monthly sumsByStart, err error) {
	days, err := listDays(tx, homeKey)
	if err != nil {
		return nil, nil, err
	}
	daily, monthly = sumsByStart{}, sumsByStart{}
	for _, day := range days {
		err := sumSegments(tx, Scope{HomeKey: homeKey}, []segment{{intervalTable, day}}, ungrouped, func(_ int64, sums energy.Sums) {
			daily.add(day.Start.Unix(), sums)
			monthly.add(calendar.StartOfMonth(day.Start).Unix(), sums)
		})
		if err != nil {
			return nil, nil, err
		}
	}
	return daily, monthly, nil
}

func compareTable(tx *gorm.DB, home homes.Home, table string, expected sumsByStart) ([]Mismatch, error) {
	stored := sumsByStart{}
	query := tx.Raw("SELECT start, "+flowColumns+" FROM "+table+" WHERE home_key = ?", home.Key)
	if err := scanSums(query, stored.add); err != nil {
		return nil, err
	}
	union := maps.Clone(stored)
	maps.Copy(union, expected)

	var mismatches []Mismatch
	for _, start := range slices.Sorted(maps.Keys(union)) {
		if stored[start] != expected[start] {
			date := calendar.FormatDate(calendar.FromUnix(start))
			mismatches = append(mismatches, Mismatch{MeterID: home.MeterID, Table: table, Date: date})
		}
	}
	return mismatches, nil
}

func compareBounds(tx *gorm.DB, home homes.Home) ([]Mismatch, error) {
	var isEqual bool
	err := tx.Raw(`SELECT
		(SELECT `+boundColumns+` FROM intervals WHERE home_key = ?) IS
		(SELECT first_reading_start, last_reading_start, last_allocation_start FROM interval_bounds WHERE home_key = ?)`,
		home.Key, home.Key).Row().Scan(&isEqual)
	if err != nil || isEqual {
		return nil, err
	}
	return []Mismatch{{MeterID: home.MeterID, Table: boundsTable}}, nil
}
