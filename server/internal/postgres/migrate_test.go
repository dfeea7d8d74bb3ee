package postgres_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"avens/server/internal/apitest"
	"avens/server/internal/postgres"
)

func TestMigrationsApplyAgainAfterRollback(t *testing.T) {
	t.Parallel()
	migrator, err := postgres.NewMigrator(apitest.CreateDatabase(t))
	require.NoError(t, err)
	defer migrator.Close()
	require.NoError(t, migrator.Down())

	assert.NoError(t, migrator.Up())
}

func TestMigrationsAreSafeWhenReplicasStartTogether(t *testing.T) {
	t.Parallel()
	databaseURL := apitest.CreateEmptyDatabase(t)

	var replicas errgroup.Group
	for range 4 {
		replicas.Go(func() error { return postgres.ApplyMigrations(databaseURL) })
	}

	assert.NoError(t, replicas.Wait())
}

func TestUnreachableDatabaseGivesOneLineNamingVariable(t *testing.T) {
	t.Parallel()

	_, err := postgres.OpenPool(t.Context(), "postgres:///avens?host="+t.TempDir(), apitest.PoolSize)

	require.Error(t, err)
	assert.Regexp(t, `^[^\n]*DATABASE_URL[^\n]*$`, err.Error())
}
