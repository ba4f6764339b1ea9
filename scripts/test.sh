#!/usr/bin/env bash
# Runs one suite, or with no argument every test. A test's folder decides where it runs.
set -u

node_test=(node --import tsx --test --test-reporter=spec)
build_web() { npm run -s build:web >/dev/null; }

everything() {
  local rules screens camera camera_log failed=()
  # Apart, so that what a whole app leaves running in a worker cannot slow the rules' tests.
  nice jest --selectProjects plain --runInBand &
  rules=$!
  nice jest --selectProjects react-native --maxWorkers=2 &
  screens=$!
  build_web || { kill $rules $screens; return 1; }

  # A camera plays in real time, so its tests run one at a time, and the others yield the processor to them.
  camera_log=$(mktemp)
  "${node_test[@]}" --test-concurrency=1 tests/{acceptance/camera,camera}/*.test.ts >"$camera_log" 2>&1 &
  camera=$!

  wait $rules || failed+=(rules)
  wait $screens || failed+=(screens)
  nice "${node_test[@]}" --test-concurrency=3 tests/{acceptance,browser,cli,formats,server}/*.test.ts || failed+=(Node)
  wait $camera || failed+=(camera)
  cat "$camera_log" && rm "$camera_log"

  echo "Failed: ${failed[*]:-none}. The tests took $SECONDS s."
  return ${#failed[@]}
}

case ${1:-} in
  '') everything ;;
  unit) jest ;;
  node) "${node_test[@]}" --test-concurrency=3 tests/{cli,formats,server}/*.test.ts ;;
  browser) build_web && "${node_test[@]}" --test-concurrency=1 tests/{browser,camera}/*.test.ts ;;
  acceptance) build_web && "${node_test[@]}" --test-concurrency=1 tests/acceptance/{,camera/}*.test.ts ;;
  *) echo 'Usage: npm test [unit | node | browser | acceptance]' >&2 && exit 2 ;;
esac
