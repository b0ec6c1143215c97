import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { OasisArt } from '../../../components/art/OasisArt';
import { BottomSheet } from '../../../components/BottomSheet';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { SearchField } from '../../../components/SearchField';
import { Text } from '../../../components/Text';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../hooks/useRuntime';
import { commonCopy } from '../../../i18n/common';
import { locationCopy } from '../../../i18n/location';
import { createThemedStyles, spacing } from '../../../theme';
import { searchCities } from '../../../utils/citySearch';
import type { LocationFailure } from '../../../utils/deviceLocation';
import type { LocationPicker } from '../useLocationPicker';
import { DeviceLocationButton } from './DeviceLocationButton';

/** Mount it only while `picker.isOpen`: its first render parses the city list. */
export function CityPicker({ picker }: { picker: LocationPicker }): ReactNode {
  const styles = useStyles();
  const { device } = useServices();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const [regionCode] = useState(() => device.getRegionCode());
  const cities = useMemo(
    () => searchCities(deferredQuery, regionCode),
    [deferredQuery, regionCode],
  );

  return (
    <BottomSheet title={locationCopy.pickerTitle} onClose={picker.closePicker} isScrollable={false}>
      <SearchField label={locationCopy.search} value={query} onChangeText={setQuery} />
      <FlatList
        // The key resets the scroll position for each new query.
        key={deferredQuery}
        data={cities}
        keyExtractor={city => `${city.name}:${city.latitude}:${city.longitude}`}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ItemSeparatorComponent={Divider}
        renderItem={({ item: city }) => (
          <ListRow
            title={city.name}
            subtitle={[city.region, city.countryName].filter(Boolean).join(', ')}
            onPress={() => picker.selectCity(city)}
          />
        )}
        ListHeaderComponent={
          deferredQuery === '' ? (
            <View style={styles.header}>
              {picker.failure && <FailureNotice failure={picker.failure} />}
              <DeviceLocationButton picker={picker} variant="secondary" />
            </View>
          ) : null
        }
        ListEmptyComponent={
          <EmptyState
            art={<OasisArt width={150} />}
            title={locationCopy.noResultsTitle}
            message={locationCopy.noResultsMessage}
          />
        }
        ListFooterComponent={
          <Text variant="caption" color="textSecondary" align="center" style={styles.credit}>
            {locationCopy.credit}
          </Text>
        }
      />
    </BottomSheet>
  );
}

function FailureNotice({ failure }: { failure: LocationFailure }): ReactNode {
  const { links } = useServices();
  return (
    <Notice
      message={locationCopy.failures[failure]}
      action={
        failure === 'denied' && (
          <TextButton
            label={commonCopy.settings}
            accessibilityLabel={commonCopy.openSettings}
            onPress={() => void links.openSystemSettings()}
          />
        )
      }
    />
  );
}

function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles(colors => ({
  header: { gap: spacing.md, paddingBottom: spacing.sm },
  divider: { height: 1, backgroundColor: colors.border },
  credit: { paddingTop: spacing.lg },
}));
