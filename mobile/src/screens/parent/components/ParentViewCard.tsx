import { getStageNumber } from '@faseela/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ParentView } from '../../../api/generated';
import { PalmArt } from '../../../components/art/PalmArt';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { TrainerStatusChip } from '../../../components/TrainerStatusChip';
import { useToday } from '../../../hooks/useRuntime';
import { commonCopy } from '../../../i18n/common';
import { familyCopy } from '../../../i18n/family';
import { trainerStatusCopy } from '../../../i18n/trainerStatus';
import { formatNextSession } from '../../../utils/sessionFormat';
import { CardStat } from './CardStat';
import { useStyles } from './ParentViewCard.styles';

interface ParentViewCardProps {
  parentView: ParentView;
  action?: ReactNode;
}

/** The parent's card. The student's preview renders it too, so the two cannot differ. */
export function ParentViewCard({ parentView, action }: ParentViewCardProps): ReactNode {
  const { displayName, currentWeek, overallPercent, status, streak, nextSessionAt } = parentView;
  const styles = useStyles();
  const today = useToday();
  const copy = familyCopy.card;

  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.palm}>
          <PalmArt stageNumber={getStageNumber(currentWeek)} width={64} />
        </View>
        <View style={styles.heading}>
          <View style={styles.name}>
            <Text role="heading" variant="heading">
              {displayName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {commonCopy.formatProgrammeWeek(currentWeek)}
            </Text>
          </View>
          {status && <TrainerStatusChip status={status} />}
        </View>
      </View>
      <View style={styles.row}>
        <ProgressBar
          label={copy.formatProgressLabel(displayName)}
          fraction={overallPercent / 100}
          style={styles.progressBar}
        />
        <Text variant="subheading">{commonCopy.formatPercent(overallPercent)}</Text>
      </View>
      <Text variant="caption" color="textSecondary">
        {status ? trainerStatusCopy[status].parentSentence : copy.noStatus}
      </Text>
      <View style={styles.stats}>
        <CardStat icon="fire" tone="orange" label={copy.streak} value={copy.formatStreak(streak)} />
        <CardStat
          icon="video-camera"
          tone="blue"
          label={copy.nextSession}
          value={nextSessionAt ? formatNextSession(nextSessionAt, today) : copy.noSession}
        />
      </View>
      {action}
    </Card>
  );
}
