package contracttest

import (
	"crypto/rand"

	"daymark/server/internal/testutil"
)

func init() {
	registerResource(func(org *testutil.Org) any { return org.CreateShift(testutil.Object{"name": rand.Text()}).ID }, "shiftId", "/shifts/{id}")
	registerResource(func(org *testutil.Org) any { return org.LockPeriod("2026-02-01", "2026-02-07").ID }, "/period-locks/{id}")
	for _, operationID := range []string{"createShift", "updateShift"} {
		overrides[operationID] = func(*testutil.Org) testutil.Object { return testutil.BuildShiftRequest() }
	}
}
