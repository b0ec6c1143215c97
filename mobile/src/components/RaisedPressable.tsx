import { useMemo, type ReactNode } from 'react';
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
  const styles = useMemo(() => {
    const borderWidth = hasBorder ? sizes.border : 0;
    const pressOffset = edgeHeight - borderWidth;
    const layer = { position: 'absolute', left: 0, right: 0, borderRadius } as const;
    return StyleSheet.create({
      pressable: { paddingBottom: pressOffset },
      edge: { ...layer, top: pressOffset, bottom: 0, backgroundColor: colors[edgeColor] },
      fill: {
        ...layer,
        top: 0,
        bottom: pressOffset,
        borderWidth,
        borderColor: colors[edgeColor],
        backgroundColor: colors[surfaceColor],
      },
      content: { borderRadius, borderWidth, borderColor: 'transparent' },
      pressed: { transform: [{ translateY: pressOffset }] },
    });
  }, [colors, surfaceColor, edgeColor, hasBorder, borderRadius, edgeHeight]);

  // The fill is a layer of its own so that it covers a stretched button. flexGrow on the content
  // cannot do that: Yoga would grow it to the height of the button's parent.
  return (
    <Pressable role="button" style={[styles.pressable, style]} {...props}>
      {({ pressed }) => (
        <>
          <View style={styles.edge} />
          <View style={[styles.fill, pressed && styles.pressed]} />
          <View
            collapsable={false}
            style={[styles.content, surfaceStyle, pressed && styles.pressed]}
          >
            {children}
          </View>
        </>
      )}
    </Pressable>
  );
}
