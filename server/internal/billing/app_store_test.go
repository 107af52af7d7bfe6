package billing_test

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"crypto/rand"
	"crypto/sha256"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"encoding/hex"
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"
)

var (
	leafOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
	otherOID        = asn1.ObjectIdentifier{1, 2, 3}
)

type certificateHolder struct {
	certificate *x509.Certificate
	key         *ecdsa.PrivateKey
}

// appStore signs payloads as the App Store does, with a generated chain.
type appStore struct {
	leaf, intermediate, root certificateHolder
}

// issueCertificate returns a self-signed certificate when issuer is nil.
func issueCertificate(t *testing.T, issuer *certificateHolder, oid asn1.ObjectIdentifier) certificateHolder {
	t.Helper()
	key, err := ecdsa.GenerateKey(elliptic.P256(), rand.Reader)
	require.NoError(t, err)
	template := &x509.Certificate{
		Subject:               pkix.Name{CommonName: rand.Text()},
		NotBefore:             time.Now().AddDate(-1, 0, 0),
		NotAfter:              time.Now().AddDate(1, 0, 0),
		IsCA:                  !oid.Equal(leafOID),
		BasicConstraintsValid: true,
		ExtraExtensions:       []pkix.Extension{{Id: oid, Value: asn1.NullBytes}},
	}
	if issuer == nil {
		issuer = &certificateHolder{certificate: template, key: key}
	}
	der, err := x509.CreateCertificate(rand.Reader, template, issuer.certificate, key.Public(), issuer.key)
	require.NoError(t, err)
	certificate, err := x509.ParseCertificate(der)
	require.NoError(t, err)
	return certificateHolder{certificate: certificate, key: key}
}

func newAppStore(t *testing.T) appStore {
	t.Helper()
	root := issueCertificate(t, nil, otherOID)
	intermediate := issueCertificate(t, &root, intermediateOID)
	return appStore{root: root, intermediate: intermediate, leaf: issueCertificate(t, &intermediate, leafOID)}
}

func (s appStore) getRootFingerprint() string {
	fingerprint := sha256.Sum256(s.root.certificate.Raw)
	return hex.EncodeToString(fingerprint[:])
}

func (s appStore) signPayload(t *testing.T, claims jwt.MapClaims) string {
	t.Helper()
	payload := jwt.MapClaims{"signedDate": time.Now().UnixMilli()}
	maps.Copy(payload, claims)
	token := jwt.NewWithClaims(jwt.SigningMethodES256, payload)
	var chain []string
	for _, holder := range []certificateHolder{s.leaf, s.intermediate, s.root} {
		chain = append(chain, base64.StdEncoding.EncodeToString(holder.certificate.Raw))
	}
	token.Header["x5c"] = chain
	signed, err := token.SignedString(s.leaf.key)
	require.NoError(t, err)
	return signed
}

// signTransaction returns one period of Pro for the user, with overrides applied.
func (s appStore) signTransaction(t *testing.T, userID uuid.UUID, overrides jwt.MapClaims) string {
	t.Helper()
	claims := jwt.MapClaims{
		"transactionId": "1000", "originalTransactionId": "1000", "bundleId": bundleID, "environment": "Production",
		"productId": proProduct, "appAccountToken": userID, "expiresDate": time.Now().Add(period).UnixMilli(),
	}
	maps.Copy(claims, overrides)
	return s.signPayload(t, claims)
}
