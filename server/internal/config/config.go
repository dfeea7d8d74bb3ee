// Package config reads the production settings from environment variables.
package config

import (
	"fmt"

	"github.com/caarlos0/env/v11"
)

const minSecretLength = 32

// Config is described variable by variable in docs/deployment.md.
type Config struct {
	DatabaseURL    string   `env:"DATABASE_URL,notEmpty"`
	HTTPAddress    string   `env:"HTTP_ADDRESS" envDefault:":8080"`
	SessionSecret  string   `env:"SESSION_SECRET,notEmpty"`
	TrustedProxies []string `env:"TRUSTED_PROXIES"`
	SMTP           SMTP     `envPrefix:"SMTP_"`
	TURN           TURN     `envPrefix:"TURN_"`
}

// SMTP locates the mail relay.
type SMTP struct {
	Host     string `env:"HOST,notEmpty"`
	Port     int    `env:"PORT" envDefault:"587"`
	Security string `env:"SECURITY" envDefault:"starttls"`
	Username string `env:"USERNAME"`
	Password string `env:"PASSWORD"`
	From     string `env:"FROM,notEmpty"`
}

// TURN locates the operator's relay for video calls. Without URLs, calls use no relay.
type TURN struct {
	URLs   []string `env:"URLS"`
	Secret string   `env:"SECRET"`
}

// ParseEnvironment returns an error that names every missing variable.
func ParseEnvironment(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	if len(config.SessionSecret) < minSecretLength {
		return Config{}, fmt.Errorf("SESSION_SECRET has %d bytes, expected at least %d", len(config.SessionSecret), minSecretLength)
	}
	return config, nil
}
