// Package jobs runs periodic work in process, on one replica at a time.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/robfig/cron/v3"
)

const jobTimeout = 5 * time.Minute

// Job is periodic work. Run must be idempotent, since every replica schedules it.
type Job struct {
	Name string
	// Schedule is a robfig/cron expression.
	Schedule string
	Run      func(ctx context.Context) error
}

// RunScheduler runs jobs on their schedules until ctx ends, then waits for those in progress.
func RunScheduler(ctx context.Context, pool *pgxpool.Pool, logger *slog.Logger, jobs []Job) error {
	cronLogger := cron.PrintfLogger(slog.NewLogLogger(logger.Handler(), slog.LevelError))
	scheduler := cron.New(cron.WithChain(cron.Recover(cronLogger)))
	for _, job := range jobs {
		_, err := scheduler.AddFunc(job.Schedule, func() {
			if err := RunExclusively(ctx, pool, job); err != nil && ctx.Err() == nil {
				logger.ErrorContext(ctx, "job failed", "job", job.Name, "error", err)
			}
		})
		if err != nil {
			return fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}
	scheduler.Start()
	<-ctx.Done()
	<-scheduler.Stop().Done()
	return nil
}

// RunExclusively runs job unless a run on any replica holds its advisory lock.
func RunExclusively(ctx context.Context, pool *pgxpool.Pool, job Job) (err error) {
	ctx, cancel := context.WithTimeout(ctx, jobTimeout)
	defer cancel()

	// The lock is held outside the pool: simultaneous jobs could otherwise take every pooled
	// connection for their locks and leave none for their queries.
	connection, err := pgx.ConnectConfig(ctx, pool.Config().ConnConfig)
	if err != nil {
		return fmt.Errorf("connect for the lock of job %s: %w", job.Name, err)
	}
	defer func() {
		// Closing also releases the lock, but only once the backend has exited.
		_, unlockErr := connection.Exec(ctx, `SELECT pg_advisory_unlock_all()`)
		err = errors.Join(err, unlockErr, connection.Close(ctx))
	}()

	var hasLock bool
	if err := connection.QueryRow(ctx, `SELECT pg_try_advisory_lock(hashtext($1))`, job.Name).Scan(&hasLock); err != nil {
		return fmt.Errorf("lock job %s: %w", job.Name, err)
	}
	if !hasLock {
		return nil
	}
	return job.Run(ctx)
}
