package httpapi

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server"
	"avens/server/internal/openapi"
)

func TestEveryErrorCodeHasStatus(t *testing.T) {
	t.Parallel()
	contract, err := server.LoadContract()
	require.NoError(t, err)

	for _, code := range contract.Components.Schemas["ErrorCode"].Value.Enum {
		assert.Contains(t, statusByCode, openapi.ErrorCode(code.(string)))
	}
}
