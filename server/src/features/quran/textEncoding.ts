const DUAL_JOINING_LETTER = '[\\u0626\\u0628\\u062A-\\u062E\\u0633-\\u063A\\u0641-\\u0647\\u064A]';
const HAMZA_ON_TATWEEL = '\u0640\u0654';

/** A superscript alef after a dual-joining letter with fatha, and before another letter. */
const MEDIAL_SUPERSCRIPT_ALEF = new RegExp(
  `(?<=(?:${DUAL_JOINING_LETTER}|${HAMZA_ON_TATWEEL})\\u0651?\\u064E)\\u0670(?=\\p{Mn}*\\p{Lo})`,
  'gu',
);

const REPLACEMENTS: [pattern: string | RegExp, replacement: string][] = [
  // Open fathatan, dammatan and kasratan.
  ['\u0657', '\u08F0'],
  ['\u065E', '\u08F1'],
  ['\u0656', '\u08F2'],
  // The mark of a silent letter. The source writes sukun as U+06E1.
  ['\u0652', '\u06DF'],
  // The line above a word of prostration, which Amiri Quran would draw as a madda.
  ['\u06E4', ''],
  // A hamza with fatha between lam and alef, as in 93:4.
  ['\u0623\u0653', '\u0640\u0654\u064E\u0627'],
  // The source omits the small waw that Tanzil's Uthmani text has in one word of 17:7.
  [/(?<=\u064A\u064E\u0633\u064F)(?=\u0640\u0654\u064F)/g, '\u0640\u06E5\u0653'],
  // A tatweel carries the alef, which would otherwise collide with the fatha, as in 97:5.
  [MEDIAL_SUPERSCRIPT_ALEF, '\u0640\u0670'],
];

/**
 * Converts quran-json's font-specific code points to the standard ones that Amiri Quran draws.
 * It corrupts any other Arabic, in which U+0652 is an ordinary sukun.
 */
export function convertQuranEncoding(sourceText: string): string {
  return REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replaceAll(pattern, replacement),
    sourceText,
  );
}
