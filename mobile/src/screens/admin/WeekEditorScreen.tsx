import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Notice } from '../../components/Notice';
import { QueryScreen } from '../../components/QueryScreen';
import { Screen } from '../../components/Screen';
import { useWeekEditorData } from '../../hooks/api/useWeekEditing';
import { commonCopy } from '../../i18n/common';
import { weekEditorCopy } from '../../i18n/programme';
import type { ScreenProps } from '../../navigation/types';
import { canUnpublishWeek } from '../../utils/weekPublication';
import { DayPractices } from './components/DayPractices';
import { PublicationButton } from './components/PublicationButton';
import { WeekOverviewCard } from './components/WeekOverviewCard';
import { WeekReadings } from './components/WeekReadings';

export function WeekEditorScreen({ navigation, route }: ScreenProps<'WeekEditor'>): ReactNode {
  const { weekNumber } = route.params;
  const query = useWeekEditorData(weekNumber);
  const title = commonCopy.formatWeek(weekNumber);
  const previewButton = (
    <IconButton
      icon="eye"
      label={weekEditorCopy.preview}
      onPress={() => navigation.navigate('WeekPreview', { weekNumber })}
    />
  );
  return (
    <QueryScreen title={title} query={query} skeletonBlocks={[150, 200, 56, 200]}>
      {({ week, content }) => (
        <Screen
          header={<Header title={title} action={previewButton} />}
          footer={week.published ? undefined : <PublicationButton week={week} />}
          onRefresh={query.refetch}
        >
          <WeekOverviewCard week={week} />
          {week.isOpened && <Notice message={weekEditorCopy.openedNotice} />}
          <WeekReadings week={week} content={content} />
          <DayPractices week={week} />
          {canUnpublishWeek(week) && <PublicationButton week={week} />}
        </Screen>
      )}
    </QueryScreen>
  );
}
