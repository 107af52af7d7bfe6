package billing

import (
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/base64"
	"encoding/hex"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// AppleRootFingerprint is the SHA-256 of the Apple Root CA G3 certificate.
const AppleRootFingerprint = "63343abfb89a6a03ebb57e9b3f5fa7be7c4f5c756f3017b3a8c488c3653e9179"

// Apple's root also signs for other purposes; these extensions mark the App Store's own chain.
const (
	appleLeafOID         = "1.2.840.113635.100.6.11.1"
	appleIntermediateOID = "1.2.840.113635.100.6.2.1"
)

// signedClaims is the part that all of the App Store's signed payloads share.
type signedClaims struct {
	jwt.RegisteredClaims
	SignedDate int64 `json:"signedDate"`
}

func (c signedClaims) getSignedTime() time.Time {
	return time.UnixMilli(c.SignedDate)
}

type applePayload interface {
	jwt.Claims
	getSignedTime() time.Time
}

// parseSignedPayload decodes a JWS into payload if its x5c chain leads to the pinned root.
func (v *AppleVerifier) parseSignedPayload(signed string, payload applePayload) error {
	_, err := jwt.ParseWithClaims(signed, payload, func(token *jwt.Token) (any, error) {
		chain, err := parseChain(token.Header["x5c"])
		if err != nil {
			return nil, err
		}
		// A purchase outlives the certificate that signed it, so validity is checked at the time of signing.
		return chain[0].PublicKey, v.verifyChain(chain, payload.getSignedTime())
	}, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Name}))
	if err != nil {
		return errors.Join(newReceiptError("the payload is not signed by the App Store"), err)
	}
	return nil
}

func parseChain(header any) ([3]*x509.Certificate, error) {
	var chain [3]*x509.Certificate
	entries, _ := header.([]any)
	if len(entries) != len(chain) {
		return chain, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), len(chain))
	}
	for index, entry := range entries {
		encoded, _ := entry.(string)
		der, err := base64.StdEncoding.DecodeString(encoded)
		if err == nil {
			chain[index], err = x509.ParseCertificate(der)
		}
		if err != nil {
			return chain, fmt.Errorf("parse x5c certificate %d: %w", index, err)
		}
	}
	return chain, nil
}

func (v *AppleVerifier) verifyChain(chain [3]*x509.Certificate, signedAt time.Time) error {
	leaf, intermediate, root := chain[0], chain[1], chain[2]
	if fingerprint := sha256.Sum256(root.Raw); hex.EncodeToString(fingerprint[:]) != v.rootFingerprint {
		return errors.New("the root certificate is not the pinned one")
	}
	if !hasExtension(leaf, appleLeafOID) || !hasExtension(intermediate, appleIntermediateOID) {
		return errors.New("the chain lacks the App Store's extensions")
	}
	if err := leaf.CheckSignatureFrom(intermediate); err != nil {
		return err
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

func hasExtension(certificate *x509.Certificate, oid string) bool {
	return slices.ContainsFunc(certificate.Extensions, func(extension pkix.Extension) bool {
		return extension.Id.String() == oid
	})
}
