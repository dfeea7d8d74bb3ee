package postgres_test

import (
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

var backupCommandPattern = regexp.MustCompile(`(?m)^pg_(dump|restore) .+$`)

// restoreBackup runs the commands of docs/deployment.md and starts a replica on the copy.
func restoreBackup(t *testing.T, server *apitest.Server) *apitest.Server {
	t.Helper()
	document, err := os.ReadFile("../../../docs/deployment.md")
	require.NoError(t, err)
	commandLines := backupCommandPattern.FindAllString(string(document), -1)
	require.Len(t, commandLines, 2)

	restored, outputDirectory := *server, t.TempDir()
	restored.DatabaseURL = apitest.CreateEmptyDatabase(t)
	for _, commandLine := range commandLines {
		command := exec.CommandContext(t.Context(), "sh", "-c", commandLine)
		command.Dir = outputDirectory
		command.Env = append(os.Environ(), "DATABASE_URL="+server.DatabaseURL, "RESTORE_URL="+restored.DatabaseURL)
		output, err := command.CombinedOutput()
		require.NoError(t, err, "%s: %s", commandLine, output)
	}
	return restored.StartReplica(t)
}

func TestRestoreReproducesEveryTable(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patient := server.CreateSubscriber(t)
	patient.SubmitQuestionnaire(t, openapi.QuestionnaireKindRisk, nil)
	patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-08", "pain": nil, "note": "Fièvre\n\\N"})
	patient.CreateTreatment(t)
	patient.CreateExamWithAttachment(t)
	patient.BookAppointment(t, server.CreateMidwife(t), apitest.StartTime.AddDate(0, 0, 2))
	server.RunAllJobs(t)

	restored := restoreBackup(t, server)

	assert.Equal(t, server.DumpTables(t), restored.DumpTables(t))
}

func TestEditAfterRestoreReachesDeviceThatSyncedAfterBackup(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patient := server.CreateSubscriber(t)
	restoredPatient := patient.UseReplica(restoreBackup(t, server))
	for pain := range 3 {
		patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-08", "pain": pain})
	}
	cursor := apitest.DecodeBody[openapi.CycleDayList](t, patient.Get(t, "/cycle-days")).SyncVersion
	server.Clock.Advance(time.Minute)

	restoredPatient.SaveChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-09", "pain": 6})

	response := restoredPatient.Get(t, fmt.Sprintf("/cycle-days?sinceVersion=%d", cursor))
	assert.Len(t, apitest.DecodeBody[openapi.CycleDayList](t, response).CycleDays, 1)
}
