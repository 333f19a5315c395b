package device_test

import (
	"fmt"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/device"
	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/pin"
	"daymark/server/internal/testutil"
)

// failPairing sends failureCount invalid codes, each from its own address.
func failPairing(t *testing.T, server *testutil.Server, failureCount int) {
	t.Helper()
	for index := range failureCount {
		_, err := server.Services.Devices.Pair(t.Context(), device.PairRequest{Code: "wrong", ClientAddress: fmt.Sprint("client ", index)})
		require.ErrorIs(t, err, device.ErrPairingCodeInvalid)
	}
}

// pairUnconfirmed pairs a phone while codes are being guessed.
func pairUnconfirmed(t *testing.T, org *testutil.Org) (gen.Pairing, *testutil.Client) {
	t.Helper()
	failPairing(t, org.Server, 51)
	pairing := testutil.Decode[gen.Pairing](org.Server.NewClient("").Pair(org.CreatePairingCode(org.SiteID).Code), http.StatusAccepted)
	return pairing, org.Server.NewClient(pairing.DeviceToken)
}

func confirmPairing(org *testutil.Org, pairing gen.Pairing) {
	org.Admin.Patch("/devices/"+pairing.Device.ID.String(), object{"status": "active"}).RequireStatus(http.StatusOK)
}

func TestCreatePairingCode_HasSixDigitsAndLastsTenMinutes(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	pairingCode := org.CreatePairingCode(org.SiteID)

	assert.Regexp(t, `^\d{6}$`, pairingCode.Code)
	assert.True(t, testutil.StartTime.Add(10*time.Minute).Equal(pairingCode.ExpiresAt))
}

func TestCreatePairingCode_RejectsSiteOfAnotherOrg(t *testing.T) {
	server := testutil.NewServer(t)
	org, otherOrg := server.CreateOrg(), server.CreateOrg()

	org.Admin.Post("/devices/pairing-codes", object{"siteId": otherOrg.SiteID, "name": "Till"}).AssertError(http.StatusNotFound, "not_found")
}

func TestPair_BindsPhoneToSiteOfCode(t *testing.T) {
	server := testutil.NewServer(t)
	org := server.CreateOrg()
	pairingCode := org.CreatePairingCode(org.CreateSite("Harbour Shop"))
	expectedKey, err := pin.DeriveKey(server.Config.PINSecret, org.ID)
	require.NoError(t, err)

	pairing := testutil.Decode[gen.Pairing](server.NewClient("").Pair(pairingCode.Code), http.StatusCreated)

	assert.Equal(t, expectedKey.EncodeHex(), *pairing.PinKey)
	assert.Equal(t, gen.DeviceStatusActive, pairing.Device.Status)
	assert.Equal(t, "Front gate", pairing.Device.Name)
	assert.Equal(t, "Harbour Shop", pairing.Device.SiteName)
	assert.Equal(t, pairingCode.ID, pairing.Device.PairingCodeID)
}

func TestPair_NotifiesAdministrators(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	socket := org.Admin.OpenSocket()

	station := org.PairStation()

	assert.Contains(t, string(socket.WaitForEvent("device:status")), station.ID.String())
}

func TestPair_RejectsExpiredCode(t *testing.T) {
	server := testutil.NewServer(t)
	org := server.CreateOrg()
	code := org.CreatePairingCode(org.SiteID).Code

	server.Clock.Advance(10 * time.Minute)

	server.NewClient("").Pair(code).AssertError(http.StatusUnprocessableEntity, "pairing_code_invalid")
}

func TestPair_RejectsCancelledCode(t *testing.T) {
	server := testutil.NewServer(t)
	org := server.CreateOrg()
	pairingCode := org.CreatePairingCode(org.SiteID)

	org.Admin.Delete("/devices/pairing-codes/" + pairingCode.ID.String()).RequireStatus(http.StatusNoContent)

	server.NewClient("").Pair(pairingCode.Code).AssertError(http.StatusUnprocessableEntity, "pairing_code_invalid")
}

func TestPair_AcceptsCodeOnceUnderConcurrency(t *testing.T) {
	server := testutil.NewServer(t)
	org := server.CreateOrg()
	code := org.CreatePairingCode(org.SiteID).Code

	statuses := make([]int, 4)
	var group sync.WaitGroup
	for index := range statuses {
		group.Go(func() { statuses[index] = server.NewClient("").Pair(code).Status })
	}
	group.Wait()

	assert.ElementsMatch(t, []int{201, 422, 422, 422}, statuses)
	assert.Equal(t, 1, server.CountRows("devices"))
}

func TestPair_RefusesAddressAfterTenFailuresForTenMinutes(t *testing.T) {
	server := testutil.NewServer(t)
	org, phone := server.CreateOrg(), server.NewClient("")
	for range 10 {
		phone.Pair("wrong").RequireStatus(http.StatusUnprocessableEntity)
	}

	response := phone.Pair(org.CreatePairingCode(org.SiteID).Code)

	response.AssertError(http.StatusTooManyRequests, "rate_limited")
	assert.Equal(t, "600", response.Header.Get("Retry-After"))
	server.Clock.Advance(10 * time.Minute)
	phone.Pair(org.CreatePairingCode(org.SiteID).Code).RequireStatus(http.StatusCreated)
}

func TestPair_DoesNotCountSuccessesAsFailures(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()

	for range 11 {
		org.PairStation()
	}

	assert.Equal(t, 11, org.Server.CountRows("devices"))
}

func TestPair_NeedsNoConfirmationAtFiftyFailuresOverall(t *testing.T) {
	server := testutil.NewServer(t)
	org := server.CreateOrg()

	failPairing(t, server, 50)

	server.NewClient("").Pair(org.CreatePairingCode(org.SiteID).Code).RequireStatus(http.StatusCreated)
}

func TestPair_WithholdsPINKeyAndRosterPastFiftyFailuresOverall(t *testing.T) {
	pairing, phone := pairUnconfirmed(t, testutil.NewServer(t).CreateOrg())

	assert.Nil(t, pairing.PinKey)
	assert.Equal(t, gen.DeviceStatusPairing, testutil.Decode[gen.Heartbeat](sendHeartbeat(phone), http.StatusOK).Status)
	phone.Post("/devices/complete-pairing", nil).AssertError(http.StatusForbidden, "station_disabled")
	phone.Get("/devices/roster").AssertError(http.StatusForbidden, "station_disabled")
}

func TestCompletePairing_ReturnsPINKeyAfterConfirmation(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	pairing, phone := pairUnconfirmed(t, org)
	expectedKey, err := pin.DeriveKey(org.Server.Config.PINSecret, org.ID)
	require.NoError(t, err)

	confirmPairing(org, pairing)

	completed := testutil.Decode[gen.CompletedPairing](phone.Post("/devices/complete-pairing", nil), http.StatusOK)
	assert.Equal(t, expectedKey.EncodeHex(), completed.PinKey)
}

func TestCompletePairing_IsRefusedAfterFirstRosterRequest(t *testing.T) {
	org := testutil.NewServer(t).CreateOrg()
	pairing, phone := pairUnconfirmed(t, org)
	confirmPairing(org, pairing)

	phone.Get("/devices/roster").RequireStatus(http.StatusOK)

	phone.Post("/devices/complete-pairing", nil).AssertError(http.StatusConflict, "pairing_completed")
}

func TestCompletePairing_IsRefusedWhenPairingDeliveredPINKey(t *testing.T) {
	station := testutil.NewServer(t).CreateOrg().PairStation()

	station.Post("/devices/complete-pairing", nil).AssertError(http.StatusConflict, "pairing_completed")
}
