import type { Account } from '../../src/account/account';
import { downloadMissingSurahs, downloadSurah, readCachedSurah } from '../../src/store/surahCache';
import { createFakeServices, type FakeServices } from '../support/fakeServices';
import { createSurah } from '../support/libraryFixtures';
import { startSignedInRuntime } from '../support/signedInRuntime';

/** Surah 1 is cached in English, and the server now answers in French. */
async function createCacheFixture(): Promise<{ account: Account; services: FakeServices }> {
  const services = createFakeServices({ 'GET /surahs/1': () => ({ data: createSurah(1, 'fr') }) });
  const { account } = await startSignedInRuntime(services);
  await account.storage.cache.setItem('surah:1', JSON.stringify(createSurah(1)));
  return { account, services };
}

describe('downloadMissingSurahs', () => {
  it('sends no request for a surah that is cached in the language', async () => {
    const { account, services } = await createCacheFixture();

    await downloadMissingSurahs(account, [1], 'en', account.signal);

    expect(services.api.requests.map(request => request.route)).not.toContain('GET /surahs/1');
  });

  it('replaces a surah that is cached in another language', async () => {
    const { account } = await createCacheFixture();

    await downloadMissingSurahs(account, [1], 'fr', account.signal);

    expect(await readCachedSurah(account, 1)).toMatchObject({ language: 'fr' });
  });

  it('keeps the cached language when the download fails', async () => {
    const { account, services } = await createCacheFixture();
    delete services.api.handlers['GET /surahs/1'];

    await Promise.allSettled([downloadMissingSurahs(account, [1], 'fr', account.signal)]);

    expect(await readCachedSurah(account, 1)).toMatchObject({ language: 'en' });
  });

  it.each([
    ['truncated JSON', '{"id":1,"language":"fr"'],
    ['null', 'null'],
    ['missing ayahs', JSON.stringify({ ...createSurah(1, 'fr'), ayahs: [] })],
    ['an ayah without text', JSON.stringify({ ...createSurah(1, 'fr'), ayahs: [{}] })],
  ])('replaces an entry that holds %s', async (_description, entryText) => {
    const { account } = await createCacheFixture();
    await account.storage.cache.setItem('surah:1', entryText);

    await downloadMissingSurahs(account, [1], 'fr', account.signal);

    expect(await readCachedSurah(account, 1)).toMatchObject({
      ayahs: [{ translation: 'Translation in fr' }],
    });
  });
});

describe('downloadSurah', () => {
  it('returns the surah when the storage is full', async () => {
    const { account, services } = await createCacheFixture();
    services.storage.setItem = () => Promise.reject(new Error('SQLITE_FULL'));

    expect(await downloadSurah(account, 1, 'fr', account.signal)).toMatchObject({ language: 'fr' });
  });

  it('does not cache a response that arrives after the signal aborts', async () => {
    const { account } = await createCacheFixture();
    const abortController = new AbortController();

    const download = downloadSurah(account, 1, 'fr', abortController.signal);
    abortController.abort();
    await download;

    expect(await readCachedSurah(account, 1)).toMatchObject({ language: 'en' });
  });
});
