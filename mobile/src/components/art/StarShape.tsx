import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Path } from 'react-native-svg';
import { ArtCanvas } from './ArtCanvas';

interface StarShapeProps {
  size: number;
  color: string;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The eight-pointed star, with `children` centred on it. */
export function StarShape({ size, color, style, children }: StarShapeProps): ReactNode {
  return (
    <View style={[{ width: size, height: size }, style]}>
      <ArtCanvas width={size}>
        <Path
          d="M100 2L128.7 30.7H169.3V71.3L198 100L169.3 128.7V169.3H128.7L100 198L71.3 169.3H30.7V128.7L2 100L30.7 71.3V30.7H71.3Z"
          fill={color}
        />
      </ArtCanvas>
      <View style={[StyleSheet.absoluteFill, styles.content]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
