import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { PrivacyNote } from '../../components/PrivacyNote';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useProgramme } from '../../hooks/api/useProgramme';
import { useRecordings } from '../../hooks/api/useRecordings';
import { commonCopy } from '../../i18n/common';
import { recitationCopy } from '../../i18n/recitation';
import { listScheduledSurahs, type ScheduledSurah } from '../../utils/surahSchedule';
import { IllustratedMessage } from './components/IllustratedMessage';
import { SurahSection } from './components/SurahSection';

export function RecitationSurahsScreen(): ReactNode {
  const programmeQuery = useProgramme();
  const { recordings, serverQuery } = useRecordings();

  return (
    <Screen
      header={<Header title={commonCopy.toolNames.recite} />}
      onRefresh={() => Promise.all([programmeQuery.refetch(), serverQuery.refetch()])}
    >
      <QueryState query={programmeQuery} skeleton={<Skeleton blocks={[124, 72, 72, 72]} />}>
        {({ content, currentWeek }) => {
          const surahs = listScheduledSurahs(content, currentWeek.number).reverse();
          const isCurrent = ({ id, weekNumber }: ScheduledSurah): boolean =>
            weekNumber === currentWeek.number || currentWeek.surahIds.includes(id);
          return (
            <>
              <IllustratedMessage
                tone="purple"
                title={recitationCopy.introTitle}
                message={recitationCopy.introMessage}
              />
              <PrivacyNote message={recitationCopy.privacyNote} />
              <SurahSection
                title={recitationCopy.thisWeek}
                surahs={surahs.filter(isCurrent)}
                recordings={recordings}
              />
              <SurahSection
                title={recitationCopy.earlierWeeks}
                surahs={surahs.filter(surah => !isCurrent(surah))}
                recordings={recordings}
              />
            </>
          );
        }}
      </QueryState>
    </Screen>
  );
}
