package api

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"voisol/internal/openapi"
)

func (h *harness) setGroupHomes(groupID string, homeIDs ...string) response {
	h.t.Helper()
	return h.request(http.MethodPut, "/groups/"+groupID+"/homes", h.operatorToken, object{"homeIds": append([]string{}, homeIDs...)})
}

func TestGroupsAreListedByNameWithTheirActiveHomeCount(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	south, north := h.createGroup("South"), h.createGroup("north")
	archived := h.createHome("M2")
	requireStatus(t, http.StatusOK, h.setGroupHomes(south.ID, h.createHome("M1").ID, archived.ID))
	h.archiveHome(archived.ID)

	groups := decodeJSON[[]openapi.Group](t, h.request(http.MethodGet, "/groups", h.operatorToken, nil))

	assert.Equal(t, []openapi.Group{
		{ID: north.ID, Name: "north", CreatedAt: h.clock.Now(), HomeCount: 0},
		{ID: south.ID, Name: "South", CreatedAt: h.clock.Now(), HomeCount: 1},
	}, groups)
}

func TestGroupNameIsUniqueWithoutRegardToCase(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	h.createGroup("Écully")

	result := h.request(http.MethodPost, "/groups", h.operatorToken, object{"name": " écully "})

	requireErrorCode(t, http.StatusConflict, "conflict", result)
	assert.Equal(t, map[string]string{"name": "duplicate"}, result.getFieldErrors())
}

func TestGroupNameIsRequired(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	result := h.request(http.MethodPost, "/groups", h.operatorToken, object{"name": " "})

	assert.Equal(t, map[string]string{"name": "required"}, result.getFieldErrors())
}

func TestRenameMayChangeOnlyTheCase(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	result := h.request(http.MethodPut, "/groups/"+h.createGroup("north").ID, h.operatorToken, object{"name": "North"})

	assert.Equal(t, "North", decodeJSON[openapi.Group](t, result).Name)
}

func TestDeletingAGroupLeavesItsHomesUngrouped(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	group, home := h.createGroup("North"), h.createHome("M1")
	requireStatus(t, http.StatusOK, h.setGroupHomes(group.ID, home.ID))

	requireStatus(t, http.StatusNoContent, h.request(http.MethodDelete, "/groups/"+group.ID, h.operatorToken, nil))

	assert.Nil(t, h.getHome(home.ID).GroupID)
}

func TestAssigningReplacesTheActiveMembers(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	group, first, second := h.createGroup("North"), h.createHome("M1"), h.createHome("M2")
	requireStatus(t, http.StatusOK, h.setGroupHomes(group.ID, first.ID))

	requireStatus(t, http.StatusOK, h.setGroupHomes(group.ID, second.ID))

	assert.Nil(t, h.getHome(first.ID).GroupID)
	assert.Equal(t, &group.ID, h.getHome(second.ID).GroupID)
}

func TestAssigningKeepsArchivedMembers(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	group, home := h.createGroup("North"), h.createHome("M1")
	requireStatus(t, http.StatusOK, h.setGroupHomes(group.ID, home.ID))
	h.archiveHome(home.ID)

	requireStatus(t, http.StatusOK, h.setGroupHomes(group.ID))

	assert.Equal(t, &group.ID, h.getHome(home.ID).GroupID)
}

func TestAssigningAnUnknownHomeChangesNothing(t *testing.T) {
	t.Parallel()
	h := newHarness(t)
	group, home := h.createGroup("North"), h.createHome("M1")
	requireStatus(t, http.StatusOK, h.setGroupHomes(group.ID, home.ID))

	result := h.setGroupHomes(group.ID, "absent")

	assert.Equal(t, map[string]string{"homeIds": "not_found"}, result.getFieldErrors())
	assert.Equal(t, &group.ID, h.getHome(home.ID).GroupID)
}

func TestAssigningWithoutHomeIDsIsRefused(t *testing.T) {
	t.Parallel()
	h := newHarness(t)

	result := h.request(http.MethodPut, "/groups/"+h.createGroup("North").ID+"/homes", h.operatorToken, object{})

	assert.Equal(t, map[string]string{"homeIds": "required"}, result.getFieldErrors())
}
