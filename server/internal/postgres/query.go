package postgres

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// Querier is satisfied by both a pool and a transaction.
type Querier interface {
	Exec(ctx context.Context, sql string, arguments ...any) (pgconn.CommandTag, error)
	Query(ctx context.Context, sql string, arguments ...any) (pgx.Rows, error)
	QueryRow(ctx context.Context, sql string, arguments ...any) pgx.Row
}

// QueryAll scans each row into a T by column name. The result is never nil.
func QueryAll[T any](ctx context.Context, db Querier, sql string, arguments ...any) ([]T, error) {
	rows, err := db.Query(ctx, sql, arguments...)
	if err != nil {
		return nil, err
	}
	return pgx.CollectRows(rows, pgx.RowToStructByNameLax[T])
}

// QueryOne scans the first row into a T by column name, or returns pgx.ErrNoRows.
func QueryOne[T any](ctx context.Context, db Querier, sql string, arguments ...any) (T, error) {
	rows, err := db.Query(ctx, sql, arguments...)
	if err != nil {
		var zero T
		return zero, err
	}
	return pgx.CollectOneRow(rows, pgx.RowToStructByNameLax[T])
}

// LockUser serializes the transactions of one user, and refuses one that races her deletion
// request. It is its own statement so that later statements see what the previous holder wrote.
func LockUser(ctx context.Context, tx pgx.Tx, userID uuid.UUID) error {
	tag, err := tx.Exec(ctx,
		`SELECT FROM users WHERE id = $1 AND deletion_requested_at IS NULL FOR NO KEY UPDATE`, userID)
	if err != nil {
		return fmt.Errorf("lock user %s: %w", userID, err)
	}
	if tag.RowsAffected() == 0 {
		return problem.New(openapi.ErrorCodeInvalidSession, "user %s is deleted", userID)
	}
	return nil
}

// ViolatesConstraint reports whether err is a violation of the named constraint.
func ViolatesConstraint(err error, constraintName string) bool {
	databaseError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && databaseError.ConstraintName == constraintName
}
