package apitest

import (
	"testing"
	"time"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

// CreateCentre adds a centre as an operator would.
func (s *Server) CreateCentre(t testing.TB) openapi.Centre {
	t.Helper()
	centre := openapi.Centre{
		ID: uuid.New(), Name: "Avens Paris", Address: "1 rue de Charonne", City: "Paris", TimeZone: "Europe/Paris", Lat: 48.85, Lng: 2.37,
	}
	s.ExecuteSQL(t, `INSERT INTO centres (id, name, address, city, time_zone, lat, lng) VALUES ($1, $2, $3, $4, $5, $6, $7)`,
		centre.ID, centre.Name, centre.Address, centre.City, centre.TimeZone, centre.Lat, centre.Lng)
	return centre
}

// CreateScoredPatient returns a patient whose wellness result allows her to book.
func (s *Server) CreateScoredPatient(t testing.TB) *Client {
	t.Helper()
	patient := s.CreatePatient(t)
	patient.SubmitQuestionnaire(t, openapi.QuestionnaireKindWellness, nil)
	return patient
}

// CreateSlot publishes a video slot as a midwife.
func (c *Client) CreateSlot(t testing.TB, startsAt time.Time) openapi.Slot {
	t.Helper()
	input := openapi.SlotInput{ID: uuid.New(), Mode: openapi.ConsultationModeVideo, StartsAt: startsAt}
	return DecodeBody[openapi.SlotList](t, c.Post(t, "/slots", openapi.SlotInputList{Slots: []openapi.SlotInput{input}})).Slots[0]
}

// BookSlot asks for a slot under a new appointment id.
func (c *Client) BookSlot(t testing.TB, slotID uuid.UUID) Response {
	t.Helper()
	return c.Post(t, "/appointments", openapi.BookingInput{ID: uuid.New(), SlotID: slotID, Reason: "Painful periods"})
}

// BookAppointment books a new video slot of midwife, as a patient who has a score.
func (c *Client) BookAppointment(t testing.TB, midwife *Client, startsAt time.Time) openapi.Appointment {
	t.Helper()
	return DecodeBody[openapi.Appointment](t, c.BookSlot(t, midwife.CreateSlot(t, startsAt).ID))
}

// GetAppointment reads an appointment as one of its participants.
func (c *Client) GetAppointment(t testing.TB, appointmentID uuid.UUID) openapi.Appointment {
	t.Helper()
	return DecodeBody[openapi.Appointment](t, c.Get(t, "/appointments/"+appointmentID.String()))
}

// CancelAppointment asks to cancel an appointment.
func (c *Client) CancelAppointment(t testing.TB, appointmentID uuid.UUID) Response {
	t.Helper()
	return c.Post(t, "/appointments/"+appointmentID.String()+"/cancel", nil)
}

// SaveOutcome asks to record an outcome as a midwife.
func (c *Client) SaveOutcome(t testing.TB, appointmentID uuid.UUID, status openapi.OutcomeInputStatus) Response {
	t.Helper()
	return c.Put(t, "/appointments/"+appointmentID.String()+"/outcome", openapi.OutcomeInput{Status: status})
}

// CompleteAppointment moves the clock to the appointment's start and completes it as its midwife.
func (c *Client) CompleteAppointment(t testing.TB, appointment openapi.Appointment) openapi.Appointment {
	t.Helper()
	c.Server.SetClock(appointment.StartsAt)
	return DecodeBody[openapi.Appointment](t, c.SaveOutcome(t, appointment.ID, openapi.OutcomeInputStatusCompleted))
}

// SaveReferral asks to save a note with a referral that plans examTypes, as a midwife.
func (c *Client) SaveReferral(t testing.TB, appointmentID uuid.UUID, examTypes ...openapi.ExamType) Response {
	t.Helper()
	return c.Put(t, "/appointments/"+appointmentID.String()+"/note", openapi.ConsultationNoteInput{
		Note: "Cyclical pelvic pain.",
		Referral: &openapi.ReferralInput{
			Specialty: "Radiologist", Text: "Please assess.", PlannedExamTypes: append([]openapi.ExamType{}, examTypes...),
		},
	})
}

// ListSlotIDs returns the ids of GET /slots. query is empty or starts with "?".
func (c *Client) ListSlotIDs(t testing.TB, query string) []uuid.UUID {
	t.Helper()
	var slotIDs []uuid.UUID
	for _, slot := range DecodeBody[openapi.SlotList](t, c.Get(t, "/slots"+query)).Slots {
		slotIDs = append(slotIDs, slot.ID)
	}
	return slotIDs
}
