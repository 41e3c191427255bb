#!/bin/bash
# An Xcode build phase. It edits the built Info.plist, because build settings cannot be
# substituted in dictionary keys and NSPinnedDomains is keyed by host.
set -e

# Sets NODE_BINARY, and the release settings if .xcode.env.local exports them.
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"

if [ "$CONFIGURATION" = Debug ]; then
  policy='{"NSAllowsLocalNetworking":true}'
else
  policy_file="$DERIVED_FILE_DIR/transport-security.json"
  "$NODE_BINARY" "$SRCROOT/../scripts/writePinningPolicy.js" ios "$policy_file"
  policy=$(cat "$policy_file")
fi

plutil -replace NSAppTransportSecurity -json "$policy" "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
