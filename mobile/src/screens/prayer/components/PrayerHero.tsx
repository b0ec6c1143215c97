import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { GradientFill } from '../../../components/art/GradientFill';
import { SkylineArt } from '../../../components/art/SkylineArt';
import { StarField } from '../../../components/art/StarField';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useNow } from '../../../hooks/useNow';
import { locationCopy } from '../../../i18n/location';
import { prayerCopy } from '../../../i18n/prayer';
import { gradients, radii, sizes, spacing, ThemeProvider, useWidthScale } from '../../../theme';
import type { PrayerTime } from '../../../utils/currentPrayer';
import { formatDate } from '../../../utils/dateFormat';

interface PrayerHeroProps {
  /** Null without a location. */
  nextPrayer: PrayerTime | null;
  locationName: string;
  onChangeLocation: () => void;
}

export function PrayerHero({
  nextPrayer,
  locationName,
  onChangeLocation,
}: PrayerHeroProps): ReactNode {
  const now = useNow();
  const widthScale = useWidthScale();
  return (
    <ThemeProvider scheme="dark">
      <View style={styles.hero}>
        <GradientFill stops={gradients.night} />
        <View style={styles.scenery}>
          <StarField />
          <SkylineArt width={160 * widthScale} color={gradients.night[0]} />
        </View>
        {nextPrayer ? (
          <>
            <View accessible>
              <Text variant="label" color="accentText">
                {prayerCopy.formatCountdown(differenceInMinutes(nextPrayer.time, now))}
              </Text>
              <Text variant="display">
                {`${prayerCopy.names[nextPrayer.prayer]} ${formatDate(nextPrayer.time, 'shortTime')}`}
              </Text>
            </View>
            <Pressable
              role="button"
              aria-label={locationCopy.formatChangeLabel(locationName)}
              onPress={onChangeLocation}
              style={({ pressed }) => [styles.location, pressed && styles.pressedLocation]}
            >
              <Icon glyph="map-pin" size={16} color="textPrimary" />
              <Text variant="caption" numberOfLines={2} style={styles.locationName}>
                {locationName}
              </Text>
            </Pressable>
          </>
        ) : (
          <>
            <Text variant="label" color="accentText">
              {prayerCopy.prayerTimes}
            </Text>
            <Text variant="heading">{prayerCopy.noLocationTitle}</Text>
            <Button
              variant="accent"
              size="small"
              label={prayerCopy.setLocation}
              onPress={onChangeLocation}
              style={styles.locationButton}
            />
          </>
        )}
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  hero: {
    alignItems: 'flex-start',
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.md,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  scenery: {
    position: 'absolute',
    top: 0,
    right: spacing.sm,
    bottom: -1,
    justifyContent: 'flex-end',
  },
  location: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '58%',
    minHeight: sizes.touchTarget,
  },
  pressedLocation: { opacity: 0.6 },
  locationName: { flexShrink: 1 },
  locationButton: { marginTop: spacing.md, marginBottom: spacing.sm },
});
