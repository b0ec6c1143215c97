import { useState, type ReactNode } from 'react';
import type { PracticeItem } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Skeleton } from '../../components/Skeleton';
import { useWeekEditorData, type WeekEditorData } from '../../hooks/api/useWeekEditing';
import { useShowToast } from '../../hooks/useRuntime';
import { programmeCopy, weekEditorCopy, weekPreviewCopy } from '../../i18n/programme';
import type { ScreenProps } from '../../navigation/types';
import { HadithCard } from '../hadith/components/HadithCard';
import { ChapterText } from '../seerah/components/ChapterText';
import { WeekPlan } from '../week/components/WeekPlan';

const SECTION_NAMES = ['days', 'hadith', 'seerah'] as const;

export function WeekPreviewScreen({ route }: ScreenProps<'WeekPreview'>): ReactNode {
  const { weekNumber } = route.params;
  const showToast = useShowToast();
  const query = useWeekEditorData(weekNumber);
  const [sectionName, setSectionName] = useState<(typeof SECTION_NAMES)[number]>('days');
  const [completedIds, setCompletedIds] = useState<number[]>([]);
  const emptyState = (
    <EmptyState title={weekEditorCopy.notAdded} message={weekPreviewCopy.missingMessage} />
  );

  function handleToggle(practice: PracticeItem, completed: boolean): void {
    setCompletedIds(ids =>
      completed ? [...ids, practice.id] : ids.filter(id => id !== practice.id),
    );
  }

  function renderSection({ week }: WeekEditorData): ReactNode {
    switch (sectionName) {
      case 'days':
        return (
          <WeekPlan
            week={week}
            completedPracticeIds={new Set(completedIds)}
            onToggle={handleToggle}
            onOpenTool={() => showToast(weekPreviewCopy.toolUnavailable, 'info')}
          />
        );
      case 'hadith':
        return week.hadith ? <HadithCard hadith={week.hadith} /> : emptyState;
      case 'seerah':
        return week.seerahChapter ? <ChapterText chapter={week.seerahChapter} /> : emptyState;
    }
  }

  return (
    <Screen header={<Header title={weekPreviewCopy.formatTitle(weekNumber)} />}>
      <SegmentedControl
        label={programmeCopy.sectionsLabel}
        options={SECTION_NAMES.map(value => ({ value, label: weekPreviewCopy.sections[value] }))}
        value={sectionName}
        onChange={setSectionName}
      />
      <QueryState query={query} skeleton={<Skeleton blocks={[76, 56, 110, 110, 110]} />}>
        {renderSection}
      </QueryState>
    </Screen>
  );
}
