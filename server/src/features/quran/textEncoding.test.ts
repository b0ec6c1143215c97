import { describe, expect, it } from 'vitest';
import { convertQuranEncoding } from './textEncoding';

describe('convertQuranEncoding', () => {
  it.each([
    ['open fathatan', '\u062F\u0657', '\u062F\u08F0'],
    ['open dammatan', '\u0631\u065E', '\u0631\u08F1'],
    ['open kasratan', '\u0631\u0656', '\u0631\u08F2'],
    ['a silent letter', '\u0627\u0652', '\u0627\u06DF'],
    ['a prostration overline', '\u062F\u06E1\u06E4', '\u062F\u06E1'],
    ['a hamza inside lam-alef', '\u0644\u06E1\u0623\u0653', '\u0644\u06E1\u0640\u0654\u064E\u0627'],
    ['a medial superscript alef', '\u0644\u064E\u0670\u0645', '\u0644\u064E\u0640\u0670\u0645'],
  ])('converts %s', (_description, sourceText, expectedText) => {
    expect(convertQuranEncoding(sourceText)).toBe(expectedText);
  });

  it.each([
    ['after a right-joining letter', '\u0630\u064E\u0670\u0644'],
    ['on an alef maksura', '\u062D\u064E\u0649\u0670\u0647'],
    ['that already has a tatweel', '\u0644\u064E\u0640\u0670\u0645'],
  ])('does not change a superscript alef %s', (_description, sourceText) => {
    expect(convertQuranEncoding(sourceText)).toBe(sourceText);
  });
});
