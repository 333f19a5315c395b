//go:build linux

package faulttest

import (
	"bytes"
	"net/http"
	"sync"
	"syscall"
	"testing"

	"github.com/stretchr/testify/assert"

	"daymark/server/internal/realtime"
	"daymark/server/internal/testutil"
)

func TestKill_LosesNoConfirmedMark(t *testing.T) {
	deployment, server, org := startOrg(t)
	marks := startRush(t, org, server)

	for range 3 {
		marks.setTargets()
		server.kill()
		server = deployment.startInstance()
		marks.setTargets(server)
		marks.waitForMarks()
	}

	marks.finish(connectionFailed)
	deployment.sweepOrphans()
	assert.Equal(t, len(marks.confirmedIDs), deployment.countPhotos())
}

func TestKill_LeavesOrphanPhotoThatIsSwept(t *testing.T) {
	deployment, server, org := startOrg(t)
	marker := addMarker(org)
	// The lock holds the mark between the write of its photo and its commit.
	lockHolder := deployment.database.execute("BEGIN; SELECT FROM employees FOR UPDATE")
	contentType, body := testutil.EncodeForm(t, marker.BuildForm(nil))
	var upload sync.WaitGroup
	upload.Go(func() {
		_, err := marker.Station.TrySend(http.MethodPost, "/marks", contentType, bytes.NewReader(body))
		assert.Error(t, err)
	})
	waitUntil(t, "the photo is written", func() bool { return deployment.countPhotos() == 1 })

	server.kill()
	upload.Wait()
	assert.NoError(t, lockHolder.Close(t.Context()))
	deployment.startInstance()
	deployment.sweepOrphans()

	assert.Zero(t, deployment.countPhotos())
	assert.Empty(t, marker.ListMarks())
}

func TestPostgresRestart_LosesNoConfirmedMark(t *testing.T) {
	deployment, server, org := startOrg(t)
	marks := startRush(t, org, server)

	for _, signal := range []syscall.Signal{fastShutdown, immediateShutdown} {
		deployment.database.stop(signal)
		marks.waitForResponses(http.StatusServiceUnavailable)
		deployment.database.start()
		marks.waitForMarks()
	}

	marks.finish(http.StatusServiceUnavailable)
	deployment.sweepOrphans()
	assert.Equal(t, len(marks.confirmedIDs), deployment.countPhotos())
}

func TestPostgresRestart_ResumesLiveEvents(t *testing.T) {
	deployment, first, org := startOrg(t)
	marker := addMarker(org)
	deployment.startInstance()
	admin := org.Admin.WithServer(first.api)
	socket := admin.OpenSocket()

	deployment.database.stop(immediateShutdown)
	assert.Equal(t, realtime.CloseReconnect, socket.WaitForClose())
	deployment.database.start()
	socket = admin.WaitForSocket()
	waitUntil(t, "the mark is stored", func() bool { return marker.Send(nil).Status == http.StatusCreated })

	assert.Contains(t, string(socket.WaitForEvent("mark:created")), marker.EmployeeID.String())
}

func TestPostgresOutage_AnswersWithRetryableError(t *testing.T) {
	deployment, _, org := startOrg(t)
	station, key, anonymous := org.PairStation(), org.CreateAPIKey(), deployment.api.NewClient("")

	deployment.database.stop(immediateShutdown)

	for _, response := range []*testutil.Response{
		org.Admin.Get("/live"),
		station.Get("/devices/roster"),
		key.Get("/api/v1/employees"),
		anonymous.Get("/readyz"),
		anonymous.Pair("123456"),
		anonymous.Post("/auth/login", testutil.Object{"email": org.Admin.User.Email, "password": testutil.Password}),
	} {
		response.AssertError(http.StatusServiceUnavailable, "unavailable")
		assert.NotEmpty(t, response.Header.Get("Retry-After"))
	}
	anonymous.Get("/healthz").RequireStatus(http.StatusOK)
}

func TestRedisOutage_DoesNotAffectMarking(t *testing.T) {
	deployment, server, org := startOrg(t)
	marks := startRush(t, org, server)

	deployment.redis.Stop()

	marks.finish()
}
