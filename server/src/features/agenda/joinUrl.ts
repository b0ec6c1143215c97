const URL_WITH_SCHEME = /\b[a-z]+:\/\/[^\s<>"“”]+/gi;
const URL_WITHOUT_SCHEME = /(?<=^|[\s<("“])(?:[a-z0-9-]+\.)+[a-z]{2,}\/[^\s<>"“”]+/gi;
const TRAILING_PUNCTUATION = /[.,;:!?)\]'’*،]+$/;
/** A numeric meeting id at the end of a URL, in the groups in which invitations print it. */
const GROUPED_MEETING_ID = /\/\d{3,4}(?: \d{3,4}){2}\b/g;
/** An invitation can list help pages before the meeting's own URL. */
const MEETING_HOSTNAME = /(^|\.)(zoom\.us|meet\.google\.com|teams\.(microsoft|live)\.com)$/;

function isHttpsUrl(url: URL): boolean {
  return url.protocol === 'https:' && url.hostname.includes('.') && !url.username && !url.password;
}

/** Returns the https URL in pasted `text`, or null. A URL without a scheme is read as https. */
export function extractJoinUrl(text: string): string | null {
  const normalizedText = text
    .replace(/\p{Cf}/gu, '')
    .replace(/:\/\/ +/g, '://')
    .replace(GROUPED_MEETING_ID, meetingId => meetingId.replaceAll(' ', ''));
  const urls = [
    ...(normalizedText.match(URL_WITH_SCHEME) ?? []),
    ...(normalizedText.match(URL_WITHOUT_SCHEME) ?? []).map(match => `https://${match}`),
  ]
    .map(candidate => candidate.replace(TRAILING_PUNCTUATION, ''))
    .filter(candidate => URL.canParse(candidate))
    .map(candidate => new URL(candidate))
    .filter(isHttpsUrl);
  return (urls.find(url => MEETING_HOSTNAME.test(url.hostname)) ?? urls[0])?.href ?? null;
}
