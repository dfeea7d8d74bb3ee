package httpapi_test

import (
	"maps"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

// callerNames are the columns of accessMatrix. The owner's shows that each request is valid.
var callerNames = [...]string{
	"anonymous", "deleted", "unconsented", "free", "lapsed", "other patient", "unrelated midwife", "booked midwife", "owner",
}

type statuses [len(callerNames)]int

// accessMatrix runs from top to bottom on one server per caller, so deletions follow reads.
var accessMatrix = []struct {
	expected    statuses
	operationID string
}{
	{statuses{200, 200, 200, 200, 200, 200, 200, 200, 200}, "getLiveness"},
	{statuses{200, 200, 200, 200, 200, 200, 200, 200, 200}, "getReadiness"},
	{statuses{204, 204, 204, 204, 204, 204, 204, 204, 204}, "requestSignInCode"},
	{statuses{200, 200, 200, 200, 200, 200, 200, 200, 200}, "verifySignInCode"},
	{statuses{200, 200, 200, 200, 200, 200, 200, 200, 200}, "createAppleNonce"},
	{statuses{200, 200, 200, 200, 200, 200, 200, 200, 200}, "signInWithApple"},
	{statuses{401, 401, 200, 200, 200, 200, 200, 200, 200}, "getMe"},
	{statuses{401, 401, 200, 200, 200, 200, 200, 200, 200}, "exportData"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "getSubscription"},
	{statuses{401, 401, 403, 409, 409, 409, 403, 403, 200}, "verifySubscription"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "getQuestionnaire"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "listSubmissions"},
	{statuses{401, 401, 403, 404, 404, 404, 403, 403, 200}, "saveDraft"},
	{statuses{401, 401, 403, 404, 404, 404, 403, 403, 200}, "submitAnswers"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "getAdvice"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "markAdviceOpened"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "listCycleDays"},
	{statuses{401, 401, 403, 402, 402, 200, 403, 403, 200}, "saveCycleDays"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "listTreatments"},
	{statuses{401, 401, 403, 402, 402, 200, 403, 403, 200}, "saveTreatments"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "listTreatmentLogs"},
	{statuses{401, 401, 403, 402, 402, 200, 403, 403, 200}, "saveTreatmentLogs"},
	{statuses{401, 401, 403, 403, 403, 403, 200, 200, 403}, "listPatients"},
	{statuses{401, 401, 403, 403, 403, 403, 404, 200, 403}, "getPatientSummary"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "listRecordAccesses"},
	{statuses{401, 401, 403, 200, 200, 200, 200, 200, 200}, "listCentres"},
	{statuses{401, 401, 403, 200, 200, 200, 200, 200, 200}, "listSlots"},
	{statuses{401, 401, 403, 403, 403, 403, 200, 200, 403}, "createSlots"},
	{statuses{401, 401, 403, 403, 403, 403, 404, 204, 403}, "deleteSlot"},
	{statuses{401, 401, 403, 200, 200, 200, 200, 200, 200}, "listAppointments"},
	{statuses{401, 401, 403, 404, 404, 404, 404, 200, 200}, "getAppointment"},
	{statuses{401, 401, 403, 404, 404, 404, 403, 403, 200}, "rescheduleAppointment"},
	{statuses{401, 401, 403, 404, 404, 404, 404, 200, 200}, "cancelAppointment"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "bookAppointment"},
	{statuses{401, 401, 403, 404, 404, 404, 404, 200, 200}, "joinCall"},
	{statuses{401, 401, 403, 403, 403, 403, 404, 200, 403}, "saveConsultationNote"},
	{statuses{401, 401, 403, 403, 403, 403, 404, 200, 403}, "saveAppointmentOutcome"},
	// The request is no upgrade, so a caller who passes the access check gets 400.
	{statuses{401, 401, 403, 400, 400, 400, 400, 400, 400}, "openEventSocket"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "listExams"},
	{statuses{401, 401, 403, 404, 404, 404, 404, 200, 200}, "getExamAttachment"},
	{statuses{401, 401, 403, 404, 404, 404, 403, 403, 200}, "saveExam"},
	{statuses{401, 401, 403, 404, 404, 404, 403, 403, 200}, "saveExamAttachment"},
	{statuses{401, 401, 403, 404, 404, 404, 403, 403, 204}, "deleteExamAttachment"},
	{statuses{401, 401, 403, 404, 404, 404, 403, 403, 204}, "deleteExam"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "listQuizzes"},
	{statuses{401, 401, 403, 200, 200, 200, 403, 403, 200}, "createQuizAttempt"},
	{statuses{401, 401, 200, 200, 200, 200, 200, 200, 200}, "updateMe"},
	{statuses{401, 401, 204, 204, 204, 204, 204, 204, 204}, "deleteSession"},
	{statuses{401, 401, 204, 204, 204, 204, 204, 204, 204}, "deleteMe"},
}

func (s scenario) createCaller(t *testing.T, callerName string) *apitest.Client {
	t.Helper()
	switch callerName {
	case "anonymous":
		return s.server.NewAnonymousClient()
	case "unconsented":
		return s.server.SignIn(t, uuid.NewString()+"@example.com")
	case "unrelated midwife":
		return s.server.CreateMidwife(t)
	case "booked midwife":
		return s.server.SignIn(t, s.midwife.Email)
	case "owner":
		return s.server.SignIn(t, s.owner.Email)
	}

	patient := s.server.CreateScoredPatient(t)
	switch callerName {
	case "deleted":
		require.Empty(t, patient.Delete(t, "/me").ErrorCode)
	case "lapsed":
		patient.SetSubscription(t, openapi.SubscriptionStatusExpired, apitest.StartTime.AddDate(0, -1, 0))
	case "other patient":
		patient.SetSubscription(t, openapi.SubscriptionStatusActive, apitest.StartTime.AddDate(0, 1, 0))
	}
	return patient
}

// callEveryOperation returns the responses by operationId.
func (s scenario) callEveryOperation(t *testing.T, callerName string) map[string]apitest.Response {
	t.Helper()
	requests, caller := s.buildRequests(t), s.createCaller(t, callerName)
	responses := map[string]apitest.Response{}
	for _, row := range accessMatrix {
		responses[row.operationID] = requests[row.operationID].sendAs(t, caller)
		// These two change who the caller is: one records consent and one signs her out.
		if row.operationID == "updateMe" || row.operationID == "deleteSession" {
			caller = s.createCaller(t, callerName)
		}
	}
	return responses
}

// listForbiddenValues returns what no response to callerName may contain.
func (s scenario) listForbiddenValues(callerName string) []string {
	privateValues := []string{privateText, s.owner.Email, s.draftID.String()}
	switch callerName {
	case "owner":
		return []string{s.midwife.Email}
	case "booked midwife":
		return privateValues
	default:
		return append(privateValues, recordText, s.midwife.Email, s.owner.ID.String(), s.submissionID.String(), s.treatmentID.String(),
			s.examID.String(), s.startedAppointment.ID.String(), s.futureAppointment.ID.String())
	}
}

func TestAccessMatrixCoversEveryOperation(t *testing.T) {
	t.Parallel()
	expected := slices.Collect(maps.Keys(createScenario(t).buildRequests(t)))

	var actual []string
	for _, row := range accessMatrix {
		actual = append(actual, row.operationID)
	}

	assert.ElementsMatch(t, expected, actual)
}

func TestAccessMatrix(t *testing.T) {
	t.Parallel()
	for callerIndex, callerName := range callerNames {
		t.Run(callerName, func(t *testing.T) {
			t.Parallel()
			s := createScenario(t)
			initialExport := s.owner.Get(t, "/export-data").Body

			responses := s.callEveryOperation(t, callerName)

			t.Run("gets the expected statuses", func(t *testing.T) {
				for _, row := range accessMatrix {
					assert.Equal(t, row.expected[callerIndex], responses[row.operationID].Status, row.operationID)
				}
			})
			t.Run("reads no data of another user", func(t *testing.T) {
				for operationID, sent := range s.buildRequests(t) {
					response := responses[operationID]
					for _, value := range s.listForbiddenValues(callerName) {
						isQuotedInRefusal := response.ErrorCode != "" && value == sent.pathParameter
						if !isQuotedInRefusal {
							assert.NotContains(t, string(response.Body), value, operationID)
						}
					}
				}
			})
			if callerName != "owner" && callerName != "booked midwife" {
				t.Run("changes no data of the owner", func(t *testing.T) {
					assert.JSONEq(t, string(initialExport), string(s.owner.Get(t, "/export-data").Body))
				})
			}
		})
	}
}

func TestForbiddenValuesAppearInExportsOfTheirOwners(t *testing.T) {
	t.Parallel()
	s := createScenario(t)

	exports := string(s.owner.Get(t, "/export-data").Body) + string(s.midwife.Get(t, "/export-data").Body)

	for _, value := range s.listForbiddenValues("anonymous") {
		assert.Contains(t, exports, value)
	}
}
