import type { PrayerStatus } from '@faseela/domain';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { PrayerLog } from '../../../api/generated';
import { Chip } from '../../../components/Chip';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { prayerCopy } from '../../../i18n/prayer';
import { formatDate } from '../../../utils/dateFormat';
import { PrayerGlyph } from '../art/PrayerGlyph';
import { useIntentionDraft } from '../useIntentionDraft';
import { IntentionField } from './IntentionField';
import { useStyles } from './PrayerRow.styles';
import { StatusChip } from './StatusChip';
import { StatusPicker } from './StatusPicker';

interface PrayerRowProps {
  log: PrayerLog;
  /** Undefined without a location. */
  startTime: Date | undefined;
  now: Date;
  isInProgress: boolean;
  isExpanded: boolean;
  onToggle: () => void;
  onChangeStatus: (status: PrayerStatus | null) => void;
}

export function PrayerRow({
  log,
  startTime,
  now,
  isInProgress,
  isExpanded,
  onToggle,
  onChangeStatus,
}: PrayerRowProps): ReactNode {
  const styles = useStyles();
  const { prayer, status } = log;
  const { draft } = useIntentionDraft(log);
  const intentionText = draft === undefined ? log.intention : prayerCopy.intentionUnsaved;
  const isUpcoming = status === null && startTime !== undefined && startTime > now;

  return (
    <View>
      <Pressable
        role="button"
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={({ pressed }) => [styles.summary, pressed && styles.pressedSummary]}
      >
        <View style={styles.titleRow}>
          <PrayerGlyph prayer={prayer} />
          <View style={styles.details}>
            <View style={styles.title}>
              <Text variant="subheading">{prayerCopy.names[prayer]}</Text>
              {startTime && (
                <Text variant="caption" color="textSecondary">
                  {formatDate(startTime, 'shortTime')}
                </Text>
              )}
            </View>
            <View>
              <StatusChip key={log.date} status={status} />
              {!status && isInProgress && <Chip label={prayerCopy.now} tone="blue" />}
              {!status && !isInProgress && !isUpcoming && !isExpanded && (
                <Icon glyph="plus" size={16} />
              )}
            </View>
          </View>
        </View>
        {!isExpanded && intentionText !== '' && (
          <Text variant="caption" color="textSecondary" style={styles.intention}>
            {intentionText}
          </Text>
        )}
      </Pressable>
      {isExpanded && (
        <View style={styles.editor}>
          {isUpcoming ? (
            <Text variant="caption" color="textSecondary">
              {prayerCopy.formatNotStarted(prayer, formatDate(startTime, 'time'))}
            </Text>
          ) : (
            <StatusPicker prayer={prayer} status={status} onSelect={onChangeStatus} />
          )}
          <IntentionField log={log} />
          {status && (
            <TextButton
              label={prayerCopy.formatClearLabel(prayer)}
              onPress={() => onChangeStatus(null)}
            />
          )}
        </View>
      )}
    </View>
  );
}
