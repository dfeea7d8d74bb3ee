package appstore

import (
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const chainLength = 3

// Apple's root also certifies keys that developers hold. These extensions mark the App Store's.
var (
	leafExtensionID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// signedPayload has the fields read from a transaction or from renewal information. Dates are
// Unix milliseconds, 0 when absent.
type signedPayload struct {
	jwt.RegisteredClaims
	OriginalTransactionID  string `json:"originalTransactionId"`
	BundleID               string `json:"bundleId"`
	ProductID              string `json:"productId"`
	Environment            string `json:"environment"`
	AppAccountToken        string `json:"appAccountToken"`
	SignedDate             int64  `json:"signedDate"`
	ExpiresDate            int64  `json:"expiresDate"`
	RevocationDate         int64  `json:"revocationDate"`
	GracePeriodExpiresDate int64  `json:"gracePeriodExpiresDate"`
}

// verifySignature checks the chain as of signedDate, because a stored receipt outlives its leaf
// certificate.
func verifySignature(jws, rootFingerprint string) (signedPayload, error) {
	var payload signedPayload
	getLeafKey := func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		return chain[0].PublicKey, verifyChain(chain, rootFingerprint, time.UnixMilli(payload.SignedDate))
	}
	if _, err := jwt.ParseWithClaims(jws, &payload, getLeafKey, jwt.WithValidMethods([]string{"ES256"})); err != nil {
		return signedPayload{}, err
	}
	return payload, nil
}

func parseChain(header any) ([]*x509.Certificate, error) {
	entries, isArray := header.([]any)
	if !isArray || len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	chain := make([]*x509.Certificate, chainLength)
	for index, entry := range entries {
		der, err := base64.StdEncoding.DecodeString(fmt.Sprint(entry))
		if err != nil {
			return nil, fmt.Errorf("decode x5c[%d]: %w", index, err)
		}
		if chain[index], err = x509.ParseCertificate(der); err != nil {
			return nil, fmt.Errorf("parse x5c[%d]: %w", index, err)
		}
	}
	return chain, nil
}

func verifyChain(chain []*x509.Certificate, rootFingerprint string, signedAt time.Time) error {
	leaf, intermediate, root := chain[0], chain[1], chain[2]
	if fmt.Sprintf("%x", sha256.Sum256(root.Raw)) != rootFingerprint {
		return errors.New("x5c does not end in the trusted root")
	}
	if !hasExtension(leaf, leafExtensionID) || !hasExtension(intermediate, intermediateExtensionID) {
		return errors.New("x5c lacks an App Store extension")
	}
	options := x509.VerifyOptions{
		Roots:         x509.NewCertPool(),
		Intermediates: x509.NewCertPool(),
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	}
	options.Roots.AddCert(root)
	options.Intermediates.AddCert(intermediate)
	_, err := leaf.Verify(options)
	return err
}

func hasExtension(certificate *x509.Certificate, id asn1.ObjectIdentifier) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool { return extension.Id.Equal(id) })
}
