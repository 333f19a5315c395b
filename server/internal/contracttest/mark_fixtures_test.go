package contracttest

import (
	"crypto/rand"
	"strings"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func createMark(org *testutil.Org) gen.Mark {
	return org.AddMarker(org.PairStation(), rand.Text()[:8], "Amara Okafor").Mark(nil)
}

func init() {
	clientGeneratedIDs["createMark.id"] = true
	registerResource(func(org *testutil.Org) any { return createMark(org).ID }, "markId", "markIds")
	registerResource(func(org *testutil.Org) any { return *createMark(org).PhotoRef }, "/photos/{photoRef}")
	overrides["createMark"] = func(org *testutil.Org) testutil.Object {
		return testutil.Object{"employeeId": org.CreateEmployee().ID, "pinProof": strings.Repeat("0", 64)}
	}
	for _, operationID := range []string{"createCorrection", "previewCorrection"} {
		overrides[operationID+".employeeId"] = func(*testutil.Org) testutil.Object {
			return testutil.Object{"action": "add", "type": "in", "at": testutil.StartTime, "reason": testutil.CorrectionReason}
		}
		overrides[operationID+".markId"] = func(*testutil.Org) testutil.Object {
			return testutil.Object{"action": "void", "reason": testutil.CorrectionReason}
		}
	}
}
