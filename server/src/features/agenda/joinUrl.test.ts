import { describe, expect, it } from 'vitest';
import { extractJoinUrl } from './joinUrl';

describe('extractJoinUrl', () => {
  it.each([
    'https://zoom.us/j/1234567890?pwd=AbC',
    '  https://zoom.us/j/1234567890?pwd=AbC \n',
    'zoom.us/j/1234567890?pwd=AbC',
    'HTTPS://Zoom.us/j/1234567890?pwd=AbC',
    'https:// zoom.us/j/123 456 7890?pwd=AbC',
    '\u200Fhttps://zoom.us/j/1234567890?pwd=AbC\u200E',
    'Join me (https://zoom.us/j/1234567890?pwd=AbC).',
    'Join me at zoom.us/j/1234567890?pwd=AbC, at five',
    'Maryam is inviting you.\nJoin Zoom Meeting\nhttps://zoom.us/j/1234567890?pwd=AbC\nPasscode: 1',
    'Need help?<https://example.com/help> Join<https://zoom.us/j/1234567890?pwd=AbC>',
  ])('finds the URL in %j', text => {
    expect(extractJoinUrl(text)).toBe('https://zoom.us/j/1234567890?pwd=AbC');
  });

  it.each([
    '',
    'see you at five.Bring a pen',
    'http://zoom.us/j/1234567890',
    'zoommtg://zoom.us/join?confno=1',
    'javascript:alert(1)',
    'maryam@example.com',
    'https://zoom.us@example.com/j/1',
    'https://',
  ])('returns null for %j', text => {
    expect(extractJoinUrl(text)).toBeNull();
  });
});
