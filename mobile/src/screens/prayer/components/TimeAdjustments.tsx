import type { Prayer } from '@faseela/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { useToday } from '../../../hooks/useRuntime';
import { prayerCopy, prayerSettingsCopy } from '../../../i18n/prayer';
import { NO_ADJUSTMENTS, prayerSettingsStore } from '../../../store/prayerSettingsStore';
import { spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import { PrayerGlyph } from '../art/PrayerGlyph';

const MAX_ADJUSTMENT_MINUTES = 30;

export function TimeAdjustments(): ReactNode {
  const today = useToday();
  const { listPrayerTimes } = usePrayerSchedule();
  const adjustmentMinutes = prayerSettingsStore.useSelector(settings => settings.adjustmentMinutes);
  const setSettings = prayerSettingsStore.useSetState();

  function adjustTime(prayer: Prayer, stepMinutes: number): void {
    setSettings({
      adjustmentMinutes: {
        ...adjustmentMinutes,
        [prayer]: adjustmentMinutes[prayer] + stepMinutes,
      },
    });
  }

  return (
    <>
      <SectionHeader variant="label" title={prayerSettingsCopy.adjustments} />
      <Text variant="caption" color="textSecondary">
        {prayerSettingsCopy.formatAdjustmentHint(MAX_ADJUSTMENT_MINUTES)}
      </Text>
      <ListGroup>
        {listPrayerTimes(today).map(({ prayer, time }) => (
          <ListRow
            key={prayer}
            leading={<PrayerGlyph prayer={prayer} />}
            title={prayerCopy.names[prayer]}
            subtitle={prayerSettingsCopy.formatAdjustedTime(
              formatDate(time, 'shortTime'),
              adjustmentMinutes[prayer],
            )}
            trailing={
              <View style={styles.buttons}>
                <IconButton
                  icon="minus"
                  label={prayerSettingsCopy.formatEarlier(prayer)}
                  disabled={adjustmentMinutes[prayer] <= -MAX_ADJUSTMENT_MINUTES}
                  onPress={() => adjustTime(prayer, -1)}
                />
                <IconButton
                  icon="plus"
                  label={prayerSettingsCopy.formatLater(prayer)}
                  disabled={adjustmentMinutes[prayer] >= MAX_ADJUSTMENT_MINUTES}
                  onPress={() => adjustTime(prayer, 1)}
                />
              </View>
            }
          />
        ))}
      </ListGroup>
      {Object.values(adjustmentMinutes).some(minutes => minutes !== 0) && (
        <TextButton
          label={prayerSettingsCopy.resetAdjustments}
          onPress={() => setSettings({ adjustmentMinutes: NO_ADJUSTMENTS })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
});
