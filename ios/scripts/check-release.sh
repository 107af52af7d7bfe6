#!/bin/sh
# An Xcode build phase: a release build needs https URLs and gets no cleartext exception.
set -eu

[ "$CONFIGURATION" = Release ] || exit 0

for name in DAYMARK_SERVER_URL DAYMARK_TERMS_URL DAYMARK_PRIVACY_URL; do
  url=$(printenv "$name" || true)
  case "$url" in
    https://*) ;;
    *)
      echo "error: $name must be an https URL in a release build, but is $url" >&2
      exit 1
      ;;
  esac
done

plutil -replace NSAppTransportSecurity -json '{}' "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
