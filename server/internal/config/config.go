// Package config reads the VOISOL_* environment variables.
package config

import (
	"errors"
	"fmt"
	"path/filepath"
	"strings"

	"github.com/caarlos0/env/v11"
)

// The values of VOISOL_SMTP_TLS.
const (
	SMTPStartTLS    = "starttls"
	SMTPImplicitTLS = "tls"
	SMTPNoTLS       = "none"
)

// Storage is the part of the configuration that every command needs.
type Storage struct {
	DatabasePath    string `env:"VOISOL_DATABASE_PATH,notEmpty"`
	BackupDirectory string `env:"VOISOL_BACKUP_DIRECTORY"`
}

// SMTP describes the mail relay.
type SMTP struct {
	Host     string `env:"VOISOL_SMTP_HOST,notEmpty"`
	Port     Port   `env:"VOISOL_SMTP_PORT"`
	Username string `env:"VOISOL_SMTP_USERNAME"`
	Password string `env:"VOISOL_SMTP_PASSWORD"`
	TLS      string `env:"VOISOL_SMTP_TLS" envDefault:"starttls"`
	From     string `env:"VOISOL_MAIL_FROM"`
}

// Config is the configuration of the server.
type Config struct {
	Storage
	SMTP SMTP

	Address        string   `env:"VOISOL_ADDRESS" envDefault:"127.0.0.1:8080"`
	PublicURL      string   `env:"VOISOL_PUBLIC_URL"`
	JWTSecret      string   `env:"VOISOL_JWT_SECRET"`
	IngestToken    string   `env:"VOISOL_INGEST_TOKEN"`
	WebDirectory   string   `env:"VOISOL_WEB_DIRECTORY"`
	AllowedOrigins []string `env:"VOISOL_ALLOWED_ORIGINS"`
	TrustedProxies []string `env:"VOISOL_TRUSTED_PROXIES"`
}

// LoadStorage reads the configuration of the commands that only open the database.
func LoadStorage() (Storage, error) {
	storage, err := env.ParseAs[Storage]()
	if err != nil {
		return Storage{}, fmt.Errorf("invalid configuration:\n%w", splitParseError(err))
	}
	storage.applyDefaults()
	return storage, nil
}

// Load reads and validates the server's configuration. Its error names each faulty variable.
func Load() (Config, error) {
	var config Config
	parseErr := splitParseError(env.Parse(&config))
	config.applyDefaults()
	config.PublicURL = strings.TrimRight(config.PublicURL, "/")
	config.AllowedOrigins = trimItems(config.AllowedOrigins)
	config.TrustedProxies = trimItems(config.TrustedProxies)
	if config.SMTP.Port == 0 {
		config.SMTP.Port = defaultPortByTLS[config.SMTP.TLS]
	}
	if err := errors.Join(parseErr, config.validate()); err != nil {
		return Config{}, fmt.Errorf("invalid configuration:\n%w", err)
	}
	return config, nil
}

func (s *Storage) applyDefaults() {
	if s.BackupDirectory == "" {
		s.BackupDirectory = filepath.Join(filepath.Dir(s.DatabasePath), "backups")
	}
}

// splitParseError puts each faulty variable on its own line.
func splitParseError(err error) error {
	if aggregate, ok := errors.AsType[env.AggregateError](err); ok {
		return errors.Join(aggregate.Errors...)
	}
	return err
}

// trimItems removes the spaces and trailing slashes around list items, and drops empty items.
func trimItems(items []string) []string {
	var trimmed []string
	for _, item := range items {
		if item = strings.TrimRight(strings.TrimSpace(item), "/"); item != "" {
			trimmed = append(trimmed, item)
		}
	}
	return trimmed
}
