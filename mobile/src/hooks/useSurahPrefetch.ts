import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { downloadMissingSurahs } from '../store/surahCache';
import { listScheduledSurahs } from '../utils/surahSchedule';
import { useContent } from './api/useContent';
import { useAccount, useUser } from './useAccount';

/** Caches the surahs of every published week. After a failure the next `refresh` event resumes it. */
export function useSurahPrefetch(): void {
  const account = useAccount();
  const language = useUser().translationLanguage;
  const content = useContent().data;
  const surahIds = useMemo(
    () => (content ? listScheduledSurahs(content).map(surah => surah.id) : []),
    [content],
  );

  useQuery({
    queryKey: ['surahPrefetch', language, surahIds],
    queryFn: async ({ signal }) => {
      await downloadMissingSurahs(account, surahIds, language, signal);
      return null;
    },
    staleTime: Infinity,
    // A return to an earlier language must run again, because its entries have been replaced.
    gcTime: 0,
    notifyOnChangeProps: [],
    meta: { isMemoryOnly: true },
  });
}
