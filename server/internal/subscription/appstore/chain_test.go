package appstore_test

import (
	"crypto/ecdsa"
	"crypto/rand"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"avens/server/internal/apitest"
)

var (
	leafExtension         = pkix.Extension{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}, Value: asn1.NullBytes}
	intermediateExtension = pkix.Extension{Id: asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}, Value: asn1.NullBytes}
)

type keyPair struct {
	certificate *x509.Certificate
	privateKey  *ecdsa.PrivateKey
}

type certificateChain struct {
	leaf, intermediate, root *keyPair
}

func generateChain(t testing.TB) certificateChain {
	t.Helper()
	root := issueCertificate(t, nil)
	intermediate := issueCertificate(t, root, intermediateExtension)
	return certificateChain{leaf: issueCertificate(t, intermediate, leafExtension), intermediate: intermediate, root: root}
}

// issueCertificate returns a certificate valid for a year either side of apitest.StartTime. It is
// self-signed when issuer is nil.
func issueCertificate(t testing.TB, issuer *keyPair, extensions ...pkix.Extension) *keyPair {
	t.Helper()
	privateKey := apitest.GenerateECDSAKey(t)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             apitest.StartTime.AddDate(-1, 0, 0),
		NotAfter:              apitest.StartTime.AddDate(1, 0, 0),
		IsCA:                  true,
		BasicConstraintsValid: true,
		ExtraExtensions:       extensions,
	}
	if issuer == nil {
		issuer = &keyPair{certificate: template, privateKey: privateKey}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, privateKey.Public(), issuer.privateKey)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return &keyPair{certificate: certificate, privateKey: privateKey}
}

func (c certificateChain) signPayload(t testing.TB, payload jwt.MapClaims) string {
	t.Helper()
	token := jwt.NewWithClaims(jwt.SigningMethodES256, payload)
	token.Header["x5c"] = [][]byte{c.leaf.certificate.Raw, c.intermediate.certificate.Raw, c.root.certificate.Raw}
	jws, err := token.SignedString(c.leaf.privateKey)
	assert.NoError(t, err)
	return jws
}
