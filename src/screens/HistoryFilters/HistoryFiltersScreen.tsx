export function HistoryFiltersScreen() {
  return null;
}
