// Package api implements the HTTP interface that openapi.yaml describes.
package api

import (
	"time"

	"voisol/internal/appliances"
	"voisol/internal/auth"
	"voisol/internal/config"
	"voisol/internal/database"
	"voisol/internal/export"
	"voisol/internal/history"
	"voisol/internal/homeimport"
	"voisol/internal/homes"
	"voisol/internal/ingest"
	"voisol/internal/insights"
	"voisol/internal/live"
	"voisol/internal/mail"
	"voisol/internal/tenancy"
)

// Options holds what a Server depends on.
type Options struct {
	DB        *database.DB
	Config    config.Config
	Now       func() time.Time
	Passwords auth.PasswordHasher
}

// Server holds the services that the handlers call.
type Server struct {
	Auth       *auth.Service
	Tenancy    *tenancy.Service
	Homes      *homes.Service
	Appliances *appliances.Service
	Live       *live.Hub
	Ingest     *ingest.Service
	History    *history.Service
	Insights   *insights.Service
	HomeImport *homeimport.Service
	Export     *export.Service

	db       *database.DB
	config   config.Config
	throttle *throttle
}

// NewServer builds every service. Call Close before closing the database.
func NewServer(options Options) *Server {
	db, now := options.DB, options.Now
	mailer := mail.NewMailer(options.Config.SMTP, options.Config.PublicURL)
	s := &Server{db: db, config: options.Config, throttle: newThrottle(now)}
	s.Auth = auth.NewService(auth.Options{
		DB: db, Now: now, Mailer: mailer, JWTSecret: options.Config.JWTSecret, Passwords: options.Passwords,
	})
	s.Tenancy = tenancy.NewService(tenancy.Options{
		DB: db, Now: now, Auth: s.Auth, Mailer: mailer, Passwords: options.Passwords,
	})
	s.Homes = homes.NewService(db, now)
	s.Appliances = appliances.NewService(db, now)
	s.Live = live.NewHub(live.DefaultLimits())
	s.Ingest = ingest.NewService(db, now, s.Live.Publish)
	s.History = history.NewService(db, now)
	s.Insights = insights.NewService(db, now)
	s.HomeImport = homeimport.NewService(db, now)
	s.Export = export.NewService(s.History, s.Insights, now)
	return s
}

// Close closes the WebSockets and waits for mail that is being delivered.
func (s *Server) Close() {
	s.Live.Close()
	s.Auth.WaitForDeliveries()
}
