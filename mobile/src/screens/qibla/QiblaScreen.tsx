import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { StarField } from '../../components/art/StarField';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { commonCopy } from '../../i18n/common';
import { locationCopy } from '../../i18n/location';
import { qiblaCopy } from '../../i18n/qibla';
import { ThemeProvider } from '../../theme';
import { CityPicker } from '../location/components/CityPicker';
import { LocationPrompt } from '../location/components/LocationPrompt';
import { useLocationPicker } from '../location/useLocationPicker';
import { KaabaArt } from './art/KaabaArt';
import { QiblaGuide } from './components/QiblaGuide';

const ART_WINDOW_HEIGHT_FRACTION = 0.26;

export function QiblaScreen(): ReactNode {
  const { height } = useWindowDimensions();
  const picker = useLocationPicker({ isLocationRequired: true });
  const { location } = picker;

  return (
    <ThemeProvider scheme="dark">
      <Screen
        backdrop={!location && <StarField />}
        header={
          <Header
            title={commonCopy.toolNames.qibla}
            action={
              location && (
                <IconButton
                  icon="map-pin"
                  label={locationCopy.changeLocation}
                  onPress={picker.openPicker}
                />
              )
            }
          />
        }
      >
        {location ? (
          <QiblaGuide location={location} />
        ) : (
          <LocationPrompt
            picker={picker}
            art={<KaabaArt width={height * ART_WINDOW_HEIGHT_FRACTION} />}
            title={qiblaCopy.introTitle}
            message={qiblaCopy.introMessage}
          />
        )}
      </Screen>
      {picker.isOpen && <CityPicker picker={picker} />}
    </ThemeProvider>
  );
}
