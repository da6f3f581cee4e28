package homeimport

import (
	"slices"

	"voisol/internal/spreadsheet"
)

// The columns are named as the fields of openapi.HomeImportRow.
const (
	columnLabel   = "label"
	columnGroup   = "groupName"
	columnMeterID = "meterId"
	columnPeak    = "peakKWp"
	columnBattery = "batteryCapacityKWh"
	columnStorage = "hasStorage"
)

var (
	peakUnits    = []string{"kWp", "kWc", "kW"}
	batteryUnits = []string{"kWh"}

	peakNames = []string{
		"peak", "peak power", "panel peak", "panel peak power", "PV peak", "panels", "PV", "power",
		"puissance crête", "puissance installée", "puissance PV", "puissance des panneaux", "puissance", "panneaux",
	}
	capacityNames = []string{
		"battery capacity", "storage capacity", "capacity",
		"capacité de la batterie", "capacité batterie", "capacité de stockage", "capacité",
	}
	// Under one of storageNames and no unit, a cell is a capacity, or yes or no.
	storageNames = []string{"battery", "batterie", "storage", "stockage", "has battery", "avec batterie", "avec stockage"}

	yesWords = []string{"yes", "oui", "true", "vrai", "x"}
	noWords  = []string{"no", "non", "false", "faux", "aucune", "aucun", "sans"}
)

var schema = spreadsheet.Schema{
	Columns: map[string][]string{
		columnLabel: {
			"libellé", "home label", "libellé du logement", "home name", "nom du logement", "home", "logement",
			"house", "maison", "étiquette", "address", "adresse", "name", "nom",
		},
		columnGroup: {"group", "groupe", "nom du groupe"},
		columnMeterID: {
			"meter", "meter number", "meter no", "compteur", "identifiant du compteur", "identifiant compteur",
			"id compteur", "id du compteur", "numéro de compteur", "numéro du compteur", "numéro compteur",
			"n° de compteur", "n° du compteur", "n° compteur", "no compteur", "no de compteur", "compteur id",
			"PRM", "n° PRM", "PDL", "n° PDL", "point de livraison",
		},
		columnPeak:    slices.Concat(appendUnits(peakNames, peakUnits), peakUnits, peakNames),
		columnBattery: slices.Concat(appendUnits(slices.Concat(capacityNames, storageNames), batteryUnits), capacityNames),
		columnStorage: storageNames,
	},
	Required: [][]string{{columnLabel}, {columnMeterID}, {columnPeak}},
	Units:    slices.Concat(peakUnits, batteryUnits),
}

// appendUnits returns headers such as "puissance kWc" and "puissance en kWc".
func appendUnits(names, units []string) []string {
	var headers []string
	for _, name := range names {
		for _, unit := range units {
			headers = append(headers, name+" "+unit, name+" en "+unit, name+" in "+unit)
		}
	}
	return headers
}
