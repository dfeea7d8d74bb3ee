package record

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"avens/server/internal/booking"
	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

// ListAccesses returns the reads of the patient's record, newest first.
func (s *Service) ListAccesses(ctx context.Context, patientID uuid.UUID) ([]openapi.RecordAccess, error) {
	accesses, err := postgres.QueryAll[openapi.RecordAccess](ctx, s.Pool, `
		SELECT a.id, `+booking.MidwifeNameColumn+`, a.resource, a.accessed_at
		FROM record_accesses a JOIN users m ON m.id = a.midwife_id
		WHERE a.patient_id = $1 ORDER BY a.accessed_at DESC, a.id`, patientID)
	if err != nil {
		return nil, fmt.Errorf("list accesses to patient %s: %w", patientID, err)
	}
	return accesses, nil
}

// ReadAttachment returns an exam's report to its owner or to her midwife, whose read is logged.
func (s *Service) ReadAttachment(ctx context.Context, readerID, examID uuid.UUID) ([]byte, error) {
	var ownerID uuid.UUID
	var content []byte
	// Both roles reach this operation, so the query excludes a reader who lost the midwife role.
	err := s.Pool.QueryRow(ctx, `
		SELECT e.user_id, a.content
		FROM exam_attachments a JOIN exams e ON e.id = a.exam_id JOIN users reader ON reader.id = $1
		WHERE e.id = $2 AND (e.user_id = $1 OR (reader.role = 'midwife' AND can_read_patient($1, e.user_id, $3)))`,
		readerID, examID, s.Clock.Now()).Scan(&ownerID, &content)
	if err != nil {
		return nil, fmt.Errorf("read attachment of exam %s: %w", examID, err)
	}
	if ownerID != readerID {
		if err := s.logAccess(ctx, readerID, ownerID, openapi.RecordAccessResourceAttachment); err != nil {
			return nil, err
		}
	}
	return content, nil
}

func (s *Service) logAccess(ctx context.Context, midwifeID, patientID uuid.UUID, resource openapi.RecordAccessResource) error {
	_, err := s.Pool.Exec(ctx, `INSERT INTO record_accesses (midwife_id, patient_id, resource, accessed_at) VALUES ($1, $2, $3, $4)`,
		midwifeID, patientID, resource, s.Clock.Now())
	if err != nil {
		return fmt.Errorf("log %s access to patient %s: %w", resource, patientID, err)
	}
	return nil
}
