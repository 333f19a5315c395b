package mark_test

import (
	"net/http"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

func TestCreateMark_IsNotDelayedByTheBlockedMarksOfAnotherOrganisation(t *testing.T) {
	// The test server's pool has 5 connections, of which one organisation's marks get 3.
	const uploadCount, slotCount = 10, 3
	blocked := testutil.NewMarker(t)
	server := blocked.Org.Server
	otherOrg := server.CreateOrg()
	other := otherOrg.AddMarker(otherOrg.PairStation(), "7", "Li Wei")
	var uploads sync.WaitGroup
	defer uploads.Wait()
	blocker := server.DB.Begin()
	defer blocker.Rollback()
	require.NoError(t, blocker.Exec("SELECT FROM employees WHERE id = ? FOR UPDATE", blocked.EmployeeID).Error)
	for range uploadCount {
		uploads.Go(func() { blocked.Send(nil) })
	}
	server.WaitForBlockedQueries(slotCount)

	response := other.Send(nil)

	assert.Equal(t, http.StatusCreated, response.Status)
}
