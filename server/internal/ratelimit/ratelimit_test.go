package ratelimit_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/app"
	"avens/server/internal/openapi"
)

func TestRefusalDoesNotWaitForRowLock(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithProductionRateLimits)
	server.RequestCode(t, "maya@example.com")
	blocker, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { assert.NoError(t, blocker.Rollback(t.Context())) }()
	_, err = blocker.Exec(t.Context(), `SELECT FROM rate_limits FOR UPDATE`)
	require.NoError(t, err)

	response := server.NewAnonymousClient().Post(t, "/auth/code", openapi.SignInCodeInput{Email: "maya@example.com"})

	assert.Equal(t, "rate_limited", response.ErrorCode)
}

func TestAddressesShareLimitOnlyWithinIPv6Network(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithProductionRateLimits,
		func(dependencies *app.Dependencies) { dependencies.TrustedProxies = []string{"127.0.0.1"} })
	for addressFormat, expected := range map[string]map[string]int{
		"2001:db8::%d":     {"ok": 30, "rate_limited": 1},
		"2001:db8:1:%d::1": {"ok": 31},
		"192.0.2.%d":       {"ok": 31},
	} {
		actual := apitest.CountParallelResults(31, func(index int) apitest.Response {
			body := strings.NewReader(fmt.Sprintf(`{"email": "%s@example.com"}`, uuid.New()))
			request, err := http.NewRequest(http.MethodPost, server.URL+"/auth/code", body)
			require.NoError(t, err)
			request.Header = http.Header{"Content-Type": {"application/json"}, "X-Forwarded-For": {fmt.Sprintf(addressFormat, index)}}
			return server.NewAnonymousClient().SendRequest(t, request)
		})

		assert.Equal(t, expected, actual, addressFormat)
	}
}

func TestJobDeletesOnlyEndedWindows(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(t, "maya@example.com")
	server.Clock.Advance(time.Hour)

	server.RunJob(t, "delete_ended_rate_windows")

	assert.Equal(t, 1, server.CountRows(t, "rate_limits"), "the daily window remains")
}
