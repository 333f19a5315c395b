//go:build linux

package faulttest

import (
	"bytes"
	"context"
	"maps"
	"math/rand/v2"
	"net/http"
	"slices"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/httpapi/gen"
	"daymark/server/internal/testutil"
)

const (
	rushClientCount       = 8
	maxMarkCountPerClient = 1000
	// phaseMarkCount is the number of marks that shows that the server is working.
	phaseMarkCount = 24
	photoSizeBytes = 40 << 10
	// connectionFailed counts as the status of a request that got no response.
	connectionFailed = 0
)

// rush sends marks from several clients. Like a phone, a client repeats a mark until it gets a 2xx.
type rush struct {
	t       *testing.T
	markers []*testutil.Marker
	jpeg    []byte
	clients sync.WaitGroup
	// stop makes each client end after its current mark.
	stop context.CancelFunc

	mutex         sync.Mutex
	targets       []*instance
	confirmedIDs  []uuid.UUID
	countByStatus map[int]int
}

func startRush(t *testing.T, org *testutil.Org, targets ...*instance) *rush {
	ctx, stop := context.WithCancel(t.Context())
	r := &rush{t: t, jpeg: testutil.EncodeJPEG(t, 480, 640), stop: stop, targets: targets, countByStatus: map[int]int{}}
	t.Cleanup(r.clients.Wait)
	station := org.PairStation()
	for index := range rushClientCount {
		r.markers = append(r.markers, org.AddMarker(station, "R"+strconv.Itoa(index), "Ravi Menon"))
	}
	for _, marker := range r.markers {
		r.clients.Go(func() { r.runClient(ctx, marker) })
	}
	r.waitForMarks()
	return r
}

// runClient sends offline marks that are hours apart, so that none is a duplicate.
func (r *rush) runClient(ctx context.Context, marker *testutil.Marker) {
	const markInterval = 4 * time.Hour
	at := time.Now().Add(-maxMarkCountPerClient * markInterval)
	for markCount := 0; markCount < maxMarkCountPerClient && ctx.Err() == nil; markCount++ {
		markID := uuid.New()
		for r.t.Context().Err() == nil && !r.sendMark(marker, markID, at) {
			time.Sleep(testutil.PollInterval)
		}
		at = at.Add(markInterval)
		// The pause keeps a fast machine from using up maxMarkCountPerClient.
		time.Sleep(2 * testutil.PollInterval)
	}
}

func (r *rush) sendMark(marker *testutil.Marker, markID uuid.UUID, at time.Time) (isConfirmed bool) {
	contentType, body := testutil.EncodeForm(r.t, marker.BuildForm(testutil.Object{
		"id": markID, "at": at, "sentAt": time.Now(), "offline": true, "photo": r.buildPhoto(markID),
	}))
	target := r.selectTarget()
	if target == nil {
		return false
	}
	status := connectionFailed
	if response, err := marker.Station.WithServer(target.api).TrySend(http.MethodPost, "/marks", contentType, bytes.NewReader(body)); err == nil {
		status = response.Status
	}

	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.countByStatus[status]++
	isConfirmed = status == http.StatusCreated || status == http.StatusOK
	if isConfirmed {
		r.confirmedIDs = append(r.confirmedIDs, markID)
	}
	return isConfirmed
}

// buildPhoto pads the JPEG with the mark's id, so that each mark has a different photo.
func (r *rush) buildPhoto(markID uuid.UUID) []byte {
	padding := []byte(markID.String())
	return slices.Concat(r.jpeg, bytes.Repeat(padding, photoSizeBytes/len(padding)))
}

func (r *rush) selectTarget() *instance {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	if len(r.targets) == 0 {
		return nil
	}
	return r.targets[rand.N(len(r.targets))]
}

// setTargets does the work of a load balancer. Call it before an instance's port becomes free.
func (r *rush) setTargets(targets ...*instance) {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	r.targets = targets
}

func (r *rush) countResponses(status int) int {
	r.mutex.Lock()
	defer r.mutex.Unlock()
	return r.countByStatus[status]
}

// waitForResponses waits for phaseMarkCount further responses with status.
func (r *rush) waitForResponses(status int) {
	r.t.Helper()
	expectedCount := r.countResponses(status) + phaseMarkCount
	waitUntil(r.t, "marks get status "+strconv.Itoa(status), func() bool { return r.countResponses(status) >= expectedCount })
}

func (r *rush) waitForMarks() {
	r.t.Helper()
	r.waitForResponses(http.StatusCreated)
}

// finish waits until marking works and ends the rush. It checks that every failure was one of
// expectedFailures, and that exactly the confirmed marks are stored, each with its own photo.
func (r *rush) finish(expectedFailures ...int) {
	r.t.Helper()
	r.waitForMarks()
	r.stop()
	r.clients.Wait()
	r.t.Logf("responses by status: %v", r.countByStatus)
	assert.Subset(r.t, append(expectedFailures, http.StatusCreated, http.StatusOK), slices.Collect(maps.Keys(r.countByStatus)))

	var storedIDs []uuid.UUID
	for _, stored := range r.listStoredMarks() {
		storedIDs = append(storedIDs, stored.ID)
	}
	assert.ElementsMatch(r.t, r.confirmedIDs, storedIDs)
}

// listStoredMarks also checks the photo of each mark.
func (r *rush) listStoredMarks() []gen.Mark {
	r.t.Helper()
	var marks []gen.Mark
	for _, marker := range r.markers {
		for _, stored := range marker.ListMarks() {
			content := marker.Org.Admin.Get("/photos/" + *stored.PhotoRef).RequireStatus(http.StatusOK).Body
			require.True(r.t, bytes.Equal(r.buildPhoto(stored.ID), content), "photo of mark %s differs from the upload", stored.ID)
			marks = append(marks, stored)
		}
	}
	return marks
}
