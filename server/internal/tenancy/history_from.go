package tenancy

import (
	"time"

	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/auth"
	"voisol/internal/calendar"
)

// resolveHistoryFrom returns the first date that email may read in the home, or nil for every
// reading. Dates are YYYY-MM-DD, so they compare as strings.
func resolveHistoryFrom(tx *gorm.DB, homeKey int64, email string, requested *string, now time.Time) (*string, error) {
	earliest, err := findEarliestDate(tx, homeKey, email)
	if err != nil {
		return nil, err
	}
	if requested != nil {
		if isBefore(requested, earliest) {
			return nil, apperror.New(apperror.InvalidRequest,
				"historyFrom must be %s or later, the day after the previous tenant's revocation", *earliest).
				WithField("historyFrom", apperror.FieldTooEarly)
		}
		return requested, nil
	}

	previous, err := findPreviousDate(tx, homeKey, email)
	if err != nil {
		return nil, err
	}
	if !isBefore(previous, earliest) {
		return previous, nil
	}
	return new(max(*earliest, calendar.FormatDate(now))), nil
}

// isBefore reports whether date starts before earliest. For both, nil means the first reading.
func isBefore(date, earliest *string) bool {
	return earliest != nil && (date == nil || *date < *earliest)
}

// findEarliestDate returns the day after the home's last tenancy held by another address, or nil.
func findEarliestDate(tx *gorm.DB, homeKey int64, email string) (*string, error) {
	var endedAt *int64
	err := tx.Model(&tenancy{}).Select("max(ended_at)").
		Where("home_key = ? AND email_hash <> ?", homeKey, auth.HashValue(email)).
		Row().Scan(&endedAt)
	return formatNextDay(endedAt), err
}

// findPreviousDate returns the date of the last invitation or tenancy that email had in the home.
// It is nil when that gave access to every reading, and when there was none.
func findPreviousDate(tx *gorm.DB, homeKey int64, email string) (*string, error) {
	var lastInvitation invitation
	result := tx.Order("key DESC").Limit(1).Find(&lastInvitation, "home_key = ? AND email = ?", homeKey, email)
	if result.Error != nil || result.RowsAffected > 0 {
		return lastInvitation.HistoryFrom, result.Error
	}
	var lastTenancy tenancy
	err := tx.Order("key DESC").Limit(1).
		Find(&lastTenancy, "home_key = ? AND email_hash = ?", homeKey, auth.HashValue(email)).Error
	return lastTenancy.HistoryFrom, err
}

func formatNextDay(epochSeconds *int64) *string {
	if epochSeconds == nil {
		return nil
	}
	return new(calendar.FormatDate(calendar.StartOfDay(time.Unix(*epochSeconds, 0)).AddDate(0, 0, 1)))
}
