package ingest

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"voisol/internal/homes"
	"voisol/internal/openapi"
)

const (
	maxSnapshotLead = 5 * time.Minute
	// An inverter on standby reports a slightly negative power.
	minPvW = -200
	// maxPowerW is the mean power of an interval with maxIntervalWh.
	maxPowerW = 4 * maxIntervalWh

	upsertSnapshotStatement = `
		INSERT INTO snapshots (home_key, at_ms, pv_w, load_w, soc_pct) VALUES (?, ?, ?, ?, ?)
		ON CONFLICT DO UPDATE
		SET (at_ms, pv_w, load_w, soc_pct) = (excluded.at_ms, excluded.pv_w, excluded.load_w, excluded.soc_pct)
		WHERE excluded.at_ms >= at_ms`
)

// snapshot is a row of the snapshots table.
type snapshot struct {
	HomeKey int64
	AtMs    int64
	PvW     int
	LoadW   int
	SocPct  *float64

	homeID string
}

func (s *snapshot) toLiveSnapshot() openapi.LiveSnapshot {
	return openapi.LiveSnapshot{
		HomeID: s.homeID,
		At:     time.UnixMilli(s.AtMs).UTC(),
		PvW:    s.PvW,
		LoadW:  s.LoadW,
		SocPct: s.SocPct,
	}
}

// GetSnapshot returns the newest snapshot of home, or nil when it has none.
func (s *Service) GetSnapshot(ctx context.Context, home homes.Home) (*openapi.LiveSnapshot, error) {
	var row snapshot
	result := s.db.Read(ctx).Limit(1).Find(&row, "home_key = ?", home.Key)
	if result.Error != nil || result.RowsAffected == 0 {
		return nil, result.Error
	}
	row.homeID = home.ID
	return new(row.toLiveSnapshot()), nil
}

func (v *validator) parseSnapshot(record *Record) (*snapshot, *violation) {
	home, at, failure := v.parseHomeAndTime(record, FieldAt, maxSnapshotLead)
	if failure != nil {
		return nil, failure
	}
	numbers := numberReader{record: record, limit: maxPowerW}
	row := &snapshot{
		HomeKey: home.Key,
		AtMs:    at.UnixMilli(),
		PvW:     int(max(0, numbers.readInteger(FieldPvW, minPvW))),
		LoadW:   int(numbers.readInteger(FieldLoadW, 0)),
		SocPct:  numbers.readSocPct(),
		homeID:  home.ID,
	}
	return row, numbers.getViolation()
}

func (s *Service) storeSnapshots(ctx context.Context, rows []*snapshot) error {
	newestByHome := map[int64]*snapshot{}
	for _, row := range rows {
		if newest := newestByHome[row.HomeKey]; newest == nil || row.AtMs >= newest.AtMs {
			newestByHome[row.HomeKey] = row
		}
	}
	var stored []*snapshot
	err := s.db.Write(context.WithoutCancel(ctx), func(tx *gorm.DB) error {
		for _, row := range newestByHome {
			result := tx.Exec(upsertSnapshotStatement, row.HomeKey, row.AtMs, row.PvW, row.LoadW, row.SocPct)
			if result.Error != nil {
				return fmt.Errorf("upsert snapshot: %w", result.Error)
			}
			if result.RowsAffected > 0 {
				stored = append(stored, row)
			}
		}
		return nil
	})
	if err != nil || s.publish == nil {
		return err
	}
	for _, row := range stored {
		s.publish(row.toLiveSnapshot())
	}
	return nil
}
