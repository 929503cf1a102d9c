export function AssetFormScreen() {
  return null;
}
