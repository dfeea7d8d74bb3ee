package call_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/app"
	"avens/server/internal/config"
	"avens/server/internal/openapi"
)

func TestJoinWindowIncludesBothEnds(t *testing.T) {
	t.Parallel()
	call := createUpcomingCall(t)
	expectedCodeByOffset := map[time.Duration]string{
		-10*time.Minute - time.Second: "call_not_open",
		-10 * time.Minute:             "",
		time.Hour:                     "",
		time.Hour + time.Second:       "call_not_open",
	}
	for offset, expected := range expectedCodeByOffset {
		call.server.SetClock(call.appointment.StartsAt.Add(offset))

		assert.Equal(t, expected, call.requestAccess(t, call.patient).ErrorCode, "offset %s", offset)
	}
}

func TestParticipantsReceiveSameChannel(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)

	actual := apitest.DecodeBody[openapi.CallAccess](t, call.requestAccess(t, call.midwife))

	assert.Equal(t, openapi.CallAccess{CallChannel: call.channel, IceServers: []openapi.IceServer{}}, actual)
}

func TestAccessIsNotFoundForUnrelatedUser(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)

	assert.Equal(t, "not_found", call.requestAccess(t, call.server.CreateMidwife(t)).ErrorCode)
}

func TestAccessIsNotFoundForUserWhoLostMidwifeRole(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)

	call.midwife.RevokeMidwifeRole(t)

	assert.Equal(t, "not_found", call.requestAccess(t, call.midwife).ErrorCode)
}

func TestAccessIsRefusedAfterCancellation(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)

	call.midwife.CancelAppointment(t, call.appointment.ID)

	assert.Equal(t, "appointment_not_booked", call.requestAccess(t, call.patient).ErrorCode)
}

func TestAccessIsRefusedForCentreAppointment(t *testing.T) {
	t.Parallel()
	call := createOpenCall(t)

	call.server.ExecuteSQL(t, `UPDATE appointments SET mode = 'centre', call_channel = NULL, centre_id = $1`, call.server.CreateCentre(t).ID)

	assert.Equal(t, "call_not_open", call.requestAccess(t, call.patient).ErrorCode)
}

func TestTURNCredentialExpiresTwoHoursAfterStart(t *testing.T) {
	t.Parallel()
	turn := config.TURN{URLs: []string{"turn:turn.example.test:3478"}, Secret: "test-secret"}
	call := createOpenCall(t, func(dependencies *app.Dependencies) { dependencies.TURN = turn })

	access := apitest.DecodeBody[openapi.CallAccess](t, call.requestAccess(t, call.patient))

	require.Len(t, access.IceServers, 1)
	assert.Equal(t, turn.URLs, access.IceServers[0].Urls)
	assert.Regexp(t, fmt.Sprintf(`^%d:\w+$`, call.appointment.StartsAt.Add(2*time.Hour).Unix()), *access.IceServers[0].Username)
}
