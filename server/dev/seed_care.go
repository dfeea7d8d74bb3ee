package main

import (
	"bytes"
	"context"
	_ "embed"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

var (
	parisCentreID    = uuid.MustParse("00000000-0000-4000-8000-0000000000c1")
	lyonCentreID     = uuid.MustParse("00000000-0000-4000-8000-0000000000c2")
	bordeauxCentreID = uuid.MustParse("00000000-0000-4000-8000-0000000000c3")
)

//go:embed ultrasound_report.pdf
var ultrasoundReport []byte

func (s seeder) seedCare(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO centres (id, name, address, city, time_zone, lat, lng) VALUES
			($1, 'Avens Bastille', '24 rue de Charonne', 'Paris', 'Europe/Paris', 48.8532, 2.3755),
			($2, 'Avens Presqu’île', '18 rue de la République', 'Lyon', 'Europe/Paris', 45.7648, 4.8359),
			($3, 'Avens Chartrons', '41 cours Portal', 'Bordeaux', 'Europe/Paris', 44.8535, -0.5733)`,
		parisCentreID, lyonCentreID, bordeauxCentreID)
	if err != nil {
		return fmt.Errorf("create centres: %w", err)
	}
	if err := s.seedMemberCare(ctx); err != nil {
		return fmt.Errorf("seed member's care: %w", err)
	}
	if err := s.seedMidwifeDay(ctx); err != nil {
		return fmt.Errorf("seed midwife's day: %w", err)
	}
	// The sample bookings would otherwise fill the log with mail.
	_, err = s.Pool.Exec(ctx, `DELETE FROM booking_notices`)
	return err
}

func (s seeder) seedMemberCare(ctx context.Context) error {
	err := s.createAppointment(ctx, memberUserID, sampleAppointment{
		dayOffset: -45, hour: 14, centreID: &parisCentreID,
		reason: "My periods keep me off work, and painkillers barely help any more.",
		note: "Severe period pain for about four years, now with pelvic pain between periods and painful bowel movements. " +
			"We agreed on imaging and a daily pain diary. Book a follow-up once you have the ultrasound result.",
		referral: &openapi.ReferralInput{
			Specialty:        "Radiologist, pelvic imaging",
			Text:             "Severe dysmenorrhoea with cyclical bowel pain and a family history of endometriosis. Please assess by pelvic ultrasound, then MRI.",
			PlannedExamTypes: []openapi.ExamType{openapi.ExamTypeUltrasound, openapi.ExamTypeMri},
		},
	})
	if err != nil {
		return err
	}
	return s.seedMemberExams(ctx)
}

// seedMemberExams fills in the two exams that the member's referral planned.
func (s seeder) seedMemberExams(ctx context.Context) error {
	const place = "Imagerie Voltaire, Paris"
	inputByType := map[openapi.ExamType]openapi.ExamInput{
		openapi.ExamTypeUltrasound: {
			Type: openapi.ExamTypeUltrasound, Status: openapi.ExamStatusReviewed,
			Date: new(buildCalendarDate(s.now.AddDate(0, 0, -24))), Place: new(place),
			ResultNote: new("A 28 mm cyst on the left ovary, possibly an endometrioma. Uterus and right ovary look normal. MRI advised."),
		},
		openapi.ExamTypeMri: {
			Type: openapi.ExamTypeMri, Status: openapi.ExamStatusPlanned,
			Date: new(buildCalendarDate(s.now.AddDate(0, 0, 12))), Place: new(place),
		},
	}
	exams, err := s.Exam.ListExams(ctx, memberUserID)
	if err != nil {
		return err
	}
	for _, exam := range exams {
		if _, err := s.Exam.SaveExam(ctx, memberUserID, exam.ID, inputByType[exam.Type]); err != nil {
			return err
		}
		if exam.Type != openapi.ExamTypeUltrasound {
			continue
		}
		if _, err := s.Exam.SaveAttachment(ctx, memberUserID, exam.ID, "Pelvic ultrasound.pdf", bytes.NewReader(ultrasoundReport)); err != nil {
			return err
		}
	}
	return nil
}
