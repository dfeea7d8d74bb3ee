package tracking_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

func TestPullReturnsOnlyRowsChangedAfterVersion(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)
	patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-08", "pain": 1}, apitest.Change{"date": today, "pain": 2})
	syncVersion := listDays(t, patient, 0).SyncVersion
	savePain(t, patient, 6, apitest.StartTime)

	days := listDays(t, patient, syncVersion).CycleDays

	require.Len(t, days, 1)
	assert.Equal(t, 6, days[0].Pain.MustGet())
}

func TestPullReturnsWinningValueAfterLosingChange(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)
	savePain(t, patient, 6, apitest.StartTime)
	syncVersion := listDays(t, patient, 0).SyncVersion
	savePain(t, patient, 2, oneMinuteAgo)

	days := listDays(t, patient, syncVersion).CycleDays

	require.Len(t, days, 1)
	assert.Equal(t, 6, days[0].Pain.MustGet())
}

func TestPullsDuringParallelWritesReturnEachRowOnce(t *testing.T) {
	t.Parallel()
	const writeCount = 40
	patient := apitest.NewServer(t).CreateSubscriber(t)
	var writers sync.WaitGroup
	for index := range writeCount {
		date := apitest.StartTime.AddDate(0, 0, -index).Format(time.DateOnly)
		writers.Go(func() { patient.PutChanges(t, "/cycle-days", apitest.Change{"date": date, "pain": 1}) })
	}

	var rowCount int
	var syncVersion int64
	pullDays := func() {
		list := listDays(t, patient, syncVersion)
		rowCount, syncVersion = rowCount+len(list.CycleDays), list.SyncVersion
	}
	for range writeCount {
		pullDays()
	}
	writers.Wait()
	pullDays()

	assert.Equal(t, writeCount, rowCount)
}

func TestPullReadsRowsFromSnapshotOfItsVersion(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patient := server.CreateSubscriber(t)
	writer, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	// With its statements prepared, the next pull reads the version and then waits for the table lock.
	listDays(t, patient, 0)
	_, err = writer.Exec(t.Context(), `
		LOCK TABLE cycle_days;
		UPDATE users SET sync_version = 1;
		INSERT INTO cycle_days (user_id, date, sync_version) SELECT id, '2027-01-09', 1 FROM users`)
	assert.NoError(t, err)

	var list openapi.CycleDayList
	var reader sync.WaitGroup
	reader.Go(func() { list = listDays(t, patient, 0) })
	assert.EventuallyWithT(t, func(collector *assert.CollectT) {
		tag, err := writer.Exec(t.Context(), `SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))`)
		require.NoError(collector, err)
		assert.Positive(collector, tag.RowsAffected())
	}, apitest.WaitTimeout, apitest.PollInterval)
	require.NoError(t, writer.Commit(t.Context()))
	reader.Wait()

	assert.Len(t, list.CycleDays, int(list.SyncVersion))
}

func TestPullOmitsRowsOfOtherUsers(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, otherPatient := server.CreateSubscriber(t), server.CreatePatient(t)
	savePain(t, owner, 6, apitest.StartTime)
	owner.SaveChanges(t, "/treatment-logs", buildDose(owner.CreateTreatment(t), true))

	assert.JSONEq(t, `{"cycleDays": [], "syncVersion": 0}`, string(otherPatient.Get(t, "/cycle-days").Body))
	assert.JSONEq(t, `{"treatments": [], "syncVersion": 0}`, string(otherPatient.Get(t, "/treatments").Body))
	assert.JSONEq(t, `{"treatmentLogs": [], "syncVersion": 0}`, string(otherPatient.Get(t, "/treatment-logs").Body))
}

func TestEmptyBatchHasNoResults(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreatePatient(t)

	assert.Empty(t, apitest.DecodeResultCodes(t, patient.PutChanges(t, "/cycle-days")))
}
