import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StarShape } from '../../../components/art/StarShape';
import { IconTile } from '../../../components/IconTile';
import { RaisedPressable } from '../../../components/RaisedPressable';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { commonCopy } from '../../../i18n/common';
import { radii, spacing, TONES, useTheme } from '../../../theme';

interface ToolTileProps {
  tool: keyof typeof TOOL_APPEARANCE;
  status: string;
  onPress: () => void;
}

export function ToolTile({ tool, status, onPress }: ToolTileProps): ReactNode {
  const { colors } = useTheme();
  const isTextLarge = useIsTextLarge();
  const appearance = TOOL_APPEARANCE[tool];
  const name = commonCopy.toolNames[tool];
  return (
    <RaisedPressable
      aria-label={`${name}, ${status}`}
      onPress={onPress}
      borderRadius={radii.card}
      style={[styles.tile, isTextLarge && styles.fullWidthTile]}
      surfaceStyle={styles.surface}
    >
      <StarShape
        size={96}
        color={colors[TONES[appearance.tone].container]}
        style={styles.ornament}
      />
      <IconTile {...appearance} size={40} />
      <Text variant="subheading" style={styles.name}>
        {name}
      </Text>
      <Text variant="caption" color="textSecondary">
        {status}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '40%' },
  fullWidthTile: { flexBasis: '100%' },
  surface: {
    overflow: 'hidden',
    paddingVertical: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.sm,
  },
  ornament: { position: 'absolute', top: -32, right: -28, opacity: 0.65 },
  name: { marginTop: spacing.xs },
});
