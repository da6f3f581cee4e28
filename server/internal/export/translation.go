package export

import (
	"voisol/internal/openapi"
	"voisol/internal/spreadsheet"
)

// translation holds the notation and the words of one locale.
type translation struct {
	dialect       spreadsheet.Dialect
	homesFileName string
	yes, no       string
	// Each list of headers is in the order of the cells that rows.go builds.
	homeHeaders   []string
	bucketHeaders []string
	totalsHeaders []string
}

var translations = map[openapi.Locale]translation{
	openapi.LocaleEn: {
		dialect:       spreadsheet.English,
		homesFileName: "homes",
		yes:           "yes",
		no:            "no",
		homeHeaders:   []string{"Home", "Group", "Meter id", "Storage", "Archived"},
		bucketHeaders: []string{"Start (Paris time)", "UTC offset (h)"},
		totalsHeaders: []string{
			"Production (kWh)",
			"Consumption (kWh)",
			"Direct self-consumption (kWh)",
			"Indirect self-consumption (kWh)",
			"Grid supply (kWh)",
			"Direct solar (kWh)",
			"Battery charge (kWh)",
			"Battery discharge (kWh)",
			"Export (kWh)",
			"Shared with the scheme (kWh)",
			"Surplus (kWh)",
			"Export pending allocation (kWh)",
			"Self-consumption rate (%)",
			"Self-sufficiency rate (%)",
			"Missing intervals",
			"Intervals pending allocation",
		},
	},
	openapi.LocaleFr: {
		dialect:       spreadsheet.French,
		homesFileName: "logements",
		yes:           "oui",
		no:            "non",
		homeHeaders:   []string{"Logement", "Groupe", "Compteur", "Stockage", "Archivé"},
		bucketHeaders: []string{"Début (heure de Paris)", "Décalage UTC (h)"},
		totalsHeaders: []string{
			"Production (kWh)",
			"Consommation (kWh)",
			"Autoconsommation directe (kWh)",
			"Autoconsommation indirecte (kWh)",
			"Fourniture réseau (kWh)",
			"Solaire direct (kWh)",
			"Charge de la batterie (kWh)",
			"Décharge de la batterie (kWh)",
			"Injection (kWh)",
			"Partagé avec les voisins (kWh)",
			"Surplus (kWh)",
			"Injection en attente de répartition (kWh)",
			"Taux d’autoconsommation (%)",
			"Taux d’autoproduction (%)",
			"Intervalles manquants",
			"Intervalles en attente de répartition",
		},
	},
}
