import { PrayerScreen } from '../../screens/prayer/PrayerScreen';
import { PrayerSettingsScreen } from '../../screens/prayer/PrayerSettingsScreen';
import { PrayerTimetableScreen } from '../../screens/prayer/PrayerTimetableScreen';
import { QiblaScreen } from '../../screens/qibla/QiblaScreen';
import { Stack } from '../stack';
import type { ToolParams } from '../types';

export type PrayerParamList = {
  Prayer: ToolParams;
  PrayerSettings: undefined;
  PrayerTimetable: undefined;
  Qibla: undefined;
};

export const prayerRoutes = (
  <>
    <Stack.Screen name="Prayer" component={PrayerScreen} />
    <Stack.Screen name="PrayerSettings" component={PrayerSettingsScreen} />
    <Stack.Screen name="PrayerTimetable" component={PrayerTimetableScreen} />
    <Stack.Screen name="Qibla" component={QiblaScreen} />
  </>
);
