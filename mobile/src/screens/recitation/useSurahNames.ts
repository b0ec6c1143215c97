import { useContent } from '../../hooks/api/useContent';
import { recitationCopy } from '../../i18n/recitation';

/** Returns a lookup that falls back to the surah's number while the content lacks its name. */
export function useSurahNames(): (surahId: number) => string {
  const surahs = useContent().data?.surahs;
  return surahId =>
    surahs?.find(surah => surah.id === surahId)?.name ?? recitationCopy.formatSurahNumber(surahId);
}
