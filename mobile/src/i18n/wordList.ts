/** `joinWords(['a', 'b', 'c'])` is "a, b and c". */
export function joinWords(words: readonly (string | number)[]): string {
  return [words.slice(0, -1).join(', '), words.at(-1)].filter(Boolean).join(' and ');
}
