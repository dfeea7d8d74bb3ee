package subscription_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
	"avens/server/internal/subscription"
)

func buildActivePurchase(id string, buyer *apitest.Client) subscription.Purchase {
	return subscription.Purchase{ID: id, Status: "active", ExpiresAt: apitest.StartTime.Add(30 * day), BuyerID: buyer.ID}
}

// postPurchase verifies a receipt equal to purchase.ID, for which the store reports purchase.
func postPurchase(t *testing.T, patient *apitest.Client, purchase subscription.Purchase) apitest.Response {
	t.Helper()
	patient.Server.Store.SetPurchase(purchase.ID, purchase)
	return patient.Post(t, "/subscription/verify", openapi.ReceiptInput{Platform: "ios", Receipt: purchase.ID})
}

func TestVerifyRejectsPurchaseThatItsBuyerHasNotVerified(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	response := postPurchase(t, server.CreatePatient(t), buildActivePurchase("first", server.CreatePatient(t)))

	assert.Equal(t, "purchase_in_use", response.ErrorCode)
	assert.Zero(t, server.CountRows(t, "subscriptions"))
}

func TestPurchaseOfDeletedAccountIsRestoredByOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	buyer := server.CreatePatient(t)
	purchase := buildActivePurchase("first", buyer)
	postPurchase(t, buyer, purchase)
	require.Empty(t, buyer.Delete(t, "/me").ErrorCode)
	patients := []*apitest.Client{server.CreatePatient(t), server.CreatePatient(t), server.CreatePatient(t)}

	actual := apitest.CountParallelResults(3, func(index int) apitest.Response { return postPurchase(t, patients[index], purchase) })

	assert.Equal(t, map[string]int{"ok": 1, "purchase_in_use": 2}, actual)
}

func TestPurchaseMovesToItsNewBuyer(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousBuyer, buyer := server.CreatePatient(t), server.CreatePatient(t)
	postPurchase(t, previousBuyer, buildActivePurchase("first", previousBuyer))

	postPurchase(t, buyer, buildActivePurchase("first", buyer))

	assert.Equal(t, openapi.SubscriptionStatusActive, getStatus(t, buyer))
	assert.Equal(t, openapi.SubscriptionStatusExpired, getStatus(t, previousBuyer))
}

func TestSupersededPurchaseExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	previousBuyer, buyer := server.CreatePatient(t), server.CreatePatient(t)
	postPurchase(t, previousBuyer, buildActivePurchase("first", previousBuyer))
	replacement := buildActivePurchase("second", buyer)
	replacement.ReplacedID = "first"

	postPurchase(t, buyer, replacement)

	assert.Equal(t, openapi.SubscriptionStatusExpired, getStatus(t, previousBuyer))
}

func TestExpiredReceiptDoesNotReplaceLiveSubscription(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)

	response := postPurchase(t, patient, subscription.Purchase{ID: "old", Status: "expired", ExpiresAt: apitest.StartTime.Add(-day)})

	assert.Equal(t, openapi.SubscriptionStatusActive, apitest.DecodeBody[openapi.Subscription](t, response).Status)
}

func TestShorterPurchaseDoesNotReplaceLongerOne(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	expected := buildActivePurchase("longer", patient)
	postPurchase(t, patient, expected)

	response := postPurchase(t, patient, subscription.Purchase{ID: "shorter", Status: "active", ExpiresAt: apitest.StartTime.Add(day)})

	assert.Equal(t, &expected.ExpiresAt, apitest.DecodeBody[openapi.Subscription](t, response).ExpiresAt)
}

func TestNewPurchaseReplacesRevokedOne(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)
	patient.SetSubscription(t, openapi.SubscriptionStatusExpired, apitest.StartTime.Add(60*day))

	postPurchase(t, patient, buildActivePurchase("second", patient))

	assert.Equal(t, openapi.SubscriptionStatusActive, getStatus(t, patient))
}
