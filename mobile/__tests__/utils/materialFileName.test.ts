import { createLocalFileName } from '../../src/utils/materialFileName';

it.each([
  ['keeps Arabic letters and quotes', 'ورقة "1".pdf', 'ورقة "1".pdf'],
  ['replaces reserved characters', '100% [final].pdf', '100_ _final_.pdf'],
  ['shortens the base name', `${'و'.repeat(200)}.pdf`, `${'و'.repeat(60)}.pdf`],
])('createLocalFileName %s', (_description, fileName, expectedName) => {
  expect(createLocalFileName(fileName)).toBe(expectedName);
});
