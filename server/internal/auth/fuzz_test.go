package auth_test

import (
	"strings"
	"testing"
	"unicode"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/auth"
)

func FuzzNormalizeEmail(f *testing.F) {
	for _, input := range []string{" Maya@Example.com ", "Maya <maya@example.com>", "a@b\r\nBcc: c@d", `"a b"@example.com`, "é\u0085@example.com"} {
		f.Add(input)
	}
	f.Fuzz(func(t *testing.T, input string) {
		normalized, err := auth.NormalizeEmail(input)
		if err != nil {
			assert.ErrorContains(t, err, "invalid_email")
			return
		}

		assert.True(t, utf8.ValidString(normalized))
		assert.False(t, strings.ContainsFunc(normalized, unicode.IsControl))
		assert.False(t, strings.ContainsFunc(normalized, unicode.IsSpace))
		renormalized, err := auth.NormalizeEmail(normalized)
		require.NoError(t, err)
		assert.Equal(t, normalized, renormalized)
	})
}
