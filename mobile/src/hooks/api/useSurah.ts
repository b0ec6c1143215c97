import { useQuery } from '@tanstack/react-query';
import type { Surah } from '../../api/generated';
import { downloadSurah, readCachedSurah } from '../../store/surahCache';
import { useAccount, useUser } from '../useAccount';
import type { QueryResult } from './queryResult';

/** `data.language` differs from the user's translationLanguage until that translation downloads. */
export function useSurah(surahId: number): QueryResult<Surah> {
  const account = useAccount();
  const language = useUser().translationLanguage;
  return useQuery<Surah>({
    queryKey: ['surah', surahId, language],
    queryFn: async ({ queryKey, signal }) => {
      const cachedSurah = await readCachedSurah(account, surahId);
      if (cachedSurah?.language === language) {
        return cachedSurah;
      }
      if (cachedSurah) {
        account.queryClient.setQueryData(queryKey, cachedSurah);
      }
      return downloadSurah(account, surahId, language, signal);
    },
    staleTime: query => (query.state.data?.language === language ? Infinity : 0),
    meta: { isMemoryOnly: true },
  });
}
