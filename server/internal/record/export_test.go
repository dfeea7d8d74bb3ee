package record_test

import (
	"fmt"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
)

func exportData(t *testing.T, user *apitest.Client) map[string][]map[string]any {
	t.Helper()
	return apitest.DecodeBody[map[string][]map[string]any](t, user.Get(t, "/export-data"))
}

// listUserTables returns, in camelCase, users and every table that reaches it through foreign keys.
func listUserTables(t *testing.T, server *apitest.Server) []string {
	t.Helper()
	rows, err := server.Pool.Query(t.Context(), `
		WITH RECURSIVE user_tables (oid) AS (
			SELECT 'users'::regclass::oid
			UNION SELECT c.conrelid FROM pg_constraint c JOIN user_tables u ON u.oid = c.confrelid)
		SELECT left(relname, 1) || substr(replace(initcap(replace(relname, '_', ' ')), ' ', ''), 2)
		FROM user_tables JOIN pg_class USING (oid)`)
	require.NoError(t, err)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)
	return tableNames
}

// createExportFixture extends careFixture so that every user table holds a row.
func createExportFixture(t *testing.T) careFixture {
	t.Helper()
	fixture := createCareFixture(t)
	fixture.readSummary(t)
	fixture.midwife.CompleteAppointment(t, fixture.appointment)
	fixture.midwife.SaveReferral(t, fixture.appointment.ID)
	fixture.server.ReleaseQuizzes(t)
	fixture.patient.AttemptQuiz(t, fixture.patient.ListQuizzes(t).Quizzes[0], 6)
	fixture.server.ExecuteSQL(t,
		`INSERT INTO apple_identities (subject, user_id, encrypted_refresh_token) VALUES ('subject', $1, 'secret')`, fixture.patient.ID)
	fixture.server.ExecuteSQL(t,
		`INSERT INTO booking_notices (user_id, kind, created_at, next_attempt_at) VALUES ($1, 'booked', now(), 'infinity')`, fixture.patient.ID)
	fixture.server.ExecuteSQL(t, `
		INSERT INTO call_participants (appointment_id, user_id, socket_id) SELECT id, patient_id, gen_random_uuid() FROM appointments;
		INSERT INTO call_announcements (appointment_id, starts_at) SELECT id, starts_at FROM appointments ON CONFLICT DO NOTHING`)
	return fixture
}

func TestExportCoversEveryUserTable(t *testing.T) {
	t.Parallel()
	fixture := createExportFixture(t)

	patientExport, midwifeExport := exportData(t, fixture.patient), exportData(t, fixture.midwife)

	var exportedTables []string
	for tableName, rows := range patientExport {
		if len(rows)+len(midwifeExport[tableName]) > 0 {
			exportedTables = append(exportedTables, tableName)
		}
	}
	assert.ElementsMatch(t, listUserTables(t, fixture.server), exportedTables)
}

func TestExportIncludesWhatSummaryExcludes(t *testing.T) {
	t.Parallel()

	export := exportData(t, createCareFixture(t).patient)

	assert.Equal(t, privateNote, export["cycleDays"][0]["note"])
	assert.Equal(t, "draft", export["submissions"][0]["status"])
}

func TestExportIncludesCancellationTime(t *testing.T) {
	t.Parallel()
	fixture := createCareFixture(t)
	fixture.patient.CancelAppointment(t, fixture.appointment.ID)

	assert.NotNil(t, exportData(t, fixture.patient)["appointments"][0]["cancelledAt"])
}

func TestExportHoldsNoSecret(t *testing.T) {
	t.Parallel()
	fixture := createExportFixture(t)
	fixture.server.ExecuteSQL(t, `
		UPDATE subscriptions SET receipt = 'secret', purchase_id = 'secret';
		UPDATE appointments SET call_channel = 'secret'`)

	actual := fmt.Sprint(exportData(t, fixture.patient))

	assert.NotContains(t, actual, "secret")
	assert.NotContains(t, actual, fmt.Sprintf("%x", "secret"), "bytea is encoded as hex")
}

func TestExportOfNewUserHoldsOnlyHerAccount(t *testing.T) {
	t.Parallel()
	user := createExportFixture(t).server.SignIn(t, "new@example.com")

	rowCounts := map[string]int{}
	for tableName, rows := range exportData(t, user) {
		if len(rows) > 0 {
			rowCounts[tableName] = len(rows)
		}
	}

	assert.Equal(t, map[string]int{"users": 1, "sessions": 1}, rowCounts)
}

func TestExportOfMidwifeHoldsNoPatientData(t *testing.T) {
	t.Parallel()
	fixture := createExportFixture(t)

	patientExport, midwifeExport := fmt.Sprint(exportData(t, fixture.patient)), fmt.Sprint(exportData(t, fixture.midwife))

	appointment := fixture.patient.GetAppointment(t, fixture.appointment.ID)
	for _, text := range []string{fixture.patient.ID.String(), "Maya", appointment.Reason, *appointment.Note, appointment.Referral.Text} {
		require.Contains(t, patientExport, text)
		assert.NotContains(t, midwifeExport, text)
	}
}
