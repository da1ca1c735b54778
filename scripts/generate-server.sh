#!/usr/bin/env bash
# Generates the Go handler interface, the Go test client and the query functions.
set -euo pipefail
cd "$(dirname "$0")/../server"

run_tool() { go tool -modfile=tools/go.mod "$@"; }

run_tool oapi-codegen -config internal/api/oapi-codegen.yaml openapi.yaml
run_tool oapi-codegen -config dev/apiclient/oapi-codegen.yaml openapi.yaml
# sqlc leaves the output of a deleted query file behind.
rm -f internal/database/*.sql.go
run_tool sqlc generate
