export function PromotionHost() {
  return null;
}
