export function InvestmentsScreen() {
  return null;
}
