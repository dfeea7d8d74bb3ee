package appstore_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
)

func FuzzReceiptWithoutTrustedSignatureIsInvalid(f *testing.F) {
	apple := startFakeAppStore(f)
	untrustedChain := generateChain(f)
	f.Add(untrustedChain.signPayload(f, buildTransaction(nil)))
	untrustedChain.root = apple.chain.root
	f.Add(untrustedChain.signPayload(f, buildTransaction(nil)))
	f.Fuzz(func(t *testing.T, receipt string) {
		_, err := apple.store.VerifyReceipt(t.Context(), uuid.New(), receipt)

		assert.ErrorContains(t, err, "invalid_receipt")
	})
}
