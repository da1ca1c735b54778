// Package migrations embeds the schema migrations. They run forward only.
package migrations

import "embed"

// Files holds the golang-migrate scripts.
//
//go:embed *.sql
var Files embed.FS
