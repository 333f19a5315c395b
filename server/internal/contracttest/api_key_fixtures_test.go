package contracttest

import (
	"daymark/server/internal/access"
	"daymark/server/internal/testutil"
)

func init() {
	credentials[access.APIKey] = func(org *testutil.Org) *testutil.Client { return org.CreateAPIKey().Client }
	registerResource(func(org *testutil.Org) any { return org.CreateAPIKey().ID }, "/api-keys/{id}")
}
