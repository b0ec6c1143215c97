/** Letters that Unicode decomposition does not reduce to the letter that people type for them. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ı: 'i',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  þ: 'th',
  ٱ: 'ا',
  ى: 'ي',
  ی: 'ي',
  ة: 'ه',
  ہ: 'ه',
  ک: 'ك',
  ء: '',
};

/**
 * Keeps only base letters and digits, in lower case. Diacritics, hamza, transliteration marks,
 * punctuation and spaces are removed, so "Al-Falaq", "al falaq" and "alfalaq" are equal.
 */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(
      /[^a-z0-9]/gu,
      character =>
        LETTER_REPLACEMENTS[character] ??
        (/[\p{Ll}\p{Lo}\p{Nd}]/u.test(character) ? character : ''),
    );
}

/** An empty `query` matches every item. */
export function filterBySearch<Item>(
  items: readonly Item[],
  query: string,
  getSearchFields: (item: Item) => string[],
): Item[] {
  const words = query.split(/\s+/).map(normalizeSearchText);
  return items.filter(item => {
    const text = getSearchFields(item).map(normalizeSearchText).join(' ');
    return words.every(word => text.includes(word));
  });
}
