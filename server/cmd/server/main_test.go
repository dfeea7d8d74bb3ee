package main_test

import (
	"os"
	"path/filepath"
	"regexp"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

var codePattern = regexp.MustCompile(`code is (\d{6})`)

func TestMain(m *testing.M) {
	apitest.RunWithBinary(m)
}

func signIn(t *testing.T, process *apitest.Process, email string) *apitest.Client {
	t.Helper()
	client := process.Server.NewAnonymousClient()
	require.Empty(t, client.Post(t, "/auth/code", openapi.SignInCodeInput{Email: email}).ErrorCode)
	match := codePattern.FindStringSubmatch(<-process.Messages)
	require.NotNil(t, match)
	response := client.Post(t, "/auth/verify", openapi.CodeVerificationInput{Email: email, Code: match[1]})
	client.Token = apitest.DecodeBody[openapi.Session](t, response).Token
	return client
}

func writeKeyFile(t *testing.T, content string) string {
	t.Helper()
	keyPath := filepath.Join(t.TempDir(), "key.pem")
	require.NoError(t, os.WriteFile(keyPath, []byte(content), 0o600))
	return keyPath
}

func TestBinaryCompletesSignInThroughSMTP(t *testing.T) {
	t.Parallel()
	process := apitest.StartProcess(t, apitest.CreateEmptyDatabase(t))

	client := signIn(t, process, "maya@example.com")

	assert.Equal(t, new("maya@example.com"), apitest.DecodeBody[openapi.User](t, client.Get(t, "/me")).Email)
}

func TestBinaryRejectsDevelopmentReceipt(t *testing.T) {
	t.Parallel()
	process := apitest.StartProcess(t, apitest.CreateEmptyDatabase(t))
	client := signIn(t, process, "maya@example.com")
	require.Empty(t, client.Put(t, "/me", openapi.ProfileInput{BirthYear: 1997, HasConsented: true}).ErrorCode)

	for _, platform := range []openapi.StorePlatform{"ios", "android"} {
		response := client.Post(t, "/subscription/verify", openapi.ReceiptInput{Platform: platform, Receipt: "dev:active"})

		assert.Equal(t, "invalid_receipt", response.ErrorCode, platform)
	}
}

func TestBinaryExitsWithStatusZeroOnSIGTERM(t *testing.T) {
	t.Parallel()
	process := apitest.StartProcess(t, apitest.CreateEmptyDatabase(t))
	require.Empty(t, process.Server.NewAnonymousClient().Get(t, "/readyz").ErrorCode)

	require.NoError(t, process.Command.Process.Signal(syscall.SIGTERM))

	assert.NoError(t, process.Command.Wait())
}

func TestBinaryRefusesToStartWithoutRequiredVariables(t *testing.T) {
	t.Parallel()

	output, err := apitest.CreateCommand(t).CombinedOutput()

	require.EqualError(t, err, "exit status 1")
	for _, name := range []string{"DATABASE_URL", "SESSION_SECRET", "SMTP_HOST", "SMTP_FROM"} {
		assert.Contains(t, string(output), name)
	}
}

func TestBinaryRefusesToStartWithMalformedKey(t *testing.T) {
	t.Parallel()
	malformedKeyPath := writeKeyFile(t, "not PEM")
	validKeyPath := writeKeyFile(t, apitest.EncodePrivateKey(t, apitest.GenerateECDSAKey(t)))

	for expected, variables := range map[string][]string{
		"parse APP_STORE_PRIVATE_KEY_FILE": {
			"APP_STORE_ISSUER_ID=ISSUER", "APP_STORE_KEY_ID=KEY", "APP_STORE_PRIVATE_KEY_FILE=" + malformedKeyPath,
		},
		"parse GOOGLE_PLAY_PRIVATE_KEY_FILE": {
			"GOOGLE_PLAY_CLIENT_EMAIL=server@example.com", "GOOGLE_PLAY_PRIVATE_KEY_FILE=" + malformedKeyPath,
		},
		"APPLE_SIGN_IN_ENCRYPTION_KEY must be 64 hexadecimal digits": {
			"APPLE_SIGN_IN_TEAM_ID=TEAM", "APPLE_SIGN_IN_KEY_ID=KEY",
			"APPLE_SIGN_IN_PRIVATE_KEY_FILE=" + validKeyPath, "APPLE_SIGN_IN_ENCRYPTION_KEY=abcd",
		},
	} {
		command, _ := apitest.CreateConfiguredCommand(t, apitest.CreateEmptyDatabase(t), variables...)

		output, err := command.CombinedOutput()

		require.EqualError(t, err, "exit status 1")
		assert.Contains(t, string(output), expected)
	}
}
