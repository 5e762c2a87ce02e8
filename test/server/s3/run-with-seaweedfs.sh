#!/usr/bin/env bash
# Runs the S3 tests against a temporary SeaweedFS on loopback. `weed` must be on PATH.
set -euo pipefail
cd "$(dirname "$0")/../../.."

export S3_ENDPOINT=http://127.0.0.1:18333 S3_ACCESS_KEY_ID=test S3_SECRET_ACCESS_KEY=test-secret
data_directory=$(mktemp -d)

AWS_ACCESS_KEY_ID=$S3_ACCESS_KEY_ID AWS_SECRET_ACCESS_KEY=$S3_SECRET_ACCESS_KEY \
  weed server -dir="$data_directory" -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false \
  -master.port=19333 -master.volumeSizeLimitMB=16 -volume.port=18380 -volume.max=32 \
  -filer.port=18888 -filer.localSocket="$data_directory/filer.sock" \
  -s3 -s3.port=18333 -s3.port.iceberg=0 -s3.localSocket="$data_directory/s3.sock" \
  >"$data_directory/weed.log" 2>&1 &
weed_pid=$!
disown
trap 'kill -KILL "$weed_pid" || true; rm -rf "$data_directory"' EXIT

if ! curl --silent --output /dev/null --retry 90 --retry-delay 1 --retry-connrefused "$S3_ENDPOINT"; then
  cat "$data_directory/weed.log"
  exit 1
fi
npx tsx --test --test-reporter=spec test/server/s3/*.test.ts
