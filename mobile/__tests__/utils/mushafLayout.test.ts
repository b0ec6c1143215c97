import {
  calculateBatchEnd,
  layOutMushafLines,
  listAyahLineIndexes,
  listMushafTokens,
  scaleQuranFontSize,
  type MeasuredToken,
  type MushafLineLayout,
} from '../../src/utils/mushafLayout';

/** Every token is 1 em wide. */
function createTokens(ayahTexts: string[], surahId = 112): MeasuredToken[] {
  const ayahs = ayahTexts.map((arabic, index) => ({ number: index + 1, arabic, translation: '' }));
  return listMushafTokens({ id: surahId, ayahs }).map(token => ({ ...token, width: 1 }));
}

function formatLine({ segments }: MushafLineLayout): string {
  return segments
    .flatMap(segment => segment.tokens)
    .map(token => (token.isMarker ? token.ayah.number : token.text))
    .join(' ');
}

describe('listMushafTokens', () => {
  it('writes a marker as the end-of-ayah sign and Arabic-Indic digits', () => {
    expect(createTokens(Array<string>(105).fill('a')).at(-1)?.text).toBe(
      '\u06DD\u0661\u0660\u0665',
    );
  });
});

describe('layOutMushafLines', () => {
  it('continues the next ayah on the same line', () => {
    const lines = layOutMushafLines(createTokens(['a', 'b c']), 4);

    expect(lines.map(formatLine)).toEqual(['a 1 b', 'c 2']);
  });

  it('moves the last word of an ayah to the line of its marker', () => {
    const lines = layOutMushafLines(createTokens(['a b c']), 4);

    expect(lines.map(formatLine)).toEqual(['a b', 'c 1']);
  });

  it('gives the basmala of surah 1 its own line', () => {
    const lines = layOutMushafLines(createTokens(['a', 'b'], 1), 20);

    expect(lines.map(formatLine)).toEqual(['a 1', 'b 2']);
  });

  it('justifies every line except the last', () => {
    const lines = layOutMushafLines(createTokens(['a b c d']), 4);

    expect(lines.map(line => line.wordGap)).toEqual([0.5, 0.35]);
  });

  it('omits a line that unmeasured tokens could extend', () => {
    const lines = layOutMushafLines(createTokens(['a b c d e f g']).slice(0, 5), 4);

    expect(lines.map(formatLine)).toEqual(['a b c']);
  });

  it('sets isAyahStart on only the first segment of an ayah', () => {
    const lines = layOutMushafLines(createTokens(['a b c d']), 4);

    expect(lines.map(line => line.segments[0]?.isAyahStart)).toEqual([true, false]);
  });
});

describe('listAyahLineIndexes', () => {
  it('returns each line that holds a part of the ayah', () => {
    const lines = layOutMushafLines(createTokens(['a b c d', 'e f']), 4);

    expect(listAyahLineIndexes(lines, 2)).toEqual([1, 2]);
  });
});

describe('scaleQuranFontSize', () => {
  it.each([
    [22, 1, 22],
    [22, 2, 35],
    [42, 2, 45],
    [42, 3.5, 45],
  ])('scales %i points at the font scale %f to %i', (fontSize, fontScale, expectedFontSize) => {
    expect(scaleQuranFontSize(fontSize, fontScale)).toBe(expectedFontSize);
  });
});

describe('calculateBatchEnd', () => {
  it.each([
    [0, 0, 20],
    [20, 0, 80],
    [20, 300, 300],
    [20, 6000, 520],
  ])(
    'with %i tokens measured and %i required returns %i',
    (measuredCount, requiredCount, expectedEnd) => {
      expect(calculateBatchEnd(measuredCount, requiredCount)).toBe(expectedEnd);
    },
  );
});
