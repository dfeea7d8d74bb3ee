package httpapi_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"regexp"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"avens/server"
	"avens/server/internal/apitest"
)

// requestText marks the free text that a sample request sends.
const requestText = "REQUEST-TEXT"

var pathParameterPattern = regexp.MustCompile(`\{\w+\}`)

type object = map[string]any

// request is a call to one operation of openapi.yaml.
type request struct {
	operation     *openapi3.Operation
	method        string
	pathTemplate  string
	pathParameter string
	query         string
	contentType   string
	body          string
}

func (r request) buildHTTPRequest(t testing.TB, client *apitest.Client) *http.Request {
	t.Helper()
	address := client.Server.URL + pathParameterPattern.ReplaceAllLiteralString(r.pathTemplate, r.pathParameter) + "?" + r.query
	httpRequest, err := http.NewRequestWithContext(t.Context(), r.method, address, strings.NewReader(r.body))
	require.NoError(t, err)
	httpRequest.Header.Set("Content-Type", r.contentType)
	return httpRequest
}

func (r request) sendAs(t testing.TB, client *apitest.Client) apitest.Response {
	t.Helper()
	return client.SendRequest(t, r.buildHTTPRequest(t, client))
}

// getBodySchema returns nil for an operation without a JSON body.
func (r request) getBodySchema() *openapi3.Schema {
	if r.contentType != "application/json" {
		return nil
	}
	return r.operation.RequestBody.Value.Content[r.contentType].Schema.Value
}

// selectCaller returns a user who is allowed to send current.
func (s scenario) selectCaller(current request) *apitest.Client {
	if current.operation.Extensions["x-access"] == "midwife" {
		return s.midwife
	}
	return s.owner
}

// buildRequests returns a valid request for every operation, by operationId. Wherever an operation
// names an existing record, the request names one of the owner's or of her midwife's.
func (s scenario) buildRequests(t testing.TB) map[string]request {
	t.Helper()
	contract, err := server.LoadContract()
	require.NoError(t, err)
	pathParameters, bodies := s.buildPathParameters(), s.buildJSONBodies()

	requests := map[string]request{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			current := request{operation: operation, method: method, pathTemplate: path}
			if pathParameterPattern.MatchString(path) {
				require.Contains(t, pathParameters, operation.OperationID)
				current.pathParameter = fmt.Sprint(pathParameters[operation.OperationID])
			}
			if operation.OperationID == "saveExamAttachment" {
				current.contentType, current.body = "multipart/form-data; boundary=BOUNDARY", buildUploadForm(requestText)
			} else if operation.RequestBody != nil {
				require.Contains(t, bodies, operation.OperationID)
				current.contentType, current.body = "application/json", encodeJSON(t, bodies[operation.OperationID])
			}
			requests[operation.OperationID] = current
		}
	}
	return requests
}

func (s scenario) buildPathParameters() map[string]any {
	return map[string]any{
		"getQuestionnaire":       "risk",
		"saveDraft":              s.draftID,
		"submitAnswers":          s.draftID,
		"deleteSlot":             s.openSlotIDs[0],
		"getAppointment":         s.futureAppointment.ID,
		"cancelAppointment":      s.futureAppointment.ID,
		"rescheduleAppointment":  s.futureAppointment.ID,
		"saveAppointmentOutcome": s.startedAppointment.ID,
		"saveConsultationNote":   s.startedAppointment.ID,
		"joinCall":               s.startedAppointment.ID,
		"saveExam":               s.examID,
		"deleteExam":             s.examID,
		"getExamAttachment":      s.examID,
		"saveExamAttachment":     s.examID,
		"deleteExamAttachment":   s.examID,
		"getPatientSummary":      s.owner.ID,
		"createQuizAttempt":      s.quiz.ID,
	}
}

// buildJSONBodies sets every optional member too, so that each is tried with invalid values.
func (s scenario) buildJSONBodies() map[string]any {
	now := s.server.Clock.Now()
	return map[string]any{
		"requestSignInCode":  object{"email": "new@example.com"},
		"verifySignInCode":   object{"email": "new@example.com", "code": signInCode},
		"signInWithApple":    object{"identityToken": appleCredential, "authorizationCode": appleCredential, "nonce": s.appleNonce},
		"updateMe":           object{"displayName": requestText, "birthYear": 1990, "country": "GB", "hasConsented": true},
		"verifySubscription": object{"platform": "ios", "receipt": s.owner.ID},
		"saveDraft":          object{"versionId": s.riskAnswers.VersionID, "answers": object{"period_pain": "severe"}, "updatedAt": now},
		"submitAnswers":      s.riskAnswers,
		"saveCycleDays": object{"changes": []object{{
			"date": "2027-01-08", "updatedAt": now, "flow": "heavy", "pain": 7, "symptoms": []string{"cramps"},
			"painLocations": []string{"pelvis"}, "activityImpact": "missed", "note": requestText,
		}}},
		"saveTreatments": object{"changes": []object{{
			"id": s.treatmentID, "updatedAt": now, "name": requestText, "dose": requestText, "schedule": "weekly", "active": true,
			"startDate": "2027-01-01", "endDate": "2027-06-01", "weekday": 1, "reminderTime": "08:00", "isDeleted": false,
		}}},
		"saveTreatmentLogs": object{"changes": []object{{
			"treatmentId": s.treatmentID, "date": "2027-01-08", "updatedAt": now, "taken": true, "dose": requestText,
		}}},
		"createSlots": object{"slots": []object{{
			"id": uuid.New(), "mode": "centre", "centreId": s.centreID, "startsAt": now.AddDate(0, 1, 0),
		}}},
		"bookAppointment":        object{"id": uuid.New(), "slotId": s.openSlotIDs[1], "reason": requestText},
		"rescheduleAppointment":  object{"slotId": s.openSlotIDs[2]},
		"saveAppointmentOutcome": object{"status": "completed"},
		"saveConsultationNote": object{"note": requestText, "needsNoImaging": false, "referral": object{
			"specialty": requestText, "text": requestText, "plannedExamTypes": []string{"mri"},
		}},
		"saveExam":          object{"type": "mri", "status": "done", "date": "2027-01-05", "place": requestText, "resultNote": requestText},
		"createQuizAttempt": apitest.BuildAttempt(s.quiz, 1),
	}
}

func buildUploadForm(fileName string) string {
	return "--BOUNDARY\r\nContent-Disposition: form-data; name=\"file\"; filename=\"" + fileName + "\"\r\n\r\n" +
		apitest.SamplePDF + requestText + "\r\n--BOUNDARY--\r\n"
}

func encodeJSON(t testing.TB, value any) string {
	t.Helper()
	content, err := json.Marshal(value)
	require.NoError(t, err)
	return string(content)
}
