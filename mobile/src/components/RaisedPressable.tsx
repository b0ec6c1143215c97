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
  const edgeStyle = { top: pressOffset, borderRadius, backgroundColor: colors[edgeColor] };
  const outlineStyle = { borderRadius, borderWidth, borderColor: colors[edgeColor] };
  const fillStyle = { bottom: pressOffset, backgroundColor: colors[surfaceColor] };
  const pressedStyle = { transform: [{ translateY: pressOffset }] };

  // The fill is a layer of its own so that it covers a stretched button. flexGrow on the content
  // cannot do that: Yoga would grow it to the height of the button's parent.
  return (
    <Pressable role="button" style={[{ paddingBottom: pressOffset }, style]} {...props}>
      {({ pressed }) => (
        <>
          <View style={[StyleSheet.absoluteFill, edgeStyle]} />
          <View
            style={[StyleSheet.absoluteFill, outlineStyle, fillStyle, pressed && pressedStyle]}
          />
          <View
            collapsable={false}
            style={[outlineStyle, styles.content, surfaceStyle, pressed && pressedStyle]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  content: { borderColor: 'transparent' },
});
