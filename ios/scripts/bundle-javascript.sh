#!/bin/sh
# Xcode build phase. With SENTRY_AUTH_TOKEN set, it also uploads the source map.
set -eu

if [ -n "${SENTRY_AUTH_TOKEN:-}" ]; then
  exec "$SRCROOT/../node_modules/@sentry/react-native/scripts/sentry-xcode.sh"
fi
exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
