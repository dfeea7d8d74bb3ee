package appstore_test

import (
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
	"avens/server/internal/subscription"
	"avens/server/internal/subscription/storehttp"
)

func TestVerifyReceiptReturnsLatestTransaction(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)

	actual, err := apple.verifyTransaction(jwt.MapClaims{"expiresDate": 1, "appAccountToken": uuid.New()})

	require.NoError(t, err)
	expected := subscription.Purchase{ID: "1000", ProductID: "avens_plus_monthly", Status: "active", ExpiresAt: periodEnd, BuyerID: buyerID}
	assert.Equal(t, expected, actual)
}

func TestSandboxReceiptUsesSandboxHost(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)
	apple.transaction = buildTransaction(jwt.MapClaims{"environment": "Sandbox", "originalTransactionId": "2000"})

	actual, err := apple.verifyTransaction(apple.transaction)

	require.NoError(t, err)
	assert.Equal(t, "2000", actual.ID)
}

func TestVerifyReceiptMapsStatus(t *testing.T) {
	t.Parallel()
	for statusCode, expected := range map[int]openapi.SubscriptionStatus{1: "active", 2: "expired", 3: "expired", 4: "grace", 5: "expired"} {
		apple := startFakeAppStore(t)
		apple.statusCode = statusCode

		actual, err := apple.verifyTransaction(nil)

		require.NoError(t, err)
		assert.Equal(t, expected, actual.Status, "status %d", statusCode)
	}
}

func TestGraceExpiresAtEndOfGracePeriod(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)
	expected := periodEnd.AddDate(0, 0, 16)
	apple.statusCode, apple.renewal["gracePeriodExpiresDate"] = 4, expected.UnixMilli()

	actual, err := apple.verifyTransaction(nil)

	require.NoError(t, err)
	assert.Equal(t, expected, actual.ExpiresAt)
}

func TestRefundExpiresAtRevocationDate(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)
	expected := apitest.StartTime.Add(-time.Hour)
	apple.statusCode, apple.transaction["revocationDate"] = 5, expected.UnixMilli()

	actual, err := apple.verifyTransaction(nil)

	require.NoError(t, err)
	assert.Equal(t, expected, actual.ExpiresAt)
}

func TestReceiptStaysValidAfterCertificateExpires(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)
	apple.clock.Advance(3 * 365 * 24 * time.Hour)

	_, err := apple.verifyTransaction(nil)

	assert.NoError(t, err)
}

func TestVerifyReceiptRejectsInvalidField(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)

	for field, value := range map[string]any{
		"bundleId":    "com.example.other",
		"productId":   "other_monthly",
		"environment": "Xcode",
		"signedDate":  apitest.StartTime.AddDate(2, 0, 0).UnixMilli(),
	} {
		_, err := apple.verifyTransaction(jwt.MapClaims{field: value})

		assert.ErrorContains(t, err, "invalid_receipt", field)
	}
}

func TestVerifyReceiptRejectsInvalidChain(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)
	trusted, untrusted := apple.chain, generateChain(t)
	unmarkedIntermediate := issueCertificate(t, trusted.root)

	for name, chain := range map[string]certificateChain{
		"wrong root":                     untrusted,
		"intermediate of another root":   {untrusted.leaf, untrusted.intermediate, trusted.root},
		"leaf of another intermediate":   {untrusted.leaf, trusted.intermediate, trusted.root},
		"key of another leaf":            {&keyPair{trusted.leaf.certificate, untrusted.leaf.privateKey}, trusted.intermediate, trusted.root},
		"leaf without extension":         {issueCertificate(t, trusted.intermediate), trusted.intermediate, trusted.root},
		"intermediate without extension": {issueCertificate(t, unmarkedIntermediate, leafExtension), unmarkedIntermediate, trusted.root},
	} {
		_, err := apple.verifyReceipt(chain.signPayload(t, buildTransaction(nil)))

		assert.ErrorContains(t, err, "invalid_receipt", name)
	}
}

func TestVerifyReceiptRejectsReceiptWithoutChain(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)
	unsigned, err := jwt.NewWithClaims(jwt.SigningMethodNone, buildTransaction(nil)).SignedString(jwt.UnsafeAllowNoneSignatureType)
	require.NoError(t, err)
	signed, err := jwt.NewWithClaims(jwt.SigningMethodES256, buildTransaction(nil)).SignedString(apple.chain.leaf.privateKey)
	require.NoError(t, err)

	for _, receipt := range []string{"dev:active", unsigned, signed} {
		_, err := apple.verifyReceipt(receipt)

		assert.ErrorContains(t, err, "invalid_receipt", receipt)
	}
}

func TestHTTPFailureIsStoreUnavailable(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)

	for _, status := range []int32{401, 404, 429, 500} {
		apple.FailureStatus.Store(status)

		_, err := apple.verifyTransaction(nil)

		assert.ErrorIs(t, err, storehttp.ErrUnavailable, "status %d", status)
	}
}

func TestTimeoutIsStoreUnavailable(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)
	apple.httpClient.Timeout = 50 * time.Millisecond
	apple.IsStalled.Store(true)

	_, err := apple.verifyTransaction(nil)

	assert.ErrorIs(t, err, storehttp.ErrUnavailable)
}

func TestUnknownStatusIsStoreUnavailable(t *testing.T) {
	t.Parallel()
	apple := startFakeAppStore(t)
	apple.statusCode = 6

	_, err := apple.verifyTransaction(nil)

	assert.ErrorIs(t, err, storehttp.ErrUnavailable)
}
