import { describe, expect, it } from 'vitest';
import {
  countCharacters,
  isValidEmail,
  normalizeEmail,
  normalizeInviteCode,
  normalizeSignInCode,
} from './inputNormalization';

describe('normalizeEmail', () => {
  it.each(['Maryam@Example.com ', '\u200Fmaryam@example.com\u200E', 'maryam＠example.com\n'])(
    'normalizes %j',
    email => {
      expect(normalizeEmail(email)).toBe('maryam@example.com');
    },
  );
});

describe('isValidEmail', () => {
  it.each(['maryam@example.com', "m.o'neil+faseela@mail.example.co.uk"])('accepts %j', email => {
    expect(isValidEmail(email)).toBe(true);
  });

  it.each([
    '',
    'maryam',
    'maryam@example',
    'a b@example.com',
    'a@example.com,b@example.com',
    'a@example.com\nbcc: b@example.com',
  ])('rejects %j', email => {
    expect(isValidEmail(email)).toBe(false);
  });
});

describe('normalizeSignInCode', () => {
  it.each([
    '123456',
    ' 123-456\n',
    '١٢٣ ٤٥٦',
    '۱۲۳۴۵۶',
    '১২৩৪৫৬',
    '１２３４５６',
    '𝟙𝟚𝟛𝟜𝟝𝟞',
    'Code: 123 456',
  ])('normalizes %j', code => {
    expect(normalizeSignInCode(code)).toBe('123456');
  });
});

describe('normalizeInviteCode', () => {
  it.each(['k7m-2px', ' K7M 2PX ', 'K٧M–٢PX'])('normalizes %j', code => {
    expect(normalizeInviteCode(code)).toBe('K7M2PX');
  });
});

describe('countCharacters', () => {
  it.each([
    ['  salam \n', 5],
    ['🌙🌙', 2],
    ['   ', 0],
  ])('counts %j as %i', (text, expectedCount) => {
    expect(countCharacters(text)).toBe(expectedCount);
  });
});
