package tracking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

// createLapsedPatient returns a patient with one treatment, whose entitlement ended an hour after
// apitest.StartTime, and advances the clock by three days.
func createLapsedPatient(t *testing.T) (*apitest.Client, uuid.UUID) {
	t.Helper()
	server := apitest.NewServer(t)
	patient := server.CreateSubscriber(t)
	treatmentID := patient.CreateTreatment(t)
	server.Clock.Advance(72 * time.Hour)
	patient.SetSubscription(t, openapi.SubscriptionStatusExpired, apitest.StartTime.Add(time.Hour))
	return patient, treatmentID
}

func TestLoggingNeedsSubscription(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)

	response := patient.PutChanges(t, "/cycle-days", apitest.Change{"date": today, "pain": 6})

	assert.Equal(t, http.StatusPaymentRequired, response.Status)
	assert.Empty(t, listDays(t, patient, 0).CycleDays)
}

func TestLapsedSubscriptionRefusesNewData(t *testing.T) {
	t.Parallel()
	patient, treatmentID := createLapsedPatient(t)
	for endpoint, changes := range map[string][]apitest.Change{
		"/cycle-days": {
			{"date": today, "pain": 0},
			{"date": today, "flow": "none"},
			{"date": today, "symptoms": []string{"cramps"}},
			{"date": today, "painLocations": []string{"legs"}},
			{"date": today, "activityImpact": "none"},
			{"date": today, "pain": nil, "note": "Tired"},
			{"date": "2027-01-11", "pain": 6, "updatedAt": apitest.StartTime},
		},
		"/treatments": {
			replaceField(apitest.BuildNewTreatment(uuid.New()), "active", false),
			{"id": treatmentID, "active": true},
			{"id": treatmentID, "endDate": nil},
			{"id": treatmentID, "reminderTime": "08:00"},
			{"id": treatmentID, "active": false, "name": "Renamed"},
		},
		"/treatment-logs": {buildDose(treatmentID, true)},
	} {
		for _, change := range changes {
			assert.Equal(t, "subscription_required", patient.PutChanges(t, endpoint, change).ErrorCode, "%s %v", endpoint, change)
		}
	}
}

func TestLapsedSubscriptionAcceptsRemovals(t *testing.T) {
	t.Parallel()
	patient, treatmentID := createLapsedPatient(t)
	for endpoint, changes := range map[string][]apitest.Change{
		"/cycle-days": {buildClearedDay(patient.Server.Clock.Now()), {"date": today, "note": ""}},
		"/treatments": {
			{"id": treatmentID, "reminderTime": nil},
			{"id": treatmentID, "active": false, "endDate": "2027-01-12"},
			buildDeletion(treatmentID),
		},
		"/treatment-logs": {buildDose(treatmentID, false)},
	} {
		for _, change := range changes {
			assert.Equal(t, []string{"accepted"}, apitest.DecodeResultCodes(t, patient.PutChanges(t, endpoint, change)), "%s %v", endpoint, change)
		}
	}
}

func TestChangeQueuedBeforeLapseIsAcceptedAfterIt(t *testing.T) {
	t.Parallel()
	patient, _ := createLapsedPatient(t)

	response := patient.PutChanges(t, "/cycle-days",
		apitest.Change{"date": today, "pain": 6, "updatedAt": apitest.StartTime},
		apitest.Change{"date": today, "pain": 2})

	assert.Equal(t, []string{"accepted", "subscription_required"}, apitest.DecodeResultCodes(t, response))
	assert.Equal(t, 6, getOnlyDay(t, patient).Pain.MustGet())
}
