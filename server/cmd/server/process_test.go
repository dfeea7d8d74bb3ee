package main_test

import (
	"encoding/json"
	"log"
	"os"
	"os/exec"
	"path/filepath"
	"regexp"
	"slices"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

var (
	binaryPath  string
	codePattern = regexp.MustCompile(`code is (\d{6})`)
)

func TestMain(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "avens-server")
	if err != nil {
		log.Panicf("create output directory: %v", err)
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "server")
	if output, err := exec.Command("go", "build", "-o", binaryPath, ".").CombinedOutput(); err != nil {
		log.Panicf("build %s: %v\n%s", binaryPath, err, output)
	}
	m.Run()
}

type serverProcess struct {
	command  *exec.Cmd
	client   *apitest.Client
	messages <-chan string
}

// createCommand inherits only PostgreSQL's variables, so that no real provider is configured.
func createCommand(t *testing.T, variables ...string) *exec.Cmd {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath)
	inherited := slices.DeleteFunc(os.Environ(), func(variable string) bool { return !strings.HasPrefix(variable, "PG") })
	command.Env = slices.Concat(inherited, []string{"HTTP_ADDRESS=127.0.0.1:0"}, variables)
	return command
}

// createConfiguredCommand adds the required variables: an empty database and a local SMTP server.
func createConfiguredCommand(t *testing.T, variables ...string) (*exec.Cmd, <-chan string) {
	t.Helper()
	smtp, messages := apitest.StartSMTPServer(t)
	required := []string{
		"DATABASE_URL=" + apitest.CreateEmptyDatabase(t), "SESSION_SECRET=" + strings.Repeat("s", 32),
		"SMTP_HOST=" + smtp.Host, "SMTP_PORT=" + strconv.Itoa(smtp.Port), "SMTP_SECURITY=" + smtp.Security, "SMTP_FROM=" + smtp.From,
	}
	return createCommand(t, slices.Concat(required, variables)...), messages
}

func startServer(t *testing.T) serverProcess {
	t.Helper()
	command, messages := createConfiguredCommand(t)
	stderr, err := command.StderrPipe()
	require.NoError(t, err)
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		if command.ProcessState == nil {
			assert.EqualError(t, command.Wait(), "signal: killed")
		}
	})

	var entry struct{ Msg, Address, Error string }
	decoder := json.NewDecoder(stderr)
	for entry.Msg != "listening" {
		require.NoError(t, decoder.Decode(&entry), "last log entry: %+v", entry)
	}
	return serverProcess{command: command, client: apitest.NewExternalClient(t, "http://"+entry.Address), messages: messages}
}

func (s serverProcess) signIn(t *testing.T, email string) {
	t.Helper()
	require.Empty(t, s.client.Post(t, "/auth/code", openapi.SignInCodeInput{Email: email}).ErrorCode)
	match := codePattern.FindStringSubmatch(<-s.messages)
	require.NotNil(t, match)
	response := s.client.Post(t, "/auth/verify", openapi.CodeVerificationInput{Email: email, Code: match[1]})
	s.client.Token = apitest.DecodeBody[openapi.Session](t, response).Token
}
