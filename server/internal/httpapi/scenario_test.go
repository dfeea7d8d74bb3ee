package httpapi_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"

	"avens/server/internal/apitest"
	"avens/server/internal/app"
	"avens/server/internal/appleauth"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// Every free-text value of the scenario contains one of these markers, so that a leak is a substring.
const (
	// recordText may be read by the owner and by her midwife.
	recordText = "RECORD-TEXT"
	// privateText may be read by the owner only.
	privateText = "PRIVATE-TEXT"
)

const (
	signInCode      = "804217"
	appleCredential = "APPLE-CREDENTIAL"
)

// scenario is a server on which one patient, the owner, has a record of every kind.
type scenario struct {
	server             *apitest.Server
	owner              *apitest.Client
	midwife            *apitest.Client
	riskAnswers        openapi.SubmitInput
	draftID            uuid.UUID
	submissionID       uuid.UUID
	treatmentID        uuid.UUID
	examID             uuid.UUID
	centreID           uuid.UUID
	openSlotIDs        [3]uuid.UUID
	startedAppointment openapi.Appointment
	futureAppointment  openapi.Appointment
	quiz               openapi.Quiz
	appleNonce         string
}

func createScenario(t testing.TB, options ...apitest.Option) scenario {
	t.Helper()
	server := apitest.NewServer(t, append(options, func(dependencies *app.Dependencies) {
		dependencies.AppleIdentity = fakeAppleIdentity{}
		dependencies.GenerateCode = func() (string, error) { return signInCode, nil }
	})...)
	s := scenario{server: server, owner: server.CreateSubscriber(t), midwife: server.CreateMidwife(t)}
	s.createRecord(t)
	s.createSchedule(t)
	s.appleNonce = apitest.DecodeBody[openapi.AppleNonce](t, s.owner.Post(t, "/auth/apple/nonce", nil)).Nonce
	server.RequestCode(t, "new@example.com")
	return s
}

func (s *scenario) createRecord(t testing.TB) {
	t.Helper()
	s.submissionID = s.owner.SubmitQuestionnaire(t, openapi.QuestionnaireKindWellness, nil).ID
	s.riskAnswers = s.owner.BuildAnswers(t, openapi.QuestionnaireKindRisk, nil)
	draft := openapi.DraftInput{VersionID: s.riskAnswers.VersionID, Answers: openapi.Answers{}, UpdatedAt: apitest.StartTime}
	s.draftID = apitest.DecodeBody[openapi.Submission](t, s.owner.Put(t, "/submissions/"+uuid.NewString(), draft)).ID

	s.treatmentID = s.owner.CreateTreatment(t)
	s.owner.SaveChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-02", "pain": 6, "note": privateText})
	s.owner.SaveChanges(t, "/treatment-logs",
		apitest.Change{"treatmentId": s.treatmentID, "date": "2027-01-02", "taken": true, "dose": recordText})

	s.examID = s.owner.CreateExam(t).ID
	apitest.DecodeBody[openapi.Exam](t, s.owner.UploadAttachment(t, s.examID, recordText, apitest.SamplePDF+recordText))
	s.server.ExecuteSQL(t, `UPDATE users SET display_name = $2 WHERE id = $1`, s.owner.ID, recordText)
	s.server.ReleaseQuizzes(t)
	s.quiz = s.owner.ListQuizzes(t).Quizzes[0]
}

func (s *scenario) createSchedule(t testing.TB) {
	t.Helper()
	s.centreID = s.server.CreateCentre(t).ID
	for index := range s.openSlotIDs {
		s.openSlotIDs[index] = s.midwife.CreateSlot(t, apitest.StartTime.AddDate(0, 0, 10+index)).ID
	}
	s.futureAppointment = s.owner.BookAppointment(t, s.midwife, apitest.StartTime.AddDate(0, 0, 3))
	s.startedAppointment = s.owner.BookAppointment(t, s.midwife, apitest.StartTime.Add(time.Hour))
	s.server.ExecuteSQL(t, `UPDATE appointments SET reason = $1`, recordText)
	s.server.SetClock(s.startedAppointment.StartsAt)
}

// fakeAppleIdentity accepts appleCredential as both the identity token and the authorization code.
type fakeAppleIdentity struct{}

func (fakeAppleIdentity) VerifyIdentityToken(_ context.Context, identityToken, _ string) (appleauth.Identity, error) {
	return appleauth.Identity{Subject: "subject", VerifiedEmail: "apple@example.com"}, verifyAppleCredential(identityToken)
}

func (fakeAppleIdentity) ExchangeCode(_ context.Context, authorizationCode, _ string) ([]byte, error) {
	return []byte(appleCredential), verifyAppleCredential(authorizationCode)
}

func (fakeAppleIdentity) RevokeToken(context.Context, []byte) error {
	return nil
}

func verifyAppleCredential(credential string) error {
	if credential != appleCredential {
		return problem.New(openapi.ErrorCodeInvalidIdentityToken, "unknown credential")
	}
	return nil
}
