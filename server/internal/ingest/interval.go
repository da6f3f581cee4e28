package ingest

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"strings"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/database"
	"voisol/internal/homes"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

const (
	maxIntervalWh = 25_000

	// A small transaction keeps snapshots and other writes from waiting behind an import.
	recordsPerTransaction = 2_000
	recordsPerStatement   = 100
)

// intervalKey is the primary key of the intervals table.
type intervalKey struct {
	homeKey int64
	start   int64
}

func (k intervalKey) getKey() intervalKey { return k }

// intervalRow is a validated reading or allocation.
type intervalRow interface {
	getKey() intervalKey
	// appendValues appends the values of the row's non-key columns.
	appendValues(values []any) []any
}

func (v *validator) parseIntervalKey(record *Record) (*homes.Home, intervalKey, *violation) {
	home, start, failure := v.parseHomeAndTime(record, FieldStart, calendar.IntervalLength)
	if failure != nil {
		return nil, intervalKey{}, failure
	}
	if !start.Equal(calendar.StartOfInterval(start)) {
		return nil, intervalKey{}, newViolation(openapi.RejectionCodeInvalidStart, FieldStart, "is not on a quarter-hour")
	}
	return home, intervalKey{homeKey: home.Key, start: start.Unix()}, nil
}

// storeIntervals upserts rows into the given columns and refreshes the rollups that they touch.
func storeIntervals[Row intervalRow](ctx context.Context, db *database.DB, columns []string, rows []Row) error {
	// Key order gives each transaction few pages and rollups to rewrite, whatever the order
	// of delivery. The sort is stable, so the later of two records for one interval wins.
	slices.SortStableFunc(rows, func(a, b Row) int {
		keyA, keyB := a.getKey(), b.getKey()
		return cmp.Or(cmp.Compare(keyA.homeKey, keyB.homeKey), cmp.Compare(keyA.start, keyB.start))
	})
	for chunk := range slices.Chunk(rows, recordsPerTransaction) {
		if err := ctx.Err(); err != nil {
			return err
		}
		// The driver starts a goroutine for each cancellable statement, so cancellation waits for the commit.
		err := db.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
			if err := upsertIntervals(tx, columns, chunk); err != nil {
				return err
			}
			return refreshRollups(tx, chunk)
		})
		if err != nil {
			return err
		}
	}
	return nil
}

func upsertIntervals[Row intervalRow](tx *gorm.DB, columns []string, rows []Row) error {
	var values []any
	for chunk := range slices.Chunk(rows, recordsPerStatement) {
		values = values[:0]
		for _, row := range chunk {
			key := row.getKey()
			values = row.appendValues(append(values, key.homeKey, key.start))
		}
		// GORM's statement builder would take longer than the insert.
		_, err := tx.Statement.ConnPool.ExecContext(tx.Statement.Context, buildUpsert(columns, len(chunk)), values...)
		if err != nil {
			return fmt.Errorf("upsert intervals: %w", err)
		}
	}
	return nil
}

func buildUpsert(columns []string, rowCount int) string {
	names := strings.Join(columns, ", ")
	placeholders := "(?, ?" + strings.Repeat(", ?", len(columns)) + ")"
	return "INSERT INTO intervals (home_key, start, " + names + ") VALUES " +
		placeholders + strings.Repeat(", "+placeholders, rowCount-1) +
		" ON CONFLICT DO UPDATE SET (" + names + ") = (excluded." + strings.Join(columns, ", excluded.") + ")"
}

// refreshRollups expects rows in key order.
func refreshRollups[Row intervalRow](tx *gorm.DB, rows []Row) error {
	var changes []calendar.Period
	var day calendar.Period
	for index, row := range rows {
		key := row.getKey()
		start := calendar.FromUnix(key.start)
		if len(changes) == 0 || !day.Contains(start) {
			day = calendar.DayOf(start)
			changes = append(changes, calendar.Period{Start: start})
		}
		changes[len(changes)-1].End = start.Add(calendar.IntervalLength)
		if index+1 < len(rows) && rows[index+1].getKey().homeKey == key.homeKey {
			continue
		}
		if err := rollup.Refresh(tx, key.homeKey, changes); err != nil {
			return err
		}
		changes = changes[:0]
	}
	return nil
}
