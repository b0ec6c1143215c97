import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { overlayColors, radii, type ColorToken } from '../theme';
import { StarShape } from './art/StarShape';
import { RaisedPressable } from './RaisedPressable';
import { Text } from './Text';

const VARIANTS = {
  primary: { surfaceColor: 'primary', edgeColor: 'primaryShadow', textColor: 'onPrimary' },
  accent: { surfaceColor: 'accent', edgeColor: 'accentShadow', textColor: 'onAccent' },
  pink: { surfaceColor: 'pink', edgeColor: 'pinkShadow', textColor: 'onPrimary' },
} as const satisfies Record<string, Record<string, ColorToken>>;

const EDGE_HEIGHT = 9;
/** The diameter that the longest caption needs at a font scale of 1. */
const CAPTION_WIDTH = 150;

interface CounterButtonProps {
  size: number;
  count: number;
  caption: string;
  accessibilityLabel: string;
  variant: keyof typeof VARIANTS;
  onPress: () => void;
}

const Ornament = memo(function Ornament({ size }: { size: number }): ReactNode {
  return <StarShape size={size} color={overlayColors.ornament} style={styles.ornament} />;
});

/** The large round button of the tasbih and sunnah counters. */
export function CounterButton({
  size,
  count,
  caption,
  accessibilityLabel,
  variant,
  onPress,
}: CounterButtonProps): ReactNode {
  const { textColor, ...surfaceColors } = VARIANTS[variant];
  const sizeStyles = useMemo(
    () =>
      StyleSheet.create({
        surface: { width: size, minHeight: size - EDGE_HEIGHT },
        count: { fontSize: size * 0.32, lineHeight: size * 0.4 },
      }),
    [size],
  );
  return (
    <RaisedPressable
      {...surfaceColors}
      aria-label={accessibilityLabel}
      onPress={onPress}
      borderRadius={radii.pill}
      edgeHeight={EDGE_HEIGHT}
      surfaceStyle={[styles.surface, sizeStyles.surface]}
    >
      <Ornament size={size * 0.9} />
      <Text
        variant="display"
        color={textColor}
        align="center"
        allowFontScaling={false}
        style={sizeStyles.count}
      >
        {count}
      </Text>
      <Text
        variant="bodyStrong"
        color={textColor}
        align="center"
        maxFontSizeMultiplier={Math.max(size / CAPTION_WIDTH, 1)}
      >
        {caption}
      </Text>
    </RaisedPressable>
  );
}

const styles = StyleSheet.create({
  surface: { alignItems: 'center', justifyContent: 'center' },
  ornament: { position: 'absolute' },
});
