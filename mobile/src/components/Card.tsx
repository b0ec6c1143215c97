import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles, radii, sizes, spacing, TONES, useTheme, type Tone } from '../theme';

interface CardProps extends ViewProps {
  /** Fills the card with the tone's container colour. */
  tone?: Tone;
}

export function Card({ tone, style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const toneColor = tone && colors[TONES[tone].container];
  return (
    <View
      style={[
        styles.card,
        toneColor ? { backgroundColor: toneColor, borderColor: toneColor } : null,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
