package config

import (
	"errors"
	"fmt"
	"net"
	"net/mail"
	"net/netip"
	"net/url"
	"strconv"
	"strings"
)

const minSecretLength = 32

var defaultPortByTLS = map[string]Port{SMTPStartTLS: 587, SMTPImplicitTLS: 465, SMTPNoTLS: 25}

// Port is the value of VOISOL_SMTP_PORT.
type Port uint16

// UnmarshalText names the variable in its error, which the env library's own message does not.
func (p *Port) UnmarshalText(text []byte) error {
	number, err := strconv.ParseUint(string(text), 10, 16)
	if err != nil || number == 0 {
		return fmt.Errorf("VOISOL_SMTP_PORT must be between 1 and 65535, got %q", text)
	}
	*p = Port(number)
	return nil
}

func (c *Config) validate() error {
	problems := []error{
		validateSecret("VOISOL_JWT_SECRET", c.JWTSecret),
		validateSecret("VOISOL_INGEST_TOKEN", c.IngestToken),
		validateOrigin("VOISOL_PUBLIC_URL", c.PublicURL),
		c.SMTP.validate(),
	}
	if c.JWTSecret != "" && c.JWTSecret == c.IngestToken {
		problems = append(problems, errors.New("VOISOL_INGEST_TOKEN must differ from VOISOL_JWT_SECRET"))
	}
	if _, _, err := net.SplitHostPort(c.Address); err != nil {
		problems = append(problems, fmt.Errorf("VOISOL_ADDRESS must be host:port, got %q", c.Address))
	}
	for _, origin := range c.AllowedOrigins {
		problems = append(problems, validateOrigin("VOISOL_ALLOWED_ORIGINS", origin))
	}
	for _, proxy := range c.TrustedProxies {
		problems = append(problems, validateProxy(proxy))
	}
	return errors.Join(problems...)
}

func (s *SMTP) validate() error {
	var problems []error
	if _, known := defaultPortByTLS[s.TLS]; !known {
		problems = append(problems, fmt.Errorf("VOISOL_SMTP_TLS must be starttls, tls or none, got %q", s.TLS))
	}
	if (s.Username == "") != (s.Password == "") {
		problems = append(problems, errors.New("VOISOL_SMTP_USERNAME and VOISOL_SMTP_PASSWORD must be set together"))
	}
	if _, err := mail.ParseAddress(s.From); err != nil {
		problems = append(problems, fmt.Errorf("VOISOL_MAIL_FROM must be an e-mail address, got %q", s.From))
	}
	return errors.Join(problems...)
}

func validateSecret(name, secret string) error {
	if len(secret) < minSecretLength {
		return fmt.Errorf("%s must have at least %d characters; generate it with `openssl rand -hex 32`",
			name, minSecretLength)
	}
	return nil
}

func validateOrigin(name, origin string) error {
	parsed, err := url.Parse(origin)
	isHTTP := err == nil && (parsed.Scheme == "http" || parsed.Scheme == "https")
	if !isHTTP || parsed.Hostname() == "" || strings.Contains(origin, "*") || origin != parsed.Scheme+"://"+parsed.Host {
		return fmt.Errorf("%s must be an http or https URL without a path, such as https://voisol.example.org, got %q",
			name, origin)
	}
	return nil
}

func validateProxy(proxy string) error {
	_, addressErr := netip.ParseAddr(proxy)
	_, prefixErr := netip.ParsePrefix(proxy)
	if addressErr != nil && prefixErr != nil {
		return fmt.Errorf("VOISOL_TRUSTED_PROXIES must list IP addresses or CIDR ranges, got %q", proxy)
	}
	return nil
}
