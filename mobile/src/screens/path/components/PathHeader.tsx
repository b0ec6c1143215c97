import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';
import { GradientFill } from '../../../components/art/GradientFill';
import { SkylineArt } from '../../../components/art/SkylineArt';
import { StarField } from '../../../components/art/StarField';
import { Icon } from '../../../components/Icon';
import { SettingsButton } from '../../../components/SettingsButton';
import { Text } from '../../../components/Text';
import { useStreak, useSyncState } from '../../../hooks/api/usePracticeState';
import { useUser } from '../../../hooks/useAccount';
import { useToday } from '../../../hooks/useRuntime';
import { pathCopy } from '../../../i18n/path';
import { gradients, spacing, useTheme } from '../../../theme';
import { formatHijriDate } from '../../../utils/hijriCalendar';
import { PrayerShortcut } from '../../prayer/components/PrayerShortcut';
import { useStyles } from './PathHeader.styles';

/** The header does not scroll, so larger text would leave no room for the path. */
const MAX_HEADER_FONT_SCALE = 1.3;
const MIN_WIDTH_FOR_LARGE_GREETING = 360;

export function PathHeader(): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { displayName, hijriOffset } = useUser();
  const { width, fontScale } = useWindowDimensions();
  const today = useToday();
  const streak = useStreak();
  const hasSnapshot = useSyncState(state => state.hasSnapshot);

  return (
    <View style={[styles.header, { paddingTop: insets.top + spacing.sm }]}>
      <GradientFill stops={isDark ? gradients.dusk : gradients.morning} />
      {isDark && <StarField />}
      <View style={styles.skyline}>
        <SkylineArt width={140} color={colors.skyline} />
      </View>
      <View aria-hidden style={styles.dune}>
        <Svg width="100%" height="100%" viewBox="0 0 390 20" preserveAspectRatio="none">
          <Path d="M0 16Q90-6 200 8T390 6V20H0Z" fill={colors.pathBackground} />
        </Svg>
      </View>
      <View style={styles.titleRow}>
        <View style={styles.greeting}>
          <Text
            role="heading"
            variant={width / fontScale >= MIN_WIDTH_FOR_LARGE_GREETING ? 'heading' : 'subheading'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {pathCopy.formatGreeting(displayName)}
          </Text>
          <Text variant="caption" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {formatHijriDate(today, hijriOffset)}
          </Text>
        </View>
        {hasSnapshot && (
          <View accessible aria-label={pathCopy.formatStreak(streak)} style={styles.streak}>
            <Icon glyph="fire" color="streak" />
            <Text variant="subheading" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {streak}
            </Text>
          </View>
        )}
        <SettingsButton />
      </View>
      <View style={styles.shortcutRow}>
        <PrayerShortcut />
      </View>
    </View>
  );
}
