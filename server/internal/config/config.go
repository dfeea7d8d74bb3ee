// Package config reads the production settings from environment variables.
package config

import (
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/caarlos0/env/v11"
)

// BundleID is the app's iOS bundle identifier and Android package name.
const BundleID = "health.avens.app"

const minSecretLength = 32

// optionalGroups lists the variables that are set together or not at all.
var optionalGroups = [][]string{
	{"SMTP_USERNAME", "SMTP_PASSWORD"},
	{"APPLE_SIGN_IN_TEAM_ID", "APPLE_SIGN_IN_KEY_ID", "APPLE_SIGN_IN_PRIVATE_KEY_FILE", "APPLE_SIGN_IN_ENCRYPTION_KEY"},
	{"APP_STORE_ISSUER_ID", "APP_STORE_KEY_ID", "APP_STORE_PRIVATE_KEY_FILE"},
	{"GOOGLE_PLAY_CLIENT_EMAIL", "GOOGLE_PLAY_PRIVATE_KEY_FILE"},
	{"TURN_URLS", "TURN_SECRET"},
}

// Config is described variable by variable in docs/deployment.md.
type Config struct {
	DatabaseURL      string      `env:"DATABASE_URL,notEmpty"`
	DatabasePoolSize int32       `env:"DATABASE_POOL_SIZE" envDefault:"20"`
	HTTPAddress      string      `env:"HTTP_ADDRESS" envDefault:":8080"`
	SessionSecret    string      `env:"SESSION_SECRET,notEmpty"`
	TrustedProxies   []string    `env:"TRUSTED_PROXIES"`
	SMTP             SMTP        `envPrefix:"SMTP_"`
	AppleSignIn      AppleSignIn `envPrefix:"APPLE_SIGN_IN_"`
	AppStore         AppStore    `envPrefix:"APP_STORE_"`
	GooglePlay       GooglePlay  `envPrefix:"GOOGLE_PLAY_"`
	TURN             TURN        `envPrefix:"TURN_"`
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

// AppleSignIn holds the Sign in with Apple key. It is configured when TeamID is set.
type AppleSignIn struct {
	TeamID        string `env:"TEAM_ID"`
	KeyID         string `env:"KEY_ID"`
	PrivateKeyPEM string `env:"PRIVATE_KEY_FILE,file"`
	// EncryptionKey is the hexadecimal AES-256 key of the stored refresh tokens.
	EncryptionKey string `env:"ENCRYPTION_KEY"`
}

// AppStore holds the In-App Purchase key. It is configured when IssuerID is set.
type AppStore struct {
	IssuerID      string `env:"ISSUER_ID"`
	KeyID         string `env:"KEY_ID"`
	PrivateKeyPEM string `env:"PRIVATE_KEY_FILE,file"`
}

// GooglePlay holds the service account. It is configured when ClientEmail is set.
type GooglePlay struct {
	ClientEmail   string `env:"CLIENT_EMAIL"`
	PrivateKeyPEM string `env:"PRIVATE_KEY_FILE,file"`
}

// TURN locates the operator's relay for video calls. Without URLs, calls use no relay.
type TURN struct {
	URLs   []string `env:"URLS"`
	Secret string   `env:"SECRET"`
}

// ParseEnvironment returns an error that names every missing variable.
func ParseEnvironment(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	err = errors.Join(err,
		validateSecretLength("SESSION_SECRET", config.SessionSecret),
		validateSecretLength("TURN_SECRET", config.TURN.Secret),
		validateTURNURLs(config.TURN.URLs))
	for _, names := range optionalGroups {
		err = errors.Join(err, validateGroup(environment, names))
	}
	if err != nil {
		return Config{}, err
	}
	return config, nil
}

func validateSecretLength(name, secret string) error {
	if secret != "" && len(secret) < minSecretLength {
		return fmt.Errorf("%s has %d bytes, expected at least %d", name, len(secret), minSecretLength)
	}
	return nil
}

func validateTURNURLs(urls []string) error {
	for _, url := range urls {
		scheme, _, _ := strings.Cut(url, ":")
		if !slices.Contains([]string{"stun", "turn", "turns"}, scheme) {
			return fmt.Errorf("TURN_URLS contains %q, expected scheme stun, turn or turns", url)
		}
	}
	return nil
}

func validateGroup(environment map[string]string, names []string) error {
	var setNames, missingNames []string
	for _, name := range names {
		if environment[name] == "" {
			missingNames = append(missingNames, name)
		} else {
			setNames = append(setNames, name)
		}
	}
	if len(setNames) > 0 && len(missingNames) > 0 {
		return fmt.Errorf("%s must be set because %s is set", strings.Join(missingNames, ", "), setNames[0])
	}
	return nil
}
