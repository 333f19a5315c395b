//go:build linux

package faulttest

import (
	"context"
	"os"
	"os/exec"
	"path/filepath"
	"syscall"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

// The signals that stop PostgreSQL. An immediate shutdown is followed by crash recovery.
const (
	fastShutdown      = syscall.SIGINT
	immediateShutdown = syscall.SIGQUIT
)

// cluster is a private PostgreSQL that listens only on a Unix socket in its directory.
type cluster struct {
	t         *testing.T
	directory string
	process   *exec.Cmd
}

func newCluster(t *testing.T, directory string) *cluster {
	c := &cluster{t: t, directory: directory}
	t.Cleanup(func() { c.stop(immediateShutdown) })
	c.recreate()
	return c
}

// recreate replaces the cluster with a running one that has an empty database named daymark.
func (c *cluster) recreate() {
	c.stop(immediateShutdown)
	require.NoError(c.t, os.RemoveAll(c.directory))
	runServiceCommand(c.t, "cp", "--archive", filepath.Join(sharedDirectory, "cluster"), c.directory)
	c.start()
	runServiceCommand(c.t, "createdb", "--host", c.directory, "--username", "daymark", "daymark")
}

func (c *cluster) start() {
	process := newServiceCommand("postgres", "-D", c.directory, "-k", c.directory, "-c", "listen_addresses=", "-c", "shared_buffers=32MB")
	require.NoError(c.t, process.Start())
	c.process = process
	waitUntil(c.t, "PostgreSQL accepts connections", func() bool {
		connection, err := pgx.Connect(c.t.Context(), c.buildURL("postgres"))
		return err == nil && connection.Close(c.t.Context()) == nil
	})
}

func (c *cluster) stop(signal syscall.Signal) {
	if c.process == nil {
		return
	}
	require.NoError(c.t, c.process.Process.Signal(signal))
	require.NoError(c.t, c.process.Wait())
	c.process = nil
}

func (c *cluster) buildURL(databaseName string) string {
	return "postgres:///" + databaseName + "?user=daymark&port=5432&host=" + c.directory
}

// execute runs statement on a new connection, which stays open until the end of the test.
func (c *cluster) execute(statement string) *pgx.Conn {
	connection, err := pgx.Connect(c.t.Context(), c.buildURL("daymark"))
	require.NoError(c.t, err)
	c.t.Cleanup(func() { _ = connection.Close(context.Background()) })
	_, err = connection.Exec(c.t.Context(), statement)
	require.NoError(c.t, err)
	return connection
}
