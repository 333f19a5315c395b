package privacy_test

import (
	"fmt"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

type object = testutil.Object

const day = 24 * time.Hour

// runJobs advances the clock by duration and runs the schedules and jobs that become due.
func runJobs(t *testing.T, server *testutil.Server, duration time.Duration) {
	t.Helper()
	server.StartJobs(testutil.StartRedis(t))
	server.Clock.Advance(duration)
	server.WaitForJobs()
}

func listPhotoFiles(t *testing.T, org *testutil.Org) []string {
	t.Helper()
	paths, err := filepath.Glob(filepath.Join(org.Server.Config.PhotoDirectory, org.ID.String(), "*", "*"))
	require.NoError(t, err)
	return paths
}

// enrollAndApprove returns an account linked to the employee with the code, which is created when missing.
func enrollAndApprove(org *testutil.Org, email, code string) *testutil.Account {
	account := org.Join(email)
	enrollment := org.Enroll(account, object{"code": code, "pin": testutil.PIN})
	org.Admin.Post("/enrollments/"+enrollment.ID.String()+"/approve", nil).RequireStatus(http.StatusOK)
	return account
}

// dumpTables returns the rows, as text, of every table that the catalogue lists.
func dumpTables(t *testing.T, server *testutil.Server) map[string][]string {
	t.Helper()
	tables, err := server.DB.Migrator().GetTables()
	require.NoError(t, err)
	rowsByTable := map[string][]string{}
	for _, table := range tables {
		rows := []string{}
		require.NoError(t, server.DB.Raw(fmt.Sprintf("SELECT dumped::text FROM %q dumped ORDER BY 1", table)).Scan(&rows).Error)
		rowsByTable[table] = rows
	}
	return rowsByTable
}
