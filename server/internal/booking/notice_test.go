package booking_test

import (
	"context"
	"errors"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/app"
	"avens/server/internal/mail"
	"avens/server/internal/openapi"
)

// blockingMailer stands for an SMTP server that accepts the connection and never answers.
type blockingMailer struct{}

func (blockingMailer) SendMessage(ctx context.Context, _ mail.Message) error {
	<-ctx.Done()
	return ctx.Err()
}

// deliverNotices attempts every due notice and returns the subjects of those that recipient has
// received.
func (f fixture) deliverNotices(t *testing.T, recipient *apitest.Client) []string {
	t.Helper()
	f.server.RunJob(t, "send_booking_notices")

	var subjects []string
	for _, message := range f.server.Mailer.ListMessages() {
		if message.To == recipient.Email && strings.Contains(message.Subject, "appointment") {
			subjects = append(subjects, message.Subject)
		}
	}
	return subjects
}

func TestMidwifeIsNotifiedOfEachPatientAction(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	rescheduleAppointment(t, f.patient, appointment.ID, f.midwife.CreateSlot(t, slotStart.Add(time.Hour)).ID)
	f.patient.CancelAppointment(t, appointment.ID)

	expected := []string{"You have a new appointment", "An appointment has moved", "An appointment was cancelled"}
	assert.Equal(t, expected, f.deliverNotices(t, f.midwife))
}

func TestPatientIsNotifiedOfMidwifeCancellation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	f.midwife.CancelAppointment(t, f.bookAppointment(t).ID)

	assert.Equal(t, []string{"An appointment was cancelled"}, f.deliverNotices(t, f.patient))
}

func TestChangeOfMidwifeNotifiesBoth(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	newMidwife := f.server.CreateMidwife(t)

	rescheduleAppointment(t, f.patient, f.bookAppointment(t).ID, newMidwife.CreateSlot(t, slotStart).ID)

	assert.Equal(t, []string{"You have a new appointment", "An appointment was cancelled"}, f.deliverNotices(t, f.midwife))
	assert.Equal(t, []string{"You have a new appointment"}, f.deliverNotices(t, newMidwife))
}

func TestNoticesRevealNoHealthInformation(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.midwife.CancelAppointment(t, f.bookAppointment(t).ID)

	require.NotEmpty(t, f.deliverNotices(t, f.patient))

	for _, message := range f.server.Mailer.ListMessages() {
		assert.NotRegexp(t, `(?i)endometriosis|period|pain|midwife|maya|claire`, message.Subject+message.Body)
	}
}

func TestBookingDoesNotWaitForMailServer(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	replica := f.server.StartReplica(t, func(dependencies *app.Dependencies) { dependencies.Mailer = blockingMailer{} })

	actual := f.patient.UseReplica(replica).BookAppointment(t, f.midwife, slotStart)

	assert.Equal(t, openapi.AppointmentStatusBooked, actual.Status)
}

func TestFailedNoticeIsRetried(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.server.Mailer.SetError(errors.New("connection refused"))
	f.bookAppointment(t)
	require.Empty(t, f.deliverNotices(t, f.midwife))

	f.server.Mailer.SetError(nil)
	f.server.Clock.Advance(5 * time.Minute)

	assert.Equal(t, []string{"You have a new appointment"}, f.deliverNotices(t, f.midwife))
}

func TestNoticeIsDiscardedAfterOneDay(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(t)

	f.server.Clock.Advance(24*time.Hour + time.Second)

	assert.Empty(t, f.deliverNotices(t, f.midwife))
}
