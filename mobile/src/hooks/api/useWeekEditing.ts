import { useQuery } from '@tanstack/react-query';
import {
  createPractice,
  deletePractice,
  getEditableWeek,
  listWeekSummaries,
  publishWeek,
  saveSeerahChapter,
  saveWeekHadith,
  saveWeekOverview,
  unpublishWeek,
  updatePractice,
  type Content,
  type EditableWeek,
  type HadithInput,
  type PracticeInput,
  type SeerahChapterInput,
  type WeekOverviewInput,
  type WeekSummary,
} from '../../api/generated';
import { useAccount } from '../useAccount';
import type { QueryResult } from './queryResult';
import { useContent } from './useContent';
import { useSubmission, type Submission } from './useSubmission';

export interface WeekEditorData {
  week: EditableWeek;
  /** The surahs, duas and adhkar that the week can refer to. */
  content: Content;
}

const WEEK_SUMMARIES_QUERY_KEY = ['weekSummaries'];

const getWeekQueryKey = (weekNumber: number): unknown[] => ['editableWeek', weekNumber];

export function useWeekSummaries(): QueryResult<WeekSummary[]> {
  const { client } = useAccount();
  return useQuery({
    queryKey: WEEK_SUMMARIES_QUERY_KEY,
    queryFn: async () => (await listWeekSummaries({ client })).data,
  });
}

export function useWeekEditorData(weekNumber: number): QueryResult<WeekEditorData> {
  const { client } = useAccount();
  const contentQuery = useContent();
  const weekQuery = useQuery({
    queryKey: getWeekQueryKey(weekNumber),
    queryFn: async () => (await getEditableWeek({ client, path: { weekNumber } })).data,
    meta: { isMemoryOnly: true },
  });
  const week = weekQuery.data;
  const content = contentQuery.data;
  return {
    data: week && content && { week, content },
    error: weekQuery.error ?? contentQuery.error,
    refetch: () => Promise.allSettled([weekQuery.refetch(), contentQuery.refetch()]),
  };
}

function useWeekSubmission<Input>(
  weekNumber: number,
  sendRequest: (input: Input) => Promise<{ data: EditableWeek }>,
): Submission<Input> {
  const { queryClient } = useAccount();
  const queryKey = getWeekQueryKey(weekNumber);
  return useSubmission(async (input: Input) => {
    const { data: week } = await sendRequest(input);
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, week);
    void queryClient.invalidateQueries({ queryKey: WEEK_SUMMARIES_QUERY_KEY });
  });
}

export function useSaveWeekOverview(weekNumber: number): Submission<WeekOverviewInput> {
  const { client } = useAccount();
  return useWeekSubmission(weekNumber, body =>
    saveWeekOverview({ client, path: { weekNumber }, body }),
  );
}

export function useSaveWeekHadith(weekNumber: number): Submission<HadithInput> {
  const { client } = useAccount();
  return useWeekSubmission(weekNumber, body =>
    saveWeekHadith({ client, path: { weekNumber }, body }),
  );
}

export function useSaveSeerahChapter(weekNumber: number): Submission<SeerahChapterInput> {
  const { client } = useAccount();
  return useWeekSubmission(weekNumber, body =>
    saveSeerahChapter({ client, path: { weekNumber }, body }),
  );
}

/** Creates a practice when `practiceId` is omitted. */
export function useSavePractice(
  weekNumber: number,
  practiceId?: number,
): Submission<PracticeInput> {
  const { client } = useAccount();
  return useWeekSubmission(weekNumber, body =>
    practiceId === undefined
      ? createPractice({ client, path: { weekNumber }, body })
      : updatePractice({ client, path: { weekNumber, practiceId }, body }),
  );
}

export function useDeletePractice(weekNumber: number): Submission<number> {
  const { client } = useAccount();
  return useWeekSubmission(weekNumber, practiceId =>
    deletePractice({ client, path: { weekNumber, practiceId } }),
  );
}

export function useSetWeekPublished(weekNumber: number): Submission<boolean> {
  const { client } = useAccount();
  const options = { client, path: { weekNumber } };
  return useWeekSubmission(weekNumber, published =>
    published ? publishWeek(options) : unpublishWeek(options),
  );
}
