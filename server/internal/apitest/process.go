package apitest

import (
	"log"
	"net/http"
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
)

var (
	binaryPath     string
	addressPattern = regexp.MustCompile(`"msg":"listening","address":"(.+?)"`)
)

// Process is a replica that runs the production binary, on the real clock.
type Process struct {
	// Server has only its URL set.
	Server   *Server
	Command  *exec.Cmd
	Messages <-chan string
}

// RunWithBinary is the TestMain of a package that starts the production binary.
func RunWithBinary(m *testing.M) {
	outputDirectory, err := os.MkdirTemp("", "avens-server")
	if err != nil {
		log.Panicf("create output directory: %v", err)
	}
	defer os.RemoveAll(outputDirectory)
	binaryPath = filepath.Join(outputDirectory, "server")
	if output, err := exec.Command("go", "build", "-o", binaryPath, "avens/server/cmd/server").CombinedOutput(); err != nil {
		log.Panicf("build %s: %v\n%s", binaryPath, err, output)
	}
	m.Run()
}

// CreateCommand inherits only PostgreSQL's variables, so that no real provider is configured.
func CreateCommand(t testing.TB, variables ...string) *exec.Cmd {
	t.Helper()
	command := exec.CommandContext(t.Context(), binaryPath)
	inherited := slices.DeleteFunc(os.Environ(), func(variable string) bool { return !strings.HasPrefix(variable, "PG") })
	command.Env = slices.Concat(inherited, []string{"HTTP_ADDRESS=127.0.0.1:0"}, variables)
	return command
}

// CreateConfiguredCommand adds the required variables, with a local SMTP server whose messages it returns.
func CreateConfiguredCommand(t testing.TB, databaseURL string, variables ...string) (*exec.Cmd, <-chan string) {
	t.Helper()
	smtp, messages := StartSMTPServer(t)
	required := []string{
		"DATABASE_URL=" + databaseURL, "SESSION_SECRET=" + SessionSecret,
		"SMTP_HOST=" + smtp.Host, "SMTP_PORT=" + strconv.Itoa(smtp.Port), "SMTP_SECURITY=" + smtp.Security, "SMTP_FROM=" + smtp.From,
	}
	return CreateCommand(t, slices.Concat(required, variables)...), messages
}

// StartProcess returns once the binary listens. It is killed when the test ends.
func StartProcess(t testing.TB, databaseURL string, variables ...string) *Process {
	t.Helper()
	command, messages := CreateConfiguredCommand(t, databaseURL, variables...)
	logFile, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	defer logFile.Close()
	command.Stderr = logFile
	require.NoError(t, command.Start())
	t.Cleanup(func() {
		if command.ProcessState == nil {
			assert.EqualError(t, command.Wait(), "signal: killed")
		}
	})

	httpClient := &http.Client{Transport: &http.Transport{}}
	t.Cleanup(httpClient.CloseIdleConnections)
	server := &Server{URL: "http://" + waitForAddress(t, logFile.Name()), httpClient: httpClient}
	return &Process{Server: server, Command: command, Messages: messages}
}

func waitForAddress(t testing.TB, logPath string) string {
	t.Helper()
	var match [][]byte
	require.EventuallyWithT(t, func(collector *assert.CollectT) {
		content, err := os.ReadFile(logPath)
		require.NoError(collector, err)
		match = addressPattern.FindSubmatch(content)
		assert.NotNil(collector, match, "log: %s", content)
	}, WaitTimeout, PollInterval)
	return string(match[1])
}
