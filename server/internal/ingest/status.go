package ingest

import (
	"context"
	"fmt"
	"time"

	"gorm.io/gorm"

	"voisol/internal/database"
	"voisol/internal/openapi"
)

const (
	// maxCountedMeters bounds the rows that one run adds. Further meters are counted under an empty id.
	maxCountedMeters = 2_000

	rejectionWindow       = 24 * time.Hour
	maxRejectionSummaries = 100
)

type rejectionKey struct {
	meterID string
	code    openapi.RejectionCode
}

// rejectionCounts counts the rejected records of one run.
type rejectionCounts map[rejectionKey]int

func (c rejectionCounts) add(v *validator, record *Record, code openapi.RejectionCode) {
	key := rejectionKey{code: code}
	if home, failure := v.findHome(record); failure == nil {
		key.meterID = home.MeterID
	} else if !record.Values[failure.field].isAbsent() {
		key.meterID = truncateText(record.Values[failure.field].Raw)
	}
	if c[key] == 0 && len(c) >= maxCountedMeters {
		key.meterID = ""
	}
	c[key]++
}

// store adds the counts to the current hour and deletes the hours that have left the window.
func (c rejectionCounts) store(ctx context.Context, db *database.DB, now time.Time) error {
	return db.Write(ctx, func(tx *gorm.DB) error {
		for key, count := range c {
			err := tx.Exec(`
				INSERT INTO rejection_counts (hour_start, meter_id, code, record_count, last_at) VALUES (?, ?, ?, ?, ?)
				ON CONFLICT DO UPDATE SET record_count = record_count + excluded.record_count, last_at = excluded.last_at`,
				now.Truncate(time.Hour).Unix(), key.meterID, string(key.code), count, now.Unix()).Error
			if err != nil {
				return fmt.Errorf("count rejections: %w", err)
			}
		}
		return tx.Exec("DELETE FROM rejection_counts WHERE hour_start < ?", now.Add(-rejectionWindow-time.Hour).Unix()).Error
	})
}

// GetStatus returns the latest allocation and the last day's rejections by meter and code.
func (s *Service) GetStatus(ctx context.Context) (openapi.SchemeStatus, error) {
	status := openapi.SchemeStatus{Rejections: []openapi.RejectionSummary{}}
	var latestStart *int64
	if err := s.db.Read(ctx).Raw("SELECT max(last_allocation_start) FROM interval_bounds").Row().Scan(&latestStart); err != nil {
		return status, fmt.Errorf("find latest allocation: %w", err)
	}
	if latestStart != nil {
		status.LatestAllocationAt = new(time.Unix(*latestStart, 0).UTC())
	}

	var rows []struct {
		MeterID           string
		Code              openapi.RejectionCode
		HomeID, HomeLabel *string
		Count, TotalCount int
		LastAt            int64
	}
	err := s.db.Read(ctx).Raw(`
		SELECT rejection_counts.meter_id, code, homes.id AS home_id, homes.label AS home_label,
			sum(record_count) AS count, sum(sum(record_count)) OVER () AS total_count, max(last_at) AS last_at
		FROM rejection_counts LEFT JOIN homes USING (meter_id)
		WHERE last_at > ?
		GROUP BY 1, 2 ORDER BY count DESC, 1, 2 LIMIT ?`,
		s.now().Add(-rejectionWindow).Unix(), maxRejectionSummaries).Scan(&rows).Error
	if err != nil {
		return status, fmt.Errorf("list rejections: %w", err)
	}
	for _, row := range rows {
		status.RejectedCount = row.TotalCount
		status.Rejections = append(status.Rejections, openapi.RejectionSummary{
			MeterID:   row.MeterID,
			HomeID:    row.HomeID,
			HomeLabel: row.HomeLabel,
			Code:      row.Code,
			Count:     row.Count,
			LastAt:    time.Unix(row.LastAt, 0).UTC(),
		})
	}
	return status, nil
}
