package httpapi_test

import (
	"io"
	"log/slog"
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/app"
)

// tokenPrefix starts every JSON Web Token.
const tokenPrefix = "eyJ"

var confidentialValues = []string{
	"@example.com", signInCode, tokenPrefix, appleCredential, recordText, privateText, requestText,
	"period_pain", "severe", "heavy", "cramps", "pelvis", "Dienogest",
}

// withLogOutput omits durations, whose digits could match signInCode.
func withLogOutput(output io.Writer) apitest.Option {
	omitDuration := func(_ []string, attribute slog.Attr) slog.Attr {
		if attribute.Value.Kind() == slog.KindDuration {
			return slog.Attr{}
		}
		return attribute
	}
	return func(dependencies *app.Dependencies) {
		dependencies.Logger = slog.New(slog.NewTextHandler(output, &slog.HandlerOptions{Level: slog.LevelDebug, ReplaceAttr: omitDuration}))
	}
}

func createLogFile(t *testing.T) *os.File {
	t.Helper()
	file, err := os.Create(filepath.Join(t.TempDir(), "server.log"))
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, file.Close()) })
	return file
}

func assertNoConfidentialValue(t *testing.T, logFile *os.File, expectedEntry string) {
	t.Helper()
	content, err := os.ReadFile(logFile.Name())
	require.NoError(t, err)
	require.Contains(t, string(content), expectedEntry)
	for _, value := range confidentialValues {
		assert.NotContains(t, string(content), value)
	}
}

func TestFullJourneyLogsNothingConfidential(t *testing.T) {
	t.Parallel()
	for _, callerName := range []string{"owner", "booked midwife"} {
		t.Run(callerName, func(t *testing.T) {
			t.Parallel()
			logFile := createLogFile(t)
			s := createScenario(t, withLogOutput(logFile))

			s.callEveryOperation(t, callerName)
			s.server.SetClock(apitest.StartTime.AddDate(0, 1, 0))
			s.server.RunAllJobs(t)

			assertNoConfidentialValue(t, logFile, "method=DELETE route=/me status=204")
		})
	}
}

func TestFailedWritesLogNothingConfidential(t *testing.T) {
	t.Parallel()
	logFile := createLogFile(t)
	s := createScenario(t, withLogOutput(logFile))
	// PostgreSQL quotes the whole row in the error for a violated constraint.
	for tableName := range s.dumpUserTables(t) {
		s.server.ExecuteSQL(t, `ALTER TABLE `+tableName+` ADD CHECK (false) NOT VALID`)
	}

	requests := s.buildRequests(t)
	for _, row := range accessMatrix {
		current := requests[row.operationID]
		current.sendAs(t, s.selectCaller(current))
	}

	assertNoConfidentialValue(t, logFile, "method=PUT route=/cycle-days status=500")
}
