package main

import (
	"log/slog"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

// runSeed seeds as one start of the development server does, on server's clock.
func runSeed(t *testing.T, server *apitest.Server) error {
	t.Helper()
	return seedDatabase(t.Context(), buildDependencies(server.Pool, server.Clock, slog.New(slog.DiscardHandler)))
}

func createSeededServer(t *testing.T) *apitest.Server {
	t.Helper()
	server := apitest.NewServer(t)
	require.NoError(t, runSeed(t, server))
	return server
}

func TestMemberHasExamReport(t *testing.T) {
	t.Parallel()
	member := createSeededServer(t).SignIn(t, "member@avens.test")

	var reports [][]byte
	for _, exam := range apitest.DecodeBody[openapi.ExamList](t, member.Get(t, "/exams")).Exams {
		if exam.Attachment != nil {
			reports = append(reports, member.Get(t, apitest.BuildAttachmentPath(exam.ID)).Body)
		}
	}

	assert.Equal(t, [][]byte{ultrasoundReport}, reports)
}

func TestLaterStartReplacesJoinableAppointment(t *testing.T) {
	t.Parallel()
	server := createSeededServer(t)
	server.SetClock(server.Clock.Now().AddDate(0, 0, 3))

	require.NoError(t, runSeed(t, server))

	member := server.SignIn(t, "member@avens.test")
	var joinStatuses []int
	for _, appointment := range apitest.DecodeBody[openapi.AppointmentList](t, member.Get(t, "/appointments")).Appointments {
		if appointment.Status == openapi.AppointmentStatusBooked {
			joinStatuses = append(joinStatuses, member.Post(t, "/appointments/"+appointment.ID.String()+"/call", nil).Status)
		}
	}
	assert.Equal(t, []int{http.StatusOK}, joinStatuses)
}

func TestStartSucceedsAfterTestLoginIsErased(t *testing.T) {
	t.Parallel()
	for name, userID := range map[string]uuid.UUID{"member": memberUserID, "midwife": midwifeUserID} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			server := createSeededServer(t)
			require.NoError(t, server.App.Services.Deletion.RequestDeletion(t.Context(), userID))
			server.SetClock(server.Clock.Now().AddDate(0, 0, 8))
			server.RunJob(t, "erase_deleted_users")

			assert.NoError(t, runSeed(t, server))
		})
	}
}
