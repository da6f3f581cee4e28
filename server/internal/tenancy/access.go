package tenancy

import (
	"time"

	"gorm.io/gorm"

	"voisol/internal/openapi"
)

const accessQuery = `
	SELECT homes.key AS home_key, users.email AS tenant_email, active.history_from AS tenant_history_from,
	       (SELECT max(ended_at) FROM tenancies WHERE home_key = homes.key) AS last_ended_at,
	       last.email AS invitation_email, last.history_from AS invitation_history_from, last.status AS invitation_status,
	       last.created_at AS invitation_created_at, last.expires_at AS invitation_expires_at
	FROM homes
	LEFT JOIN tenancies AS active ON active.home_key = homes.key AND active.ended_at IS NULL
	LEFT JOIN users ON users.id = active.user_id
	LEFT JOIN invitations AS last ON last.key = (SELECT max(key) FROM invitations WHERE home_key = homes.key)`

type accessRow struct {
	HomeKey           int64
	TenantEmail       *string
	TenantHistoryFrom *string
	LastEndedAt       *int64
	Invitation        invitation `gorm:"embedded;embeddedPrefix:invitation_"`
}

// ListAccess returns the tenant access of every home, by home key.
func ListAccess(tx *gorm.DB, now time.Time) (map[int64]openapi.TenantAccess, error) {
	var rows []accessRow
	if err := tx.Raw(accessQuery).Scan(&rows).Error; err != nil {
		return nil, err
	}
	accessByHomeKey := make(map[int64]openapi.TenantAccess, len(rows))
	for _, row := range rows {
		accessByHomeKey[row.HomeKey] = row.toTenantAccess(now)
	}
	return accessByHomeKey, nil
}

// GetAccess returns the tenant access of one home.
func GetAccess(tx *gorm.DB, homeKey int64, now time.Time) (openapi.TenantAccess, error) {
	var row accessRow
	err := tx.Raw(accessQuery+" WHERE homes.key = ?", homeKey).Scan(&row).Error
	return row.toTenantAccess(now), err
}

func (r accessRow) toTenantAccess(now time.Time) openapi.TenantAccess {
	access := openapi.TenantAccess{
		Status:              openapi.TenantAccessStatusNone,
		EarliestHistoryFrom: formatNextDay(r.LastEndedAt),
	}
	if r.TenantEmail != nil {
		access.Status = openapi.TenantAccessStatusActive
		access.Email, access.HistoryFrom = r.TenantEmail, r.TenantHistoryFrom
		return access
	}

	status := r.Invitation.getStatus(now)
	if status == openapi.InvitationStatusPending {
		access.Status = openapi.TenantAccessStatusInvited
	}
	if status == openapi.InvitationStatusPending || status == openapi.InvitationStatusExpired {
		access.Email, access.HistoryFrom = new(r.Invitation.Email), r.Invitation.HistoryFrom
		access.InvitedAt = new(time.Unix(r.Invitation.CreatedAt, 0).UTC())
		access.ExpiresAt = new(time.Unix(r.Invitation.ExpiresAt, 0).UTC())
	}
	return access
}
