import { listConsecutiveDates } from '@faseela/domain';
import type { ReactNode } from 'react';
import { FlatList } from 'react-native';
import { Header } from '../../components/Header';
import { Screen, screenContentStyle } from '../../components/Screen';
import { Text } from '../../components/Text';
import { usePrayerTimeOptions } from '../../hooks/usePrayerSchedule';
import { useToday } from '../../hooks/useRuntime';
import { locationCopy } from '../../i18n/location';
import { prayerCopy, prayerSettingsCopy } from '../../i18n/prayer';
import { locationStore } from '../../store/locationStore';
import { TimetableCard } from './components/TimetableCard';

/** Covers a whole Hijri month. */
const TIMETABLE_DAY_COUNT = 30;

/** It is linked only while a location is saved. */
export function PrayerTimetableScreen(): ReactNode {
  const today = useToday();
  const options = usePrayerTimeOptions();
  const cityName = locationStore.useSelector(state => state.location?.cityName ?? null);
  return (
    <Screen isScrollable={false} header={<Header title={prayerCopy.timetable.title} />}>
      {options && (
        <FlatList
          role="list"
          data={listConsecutiveDates(today, TIMETABLE_DAY_COUNT)}
          keyExtractor={date => date}
          renderItem={({ item: date }) => <TimetableCard date={date} options={options} />}
          ListHeaderComponent={
            <Text variant="caption" color="textSecondary" align="center">
              {`${locationCopy.formatName(cityName)} · ${prayerSettingsCopy.methods[options.method].title}`}
            </Text>
          }
          contentContainerStyle={screenContentStyle}
        />
      )}
    </Screen>
  );
}
