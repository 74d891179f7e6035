#!/bin/sh
# Xcode build phase: fails any configuration except Debug that has no HTTPS API address.

[ "$CONFIGURATION" = Debug ] && exit 0

case "$TENSEHOP_API_URL" in
  https://?*) ;;
  *)
    echo "error: A release build requires TENSEHOP_API_URL to be an https:// address, got '$TENSEHOP_API_URL'. See docs/release.md." >&2
    exit 1
    ;;
esac
