import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme, type ColorToken } from '../theme';

interface WordMaskProps {
  isMasked: boolean;
  color: ColorToken;
  children: ReactNode;
}

/** Replaces a word with a bar of the same width, so that revealing it does not change the layout. */
export function WordMask({ isMasked, color, children }: WordMaskProps): ReactNode {
  const { colors } = useTheme();
  if (!isMasked) {
    return <View>{children}</View>;
  }
  return (
    <View aria-hidden>
      <View style={styles.word}>{children}</View>
      <View style={[styles.bar, { backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  word: { opacity: 0 },
  bar: {
    position: 'absolute',
    top: '42%',
    bottom: '26%',
    left: 0,
    right: 0,
    borderRadius: radii.pill,
    opacity: 0.35,
  },
});
