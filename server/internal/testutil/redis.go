package testutil

import (
	"net"
	"os"
	"os/exec"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

// PollInterval is the time between two checks of a condition.
const PollInterval = 20 * time.Millisecond

// Redis is a private redis-server process that keeps nothing on disk.
type Redis struct {
	URL string

	t          testing.TB
	socketPath string
	process    *exec.Cmd
}

// StartRedis starts a Redis that is stopped after the test. It listens on a Unix socket, which no
// other process can take while a test has it stopped.
func StartRedis(t testing.TB) *Redis {
	t.Helper()
	// t.TempDir can exceed the length limit of a socket path.
	directory, err := os.MkdirTemp("", "daymark-redis")
	require.NoError(t, err)
	socketPath := filepath.Join(directory, "socket")
	redis := &Redis{URL: "redis-socket://" + socketPath, t: t, socketPath: socketPath}
	t.Cleanup(func() {
		redis.Stop()
		require.NoError(t, os.RemoveAll(directory))
	})
	redis.Start()
	return redis
}

// Start starts the stopped process again, without its earlier data.
func (r *Redis) Start() {
	r.t.Helper()
	process := exec.Command("redis-server", "--port", "0", "--unixsocket", r.socketPath, "--save", "", "--appendonly", "no")
	process.Dir = filepath.Dir(r.socketPath)
	require.NoError(r.t, process.Start(), "tests need redis-server on PATH")
	r.process = process
	require.Eventually(r.t, func() bool {
		connection, err := net.Dial("unix", r.socketPath)
		return err == nil && connection.Close() == nil
	}, WaitTimeout, PollInterval)
}

// Stop kills the process.
func (r *Redis) Stop() {
	if r.process == nil {
		return
	}
	require.NoError(r.t, r.process.Process.Kill())
	_ = r.process.Wait() // Wait reports the kill as an error.
	r.process = nil
}
