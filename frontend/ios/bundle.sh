#!/bin/bash
# Xcode runs this to bundle the JavaScript. With a Sentry token it also uploads the source map.
set -e

BUNDLE="$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"

if [ -n "$SENTRY_AUTH_TOKEN" ]; then
  /bin/bash "$SRCROOT/../../node_modules/@sentry/react-native/scripts/sentry-xcode.sh" "$BUNDLE"
else
  "$BUNDLE"
fi
