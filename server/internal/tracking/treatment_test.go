package tracking_test

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

func buildDose(treatmentID uuid.UUID, isTaken bool) apitest.Change {
	return apitest.Change{"treatmentId": treatmentID, "date": today, "taken": isTaken, "dose": "2 mg"}
}

func buildEditedTreatment(treatmentID uuid.UUID) apitest.Change {
	return apitest.Change{
		"id": treatmentID, "name": "Patch", "dose": "", "schedule": "weekly", "active": false,
		"startDate": "2026-12-01", "endDate": today, "weekday": 0, "reminderTime": "08:00",
	}
}

func replaceField(change apitest.Change, name string, value any) apitest.Change {
	copied := maps.Clone(change)
	copied[name] = value
	return copied
}

func listTreatments(t *testing.T, patient *apitest.Client) []openapi.Treatment {
	t.Helper()
	return apitest.DecodeBody[openapi.TreatmentList](t, patient.Get(t, "/treatments")).Treatments
}

func listDoses(t *testing.T, patient *apitest.Client) []openapi.TreatmentLog {
	t.Helper()
	return apitest.DecodeBody[openapi.TreatmentLogList](t, patient.Get(t, "/treatment-logs")).TreatmentLogs
}

func TestTreatmentCanBeEditedInBatchThatCreatesIt(t *testing.T) {
	t.Parallel()
	patient, treatmentID := apitest.NewServer(t).CreateSubscriber(t), uuid.New()

	patient.SaveChanges(t, "/treatments", apitest.BuildNewTreatment(treatmentID), buildEditedTreatment(treatmentID))

	assertSameJSON(t, []apitest.Change{buildEditedTreatment(treatmentID)}, listTreatments(t, patient))
}

func TestRetriedCreationKeepsLaterEdit(t *testing.T) {
	t.Parallel()
	patient, treatmentID := apitest.NewServer(t).CreateSubscriber(t), uuid.New()
	creation := replaceField(apitest.BuildNewTreatment(treatmentID), "updatedAt", oneMinuteAgo)
	patient.SaveChanges(t, "/treatments", creation, buildEditedTreatment(treatmentID))

	patient.SaveChanges(t, "/treatments", creation)

	assertSameJSON(t, []apitest.Change{buildEditedTreatment(treatmentID)}, listTreatments(t, patient))
}

func TestEachTreatmentFieldHasItsOwnTimestamp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, name := range []string{"name", "dose", "schedule", "active", "startDate", "endDate", "weekday", "reminderTime"} {
		t.Run(name, func(t *testing.T) {
			patient, treatmentID := server.CreateSubscriber(t), uuid.New()
			creation := replaceField(apitest.BuildNewTreatment(treatmentID), "updatedAt", oneMinuteAgo)
			latestValue := creation[name]
			patient.SaveChanges(t, "/treatments", creation, apitest.Change{"id": treatmentID, name: latestValue})

			patient.SaveChanges(t, "/treatments", replaceField(buildEditedTreatment(treatmentID), "updatedAt", oneMinuteAgo))

			expected := replaceField(buildEditedTreatment(treatmentID), name, latestValue)
			assertSameJSON(t, []apitest.Change{expected}, listTreatments(t, patient))
		})
	}
}

func TestTreatmentChangeKeepsOmittedFields(t *testing.T) {
	t.Parallel()
	patient, treatmentID := apitest.NewServer(t).CreateSubscriber(t), uuid.New()
	patient.SaveChanges(t, "/treatments", buildEditedTreatment(treatmentID))

	patient.SaveChanges(t, "/treatments", apitest.Change{"id": treatmentID, "reminderTime": nil})

	assertSameJSON(t, []apitest.Change{replaceField(buildEditedTreatment(treatmentID), "reminderTime", nil)}, listTreatments(t, patient))
}

func TestRejectedTreatmentDoesNotBlockOthers(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)
	validTreatment := apitest.BuildNewTreatment(uuid.New())

	response := patient.PutChanges(t, "/treatments",
		apitest.Change{"id": uuid.New(), "name": "Incomplete"},
		replaceField(apitest.BuildNewTreatment(uuid.New()), "name", "a\x00b"),
		replaceField(apitest.BuildNewTreatment(uuid.New()), "dose", "a\x00b"),
		validTreatment)

	assert.Equal(t, []string{"not_found", "invalid_value", "invalid_value", "accepted"}, apitest.DecodeResultCodes(t, response))
	assertSameJSON(t, []apitest.Change{validTreatment}, listTreatments(t, patient))
}

func TestTreatmentOfAnotherUserCannotChange(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner := server.CreateSubscriber(t)
	treatmentID := owner.CreateTreatment(t)

	response := server.CreateSubscriber(t).PutChanges(t, "/treatments", buildEditedTreatment(treatmentID))

	assert.Equal(t, []string{"not_found"}, apitest.DecodeResultCodes(t, response))
	assertSameJSON(t, []apitest.Change{apitest.BuildNewTreatment(treatmentID)}, listTreatments(t, owner))
}

func TestLatestDoseChangeWins(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)
	treatmentID := patient.CreateTreatment(t)
	earlier, later := replaceField(buildDose(treatmentID, true), "updatedAt", oneMinuteAgo), buildDose(treatmentID, false)

	patient.SaveChanges(t, "/treatment-logs", earlier, later, earlier)

	assertSameJSON(t, []apitest.Change{later}, listDoses(t, patient))
}

func TestEditingTreatmentKeepsPastDoses(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)
	treatmentID := patient.CreateTreatment(t)
	patient.SaveChanges(t, "/treatment-logs", buildDose(treatmentID, true))

	patient.SaveChanges(t, "/treatments", buildEditedTreatment(treatmentID))

	assertSameJSON(t, []apitest.Change{buildDose(treatmentID, true)}, listDoses(t, patient))
}

func TestRejectedDoseDoesNotBlockOthers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patient := server.CreateSubscriber(t)
	validDose := buildDose(patient.CreateTreatment(t), true)

	response := patient.PutChanges(t, "/treatment-logs",
		buildDose(uuid.New(), true),
		buildDose(server.CreateSubscriber(t).CreateTreatment(t), true),
		replaceField(validDose, "dose", "a\x00b"),
		replaceField(validDose, "date", "2027-01-11"),
		validDose)

	assert.Equal(t, []string{"not_found", "not_found", "invalid_value", "future_date", "accepted"}, apitest.DecodeResultCodes(t, response))
	assertSameJSON(t, []apitest.Change{validDose}, listDoses(t, patient))
}
