package ingest

import "voisol/internal/openapi"

const (
	minToleranceWh   = 10
	tolerancePercent = 2
)

// readingColumns is in the order of reading.appendValues.
var readingColumns = []string{
	"production_wh", "direct_self_wh", "battery_charge_wh", "battery_discharge_wh",
	"export_wh", "import_wh", "import_includes_share", "soc_pct",
}

type reading struct {
	intervalKey

	productionWh        int64
	directSelfWh        int64
	batteryChargeWh     int64
	batteryDischargeWh  int64
	exportWh            int64
	importWh            int64
	importIncludesShare bool
	socPct              *float64
}

func (r *reading) appendValues(values []any) []any {
	return append(values,
		r.productionWh, r.directSelfWh, r.batteryChargeWh, r.batteryDischargeWh,
		r.exportWh, r.importWh, r.importIncludesShare, r.socPct,
	)
}

func (v *validator) parseReading(record *Record) (*reading, *violation) {
	home, key, failure := v.parseIntervalKey(record)
	if failure != nil {
		return nil, failure
	}
	numbers := numberReader{record: record, limit: maxIntervalWh}
	row := &reading{intervalKey: key, productionWh: numbers.readInteger(FieldProductionWh, 0)}
	if home.HasStorage || numbers.hasValue(FieldBatteryChargeWh) {
		row.batteryChargeWh = numbers.readInteger(FieldBatteryChargeWh, 0)
	}
	if home.HasStorage || numbers.hasValue(FieldBatteryDischargeWh) {
		row.batteryDischargeWh = numbers.readInteger(FieldBatteryDischargeWh, 0)
	}
	row.exportWh = numbers.readInteger(FieldExportWh, 0)
	row.directSelfWh = max(0, row.productionWh-row.batteryChargeWh-row.exportWh)
	if numbers.hasValue(FieldDirectSelfWh) {
		row.directSelfWh = numbers.readInteger(FieldDirectSelfWh, 0)
	}
	row.importWh, row.importIncludesShare = readImport(&numbers)
	row.socPct = numbers.readSocPct()
	if failure := numbers.getViolation(); failure != nil {
		return nil, failure
	}
	return row, row.checkBalance()
}

func readImport(numbers *numberReader) (importWh int64, includesShare bool) {
	hasGridImport, hasMeterImport := numbers.hasValue(FieldGridImportWh), numbers.hasValue(FieldMeterImportWh)
	switch {
	case hasGridImport && hasMeterImport:
		numbers.reject(FieldMeterImportWh, "must not be sent with gridImportWh")
	case hasGridImport:
		return numbers.readInteger(FieldGridImportWh, 0), false
	case hasMeterImport:
		return numbers.readInteger(FieldMeterImportWh, 0), true
	case numbers.record.Values[FieldMeterImportWh] != Value{}:
		numbers.reject(FieldMeterImportWh, "is required unless gridImportWh is sent")
	default:
		numbers.reject(FieldGridImportWh, "is required unless meterImportWh is sent")
	}
	return 0, false
}

func (r *reading) checkBalance() *violation {
	toleranceWh := max(minToleranceWh, r.productionWh*tolerancePercent/100)
	if r.batteryChargeWh > r.productionWh+toleranceWh {
		return newViolation(openapi.RejectionCodeBatteryChargedFromGrid, FieldBatteryChargeWh,
			"exceeds productionWh %d by more than %d Wh", r.productionWh, toleranceWh)
	}
	partsWh := r.directSelfWh + r.batteryChargeWh + r.exportWh
	if partsWh > r.productionWh+toleranceWh || partsWh < r.productionWh-toleranceWh {
		return newViolation(openapi.RejectionCodeEnergyImbalance, FieldProductionWh,
			"differs from directSelfWh + batteryChargeWh + exportWh = %d by more than %d Wh", partsWh, toleranceWh)
	}
	return nil
}
