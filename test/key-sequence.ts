const NAMED_KEYS = ['Next', 'Backspace', 'Save'];

/** Splits "8 Next 500" into one entry for each tap: 8, Next, 5, 0, 0. */
export function splitKeys(keySequence: string) {
  return keySequence
    .split(' ')
    .flatMap((token) => (NAMED_KEYS.includes(token) ? token : [...token]));
}
