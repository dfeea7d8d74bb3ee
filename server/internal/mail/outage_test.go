package mail_test

import (
	"context"
	"fmt"
	"net"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/app"
	"avens/server/internal/config"
	"avens/server/internal/mail"
	"avens/server/internal/openapi"
)

// startUnresponsiveRelay returns a mailer whose relay never sends its greeting.
func startUnresponsiveRelay(t *testing.T) (*mail.SMTPMailer, net.Listener) {
	t.Helper()
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { listener.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	mailer, err := mail.NewSMTPMailer(config.SMTP{Host: "127.0.0.1", Port: port, Security: "none", From: "hello@example.com"})
	require.NoError(t, err)
	return mailer, listener
}

// startFailingRelay returns a mailer whose relay closes every connection.
func startFailingRelay(t *testing.T) *mail.SMTPMailer {
	t.Helper()
	mailer, listener := startUnresponsiveRelay(t)
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			connection.Close()
		}
	}()
	return mailer
}

func withMailer(mailer *mail.SMTPMailer) apitest.Option {
	return func(dependencies *app.Dependencies) { dependencies.Mailer = mailer }
}

func TestSendMessageStopsWaitingForRelayWhenContextEnds(t *testing.T) {
	t.Parallel()
	mailer, listener := startUnresponsiveRelay(t)
	ctx, cancel := context.WithCancel(t.Context())
	sendErrors := make(chan error)
	go func() { sendErrors <- mailer.SendMessage(ctx, mail.Message{To: "maya@example.com"}) }()
	connection, err := listener.Accept()
	require.NoError(t, err)
	defer connection.Close()
	// The reply to a greeting shows that dialling, which does observe ctx, has ended.
	_, err = fmt.Fprint(connection, "220 ready\r\n")
	require.NoError(t, err)
	_, err = connection.Read(make([]byte, 1))
	require.NoError(t, err)

	cancel()

	assert.ErrorIs(t, <-sendErrors, context.Canceled)
}

func TestSignInRequestsThatWaitForRelayHoldNoDatabaseConnection(t *testing.T) {
	t.Parallel()
	mailer, listener := startUnresponsiveRelay(t)
	server := apitest.NewServer(t, withMailer(mailer))
	client := server.NewAnonymousClient()
	var requests sync.WaitGroup
	defer requests.Wait()

	for index := range 3 {
		requests.Go(func() {
			client.Post(t, "/auth/code", openapi.SignInCodeInput{Email: fmt.Sprintf("user%d@example.com", index)})
		})
		connection, err := listener.Accept()
		require.NoError(t, err)
		defer connection.Close()
	}

	assert.Zero(t, server.Pool.Stat().AcquiredConns())
}

func TestSignInReportsFailingRelay(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t, withMailer(startFailingRelay(t))).NewAnonymousClient()

	response := client.Post(t, "/auth/code", openapi.SignInCodeInput{Email: "maya@example.com"})

	assert.Equal(t, "mail_unavailable", response.ErrorCode)
}

func TestNoticeOfBookingDuringOutageIsDeliveredAfterIt(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failingReplica := server.StartReplica(t, withMailer(startFailingRelay(t)))
	patient, midwife := server.CreateScoredPatient(t), server.CreateMidwife(t)
	earlierCount := len(server.Mailer.ListMessages())
	patient.UseReplica(failingReplica).BookAppointment(t, midwife, apitest.StartTime.AddDate(0, 0, 2))
	failingReplica.RunJob(t, "send_booking_notices")

	server.Clock.Advance(time.Hour)
	server.RunJob(t, "send_booking_notices")

	assert.Len(t, server.Mailer.ListMessages(), earlierCount+1)
}
