import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { createThemedStyles, overlayColors, radii, spacing } from '../../../theme';
import { formatDate } from '../../../utils/dateFormat';
import type { DateInput } from '../../../utils/deviceDate';

export type DateTileVariant = 'featured' | 'active' | 'muted';

export function DateTile({
  date,
  variant,
}: {
  date: DateInput;
  variant: DateTileVariant;
}): ReactNode {
  const styles = useStyles();
  const color = ({ featured: 'textPrimary', active: 'primary', muted: 'textSecondary' } as const)[
    variant
  ];
  return (
    <View
      accessible
      aria-label={formatDate(date, 'longWeekdayDayMonth')}
      style={[styles.tile, styles[variant]]}
    >
      <Text variant="label" color={color}>
        {formatDate(date, 'shortWeekday')}
      </Text>
      <Text variant="heading" color={color}>
        {formatDate(date, 'day')}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  tile: {
    minWidth: 54,
    alignItems: 'center',
    padding: spacing.xs,
    paddingTop: spacing.sm,
    borderRadius: radii.tile,
  },
  featured: { backgroundColor: overlayColors.surface },
  active: { backgroundColor: colors.primaryContainer },
  muted: { backgroundColor: colors.pathBackground },
}));
