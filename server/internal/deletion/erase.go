package deletion

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"avens/server/internal/postgres"
)

// erasureDelay leaves time for backups to expire within 30 days of the request.
const erasureDelay = 7 * 24 * time.Hour

type deletedUser struct {
	ID        uuid.UUID
	IsMidwife bool
}

// ownerColumn is a foreign key to users. Both names are quoted SQL identifiers.
type ownerColumn struct {
	TableName  string
	ColumnName string
}

// eraseDeletedUsers erases each due user separately, so that one failure does not block the rest.
func (s *Service) eraseDeletedUsers(ctx context.Context) error {
	users, err := postgres.QueryAll[deletedUser](ctx, s.Pool, `
		SELECT id, `+isMidwifeCondition+` AS is_midwife FROM users WHERE deletion_requested_at <= $1`,
		s.Clock.Now().Add(-erasureDelay))
	if err != nil {
		return fmt.Errorf("list users due for erasure: %w", err)
	}
	var failures []error
	for _, user := range users {
		eraseUser := s.erasePatient
		if user.IsMidwife {
			eraseUser = s.eraseMidwife
		}
		if err := eraseUser(ctx, user.ID); err != nil {
			failures = append(failures, fmt.Errorf("erase user %s: %w", user.ID, err))
		}
	}
	return errors.Join(failures...)
}

// erasePatient relies on every table cascading from users.
func (s *Service) erasePatient(ctx context.Context, userID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, `DELETE FROM users WHERE id = $1`, userID); err != nil {
		return err
	}
	s.Logger.InfoContext(ctx, "user erased", "userId", userID)
	return nil
}

// eraseMidwife keeps her anonymized row, to which her patients' records refer as midwife_id. No
// cascade runs, so the tables of her own rows are read from the catalog. The row stays due, so
// later runs repeat this without effect.
func (s *Service) eraseMidwife(ctx context.Context, userID uuid.UUID) error {
	columns, err := postgres.QueryAll[ownerColumn](ctx, s.Pool, `
		SELECT c.conrelid::regclass::text AS table_name, quote_ident(a.attname) AS column_name
		FROM pg_constraint c JOIN pg_attribute a ON a.attrelid = c.conrelid AND a.attnum = c.conkey[1]
		WHERE c.confrelid = 'users'::regclass AND a.attname <> 'midwife_id'`)
	if err != nil {
		return fmt.Errorf("list foreign keys to users: %w", err)
	}
	var batch pgx.Batch
	batch.Queue(`DELETE FROM slots WHERE midwife_id = $1`, userID)
	for _, column := range columns {
		batch.Queue(fmt.Sprintf(`DELETE FROM %s WHERE %s = $1`, column.TableName, column.ColumnName), userID)
	}
	return s.Pool.SendBatch(ctx, &batch).Close()
}
