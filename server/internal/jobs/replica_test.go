package jobs_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

// runJobsOnTwoReplicas runs every job on two replicas in parallel, together with otherWork.
func runJobsOnTwoReplicas(t *testing.T, server *apitest.Server, otherWork ...func()) {
	t.Helper()
	replicas := []*apitest.Server{server, server.StartReplica(t)}
	var group sync.WaitGroup
	for _, work := range otherWork {
		group.Go(work)
	}
	for _, replica := range replicas {
		group.Go(func() { replica.RunAllJobs(t) })
	}
	group.Wait()
}

func TestTwoReplicasSendEachNoticeOnce(t *testing.T) {
	t.Parallel()
	const noticeCount = 20
	server := apitest.NewServer(t)
	midwife := server.CreateMidwife(t)
	server.ExecuteSQL(t, `
		INSERT INTO booking_notices (user_id, kind, created_at, next_attempt_at)
		SELECT $1, 'booked', $2, $2 FROM generate_series(1, $3)`, midwife.ID, apitest.StartTime, noticeCount)
	earlierCount := len(server.Mailer.ListMessages())

	runJobsOnTwoReplicas(t, server)

	assert.Len(t, server.Mailer.ListMessages(), earlierCount+noticeCount)
}

func TestTwoReplicasAnnounceCallWindowOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patient := server.CreateScoredPatient(t)
	appointment := patient.BookAppointment(t, server.CreateMidwife(t), apitest.StartTime.Add(time.Hour))
	socket := patient.OpenSocket(t)
	socket.DrainEvents(t)
	server.SetClock(appointment.JoinOpensAt)

	runJobsOnTwoReplicas(t, server)

	expected := []openapi.ServerEvent{{Type: openapi.ServerEventTypeCallWindowOpened, AppointmentID: &appointment.ID}}
	assert.Equal(t, expected, socket.DrainEvents(t))
}

func TestTwoReplicasReopenNoSlotBookedAfterItsHoldExpired(t *testing.T) {
	t.Parallel()
	const slotCount = 8
	server := apitest.NewServer(t)
	midwife := server.CreateMidwife(t)
	var bookings []func()
	for index := range slotCount {
		patient, slot := server.CreateScoredPatient(t), midwife.CreateSlot(t, apitest.StartTime.AddDate(0, 0, 2+index))
		bookings = append(bookings, func() { assert.Empty(t, patient.BookSlot(t, slot.ID).ErrorCode) })
	}
	server.ExecuteSQL(t, `UPDATE slots SET status = 'held', held_until = $1, held_appointment_id = gen_random_uuid()`, apitest.StartTime)

	runJobsOnTwoReplicas(t, server, bookings...)

	assert.Equal(t, slotCount, server.CountRows(t, "slots WHERE status = 'booked'"))
}
