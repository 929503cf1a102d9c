export function DirectionDetailScreen() {
  return null;
}
