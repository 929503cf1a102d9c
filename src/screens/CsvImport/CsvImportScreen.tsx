export function CsvImportScreen() {
  return null;
}
