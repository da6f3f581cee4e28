package ingest

import (
	"fmt"
	"strings"
	"time"

	"gorm.io/gorm"

	"voisol/internal/calendar"
	"voisol/internal/homes"
	"voisol/internal/openapi"
)

const earliestYear = 2015

var earliestTime = time.Date(earliestYear, time.January, 1, 0, 0, 0, 0, calendar.Paris)

// violation is the reason for rejecting a record.
type violation struct {
	code  openapi.RejectionCode
	field Field
	// predicate completes a sentence that starts with the field and its value.
	predicate string
}

func newViolation(code openapi.RejectionCode, field Field, format string, args ...any) *violation {
	return &violation{code: code, field: field, predicate: fmt.Sprintf(format, args...)}
}

// validator applies the rules that all kinds of record share.
type validator struct {
	homesByMeterID map[string]*homes.Home
	homesByID      map[string]*homes.Home
	now            func() time.Time
}

func newValidator(tx *gorm.DB, now func() time.Time) (*validator, error) {
	var allHomes []*homes.Home
	if err := tx.Select("key", "id", "meter_id", "has_storage", "archived_at").Find(&allHomes).Error; err != nil {
		return nil, fmt.Errorf("list homes: %w", err)
	}
	v := &validator{homesByMeterID: map[string]*homes.Home{}, homesByID: map[string]*homes.Home{}, now: now}
	for _, home := range allHomes {
		v.homesByMeterID[home.MeterID] = home
		v.homesByID[home.ID] = home
	}
	return v, nil
}

func (v *validator) findHome(record *Record) (*homes.Home, *violation) {
	field, index := FieldMeterID, v.homesByMeterID
	if record.Values[FieldMeterID].isAbsent() && !record.Values[FieldHomeID].isAbsent() {
		field, index = FieldHomeID, v.homesByID
	}
	value := &record.Values[field]
	home := index[strings.TrimSpace(value.Text)]
	switch homeID := strings.TrimSpace(record.Values[FieldHomeID].Text); {
	case value.isAbsent():
		return nil, newViolation(openapi.RejectionCodeUnknownMeter, field, "is required unless homeId is sent")
	case value.Problem != "":
		return nil, newViolation(openapi.RejectionCodeUnknownMeter, field, "%s", value.Problem)
	case home == nil:
		return nil, newViolation(openapi.RejectionCodeUnknownMeter, field, "belongs to no home")
	case homeID != "" && homeID != home.ID:
		return nil, newViolation(openapi.RejectionCodeUnknownMeter, FieldHomeID, "is not the home of meterId %q", home.MeterID)
	}
	return home, nil
}

// parseHomeAndTime returns the record's home and the time in field, which may be at most maxLead in the future.
func (v *validator) parseHomeAndTime(record *Record, field Field, maxLead time.Duration) (*homes.Home, time.Time, *violation) {
	home, failure := v.findHome(record)
	if failure != nil {
		return nil, time.Time{}, failure
	}
	value := &record.Values[field]
	instant, err := time.Parse(time.RFC3339, value.Text)
	switch {
	case value.isAbsent():
		failure = newViolation(openapi.RejectionCodeInvalidStart, field, "is required")
	case value.Problem != "":
		failure = newViolation(openapi.RejectionCodeInvalidStart, field, "%s", value.Problem)
	case err != nil:
		failure = newViolation(openapi.RejectionCodeInvalidStart, field, "is not an RFC 3339 time with an offset")
	case home.ArchivedAt != nil && instant.Unix() > *home.ArchivedAt:
		archivedAt := calendar.FromUnix(*home.ArchivedAt).Format(time.RFC3339)
		failure = newViolation(openapi.RejectionCodeArchivedHome, field, "is after the home was archived at %s", archivedAt)
	case instant.Before(earliestTime):
		failure = newViolation(openapi.RejectionCodeInvalidStart, field, "is before %d", earliestYear)
	case instant.After(v.now().Add(maxLead)):
		failure = newViolation(openapi.RejectionCodeInvalidStart, field, "is more than %.0f minutes in the future", maxLead.Minutes())
	}
	return home, instant, failure
}
