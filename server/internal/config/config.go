// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"
	"net/netip"
	"strings"

	"github.com/caarlos0/env/v11"

	"roundmark/server/internal/mail"
	"roundmark/server/internal/notifications"
)

const minSecretLength = 32

// Database holds the settings that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Storage holds the locations of the database and the media store.
type Storage struct {
	Database
	MediaURL string `env:"MEDIA_URL" envDefault:"file://./media?create_dir=true&no_tmp_dir=true"`
}

// Server holds the settings of the serve command.
type Server struct {
	Storage
	ListenAddress  string          `env:"LISTEN_ADDRESS" envDefault:":8080"`
	MetricsAddress string          `env:"METRICS_ADDRESS"`
	Secret         string          `env:"SERVER_SECRET,notEmpty"`
	LogLevel       slog.Level      `env:"LOG_LEVEL" envDefault:"info"`
	TrustedProxies Networks        `env:"TRUSTED_PROXIES"`
	SMTP           mail.SMTPConfig `envPrefix:"SMTP_"`

	PushGateway notifications.GatewayConfig `envPrefix:"PUSH_GATEWAY_"`
}

// Networks is a list of CIDR ranges.
type Networks []netip.Prefix

// UnmarshalText reads CIDR ranges and single IP addresses, separated by commas or spaces.
func (n *Networks) UnmarshalText(text []byte) error {
	for entry := range strings.FieldsSeq(strings.ReplaceAll(string(text), ",", " ")) {
		if address, err := netip.ParseAddr(entry); err == nil {
			entry = fmt.Sprintf("%s/%d", address, address.BitLen())
		}
		network, err := netip.ParsePrefix(entry)
		if err != nil {
			return fmt.Errorf("%q is not an IP address or a CIDR range", entry)
		}
		*n = append(*n, network)
	}
	return nil
}

// LoadDatabase reads the database settings.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
}

// LoadStorage reads the database and media store settings.
func LoadStorage() (Storage, error) {
	return env.ParseAs[Storage]()
}

// LoadServer reads the serve command's settings and refuses missing or unsafe ones.
func LoadServer() (Server, error) {
	config, err := env.ParseAs[Server]()
	if err != nil {
		return Server{}, err
	}
	if len(config.Secret) < minSecretLength {
		return Server{}, fmt.Errorf("SERVER_SECRET has %d characters; the minimum is %d",
			len(config.Secret), minSecretLength)
	}
	return config, nil
}
