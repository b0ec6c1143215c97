import type { Ayah, Surah } from '../api/generated';

// Widths and gaps are in em, so that one measurement serves every font size.
const MIN_WORD_GAP = 0.22;
const CENTRED_WORD_GAP = 0.35;
/** A line that needs a wider gap to reach both margins is centred instead. */
const MAX_WORD_GAP = 2;

/** Above this size the longest words do not fit a 320-point screen. */
const MAX_FONT_SIZE = 48;

/** Tokens are measured in batches. A small first batch makes every surah open equally fast. */
const FIRST_BATCH_SIZE = 20;
const MIN_BATCH_SIZE = 60;
const MAX_BATCH_SIZE = 500;

const END_OF_AYAH_SIGN = '\u06DD';
const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

export interface MushafToken {
  ayah: Ayah;
  text: string;
  /** True for the number that follows an ayah, false for a word. */
  isMarker: boolean;
  /** True if the line ends after this token and is centred. */
  endsParagraph: boolean;
}

export interface MeasuredToken extends MushafToken {
  width: number;
}

/** The part of an ayah that is on one line. */
export interface AyahSegment {
  ayah: Ayah;
  tokens: MushafToken[];
  isAyahStart: boolean;
}

export interface MushafLineLayout {
  segments: AyahSegment[];
  wordGap: number;
}

/** A `fontScale` of 2 moves `fontSize` halfway to MAX_FONT_SIZE, so distinct sizes stay distinct. */
export function scaleQuranFontSize(fontSize: number, fontScale: number): number {
  return fontSize + ((MAX_FONT_SIZE - fontSize) * (Math.min(fontScale, 2) - 1)) / 2;
}

/** The font encloses the digits in the sign only if both are in one text run. */
function formatAyahMarker(ayahNumber: number): string {
  const digits = String(ayahNumber).replace(/\d/g, digit =>
    ARABIC_INDIC_DIGITS.charAt(Number(digit)),
  );
  return END_OF_AYAH_SIGN + digits;
}

export function listMushafTokens({ id, ayahs }: Pick<Surah, 'id' | 'ayahs'>): MushafToken[] {
  return ayahs.flatMap(ayah => {
    const isBasmala = id === 1 && ayah.number === 1;
    const endsParagraph = isBasmala || ayah.number === ayahs.length;
    return [
      ...ayah.arabic
        .split(' ')
        .map(text => ({ ayah, text, isMarker: false, endsParagraph: false })),
      { ayah, text: formatAyahMarker(ayah.number), isMarker: true, endsParagraph },
    ];
  });
}

/** The last line of an ayah also holds the start of the following ayah, which is counted too. */
export function countRequiredTokens(
  tokens: readonly MushafToken[],
  ayahNumber?: number | null,
): number {
  return ayahNumber ? tokens.filter(token => token.ayah.number <= ayahNumber + 1).length : 0;
}

/** The index after the next batch of tokens. The batch is larger when `requiredCount` is far off. */
export function calculateBatchEnd(measuredCount: number, requiredCount: number): number {
  const batchSize = Math.min(
    Math.max(requiredCount - measuredCount, MIN_BATCH_SIZE),
    MAX_BATCH_SIZE,
  );
  return measuredCount === 0 ? FIRST_BATCH_SIZE : measuredCount + batchSize;
}

function sumWidths(tokens: readonly MeasuredToken[]): number {
  return tokens.reduce((sum, token) => sum + token.width, 0);
}

/** Omits the tokens after the last line break, whose line depends on tokens that are not measured. */
function breakLines(tokens: readonly MeasuredToken[], lineWidth: number): MeasuredToken[][] {
  const lines: MeasuredToken[][] = [];
  let line: MeasuredToken[] = [];
  for (const [index, token] of tokens.entries()) {
    // A marker never starts a line, so the last word of an ayah must fit together with it.
    const nextToken = tokens[index + 1];
    const extendedLine = nextToken?.isMarker ? [...line, token, nextToken] : [...line, token];
    const requiredWidth = sumWidths(extendedLine) + MIN_WORD_GAP * (extendedLine.length - 1);
    if (line.length > 0 && !token.isMarker && requiredWidth > lineWidth) {
      lines.push(line);
      line = [];
    }
    line.push(token);
    if (token.endsParagraph) {
      lines.push(line);
      line = [];
    }
  }
  return lines;
}

function calculateWordGap(line: readonly MeasuredToken[], lineWidth: number): number {
  const justifiedGap = (lineWidth - sumWidths(line)) / Math.max(line.length - 1, 1);
  const maxGap = line.at(-1)?.endsParagraph ? CENTRED_WORD_GAP : MAX_WORD_GAP;
  return Math.max(Math.min(justifiedGap, maxGap), 0);
}

function groupByAyah(line: readonly MushafToken[], previousAyah: Ayah | undefined): AyahSegment[] {
  return [...new Set(line.map(token => token.ayah))].map(ayah => ({
    ayah,
    tokens: line.filter(token => token.ayah === ayah),
    isAyahStart: ayah !== previousAyah,
  }));
}

/** `tokens` may be the start of a surah; measuring more of it only appends lines. */
export function layOutMushafLines(
  tokens: readonly MeasuredToken[],
  lineWidth: number,
): MushafLineLayout[] {
  const lines = breakLines(tokens, lineWidth);
  return lines.map((line, index) => ({
    segments: groupByAyah(line, lines[index - 1]?.at(-1)?.ayah),
    wordGap: calculateWordGap(line, lineWidth),
  }));
}

export function listAyahLineIndexes(
  lines: readonly MushafLineLayout[],
  ayahNumber: number,
): number[] {
  return lines.flatMap((line, index) =>
    line.segments.some(segment => segment.ayah.number === ayahNumber) ? [index] : [],
  );
}
