package screening

import (
	"fmt"
	"testing"

	"github.com/stretchr/testify/assert"

	"avens/server/internal/openapi"
)

func TestScoreRoundsHalvesUpBeforeBanding(t *testing.T) {
	t.Parallel()
	cases := []struct {
		rawScore, maxRaw, expectedScore int
		expectedBand                    openapi.Band
	}{
		{52, 80, 65, openapi.BandHigh},
		{31, 48, 65, openapi.BandHigh},
		{46, 80, 58, openapi.BandModerate},
		{28, 80, 35, openapi.BandModerate},
		{27, 80, 34, openapi.BandLow},
		{0, 80, 0, openapi.BandLow},
		{80, 80, 100, openapi.BandHigh},
	}
	for _, testCase := range cases {
		t.Run(fmt.Sprintf("%d of %d", testCase.rawScore, testCase.maxRaw), func(t *testing.T) {
			actual := calculateScore(testCase.rawScore, testCase.maxRaw)

			assert.Equal(t, testCase.expectedScore, actual)
			assert.Equal(t, testCase.expectedBand, selectBand(actual, openapi.BandCuts{Low: 35, High: 65}))
		})
	}
}
