package appleauth_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

func TestSignInCreatesAccountWithVerifiedEmail(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)

	user := apple.signIn(nil)

	assert.Equal(t, new(appleEmail), apitest.DecodeBody[openapi.User](t, user.Get(t, "/me")).Email)
}

func TestSignInLinksAccountWithEqualVerifiedEmail(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	expected := apple.server.SignIn(t, appleEmail)

	actual := apple.signIn(jwt.MapClaims{"email": "Maya@Example.com", "email_verified": "true"})

	assert.Equal(t, expected.ID, actual.ID)
}

func TestSignInFindsSubjectAfterEmailChange(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	expected := apple.signIn(nil)

	actual := apple.signIn(jwt.MapClaims{"email": "changed@example.com"})

	assert.Equal(t, expected.ID, actual.ID)
}

func TestSignInRejectsInvalidClaim(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	apple.server.SignIn(t, appleEmail)

	for name, overrides := range map[string]jwt.MapClaims{
		"wrong issuer":            {"iss": "https://example.com"},
		"wrong audience":          {"aud": "com.example.other"},
		"expired":                 {"exp": apitest.StartTime.Add(-time.Second).Unix()},
		"wrong nonce":             {"nonce": "other"},
		"no nonce":                {"nonce": nil},
		"no email":                {"email": nil},
		"unverified email":        {"email_verified": false},
		"unverified email string": {"email_verified": "false"},
	} {
		assert.Equal(t, "invalid_identity_token", apple.postSignIn(apple.createInput(overrides)).ErrorCode, name)
	}
}

func TestSignInRejectsInvalidSignature(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)

	for method, key := range map[jwt.SigningMethod]any{
		jwt.SigningMethodNone:  jwt.UnsafeAllowNoneSignatureType,
		jwt.SigningMethodHS256: apple.signingKey.N.Bytes(),
		jwt.SigningMethodRS256: apitest.GenerateRSAKey(t),
	} {
		input := apple.createInput(nil)
		input.IdentityToken = signToken(t, method, key, apple.buildClaims(jwt.MapClaims{"nonce": input.Nonce}))

		assert.Equal(t, "invalid_identity_token", apple.postSignIn(input).ErrorCode, method.Alg())
	}
}

func TestSignInRejectsInvalidAuthorizationCode(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)

	for _, authorizationCode := range []string{"unknown", "code:another-subject"} {
		input := apple.createInput(nil)
		input.AuthorizationCode = authorizationCode

		assert.Equal(t, "invalid_identity_token", apple.postSignIn(input).ErrorCode, authorizationCode)
	}
}

func TestSignInRejectsNonceChosenByClient(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	input := apple.createInput(jwt.MapClaims{"nonce": "chosen"})
	input.Nonce = "chosen"

	assert.Equal(t, "invalid_identity_token", apple.postSignIn(input).ErrorCode)
}

func TestNonceIsSingleUse(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	input := apple.createInput(nil)

	actual := apitest.CountParallelResults(5, func(int) apitest.Response { return apple.postSignIn(input) })

	assert.Equal(t, map[string]int{"ok": 1, "invalid_identity_token": 4}, actual)
}

func TestNonceExpiresAfterTenMinutes(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	input := apple.createInput(nil)

	apple.server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, "invalid_identity_token", apple.postSignIn(input).ErrorCode)
}

func TestJobDeletesOnlyExpiredNonces(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	apple.requestNonce()
	apple.server.Clock.Advance(10 * time.Minute)
	apple.requestNonce()

	apple.server.RunJob(t, "delete_expired_apple_nonces")

	assert.Equal(t, 1, apple.server.CountRows(t, "apple_nonces"))
}

func TestRefreshTokenIsStoredEncrypted(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)

	apple.signIn(nil)

	assert.Equal(t, 1, apple.server.CountRows(t, "apple_identities WHERE position($1 IN encrypted_refresh_token) = 0", []byte(refreshToken)))
}

func TestSignInReportsKeyEndpointOutage(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	apple.FailureStatus.Store(http.StatusBadGateway)

	assert.Equal(t, "service_unavailable", apple.postSignIn(apple.createInput(nil)).ErrorCode)
}

func TestSignInReportsTokenEndpointOutageWithCachedKeys(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t)
	apple.signIn(nil)
	apple.FailureStatus.Store(http.StatusBadGateway)

	assert.Equal(t, "service_unavailable", apple.postSignIn(apple.createInput(nil)).ErrorCode)
}

func TestSignInIsUnavailableWithoutConfiguration(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewAnonymousClient()

	response := client.Post(t, "/auth/apple", openapi.AppleSignInInput{IdentityToken: "dev:apple", AuthorizationCode: "code", Nonce: "nonce"})

	assert.Equal(t, "service_unavailable", response.ErrorCode)
}

func TestNonceRequestsAreRateLimited(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t, apitest.WithProductionRateLimits)

	actual := apitest.CountParallelResults(61, func(int) apitest.Response { return apple.requestNonce() })

	assert.Equal(t, map[string]int{"ok": 60, "rate_limited": 1}, actual)
}

func TestSignInAttemptsAreRateLimited(t *testing.T) {
	t.Parallel()
	apple := startFakeApple(t, apitest.WithProductionRateLimits)
	input := apple.createInput(nil)

	actual := apitest.CountParallelResults(61, func(int) apitest.Response { return apple.postSignIn(input) })

	assert.Equal(t, 1, actual["rate_limited"])
}
