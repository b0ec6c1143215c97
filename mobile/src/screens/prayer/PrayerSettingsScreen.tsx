import { useState, type ReactNode } from 'react';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { PrivacyNote } from '../../components/PrivacyNote';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { usePrayerTimeOptions } from '../../hooks/usePrayerSchedule';
import { locationCopy } from '../../i18n/location';
import { prayerCopy, prayerSettingsCopy } from '../../i18n/prayer';
import { prayerSettingsStore } from '../../store/prayerSettingsStore';
import { CityPicker } from '../location/components/CityPicker';
import { LocationPrompt } from '../location/components/LocationPrompt';
import { useLocationPicker } from '../location/useLocationPicker';
import { MethodSheet } from './components/MethodSheet';
import { TimeAdjustments } from './components/TimeAdjustments';

export function PrayerSettingsScreen(): ReactNode {
  const picker = useLocationPicker();
  const options = usePrayerTimeOptions();
  const setSettings = prayerSettingsStore.useSetState();
  const [isMethodSheetOpen, setIsMethodSheetOpen] = useState(false);
  const { location } = picker;

  return (
    <>
      <Screen header={<Header title={prayerCopy.prayerTimes} />}>
        {location && options ? (
          <>
            <ListGroup>
              <ListRow
                leading={<IconTile icon="map-pin" tone="teal" />}
                title={locationCopy.formatName(location.cityName)}
                subtitle={locationCopy.sources[location.source]}
                onPress={picker.openPicker}
              />
              <ListRow
                leading={<IconTile icon="clock" tone="blue" />}
                title={prayerSettingsCopy.method}
                subtitle={prayerSettingsCopy.methods[options.method].title}
                onPress={() => setIsMethodSheetOpen(true)}
              />
            </ListGroup>
            <SectionHeader variant="label" title={prayerSettingsCopy.asrTime} />
            <SegmentedControl
              label={prayerSettingsCopy.asrTime}
              options={prayerSettingsCopy.asrSchools}
              value={options.asrSchool}
              onChange={asrSchool => setSettings({ asrSchool })}
            />
            <Text variant="caption" color="textSecondary">
              {prayerSettingsCopy.asrHint}
            </Text>
            <TimeAdjustments />
            <PrivacyNote message={locationCopy.privacy} />
            {isMethodSheetOpen && (
              <MethodSheet
                countryCode={location.countryCode}
                selectedMethod={options.method}
                onClose={() => setIsMethodSheetOpen(false)}
              />
            )}
          </>
        ) : (
          <LocationPrompt
            picker={picker}
            title={prayerSettingsCopy.noLocationTitle}
            message={prayerSettingsCopy.noLocationMessage}
          />
        )}
      </Screen>
      {picker.isOpen && <CityPicker picker={picker} />}
    </>
  );
}
