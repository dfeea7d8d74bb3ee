// Package ratelimit counts requests in PostgreSQL, so that replicas share each limit.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jonboulle/clockwork"
	"golang.org/x/sync/semaphore"

	"avens/server/internal/jobs"
	"avens/server/internal/openapi"
	"avens/server/internal/problem"
)

// Limit allows Subject a number of requests in a window that starts with the first of them.
type Limit struct {
	Name     string
	Subject  string
	MaxCount int
	Window   time.Duration
}

func (l Limit) hashKey() []byte {
	keyHash := sha256.Sum256([]byte(l.Name + ":" + l.Subject))
	return keyHash[:]
}

// maxConnections leaves the rest of the pool to signed-in users during a flood.
const maxConnections = 2

// Limiter enforces limits.
type Limiter struct {
	pool        *pgxpool.Pool
	clock       clockwork.Clock
	multiplier  int
	connections *semaphore.Weighted
}

// NewLimiter returns a limiter that scales every MaxCount by multiplier.
func NewLimiter(pool *pgxpool.Pool, clock clockwork.Clock, multiplier int) *Limiter {
	return &Limiter{pool: pool, clock: clock, multiplier: multiplier, connections: semaphore.NewWeighted(maxConnections)}
}

// CountRequest counts one request against every limit, or against none if any is exhausted.
func (l *Limiter) CountRequest(ctx context.Context, limits ...Limit) error {
	if err := l.connections.Acquire(ctx, 1); err != nil {
		return fmt.Errorf("wait for a limiter connection: %w", err)
	}
	defer l.connections.Release(1)

	now := l.clock.Now()
	if err := l.checkLimits(ctx, limits, now); err != nil {
		return err
	}
	return pgx.BeginFunc(ctx, l.pool, func(tx pgx.Tx) error {
		for _, limit := range limits {
			tag, err := tx.Exec(ctx, `
				INSERT INTO rate_limits AS r (key_hash, request_count, window_ends_at) VALUES ($1, 1, $3)
				ON CONFLICT (key_hash) DO UPDATE SET
					request_count = CASE WHEN r.window_ends_at <= $2 THEN 1 ELSE r.request_count + 1 END,
					window_ends_at = CASE WHEN r.window_ends_at <= $2 THEN $3 ELSE r.window_ends_at END
				WHERE r.window_ends_at <= $2 OR r.request_count < $4`,
				limit.hashKey(), now, now.Add(limit.Window), limit.MaxCount*l.multiplier)
			if err != nil {
				return fmt.Errorf("count request against limit %s: %w", limit.Name, err)
			}
			if tag.RowsAffected() == 0 {
				return newExhaustedError(limit)
			}
		}
		return nil
	})
}

// checkLimits takes no lock, so that a flood of refused requests does not fill the pool with
// transactions that wait for one row.
func (l *Limiter) checkLimits(ctx context.Context, limits []Limit, now time.Time) error {
	for _, limit := range limits {
		tag, err := l.pool.Exec(ctx, `SELECT FROM rate_limits WHERE key_hash = $1 AND window_ends_at > $2 AND request_count >= $3`,
			limit.hashKey(), now, limit.MaxCount*l.multiplier)
		if err != nil {
			return fmt.Errorf("check limit %s: %w", limit.Name, err)
		}
		if tag.RowsAffected() > 0 {
			return newExhaustedError(limit)
		}
	}
	return nil
}

func newExhaustedError(limit Limit) error {
	return problem.New(openapi.ErrorCodeRateLimited, "limit %s is exhausted", limit.Name)
}

// ListJobs returns the limiter's periodic work.
func (l *Limiter) ListJobs() []jobs.Job {
	return []jobs.Job{{Name: "delete_ended_rate_windows", Schedule: "@every 10m", Run: l.deleteEndedWindows}}
}

func (l *Limiter) deleteEndedWindows(ctx context.Context) error {
	_, err := l.pool.Exec(ctx, `DELETE FROM rate_limits WHERE window_ends_at <= $1`, l.clock.Now())
	return err
}
