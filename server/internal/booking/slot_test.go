package booking_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

func buildVideoSlot(startsAt time.Time) openapi.SlotInput {
	return openapi.SlotInput{ID: uuid.New(), Mode: openapi.ConsultationModeVideo, StartsAt: startsAt}
}

func postSlots(t *testing.T, midwife *apitest.Client, inputs ...openapi.SlotInput) apitest.Response {
	t.Helper()
	return midwife.Post(t, "/slots", openapi.SlotInputList{Slots: inputs})
}

func (f fixture) createCentreSlot(t *testing.T, centreID uuid.UUID, startsAt time.Time) openapi.Slot {
	t.Helper()
	input := openapi.SlotInput{ID: uuid.New(), Mode: openapi.ConsultationModeCentre, CentreID: &centreID, StartsAt: startsAt}
	return apitest.DecodeBody[openapi.SlotList](t, postSlots(t, f.midwife, input)).Slots[0]
}

func TestListCentresReturnsEveryField(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := []openapi.Centre{f.server.CreateCentre(t)}

	actual := apitest.DecodeBody[openapi.CentreList](t, f.patient.Get(t, "/centres")).Centres

	assert.Equal(t, expected, actual)
}

func TestCreateSlotsValidatesEachSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	existing := f.midwife.CreateSlot(t, slotStart)
	centre := f.server.CreateCentre(t)
	nextDay := slotStart.AddDate(0, 0, 1)
	cases := map[string]struct {
		input        openapi.SlotInput
		expectedCode string
	}{
		"15 minutes later":       {buildVideoSlot(slotStart.Add(15 * time.Minute)), "slot_overlap"},
		"15 minutes earlier":     {buildVideoSlot(slotStart.Add(-15 * time.Minute)), "slot_overlap"},
		"30 minutes later":       {buildVideoSlot(slotStart.Add(30 * time.Minute)), ""},
		"past":                   {buildVideoSlot(apitest.StartTime.Add(-time.Minute)), "slot_in_past"},
		"two years away":         {buildVideoSlot(slotStart.AddDate(2, 0, 0)), "invalid_value"},
		"centre mode without id": {openapi.SlotInput{ID: uuid.New(), Mode: "centre", StartsAt: nextDay}, "invalid_value"},
		"unknown centre":         {openapi.SlotInput{ID: uuid.New(), Mode: "centre", CentreID: new(uuid.New()), StartsAt: nextDay}, "invalid_value"},
		"video with centre":      {openapi.SlotInput{ID: uuid.New(), Mode: "video", CentreID: &centre.ID, StartsAt: nextDay}, "invalid_value"},
		"id of another slot":     {openapi.SlotInput{ID: existing.ID, Mode: "video", StartsAt: nextDay}, "id_conflict"},
	}
	for name, testCase := range cases {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expectedCode, postSlots(t, f.midwife, testCase.input).ErrorCode)
		})
	}
}

func TestCreateSlotsStoresNothingWhenOneIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	response := postSlots(t, f.midwife, buildVideoSlot(slotStart), buildVideoSlot(slotStart.Add(15*time.Minute)))

	assert.Equal(t, "slot_overlap", response.ErrorCode)
	assert.Zero(t, f.server.CountRows(t, "slots"))
}

func TestCreateSlotsIsIdempotentForLargestBatch(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	var inputs []openapi.SlotInput
	for index := range 350 {
		inputs = append(inputs, buildVideoSlot(slotStart.Add(time.Duration(index)*30*time.Minute)))
	}
	expected := apitest.DecodeBody[openapi.SlotList](t, postSlots(t, f.midwife, inputs...))

	actual := apitest.DecodeBody[openapi.SlotList](t, postSlots(t, f.midwife, inputs...))

	assert.Equal(t, expected, actual)
	assert.Equal(t, 350, f.server.CountRows(t, "slots"))
}

func TestParallelOverlappingSlotsStoreOne(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := apitest.CountParallelResults(8, func(index int) apitest.Response {
		return postSlots(t, f.midwife, buildVideoSlot(slotStart.Add(time.Duration(index)*time.Minute)))
	})

	assert.Equal(t, map[string]int{"ok": 1, "slot_overlap": 7}, actual)
}

func TestPatientListsOnlyFutureOpenSlots(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.bookAppointment(t)
	started := f.midwife.CreateSlot(t, slotStart.Add(-time.Hour))
	open := f.midwife.CreateSlot(t, slotStart.Add(time.Hour))
	f.server.SetClock(started.StartsAt)

	assert.Equal(t, []uuid.UUID{open.ID}, f.patient.ListSlotIDs(t, ""))
}

func TestMidwifeListsOnlyHerOwnSlots(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)
	f.server.CreateMidwife(t).CreateSlot(t, slotStart)

	assert.Equal(t, []uuid.UUID{*appointment.SlotID}, f.midwife.ListSlotIDs(t, ""))
}

func TestEachSlotIsListedAsCreated(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := []openapi.Slot{
		f.createCentreSlot(t, f.server.CreateCentre(t).ID, slotStart),
		f.createCentreSlot(t, f.server.CreateCentre(t).ID, slotStart.Add(time.Hour)),
		f.midwife.CreateSlot(t, slotStart.Add(2*time.Hour)),
	}

	actual := apitest.DecodeBody[openapi.SlotList](t, f.patient.Get(t, "/slots")).Slots

	assert.Equal(t, expected, actual)
}

func TestListSlotsAppliesFilters(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	video := f.midwife.CreateSlot(t, slotStart)
	first := f.createCentreSlot(t, f.server.CreateCentre(t).ID, slotStart.Add(time.Hour))
	second := f.createCentreSlot(t, f.server.CreateCentre(t).ID, slotStart.Add(2*time.Hour))
	cases := map[string][]uuid.UUID{
		"?mode=video":                          {video.ID},
		"?centreId=" + first.CentreID.String(): {first.ID},
		"?from=2027-01-12T11:00:00Z":           {first.ID, second.ID},
		"?to=2027-01-12T11:00:00Z":             {video.ID},
	}
	for query, expected := range cases {
		assert.Equal(t, expected, f.patient.ListSlotIDs(t, query), query)
	}
}

func TestDeleteSlotRemovesOpenSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slot := f.midwife.CreateSlot(t, slotStart)

	response := f.midwife.Delete(t, "/slots/"+slot.ID.String())

	assert.Equal(t, http.StatusNoContent, response.Status)
	assert.Empty(t, f.midwife.ListSlotIDs(t, ""))
}

func TestDeleteSlotRejectsBookedSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	appointment := f.bookAppointment(t)

	assert.Equal(t, "slot_not_open", f.midwife.Delete(t, "/slots/"+appointment.SlotID.String()).ErrorCode)
}

func TestDeleteSlotRejectsHeldSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slot := f.createHeldSlot(t, uuid.New())

	assert.Equal(t, "slot_not_open", f.midwife.Delete(t, "/slots/"+slot.ID.String()).ErrorCode)
}

func TestDeleteSlotHidesSlotOfAnotherMidwife(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	slot := f.server.CreateMidwife(t).CreateSlot(t, slotStart)

	assert.Equal(t, "not_found", f.midwife.Delete(t, "/slots/"+slot.ID.String()).ErrorCode)
}
