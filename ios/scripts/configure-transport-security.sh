#!/bin/sh
# Xcode build phase. Debug builds may use HTTP on the local network, for Metro
# and the development server. Release builds require an HTTPS SERVER_URL.
set -eu

if [ "$CONFIGURATION" = Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
elif ! grep -Eq "^SERVER_URL=['\"]?https://" "$SRCROOT/../.env"; then
  echo "error: invalid SERVER_URL in .env: expected an https:// URL for a release build" >&2
  exit 1
fi
