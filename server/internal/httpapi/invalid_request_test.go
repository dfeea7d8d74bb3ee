package httpapi_test

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"net/url"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
)

var updatedAtPattern = regexp.MustCompile(`"updatedAt":"[^"]+"`)

// dumpUserTables omits the tables that record an attempt even when it is refused.
func (s scenario) dumpUserTables(t *testing.T) map[string][]string {
	t.Helper()
	rowsByTable := s.server.DumpTables(t)
	delete(rowsByTable, "rate_limits")
	delete(rowsByTable, "apple_nonces")
	return rowsByTable
}

// runWithoutWrites runs sendRequests for every operation, and fails if any table has changed.
func runWithoutWrites(t *testing.T, sendRequests func(t *testing.T, caller *apitest.Client, valid request)) {
	t.Helper()
	s := createScenario(t)
	expected := s.dumpUserTables(t)
	for operationID, valid := range s.buildRequests(t) {
		t.Run(operationID, func(t *testing.T) { sendRequests(t, s.selectCaller(valid), valid) })
	}
	for tableName, actual := range s.dumpUserTables(t) {
		assert.Equal(t, expected[tableName], actual, tableName)
	}
}

// assertRefused expects a 4xx, whose code the client has checked against the contract. A batch of
// changes reports a future date in its results instead.
func assertRefused(t *testing.T, response apitest.Response, input string) {
	t.Helper()
	isClientError := response.Status >= http.StatusBadRequest && response.Status < http.StatusInternalServerError
	isFutureDate := strings.Contains(string(response.Body), `"future_date"`)
	assert.True(t, isClientError || isFutureDate, "status %d for %.400s", response.Status, input)
}

func TestInvalidMemberIsRefused(t *testing.T) {
	t.Parallel()
	runWithoutWrites(t, func(t *testing.T, caller *apitest.Client, current request) {
		if current.getBodySchema() == nil {
			return
		}
		var validBody any
		require.NoError(t, json.Unmarshal([]byte(current.body), &validBody))
		for _, body := range listInvalidVariants(t, current.getBodySchema(), "", validBody) {
			current.body = encodeJSON(t, body)
			assertRefused(t, current.sendAs(t, caller), current.body)
		}
	})
}

func TestMalformedBodyIsRefused(t *testing.T) {
	t.Parallel()
	runWithoutWrites(t, func(t *testing.T, caller *apitest.Client, current request) {
		if current.operation.RequestBody == nil {
			return
		}
		for name, body := range map[string]string{
			"empty":            "",
			"truncated":        current.body[:len(current.body)*9/10],
			"two documents":    "{}" + current.body,
			"binary":           "\x00\xff\xfe",
			"nested arrays":    strings.Repeat("[", 30_000) + strings.Repeat("]", 30_000),
			"nested objects":   strings.Repeat(`{"a":`, 9000) + "1" + strings.Repeat("}", 9000),
			"NUL in file name": buildUploadForm("report%00.pdf"),
		} {
			current.body = body
			assertRefused(t, current.sendAs(t, caller), name)
		}
	})
}

func TestDataAfterJSONBodyIsRefused(t *testing.T) {
	t.Parallel()
	runWithoutWrites(t, func(t *testing.T, caller *apitest.Client, current request) {
		if current.getBodySchema() != nil {
			current.body += "}"
			assertRefused(t, current.sendAs(t, caller), current.body)
		}
	})
}

func TestWrongContentTypeIsRefused(t *testing.T) {
	t.Parallel()
	runWithoutWrites(t, func(t *testing.T, caller *apitest.Client, current request) {
		if current.operation.RequestBody == nil {
			return
		}
		for _, current.contentType = range []string{"", "text/plain", "application/yaml", "multipart/form-data"} {
			assertRefused(t, current.sendAs(t, caller), current.contentType)
		}
	})
}

func TestOversizedContentLengthIsRefused(t *testing.T) {
	t.Parallel()
	oversizedBody := strings.Repeat(" ", 11<<20)
	runWithoutWrites(t, func(t *testing.T, caller *apitest.Client, current request) {
		current.body = oversizedBody
		httpRequest := current.buildHTTPRequest(t, caller)
		httpRequest.Header.Set("Expect", "100-continue")

		assert.Equal(t, "body_too_large", caller.SendRequest(t, httpRequest).ErrorCode)
	})
}

func TestOversizedChunkedBodyIsRefused(t *testing.T) {
	t.Parallel()
	runWithoutWrites(t, func(t *testing.T, caller *apitest.Client, current request) {
		if current.operation.RequestBody == nil {
			return
		}
		maxBodyBytes, hasLimit := current.operation.Extensions["x-max-body-bytes"].(float64)
		if !hasLimit {
			maxBodyBytes = 64 << 10
		}
		// Blank lines may precede both a JSON document and a multipart form.
		blankLine := strings.Repeat(" ", 1022) + "\r\n"
		current.body = strings.Repeat(blankLine, int(maxBodyBytes)/len(blankLine)) + current.body
		httpRequest := current.buildHTTPRequest(t, caller)
		httpRequest.ContentLength = -1

		assert.Equal(t, "body_too_large", caller.SendRequest(t, httpRequest).ErrorCode)
	})
}

func TestInvalidPathParameterIsRefused(t *testing.T) {
	t.Parallel()
	runWithoutWrites(t, func(t *testing.T, caller *apitest.Client, current request) {
		if current.pathParameter == "" {
			return
		}
		for _, current.pathParameter = range []string{"unknown", "%00", "%ff", current.pathParameter + "%00"} {
			assertRefused(t, current.sendAs(t, caller), current.pathParameter)
		}
	})
}

func TestInvalidQueryParameterIsRefused(t *testing.T) {
	t.Parallel()
	runWithoutWrites(t, func(t *testing.T, caller *apitest.Client, current request) {
		for _, parameter := range current.operation.Parameters {
			if parameter.Value.In != "query" {
				continue
			}
			for _, value := range append([]any{"unknown", "\x00", "\xff"}, malformedValuesByFormat[parameter.Value.Schema.Value.Format]...) {
				current.query = url.Values{parameter.Value.Name: {fmt.Sprint(value)}}.Encode()
				assertRefused(t, current.sendAs(t, caller), current.query)
			}
		}
	})
}

func TestExtremeTimestampIsValidFilter(t *testing.T) {
	t.Parallel()
	runWithoutWrites(t, func(t *testing.T, caller *apitest.Client, current request) {
		for _, parameter := range current.operation.Parameters {
			if parameter.Value.Schema.Value.Format != "date-time" {
				continue
			}
			for _, timestamp := range extremeTimestamps {
				current.query = url.Values{parameter.Value.Name: {fmt.Sprint(timestamp)}}.Encode()
				assert.Equal(t, http.StatusOK, current.sendAs(t, caller).Status, current.query)
			}
		}
	})
}

func TestChangeWithExtremeUpdatedAtIsSaved(t *testing.T) {
	t.Parallel()
	for _, timestamp := range extremeTimestamps {
		t.Run(fmt.Sprint(timestamp), func(t *testing.T) {
			t.Parallel()
			s := createScenario(t)

			for operationID, current := range s.buildRequests(t) {
				if updatedAtPattern.MatchString(current.body) {
					current.body = updatedAtPattern.ReplaceAllLiteralString(current.body, fmt.Sprintf(`"updatedAt":%q`, timestamp))
					assert.Empty(t, current.sendAs(t, s.owner).ErrorCode, operationID)
				}
			}

			assert.Contains(t, string(s.owner.Get(t, "/submissions?status=draft").Body), `"period_pain":"severe"`)
			assert.Contains(t, string(s.owner.Get(t, "/cycle-days").Body), requestText)
		})
	}
}

func FuzzRequestBodyCausesNoServerError(f *testing.F) {
	s := createScenario(f, withLogOutput(io.Discard))
	requests := s.buildRequests(f)
	for operationID, current := range requests {
		if current.body != "" {
			f.Add(operationID, current.body)
		}
	}
	f.Fuzz(func(t *testing.T, operationID, body string) {
		current := requests[operationID]
		if current.body == "" {
			t.Skip("operationID names no operation with a body")
		}
		current.body = body

		assert.Less(t, current.sendAs(t, s.selectCaller(current)).Status, http.StatusInternalServerError)
	})
}
