import { SURAH_COUNT, TRANSLATION_LANGUAGES } from '@faseela/domain';
import { describe, expect, it } from 'vitest';
import { createApiClient, type ApiClient } from '../../../testing/apiClient';
import { createTestContext } from '../../../testing/testContext';
import type { Surah } from './schemas';
import { readSurah } from './service';

async function createSignedInClient(): Promise<ApiClient> {
  return (await createTestContext()).createUser().client;
}

async function readAllAyahs(): Promise<Surah['ayahs']> {
  const surahs = await Promise.all(
    Array.from({ length: SURAH_COUNT }, (_, index) => readSurah(index + 1, 'en')),
  );
  return surahs.flatMap(surah => surah.ayahs);
}

describe('GET /surahs/{surahId}', () => {
  it('returns the English translation by default', async () => {
    const client = await createSignedInClient();

    const { body } = await client.get<Surah>('/surahs/112');

    expect(body.ayahs[1]).toMatchObject({ number: 2, translation: 'Allah, the Eternal Refuge' });
  });

  it('returns a different translation for each language', async () => {
    const client = await createSignedInClient();

    const responses = await Promise.all(
      TRANSLATION_LANGUAGES.map(language => client.get<Surah>(`/surahs/1?language=${language}`)),
    );

    expect(new Set(responses.map(({ body }) => body.ayahs[0]?.translation)).size).toBe(10);
  });

  it.each([
    ['/surahs/0', 'surahId'],
    ['/surahs/115', 'surahId'],
    ['/surahs/1.5', 'surahId'],
    ['/surahs/index', 'surahId'],
    ['/surahs/1?language=de', 'language'],
  ])('rejects %s and names %s', async (path, fieldName) => {
    const client = await createSignedInClient();

    const { body } = await client.get(path);

    expect(body.code).toBe('validation_failed');
    expect(body.message).toContain(fieldName);
  });

  it('returns 401 without a token', async () => {
    const client = createApiClient((await createTestContext()).baseUrl);

    expect((await client.get('/surahs/1')).status).toBe(401);
  });
});

describe('readSurah', () => {
  it.each([1, 9])('returns no basmala heading for surah %i', async surahId => {
    expect((await readSurah(surahId, 'en')).basmala).toBeNull();
  });

  it('returns the basmala heading for any other surah', async () => {
    const { basmala } = await readSurah(113, 'en');

    expect(basmala?.replace(/[^\p{Lo} ]/gu, '')).toBe('بسم ٱلله ٱلرحمن ٱلرحيم');
  });

  it('restores the small waw of 17:7', async () => {
    const { ayahs } = await readSurah(17, 'en');

    expect(ayahs[6]?.arabic).toContain('\u0633\u064F\u0640\u06E5\u0653\u0640\u0654');
  });

  it('returns 6,236 ayahs across all surahs', async () => {
    expect(await readAllAyahs()).toHaveLength(6236);
  });

  it('leaves no font-specific code point in any ayah', async () => {
    const ayahs = await readAllAyahs();

    expect(ayahs.filter(ayah => /\u0652|\u0656|\u0657|\u065E/.test(ayah.arabic))).toEqual([]);
  });
});
