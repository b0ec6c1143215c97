import { useState, type ReactNode } from 'react';
import { GateArt } from '../../components/art/GateArt';
import { Header } from '../../components/Header';
import { NotFoundState } from '../../components/NotFoundState';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useProgramme } from '../../hooks/api/useProgramme';
import { commonCopy } from '../../i18n/common';
import { hadithCopy } from '../../i18n/hadith';
import type { ScreenProps } from '../../navigation/types';
import type { Programme } from '../../utils/programme';
import { findUnlockedItem } from '../../utils/weeklyItems';
import { HadithArchive } from './components/HadithArchive';
import { HadithCard } from './components/HadithCard';
import { PractisedButton } from './components/PractisedButton';

const SECTION_NAMES = ['current', 'archive'] as const;

export function HadithScreen({ navigation, route }: ScreenProps<'Hadith'>): ReactNode {
  const programmeQuery = useProgramme();
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('current');
  const header = <Header title={commonCopy.toolNames.hadith} />;

  function renderScreen({ content, currentWeek }: Programme): ReactNode {
    const { weekNumber = currentWeek.number, practiceItemId } = route.params;
    const hadith = findUnlockedItem(content.hadith, weekNumber, currentWeek.number);
    if (!hadith) {
      return (
        <Screen header={header}>
          <NotFoundState art={<GateArt width={160} />} {...hadithCopy.locked} />
        </Screen>
      );
    }
    return (
      <Screen
        header={header}
        footer={
          sectionName === 'current' && (
            <PractisedButton weekNumber={weekNumber} practiceItemId={practiceItemId} />
          )
        }
        onRefresh={programmeQuery.refetch}
      >
        {weekNumber === currentWeek.number && (
          <SegmentedControl
            label={commonCopy.toolNames.hadith}
            options={SECTION_NAMES.map(value => ({ value, label: hadithCopy.sectionNames[value] }))}
            value={sectionName}
            onChange={setSectionName}
          />
        )}
        {sectionName === 'current' ? (
          <HadithCard hadith={hadith} />
        ) : (
          <HadithArchive
            pastHadith={content.hadith.filter(entry => entry.weekNumber < weekNumber).reverse()}
            onOpen={pastWeekNumber => navigation.navigate('Hadith', { weekNumber: pastWeekNumber })}
            onShowCurrent={() => setSectionName('current')}
          />
        )}
      </Screen>
    );
  }

  return (
    <QueryScreen
      title={commonCopy.toolNames.hadith}
      query={programmeQuery}
      skeletonBlocks={[50, 360, 130]}
    >
      {renderScreen}
    </QueryScreen>
  );
}
