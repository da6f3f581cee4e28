package tenancy

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/auth"
	"voisol/internal/calendar"
	"voisol/internal/openapi"
)

const invitationLifetime = 7 * 24 * time.Hour

type invitation struct {
	Key         int64 `gorm:"primaryKey"`
	ID          string
	HomeKey     int64
	Email       string
	Locale      openapi.Locale
	HistoryFrom *string
	TokenHash   string
	Status      openapi.InvitationStatus
	ExpiresAt   int64
	CreatedAt   int64 `gorm:"autoCreateTime:false"`
}

// getStatus treats a pending invitation as expired on time, whether or not PurgeExpired has run.
func (i invitation) getStatus(now time.Time) openapi.InvitationStatus {
	if i.Status == openapi.InvitationStatusPending && now.Unix() >= i.ExpiresAt {
		return openapi.InvitationStatusExpired
	}
	return i.Status
}

// CreateInvitation mails an invitation and revokes the home's previous one. The mail is sent
// before anything is stored, so an SMTP failure changes nothing and never holds the write lock.
func (s *Service) CreateInvitation(ctx context.Context, homeID string, input openapi.InvitationInput) (openapi.Invitation, error) {
	draft, err := parseInvitationInput(input)
	if err != nil {
		return openapi.Invitation{}, err
	}
	target, _, err := s.prepareInvitation(s.db.Read(ctx), homeID, draft)
	if err != nil {
		return openapi.Invitation{}, err
	}

	// Once the mail may be on its way, its link must be stored even if the caller disconnects.
	ctx = context.WithoutCancel(ctx)
	token := auth.NewLinkToken()
	if err := s.mailer.SendInvitation(ctx, draft.Email, draft.Locale, target.Label, token); err != nil {
		return openapi.Invitation{}, err
	}

	var created invitation
	err = s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		// The home may have changed during delivery.
		if _, created, err = s.prepareInvitation(tx, homeID, draft); err != nil {
			return err
		}
		if err := revokeInvitations(tx, target.Key); err != nil {
			return err
		}
		created.TokenHash = auth.HashValue(token)
		return tx.Create(&created).Error
	})
	return openapi.Invitation{
		ID:          created.ID,
		HomeID:      homeID,
		Email:       created.Email,
		Status:      created.Status,
		HistoryFrom: created.HistoryFrom,
		ExpiresAt:   time.Unix(created.ExpiresAt, 0).UTC(),
	}, err
}

// PurgeExpired marks expired invitations and deletes those that expired more than auth.LinkRetention ago.
func (s *Service) PurgeExpired(ctx context.Context) error {
	now := s.now()
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		err := tx.Model(&invitation{}).
			Where("status = ? AND expires_at <= ?", openapi.InvitationStatusPending, now.Unix()).
			Update("status", openapi.InvitationStatusExpired).Error
		if err != nil {
			return err
		}
		return tx.Delete(&invitation{}, "expires_at <= ?", now.Add(-auth.LinkRetention).Unix()).Error
	})
}

func parseInvitationInput(input openapi.InvitationInput) (invitation, error) {
	email, err := auth.ParseEmail(input.Email)
	if err != nil {
		return invitation{}, err
	}
	if input.HistoryFrom != nil {
		if _, err := calendar.ParseDate(*input.HistoryFrom); err != nil {
			return invitation{}, apperror.FieldErrors{"historyFrom": apperror.FieldInvalid}.Err()
		}
	}
	draft := invitation{Email: email, Locale: openapi.LocaleFr, HistoryFrom: input.HistoryFrom}
	if input.Locale != nil {
		draft.Locale = *input.Locale
	}
	return draft, auth.ValidateLocale(draft.Locale)
}

// prepareInvitation checks that the home can take draft, and completes every column but TokenHash.
func (s *Service) prepareInvitation(tx *gorm.DB, homeID string, draft invitation) (home, invitation, error) {
	target, err := findHome(tx, homeID)
	if err != nil {
		return home{}, invitation{}, err
	}
	if err := checkEligibility(tx, target, draft.Email); err != nil {
		return home{}, invitation{}, err
	}
	now := s.now()
	draft.ID = uuid.NewString()
	draft.HomeKey = target.Key
	draft.Status = openapi.InvitationStatusPending
	draft.CreatedAt = now.Unix()
	draft.ExpiresAt = now.Add(invitationLifetime).Unix()
	draft.HistoryFrom, err = resolveHistoryFrom(tx, target.Key, draft.Email, draft.HistoryFrom, now)
	return target, draft, err
}

// revokeInvitations includes expired invitations, so the outcome does not depend on PurgeExpired.
func revokeInvitations(tx *gorm.DB, homeKey int64) error {
	revocableStatuses := []openapi.InvitationStatus{openapi.InvitationStatusPending, openapi.InvitationStatusExpired}
	return tx.Model(&invitation{}).
		Where("home_key = ? AND status IN ?", homeKey, revocableStatuses).
		Update("status", openapi.InvitationStatusRevoked).Error
}
