package exam

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/assert"
)

func FuzzSanitizeFileName(f *testing.F) {
	for _, fileName := range []string{"scan.PDF", `..\..\scan`, "../", "\xff.hidden", strings.Repeat("é", 200)} {
		f.Add(fileName)
	}
	f.Fuzz(func(t *testing.T, fileName string) {
		actual := sanitizeFileName(fileName, []string{".pdf"})

		assert.Regexp(t, `(?i)^[^./\\][^/\\]*\.pdf$`, actual)
		assert.True(t, utf8.ValidString(actual))
		assert.LessOrEqual(t, len(actual), 255)
	})
}
