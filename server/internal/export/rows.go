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

func (v vocabulary) buildHomeRows(schemeHomes []openapi.SchemeHome) [][]string {
	collator := collate.New(language.French, collate.Numeric)
	slices.SortStableFunc(schemeHomes, func(a, b openapi.SchemeHome) int {
		return collator.CompareString(a.Label, b.Label)
	})

	rows := [][]string{slices.Concat(v.homeHeaders, v.totalsHeaders)}
	for _, home := range schemeHomes {
		groupName := ""
		if home.GroupName != nil {
			groupName = *home.GroupName
		}
		cells := []string{
			v.dialect.FormatText(home.Label),
			v.dialect.FormatText(groupName),
			v.dialect.FormatID(home.MeterID),
			v.formatBoolean(home.HasStorage),
			v.formatBoolean(home.Status == openapi.HomeStatusArchived),
		}
		rows = append(rows, slices.Concat(cells, v.formatTotals(home.Totals)))
	}
	return rows
}

// buildHistoryRows omits the buckets that start after now.
func (v vocabulary) buildHistoryRows(buckets []openapi.Bucket, now time.Time) ([][]string, error) {
	rows := [][]string{slices.Concat(v.bucketHeaders, v.totalsHeaders)}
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
		cells := []string{v.dialect.FormatTime(start), strconv.Itoa(offsetSeconds / secondsPerHour)}
		rows = append(rows, slices.Concat(cells, v.formatTotals(openapi.Totals{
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
func (v vocabulary) formatTotals(totals openapi.Totals) []string {
	var energy openapi.Energy
	hasReading := totals.Energy != nil
	if hasReading {
		energy = *totals.Energy
	}
	hasAllocation := totals.PendingIntervalCount < totals.ReadingCount

	return []string{
		v.formatEnergy(energy.ProductionWh, hasReading),
		v.formatEnergy(energy.ConsumptionWh, hasReading),
		v.formatEnergy(energy.DirectSelfWh+energy.BatteryDischargeWh, hasReading),
		v.formatEnergy(energy.SharedReceivedWh, hasAllocation),
		v.formatEnergy(energy.GridImportWh, hasReading),
		v.formatEnergy(energy.DirectSelfWh, hasReading),
		v.formatEnergy(energy.BatteryChargeWh, hasReading),
		v.formatEnergy(energy.BatteryDischargeWh, hasReading),
		v.formatEnergy(energy.ExportWh, hasReading),
		v.formatEnergy(energy.SharedGivenWh, hasAllocation),
		v.formatEnergy(energy.SurplusWh, hasAllocation),
		v.formatEnergy(energy.PendingExportWh, hasReading),
		v.formatRate(totals.SelfConsumptionRate),
		v.formatRate(totals.SelfSufficiencyRate),
		strconv.Itoa(totals.MissingIntervalCount),
		strconv.Itoa(totals.PendingIntervalCount),
	}
}

func (v vocabulary) formatEnergy(energyWh int64, isKnown bool) string {
	if !isKnown {
		return ""
	}
	return v.dialect.FormatNumber(float64(energyWh)/whPerKWh, 3)
}

func (v vocabulary) formatRate(rate *float64) string {
	if rate == nil {
		return ""
	}
	return v.dialect.FormatNumber(*rate*100, 1)
}

func (v vocabulary) formatBoolean(value bool) string {
	if value {
		return v.yes
	}
	return v.no
}
