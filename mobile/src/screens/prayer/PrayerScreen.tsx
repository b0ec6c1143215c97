import type { LocalDate } from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { InlineQueryState } from '../../components/InlineQueryState';
import { Notice } from '../../components/Notice';
import { PrivacyNote } from '../../components/PrivacyNote';
import { Screen } from '../../components/Screen';
import { TextButton } from '../../components/TextButton';
import { usePracticeHistory } from '../../hooks/api/usePracticeHistory';
import { useProgramme } from '../../hooks/api/useProgramme';
import { usePrayerSchedule } from '../../hooks/usePrayerSchedule';
import { useToday } from '../../hooks/useRuntime';
import { locationCopy } from '../../i18n/location';
import { prayerCopy } from '../../i18n/prayer';
import type { ScreenProps } from '../../navigation/types';
import { listEditablePrayerDates } from '../../utils/prayerLog';
import { isOutsideDeviceTimezone } from '../../utils/prayerTimes';
import { findPastPracticeDate } from '../../utils/programme';
import { CityPicker } from '../location/components/CityPicker';
import { useLocationPicker } from '../location/useLocationPicker';
import { AlternativePractices } from './components/AlternativePractices';
import { PauseCard } from './components/PauseCard';
import { PrayerDayCard } from './components/PrayerDayCard';
import { PrayerGrid } from './components/PrayerGrid';
import { PrayerHeader } from './components/PrayerHeader';
import { PrayerHero } from './components/PrayerHero';
import { PrayerLinks } from './components/PrayerLinks';
import { useStyles } from './PrayerScreen.styles';
import { useCurrentPrayer } from './useCurrentPrayer';
import { useSetPrayerStatus } from './useSetPrayerStatus';

export function PrayerScreen({ route }: ScreenProps<'Prayer'>): ReactNode {
  const { practiceItemId } = route.params;
  const styles = useStyles();
  const today = useToday();
  const picker = useLocationPicker();
  const logsQuery = usePracticeHistory(state => state.prayerLogs);
  const currentPrayer = useCurrentPrayer();
  const openWeek = useProgramme().data?.openWeek;
  const setPrayerStatus = useSetPrayerStatus(practiceItemId);
  const { isPaused } = usePrayerSchedule();
  // Fixed at mount, so that the switch does not move when it is toggled.
  const [isPauseSectionFirst] = useState(isPaused);
  // Null follows the current prayer date.
  const [requestedDate, setRequestedDate] = useState<LocalDate | null>(
    openWeek ? findPastPracticeDate(openWeek, practiceItemId) : null,
  );

  const dates = listEditablePrayerDates(today);
  const selectedDate = dates.find(date => date === requestedDate) ?? currentPrayer.date;
  const locationName = locationCopy.formatName(picker.location?.cityName ?? null);
  const pauseSection = (
    <>
      <PauseCard />
      {isPaused && <AlternativePractices />}
    </>
  );

  return (
    <>
      <Screen
        header={<PrayerHeader />}
        backdrop={<View style={styles.backdrop} />}
        extendsUnderStatusBar
        hasLightStatusBar
        contentStyle={styles.content}
        onRefresh={logsQuery.refetch}
      >
        <PrayerHero
          nextPrayer={currentPrayer.next}
          locationName={locationName}
          onChangeLocation={picker.openPicker}
        />
        {picker.location && isOutsideDeviceTimezone(today, picker.location) && (
          <Notice
            message={prayerCopy.formatTimezoneWarning(picker.location.cityName)}
            action={
              <TextButton
                label={locationCopy.change}
                accessibilityLabel={locationCopy.changeLocation}
                onPress={picker.openPicker}
              />
            }
          />
        )}
        {isPauseSectionFirst && pauseSection}
        <PrayerDayCard
          date={selectedDate}
          currentPrayer={currentPrayer}
          onChangeDate={date => setRequestedDate(date === currentPrayer.date ? null : date)}
          onChangeStatus={setPrayerStatus}
        />
        <InlineQueryState
          query={logsQuery}
          skeletonBlocks={[220]}
          errorMessage={prayerCopy.summaryFailed}
        >
          {logs => <PrayerGrid logs={logs} dates={dates} selectedDate={selectedDate} />}
        </InlineQueryState>
        {!isPauseSectionFirst && pauseSection}
        <PrayerLinks />
        <PrivacyNote message={prayerCopy.logPrivacy} />
      </Screen>
      {picker.isOpen && <CityPicker picker={picker} />}
    </>
  );
}
