import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radii, sizes, useTheme, type ColorToken } from '../theme';

export interface RaisedPressableProps extends Omit<PressableProps, 'children' | 'style'> {
  surfaceColor?: ColorToken;
  edgeColor?: ColorToken;
  /** Also outlines the surface in `edgeColor`. */
  hasBorder?: boolean;
  borderRadius?: number;
  edgeHeight?: number;
  style?: StyleProp<ViewStyle>;
  surfaceStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A surface above a darker bottom edge; it moves down onto the edge while pressed. */
export function RaisedPressable({
  surfaceColor = 'surface',
  edgeColor = 'border',
  hasBorder = surfaceColor === 'surface',
  borderRadius = radii.control,
  edgeHeight = sizes.raisedEdge,
  style,
  surfaceStyle,
  children,
  ...props
}: RaisedPressableProps): ReactNode {
  const { colors } = useTheme();
  const borderWidth = hasBorder ? sizes.border : 0;
  const pressOffset = edgeHeight - borderWidth;
  const surfaceColors = { backgroundColor: colors[surfaceColor], borderColor: colors[edgeColor] };
  return (
    <Pressable role="button" style={[{ paddingBottom: pressOffset }, style]} {...props}>
      {({ pressed }) => (
        <>
          <View
            style={[
              StyleSheet.absoluteFill,
              { top: pressOffset, borderRadius, backgroundColor: colors[edgeColor] },
            ]}
          />
          <View
            style={[
              styles.surface,
              surfaceColors,
              { borderRadius, borderWidth, transform: [{ translateY: pressed ? pressOffset : 0 }] },
              surfaceStyle,
            ]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  surface: { flexGrow: 1 },
});
