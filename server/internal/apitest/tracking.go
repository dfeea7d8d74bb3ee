package apitest

import (
	"maps"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"avens/server/internal/openapi"
)

// Change is the JSON object of one change to a day, a treatment or a dose.
type Change map[string]any

// PutChanges sends changes to path. A change without updatedAt gets the server's time.
func (c *Client) PutChanges(t testing.TB, path string, changes ...Change) Response {
	t.Helper()
	stampedChanges := make([]Change, len(changes))
	for index, change := range changes {
		stampedChanges[index] = Change{"updatedAt": c.Server.Clock.Now()}
		maps.Copy(stampedChanges[index], change)
	}
	return c.Put(t, path, map[string]any{"changes": stampedChanges})
}

// SaveChanges sends changes to path and fails the test unless each is accepted.
func (c *Client) SaveChanges(t testing.TB, path string, changes ...Change) {
	t.Helper()
	for index, code := range DecodeResultCodes(t, c.PutChanges(t, path, changes...)) {
		require.Equal(t, "accepted", code, "change %d", index)
	}
}

// DecodeResultCodes returns each result's rejection code, or "accepted".
func DecodeResultCodes(t testing.TB, response Response) []string {
	t.Helper()
	results := DecodeBody[openapi.ChangeResultList](t, response).Results
	codes := make([]string, len(results))
	for index, result := range results {
		codes[index] = string(result.Status)
		if result.Status == openapi.ChangeStatusRejected {
			codes[index] = string(*result.Code)
		}
	}
	return codes
}

// BuildNewTreatment returns the change that creates a daily treatment.
func BuildNewTreatment(treatmentID uuid.UUID) Change {
	return Change{"id": treatmentID, "name": "Dienogest", "dose": "2 mg", "schedule": "daily", "active": true, "startDate": "2027-01-01"}
}

// CreateTreatment saves the result of BuildNewTreatment and returns its id.
func (c *Client) CreateTreatment(t testing.TB) uuid.UUID {
	t.Helper()
	treatmentID := uuid.New()
	c.SaveChanges(t, "/treatments", BuildNewTreatment(treatmentID))
	return treatmentID
}
