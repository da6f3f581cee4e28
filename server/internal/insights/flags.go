package insights

import (
	"time"

	"voisol/internal/openapi"
)

const (
	noDataAge           = 24 * time.Hour
	missingIntervalsAge = 48 * time.Hour
)

// setPeerRates gives each active home the median self-consumption rate of the active homes
// with the same storage flag, when enough of them have a rate.
func setPeerRates(rows []openapi.SchemeHome) {
	ratesByStorage := map[bool][]float64{}
	for _, row := range rows {
		if rate := row.Totals.SelfConsumptionRate; rate != nil && row.Status == openapi.HomeStatusActive {
			ratesByStorage[row.HasStorage] = append(ratesByStorage[row.HasStorage], *rate)
		}
	}
	medianByStorage := map[bool]*float64{}
	for hasStorage, rates := range ratesByStorage {
		if len(rates) >= minPeerCount {
			medianByStorage[hasStorage] = new(computeMedian(rates))
		}
	}
	for index := range rows {
		if row := &rows[index]; row.Status == openapi.HomeStatusActive {
			row.PeerSelfConsumptionRate = medianByStorage[row.HasStorage]
		}
	}
}

// listFlags derives a home's flags from the figures in its row, so that the row explains each flag.
func listFlags(row *openapi.SchemeHome, now time.Time) []openapi.HomeFlag {
	flags := []openapi.HomeFlag{}
	if row.Status == openapi.HomeStatusArchived {
		return flags
	}
	if isAbsentOrBefore(row.LastReadingAt, now.Add(-noDataAge)) {
		flags = append(flags, openapi.HomeFlagNoData)
	} else if isAbsentOrBefore(row.LastIntervalAt, now.Add(-missingIntervalsAge)) {
		flags = append(flags, openapi.HomeFlagMissingIntervals)
	}
	if row.YieldRatio != nil && *row.YieldRatio < lowFractionOfPeerMedian {
		flags = append(flags, openapi.HomeFlagLowYield)
	}
	rate, peerRate := row.Totals.SelfConsumptionRate, row.PeerSelfConsumptionRate
	if rate != nil && peerRate != nil && *rate < lowFractionOfPeerMedian**peerRate {
		flags = append(flags, openapi.HomeFlagLowSelfConsumption)
	}
	return flags
}

func isAbsentOrBefore(instant *time.Time, limit time.Time) bool {
	return instant == nil || instant.Before(limit)
}
