package auth

import (
	"context"
	"errors"
	"log/slog"
	"time"

	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/openapi"
)

const resetLifetime = time.Hour

const (
	resetPending = "pending"
	resetUsed    = "used"
	resetRevoked = "revoked"
)

type passwordReset struct {
	TokenHash string `gorm:"primaryKey"`
	UserID    string
	User      User
	Status    string
	ExpiresAt int64
}

// RequestPasswordReset mails a link if email has an account. All of the work is done in the
// background, so that neither the result nor its timing reveals the account or an SMTP failure.
func (s *Service) RequestPasswordReset(ctx context.Context, email string) {
	ctx = context.WithoutCancel(ctx)
	s.deliveries.Go(func() {
		if err := s.sendResetLink(ctx, email); err != nil {
			slog.ErrorContext(ctx, "send password reset link", "error", err)
		}
	})
}

// WaitForDeliveries blocks until every requested reset link has been sent or has failed.
func (s *Service) WaitForDeliveries() {
	s.deliveries.Wait()
}

// InspectResetLink describes a usable reset link without consuming it.
func (s *Service) InspectResetLink(ctx context.Context, token string) (openapi.LinkDetails, error) {
	reset, err := s.findUsableReset(s.db.Read(ctx), token)
	return openapi.LinkDetails{Email: reset.User.Email}, err
}

// ConfirmPasswordReset consumes the link, sets the password and ends every session of the returned user.
func (s *Service) ConfirmPasswordReset(ctx context.Context, input openapi.PasswordInput) (User, error) {
	// The link is checked first, so that only its holder can make the server run bcrypt.
	if _, err := s.findUsableReset(s.db.Read(ctx), input.Token); err != nil {
		return User{}, err
	}
	passwordHash, err := s.passwords.HashPassword(input.Password)
	if err != nil {
		return User{}, err
	}

	var reset passwordReset
	err = s.db.Write(ctx, func(tx *gorm.DB) (err error) {
		if reset, err = s.findUsableReset(tx, input.Token); err != nil {
			return err
		}
		if err := tx.Model(&passwordReset{TokenHash: reset.TokenHash}).Update("status", resetUsed).Error; err != nil {
			return err
		}
		return ReplacePassword(tx, reset.UserID, passwordHash)
	})
	return reset.User, err
}

func (s *Service) sendResetLink(ctx context.Context, email string) error {
	user, found, err := FindUserByEmail(s.db.Read(ctx), email)
	if err != nil || !found {
		return err
	}
	token := NewLinkToken()
	reset := passwordReset{
		TokenHash: HashValue(token),
		UserID:    user.ID,
		Status:    resetPending,
		ExpiresAt: s.now().Add(resetLifetime).Unix(),
	}
	if err := s.db.Writer.WithContext(ctx).Create(&reset).Error; err != nil {
		return err
	}
	return s.mailer.SendPasswordReset(ctx, user.Email, user.Locale, token)
}

func (s *Service) findUsableReset(tx *gorm.DB, token string) (passwordReset, error) {
	var reset passwordReset
	err := tx.Joins("User").Take(&reset, "token_hash = ?", HashValue(token)).Error
	switch {
	case errors.Is(err, gorm.ErrRecordNotFound):
		return passwordReset{}, apperror.New(apperror.LinkInvalid, "token matches no reset link")
	case err != nil:
		return passwordReset{}, err
	case reset.Status == resetUsed:
		return passwordReset{}, apperror.New(apperror.LinkUsed, "the reset link has already been used")
	case reset.Status == resetRevoked:
		return passwordReset{}, apperror.New(apperror.LinkRevoked, "the password changed after the reset link was sent")
	case s.now().Unix() >= reset.ExpiresAt:
		return passwordReset{}, apperror.New(apperror.LinkExpired, "the reset link has expired")
	}
	return reset, nil
}
