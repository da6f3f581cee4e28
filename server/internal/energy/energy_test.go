package energy

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

var oneDay = Sums{
	ReadingCount: 96, DirectSelfWh: 4000, BatteryChargeWh: 2000, BatteryDischargeWh: 1500, GridImportWh: 2000,
	SharedReceivedWh: 500, SharedGivenWh: 2500, SurplusWh: 1200, PendingExportWh: 300,
}

func TestExportIsSharedPlusSurplusPlusPending(t *testing.T) {
	assert.Equal(t, int64(4000), oneDay.ToEnergy().ExportWh)
}

func TestProductionIsDirectPlusChargePlusExport(t *testing.T) {
	assert.Equal(t, int64(10_000), oneDay.ToEnergy().ProductionWh)
}

func TestConsumptionIsDirectPlusDischargePlusSharePlusGrid(t *testing.T) {
	assert.Equal(t, int64(8000), oneDay.ToEnergy().ConsumptionWh)
}

func TestSelfConsumptionRateCountsDirectUseAndCharge(t *testing.T) {
	assert.Equal(t, new(0.6), oneDay.ToTotals(0).SelfConsumptionRate)
}

func TestSelfSufficiencyRateCountsEverythingButTheGrid(t *testing.T) {
	assert.Equal(t, new(0.75), oneDay.ToTotals(0).SelfSufficiencyRate)
}

func TestRatesAreNilWithAZeroDenominator(t *testing.T) {
	totals := (&Sums{ReadingCount: 96}).ToTotals(0)

	assert.Nil(t, totals.SelfConsumptionRate)
	assert.Nil(t, totals.SelfSufficiencyRate)
}

func TestEnergyIsNilWithoutAReading(t *testing.T) {
	assert.Nil(t, (&Sums{}).ToEnergy())
}
