import { openQueryClient } from '../../src/account/queryClient';
import { createFakeStorage } from '../support/fakeStorage';

describe('openQueryClient', () => {
  it.each([
    [0, 'equal', { currentWeek: 1 }],
    [1, 'changed', { currentWeek: 2 }],
  ])('writes the cache %i times for %s data', async (expectedCount, _description, data) => {
    const cache = createFakeStorage();
    const queryClient = await openQueryClient(cache, new AbortController().signal);
    queryClient.setQueryData(['path'], { currentWeek: 1 });
    await jest.advanceTimersByTimeAsync(5000);
    const setItem = jest.spyOn(cache, 'setItem');

    queryClient.setQueryData(['path'], data);
    await jest.advanceTimersByTimeAsync(5000);

    expect(setItem).toHaveBeenCalledTimes(expectedCount);
  });
});
