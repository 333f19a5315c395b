// Package migrations embeds the SQL migrations.
package migrations

import "embed"

// Files holds the goose migrations, named by version.
//
//go:embed *.sql
var Files embed.FS
