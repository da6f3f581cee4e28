package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"net/http"
	"sync/atomic"
	"time"

	"github.com/spf13/cobra"

	"voisol/internal/api"
	"voisol/internal/auth"
	"voisol/internal/config"
	"voisol/internal/database"
	"voisol/internal/jobs"
)

const (
	maxConnectionCount = 4000
	shutdownTimeout    = 25 * time.Second
)

func newServeCommand() *cobra.Command {
	return &cobra.Command{
		Use:   "serve",
		Short: "Run the API, the web app and the scheduled jobs",
		Args:  cobra.NoArgs,
		RunE: func(command *cobra.Command, _ []string) error {
			settings, err := config.Load()
			if err != nil {
				return err
			}
			return withDatabase(command.Context(), settings.DatabasePath, func(db *database.DB) error {
				return runServer(command.Context(), db, settings)
			})
		},
	}
}

func runServer(ctx context.Context, db *database.DB, settings config.Config) error {
	server := api.NewServer(api.Options{
		DB: db, Config: settings, Now: time.Now, Passwords: auth.PasswordHasher{Cost: auth.DefaultPasswordCost},
	})
	defer server.Close()
	router, err := server.NewRouter()
	if err != nil {
		return err
	}

	stopJobs, err := jobs.Start(ctx, []jobs.Job{
		{Name: "purge sessions and reset links", Schedule: "10 * * * *", Run: server.Auth.PurgeExpired},
		{Name: "purge invitations", Schedule: "10 * * * *", Run: server.Tenancy.PurgeExpired},
		newBackupJob(settings.Storage),
	})
	if err != nil {
		return err
	}
	defer stopJobs()

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", settings.Address)
	if err != nil {
		return fmt.Errorf("VOISOL_ADDRESS: %w", err)
	}
	slog.InfoContext(ctx, "listening", "address", listener.Addr().String(), "publicUrl", settings.PublicURL)
	return serveHTTP(ctx, listener, router)
}

// serveHTTP serves until ctx is cancelled, then lets the requests in progress finish.
func serveHTTP(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 5 * time.Second,
		ReadTimeout:       30 * time.Second,
		WriteTimeout:      time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    16 << 10,
		ConnState:         limitConnections(maxConnectionCount),
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return err
	case <-ctx.Done():
	}

	slog.InfoContext(ctx, "shutting down")
	shutdownContext, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownContext); err != nil {
		slog.WarnContext(ctx, "aborting unfinished requests", "timeout", shutdownTimeout, "error", err)
		return server.Close()
	}
	return nil
}

// limitConnections closes each new connection beyond limit. WebSockets have their own limit.
// netutil.LimitListener hides CloseWrite, which turns an early refusal into a connection reset.
func limitConnections(limit int64) func(net.Conn, http.ConnState) {
	var openCount atomic.Int64
	return func(connection net.Conn, state http.ConnState) {
		switch state {
		case http.StateNew:
			if openCount.Add(1) > limit {
				_ = connection.Close()
			}
		case http.StateClosed, http.StateHijacked:
			openCount.Add(-1)
		}
	}
}
