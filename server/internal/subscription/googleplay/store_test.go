package googleplay_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jonboulle/clockwork"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
	"avens/server/internal/subscription/storehttp"
)

func postReceipt(t *testing.T, patient *apitest.Client) apitest.Response {
	t.Helper()
	return patient.Post(t, "/subscription/verify", openapi.ReceiptInput{Platform: "android", Receipt: purchaseToken})
}

func verifyWithStalledStore(t *testing.T) error {
	t.Helper()
	google := startFakeGooglePlay(t)
	google.IsStalled.Store(true)
	_, err := google.createStore(clockwork.NewFakeClock(), 50*time.Millisecond).VerifyReceipt(t.Context(), uuid.New(), purchaseToken)
	return err
}

func TestVerifyMapsState(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	patient := google.createPatient()
	pastTime := apitest.StartTime.Add(-time.Hour)

	for _, testCase := range []struct {
		state      string
		expiryTime time.Time
		expected   openapi.SubscriptionStatus
	}{
		{"SUBSCRIPTION_STATE_ACTIVE", periodEnd, "active"},
		{"SUBSCRIPTION_STATE_IN_GRACE_PERIOD", periodEnd, "grace"},
		{"SUBSCRIPTION_STATE_CANCELED", periodEnd, "active"},
		{"SUBSCRIPTION_STATE_CANCELED", pastTime, "expired"},
		{"SUBSCRIPTION_STATE_ON_HOLD", pastTime, "expired"},
		{"SUBSCRIPTION_STATE_PAUSED", pastTime, "expired"},
		{"SUBSCRIPTION_STATE_EXPIRED", pastTime, "expired"},
	} {
		google.setPurchase(jsonObject{"subscriptionState": testCase.state, "lineItems": buildLineItems("avens_plus_monthly", testCase.expiryTime)})

		actual := apitest.DecodeBody[openapi.Subscription](t, postReceipt(t, patient))

		assert.Equal(t, testCase.expected, actual.Status, "%+v", testCase)
	}
}

func TestVerifyRejectsStateWithoutPayment(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	patient := google.createPatient()

	for state, expected := range map[string]string{
		"SUBSCRIPTION_STATE_PENDING":                   "purchase_pending",
		"SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED": "invalid_receipt",
		"SUBSCRIPTION_STATE_UNSPECIFIED":               "store_unavailable",
	} {
		google.setPurchase(jsonObject{"subscriptionState": state})

		assert.Equal(t, expected, postReceipt(t, patient).ErrorCode, state)
	}
	assert.Zero(t, patient.Server.CountRows(t, "subscriptions"))
}

func TestVerifyRejectsWrongProduct(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	google.setPurchase(jsonObject{"lineItems": buildLineItems("other_monthly", periodEnd)})

	assert.Equal(t, "invalid_receipt", postReceipt(t, google.createPatient()).ErrorCode)
}

func TestVerifyRejectsPurchaseMadeForAnotherAccount(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	patient := google.createPatient()
	identifiers := jsonObject{"obfuscatedExternalAccountId": patient.Server.CreatePatient(t).ID}

	for field, value := range (jsonObject{
		"externalAccountIdentifiers": identifiers,
		"outOfAppPurchaseContext":    jsonObject{"expiredExternalAccountIdentifiers": identifiers},
	}) {
		google.setPurchase(jsonObject{field: value})

		assert.Equal(t, "purchase_in_use", postReceipt(t, patient).ErrorCode, field)
	}
	assert.Zero(t, google.acknowledgementCount.Load())
}

func TestVerifyMapsHTTPStatus(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	patient := google.createPatient()
	// The first request caches the access token, so the failures below come from the API.
	require.Empty(t, postReceipt(t, patient).ErrorCode)

	for status, expected := range map[int32]string{
		400: "invalid_receipt", 404: "invalid_receipt", 410: "invalid_receipt",
		401: "store_unavailable", 403: "store_unavailable", 429: "store_unavailable", 500: "store_unavailable",
	} {
		google.FailureStatus.Store(status)

		assert.Equal(t, expected, postReceipt(t, patient).ErrorCode, "status %d", status)
	}
}

func TestRejectedServiceAccountIsStoreUnavailable(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	google.FailureStatus.Store(http.StatusBadRequest)

	assert.Equal(t, "store_unavailable", postReceipt(t, google.createPatient()).ErrorCode)
}

func TestReceiptIsEscapedInURL(t *testing.T) {
	t.Parallel()
	patient := startFakeGooglePlay(t).createPatient()

	response := patient.Post(t, "/subscription/verify", openapi.ReceiptInput{Platform: "android", Receipt: purchaseToken + "?copy=2"})

	assert.Equal(t, "invalid_receipt", response.ErrorCode)
}

func TestTimeoutIsStoreUnavailable(t *testing.T) {
	t.Parallel()

	assert.ErrorIs(t, verifyWithStalledStore(t), storehttp.ErrUnavailable)
}

func TestNetworkErrorOmitsPurchaseToken(t *testing.T) {
	t.Parallel()

	assert.NotContains(t, verifyWithStalledStore(t).Error(), purchaseToken)
}

func TestPurchaseIsAcknowledgedOnce(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	patient := google.createPatient()

	postReceipt(t, patient)
	postReceipt(t, patient)

	assert.EqualValues(t, 1, google.acknowledgementCount.Load())
}

func TestFailedAcknowledgementIsRetried(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	patient := google.createPatient()
	google.isAcknowledgementFailing.Store(true)
	require.Empty(t, postReceipt(t, patient).ErrorCode)

	google.isAcknowledgementFailing.Store(false)
	patient.Server.Clock.Advance(15 * time.Minute)
	patient.Server.RunJob(t, "recheck_subscriptions")

	assert.EqualValues(t, 1, google.acknowledgementCount.Load())
}

func TestRecheckDuringOutageKeepsSubscription(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	patient := google.createPatient()
	expected := apitest.DecodeBody[openapi.Subscription](t, postReceipt(t, patient))

	google.FailureStatus.Store(http.StatusTooManyRequests)
	patient.Server.Clock.Advance(24 * time.Hour)
	patient.Server.RunJob(t, "recheck_subscriptions")

	assert.Equal(t, expected, apitest.DecodeBody[openapi.Subscription](t, patient.Get(t, "/subscription")))
}

func TestRecheckStopsForTokenRejectedAfterRecoveryWindow(t *testing.T) {
	t.Parallel()
	google := startFakeGooglePlay(t)
	patient := google.createPatient()
	postReceipt(t, patient)

	google.FailureStatus.Store(http.StatusGone)
	patient.Server.SetClock(periodEnd.AddDate(0, 0, 96))
	patient.Server.RunJob(t, "recheck_subscriptions")

	assert.Equal(t, 1, patient.Server.CountRows(t, "subscriptions WHERE next_check_at IS NULL"))
}
