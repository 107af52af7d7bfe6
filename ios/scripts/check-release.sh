#!/bin/sh
# An Xcode build phase: a release build needs an https server and gets no cleartext exception.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

case "$DAYMARK_SERVER_URL" in
  https://*) ;;
  *)
    echo "error: DAYMARK_SERVER_URL must be an https URL in a release build, but is $DAYMARK_SERVER_URL" >&2
    exit 1
    ;;
esac

plutil -replace NSAppTransportSecurity -json '{}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
