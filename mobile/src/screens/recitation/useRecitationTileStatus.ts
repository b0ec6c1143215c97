import { useRecordings } from '../../hooks/api/useRecordings';
import { recitationCopy } from '../../i18n/recitation';

export function useRecitationTileStatus(): string {
  const recordingCount = useRecordings().recordings.length;
  return recordingCount > 0
    ? recitationCopy.formatSavedCount(recordingCount)
    : recitationCopy.emptyTileStatus;
}
