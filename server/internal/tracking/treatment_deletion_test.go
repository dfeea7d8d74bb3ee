package tracking_test

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

func buildDeletion(treatmentID uuid.UUID) apitest.Change {
	return apitest.Change{"id": treatmentID, "isDeleted": true}
}

func createTreatmentWithDose(t *testing.T) (*apitest.Client, uuid.UUID) {
	t.Helper()
	patient, treatmentID := apitest.NewServer(t).CreateSubscriber(t), uuid.New()
	patient.SaveChanges(t, "/treatments", replaceField(apitest.BuildNewTreatment(treatmentID), "reminderTime", "08:00"))
	patient.SaveChanges(t, "/treatment-logs", buildDose(treatmentID, true))
	return patient, treatmentID
}

func assertTreatmentIsErased(t *testing.T, patient *apitest.Client) {
	t.Helper()
	treatments := listTreatments(t, patient)
	require.Len(t, treatments, 1)
	actual := treatments[0]
	assert.Equal(t, new(true), actual.IsDeleted)
	assert.Equal(t, "Deleted", actual.Name)
	assert.Empty(t, actual.Dose)
	assert.False(t, actual.Active)
	assert.True(t, actual.ReminderTime.IsNull())
}

func TestDeletionErasesTreatment(t *testing.T) {
	t.Parallel()
	patient, treatmentID := createTreatmentWithDose(t)

	patient.SaveChanges(t, "/treatments", buildDeletion(treatmentID))

	assertTreatmentIsErased(t, patient)
}

func TestErasedDosesReachOtherDevices(t *testing.T) {
	t.Parallel()
	patient, treatmentID := createTreatmentWithDose(t)
	syncVersion := apitest.DecodeBody[openapi.TreatmentLogList](t, patient.Get(t, "/treatment-logs")).SyncVersion

	patient.SaveChanges(t, "/treatments", buildDeletion(treatmentID))

	actual := apitest.DecodeBody[openapi.TreatmentLogList](t, patient.Get(t, fmt.Sprintf("/treatment-logs?sinceVersion=%d", syncVersion)))
	assertSameJSON(t, []apitest.Change{replaceField(buildDose(treatmentID, false), "dose", "")}, actual.TreatmentLogs)
}

func TestLaterEditDoesNotRestoreDeletedTreatment(t *testing.T) {
	t.Parallel()
	patient, treatmentID := createTreatmentWithDose(t)
	patient.SaveChanges(t, "/treatments", buildDeletion(treatmentID))

	patient.SaveChanges(t, "/treatments", replaceField(buildEditedTreatment(treatmentID), "isDeleted", false))

	assertTreatmentIsErased(t, patient)
}

func TestLaterDoseOfDeletedTreatmentIsStoredAsNotTaken(t *testing.T) {
	t.Parallel()
	patient, treatmentID := createTreatmentWithDose(t)
	patient.SaveChanges(t, "/treatments", buildDeletion(treatmentID))

	patient.SaveChanges(t, "/treatment-logs", buildDose(treatmentID, true))

	assertSameJSON(t, []apitest.Change{replaceField(buildDose(treatmentID, false), "dose", "")}, listDoses(t, patient))
}

func TestDeletionOfAnotherUsersTreatmentChangesNothing(t *testing.T) {
	t.Parallel()
	patient, treatmentID := createTreatmentWithDose(t)

	response := patient.Server.CreateSubscriber(t).PutChanges(t, "/treatments", buildDeletion(treatmentID))

	assert.Equal(t, []string{"not_found"}, apitest.DecodeResultCodes(t, response))
	assertSameJSON(t, []apitest.Change{buildDose(treatmentID, true)}, listDoses(t, patient))
}
