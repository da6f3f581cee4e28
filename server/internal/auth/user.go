package auth

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/openapi"
)

// User is a row of the users table.
type User struct {
	ID             string
	Email          string
	PasswordHash   string
	Role           openapi.Role
	Locale         openapi.Locale
	IsLocaleChosen bool
	CreatedAt      int64 `gorm:"autoCreateTime:false"`
}

// FindUserByEmail returns the account with the given address, and whether there is one.
func FindUserByEmail(tx *gorm.DB, email string) (user User, found bool, err error) {
	result := tx.Limit(1).Find(&user, "email = ?", NormalizeEmail(email))
	return user, result.RowsAffected > 0, result.Error
}

// InsertUser stores user under a new id and returns it.
func InsertUser(tx *gorm.DB, user User, now time.Time) (User, error) {
	user.ID = uuid.NewString()
	user.CreatedAt = now.Unix()
	return user, tx.Create(&user).Error
}

// ReplacePassword stores passwordHash, ends the user's sessions and revokes their reset links.
func ReplacePassword(tx *gorm.DB, userID, passwordHash string) error {
	if err := tx.Model(&User{ID: userID}).Update("password_hash", passwordHash).Error; err != nil {
		return err
	}
	if err := tx.Delete(&sessionRow{}, "user_id = ?", userID).Error; err != nil {
		return err
	}
	return tx.Model(&passwordReset{}).
		Where("user_id = ? AND status = ?", userID, resetPending).
		Update("status", resetRevoked).Error
}

// ValidateLocale returns an error on the locale field unless the language is supported.
func ValidateLocale(locale openapi.Locale) error {
	if !locale.Valid() {
		return apperror.FieldErrors{"locale": apperror.FieldInvalid}.Err()
	}
	return nil
}

// CreateOperator creates a staff account. An address that has an account is a Conflict.
func (s *Service) CreateOperator(ctx context.Context, credentials openapi.Credentials, locale openapi.Locale) error {
	email, err := ParseEmail(credentials.Email)
	if err != nil {
		return err
	}
	if err := ValidateLocale(locale); err != nil {
		return err
	}
	passwordHash, err := s.passwords.HashPassword(credentials.Password)
	if err != nil {
		return err
	}
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		_, found, err := FindUserByEmail(tx, email)
		if err != nil {
			return err
		}
		if found {
			return apperror.New(apperror.Conflict, "an account with email %q already exists", email)
		}
		operator := User{Email: email, PasswordHash: passwordHash, Role: openapi.RoleOperator, Locale: locale}
		_, err = InsertUser(tx, operator, s.now())
		return err
	})
}

// GetUser returns the user with their home, if they have one.
func (s *Service) GetUser(ctx context.Context, userID string) (openapi.User, error) {
	return describeUser(s.db.Read(ctx), userID)
}

// UpdateLocale saves the user's language and returns the user. A device's default never replaces
// a chosen language.
func (s *Service) UpdateLocale(ctx context.Context, userID string, input openapi.UserInput) (openapi.User, error) {
	if err := ValidateLocale(input.Locale); err != nil {
		return openapi.User{}, err
	}
	isChosen := input.IsDeviceLocale == nil || !*input.IsDeviceLocale
	query := s.db.Writer.WithContext(ctx).Model(&User{ID: userID})
	if !isChosen {
		query = query.Where("NOT is_locale_chosen")
	}
	if err := query.Updates(User{Locale: input.Locale, IsLocaleChosen: isChosen}).Error; err != nil {
		return openapi.User{}, err
	}
	return s.GetUser(ctx, userID)
}

const tenantHomeQuery = `
	SELECT homes.id, homes.label, home_groups.name AS group_name, homes.has_storage,
	       homes.battery_capacity_kwh AS BatteryCapacityKWh, homes.peak_kwp AS PeakKWp, tenancies.history_from
	FROM tenancies
	JOIN homes ON homes.key = tenancies.home_key
	LEFT JOIN home_groups ON home_groups.id = homes.group_id
	WHERE tenancies.user_id = ? AND tenancies.ended_at IS NULL`

func describeUser(tx *gorm.DB, userID string) (openapi.User, error) {
	var user User
	result := tx.Limit(1).Find(&user, "id = ?", userID)
	if result.Error != nil {
		return openapi.User{}, result.Error
	}
	if result.RowsAffected == 0 {
		return openapi.User{}, newSessionError()
	}
	description := openapi.User{
		ID:             user.ID,
		Email:          user.Email,
		Role:           user.Role,
		Locale:         user.Locale,
		IsLocaleChosen: user.IsLocaleChosen,
		CreatedAt:      time.Unix(user.CreatedAt, 0).UTC(),
	}

	var home openapi.TenantHome
	result = tx.Raw(tenantHomeQuery, userID).Scan(&home)
	if result.RowsAffected > 0 {
		description.Home, description.HomeID = &home, &home.ID
	}
	return description, result.Error
}
