export function RankSummary() {
  return null;
}
