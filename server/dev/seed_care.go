package main

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

var (
	secondMidwifeUserID = uuid.MustParse("00000000-0000-4000-8000-000000000005")
	parisCentreID       = uuid.MustParse("00000000-0000-4000-8000-0000000000c1")
	lyonCentreID        = uuid.MustParse("00000000-0000-4000-8000-0000000000c2")
	bordeauxCentreID    = uuid.MustParse("00000000-0000-4000-8000-0000000000c3")
)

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
	if err := s.createCareUser(ctx, secondMidwifeUserID, "nadia@avens.test", openapi.RoleMidwife, "Nadia Benali", 37); err != nil {
		return err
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

func (s seeder) createCareUser(ctx context.Context, userID uuid.UUID, email string, role openapi.Role, displayName string, age int) error {
	_, err := s.Pool.Exec(ctx, `
		INSERT INTO users (id, email, role, display_name, birth_year, country, consent_at, created_at)
		VALUES ($1, $2, $3, $4, $5, 'FR', $6, $6)`, userID, email, role, displayName, s.now.Year()-age, s.now.AddDate(0, -3, 0))
	if err != nil {
		return fmt.Errorf("create %s: %w", email, err)
	}
	return nil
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
	const updateExam = `UPDATE exams SET status = $3, date = $4, place = $5, result_note = $6 WHERE user_id = $1 AND type = $2`
	_, err = s.Pool.Exec(ctx, updateExam, memberUserID, openapi.ExamTypeUltrasound, openapi.ExamStatusReviewed,
		s.now.AddDate(0, 0, -24), "Imagerie Voltaire, Paris",
		"A 28 mm cyst on the left ovary, possibly an endometrioma. Uterus and right ovary look normal. MRI advised.")
	if err != nil {
		return err
	}
	_, err = s.Pool.Exec(ctx, updateExam, memberUserID, openapi.ExamTypeMri, openapi.ExamStatusPlanned,
		s.now.AddDate(0, 0, 12), "Imagerie Voltaire, Paris", nil)
	return err
}
