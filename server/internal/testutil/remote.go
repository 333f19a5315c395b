package testutil

import "testing"

// ConnectServer returns a Server for another implementation of the API at url. It supports the
// clients and sockets, and has no database or services.
func ConnectServer(t testing.TB, url string, clock *FakeClock) *Server {
	return &Server{URL: url, Clock: clock, t: t}
}
