// Package applejwt signs the tokens that authenticate this server to Apple.
package applejwt

import (
	"crypto/ecdsa"
	"maps"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

const tokenLifetime = 5 * time.Minute

// Signer holds one .p8 key.
type Signer struct {
	issuer     string
	keyID      string
	privateKey *ecdsa.PrivateKey
}

// NewSigner parses privateKeyPEM, the content of a .p8 file.
func NewSigner(issuer, keyID, privateKeyPEM string) (*Signer, error) {
	privateKey, err := jwt.ParseECPrivateKeyFromPEM([]byte(privateKeyPEM))
	if err != nil {
		return nil, err
	}
	return &Signer{issuer: issuer, keyID: keyID, privateKey: privateKey}, nil
}

// SignToken returns an ES256 token with extraClaims that is valid from now for tokenLifetime.
func (s *Signer) SignToken(now time.Time, extraClaims map[string]any) (string, error) {
	claims := jwt.MapClaims{"iss": s.issuer, "iat": now.Unix(), "exp": now.Add(tokenLifetime).Unix()}
	maps.Copy(claims, extraClaims)
	token := jwt.NewWithClaims(jwt.SigningMethodES256, claims)
	token.Header["kid"] = s.keyID
	return token.SignedString(s.privateKey)
}
