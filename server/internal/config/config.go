// Package config reads the server's settings from the environment.
package config

import (
	"fmt"
	"log/slog"

	"github.com/caarlos0/env/v11"

	"roundmark/server/internal/mail"
	"roundmark/server/internal/notifications"
)

const minSecretLength = 32

// Database holds the settings that every command needs.
type Database struct {
	DatabaseURL string `env:"DATABASE_URL,notEmpty"`
}

// Server holds the settings of the serve command.
type Server struct {
	Database
	ListenAddress string          `env:"LISTEN_ADDRESS" envDefault:":8080"`
	Secret        string          `env:"SERVER_SECRET,notEmpty"`
	MediaURL      string          `env:"MEDIA_URL" envDefault:"file://./media?create_dir=true&no_tmp_dir=true"`
	LogLevel      slog.Level      `env:"LOG_LEVEL" envDefault:"info"`
	SMTP          mail.SMTPConfig `envPrefix:"SMTP_"`

	PushGateway notifications.GatewayConfig `envPrefix:"PUSH_GATEWAY_"`
}

// LoadDatabase reads the database settings.
func LoadDatabase() (Database, error) {
	return env.ParseAs[Database]()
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
