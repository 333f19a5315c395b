//go:build linux

package faulttest

import (
	"encoding/json"
	"fmt"
	"os"
	"os/exec"
	"regexp"
	"strconv"
	"strings"
	"syscall"
	"testing"

	"github.com/stretchr/testify/require"

	"daymark/server/internal/testutil"
)

const (
	memoryTargetMiB    = 80
	maxLoggedLineCount = 20
)

// instance is one process of the release binary.
type instance struct {
	api *testutil.Server

	t       *testing.T
	process *exec.Cmd
	logPath string
	// exited is closed when the process has ended.
	exited chan struct{}
}

// startInstance starts a process with further NAME=value settings, and waits until it listens.
func (i *installation) startInstance(environment ...string) *instance {
	server := i.launchInstance(environment...)
	i.connect(server)
	return server
}

func (i *installation) launchInstance(environment ...string) *instance {
	logFile, err := os.CreateTemp(i.root, "server-*.log")
	require.NoError(i.t, err)
	defer logFile.Close()
	process := newServiceCommand("sh", "-c", `set -a && . "$0" && exec daymark serve`, i.settingsPath)
	process.Env = append(process.Env, environment...)
	process.Stderr = logFile
	require.NoError(i.t, process.Start())

	server := &instance{t: i.t, process: process, logPath: logFile.Name(), exited: make(chan struct{})}
	go func() {
		_ = process.Wait() // ProcessState holds the result.
		close(server.exited)
	}()
	i.t.Cleanup(func() {
		server.kill()
		if i.t.Failed() {
			server.logProblems()
		}
	})
	return server
}

func (i *installation) connect(server *instance) {
	waitUntil(i.t, "the server listens", func() bool {
		require.False(i.t, server.hasExited(), "the server exited during start-up")
		return server.findAddress("listening") != ""
	})
	i.api.URL = "http://" + server.findAddress("listening")
	server.api = testutil.ConnectServer(i.t, i.api.URL, i.api.Clock)
}

func (s *instance) hasExited() bool {
	select {
	case <-s.exited:
		return true
	default:
		return false
	}
}

func (s *instance) kill() {
	_ = s.process.Process.Kill() // The process may have ended already.
	<-s.exited
}

func (s *instance) shutDown() {
	require.NoError(s.t, s.process.Process.Signal(syscall.SIGTERM))
	waitUntil(s.t, "the server exits", s.hasExited)
	require.Zero(s.t, s.process.ProcessState.ExitCode())
}

// limitFileSize makes writes past limit fail partway, as they do on a full disk. limit is a number
// of bytes or "unlimited".
func (s *instance) limitFileSize(limit string) {
	runServiceCommand(s.t, "prlimit", "--pid", strconv.Itoa(s.process.Process.Pid), "--fsize="+limit+":")
}

// readPeakMemoryMiB returns the highest resident set size that the process has had.
func (s *instance) readPeakMemoryMiB() int {
	status, err := os.ReadFile(fmt.Sprintf("/proc/%d/status", s.process.Process.Pid))
	require.NoError(s.t, err)
	sizeKiB, err := strconv.Atoi(string(regexp.MustCompile(`VmHWM:\s*(\d+) kB`).FindSubmatch(status)[1]))
	require.NoError(s.t, err)
	return sizeKiB >> 10
}

// findAddress returns the address in the log line with message, or "" without such a line.
func (s *instance) findAddress(message string) string {
	for line := range strings.Lines(s.readLog()) {
		var record struct{ Msg, Address string }
		if json.Unmarshal([]byte(line), &record) == nil && record.Msg == message {
			return record.Address
		}
	}
	return ""
}

func (s *instance) logProblems() {
	var problems []string
	for line := range strings.Lines(s.readLog()) {
		if !strings.Contains(line, `"level":"INFO"`) && !strings.Contains(line, `"status":503`) {
			problems = append(problems, line)
		}
	}
	s.t.Logf("server log:\n%s", strings.Join(problems[:min(len(problems), maxLoggedLineCount)], ""))
}

func (s *instance) readLog() string {
	content, err := os.ReadFile(s.logPath)
	require.NoError(s.t, err)
	return string(content)
}
