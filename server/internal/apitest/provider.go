package apitest

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// ProviderServer is a loopback server that stands in for Apple or Google.
type ProviderServer struct {
	URL string
	// FailureStatus, unless 0, is the status of every response.
	FailureStatus atomic.Int32
	// IsStalled makes every request wait until its client disconnects.
	IsStalled atomic.Bool
}

// StartProviderServer serves handler until the test ends.
func StartProviderServer(t testing.TB, handler http.Handler) *ProviderServer {
	t.Helper()
	provider := &ProviderServer{}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		switch status := provider.FailureStatus.Load(); {
		case provider.IsStalled.Load():
			// net/http detects a disconnection only after the body is read.
			_, err := io.Copy(io.Discard, request.Body)
			assert.NoError(t, err)
			<-request.Context().Done()
		case status != 0:
			writer.WriteHeader(int(status))
		default:
			handler.ServeHTTP(writer, request)
		}
	}))
	t.Cleanup(server.Close)
	provider.URL = server.URL
	return provider
}

// WriteJSON sends a provider's response.
func WriteJSON(t testing.TB, writer http.ResponseWriter, status int, body any) {
	t.Helper()
	writer.Header().Set("Content-Type", "application/json")
	writer.WriteHeader(status)
	assert.NoError(t, json.NewEncoder(writer).Encode(body))
}

// GenerateECDSAKey returns a P-256 key.
func GenerateECDSAKey(t testing.TB) *ecdsa.PrivateKey {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	return key
}

// GenerateRSAKey returns a key of the smallest supported size, which is the fastest to generate.
func GenerateRSAKey(t testing.TB) *rsa.PrivateKey {
	t.Helper()
	key, err := rsa.GenerateKey(rand.Reader, 1024)
	require.NoError(t, err)
	return key
}

// EncodePrivateKey returns PKCS #8 PEM, the format in which Apple and Google issue keys.
func EncodePrivateKey(t testing.TB, key any) string {
	t.Helper()
	der, err := x509.MarshalPKCS8PrivateKey(key)
	require.NoError(t, err)
	return string(pem.EncodeToMemory(&pem.Block{Type: "PRIVATE KEY", Bytes: der}))
}
