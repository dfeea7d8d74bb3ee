package tracking

import (
	"time"

	"github.com/oapi-codegen/nullable"
)

// stampField returns the incoming_at argument of the SQL function select_latest_value.
func stampField(isSpecified bool, updatedAt time.Time) *time.Time {
	if !isSpecified {
		return nil
	}
	return &updatedAt
}

func hasValue[T any](field nullable.Nullable[T]) bool {
	return field.IsSpecified() && !field.IsNull()
}

func hasItems[T any](field *[]T) bool {
	return field != nil && len(*field) > 0
}

// getValue returns nil for an absent or null field.
func getValue[T any](field nullable.Nullable[T]) *T {
	if !hasValue(field) {
		return nil
	}
	return new(field.MustGet())
}

// buildField returns an absent field if it was never written, and null if it was cleared.
func buildField[T any](value T, isValid, isWritten bool) nullable.Nullable[T] {
	switch {
	case !isWritten:
		return nil
	case !isValid:
		return nullable.NewNullNullable[T]()
	default:
		return nullable.NewNullableWithValue(value)
	}
}

// convertItems returns an absent field for nil texts.
func convertItems[T ~string](texts []string) *[]T {
	if texts == nil {
		return nil
	}
	items := make([]T, len(texts))
	for index, text := range texts {
		items[index] = T(text)
	}
	return &items
}
