package testutil

import (
	"net/http"

	"daymark/server/internal/httpapi/gen"
)

// APIKey is another system that calls the integration API.
type APIKey struct {
	*Client
	gen.CreatedAPIKey
}

// CreateAPIKey issues a key labelled "Payroll".
func (o *Org) CreateAPIKey() *APIKey {
	o.Server.t.Helper()
	created := Decode[gen.CreatedAPIKey](o.Admin.Post("/api-keys", Object{"label": "Payroll"}), http.StatusCreated)
	return &APIKey{Client: o.Server.NewClient(created.Key), CreatedAPIKey: created}
}
