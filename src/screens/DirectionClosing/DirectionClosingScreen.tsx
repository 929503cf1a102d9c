export function DirectionClosingScreen() {
  return null;
}
