import type { ReactNode } from 'react';
import { CompletionButton } from '../../components/CompletionButton';
import { Header } from '../../components/Header';
import { NotFoundState } from '../../components/NotFoundState';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useEnqueueAction, usePracticeState } from '../../hooks/api/usePracticeState';
import { useProgramme } from '../../hooks/api/useProgramme';
import { seerahCopy } from '../../i18n/seerah';
import type { ScreenProps } from '../../navigation/types';
import { findUnlockedItem } from '../../utils/weeklyItems';
import { MakkahArt } from './art/MakkahArt';
import { ChapterText } from './components/ChapterText';

export function SeerahChapterScreen({ route }: ScreenProps<'SeerahChapter'>): ReactNode {
  const { weekNumber, practiceItemId } = route.params;
  const programmeQuery = useProgramme();
  const enqueueAction = useEnqueueAction();
  const isRead = usePracticeState(state =>
    state.seerahReads.some(entry => entry.weekNumber === weekNumber),
  );
  const programme = programmeQuery.data;
  const chapter =
    programme &&
    findUnlockedItem(programme.content.seerahChapters, weekNumber, programme.currentWeek.number);

  return (
    <Screen
      header={<Header title={seerahCopy.formatChapter(weekNumber)} />}
      footer={
        chapter && (
          <CompletionButton
            label={seerahCopy.markRead}
            confirmation={seerahCopy.readConfirmation}
            result={{ type: 'seerah', weekNumber }}
            practiceItemId={practiceItemId}
            isRecorded={isRead}
            onRecord={() => enqueueAction({ type: 'seerah_read', weekNumber })}
          />
        )
      }
    >
      <QueryState query={programmeQuery} skeleton={<Skeleton blocks={[130, 56, 180, 180]} />}>
        {() =>
          chapter ? (
            <ChapterText chapter={chapter} />
          ) : (
            <NotFoundState
              art={<MakkahArt width={200} />}
              title={seerahCopy.lockedTitle}
              message={seerahCopy.formatLockedMessage(weekNumber)}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
