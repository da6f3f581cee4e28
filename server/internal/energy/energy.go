// Package energy derives totals and rates from summed energy flows.
package energy

import "voisol/internal/openapi"

// Sums holds the independent flows of any number of intervals, in watt-hours.
// Every other figure is derived from these, so the energy identities hold by construction.
type Sums struct {
	ReadingCount int
	// PendingCount is the number of readings without an allocation.
	PendingCount int

	DirectSelfWh       int64
	BatteryChargeWh    int64
	BatteryDischargeWh int64
	GridImportWh       int64
	SharedReceivedWh   int64
	SharedGivenWh      int64
	SurplusWh          int64
	PendingExportWh    int64
}

// Add adds other to s.
func (s *Sums) Add(other Sums) {
	s.ReadingCount += other.ReadingCount
	s.PendingCount += other.PendingCount
	s.DirectSelfWh += other.DirectSelfWh
	s.BatteryChargeWh += other.BatteryChargeWh
	s.BatteryDischargeWh += other.BatteryDischargeWh
	s.GridImportWh += other.GridImportWh
	s.SharedReceivedWh += other.SharedReceivedWh
	s.SharedGivenWh += other.SharedGivenWh
	s.SurplusWh += other.SurplusWh
	s.PendingExportWh += other.PendingExportWh
}

// Subtract removes other, which must be a part of s.
func (s *Sums) Subtract(other Sums) {
	s.ReadingCount -= other.ReadingCount
	s.PendingCount -= other.PendingCount
	s.DirectSelfWh -= other.DirectSelfWh
	s.BatteryChargeWh -= other.BatteryChargeWh
	s.BatteryDischargeWh -= other.BatteryDischargeWh
	s.GridImportWh -= other.GridImportWh
	s.SharedReceivedWh -= other.SharedReceivedWh
	s.SharedGivenWh -= other.SharedGivenWh
	s.SurplusWh -= other.SurplusWh
	s.PendingExportWh -= other.PendingExportWh
}

// ExportWh is the energy that left the home.
func (s *Sums) ExportWh() int64 {
	return s.SharedGivenWh + s.SurplusWh + s.PendingExportWh
}

// ProductionWh is the sum of production's parts.
func (s *Sums) ProductionWh() int64 {
	return s.DirectSelfWh + s.BatteryChargeWh + s.ExportWh()
}

// ConsumptionWh is the sum of consumption's parts.
func (s *Sums) ConsumptionWh() int64 {
	return s.DirectSelfWh + s.BatteryDischargeWh + s.SharedReceivedWh + s.GridImportWh
}

// ToEnergy returns the API form of the flows, or nil when there is no reading.
func (s *Sums) ToEnergy() *openapi.Energy {
	if s.ReadingCount == 0 {
		return nil
	}
	return &openapi.Energy{
		ProductionWh:       s.ProductionWh(),
		ConsumptionWh:      s.ConsumptionWh(),
		DirectSelfWh:       s.DirectSelfWh,
		BatteryChargeWh:    s.BatteryChargeWh,
		BatteryDischargeWh: s.BatteryDischargeWh,
		GridImportWh:       s.GridImportWh,
		ExportWh:           s.ExportWh(),
		SharedReceivedWh:   s.SharedReceivedWh,
		SharedGivenWh:      s.SharedGivenWh,
		SurplusWh:          s.SurplusWh,
		PendingExportWh:    s.PendingExportWh,
	}
}

// ToTotals returns the API form of the flows, their rates and their interval counts.
func (s *Sums) ToTotals(missingIntervalCount int) openapi.Totals {
	return openapi.Totals{
		Energy:               s.ToEnergy(),
		SelfConsumptionRate:  computeRate(s.DirectSelfWh+s.BatteryChargeWh, s.ProductionWh()),
		SelfSufficiencyRate:  computeRate(s.DirectSelfWh+s.BatteryDischargeWh+s.SharedReceivedWh, s.ConsumptionWh()),
		ReadingCount:         s.ReadingCount,
		MissingIntervalCount: missingIntervalCount,
		PendingIntervalCount: s.PendingCount,
	}
}

func computeRate(numeratorWh, denominatorWh int64) *float64 {
	if denominatorWh == 0 {
		return nil
	}
	return new(float64(numeratorWh) / float64(denominatorWh))
}
