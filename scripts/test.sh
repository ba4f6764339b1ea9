#!/usr/bin/env bash
# Runs one suite, or with no argument every test. A test's folder decides where it runs.
set -u

node_test=(node --import tsx --test --test-reporter=spec)
build_web() { npm run -s build:web >/dev/null || exit; }

everything() {
  local log failed=()
  log=$(mktemp)
  build_web

  # A camera plays in real time, so its tests run one at a time, and the others yield the processor to them.
  "${node_test[@]}" --test-concurrency=1 tests/{acceptance/camera,camera}/*.test.ts >"$log" 2>&1 &
  nice jest --maxWorkers=50% || failed+=(Jest)
  nice "${node_test[@]}" --test-concurrency=2 tests/{acceptance,browser,cli,formats,server}/*.test.ts || failed+=(Node)
  wait $! || failed+=(camera)
  cat "$log" && rm "$log"

  echo "Failed: ${failed[*]:-none}. The tests took $SECONDS s."
  return ${#failed[@]}
}

case ${1:-} in
  '') everything ;;
  node) "${node_test[@]}" tests/{cli,formats,server}/*.test.ts ;;
  browser) build_web && "${node_test[@]}" --test-concurrency=1 tests/{browser,camera}/*.test.ts ;;
  acceptance) build_web && "${node_test[@]}" --test-concurrency=1 tests/acceptance/{.,camera}/*.test.ts ;;
  *) echo 'Usage: npm test [node | browser | acceptance]' >&2 && exit 2 ;;
esac
