import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../components/Icon';
import { RaisedPressable } from '../../../components/RaisedPressable';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { usePracticeState } from '../../../hooks/api/usePracticeState';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { prayerCopy } from '../../../i18n/prayer';
import { radii, sizes, spacing } from '../../../theme';
import type { CurrentPrayer } from '../../../utils/currentPrayer';
import { formatDate } from '../../../utils/dateFormat';
import { getPrayerLog } from '../../../utils/prayerLog';
import { useCurrentPrayer } from '../useCurrentPrayer';
import { QuickLogSheet } from './QuickLogSheet';

function formatLabel({ prayer, isInProgress, next }: CurrentPrayer, canLog: boolean): string {
  if (canLog) {
    return isInProgress ? prayerCopy.formatPrayerNow(prayer) : prayerCopy.names[prayer];
  }
  return next
    ? prayerCopy.formatPrayerAt(next.prayer, formatDate(next.time, 'time'))
    : prayerCopy.prayerLog;
}

/** While "Not praying today" is on, it is indistinguishable from the logged state. */
export function PrayerShortcut(): ReactNode {
  const navigation = useNavigation();
  const currentPrayer = useCurrentPrayer();
  const { isPaused } = usePrayerSchedule();
  const status = usePracticeState(
    state => getPrayerLog(state.prayerLogs, currentPrayer.date, currentPrayer.prayer).status,
  );
  // Captured at the tap, so that the sheet keeps its prayer if the next one starts.
  const [sheetPrayer, setSheetPrayer] = useState<CurrentPrayer | null>(null);
  const canLog = status === null && !isPaused;

  function openPrayerLog(): void {
    setSheetPrayer(null);
    navigation.navigate('Prayer', {});
  }

  return (
    <>
      <RaisedPressable
        onPress={canLog ? () => setSheetPrayer(currentPrayer) : openPrayerLog}
        borderRadius={radii.pill}
        style={styles.shrinkable}
        surfaceStyle={styles.surface}
      >
        <Icon glyph={TOOL_APPEARANCE.prayer.icon} color="blue" />
        <Text variant="captionStrong" style={styles.shrinkable}>
          {formatLabel(currentPrayer, canLog)}
        </Text>
        {canLog && (
          <Text variant="captionStrong" color="primary">
            {prayerCopy.logIt}
          </Text>
        )}
      </RaisedPressable>
      {sheetPrayer && (
        <QuickLogSheet
          date={sheetPrayer.date}
          initialPrayer={sheetPrayer.prayer}
          onOpenLog={openPrayerLog}
          onClose={() => setSheetPrayer(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  shrinkable: { flexShrink: 1 },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget - 2,
    paddingHorizontal: 14,
  },
});
