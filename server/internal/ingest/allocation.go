package ingest

// allocationColumns is in the order of allocation.appendValues.
var allocationColumns = []string{"allocated_received_wh", "allocated_given_wh"}

type allocation struct {
	intervalKey

	sharedReceivedWh int64
	sharedGivenWh    int64
}

func (a *allocation) appendValues(values []any) []any {
	return append(values, a.sharedReceivedWh, a.sharedGivenWh)
}

func (v *validator) parseAllocation(record *Record) (*allocation, *violation) {
	_, key, failure := v.parseIntervalKey(record)
	if failure != nil {
		return nil, failure
	}
	numbers := numberReader{record: record, limit: maxIntervalWh}
	row := &allocation{
		intervalKey:      key,
		sharedReceivedWh: numbers.readInteger(FieldSharedReceivedWh, 0),
		sharedGivenWh:    numbers.readInteger(FieldSharedGivenWh, 0),
	}
	// Surplus is derived from the reading's export, so surplusWh is validated but not stored.
	if numbers.hasValue(FieldSurplusWh) {
		numbers.readInteger(FieldSurplusWh, 0)
	}
	return row, numbers.getViolation()
}
