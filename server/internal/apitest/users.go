package apitest

import (
	"net/http"
	"regexp"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"avens/server/internal/openapi"
	"avens/server/internal/subscription"
)

var codePattern = regexp.MustCompile(`\d{6}`)

// NewAnonymousClient returns a client without a session.
func (s *Server) NewAnonymousClient() *Client {
	return &Client{Server: s}
}

// RequestCode asks for a sign-in code and reads it from the mail.
func (s *Server) RequestCode(t testing.TB, email string) string {
	t.Helper()
	response := s.NewAnonymousClient().Post(t, "/auth/code", openapi.SignInCodeInput{Email: email})
	require.Equal(t, http.StatusNoContent, response.Status, "body: %s", response.Body)
	for _, message := range slices.Backward(s.Mailer.ListMessages()) {
		if code := codePattern.FindString(message.Body); code != "" {
			return code
		}
	}
	require.FailNow(t, "no message contains a sign-in code")
	return ""
}

// SignIn opens a session. A new user has not consented.
func (s *Server) SignIn(t testing.TB, email string) *Client {
	t.Helper()
	input := openapi.CodeVerificationInput{Email: email, Code: s.RequestCode(t, email)}
	session := DecodeBody[openapi.Session](t, s.NewAnonymousClient().Post(t, "/auth/verify", input))
	return &Client{Server: s, ID: session.User.ID, Email: email, Token: session.Token}
}

// CreatePatient returns a patient with a profile and no subscription.
func (s *Server) CreatePatient(t testing.TB) *Client {
	t.Helper()
	client := s.SignIn(t, uuid.NewString()+"@example.com")
	profile := openapi.ProfileInput{DisplayName: new("Maya"), BirthYear: 1997, Country: new("FR"), HasConsented: true}
	DecodeBody[openapi.User](t, client.Put(t, "/me", profile))
	return client
}

// CreateSubscriber returns a patient whose subscription is active for a year.
func (s *Server) CreateSubscriber(t testing.TB) *Client {
	t.Helper()
	client := s.CreatePatient(t)
	client.SetSubscription(t, openapi.SubscriptionStatusActive, s.Clock.Now().AddDate(1, 0, 0))
	return client
}

// CreateMidwife returns a user whom an operator has granted the midwife role.
func (s *Server) CreateMidwife(t testing.TB) *Client {
	t.Helper()
	client := s.CreatePatient(t)
	s.ExecuteSQL(t, `UPDATE users SET role = 'midwife', display_name = 'Claire Martin' WHERE id = $1`, client.ID)
	return client
}

// RevokeMidwifeRole makes a midwife a patient again, as an operator would.
func (c *Client) RevokeMidwifeRole(t testing.TB) {
	t.Helper()
	c.Server.ExecuteSQL(t, `UPDATE users SET role = 'patient' WHERE id = $1`, c.ID)
}

// SetSubscription verifies a receipt for which the store reports status and expiresAt.
func (c *Client) SetSubscription(t testing.TB, status openapi.SubscriptionStatus, expiresAt time.Time) {
	t.Helper()
	receipt := c.ID.String()
	c.Server.Store.SetPurchase(receipt, subscription.Purchase{ID: receipt, ProductID: "monthly", Status: status, ExpiresAt: expiresAt})
	input := openapi.ReceiptInput{Platform: openapi.StorePlatformIos, Receipt: receipt}
	DecodeBody[openapi.Subscription](t, c.Post(t, "/subscription/verify", input))
}
