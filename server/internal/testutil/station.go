package testutil

import (
	"encoding/hex"
	"net/http"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/pin"
)

// Station is a paired phone.
type Station struct {
	*Client
	ID     uuid.UUID
	PINKey pin.Key

	org *Org
}

// CreatePairingCode issues a code for a station named "Front gate" at the site.
func (o *Org) CreatePairingCode(siteID uuid.UUID) gen.PairingCode {
	o.Server.t.Helper()
	return Decode[gen.PairingCode](o.Admin.Post("/devices/pairing-codes", Object{"siteId": siteID, "name": "Front gate"}), http.StatusCreated)
}

// Pair sends a pairing code as a new phone would.
func (c *Client) Pair(code string) *Response {
	return c.Post("/devices/pair", Object{"code": code, "deviceUid": uuid.NewString(), "model": "Pixel 8"})
}

// PairStation pairs a station at the organisation's first site.
func (o *Org) PairStation() *Station {
	o.Server.t.Helper()
	return o.PairStationAt(o.SiteID)
}

// PairStationAt pairs a station at the site.
func (o *Org) PairStationAt(siteID uuid.UUID) *Station {
	o.Server.t.Helper()
	pairing := Decode[gen.Pairing](o.Server.NewClient("").Pair(o.CreatePairingCode(siteID).Code), http.StatusCreated)
	pinKey, err := hex.DecodeString(*pairing.PinKey)
	require.NoError(o.Server.t, err)
	return &Station{Client: o.Server.NewClient(pairing.DeviceToken), ID: pairing.Device.ID, PINKey: pinKey, org: o}
}

// SetStatus changes the station's status as its administrator.
func (s *Station) SetStatus(status string) {
	s.server.t.Helper()
	s.org.Admin.Patch("/devices/"+s.ID.String(), Object{"status": status}).RequireStatus(http.StatusOK)
}
