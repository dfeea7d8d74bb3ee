package record

import (
	"context"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
)

// exportQueries holds, by table name in camelCase, the query for the rows of user $1. Columns are
// listed so that no secret is exported, and a midwife's rows identify none of her patients.
var exportQueries = map[string]string{
	"users": `
		SELECT id, email, role, display_name "displayName", birth_year "birthYear", country, consent_at "consentAt",
			advice_opened_at "adviceOpenedAt", quiz_points "quizPoints", created_at "createdAt"
		FROM users WHERE id = $1`,
	"sessions":        `SELECT created_at "createdAt", last_used_at "lastUsedAt" FROM sessions WHERE user_id = $1 ORDER BY created_at`,
	"appleIdentities": `SELECT subject FROM apple_identities WHERE user_id = $1`,
	"subscriptions": `
		SELECT platform, product_id "productId", status, expires_at "expiresAt", last_verified_at "lastVerifiedAt"
		FROM subscriptions WHERE user_id = $1`,
	"slots": `
		SELECT s.id, s.mode, c.name "centreName", s.starts_at "startsAt", s.duration_min "durationMin", s.status
		FROM slots s LEFT JOIN centres c ON c.id = s.centre_id WHERE s.midwife_id = $1 ORDER BY s.starts_at`,
	"appointments": `
		SELECT a.id, m.display_name "midwifeName", a.mode, c.name "centreName", a.starts_at "startsAt",
			a.duration_min "durationMin", a.status, a.cancelled_by "cancelledBy", a.cancelled_at "cancelledAt",
			a.created_at "createdAt",
			CASE WHEN a.patient_id = $1 THEN a.reason END "reason",
			CASE WHEN a.patient_id = $1 THEN a.note END "note",
			CASE WHEN a.patient_id = $1 THEN a.needs_no_imaging END "needsNoImaging"
		FROM appointments a JOIN users m ON m.id = a.midwife_id LEFT JOIN centres c ON c.id = a.centre_id
		WHERE $1 IN (a.patient_id, a.midwife_id) ORDER BY a.starts_at`,
	"bookingNotices":   `SELECT kind, created_at "createdAt" FROM booking_notices WHERE user_id = $1 ORDER BY id`,
	"callParticipants": `SELECT appointment_id "appointmentId" FROM call_participants WHERE user_id = $1`,
	"callAnnouncements": `
		SELECT c.appointment_id "appointmentId", c.starts_at "startsAt"
		FROM call_announcements c JOIN appointments a ON a.id = c.appointment_id WHERE $1 IN (a.patient_id, a.midwife_id)`,
	"referrals": `
		SELECT id, appointment_id "appointmentId", specialty, text, planned_exam_types "plannedExamTypes", created_at "createdAt"
		FROM referrals WHERE patient_id = $1 ORDER BY created_at`,
	// A report is linked, not embedded: at 10 MiB each, a few would exceed the request timeout.
	"examAttachments": `
		SELECT exam_id "examId", file_name "fileName", media_type "mediaType", octet_length(content) "sizeBytes",
			format('/exams/%s/attachment', exam_id) "downloadPath"
		FROM exam_attachments JOIN exams ON id = exam_id WHERE user_id = $1 ORDER BY created_at`,
	"recordAccesses": `
		SELECT m.display_name "midwifeName", a.resource, a.accessed_at "accessedAt"
		FROM record_accesses a JOIN users m ON m.id = a.midwife_id WHERE $1 IN (a.patient_id, a.midwife_id) ORDER BY a.accessed_at`,
	"quizAttempts": `
		SELECT q.topic, a.correct, a.total, a.points_earned "pointsEarned", a.at
		FROM quiz_attempts a JOIN quizzes q ON q.id = a.quiz_id WHERE a.user_id = $1 ORDER BY a.at`,
	"userBadges": `
		SELECT code, earned_at "earnedAt" FROM user_badges JOIN badges ON id = badge_id WHERE user_id = $1 ORDER BY earned_at`,
}

// ExportData returns everything stored about the user, as one array per table.
func (s *Service) ExportData(ctx context.Context, userID uuid.UUID) (openapi.DataExport, error) {
	history, err := s.loadTrackingHistory(ctx, userID)
	if err != nil {
		return nil, err
	}
	export := openapi.DataExport{"cycleDays": history.cycleDays, "treatments": history.treatments, "treatmentLogs": history.treatmentLogs}
	if export["submissions"], err = s.Screening.ListSubmissions(ctx, userID, nil); err != nil {
		return nil, err
	}
	if export["exams"], err = s.Exam.ListExams(ctx, userID); err != nil {
		return nil, err
	}
	for name, query := range exportQueries {
		var rows json.RawMessage
		if err := s.Pool.QueryRow(ctx, `SELECT coalesce(json_agg(r), '[]') FROM (`+query+`) r`, userID).Scan(&rows); err != nil {
			return nil, fmt.Errorf("export %s of user %s: %w", name, userID, err)
		}
		export[name] = rows
	}
	return export, nil
}
