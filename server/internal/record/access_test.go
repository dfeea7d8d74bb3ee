package record_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

func listAccesses(t *testing.T, patient *apitest.Client) []openapi.RecordAccess {
	t.Helper()
	return apitest.DecodeBody[openapi.RecordAccessList](t, patient.Get(t, "/record-accesses")).Accesses
}

// advancePastAccessLimit completes the appointment and sets the clock to 12 months plus offset after it.
func (f *careFixture) advancePastAccessLimit(t *testing.T, offset time.Duration) {
	t.Helper()
	f.midwife.CompleteAppointment(t, f.appointment)
	f.server.SetClock(f.appointment.StartsAt.AddDate(1, 0, 0).Add(offset))
	f.midwife = f.server.SignIn(t, f.midwife.Email)
}

func TestMidwifeReadsRecordForTwelveMonths(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)

	fixture.advancePastAccessLimit(t, 0)

	assert.Equal(t, fixture.patient.ID, fixture.readSummary(t).Patient.ID)
}

func TestMidwifeWithoutAccessReadsNothing(t *testing.T) {
	t.Parallel()
	for name, removeAccess := range map[string]func(*testing.T, *careFixture){
		"another midwife":    func(t *testing.T, f *careFixture) { f.midwife = f.server.CreateMidwife(t) },
		"cancelled":          func(t *testing.T, f *careFixture) { f.patient.CancelAppointment(t, f.appointment.ID) },
		"over 12 months ago": func(t *testing.T, f *careFixture) { f.advancePastAccessLimit(t, time.Second) },
		"no-show": func(t *testing.T, f *careFixture) {
			f.server.SetClock(f.appointment.StartsAt)
			f.midwife.SaveOutcome(t, f.appointment.ID, openapi.OutcomeInputStatusNoShow)
		},
		"deletion requested": func(t *testing.T, f *careFixture) {
			f.midwife.CompleteAppointment(t, f.appointment)
			f.patient.Delete(t, "/me")
		},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			fixture := createCareFixture(t)

			removeAccess(t, &fixture)

			assert.Equal(t, http.StatusNotFound, fixture.midwife.Get(t, fixture.summaryPath).Status)
			assert.Equal(t, http.StatusNotFound, fixture.midwife.Get(t, fixture.attachmentPath).Status)
			assert.Empty(t, fixture.listPatients(t))
			assert.Zero(t, fixture.server.CountRows(t, "record_accesses"))
		})
	}
}

func TestUserWhoLostMidwifeRoleCannotReadAttachment(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)
	fixture.midwife.RevokeMidwifeRole(t)

	assert.Equal(t, http.StatusNotFound, fixture.midwife.Get(t, fixture.attachmentPath).Status)
}

func TestMidwifeReadsAttachment(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)

	assert.Equal(t, apitest.SamplePDF, string(fixture.midwife.Get(t, fixture.attachmentPath).Body))
}

func TestEachReadIsLoggedNewestFirst(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)
	for _, resourcePath := range []string{fixture.summaryPath, fixture.summaryPath, fixture.attachmentPath} {
		fixture.midwife.Get(t, resourcePath)
		fixture.server.Clock.Advance(time.Minute)
	}

	var actual []string
	for _, access := range listAccesses(t, fixture.patient) {
		actual = append(actual, fmt.Sprintf("%s %s %s", access.AccessedAt.Format("15:04"), access.MidwifeName, access.Resource))
	}

	assert.Equal(t, []string{"12:02 Claire Martin attachment", "12:01 Claire Martin summary", "12:00 Claire Martin summary"}, actual)
}

func TestReadByOwnerIsNotLogged(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)

	require.Equal(t, http.StatusOK, fixture.patient.Get(t, fixture.attachmentPath).Status)

	assert.Empty(t, listAccesses(t, fixture.patient))
}

func TestAccessLogOmitsOtherPatients(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)
	fixture.readSummary(t)

	assert.Empty(t, listAccesses(t, fixture.server.CreatePatient(t)))
}

func TestAccessLogKeepsReadsByDeletedMidwife(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)
	fixture.readSummary(t)

	fixture.midwife.Delete(t, "/me")

	accesses := listAccesses(t, fixture.patient)
	require.Len(t, accesses, 1)
	assert.Equal(t, "Former midwife", accesses[0].MidwifeName)
}
