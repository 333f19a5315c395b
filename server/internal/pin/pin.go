// Package pin derives the keyed PIN hashes that a station can check without a network.
package pin

import (
	"crypto/hkdf"
	"crypto/hmac"
	"crypto/rand"
	"crypto/sha256"
	"crypto/subtle"
	"encoding/binary"
	"encoding/hex"
	"fmt"

	"github.com/google/uuid"
)

const keyLength = 32

// Key is one organisation's pinKey. It is derived on demand and never stored.
type Key []byte

// DeriveKey derives the organisation's key from the server's PIN_SECRET.
func DeriveKey(secret string, orgID uuid.UUID) (Key, error) {
	key, err := hkdf.Key(sha256.New, []byte(secret), nil, "daymark pin key:"+orgID.String(), keyLength)
	if err != nil {
		return nil, fmt.Errorf("derive PIN key for organisation %s: %w", orgID, err)
	}
	return key, nil
}

// EncodeHex returns the key as a station receives it at pairing.
func (k Key) EncodeHex() string {
	return hex.EncodeToString(k)
}

// ComputeProof returns HMAC-SHA256(key, employeeID + ":" + pin) as lower-case hex.
func (k Key) ComputeProof(employeeID uuid.UUID, pin string) string {
	return hex.EncodeToString(k.computeProofBytes(employeeID, pin))
}

// ComputeHash returns the SHA-256 of the proof's bytes as lower-case hex.
func (k Key) ComputeHash(employeeID uuid.UUID, pin string) string {
	return hashProof(k.computeProofBytes(employeeID, pin))
}

// VerifyProof reports whether the hex pinProof hashes to pinHash.
func VerifyProof(pinProof, pinHash string) bool {
	proof, err := hex.DecodeString(pinProof)
	return err == nil && subtle.ConstantTimeCompare([]byte(hashProof(proof)), []byte(pinHash)) == 1
}

// GenerateTemporary returns a random PIN of six digits. The first digit is never zero, because a
// spreadsheet that opens the PIN sheet would drop it.
func GenerateTemporary() string {
	var randomBytes [8]byte
	rand.Read(randomBytes[:])
	return fmt.Sprint(100_000 + binary.BigEndian.Uint64(randomBytes[:])%900_000)
}

func (k Key) computeProofBytes(employeeID uuid.UUID, pin string) []byte {
	mac := hmac.New(sha256.New, k)
	mac.Write([]byte(employeeID.String() + ":" + pin))
	return mac.Sum(nil)
}

func hashProof(proof []byte) string {
	digest := sha256.Sum256(proof)
	return hex.EncodeToString(digest[:])
}
