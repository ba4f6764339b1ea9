export function AccountCard() {
  return null;
}
