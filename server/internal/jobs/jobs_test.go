package jobs_test

import (
	"context"
	"log/slog"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/jobs"
)

func TestJobIsSkippedWhileAnotherRunHoldsItsLock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	hasSecondRunStarted := false
	secondRun := jobs.Job{Name: "example", Run: func(context.Context) error {
		hasSecondRunStarted = true
		return nil
	}}
	firstRun := jobs.Job{Name: "example", Run: func(ctx context.Context) error {
		return jobs.RunExclusively(ctx, server.Pool, secondRun)
	}}

	require.NoError(t, jobs.RunExclusively(t.Context(), server.Pool, firstRun))

	assert.False(t, hasSecondRunStarted)
}

func TestSchedulerRunsDueJob(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	ctx, cancel := context.WithTimeout(t.Context(), apitest.WaitTimeout)
	defer cancel()
	job := jobs.Job{Name: "example", Schedule: "@every 1s", Run: func(context.Context) error {
		cancel()
		return nil
	}}

	require.NoError(t, jobs.RunScheduler(ctx, server.Pool, slog.New(slog.DiscardHandler), []jobs.Job{job}))

	assert.ErrorIs(t, ctx.Err(), context.Canceled)
}
