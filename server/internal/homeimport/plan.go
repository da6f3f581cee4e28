package homeimport

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/homes"
	"voisol/internal/openapi"
)

// plan is the pasted table, matched against the stored homes and groups.
type plan struct {
	table

	homesByMeterID map[string]homes.Home
	// paddedMeterIDs holds, without their leading zeros, the stored meter ids that have some.
	paddedMeterIDs map[string]bool
	groupNamesByID map[string]string
	// groups is keyed by normalized name. A group that the plan creates has no ID until apply.
	groups        map[string]homes.Group
	newGroupNames []string
}

func newPlan(tx *gorm.DB, pasted table) (*plan, error) {
	p := &plan{
		table:          pasted,
		homesByMeterID: map[string]homes.Home{},
		paddedMeterIDs: map[string]bool{},
		groupNamesByID: map[string]string{},
		groups:         map[string]homes.Group{},
		newGroupNames:  []string{},
	}
	if err := p.load(tx); err != nil {
		return nil, err
	}
	pastedMeterIDs := map[string]bool{}
	for _, row := range p.rows {
		p.fillOmittedColumns(row)
		p.validate(row)
		if pastedMeterIDs[row.input.MeterID] {
			row.reject(columnMeterID, apperror.FieldDuplicate)
		}
		pastedMeterIDs[row.input.MeterID] = true
		p.resolveGroup(row)
	}
	return p, nil
}

func (p *plan) load(tx *gorm.DB) error {
	var storedHomes []homes.Home
	if err := tx.Find(&storedHomes).Error; err != nil {
		return fmt.Errorf("list homes: %w", err)
	}
	for _, home := range storedHomes {
		p.homesByMeterID[home.MeterID] = home
		if unpadded := strings.TrimLeft(home.MeterID, "0"); unpadded != home.MeterID {
			p.paddedMeterIDs[unpadded] = true
		}
	}

	var storedGroups []homes.Group
	if err := tx.Find(&storedGroups).Error; err != nil {
		return fmt.Errorf("list groups: %w", err)
	}
	for _, group := range storedGroups {
		p.groups[group.NormalizedName] = group
		p.groupNamesByID[group.ID] = group.Name
	}
	return nil
}

func (p *plan) fillOmittedColumns(row *row) {
	home, exists := p.homesByMeterID[row.input.MeterID]
	if !exists {
		return
	}
	if !p.hasGroup {
		row.groupName = p.getGroupName(home)
	}
	if !p.hasBattery {
		row.input.HasStorage = home.HasStorage
	}
	if row.input.HasStorage && row.input.BatteryCapacityKWh == nil {
		row.input.BatteryCapacityKWh = home.BatteryCapacityKWh
	}
}

func (p *plan) validate(row *row) {
	fields := homes.ValidateInput(row.input)
	if row.groupName != "" {
		fields.CheckText(columnGroup, row.groupName, homes.MaxGroupNameLength)
	}
	for column, code := range fields {
		row.reject(column, code)
	}
	// A spreadsheet that took the meter id for a number would otherwise duplicate the home.
	if _, exists := p.homesByMeterID[row.input.MeterID]; !exists && p.paddedMeterIDs[row.input.MeterID] {
		row.reject(columnMeterID, codeMissingZeros)
	}
}

// resolveGroup gives the row the spelling that its group already has, or plans a new group.
func (p *plan) resolveGroup(row *row) {
	if row.groupName == "" || len(row.errors) > 0 {
		return
	}
	key := homes.NormalizeGroupName(row.groupName)
	if _, exists := p.groups[key]; !exists {
		p.groups[key] = homes.Group{Name: row.groupName}
		p.newGroupNames = append(p.newGroupNames, row.groupName)
	}
	row.groupName = p.groups[key].Name
}

func (p *plan) getGroupName(home homes.Home) string {
	if home.GroupID == nil {
		return ""
	}
	return p.groupNamesByID[*home.GroupID]
}

func (p *plan) getAction(row *row) openapi.HomeImportAction {
	home, exists := p.homesByMeterID[row.input.MeterID]
	switch {
	case len(row.errors) > 0:
		return openapi.HomeImportActionError
	case !exists:
		return openapi.HomeImportActionCreate
	case home.Label == row.input.Label && p.getGroupName(home) == row.groupName &&
		home.PeakKWp == row.input.PeakKWp && home.HasStorage == row.input.HasStorage &&
		isSameCapacity(home.BatteryCapacityKWh, row.input.BatteryCapacityKWh):
		return openapi.HomeImportActionUnchanged
	default:
		return openapi.HomeImportActionUpdate
	}
}

func isSameCapacity(stored, pasted *float64) bool {
	if stored == nil || pasted == nil {
		return stored == pasted
	}
	return *stored == *pasted
}

func (p *plan) isApplicable() bool {
	return len(p.rows) > 0 && !slices.ContainsFunc(p.rows, func(row *row) bool { return len(row.errors) > 0 })
}

func (p *plan) apply(tx *gorm.DB, now time.Time) error {
	for _, name := range p.newGroupNames {
		group, err := homes.InsertGroup(tx, name, now)
		if err != nil {
			return err
		}
		p.groups[group.NormalizedName] = group
	}
	for _, row := range p.rows {
		if row.groupName != "" {
			row.input.GroupID = new(p.groups[homes.NormalizeGroupName(row.groupName)].ID)
		}
		var err error
		if home, exists := p.homesByMeterID[row.input.MeterID]; exists {
			err = homes.UpdateHome(tx, home, row.input)
		} else {
			_, err = homes.InsertHome(tx, row.input, now)
		}
		if err != nil {
			return fmt.Errorf("line %d: %w", row.line, err)
		}
	}
	return nil
}

func (p *plan) toHomeImport() openapi.HomeImport {
	result := openapi.HomeImport{Rows: []openapi.HomeImportRow{}, NewGroupNames: p.newGroupNames}
	for _, row := range p.rows {
		result.Rows = append(result.Rows, row.toHomeImportRow(p.getAction(row)))
	}
	return result
}
