export function BackupImportScreen() {
  return null;
}
