package tracking_test

import (
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

const today = "2027-01-09"

var oneMinuteAgo = apitest.StartTime.Add(-time.Minute)

func listDays(t *testing.T, patient *apitest.Client, sinceVersion int64) openapi.CycleDayList {
	t.Helper()
	return apitest.DecodeBody[openapi.CycleDayList](t, patient.Get(t, fmt.Sprintf("/cycle-days?sinceVersion=%d", sinceVersion)))
}

func getOnlyDay(t *testing.T, patient *apitest.Client) openapi.CycleDay {
	t.Helper()
	days := listDays(t, patient, 0).CycleDays
	require.Len(t, days, 1)
	return days[0]
}

func savePain(t *testing.T, patient *apitest.Client, pain, updatedAt any) {
	t.Helper()
	patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": today, "pain": pain, "updatedAt": updatedAt})
}

func assertSameJSON(t *testing.T, expected, actual any) {
	t.Helper()
	expectedJSON, err := json.Marshal(expected)
	require.NoError(t, err)
	actualJSON, err := json.Marshal(actual)
	require.NoError(t, err)
	assert.JSONEq(t, string(expectedJSON), string(actualJSON))
}

func buildFullDay(updatedAt time.Time) apitest.Change {
	return apitest.Change{
		"date": today, "updatedAt": updatedAt, "flow": "heavy", "pain": 7, "symptoms": []string{"cramps", "fatigue"},
		"painLocations": []string{"pelvis"}, "activityImpact": "missed", "note": `<b>it's "bad"</b> & 100%`,
	}
}

func buildClearedDay(updatedAt time.Time) apitest.Change {
	return apitest.Change{
		"date": today, "updatedAt": updatedAt, "flow": nil, "pain": nil, "symptoms": []string{},
		"painLocations": []string{}, "activityImpact": nil, "note": nil,
	}
}

func TestCycleDayIsReturnedAsSaved(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for name, expected := range map[string]apitest.Change{
		"every field":         buildFullDay(oneMinuteAgo),
		"every field cleared": buildClearedDay(oneMinuteAgo),
		"pain absent":         {"date": today, "updatedAt": oneMinuteAgo, "flow": "none"},
		"pain null":           {"date": today, "updatedAt": oneMinuteAgo, "pain": nil},
		"pain zero":           {"date": today, "updatedAt": oneMinuteAgo, "pain": 0},
		"2000 code points":    {"date": today, "updatedAt": oneMinuteAgo, "note": strings.Repeat("🌸", 2000)},
	} {
		t.Run(name, func(t *testing.T) {
			patient := server.CreateSubscriber(t)

			patient.SaveChanges(t, "/cycle-days", expected)

			assertSameJSON(t, expected, getOnlyDay(t, patient))
		})
	}
}

func TestChangesToDifferentFieldsBothSurvive(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)
	savePain(t, patient, 6, apitest.StartTime)

	patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": today, "flow": "light", "updatedAt": oneMinuteAgo})

	assertSameJSON(t, apitest.Change{"date": today, "updatedAt": apitest.StartTime, "pain": 6, "flow": "light"}, getOnlyDay(t, patient))
}

func TestLatestChangeWinsInEitherArrivalOrder(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	earlier, later := buildFullDay(oneMinuteAgo), buildClearedDay(apitest.StartTime)
	for _, changes := range [][]apitest.Change{{earlier, later, earlier}, {later, earlier, earlier}} {
		patient := server.CreateSubscriber(t)

		patient.SaveChanges(t, "/cycle-days", changes...)

		assertSameJSON(t, later, getOnlyDay(t, patient))
	}
}

func TestEachDayFieldHasItsOwnTimestamp(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, name := range []string{"flow", "pain", "symptoms", "painLocations", "activityImpact", "note"} {
		t.Run(name, func(t *testing.T) {
			patient, latestValue := server.CreateSubscriber(t), buildClearedDay(apitest.StartTime)[name]
			patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": today, name: latestValue})

			patient.SaveChanges(t, "/cycle-days", buildFullDay(oneMinuteAgo))

			assertSameJSON(t, replaceField(buildFullDay(apitest.StartTime), name, latestValue), getOnlyDay(t, patient))
		})
	}
}

func TestTieGoesToLaterArrival(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)

	patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": today, "pain": 6}, apitest.Change{"date": today, "pain": 2})

	assert.Equal(t, 2, getOnlyDay(t, patient).Pain.MustGet())
}

func TestFastDeviceClockDoesNotBlockLaterEdit(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patient := server.CreateSubscriber(t)
	savePain(t, patient, 9, apitest.StartTime.AddDate(1, 0, 1))
	server.Clock.Advance(time.Minute)

	savePain(t, patient, 3, apitest.StartTime.Add(time.Second))

	assert.Equal(t, 3, getOnlyDay(t, patient).Pain.MustGet())
}

func TestEpochChangeFillsOnlyUnwrittenFields(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)
	savePain(t, patient, nil, oneMinuteAgo)

	patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": today, "pain": 8, "flow": "medium", "updatedAt": time.Unix(0, 0)})

	assertSameJSON(t, apitest.Change{"date": today, "updatedAt": oneMinuteAgo, "pain": nil, "flow": "medium"}, getOnlyDay(t, patient))
}

func TestTimestampBeforeEpochIsStoredAsEpoch(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)

	savePain(t, patient, 4, "0000-01-01T00:00:00+14:00")

	assert.Zero(t, getOnlyDay(t, patient).UpdatedAt.Unix())
}

func TestDateIsAcceptedOnceItStartsInUTCPlus14(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patient := server.CreateSubscriber(t)
	change := apitest.Change{"date": "2027-01-11", "pain": 1}

	server.SetClock(time.Date(2027, time.January, 10, 9, 59, 59, 0, time.UTC))
	assert.Equal(t, []string{"future_date"}, apitest.DecodeResultCodes(t, patient.PutChanges(t, "/cycle-days", change)))
	server.Clock.Advance(time.Second)
	assert.Equal(t, []string{"accepted"}, apitest.DecodeResultCodes(t, patient.PutChanges(t, "/cycle-days", change)))
}

func TestTodayInAucklandIsAccepted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patient := server.CreateSubscriber(t)
	server.SetClock(time.Date(2027, time.January, 9, 20, 0, 0, 0, time.UTC))

	response := patient.PutChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-10", "pain": 1})

	assert.Equal(t, []string{"accepted"}, apitest.DecodeResultCodes(t, response))
}

func TestRejectedDayDoesNotBlockOthers(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)

	response := patient.PutChanges(t, "/cycle-days",
		apitest.Change{"date": "2027-01-08", "note": "a\x00b"},
		apitest.Change{"date": today, "pain": 6},
		apitest.Change{"date": "2027-02-01", "pain": 1})

	assert.Equal(t, []string{"invalid_value", "accepted", "future_date"}, apitest.DecodeResultCodes(t, response))
	assert.Equal(t, 6, getOnlyDay(t, patient).Pain.MustGet())
}

func TestInvalidOnlyChangeFailsRequest(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)
	for name, testCase := range map[string]struct {
		change   apitest.Change
		expected int
	}{
		"NUL in note":     {apitest.Change{"date": today, "note": "a\x00b"}, http.StatusUnprocessableEntity},
		"pain above 10":   {apitest.Change{"date": today, "pain": 11}, http.StatusBadRequest},
		"unknown flow":    {apitest.Change{"date": today, "flow": "spotting"}, http.StatusBadRequest},
		"note too long":   {apitest.Change{"date": today, "note": strings.Repeat("a", 2001)}, http.StatusBadRequest},
		"impossible date": {apitest.Change{"date": "2026-02-30", "pain": 1}, http.StatusBadRequest},
	} {
		assert.Equal(t, testCase.expected, patient.PutChanges(t, "/cycle-days", testCase.change).Status, name)
	}
}

func TestDayWithoutFieldsHasOnlyItsDate(t *testing.T) {
	t.Parallel()
	patient := apitest.NewServer(t).CreateSubscriber(t)

	patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-08"})

	assert.Contains(t, string(patient.Get(t, "/cycle-days").Body), `[{"date":"2027-01-08"}]`)
}
