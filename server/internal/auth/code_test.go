package auth_test

import (
	"errors"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/app"
	"avens/server/internal/openapi"
)

const email = "maya@example.com"

func requestCode(t *testing.T, server *apitest.Server, address string) apitest.Response {
	t.Helper()
	return server.NewAnonymousClient().Post(t, "/auth/code", openapi.SignInCodeInput{Email: address})
}

func verifyCode(t *testing.T, server *apitest.Server, code string) apitest.Response {
	t.Helper()
	return server.NewAnonymousClient().Post(t, "/auth/verify", openapi.CodeVerificationInput{Email: email, Code: code})
}

// withSequentialCodes issues 000001, 000002 and so on.
func withSequentialCodes(dependencies *app.Dependencies) {
	codeCount := 0
	dependencies.GenerateCode = func() (string, error) {
		codeCount++
		return fmt.Sprintf("%06d", codeCount), nil
	}
}

func TestSignInNormalizesAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.SignIn(t, email)

	actual := server.SignIn(t, "  Maya@Example.COM ")

	assert.Equal(t, expected.ID, actual.ID)
}

func TestRequestCodeDoesNotRevealKnownAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := requestCode(t, server, "unknown@example.com")

	actual := requestCode(t, server, server.CreatePatient(t).Email)

	assert.Equal(t, expected.Status, actual.Status)
	assert.Equal(t, expected.Body, actual.Body)
}

func TestRequestCodeRejectsMalformedAddress(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	for _, address := range []string{"maya", "Maya <maya@example.com>", "a@example.com\r\nBcc: b@example.com", "a\x00@example.com"} {
		assert.Equal(t, "invalid_email", requestCode(t, server, address).ErrorCode, "address %q", address)
	}
}

func TestRequestCodeReportsMailFailure(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Mailer.SetError(errors.New("connection refused"))

	assert.Equal(t, "mail_unavailable", requestCode(t, server, email).ErrorCode)
}

func TestCodeMailNamesNoHealthCondition(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(t, email)

	message := server.Mailer.ListMessages()[0]

	assert.NotRegexp(t, `(?i)endometriosis|period|health`, message.Subject+message.Body)
}

func TestCodeIsNotStoredInPlainText(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	code := server.RequestCode(t, email)

	assert.Equal(t, 1, server.CountRows(t, "sign_in_codes WHERE position($1::bytea IN code_hash) = 0", []byte(code)))
}

func TestVerifyCodeKeepsLeadingZeros(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withSequentialCodes)
	server.RequestCode(t, email)

	assert.Equal(t, http.StatusOK, verifyCode(t, server, "000001").Status)
}

func TestVerifyCodeRejectsReplacedCode(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withSequentialCodes)
	firstCode := server.RequestCode(t, email)
	server.RequestCode(t, email)

	assert.Equal(t, "invalid_code", verifyCode(t, server, firstCode).ErrorCode)
}

func TestVerifyCodeSucceedsOnce(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, email)

	actual := apitest.CountParallelResults(4, func(int) apitest.Response { return verifyCode(t, server, code) })

	assert.Equal(t, map[string]int{"ok": 1, "code_expired": 3}, actual)
}

func TestVerifyCodeRejectsCodeAfterTenMinutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	code := server.RequestCode(t, email)
	server.Clock.Advance(10 * time.Minute)

	assert.Equal(t, "code_expired", verifyCode(t, server, code).ErrorCode)
}

func TestVerifyCodeComparesFiveOfThirtyParallelGuesses(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, withSequentialCodes)
	server.RequestCode(t, email)

	actual := apitest.CountParallelResults(30, func(int) apitest.Response { return verifyCode(t, server, "999999") })

	assert.Equal(t, map[string]int{"invalid_code": 5, "code_expired": 25}, actual)
}

func TestRequestCodeIsLimitedPerAddress(t *testing.T) {
	t.Parallel()
	cases := map[string]struct {
		interval     time.Duration
		allowedCount int
	}{
		"one a minute": {59 * time.Second, 1},
		"five an hour": {time.Minute, 5},
		"ten a day":    {time.Hour, 10},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			server := apitest.NewServer(t, apitest.WithProductionRateLimits)
			for range testCase.allowedCount {
				server.RequestCode(t, email)
				server.Clock.Advance(testCase.interval)
			}

			assert.Equal(t, "rate_limited", requestCode(t, server, email).ErrorCode)
		})
	}
}

func TestRefusedRequestsDoNotUseHourlyLimit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithProductionRateLimits)
	for range 6 {
		requestCode(t, server, email)
	}
	server.Clock.Advance(time.Minute)

	assert.Equal(t, http.StatusNoContent, requestCode(t, server, email).Status)
}

func TestRequestCodeIsLimitedPerIPWhateverForwardedForClaims(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, apitest.WithProductionRateLimits)

	actual := apitest.CountParallelResults(32, func(index int) apitest.Response {
		body := strings.NewReader(fmt.Sprintf(`{"email": "user%d@example.com"}`, index))
		request, err := http.NewRequest(http.MethodPost, server.URL+"/auth/code", body)
		require.NoError(t, err)
		request.Header.Set("Content-Type", "application/json")
		request.Header.Set("X-Forwarded-For", fmt.Sprintf("192.0.2.%d", index))
		return server.NewAnonymousClient().SendRequest(t, request)
	})

	assert.Equal(t, map[string]int{"ok": 30, "rate_limited": 2}, actual)
}

func TestJobDeletesExpiredCodes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.RequestCode(t, email)
	server.Clock.Advance(10 * time.Minute)

	server.RunJob(t, "delete_expired_codes")

	assert.Zero(t, server.CountRows(t, "sign_in_codes"))
}
