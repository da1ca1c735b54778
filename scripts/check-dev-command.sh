#!/usr/bin/env bash
# Checks that `npm run dev` creates and seeds its database, serves both halves and stops on Ctrl-C.
set -euo pipefail
cd "$(dirname "$0")/.."

database_name="roundmark_dev_check_$$"
set -m # Gives the command its own process group, as a terminal would.
DATABASE_URL="postgres:///$database_name" npm run dev </dev/null &
process_group=$!
trap 'kill -- "-$process_group" 2>/dev/null || true; dropdb --if-exists --force "$database_name"' EXIT

fetch_when_ready() { curl --silent --fail --retry 240 --retry-delay 1 --retry-connrefused "$@"; }

fetch_when_ready --data '{"role": "manager"}' http://localhost:8080/dev/sign-in | grep -q accessToken
fetch_when_ready --header 'expo-platform: android' http://localhost:8081 | grep -q launchAsset

kill -INT -- "-$process_group"
timeout 30 bash -c 'while curl --silent localhost:8080 || curl --silent localhost:8081/status; do
  sleep 1
done' >/dev/null
echo "npm run dev starts and stops both halves."
