import { formatAudioTime, mergeRecordings, normalizeAudioLevel } from '../../src/utils/recordings';

const METADATA = { id: 'a', surahId: 1, durationSec: 30, createdAt: '2027-01-07T10:00:00.000Z' };
const SERVER_RECORDING = { ...METADATA, isShared: true };

describe('mergeRecordings', () => {
  it('lists a recording once when the response to its upload was lost', () => {
    const recordings = mergeRecordings([SERVER_RECORDING], {
      localRecordings: [{ ...METADATA, uploadState: 'local' }],
      pendingDeletionIds: [],
    });

    expect(recordings).toMatchObject([{ id: 'a', uploadState: 'uploaded', isShared: true }]);
  });

  it('omits a recording whose deletion is pending', () => {
    expect(
      mergeRecordings([SERVER_RECORDING], { localRecordings: [], pendingDeletionIds: ['a'] }),
    ).toEqual([]);
  });

  it('sorts by createdAt, newest first', () => {
    const recordings = mergeRecordings([SERVER_RECORDING], {
      localRecordings: [
        { ...METADATA, id: 'b', createdAt: '2027-01-06T10:00:00.000Z', uploadState: 'local' },
      ],
      pendingDeletionIds: [],
    });

    expect(recordings.map(({ id }) => id)).toEqual(['a', 'b']);
  });
});

describe('formatAudioTime', () => {
  it.each([
    [0, '0:00'],
    [59.9, '0:59'],
    [600, '10:00'],
  ])('formats %d seconds as %s', (timeSec, expected) => {
    expect(formatAudioTime(timeSec)).toBe(expected);
  });
});

describe('normalizeAudioLevel', () => {
  it.each([
    [-Infinity, 0],
    [-160, 0],
    [-25, 0.5],
    [3, 1],
  ])('maps %d dBFS to %d', (levelDb, expected) => {
    expect(normalizeAudioLevel(levelDb)).toBe(expected);
  });
});
