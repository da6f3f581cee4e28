package export

import (
	"fmt"
	"slices"
	"strconv"
	"time"

	"golang.org/x/text/collate"
	"golang.org/x/text/language"

	"voisol/internal/openapi"
)

const (
	whPerKWh       = 1000
	secondsPerHour = 3600
)

func (t translation) buildHomeRows(schemeHomes []openapi.SchemeHome) [][]string {
	collator := collate.New(language.French, collate.Numeric)
	slices.SortStableFunc(schemeHomes, func(a, b openapi.SchemeHome) int {
		return collator.CompareString(a.Label, b.Label)
	})

	rows := [][]string{slices.Concat(t.homeHeaders, t.totalsHeaders)}
	for _, home := range schemeHomes {
		groupName := ""
		if home.GroupName != nil {
			groupName = *home.GroupName
		}
		cells := []string{
			t.dialect.FormatText(home.Label),
			t.dialect.FormatText(groupName),
			t.dialect.FormatID(home.MeterID),
			t.formatBoolean(home.HasStorage),
			t.formatBoolean(home.Status == openapi.HomeStatusArchived),
		}
		rows = append(rows, slices.Concat(cells, t.formatTotals(home.Totals)))
	}
	return rows
}

// buildHistoryRows omits the buckets that start after now.
func (t translation) buildHistoryRows(buckets []openapi.Bucket, now time.Time) ([][]string, error) {
	rows := [][]string{slices.Concat(t.bucketHeaders, t.totalsHeaders)}
	for _, bucket := range buckets {
		start, err := time.Parse(time.RFC3339, bucket.Start)
		if err != nil {
			return nil, fmt.Errorf("parse bucket start: %w", err)
		}
		if start.After(now) {
			break
		}
		// The offset tells the two occurrences of the repeated autumn hour apart.
		_, offsetSeconds := start.Zone()
		cells := []string{t.dialect.FormatTime(start), strconv.Itoa(offsetSeconds / secondsPerHour)}
		rows = append(rows, slices.Concat(cells, t.formatTotals(openapi.Totals{
			Energy:               bucket.Energy,
			SelfConsumptionRate:  bucket.SelfConsumptionRate,
			SelfSufficiencyRate:  bucket.SelfSufficiencyRate,
			ReadingCount:         bucket.ReadingCount,
			MissingIntervalCount: bucket.MissingIntervalCount,
			PendingIntervalCount: bucket.PendingIntervalCount,
		})))
	}
	return rows, nil
}

// formatTotals leaves an unknown amount empty, so that a spreadsheet does not count it as 0.
func (t translation) formatTotals(totals openapi.Totals) []string {
	var energy openapi.Energy
	hasReading := totals.Energy != nil
	if hasReading {
		energy = *totals.Energy
	}
	hasAllocation := totals.PendingIntervalCount < totals.ReadingCount

	return []string{
		t.formatEnergy(energy.ProductionWh, hasReading),
		t.formatEnergy(energy.ConsumptionWh, hasReading),
		t.formatEnergy(energy.DirectSelfWh+energy.BatteryDischargeWh, hasReading),
		t.formatEnergy(energy.SharedReceivedWh, hasAllocation),
		t.formatEnergy(energy.GridImportWh, hasReading),
		t.formatEnergy(energy.DirectSelfWh, hasReading),
		t.formatEnergy(energy.BatteryChargeWh, hasReading),
		t.formatEnergy(energy.BatteryDischargeWh, hasReading),
		t.formatEnergy(energy.ExportWh, hasReading),
		t.formatEnergy(energy.SharedGivenWh, hasAllocation),
		t.formatEnergy(energy.SurplusWh, hasAllocation),
		t.formatEnergy(energy.PendingExportWh, hasReading),
		t.formatRate(totals.SelfConsumptionRate),
		t.formatRate(totals.SelfSufficiencyRate),
		strconv.Itoa(totals.MissingIntervalCount),
		strconv.Itoa(totals.PendingIntervalCount),
	}
}

func (t translation) formatEnergy(energyWh int64, isKnown bool) string {
	if !isKnown {
		return ""
	}
	return t.dialect.FormatNumber(float64(energyWh)/whPerKWh, 3)
}

func (t translation) formatRate(rate *float64) string {
	if rate == nil {
		return ""
	}
	return t.dialect.FormatNumber(*rate*100, 1)
}

func (t translation) formatBoolean(value bool) string {
	if value {
		return t.yes
	}
	return t.no
}
