// Package homestest inserts homes and groups for tests.
package homestest

import (
	"cmp"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"voisol/internal/database"
	"voisol/internal/homes"
)

// CreateHome inserts home. An empty ID, MeterID, Label or PeakKWp (3 kWp) gets a default.
func CreateHome(tb testing.TB, db *database.DB, home homes.Home) homes.Home {
	tb.Helper()
	home.ID = cmp.Or(home.ID, uuid.NewString())
	home.MeterID = cmp.Or(home.MeterID, home.ID)
	home.Label = cmp.Or(home.Label, "Home "+home.MeterID)
	home.PeakKWp = cmp.Or(home.PeakKWp, 3)
	require.NoError(tb, db.Writer.Create(&home).Error)
	return home
}

// CreateGroup inserts a group with the given name.
func CreateGroup(tb testing.TB, db *database.DB, name string) homes.Group {
	tb.Helper()
	group := homes.Group{ID: uuid.NewString(), Name: name, NormalizedName: homes.NormalizeGroupName(name)}
	require.NoError(tb, db.Writer.Create(&group).Error)
	return group
}
