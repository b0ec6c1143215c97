import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useProgramme } from '../../hooks/api/useProgramme';
import { commonCopy } from '../../i18n/common';
import type { ScreenProps } from '../../navigation/types';
import { MushafSkeleton } from './components/MushafSkeleton';
import { SurahReader } from './components/SurahReader';

export function QuranScreen({ navigation, route }: ScreenProps<'Quran'>): ReactNode {
  const programmeQuery = useProgramme();
  const programme = programmeQuery.data;
  const surahId = route.params.surahId ?? programme?.currentWeek.surahIds[0];

  if (programme && surahId) {
    return (
      <SurahReader
        key={surahId}
        surahId={surahId}
        programme={programme}
        practiceItemId={route.params.practiceItemId}
        onSurahChange={nextSurahId => navigation.setParams({ surahId: nextSurahId })}
      />
    );
  }
  return (
    <Screen background="pathBackground" header={<Header title={commonCopy.toolNames.quran} />}>
      <QueryState query={programmeQuery} skeleton={<MushafSkeleton />}>
        {() => null}
      </QueryState>
    </Screen>
  );
}
