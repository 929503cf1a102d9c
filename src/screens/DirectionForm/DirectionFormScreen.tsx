export function DirectionFormScreen() {
  return null;
}
