import type { ReactNode } from 'react';
import { GateArt } from '../../components/art/GateArt';
import { CompletionButton } from '../../components/CompletionButton';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useEnqueueAction, usePracticeState } from '../../hooks/api/usePracticeState';
import { useProgramme } from '../../hooks/api/useProgramme';
import { useToday } from '../../hooks/useRuntime';
import { commonCopy } from '../../i18n/common';
import { hadithCopy } from '../../i18n/hadith';
import type { ScreenProps } from '../../navigation/types';
import { findUnlockedItem } from '../../utils/weeklyItems';
import { HadithArchive } from './components/HadithArchive';
import { HadithCard } from './components/HadithCard';

export function HadithScreen({ navigation, route }: ScreenProps<'Hadith'>): ReactNode {
  const today = useToday();
  const programmeQuery = useProgramme();
  const enqueueAction = useEnqueueAction();
  const hadithPractices = usePracticeState(state => state.hadithPractices);
  const programme = programmeQuery.data;
  const hadith =
    programme &&
    findUnlockedItem(
      programme.content.hadith,
      route.params.weekNumber ?? programme.currentWeek.number,
      programme.currentWeek.number,
    );

  return (
    <Screen
      header={<Header title={commonCopy.toolNames.hadith} />}
      footer={
        hadith && (
          <CompletionButton
            label={hadithCopy.practised}
            confirmation={hadithCopy.practisedConfirmation}
            result={{ type: 'hadith', weekNumber: hadith.weekNumber }}
            practiceItemId={route.params.practiceItemId}
            isRecorded={hadithPractices.some(
              ({ weekNumber, date }) => weekNumber === hadith.weekNumber && date === today,
            )}
            onRecord={() =>
              enqueueAction({ type: 'hadith_practice', weekNumber: hadith.weekNumber })
            }
          />
        )
      }
      onRefresh={programmeQuery.refetch}
    >
      <QueryState query={programmeQuery} skeleton={<Skeleton blocks={[360, 130, 64]} />}>
        {({ content, currentWeek }) =>
          hadith ? (
            <>
              <HadithCard hadith={hadith} />
              {hadith.weekNumber === currentWeek.number && (
                <HadithArchive
                  pastHadith={content.hadith
                    .filter(entry => entry.weekNumber < currentWeek.number)
                    .reverse()}
                  hadithPractices={hadithPractices}
                  onOpen={weekNumber => navigation.navigate('Hadith', { weekNumber })}
                />
              )}
            </>
          ) : (
            <EmptyState
              art={<GateArt width={160} />}
              title={hadithCopy.lockedTitle}
              message={hadithCopy.lockedMessage}
            />
          )
        }
      </QueryState>
    </Screen>
  );
}
