package tenancy

import (
	"context"
	"errors"

	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/auth"
	"voisol/internal/openapi"
)

// InspectInvitation describes a usable invitation without consuming it.
func (s *Service) InspectInvitation(ctx context.Context, token string) (openapi.LinkDetails, error) {
	pending, target, err := s.findUsableInvitation(s.db.Read(ctx), token)
	return openapi.LinkDetails{Email: pending.Email, HomeLabel: &target.Label}, err
}

// AcceptInvitation sets the invited tenant's password, links the home and starts a session.
func (s *Service) AcceptInvitation(ctx context.Context, input openapi.PasswordInput) (openapi.Session, error) {
	// The link is checked first, so that only its holder can make the server run bcrypt.
	if _, _, err := s.findUsableInvitation(s.db.Read(ctx), input.Token); err != nil {
		return openapi.Session{}, err
	}
	passwordHash, err := s.passwords.HashPassword(input.Password)
	if err != nil {
		return openapi.Session{}, err
	}

	var session openapi.Session
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		pending, _, err := s.findUsableInvitation(tx, input.Token)
		if err != nil {
			return err
		}
		user, err := s.saveTenantAccount(tx, pending, passwordHash)
		if err != nil {
			return err
		}
		if err := s.startTenancy(tx, pending, user.ID); err != nil {
			return err
		}
		session, err = s.auth.StartSession(tx, user.ID)
		return err
	})
	return session, err
}

func (s *Service) findUsableInvitation(tx *gorm.DB, token string) (invitation, home, error) {
	var found invitation
	err := tx.Take(&found, "token_hash = ?", auth.HashValue(token)).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return invitation{}, home{}, apperror.New(apperror.LinkInvalid, "token matches no invitation")
	}
	if err != nil {
		return invitation{}, home{}, err
	}
	if status := found.getStatus(s.now()); status != openapi.InvitationStatusPending {
		return invitation{}, home{}, apperror.New(codeByUnusableStatus[status], "the invitation is %s", status)
	}

	var target home
	if err := tx.Take(&target, found.HomeKey).Error; err != nil {
		return invitation{}, home{}, err
	}
	return found, target, checkEligibility(tx, target, found.Email)
}

var codeByUnusableStatus = map[openapi.InvitationStatus]apperror.Code{
	openapi.InvitationStatusAccepted: apperror.LinkUsed,
	openapi.InvitationStatusRevoked:  apperror.LinkRevoked,
	openapi.InvitationStatusExpired:  apperror.LinkExpired,
}

// saveTenantAccount creates the account, or replaces the password of the existing one.
func (s *Service) saveTenantAccount(tx *gorm.DB, pending invitation, passwordHash string) (auth.User, error) {
	user, found, err := auth.FindUserByEmail(tx, pending.Email)
	if err != nil {
		return auth.User{}, err
	}
	if found {
		return user, auth.ReplacePassword(tx, user.ID, passwordHash)
	}
	tenant := auth.User{Email: pending.Email, PasswordHash: passwordHash, Role: openapi.RoleTenant, Locale: pending.Locale}
	return auth.InsertUser(tx, tenant, s.now())
}

// startTenancy keeps the invitation's date: no tenancy of the home can end while it is pending.
func (s *Service) startTenancy(tx *gorm.DB, pending invitation, userID string) error {
	if err := tx.Model(&pending).Update("status", openapi.InvitationStatusAccepted).Error; err != nil {
		return err
	}
	return tx.Create(&tenancy{
		HomeKey:     pending.HomeKey,
		UserID:      &userID,
		EmailHash:   auth.HashValue(pending.Email),
		HistoryFrom: pending.HistoryFrom,
		StartedAt:   s.now().Unix(),
	}).Error
}
