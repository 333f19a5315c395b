// Package config reads the server's settings from environment variables.
package config

import (
	"fmt"
	"log/slog"
	"net"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config holds the server's settings.
type Config struct {
	DatabaseURL      string         `env:"DATABASE_URL,required,notEmpty"`
	DatabasePoolSize int            `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	TokenSecret      string         `env:"TOKEN_SECRET,required"`
	PINSecret        string         `env:"PIN_SECRET,required"`
	HTTPAddress      string         `env:"HTTP_ADDRESS" envDefault:"127.0.0.1:8080"`
	MetricsAddress   string         `env:"METRICS_ADDRESS"`
	PhotoDirectory   string         `env:"PHOTO_DIRECTORY" envDefault:"photos"`
	RedisURL         string         `env:"REDIS_URL" envDefault:"redis://127.0.0.1:6379"`
	SMTPURL          string         `env:"SMTP_URL"`
	MailFrom         string         `env:"MAIL_FROM"`
	TrustedProxies   []AddressRange `env:"TRUSTED_PROXIES"`
	LogLevel         slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	WebhookAllowedRanges []netip.Prefix `env:"WEBHOOK_ALLOWED_RANGES"`
}

// AddressRange is a range of IP addresses in CIDR notation.
type AddressRange struct {
	*net.IPNet
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (r *AddressRange) UnmarshalText(text []byte) (err error) {
	_, r.IPNet, err = net.ParseCIDR(strings.TrimSpace(string(text)))
	return err
}

// Load parses and validates the settings in environ, which has the format of os.Environ.
func Load(environ []string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: env.ToMap(environ)})
	if err != nil {
		return Config{}, err
	}
	for name, secret := range map[string]string{"TOKEN_SECRET": config.TokenSecret, "PIN_SECRET": config.PINSecret} {
		if len(secret) < minSecretLength {
			return Config{}, fmt.Errorf("invalid %s length: expected at least %d characters, got %d", name, minSecretLength, len(secret))
		}
	}
	if config.DatabasePoolSize < 2 {
		return Config{}, fmt.Errorf("invalid DATABASE_POOL_SIZE: expected at least 2, got %d", config.DatabasePoolSize)
	}
	return config, nil
}
