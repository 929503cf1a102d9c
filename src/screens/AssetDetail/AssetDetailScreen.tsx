export function AssetDetailScreen() {
  return null;
}
