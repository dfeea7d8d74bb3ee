package appleauth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
)

const revocationJob = "revoke_apple_tokens"

func deleteAccount(t *testing.T, user *apitest.Client) {
	t.Helper()
	require.Empty(t, user.Delete(t, "/me").ErrorCode)
}

func TestSignInAfterDeletionCreatesNewAccount(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	deleted := apple.signIn(nil)
	deleteAccount(t, deleted)

	assert.NotEqual(t, deleted.ID, apple.signIn(nil).ID)
}

func TestDeletionRevokesRefreshTokenOnce(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	deleteAccount(t, apple.signIn(nil))

	apple.server.RunJob(t, revocationJob)
	apple.server.Clock.Advance(time.Hour)
	apple.server.RunJob(t, revocationJob)

	require.Len(t, apple.revokedTokens, 1)
	assert.Equal(t, refreshToken, <-apple.revokedTokens)
}

func TestRevocationIsRetriedAfterOutage(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	user := apple.signIn(nil)
	apple.FailureStatus.Store(http.StatusServiceUnavailable)
	deleteAccount(t, user)
	apple.server.RunJob(t, revocationJob)

	apple.FailureStatus.Store(0)
	apple.server.Clock.Advance(time.Hour)
	apple.server.RunJob(t, revocationJob)

	assert.Len(t, apple.revokedTokens, 1)
}

func TestFailingRevocationIsDeletedAfterSevenDays(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	deleteAccount(t, apple.signIn(nil))
	apple.FailureStatus.Store(http.StatusBadRequest)

	apple.server.Clock.Advance(7 * 24 * time.Hour)
	apple.server.RunJob(t, revocationJob)

	assert.Zero(t, apple.server.CountRows(t, "apple_revocations"))
}

func TestNewSignInCancelsQueuedRevocation(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	deleteAccount(t, apple.signIn(nil))
	apple.signIn(nil)

	apple.server.RunJob(t, revocationJob)

	assert.Empty(t, apple.revokedTokens)
}
