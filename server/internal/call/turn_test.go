package call

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestTURNCredentialIsBase64OfHMACSHA1(t *testing.T) {
	t.Parallel()

	actual := signTURNUsername("test-secret", "1800000000:participant-1")

	assert.Equal(t, "TPIN73mQC9H6fnKgjrgrQPUVs2o=", actual)
}
