package config_test

import (
	"maps"
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/config"
)

func parseWithOverrides(overrides map[string]string) (config.Config, error) {
	environment := map[string]string{
		"DATABASE_URL": "postgres:///avens", "SESSION_SECRET": strings.Repeat("s", 32),
		"SMTP_HOST": "smtp.example.com", "SMTP_FROM": "hello@example.com",
	}
	maps.Copy(environment, overrides)
	return config.ParseEnvironment(environment)
}

func TestOptionalGroupsCanBeAbsent(t *testing.T) {
	t.Parallel()

	_, err := parseWithOverrides(nil)

	assert.NoError(t, err)
}

func TestPartialGroupNamesEachMissingVariable(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]string{
		"APPLE_SIGN_IN_KEY_ID":     "APPLE_SIGN_IN_TEAM_ID, APPLE_SIGN_IN_PRIVATE_KEY_FILE, APPLE_SIGN_IN_ENCRYPTION_KEY must be set",
		"APP_STORE_KEY_ID":         "APP_STORE_ISSUER_ID, APP_STORE_PRIVATE_KEY_FILE must be set",
		"GOOGLE_PLAY_CLIENT_EMAIL": "GOOGLE_PLAY_PRIVATE_KEY_FILE must be set",
		"SMTP_USERNAME":            "SMTP_PASSWORD must be set",
		"TURN_URLS":                "TURN_SECRET must be set",
	} {
		_, err := parseWithOverrides(map[string]string{name: "value"})

		assert.ErrorContains(t, err, expected)
	}
}

func TestInvalidValueNamesVariable(t *testing.T) {
	t.Parallel()
	for name, expected := range map[string]string{
		"SESSION_SECRET":             "SESSION_SECRET has 7 bytes",
		"TURN_SECRET":                "TURN_SECRET has 7 bytes",
		"TURN_URLS":                  `TURN_URLS contains "invalid"`,
		"APP_STORE_PRIVATE_KEY_FILE": `file "invalid" from variable APP_STORE_PRIVATE_KEY_FILE`,
	} {
		_, err := parseWithOverrides(map[string]string{name: "invalid"})

		assert.ErrorContains(t, err, expected)
	}
}

func TestProviderSettingsIncludeKeyFileContent(t *testing.T) {
	t.Parallel()
	keyPath := filepath.Join(t.TempDir(), "key.pem")
	require.NoError(t, os.WriteFile(keyPath, []byte("PEM"), 0o600))

	actual, err := parseWithOverrides(map[string]string{
		"APPLE_SIGN_IN_TEAM_ID": "TEAM", "APPLE_SIGN_IN_KEY_ID": "KEY",
		"APPLE_SIGN_IN_PRIVATE_KEY_FILE": keyPath, "APPLE_SIGN_IN_ENCRYPTION_KEY": "ab",
		"APP_STORE_ISSUER_ID": "ISSUER", "APP_STORE_KEY_ID": "KEY", "APP_STORE_PRIVATE_KEY_FILE": keyPath,
		"GOOGLE_PLAY_CLIENT_EMAIL": "server@example.com", "GOOGLE_PLAY_PRIVATE_KEY_FILE": keyPath,
	})

	require.NoError(t, err)
	assert.Equal(t, config.AppleSignIn{TeamID: "TEAM", KeyID: "KEY", PrivateKeyPEM: "PEM", EncryptionKey: "ab"}, actual.AppleSignIn)
	assert.Equal(t, config.AppStore{IssuerID: "ISSUER", KeyID: "KEY", PrivateKeyPEM: "PEM"}, actual.AppStore)
	assert.Equal(t, config.GooglePlay{ClientEmail: "server@example.com", PrivateKeyPEM: "PEM"}, actual.GooglePlay)
}
