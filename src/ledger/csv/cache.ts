/** Computes the value of each distinct key once, since a column repeats few values. */
export function cacheByKey<Value>(computeValue: (key: string) => Value) {
  const valuesByKey = new Map<string, Value>();
  return function getValue(key: string): Value {
    if (!valuesByKey.has(key)) {
      valuesByKey.set(key, computeValue(key));
    }
    return valuesByKey.get(key) as Value;
  };
}
