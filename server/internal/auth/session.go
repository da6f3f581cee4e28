package auth

import (
	"context"
	"database/sql"
	"errors"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"

	"voisol/internal/apperror"
	"voisol/internal/openapi"
)

const (
	sessionLifetime = 30 * 24 * time.Hour
	// sessionAudience keeps other tokens signed with the same secret from passing as sessions.
	sessionAudience = "session"
)

// Session is an authenticated caller as the database describes them now.
type Session struct {
	ID     string
	UserID string
	Role   openapi.Role
	// HomeID is empty for an operator and for a tenant with no home.
	HomeID string
	// HistoryFrom is the first date that the tenant may read, or empty when there is no limit.
	HistoryFrom string
}

type sessionRow struct {
	ID        string
	UserID    string
	ExpiresAt int64
}

func (sessionRow) TableName() string { return "sessions" }

// SignIn starts a session. An unknown address and a wrong password give the same error.
func (s *Service) SignIn(ctx context.Context, credentials openapi.Credentials) (openapi.Session, error) {
	refusal := apperror.New(apperror.InvalidCredentials, "email or password is incorrect")
	user, _, err := FindUserByEmail(s.db.Read(ctx), credentials.Email)
	if err != nil {
		return openapi.Session{}, err
	}
	if !s.passwords.verifyPassword(user.PasswordHash, credentials.Password) {
		return openapi.Session{}, refusal
	}

	var session openapi.Session
	err = s.db.Write(ctx, func(tx *gorm.DB) error {
		// A reset or deletion may have committed while bcrypt was running.
		current, _, err := FindUserByEmail(tx, user.Email)
		if err != nil {
			return err
		}
		if current.PasswordHash != user.PasswordHash {
			return refusal
		}
		session, err = s.StartSession(tx, user.ID)
		return err
	})
	return session, err
}

// StartSession stores a session for userID in tx and returns its token.
func (s *Service) StartSession(tx *gorm.DB, userID string) (openapi.Session, error) {
	now := s.now()
	expiry := now.Add(sessionLifetime)
	row := sessionRow{ID: uuid.NewString(), UserID: userID, ExpiresAt: expiry.Unix()}
	if err := tx.Create(&row).Error; err != nil {
		return openapi.Session{}, err
	}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        row.ID,
		Subject:   userID,
		Audience:  jwt.ClaimStrings{sessionAudience},
		IssuedAt:  jwt.NewNumericDate(now),
		ExpiresAt: jwt.NewNumericDate(expiry),
	}).SignedString(s.jwtSecret)
	if err != nil {
		return openapi.Session{}, err
	}
	user, err := describeUser(tx, userID)
	return openapi.Session{Token: token, User: user}, err
}

// SignOut ends one session.
func (s *Service) SignOut(ctx context.Context, sessionID string) error {
	return s.db.Writer.WithContext(ctx).Delete(&sessionRow{}, "id = ?", sessionID).Error
}

const sessionQuery = `
	SELECT users.id, users.role, coalesce(homes.id, ''), coalesce(tenancies.history_from, '')
	FROM sessions
	JOIN users ON users.id = sessions.user_id
	LEFT JOIN tenancies ON tenancies.user_id = users.id AND tenancies.ended_at IS NULL
	LEFT JOIN homes ON homes.key = tenancies.home_key
	WHERE sessions.id = ?`

// Authenticate resolves a bearer token. Role and home come from the database, never from
// the token, so a revocation applies to the next request, whichever process made it.
func (s *Service) Authenticate(ctx context.Context, token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.jwtSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithAudience(sessionAudience),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.now))
	if err != nil {
		return Session{}, newSessionError()
	}

	session := Session{ID: claims.ID}
	err = s.db.Read(ctx).Raw(sessionQuery, claims.ID).Row().
		Scan(&session.UserID, &session.Role, &session.HomeID, &session.HistoryFrom)
	if errors.Is(err, sql.ErrNoRows) {
		return Session{}, newSessionError()
	}
	return session, err
}

// PurgeExpired deletes expired sessions, and reset links that expired more than LinkRetention ago.
func (s *Service) PurgeExpired(ctx context.Context) error {
	now := s.now()
	return s.db.Write(ctx, func(tx *gorm.DB) error {
		if err := tx.Delete(&sessionRow{}, "expires_at <= ?", now.Unix()).Error; err != nil {
			return err
		}
		return tx.Delete(&passwordReset{}, "expires_at <= ?", now.Add(-LinkRetention).Unix()).Error
	})
}

func newSessionError() error {
	return apperror.New(apperror.Unauthorized, "the session token is missing, invalid or expired")
}
