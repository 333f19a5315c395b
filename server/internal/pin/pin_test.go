package pin_test

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/pin"
)

type pinCase struct {
	Name, PinSecret, PinKey, Pin, PinProof, PinHash string
	OrgID, EmployeeID                               uuid.UUID
}

func readCases(t *testing.T) []pinCase {
	t.Helper()
	content, err := os.ReadFile("../../../testdata/pin-cases.json")
	require.NoError(t, err)
	var file struct{ Cases []pinCase }
	require.NoError(t, json.Unmarshal(content, &file))
	require.NotEmpty(t, file.Cases)
	return file.Cases
}

func TestKey_MatchesSharedCases(t *testing.T) {
	for _, expected := range readCases(t) {
		t.Run(expected.Name, func(t *testing.T) {
			key, err := pin.DeriveKey(expected.PinSecret, expected.OrgID)

			require.NoError(t, err)
			assert.Equal(t, expected.PinKey, key.EncodeHex())
			assert.Equal(t, expected.PinProof, key.ComputeProof(expected.EmployeeID, expected.Pin))
			assert.Equal(t, expected.PinHash, key.ComputeHash(expected.EmployeeID, expected.Pin))
		})
	}
}

func TestVerifyProof_AcceptsMatchingProof(t *testing.T) {
	stored := readCases(t)[0]

	assert.True(t, pin.VerifyProof(stored.PinProof, stored.PinHash))
}

func TestVerifyProof_RejectsOtherValues(t *testing.T) {
	cases := readCases(t)

	for _, pinProof := range []string{cases[1].PinProof, cases[0].PinHash, "", "not hex"} {
		assert.False(t, pin.VerifyProof(pinProof, cases[0].PinHash), pinProof)
	}
}

func TestGenerateTemporary_ReturnsSixDigitsWithoutLeadingZero(t *testing.T) {
	for range 1000 {
		require.Regexp(t, `^[1-9]\d{5}$`, pin.GenerateTemporary())
	}
}
