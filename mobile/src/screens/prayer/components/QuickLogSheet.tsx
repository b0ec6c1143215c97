import { PRAYERS, type LocalDate, type Prayer, type PrayerStatus } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomSheet } from '../../../components/BottomSheet';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ChoiceGrid } from '../../../components/ChoiceGrid';
import { PrivacyNote } from '../../../components/PrivacyNote';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { usePrayerSchedule } from '../../../hooks/usePrayerSchedule';
import { useShowToast, useToday } from '../../../hooks/useRuntime';
import { prayerCopy } from '../../../i18n/prayer';
import { spacing } from '../../../theme';
import { formatDate, formatRelativeDay } from '../../../utils/dateFormat';
import { PrayerGlyph } from '../art/PrayerGlyph';
import { useSetPrayerStatus } from '../useSetPrayerStatus';

const PRAYER_OPTIONS = PRAYERS.map(value => ({ value, label: prayerCopy.names[value] }));

interface QuickLogSheetProps {
  date: LocalDate;
  initialPrayer: Prayer;
  onOpenLog: () => void;
  onClose: () => void;
}

/** Without a location `initialPrayer` is an estimate, so the sheet offers all five. */
export function QuickLogSheet({
  date,
  initialPrayer,
  onOpenLog,
  onClose,
}: QuickLogSheetProps): ReactNode {
  const today = useToday();
  const showToast = useShowToast();
  const setPrayerStatus = useSetPrayerStatus();
  const { listPrayerTimes } = usePrayerSchedule();
  const [prayer, setPrayer] = useState(initialPrayer);
  const startTime = listPrayerTimes(date).find(entry => entry.prayer === prayer)?.time;
  const dayName = formatRelativeDay(date, today);

  function logPrayer(status: PrayerStatus): void {
    // The toast of a ticked practice, if there is one, replaces this toast.
    showToast(prayerCopy.formatLogged(prayer));
    setPrayerStatus(date, prayer, status);
    onClose();
  }

  return (
    <BottomSheet title={prayerCopy.formatLogTitle(prayer)} onClose={onClose}>
      {startTime ? (
        <Card tone="blue" style={styles.startTime}>
          <PrayerGlyph prayer={prayer} />
          <Text style={styles.fill}>
            {prayerCopy.formatStartTime(dayName, formatDate(startTime, 'time'))}
          </Text>
        </Card>
      ) : (
        <Card tone="blue">
          <ChoiceGrid
            label={`${dayName} · ${prayerCopy.whichPrayer}`}
            role="radio"
            options={PRAYER_OPTIONS}
            columnCount={3}
            selectedValues={[prayer]}
            onPress={setPrayer}
          />
        </Card>
      )}
      <Button label={prayerCopy.statusNames.on_time} onPress={() => logPrayer('on_time')} />
      <View style={styles.row}>
        {(['late', 'missed'] as const).map(status => (
          <Button
            key={status}
            variant="secondary"
            label={prayerCopy.statusNames[status]}
            onPress={() => logPrayer(status)}
            style={styles.secondaryButton}
          />
        ))}
      </View>
      <View>
        <TextButton label={prayerCopy.openLog} onPress={onOpenLog} />
        <PrivacyNote message={prayerCopy.logPrivacy} />
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  startTime: { flexDirection: 'row', alignItems: 'center' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  secondaryButton: { flexGrow: 1, minWidth: '40%' },
  fill: { flex: 1 },
});
