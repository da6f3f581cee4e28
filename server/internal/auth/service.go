// Package auth manages accounts, passwords and sessions.
package auth

import (
	"sync"
	"time"

	"voisol/internal/database"
	"voisol/internal/mail"
)

// Options holds what a Service depends on.
type Options struct {
	DB        *database.DB
	Now       func() time.Time
	Mailer    *mail.Mailer
	JWTSecret string
	Passwords PasswordHasher
}

// Service signs users in and out and resets their passwords.
type Service struct {
	db        *database.DB
	now       func() time.Time
	mailer    *mail.Mailer
	jwtSecret []byte
	passwords PasswordHasher

	deliveries sync.WaitGroup
}

// NewService returns a service. Call WaitForDeliveries before closing its database.
func NewService(options Options) *Service {
	return &Service{
		db:        options.DB,
		now:       options.Now,
		mailer:    options.Mailer,
		jwtSecret: []byte(options.JWTSecret),
		passwords: options.Passwords,
	}
}
