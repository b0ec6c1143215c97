import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, TONES, useTheme, type Tone } from '../theme';
import { Icon, type IconGlyph } from './Icon';

interface IconTileProps {
  icon: IconGlyph;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 44 }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, container } = TONES[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[container] }]}>
      <Icon glyph={icon} size={Math.round(size * 0.55)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
