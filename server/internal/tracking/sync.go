package tracking

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"avens/server/internal/openapi"
	"avens/server/internal/problem"
	"avens/server/internal/subscription"
)

// saveChanges writes the permitted changes in order, as one batch: one transaction and one round trip.
func (s *Service) saveChanges(ctx context.Context, userID uuid.UUID, changes []change) ([]openapi.ChangeResult, error) {
	now := s.Clock.Now()
	current, err := subscription.LoadSubscription(ctx, s.Pool, userID, now)
	if err != nil {
		return nil, err
	}

	batch := &pgx.Batch{}
	// The row lock lasts until commit, so a user's versions become visible in ascending order.
	// The time is a lower bound: after a restore, new versions must exceed the cursors on devices.
	batch.Queue(`UPDATE users SET sync_version = greatest(sync_version + 1, $2) WHERE id = $1`, userID, now.UnixMilli())
	results := make([]openapi.ChangeResult, len(changes))
	for index, pending := range changes {
		if code := pending.findRejectionCode(current, now); code != nil {
			results[index] = buildRejection(*code)
			continue
		}
		results[index].Status = openapi.ChangeStatusAccepted
		pending.queueWrite(batch, ClampTimestamp(pending.updatedAt, now)).Exec(func(tag pgconn.CommandTag) error {
			if tag.RowsAffected() == 0 {
				results[index] = buildRejection(openapi.ErrorCodeNotFound)
			}
			return nil
		})
	}

	if areAllRejected(results, openapi.ErrorCodeSubscriptionRequired) {
		return nil, subscription.ErrRequired
	}
	if areAllRejected(results, openapi.ErrorCodeInvalidValue) {
		return nil, problem.New(openapi.ErrorCodeInvalidValue, "every change contains a NUL character")
	}
	if !slices.ContainsFunc(results, isAccepted) {
		return results, nil
	}
	if err := s.Pool.SendBatch(ctx, batch).Close(); err != nil {
		return nil, fmt.Errorf("save %d changes of user %s: %w", len(changes), userID, err)
	}
	return results, nil
}

func buildRejection(code openapi.ErrorCode) openapi.ChangeResult {
	return openapi.ChangeResult{Status: openapi.ChangeStatusRejected, Code: &code}
}

func isAccepted(result openapi.ChangeResult) bool {
	return result.Status == openapi.ChangeStatusAccepted
}

func areAllRejected(results []openapi.ChangeResult, code openapi.ErrorCode) bool {
	return len(results) > 0 && !slices.ContainsFunc(results, func(result openapi.ChangeResult) bool {
		return result.Code == nil || *result.Code != code
	})
}

// listChangedRows runs sql with userID and sinceVersion, and reads the user's sync version from the
// same snapshot, in one round trip.
func listChangedRows[T any](
	ctx context.Context, pool *pgxpool.Pool, userID uuid.UUID, sinceVersion int64, scanRow pgx.RowToFunc[T], sql string,
) (changedRows []T, syncVersion int64, err error) {
	batch := &pgx.Batch{}
	batch.Queue(`BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY`)
	batch.Queue(`SELECT sync_version FROM users WHERE id = $1`, userID).QueryRow(func(row pgx.Row) error {
		return row.Scan(&syncVersion)
	})
	batch.Queue(sql, userID, sinceVersion).Query(func(rows pgx.Rows) (err error) {
		changedRows, err = pgx.CollectRows(rows, scanRow)
		return err
	})
	batch.Queue(`COMMIT`)
	if err := pool.SendBatch(ctx, batch).Close(); err != nil {
		return nil, 0, fmt.Errorf("list rows of user %s after version %d: %w", userID, sinceVersion, err)
	}
	return changedRows, syncVersion, nil
}
