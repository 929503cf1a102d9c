const MODULUS = 2_147_483_647;

/** A seeded Park–Miller generator, so generated data is the same on every run. */
export function createRandom(seed: number) {
  let state = seed;

  /** Both ends are inclusive. */
  function pickInteger(minimum: number, maximum: number): number {
    state = (state * 48_271) % MODULUS;
    return minimum + Math.floor((state / MODULUS) * (maximum - minimum + 1));
  }

  function pickItem<T>(items: readonly T[]): T {
    return items[pickInteger(0, items.length - 1)] as T;
  }

  /** Has the length and the random index order of the app's own ids. */
  function createUuid(): string {
    const createHex = (length: number) =>
      Array.from({length}, () => pickInteger(0, 15).toString(16)).join('');
    return [8, 4, 4, 4, 12].map(createHex).join('-');
  }

  return {pickInteger, pickItem, createUuid};
}
