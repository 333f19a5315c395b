//go:build linux

package faulttest

import (
	"crypto/rand"
	"fmt"
	"os"
	"path/filepath"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

// waitTimeout allows for crash recovery on a busy machine.
const waitTimeout = 2 * time.Minute

// installation is the settings, database, Redis and photo directory that instances share.
type installation struct {
	t *testing.T
	// root stands for the file system's root in the paths of docs/operating.md.
	root           string
	settingsPath   string
	photoDirectory string
	database       *cluster
	redis          *testutil.Redis
	// api is the server of the test's builders. It points at the instance that started last.
	api *testutil.Server
}

// newInstallation completes the example settings file as an operator would.
func newInstallation(t *testing.T) *installation {
	root, err := createServiceDirectory()
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, os.RemoveAll(root)) })
	clock := testutil.NewFakeClock()
	clock.Set(time.Now())
	i := &installation{
		t:              t,
		root:           root,
		settingsPath:   root + "/etc/daymark/daymark.env",
		photoDirectory: root + "/var/lib/daymark/photos",
		database:       newCluster(t, root+"/cluster"),
		redis:          testutil.StartRedis(t),
		api:            testutil.ConnectServer(t, "", clock),
	}
	redisSocketPath := strings.TrimPrefix(i.redis.URL, "redis-socket://")
	require.NoError(t, chownToService(redisSocketPath))
	require.NoError(t, chownToService(filepath.Dir(redisSocketPath)))

	example, err := os.ReadFile(repositoryRoot + "/deploy/daymark.env.example")
	require.NoError(t, err)
	settings := string(example)
	for name, value := range map[string]string{
		"DATABASE_URL":    i.database.buildURL("daymark"),
		"PHOTO_DIRECTORY": i.photoDirectory,
		"REDIS_URL":       i.redis.URL,
		"TOKEN_SECRET":    rand.Text() + rand.Text(),
		"PIN_SECRET":      rand.Text() + rand.Text(),
		"HTTP_ADDRESS":    "127.0.0.1:0",
	} {
		settings += fmt.Sprintf("%s='%s'\n", name, value)
	}
	runServiceCommand(t, "mkdir", "-p", filepath.Dir(i.settingsPath), root+"/var/backups/daymark")
	require.NoError(t, os.WriteFile(i.settingsPath, []byte(settings), 0o600))
	require.NoError(t, chownToService(i.settingsPath))
	return i
}

// startOrg returns an organisation on a new installation with one instance.
func startOrg(t *testing.T, environment ...string) (*installation, *instance, *testutil.Org) {
	i := newInstallation(t)
	server := i.startInstance(environment...)
	return i, server, i.api.CreateOrg()
}

func addMarker(org *testutil.Org) *testutil.Marker {
	return org.AddMarker(org.PairStation(), "1042", "Amara Okafor")
}

func (i *installation) listFiles(pattern string) []string {
	paths, err := filepath.Glob(filepath.Join(i.photoDirectory, pattern))
	require.NoError(i.t, err)
	return paths
}

func (i *installation) countPhotos() int {
	return len(i.listFiles("*/*/*.jpg"))
}

// sweepOrphans makes the pending photos two hours old and the sweep due, and waits for its result.
func (i *installation) sweepOrphans() {
	for _, path := range i.listFiles("pending/*") {
		require.NoError(i.t, os.Chtimes(path, time.Time{}, time.Now().Add(-2*time.Hour)))
	}
	i.database.execute("UPDATE job_schedules SET next_run_at = now() WHERE name = 'photo:sweep-orphans'")
	waitUntil(i.t, "no photo is pending", func() bool { return len(i.listFiles("pending/*")) == 0 })
}

// waitUntil calls isMet on the test's goroutine, so isMet may use require.
func waitUntil(t *testing.T, condition string, isMet func() bool) {
	t.Helper()
	for deadline := time.Now().Add(waitTimeout); !isMet(); time.Sleep(testutil.PollInterval) {
		require.True(t, time.Now().Before(deadline), "timeout while waiting until %s", condition)
	}
}
