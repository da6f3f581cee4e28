// Package rollup maintains the daily and monthly sums of each home, and answers
// range queries from the coarsest table that fits each part of the range.
//
// Frequent statements write their parameters as +?. The unary plus hides the bound value from
// the planner; without it, SQLite recompiles the cached statement on every execution.
package rollup

import (
	"database/sql"
	"errors"

	"gorm.io/gorm"

	"voisol/internal/energy"
)

// The three relations have the same columns, so one query serves any of them.
const (
	intervalTable = "interval_flows"
	dailyTable    = "daily_rollups"
	monthlyTable  = "monthly_rollups"
)

const boundsTable = "interval_bounds"

// Both lists are in the order of the rollup tables' columns and of scanSums.
const (
	flowColumns = `reading_count, pending_count,
		direct_self_wh, battery_charge_wh, battery_discharge_wh, grid_import_wh,
		shared_received_wh, shared_given_wh, surplus_wh, pending_export_wh`
	sumColumns = `sum(reading_count), sum(pending_count),
		sum(direct_self_wh), sum(battery_charge_wh), sum(battery_discharge_wh), sum(grid_import_wh),
		sum(shared_received_wh), sum(shared_given_wh), sum(surplus_wh), sum(pending_export_wh)`
)

// scanSums runs a query that selects a key and either list of columns, and passes each row to visit.
func scanSums(query *gorm.DB, visit func(key int64, sums energy.Sums)) error {
	var key int64
	var sums energy.Sums
	destinations := []any{
		&key, &sums.ReadingCount, &sums.PendingCount,
		&sums.DirectSelfWh, &sums.BatteryChargeWh, &sums.BatteryDischargeWh, &sums.GridImportWh,
		&sums.SharedReceivedWh, &sums.SharedGivenWh, &sums.SurplusWh, &sums.PendingExportWh,
	}
	return scanRows(query, destinations, func() { visit(key, sums) })
}

// scanRows scans each row of query into destinations and calls visit.
// It avoids the reflection of GORM's Scan, which costs more than these queries do.
func scanRows(query *gorm.DB, destinations []any, visit func()) (err error) {
	var rows *sql.Rows
	if rows, err = query.Rows(); err != nil {
		return err
	}
	defer func() { err = errors.Join(err, rows.Close()) }()
	for rows.Next() {
		if err := rows.Scan(destinations...); err != nil {
			return err
		}
		visit()
	}
	return rows.Err()
}
