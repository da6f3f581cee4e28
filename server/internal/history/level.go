package history

import (
	"time"

	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/calendar"
	"voisol/internal/openapi"
	"voisol/internal/rollup"
)

const maxIntradayDays = 7

// level defines the buckets of one openapi.HistoryLevel.
type level struct {
	isIntraday bool
	getEnd     func(start time.Time) time.Time
	sum        func(*gorm.DB, rollup.Scope, calendar.Period, rollup.Visitor) error
}

var levels = map[openapi.HistoryLevel]level{
	openapi.HistoryLevelInterval: {
		isIntraday: true,
		getEnd:     func(start time.Time) time.Time { return start.Add(calendar.IntervalLength) },
		sum:        rollup.SumByInterval,
	},
	openapi.HistoryLevelHour: {
		isIntraday: true,
		getEnd:     func(start time.Time) time.Time { return start.Add(time.Hour) },
		sum:        rollup.SumByHour,
	},
	openapi.HistoryLevelDay: {
		getEnd: func(start time.Time) time.Time { return calendar.DayOf(start).End },
		sum:    rollup.SumByDay,
	},
	openapi.HistoryLevelMonth: {
		getEnd: func(start time.Time) time.Time { return calendar.MonthOf(start).End },
		sum:    rollup.SumByMonth,
	},
}

// ValidateLevel returns a coded error unless name is a level that period allows.
func ValidateLevel(name openapi.HistoryLevel, period calendar.Period) error {
	level, found := levels[name]
	if !found {
		return apperror.New(apperror.InvalidRequest, "level %q must be interval, hour, day or month", name).
			WithField("level", apperror.FieldInvalid)
	}
	if dayCount := period.CountDays(); level.isIntraday && dayCount > maxIntradayDays {
		return apperror.New(apperror.RangeTooLong, "level %q allows at most %d days, not %d", name, maxIntradayDays, dayCount)
	}
	return nil
}

// splitPeriod returns the level's buckets. The first and last month may be partial.
func (l level) splitPeriod(period calendar.Period) []calendar.Period {
	var buckets []calendar.Period
	for start := period.Start; start.Before(period.End); {
		bucket := calendar.Period{Start: start, End: l.getEnd(start)}.ClipEnd(period.End)
		buckets = append(buckets, bucket)
		start = bucket.End
	}
	return buckets
}
