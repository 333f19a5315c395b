package contracttest

import (
	"strings"

	"daymark/server/internal/access"
	"daymark/server/internal/testutil"
)

func init() {
	clientGeneratedIDs["reportLockout.id"] = true
	overrides["changePinAtStation"] = func(*testutil.Org) testutil.Object { return testutil.Object{"pinProof": strings.Repeat("0", 64)} }
	publicOperationIDs = append(publicOperationIDs, "pairDevice")
	credentials[access.Station] = func(org *testutil.Org) *testutil.Client { return org.PairStation().Client }
	registerResource(func(org *testutil.Org) any { return org.PairStation().ID }, "deviceId", "/devices/{id}")
	registerResource(func(org *testutil.Org) any { return org.CreatePairingCode(org.SiteID).ID }, "/devices/pairing-codes/{id}")
}
