package deletion_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
	"avens/server/internal/openapi"
)

const erasureDelay = 7 * 24 * time.Hour

// tablesWithoutOwner hold content, or short-lived rows that name no account. Any other table must
// cascade from users.
var tablesWithoutOwner = []string{
	"schema_migrations", "questionnaire_versions", "advice_items", "quizzes", "badges", "centres",
	"sign_in_codes", "rate_limits", "apple_nonces", "apple_revocations", "socket_events",
}

func (f fixture) queryStrings(t *testing.T, sql string) []string {
	t.Helper()
	var values []string
	require.NoError(t, f.server.Pool.QueryRow(t.Context(), `SELECT ARRAY(`+sql+`)`).Scan(&values))
	return values
}

// findTablesContaining searches every column of every table in the catalog for text.
func (f fixture) findTablesContaining(t *testing.T, text string) []string {
	t.Helper()
	var tableNames []string
	for _, tableName := range f.queryStrings(t, `SELECT quote_ident(tablename) FROM pg_tables WHERE schemaname = 'public'`) {
		if f.server.CountRows(t, tableName+" r WHERE strpos(r::text, $1) > 0", text) > 0 {
			tableNames = append(tableNames, tableName)
		}
	}
	return tableNames
}

func (f fixture) populateRecord(t *testing.T) {
	t.Helper()
	f.patient.SetSubscription(t, openapi.SubscriptionStatusActive, apitest.StartTime.AddDate(0, 1, 0))
	f.patient.SaveChanges(t, "/cycle-days", apitest.Change{"date": "2027-01-08", "pain": 6})
	f.patient.CreateTreatment(t)
	f.server.ReleaseQuizzes(t)
	f.patient.AttemptQuiz(t, f.patient.ListQuizzes(t).Quizzes[0], 10)
	f.midwife.CompleteAppointment(t, f.appointment)
	require.Equal(t, http.StatusOK, f.midwife.SaveReferral(t, f.appointment.ID, openapi.ExamTypeMri).Status)
	f.patient.CreateExamWithAttachment(t)
	require.Equal(t, http.StatusOK, f.midwife.Get(t, "/patients/"+f.patient.ID.String()+"/summary").Status)
	f.server.RequestCode(t, f.patient.Email)
}

func (f fixture) eraseUser(t *testing.T, client *apitest.Client) {
	t.Helper()
	requestDeletion(t, client)
	f.server.Clock.Advance(erasureDelay)
	f.server.RunJob(t, "erase_deleted_users")
}

func TestEveryTableWithOwnerCascadesFromUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)

	actual := f.queryStrings(t, `
		WITH RECURSIVE cascading (table_id) AS (
			SELECT 'users'::regclass::oid
			UNION
			SELECT c.conrelid FROM cascading
			JOIN pg_constraint c ON c.confrelid = table_id AND c.confdeltype = 'c'
			JOIN pg_attribute a ON a.attrelid = c.conrelid AND a.attnum = c.conkey[1] AND a.attnotnull)
		SELECT relname::text FROM pg_class
		WHERE relnamespace = 'public'::regnamespace AND relkind IN ('r', 'p') AND oid NOT IN (SELECT table_id FROM cascading)`)

	assert.ElementsMatch(t, tablesWithoutOwner, actual)
}

func TestErasureLeavesNoRowOfPatient(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.populateRecord(t)
	require.Subset(t, f.findTablesContaining(t, f.patient.ID.String()), []string{"users", "cycle_days", "exams", "user_badges"})

	f.eraseUser(t, f.patient)

	assert.Empty(t, f.findTablesContaining(t, f.patient.ID.String()))
	assert.Empty(t, f.findTablesContaining(t, f.patient.Email))
}

func TestErasureWaitsSevenDays(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	requestDeletion(t, f.patient)
	f.server.Clock.Advance(erasureDelay - time.Second)

	f.server.RunJob(t, "erase_deleted_users")

	assert.Equal(t, 1, f.server.CountRows(t, "submissions WHERE user_id = $1", f.patient.ID))
}

func TestErasureKeepsOtherUsers(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	otherPatient := f.server.CreateScoredPatient(t)
	expected := f.findTablesContaining(t, otherPatient.ID.String())

	f.eraseUser(t, f.patient)

	assert.ElementsMatch(t, expected, f.findTablesContaining(t, otherPatient.ID.String()))
}

func TestMidwifeErasureKeepsPatientRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.populateRecord(t)
	expected := f.patient.GetAppointment(t, f.appointment.ID)
	expected.MidwifeName, expected.SlotID = "Former midwife", nil

	f.eraseUser(t, f.midwife)

	assert.Equal(t, expected, f.patient.GetAppointment(t, f.appointment.ID))
	assert.Equal(t, 1, f.server.CountRows(t, "record_accesses"))
}

func TestMidwifeErasureRemovesHerIdentity(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.populateRecord(t)

	f.eraseUser(t, f.midwife)

	assert.Empty(t, f.findTablesContaining(t, "Claire Martin"))
	assert.Empty(t, f.findTablesContaining(t, f.midwife.Email))
}

func TestMidwifeErasureRemovesHerEarlierPatientRecord(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.populateRecord(t)
	f.server.ExecuteSQL(t, `UPDATE users SET role = 'midwife' WHERE id = $1`, f.patient.ID)

	f.eraseUser(t, f.patient)

	assert.Equal(t, []string{"users"}, f.findTablesContaining(t, f.patient.ID.String()))
}

func TestErasureSucceedsForFormerMidwifeNamedOnlyInAccessLog(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	require.Equal(t, http.StatusOK, f.midwife.Get(t, "/patients/"+f.patient.ID.String()+"/summary").Status)
	// Rescheduling to another midwife has this effect.
	f.server.ExecuteSQL(t, `UPDATE appointments SET midwife_id = $1`, f.server.CreateMidwife(t).ID)
	f.midwife.RevokeMidwifeRole(t)

	f.eraseUser(t, f.midwife)

	assert.Equal(t, 1, f.server.CountRows(t, "record_accesses JOIN users u ON u.id = midwife_id WHERE display_name = 'Former midwife'"))
}
