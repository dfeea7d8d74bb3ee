package httpapi_test

import (
	"encoding/json"
	"maps"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/require"
)

var valuesByType = map[string]any{"string": "text", "integer": 1, "boolean": true, "array": []any{1}, "object": object{"a": 1}}

var malformedValuesByFormat = map[string][]any{
	"uuid":      {"not-a-uuid", "00000000-0000-4000-8000-00000000000g"},
	"date":      {"infinity", "-infinity", "2026-02-30", "10000-01-01", "-0001-01-01", "0000-01-01", "0001-01-01", "9999-12-31"},
	"date-time": {"infinity", "2026-02-30T00:00:00Z", "10000-01-01T00:00:00Z", "2027-01-09T10:00:00+24:00", "2027-01-09T10:00:00"},
	"int64":     {json.Number("-1"), json.Number("1.5"), json.Number("9223372036854775808"), json.Number("1e999999999")},
}

// extremeTimestamps parse, but lie at the limits of what Go, PostgreSQL and RFC 3339 can represent.
var extremeTimestamps = []any{"0000-01-01T00:00:00Z", "0000-01-01T00:00:00+23:59", "9999-12-31T23:59:59.999999999-23:59"}

// listInvalidVariants returns copies of the valid JSON value, each invalid in one position.
func listInvalidVariants(t *testing.T, schema *openapi3.Schema, memberName string, value any) []any {
	t.Helper()
	var variants []any
	if !schema.Nullable {
		variants = append(variants, nil)
	}
	if len(schema.AllOf) > 0 {
		schema = schema.AllOf[0].Value
	}
	for typeName, typedValue := range valuesByType {
		if !schema.Type.Is(typeName) {
			variants = append(variants, typedValue)
		}
	}

	switch value := value.(type) {
	case string:
		return append(variants, listInvalidStrings(schema, memberName, value)...)
	case float64:
		return append(variants, malformedValuesByFormat["int64"]...)
	case []any:
		return append(variants, listInvalidArrays(t, schema, value)...)
	case object:
		return append(variants, listInvalidObjects(t, schema, value)...)
	default:
		return variants
	}
}

func listInvalidStrings(schema *openapi3.Schema, memberName, value string) []any {
	variants := append([]any{value + "\x00"}, malformedValuesByFormat[schema.Format]...)
	if schema.MaxLength != nil {
		variants = append(variants, strings.Repeat("a", int(*schema.MaxLength)+1))
	}
	// An extreme updatedAt is clamped instead, so that a wrong device clock loses no entry.
	if schema.Format == "date-time" && memberName != "updatedAt" {
		variants = append(variants, extremeTimestamps...)
	}
	return variants
}

func listInvalidArrays(t *testing.T, schema *openapi3.Schema, items []any) []any {
	t.Helper()
	require.NotNil(t, schema.MaxItems, "an array in a request needs maxItems")
	variants := []any{slices.Repeat(items[:1], int(*schema.MaxItems)+1)}
	for _, item := range listInvalidVariants(t, schema.Items.Value, "", items[0]) {
		variants = append(variants, append([]any{item}, items[1:]...))
	}
	return variants
}

func listInvalidObjects(t *testing.T, schema *openapi3.Schema, members object) []any {
	t.Helper()
	variants := []any{replaceMember(members, "unknown", "text"), replaceMember(members, "\x00", "text")}
	for _, name := range schema.Required {
		incomplete := maps.Clone(members)
		delete(incomplete, name)
		variants = append(variants, incomplete)
	}

	memberSchemas := schema.Properties
	if valueSchema := schema.AdditionalProperties.Schema; valueSchema != nil {
		memberSchemas = openapi3.Schemas{slices.Sorted(maps.Keys(members))[0]: valueSchema}
	}
	for name, memberSchema := range memberSchemas {
		require.Contains(t, members, name, "buildJSONBodies must set every member")
		for _, value := range listInvalidVariants(t, memberSchema.Value, name, members[name]) {
			variants = append(variants, replaceMember(members, name, value))
		}
	}
	return variants
}

func replaceMember(members object, name string, value any) object {
	result := maps.Clone(members)
	result[name] = value
	return result
}
