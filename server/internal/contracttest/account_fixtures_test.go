package contracttest

import (
	"daymark/server/internal/access"
	"daymark/server/internal/testutil"
)

func init() {
	publicOperationIDs = append(publicOperationIDs,
		"getHealth", "getReadiness", "getOpenApiDocument", "openSocket", "registerOrg", "joinOrg", "login", "refreshSession", "logout")
	credentials[access.Admin] = func(org *testutil.Org) *testutil.Client { return org.Admin.Client }
	registerResource(func(org *testutil.Org) any { return org.SiteID }, "siteId", "/sites/{id}")
	registerResource(func(org *testutil.Org) any { return org.CreateAdmin().User.ID }, "/admins/{id}")
}
