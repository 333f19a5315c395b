// Package contracttest holds the tests that walk every operation of the OpenAPI document. A new
// operation is covered without further work, unless it takes a new kind of id or credential: then
// the tests fail until a *_fixtures_test.go file registers one.
package contracttest
