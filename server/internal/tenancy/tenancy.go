// Package tenancy links tenants to homes through invitations, and ends those links.
package tenancy

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/auth"
	"voisol/internal/database"
	"voisol/internal/mail"
	"voisol/internal/openapi"
)

// tenancy is the link of one tenant to one home. It is active while EndedAt is nil.
type tenancy struct {
	Key         int64 `gorm:"primaryKey"`
	HomeKey     int64
	UserID      *string
	EmailHash   string
	HistoryFrom *string
	StartedAt   int64
	EndedAt     *int64
}

// home holds the columns of the homes table that invitations depend on.
type home struct {
	Key        int64 `gorm:"primaryKey"`
	ID         string
	Label      string
	ArchivedAt *int64
}

// Options holds what a Service depends on.
type Options struct {
	DB        *database.DB
	Now       func() time.Time
	Auth      *auth.Service
	Mailer    *mail.Mailer
	Passwords auth.PasswordHasher
}

// Service invites, links and revokes tenants.
type Service struct {
	db        *database.DB
	now       func() time.Time
	auth      *auth.Service
	mailer    *mail.Mailer
	passwords auth.PasswordHasher
}

// NewService returns a service.
func NewService(options Options) *Service {
	return &Service{
		db:        options.DB,
		now:       options.Now,
		auth:      options.Auth,
		mailer:    options.Mailer,
		passwords: options.Passwords,
	}
}

// RevokeTenant unlinks the home's tenant and revokes its invitation. Having neither is not an error.
func (s *Service) RevokeTenant(ctx context.Context, homeID string) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		target, err := findHome(tx, homeID)
		if err != nil {
			return err
		}
		return RevokeAccess(tx, target.Key, s.now())
	})
}

// RevokeAccess ends the home's tenancy and revokes its invitation within tx.
func RevokeAccess(tx *gorm.DB, homeKey int64, now time.Time) error {
	err := selectActiveTenancies(tx).Where("home_key = ?", homeKey).Update("ended_at", now.Unix()).Error
	if err != nil {
		return err
	}
	return revokeInvitations(tx, homeKey)
}

// DeleteAccount ends the user's tenancy and deletes their account with its sessions, links,
// appliances and past invitations. The home's readings stay.
func (s *Service) DeleteAccount(ctx context.Context, userID string) error {
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		err := selectActiveTenancies(tx).Where("user_id = ?", userID).Update("ended_at", s.now().Unix()).Error
		if err != nil {
			return err
		}
		err = tx.Delete(&invitation{}, "email = (SELECT email FROM users WHERE id = ?) AND status <> ?",
			userID, openapi.InvitationStatusPending).Error
		if err != nil {
			return err
		}
		return tx.Delete(&auth.User{}, "id = ?", userID).Error
	})
}

func selectActiveTenancies(tx *gorm.DB) *gorm.DB {
	return tx.Model(&tenancy{}).Where("ended_at IS NULL")
}

func findHome(tx *gorm.DB, id string) (home, error) {
	var found home
	err := tx.Take(&found, "id = ?", id).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return home{}, apperror.New(apperror.NotFound, "home %q does not exist", id)
	}
	return found, err
}

// checkEligibility reports why email cannot become the tenant of target.
func checkEligibility(tx *gorm.DB, target home, email string) error {
	if target.ArchivedAt != nil {
		return apperror.New(apperror.HomeArchived, "home %q is archived", target.ID)
	}
	var tenancyCount int64
	if err := selectActiveTenancies(tx).Where("home_key = ?", target.Key).Count(&tenancyCount).Error; err != nil {
		return err
	}
	if tenancyCount > 0 {
		return apperror.New(apperror.TenantActive, "home %q has a tenant, who must be revoked first", target.ID)
	}

	user, found, err := auth.FindUserByEmail(tx, email)
	if err != nil || !found {
		return err
	}
	if user.Role == openapi.RoleOperator {
		return apperror.New(apperror.EmailIsOperator, "email belongs to an operator")
	}
	if err := selectActiveTenancies(tx).Where("user_id = ?", user.ID).Count(&tenancyCount).Error; err != nil {
		return err
	}
	if tenancyCount > 0 {
		return apperror.New(apperror.EmailHasHome, "email belongs to the tenant of another home")
	}
	return nil
}
