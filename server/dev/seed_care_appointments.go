package main

import (
	"context"
	"time"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

// sampleAppointment is with midwife@avens.test. hour is local, so that "today" is the developer's.
type sampleAppointment struct {
	dayOffset int
	hour      int
	centreID  *uuid.UUID
	reason    string
	note      string
	referral  *openapi.ReferralInput
	// staysBooked leaves the outcome to the developer even when the start has passed.
	staysBooked bool
}

var samplePatients = []struct {
	email       string
	displayName string
	age         int
	kind        openapi.QuestionnaireKind
	answers     openapi.Answers
	appointment sampleAppointment
}{
	{
		"camille@avens.test", "Camille Roux", 31, openapi.QuestionnaireKindRisk,
		openapi.Answers{
			"period_pain": "severe", "missed_activities": "most", "painkillers": "partly", "deep_sex_pain": "sometimes", "infertility": "yes",
		},
		sampleAppointment{dayOffset: -2, hour: 15, reason: "We have been trying for a baby for over a year, and my periods are very painful."},
	},
	{
		"lea@avens.test", "Léa Fontaine", 19, openapi.QuestionnaireKindWellness,
		openapi.Answers{"period_pain": "strong", "pain_days": "one_or_two", "painkillers": "partly", "missed_activities": "rarely"},
		sampleAppointment{
			hour: 9, reason: "I missed classes twice this term because of cramps.",
			note: "Cramps on the first two days, and no pain between periods. Keep a diary for three cycles, and book again if it is no better.",
		},
	},
	{
		"aicha@avens.test", "Aïcha Diallo", 27, openapi.QuestionnaireKindRisk,
		openapi.Answers{
			"period_pain": "severe", "missed_activities": "every", "painkillers": "barely", "chronic_pelvic_pain": "chronic",
			"deep_sex_pain": "sometimes", "heavy_flow": "usually", "bowel_pain": "most", "urinary_pain": "most", "fatigue": "often",
		},
		sampleAppointment{hour: 14, centreID: &parisCentreID, reason: "Pelvic pain most days, and worse on the toilet.", staysBooked: true},
	},
	{
		"sofia@avens.test", "Sofia Moreau", 36, openapi.QuestionnaireKindWellness,
		openapi.Answers{"period_pain": "mild", "pain_days": "three_or_more", "heavy_flow": "sometimes"},
		sampleAppointment{hour: 17, reason: "My periods have been heavier since I stopped the pill.", staysBooked: true},
	},
}

func (s seeder) seedMidwifeDay(ctx context.Context) error {
	for _, patient := range samplePatients {
		patientID := uuid.New()
		if err := s.createAccount(ctx, sampleAccount{patientID, patient.email, openapi.RolePatient, patient.displayName, patient.age, "FR"}); err != nil {
			return err
		}
		s.setClock(s.now.AddDate(0, 0, -10))
		if err := s.verifyReceipt(ctx, patientID, "dev:active"); err != nil {
			return err
		}
		if err := s.submitAnswers(ctx, patientID, patient.kind, patient.answers); err != nil {
			return err
		}
		if err := s.createAppointment(ctx, patientID, patient.appointment); err != nil {
			return err
		}
	}
	return nil
}

// createAppointment books sample four days ahead, and completes it if its start has passed.
func (s seeder) createAppointment(ctx context.Context, patientID uuid.UUID, sample sampleAppointment) error {
	startsAt := time.Date(s.now.Year(), s.now.Month(), s.now.Day()+sample.dayOffset, sample.hour, 0, 0, 0, s.now.Location())
	slot := buildSlotInput(startsAt, sample.centreID)
	s.setClock(startsAt.AddDate(0, 0, -4))
	if _, err := s.Booking.CreateSlots(ctx, midwifeUserID, []openapi.SlotInput{slot}); err != nil {
		return err
	}
	appointment, err := s.Booking.BookAppointment(ctx, patientID, openapi.BookingInput{ID: uuid.New(), SlotID: slot.ID, Reason: sample.reason})
	if err != nil || sample.staysBooked || startsAt.After(s.now) {
		return err
	}

	s.setClock(startsAt)
	_, err = s.Booking.SaveOutcome(ctx, midwifeUserID, appointment.ID, openapi.OutcomeInputStatusCompleted)
	if err != nil || sample.note == "" {
		return err
	}
	_, err = s.Booking.SaveNote(ctx, midwifeUserID, appointment.ID,
		openapi.ConsultationNoteInput{Note: sample.note, Referral: sample.referral, NeedsNoImaging: sample.referral == nil})
	return err
}
