import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { spacing } from '../../../theme';
import { formatTimeRange } from '../../../utils/sessionFormat';
import { DateTile, type DateTileVariant } from './DateTile';

interface SessionHeadingProps {
  startsAt: string;
  variant: DateTileVariant;
  overline?: string;
  caption?: string;
}

export function SessionHeading({
  startsAt,
  variant,
  overline,
  caption,
}: SessionHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <DateTile date={startsAt} variant={variant} />
      <View style={styles.text}>
        {overline ? (
          <Text variant="label" color="accentText">
            {overline}
          </Text>
        ) : null}
        <Text variant="heading">{formatTimeRange(startsAt)}</Text>
        {caption ? (
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
