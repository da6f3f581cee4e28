package homeimport_test

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"voisol/internal/apperror"
	"voisol/internal/database"
	"voisol/internal/database/databasetest"
	"voisol/internal/homeimport"
	"voisol/internal/homes"
	"voisol/internal/homes/homestest"
	"voisol/internal/openapi"
)

const header = "label\tgroup\tmeter id\tpeak kWp\tbattery kWh\n"

func importText(t *testing.T, db *database.DB, input openapi.HomeImportInput) (openapi.HomeImport, error) {
	t.Helper()
	now := func() time.Time { return time.Date(2026, 6, 16, 12, 0, 0, 0, time.UTC) }
	return homeimport.NewService(db, now).Import(t.Context(), input)
}

func applyText(t *testing.T, db *database.DB, text string) openapi.HomeImport {
	t.Helper()
	result, err := importText(t, db, openapi.HomeImportInput{Text: text})
	require.NoError(t, err)
	return result
}

// listHomes returns "label|group|meter id|peak|has storage|capacity" for each stored home.
func listHomes(t *testing.T, db *database.DB) []string {
	t.Helper()
	var rows []string
	require.NoError(t, db.Reader.Raw(`
		SELECT concat_ws('|', label, ifnull(name, ''), meter_id, peak_kwp, has_storage, battery_capacity_kwh)
		FROM homes LEFT JOIN home_groups ON home_groups.id = group_id ORDER BY key`).Scan(&rows).Error)
	return rows
}

func TestEachNotationCreatesTheSameHome(t *testing.T) {
	for name, text := range map[string]string{
		"English":    header + "Allée 1\tNord\t007\t2.925\t5\n",
		"French":     "Logement\tGroupe\tN° de compteur\tPuissance crête (kWc)\tCapacité batterie (kWh)\nAllée 1\tNord\t007\t2,925\t5,0\n",
		"units":      "Libellé;Groupe;PRM;Puissance;Batterie\nAllée 1;Nord;'007;2,925 kWc;5 kWh\n",
		"yes or no":  "Nom;Logement;Groupe;Compteur;kWc;Stockage;Batterie en kWh\nX;Allée 1;Nord;007;2,925;Oui;5\n",
		"API fields": "label,groupName,meterId,peakKWp,batteryCapacityKWh\nAllée 1,Nord,007,2.925,5\n",
	} {
		t.Run(name, func(t *testing.T) {
			db := databasetest.Open(t)

			applyText(t, db, text)

			assert.Equal(t, []string{"Allée 1|Nord|007|2.925|1|5.0"}, listHomes(t, db))
		})
	}
}

func TestEmptyOrZeroBatteryMeansNoStorage(t *testing.T) {
	for _, cell := range []string{"", "0", "-", "Non"} {
		db := databasetest.Open(t)

		applyText(t, db, header+"A\t\t007\t3\t"+cell)

		assert.Equal(t, []string{"A||007|3.0|0"}, listHomes(t, db), cell)
	}
}

func TestDryRunPreviewsAndStoresNothing(t *testing.T) {
	db := databasetest.Open(t)

	result, err := importText(t, db, openapi.HomeImportInput{Text: header + "A\tNord\t007\t3\t5\n", DryRun: true})

	require.NoError(t, err)
	assert.Equal(t, openapi.HomeImport{
		NewGroupNames: []string{"Nord"},
		Rows: []openapi.HomeImportRow{{
			Line: 2, Action: "create", Label: "A", GroupName: new("Nord"), MeterID: "007",
			PeakKWp: new(3.0), BatteryCapacityKWh: new(5.0), Errors: []openapi.HomeImportError{},
		}},
	}, result)
	assert.Empty(t, listHomes(t, db))
}

func TestOneBadRowPreventsEveryChange(t *testing.T) {
	db := databasetest.Open(t)

	result := applyText(t, db, header+"A\tNord\t007\t3\t\nB\tNord\t008\tthree\t\n")

	assert.False(t, result.Applied)
	assert.Empty(t, listHomes(t, db))
}

func TestUpdatesHomeWithSameMeterID(t *testing.T) {
	db := databasetest.Open(t)
	applyText(t, db, header+"A\tNord\t007\t3\t5\n")

	result := applyText(t, db, header+"B\tSud\t007\t4\t\n")

	assert.Equal(t, openapi.HomeImportActionUpdate, result.Rows[0].Action)
	assert.Equal(t, []string{"B|Sud|007|4.0|0"}, listHomes(t, db))
}

func TestSecondPasteOfSameTextIsUnchanged(t *testing.T) {
	db := databasetest.Open(t)
	text := header + "A\tNord\t007\t3\t5\n"
	applyText(t, db, text)

	assert.Equal(t, openapi.HomeImportActionUnchanged, applyText(t, db, text).Rows[0].Action)
}

func TestOmittedColumnsKeepGroupAndBattery(t *testing.T) {
	db := databasetest.Open(t)
	applyText(t, db, header+"A\tNord\t007\t3\t5\n")

	applyText(t, db, "label\tmeter id\tpeak kWp\nB\t007\t4\n")

	assert.Equal(t, []string{"B|Nord|007|4.0|1|5.0"}, listHomes(t, db))
}

func TestMatchesGroupsWithoutRegardToCase(t *testing.T) {
	db := databasetest.Open(t)
	homestest.CreateGroup(t, db, "Nord")

	applyText(t, db, header+"A\tNORD\t1\t3\t\nB\tSud\t2\t3\t\nC\tsud\t3\t3\t\n")

	assert.Equal(t, []string{"A|Nord|1|3.0|0", "B|Sud|2|3.0|0", "C|Sud|3|3.0|0"}, listHomes(t, db))
}

func TestRowErrorNamesFieldCodeAndValue(t *testing.T) {
	longName := strings.Repeat("x", 61)
	for row, expected := range map[string]openapi.HomeImportError{
		"\t\t2\t3\t":                  {Field: "label", Code: "required"},
		"B\t\t2\t3\t\tsurplus":        {Field: "label", Code: "misaligned", Value: "B"},
		"B\t" + longName + "\t2\t3\t": {Field: "groupName", Code: "too_long", Value: longName},
		"B\t\t1\t3\t":                 {Field: "meterId", Code: "duplicate", Value: "1"},
		"B\t\t7\t3\t":                 {Field: "meterId", Code: "missing_zeros", Value: "7"},
		"B\t\t1,23E+13\t3\t":          {Field: "meterId", Code: "rounded", Value: "1,23E+13"},
		"B\t\t2\t\t":                  {Field: "peakKWp", Code: "required"},
		"B\t\t2\t3000\t":              {Field: "peakKWp", Code: "out_of_range", Value: "3000"},
		"B\t\t2\t3\tpeut-être":        {Field: "batteryCapacityKWh", Code: "invalid", Value: "peut-être"},
	} {
		t.Run(expected.Field+" "+expected.Code, func(t *testing.T) {
			db := databasetest.Open(t)
			homestest.CreateHome(t, db, homes.Home{MeterID: "007"})

			result := applyText(t, db, header+"A\t\t1\t3\t\n"+row)

			assert.Equal(t, []openapi.HomeImportError{expected}, result.Rows[1].Errors)
		})
	}
}

func TestRefusesStorageColumnsThatDisagree(t *testing.T) {
	result := applyText(t, databasetest.Open(t), "label;meter;kWp;storage;battery kWh\nA;1;3;no;5\n")

	assert.Equal(t, []openapi.HomeImportError{{Field: "batteryCapacityKWh", Code: "invalid", Value: "no 5"}}, result.Rows[0].Errors)
}

func TestNamesMissingColumn(t *testing.T) {
	_, err := importText(t, databasetest.Open(t), openapi.HomeImportInput{Text: "label\tpeak kWp\nA\t3\n"})

	require.Error(t, err)
	assert.Equal(t, apperror.FieldErrors{"meterId": "missing_column"}, apperror.From(err).Fields)
}

func TestNamesEveryMissingColumn(t *testing.T) {
	_, err := importText(t, databasetest.Open(t), openapi.HomeImportInput{Text: "label\tgroup\nA\tNorth\n"})

	require.Error(t, err)
	expected := apperror.FieldErrors{"meterId": "missing_column", "peakKWp": "missing_column"}
	assert.Equal(t, expected, apperror.From(err).Fields)
}

func TestRefusesMoreThan2000Rows(t *testing.T) {
	_, err := importText(t, databasetest.Open(t), openapi.HomeImportInput{Text: header + strings.Repeat("A\t\t1\t3\t\n", 2001)})

	assert.True(t, apperror.HasCode(err, apperror.TooLarge), err)
}
