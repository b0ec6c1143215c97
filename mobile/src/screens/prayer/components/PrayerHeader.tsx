import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { commonCopy } from '../../../i18n/common';
import { prayerSettingsCopy } from '../../../i18n/prayer';
import { gradients, ThemeProvider } from '../../../theme';

/** Continues PrayerHero's sky under the status bar, and stays while the hero scrolls away. */
export function PrayerHeader(): ReactNode {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <ThemeProvider scheme="dark">
      <View style={{ paddingTop: insets.top, backgroundColor: gradients.night[0] }}>
        <Header
          title={commonCopy.toolNames.prayer}
          action={
            <IconButton
              icon="sliders-horizontal"
              label={prayerSettingsCopy.open}
              onPress={() => navigation.navigate('PrayerSettings')}
            />
          }
        />
      </View>
    </ThemeProvider>
  );
}
