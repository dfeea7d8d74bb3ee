package realtime

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server"
)

func FuzzParseMessage(f *testing.F) {
	contract, err := server.LoadContract()
	require.NoError(f, err)
	reader := messageReader{schema: contract.Components.Schemas["ClientMessage"].Value}
	f.Add([]byte(`{"type":"call_signal","callChannel":"a","payload":"b"}`))
	f.Add([]byte(`{"type":"join_call","callChannel":"a","TYPE":"unknown"}`))
	f.Add([]byte(`{"type":"join_call","callChannel":"a","callChannel":"\u0000"}`))
	f.Fuzz(func(t *testing.T, data []byte) {
		message, err := reader.parseMessage(data)
		if err != nil {
			assert.ErrorIs(t, err, errInvalidMessage)
			return
		}

		assert.True(t, message.Type.Valid())
		assert.Regexp(t, `^[^\x00]{1,128}$`, message.CallChannel)
	})
}
