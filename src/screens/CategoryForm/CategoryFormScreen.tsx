export function CategoryFormScreen() {
  return null;
}
