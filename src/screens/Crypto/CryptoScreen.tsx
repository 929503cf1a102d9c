export function CryptoScreen() {
  return null;
}
