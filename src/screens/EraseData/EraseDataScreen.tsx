export function EraseDataScreen() {
  return null;
}
