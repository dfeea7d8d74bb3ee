package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

func TestBookAppointmentReturnsDeadlines(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := f.bookAppointment(t)

	assert.Equal(t, slotStart.Add(-24*time.Hour), actual.CancelDeadline)
	assert.Equal(t, slotStart.Add(-10*time.Minute), actual.JoinOpensAt)
	assert.Equal(t, slotStart.Add(time.Hour), actual.JoinClosesAt)
}

func TestBookAppointmentReturnsCentre(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.server.CreateCentre(t)
	slot := f.createCentreSlot(t, expected.ID, slotStart)

	assert.Equal(t, &expected, decodeAppointment(t, f.patient.BookSlot(t, slot.ID)).Centre)
}

func TestBookAppointmentRequiresScore(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slot := f.midwife.CreateSlot(t, slotStart)

	assert.Equal(t, "score_required", f.server.CreatePatient(t).BookSlot(t, slot.ID).ErrorCode)
}

func TestRefusedBookingReleasesHold(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slot := f.midwife.CreateSlot(t, slotStart)

	f.server.CreatePatient(t).BookSlot(t, slot.ID)

	assert.Equal(t, []uuid.UUID{slot.ID}, f.patient.ListSlotIDs(t, ""))
}

func TestBookAppointmentRejectsStartedSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slot := f.midwife.CreateSlot(t, slotStart)
	f.server.SetClock(slotStart)

	assert.Equal(t, "slot_in_past", f.patient.BookSlot(t, slot.ID).ErrorCode)
}

func TestBookAppointmentReportsRemovedSlotAsTaken(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	assert.Equal(t, "slot_taken", f.patient.BookSlot(t, uuid.New()).ErrorCode)
}

func TestBookAppointmentRejectsOverlap(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(t)
	slot := f.server.CreateMidwife(t).CreateSlot(t, slotStart.Add(15*time.Minute))

	assert.Equal(t, "appointment_overlap", f.patient.BookSlot(t, slot.ID).ErrorCode)
}

func TestBookAppointmentAcceptsAdjacentSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(t)
	slot := f.midwife.CreateSlot(t, slotStart.Add(30*time.Minute))

	assert.Equal(t, http.StatusOK, f.patient.BookSlot(t, slot.ID).Status)
}

func TestStartedAppointmentDoesNotCountTowardLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(t)
	f.patient.BookAppointment(t, f.midwife, slotStart.AddDate(0, 0, 1))
	slot := f.midwife.CreateSlot(t, slotStart.AddDate(0, 0, 2))
	f.server.SetClock(slotStart)

	assert.Equal(t, http.StatusOK, f.patient.BookSlot(t, slot.ID).Status)
}

func TestParallelBookingsOfOneSlotBookItOnce(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slot := f.midwife.CreateSlot(t, slotStart)
	replicas := []*apitest.Server{f.server, f.server.StartReplica(t)}
	patients := make([]*apitest.Client, 20)
	for index := range patients {
		patients[index] = f.server.CreateScoredPatient(t).UseReplica(replicas[index%2])
	}

	actual := apitest.CountParallelResults(20, func(index int) apitest.Response { return patients[index].BookSlot(t, slot.ID) })

	assert.Equal(t, map[string]int{"ok": 1, "slot_taken": 19}, actual)
	assert.Equal(t, 1, f.server.CountRows(t, "appointments"))
}

func TestParallelBookingsByOnePatientStopAtTwo(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// Separate midwives, so that only the patient's lock serializes the requests.
	slots := make([]openapi.Slot, 6)
	for index := range slots {
		slots[index] = f.server.CreateMidwife(t).CreateSlot(t, slotStart.AddDate(0, 0, index))
	}

	actual := apitest.CountParallelResults(6, func(index int) apitest.Response { return f.patient.BookSlot(t, slots[index].ID) })

	assert.Equal(t, map[string]int{"ok": 2, "appointment_limit_reached": 4}, actual)
	assert.Equal(t, 4, f.server.CountRows(t, "slots WHERE status = 'open'"))
}

func TestParallelRetriesReturnOneAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := openapi.BookingInput{ID: uuid.New(), SlotID: f.midwife.CreateSlot(t, slotStart).ID}

	actual := apitest.CountParallelResults(6, func(int) apitest.Response { return f.patient.Post(t, "/appointments", input) })

	assert.Equal(t, map[string]int{"ok": 6}, actual)
	assert.Equal(t, 1, f.server.CountRows(t, "appointments"))
}

func TestBookingRetryReturnsAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.bookAppointment(t)

	response := f.patient.Post(t, "/appointments", openapi.BookingInput{ID: expected.ID, SlotID: *expected.SlotID})

	assert.Equal(t, expected, decodeAppointment(t, response))
}

func TestBookingRetryAfterCancellationLeavesSlotOpen(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	f.patient.CancelAppointment(t, appointment.ID)

	f.patient.Post(t, "/appointments", openapi.BookingInput{ID: appointment.ID, SlotID: *appointment.SlotID})

	assert.Equal(t, []uuid.UUID{*appointment.SlotID}, f.patient.ListSlotIDs(t, ""))
}

func TestBookAppointmentRejectsIDOfAnotherAppointment(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := openapi.BookingInput{ID: f.bookAppointment(t).ID, SlotID: f.midwife.CreateSlot(t, slotStart.Add(time.Hour)).ID}

	assert.Equal(t, "id_conflict", f.server.CreateScoredPatient(t).Post(t, "/appointments", input).ErrorCode)
}

func TestBookingCommitsFiveMinuteHoldFirst(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	input := openapi.BookingInput{ID: uuid.New(), SlotID: f.midwife.CreateSlot(t, slotStart).ID}
	tx, err := f.server.Pool.Begin(t.Context())
	require.NoError(t, err)
	require.NoError(t, postgres.LockUser(t.Context(), tx, f.patient.ID))
	responses := make(chan apitest.Response, 1)

	go func() { responses <- f.patient.Post(t, "/appointments", input) }()

	assert.Eventually(t, func() bool {
		return f.server.CountRows(t, "slots WHERE status = 'held' AND held_until = $1 AND held_appointment_id = $2",
			apitest.StartTime.Add(5*time.Minute), input.ID) == 1
	}, apitest.WaitTimeout, apitest.PollInterval)
	require.NoError(t, tx.Rollback(t.Context()))
	assert.Equal(t, http.StatusOK, (<-responses).Status)
}

func TestBookingRetryResumesOwnHold(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointmentID := uuid.New()
	slot := f.createHeldSlot(t, appointmentID)

	response := f.patient.Post(t, "/appointments", openapi.BookingInput{ID: appointmentID, SlotID: slot.ID})

	assert.Equal(t, http.StatusOK, response.Status)
}

func TestHoldBlocksAnotherBooking(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slot := f.createHeldSlot(t, uuid.New())
	f.server.Clock.Advance(5*time.Minute - time.Second)

	assert.Equal(t, "slot_taken", f.patient.BookSlot(t, slot.ID).ErrorCode)
}

func TestExpiredHoldCountsAsOpenBeforeJobRuns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slot := f.createHeldSlot(t, uuid.New())
	f.server.Clock.Advance(5 * time.Minute)

	assert.Equal(t, []openapi.Slot{slot}, apitest.DecodeBody[openapi.SlotList](t, f.patient.Get(t, "/slots")).Slots)
	assert.Equal(t, http.StatusOK, f.patient.BookSlot(t, slot.ID).Status)
}

func TestHoldExpiryJobReopensSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.createHeldSlot(t, uuid.New())
	f.server.Clock.Advance(5 * time.Minute)

	f.server.RunJob(t, "release_expired_holds")

	assert.Equal(t, 1, f.server.CountRows(t, "slots WHERE status = 'open'"))
}
