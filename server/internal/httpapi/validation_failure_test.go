package httpapi_test

import (
	"encoding/json"
	"net/http"
	"os"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

func postEmployee(org *testutil.Org, field string, value any) *testutil.Response {
	body := testutil.Object{"name": "Ana Ruiz", "code": "1042", "siteId": org.SiteID}
	body[field] = value
	return org.Admin.Post("/employees", body)
}

func TestViolation_NamesRuleOfRegistrationField(t *testing.T) {
	client := testutil.NewServer(t).NewClient("")

	for _, testCase := range []struct {
		field, value string
		expected     gen.Violation
	}{
		{"orgName", " ", gen.Violation{Rule: gen.ViolationRuleRequired}},
		{"orgName", strings.Repeat("a", 101), gen.Violation{Rule: gen.ViolationRuleMaxLength, Limit: new(100)}},
		{"orgName", "Har\x00bour", gen.Violation{Rule: gen.ViolationRuleReadableText}},
		{"password", "short", gen.Violation{Rule: gen.ViolationRuleMinLength, Limit: new(8)}},
		{"email", "ana@example.c1", gen.Violation{Rule: gen.ViolationRuleEmail}},
		{"timeZone", "Europe/Atlantis", gen.Violation{Rule: gen.ViolationRuleTimeZone}},
	} {
		body := testutil.Object{"email": "ana@example.com", "password": "long enough", "orgName": "Harbour Bakery", "timeZone": "UTC"}
		body[testCase.field] = testCase.value

		client.Post("/auth/register-org", body).AssertViolation(testCase.field, testCase.expected)
	}
}

func TestViolation_GivesLimitOfNumber(t *testing.T) {
	admin := testutil.NewServer(t).CreateOrg().Admin

	admin.Get("/employees?limit=0").AssertViolation("limit", gen.Violation{Rule: gen.ViolationRuleMinimum, Limit: new(1)})
	admin.Get("/employees?limit=1001").AssertViolation("limit", gen.Violation{Rule: gen.ViolationRuleMaximum, Limit: new(1000)})
}

func TestViolation_NamesRuleOfEmployeeName(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	postEmployee(org, "name", "Jos\uFFFD").AssertViolation("name", gen.Violation{Rule: gen.ViolationRuleReadableText})
	postEmployee(org, "name", strings.Repeat("a", 101)).AssertViolation("name", gen.Violation{Rule: gen.ViolationRuleMaxLength, Limit: new(100)})
}

// The app's emailSchema is tested on the same file.
func TestValidation_AgreesWithAppOnEmailAddresses(t *testing.T) {
	content, err := os.ReadFile("../../../testdata/email-cases.json")
	require.NoError(t, err)
	var cases struct{ Valid, Invalid []string }
	require.NoError(t, json.Unmarshal(content, &cases))
	server := testutil.NewServer(t)

	for _, email := range cases.Valid {
		postEmployee(server.CreateOrg(), "email", email).RequireStatus(http.StatusCreated)
	}
	org := server.CreateOrg()
	for _, email := range cases.Invalid {
		postEmployee(org, "email", email).AssertViolation("email", gen.Violation{Rule: gen.ViolationRuleEmail})
	}
}
