#!/usr/bin/env bash
# Runs the Expo CLI without the downloads and telemetry that need internet access.
export EXPO_OFFLINE="${EXPO_OFFLINE:-1}" EXPO_NO_TELEMETRY=1
export EXPO_UNSTABLE_HEADLESS="${EXPO_UNSTABLE_HEADLESS:-1}"
exec "$(dirname "$0")/../node_modules/.bin/expo" "$@"
