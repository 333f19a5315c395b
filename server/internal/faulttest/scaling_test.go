//go:build linux

package faulttest

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

// startTwoInstances starts both at once on an empty database, so that both try to migrate it.
// The organisation's builders use the second.
func startTwoInstances(t *testing.T) (deployment *installation, first, second *instance, org *testutil.Org) {
	deployment = newInstallation(t)
	first, second = deployment.launchInstance(), deployment.launchInstance()
	deployment.connect(first)
	deployment.connect(second)
	return deployment, first, second, deployment.api.CreateOrg()
}

// sendToBoth posts one form to each instance at the same time, and returns the statuses.
func sendToBoth(station *testutil.Station, instances []*instance, buildForm func() testutil.Object) []int {
	statuses := make([]int, len(instances))
	var uploads sync.WaitGroup
	for index, target := range instances {
		uploads.Go(func() { statuses[index] = station.WithServer(target.api).PostForm("/marks", buildForm()).Status })
	}
	uploads.Wait()
	return statuses
}

func TestTwoInstances_StoreOneOfTwoConcurrentDuplicates(t *testing.T) {
	_, first, second, org := startTwoInstances(t)
	marker := addMarker(org)

	statuses := sendToBoth(marker.Station, []*instance{first, second}, func() testutil.Object { return marker.BuildForm(nil) })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusConflict}, statuses)
	assert.Len(t, marker.ListMarks(), 1)
}

func TestTwoInstances_StoreConcurrentReplayOnce(t *testing.T) {
	deployment, first, second, org := startTwoInstances(t)
	marker := addMarker(org)
	form := marker.BuildForm(nil)

	statuses := sendToBoth(marker.Station, []*instance{first, second}, func() testutil.Object { return form })

	assert.ElementsMatch(t, []int{http.StatusCreated, http.StatusOK}, statuses)
	assert.Equal(t, 1, deployment.countPhotos())
}

func TestTwoInstances_ShareLiveEvents(t *testing.T) {
	_, first, _, org := startTwoInstances(t)
	marker := addMarker(org)
	socket := org.Admin.WithServer(first.api).OpenSocket()

	stored := marker.Mark(nil)

	assert.Contains(t, string(socket.WaitForEvent("mark:created")), stored.ID.String())
}

func TestTwoInstances_ShareRateLimits(t *testing.T) {
	_, first, second, _ := startTwoInstances(t)
	clients := []*testutil.Client{first.api.NewClient(""), second.api.NewClient("")}

	for index := range 10 {
		clients[index%2].Pair("123456").RequireStatus(http.StatusUnprocessableEntity)
	}

	for _, client := range clients {
		client.Pair("123456").AssertError(http.StatusTooManyRequests, "rate_limited")
	}
}

func TestTwoInstances_ShareStationRevocation(t *testing.T) {
	_, first, _, org := startTwoInstances(t)
	marker := addMarker(org)
	station := marker.Station.WithServer(first.api)
	socket := station.OpenSocket()

	marker.Station.SetStatus("revoked")

	station.PostForm("/marks", marker.BuildForm(nil)).AssertError(http.StatusForbidden, "station_disabled")
	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestTwoInstances_ShareAdminRemoval(t *testing.T) {
	_, first, _, org := startTwoInstances(t)
	account := org.CreateAdmin()
	admin := account.WithServer(first.api)
	socket := admin.OpenSocket()

	org.Admin.Delete("/admins/" + account.User.ID.String()).RequireStatus(http.StatusNoContent)

	admin.Get("/live").RequireStatus(http.StatusUnauthorized)
	assert.Equal(t, realtime.CloseUnauthenticated, socket.WaitForClose())
}

func TestTwoInstances_ShareAPIKeyRevocation(t *testing.T) {
	_, first, _, org := startTwoInstances(t)
	key := org.CreateAPIKey()
	client := key.WithServer(first.api)
	client.Get("/api/v1/employees").RequireStatus(http.StatusOK)

	org.Admin.Delete("/api-keys/" + key.ID.String()).RequireStatus(http.StatusNoContent)

	client.Get("/api/v1/employees").RequireStatus(http.StatusUnauthorized)
}

func TestRollingRestart_LosesNoMark(t *testing.T) {
	deployment, first, second, org := startTwoInstances(t)
	marks := startRush(t, org, first, second)

	for range 2 {
		marks.setTargets(second)
		first.shutDown()
		first, second = second, deployment.startInstance()
		marks.setTargets(first, second)
		marks.waitForMarks()
	}

	// A request can reach a listener as it closes; a proxy or the phone repeats it.
	marks.finish(connectionFailed)
	assert.Equal(t, len(marks.confirmedIDs), deployment.countPhotos())
}
