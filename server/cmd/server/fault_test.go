package main_test

import (
	"bytes"
	"encoding/json"
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
	"avens/server/internal/postgres"
)

const (
	requestCount = 40
	// statusNoResponse stands for a request whose connection failed.
	statusNoResponse = 0
)

// cluster is two replicas of one database. Faults are injected into process only.
type cluster struct {
	process *apitest.Process
	healthy *apitest.Server
}

var faults = map[string]struct {
	inject        func(cluster, *testing.T)
	failureStatus int
}{
	"process killed":           {cluster.killProcess, statusNoResponse},
	"database connections cut": {cluster.cutConnections, http.StatusServiceUnavailable},
}

func startCluster(t *testing.T) cluster {
	t.Helper()
	healthy := apitest.NewServer(t)
	healthy.SetClock(time.Now())
	process := apitest.StartProcess(t, healthy.DatabaseURL, "PGAPPNAME=process", "DATABASE_POOL_SIZE="+strconv.Itoa(apitest.PoolSize))
	return cluster{healthy: healthy, process: process}
}

func (c cluster) killProcess(t *testing.T) {
	assert.NoError(t, c.process.Command.Process.Kill())
}

func (c cluster) cutConnections(t *testing.T) {
	tag, err := c.healthy.Pool.Exec(t.Context(), `
		SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = current_database() AND application_name = 'process'`)
	assert.NoError(t, err)
	assert.Positive(t, tag.RowsAffected())
}

// sendToProcess returns the response's status, or statusNoResponse.
func (c cluster) sendToProcess(t *testing.T, client *apitest.Client, method, path string, body any) int {
	content, err := json.Marshal(body)
	assert.NoError(t, err)
	request, err := http.NewRequestWithContext(t.Context(), method, c.process.Server.URL+path, bytes.NewReader(content))
	assert.NoError(t, err)
	request.Header = http.Header{"Authorization": {"Bearer " + client.Token}, "Content-Type": {"application/json"}}
	response, err := http.DefaultClient.Do(request)
	if err != nil {
		return statusNoResponse
	}
	defer response.Body.Close()
	return response.StatusCode
}

// sendDuringFault sends requestCount requests, eight at a time, and calls injectFault once the
// tenth has its response. It returns the statuses by index.
func sendDuringFault(t *testing.T, injectFault func(), sendRequest func(index int) int) []int {
	t.Helper()
	statuses := make([]int, requestCount)
	var group errgroup.Group
	group.SetLimit(8)
	for index := range statuses {
		group.Go(func() error {
			if statuses[index] = sendRequest(index); index == 9 {
				injectFault()
			}
			return nil
		})
	}
	require.NoError(t, group.Wait())
	return statuses
}

func TestFaultDuringSyncStoresEachBatchWholeOrUnacknowledged(t *testing.T) {
	t.Parallel()
	const batchSize = 100
	for name, fault := range faults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := startCluster(t)
			patient, now := c.healthy.CreateSubscriber(t), c.healthy.Clock.Now().UTC()

			statuses := sendDuringFault(t, func() { fault.inject(c, t) }, func(batchIndex int) int {
				changes := make([]apitest.Change, batchSize)
				for index := range changes {
					date := now.AddDate(0, 0, -batchIndex*batchSize-index).Format(time.DateOnly)
					changes[index] = apitest.Change{"date": date, "updatedAt": now, "note": strconv.Itoa(batchIndex)}
				}
				return c.sendToProcess(t, patient, http.MethodPut, "/cycle-days", map[string]any{"changes": changes})
			})

			assert.Subset(t, []int{http.StatusOK, fault.failureStatus}, statuses)
			for batchIndex, status := range statuses {
				rowCount := c.healthy.CountRows(t, "cycle_days WHERE note = $1", strconv.Itoa(batchIndex))
				if status == http.StatusOK || rowCount > 0 {
					assert.Equal(t, batchSize, rowCount, "batch %d, status %d", batchIndex, status)
				}
			}
		})
	}
}

func TestRetriesAfterFaultDuringBookingConfirmEachSlotOnce(t *testing.T) {
	t.Parallel()
	const slotCount = requestCount / 2
	for name, fault := range faults {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			c := startCluster(t)
			midwife := c.healthy.CreateMidwife(t)
			var patients []*apitest.Client
			var inputs []openapi.BookingInput
			for index := range slotCount {
				slotID := midwife.CreateSlot(t, time.Now().AddDate(0, 0, 2+index)).ID
				patients = append(patients, c.healthy.CreateScoredPatient(t))
				inputs = append(inputs, openapi.BookingInput{ID: uuid.New(), SlotID: slotID}, openapi.BookingInput{ID: uuid.New(), SlotID: slotID})
			}

			statuses := sendDuringFault(t, func() { fault.inject(c, t) }, func(index int) int {
				return c.sendToProcess(t, patients[index%slotCount], http.MethodPost, "/appointments", inputs[index])
			})
			var confirmedIDs []uuid.UUID
			for index, status := range statuses {
				if status == fault.failureStatus {
					status = patients[index%slotCount].Post(t, "/appointments", inputs[index]).Status
				}
				if status == http.StatusOK {
					confirmedIDs = append(confirmedIDs, inputs[index].ID)
				}
			}

			assert.Subset(t, []int{http.StatusOK, http.StatusConflict, fault.failureStatus}, statuses)
			assert.Len(t, confirmedIDs, slotCount)
			assert.Equal(t, slotCount, c.healthy.CountRows(t,
				"slots WHERE status = 'booked' AND id IN (SELECT slot_id FROM appointments WHERE id = ANY($1))", confirmedIDs))
		})
	}
}

func TestRetryResumesHoldOfKilledProcess(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	patient := c.healthy.CreateScoredPatient(t)
	input := openapi.BookingInput{ID: uuid.New(), SlotID: c.healthy.CreateMidwife(t).CreateSlot(t, time.Now().AddDate(0, 0, 2)).ID}
	// The patient's lock stops the request between its two transactions.
	blocker, err := c.healthy.Pool.Begin(t.Context())
	require.NoError(t, err)
	assert.NoError(t, postgres.LockUser(t.Context(), blocker, patient.ID))
	statuses := make(chan int)
	go func() { statuses <- c.sendToProcess(t, patient, http.MethodPost, "/appointments", input) }()
	assert.Eventually(t, func() bool { return c.healthy.CountRows(t, "slots WHERE status = 'held'") == 1 }, apitest.WaitTimeout, apitest.PollInterval)
	c.killProcess(t)
	assert.Equal(t, statusNoResponse, <-statuses)
	require.NoError(t, blocker.Rollback(t.Context()))

	actual := apitest.DecodeBody[openapi.Appointment](t, patient.Post(t, "/appointments", input))

	assert.Equal(t, openapi.AppointmentStatusBooked, actual.Status)
}

func TestProcessDeliversEventsAgainAfterConnectionsAreCut(t *testing.T) {
	t.Parallel()
	c := startCluster(t)
	midwife := c.healthy.CreateMidwife(t).UseReplica(c.process.Server)
	oldSocket := midwife.OpenSocket(t)
	// A reply shows that the socket has finished the query that it runs on opening.
	oldSocket.SendMessage(t, openapi.ClientMessage{Type: openapi.ClientMessageTypeJoinCall, CallChannel: "unknown"})
	oldSocket.WaitForEvent(t, openapi.ServerEventTypeCallRefused)

	c.cutConnections(t)
	require.Equal(t, "events_missed", oldSocket.WaitForClose(t).Text)
	socket := midwife.OpenSocket(t)
	slot := midwife.CreateSlot(t, time.Now().AddDate(0, 0, 2))

	assert.Equal(t, &slot.ID, socket.WaitForEvent(t, openapi.ServerEventTypeSlotReleased).SlotID)
}
