package booking

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
	"avens/server/internal/problem"
)

// ParticipantCondition matches the appointments, aliased as a, in which user $1 takes part. Both
// roles reach those operations, so it excludes a user who has lost the midwife role.
const ParticipantCondition = `(a.patient_id = $1
	OR (a.midwife_id = $1 AND EXISTS (SELECT FROM users WHERE id = $1 AND role = 'midwife')))`

// AuthorizePatientAccess returns not_found unless the midwife may read the patient's record at now.
// The rule is the SQL function can_read_patient, which a list query calls directly.
func AuthorizePatientAccess(ctx context.Context, db postgres.Querier, midwifeID, patientID uuid.UUID, now time.Time) error {
	var canRead bool
	if err := db.QueryRow(ctx, `SELECT can_read_patient($1, $2, $3)`, midwifeID, patientID, now).Scan(&canRead); err != nil {
		return fmt.Errorf("check access to patient %s: %w", patientID, err)
	}
	if !canRead {
		return problem.New(openapi.ErrorCodeNotFound, "patient %s does not exist", patientID)
	}
	return nil
}
