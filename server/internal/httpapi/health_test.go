package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/postgres"
)

// disconnectDatabase uses a second database, because a database cannot disallow its own connections.
func disconnectDatabase(t *testing.T, server *apitest.Server) {
	t.Helper()
	pool, err := postgres.OpenPool(t.Context(), apitest.CreateEmptyDatabase(t), apitest.PoolSize)
	require.NoError(t, err)
	defer pool.Close()
	_, err = pool.Exec(t.Context(), "ALTER DATABASE "+server.Pool.Config().ConnConfig.Database+" ALLOW_CONNECTIONS false")
	require.NoError(t, err)
	server.Pool.Reset()
}

func TestReadinessSucceedsWithDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	assert.Equal(t, http.StatusOK, server.NewAnonymousClient().Get(t, "/readyz").Status)
}

func TestReadinessFailsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	disconnectDatabase(t, server)

	assert.Equal(t, http.StatusServiceUnavailable, server.NewAnonymousClient().Get(t, "/readyz").Status)
}

func TestLivenessSucceedsWithoutDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	disconnectDatabase(t, server)

	assert.Equal(t, http.StatusOK, server.NewAnonymousClient().Get(t, "/healthz").Status)
}
