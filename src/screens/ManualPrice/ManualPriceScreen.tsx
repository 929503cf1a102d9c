export function ManualPriceScreen() {
  return null;
}
