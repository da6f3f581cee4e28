package rollup

import (
	"context"
	"database/sql"
	"fmt"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/database"
	"voisol/internal/homes"
)

// Rebuild recomputes every derived row from the intervals, in one transaction per home.
func Rebuild(ctx context.Context, db *database.DB) error {
	var homeKeys []int64
	if err := db.Read(ctx).Model(&homes.Home{}).Pluck("key", &homeKeys).Error; err != nil {
		return fmt.Errorf("list homes: %w", err)
	}
	for _, homeKey := range homeKeys {
		if err := db.Write(ctx, func(tx *gorm.DB) error { return rebuildHome(tx, homeKey) }); err != nil {
			return fmt.Errorf("rebuild rollups of home key %d: %w", homeKey, err)
		}
	}
	return nil
}

func rebuildHome(tx *gorm.DB, homeKey int64) error {
	for _, table := range []string{dailyTable, monthlyTable, boundsTable} {
		if err := tx.Exec("DELETE FROM "+table+" WHERE home_key = ?", homeKey).Error; err != nil {
			return err
		}
	}
	days, err := listDays(tx, homeKey)
	if err != nil {
		return err
	}
	return Refresh(tx, homeKey, days)
}

// listDays returns every day from a home's first interval to its last.
func listDays(tx *gorm.DB, homeKey int64) ([]calendar.Period, error) {
	var first, last sql.NullInt64
	err := tx.Raw(`SELECT
		(SELECT min(start) FROM intervals WHERE home_key = ?),
		(SELECT max(start) FROM intervals WHERE home_key = ?)`, homeKey, homeKey).Row().Scan(&first, &last)
	if err != nil || !first.Valid {
		return nil, err
	}
	var days []calendar.Period
	for day := calendar.DayOf(calendar.FromUnix(first.Int64)); day.Start.Unix() <= last.Int64; day = calendar.DayOf(day.End) {
		days = append(days, day)
	}
	return days, nil
}
