// Package faulttest breaks the release binary, its database and its disk, and checks that nothing
// is lost. Each test has its own PostgreSQL cluster and Redis, and uses only loopback addresses.
// The tests need Linux. Those with the build tag "heavy" run with "npm run test:faults".
package faulttest
