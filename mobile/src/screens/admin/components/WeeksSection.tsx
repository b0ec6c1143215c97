import { getStageNumber } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { WeekSummary } from '../../../api/generated';
import { ListGroup } from '../../../components/ListGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { commonCopy } from '../../../i18n/common';
import { programmeCopy } from '../../../i18n/programme';
import { spacing } from '../../../theme';
import { PublicationCard } from './PublicationCard';
import { WeekSummaryRow } from './WeekSummaryRow';

const STAGE_NUMBERS = [1, 2, 3, 4] as const;

export function WeeksSection({ weeks }: { weeks: WeekSummary[] }): ReactNode {
  const drafts = weeks.filter(week => !week.published);
  const [nextDraft] = drafts;
  return (
    <>
      <PublicationCard publishedCount={weeks.length - drafts.length} draftCount={drafts.length} />
      {nextDraft && (
        <>
          <SectionHeader title={programmeCopy.nextToPublish} variant="label" />
          <WeekSummaryRow week={nextDraft} variant="card" />
        </>
      )}
      {STAGE_NUMBERS.map(stageNumber => (
        <View key={stageNumber} style={styles.stage}>
          <SectionHeader title={commonCopy.formatStage(stageNumber)} variant="label" />
          <ListGroup>
            {weeks
              .filter(week => getStageNumber(week.number) === stageNumber)
              .map(week => (
                <WeekSummaryRow key={week.number} week={week} />
              ))}
          </ListGroup>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  stage: { gap: spacing.md },
});
