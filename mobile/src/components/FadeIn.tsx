import type { ReactNode } from 'react';
import { Animated, type StyleProp, type ViewStyle } from 'react-native';
import { useEntryAnimation } from '../hooks/useEntryAnimation';

interface FadeInProps {
  durationMs?: number;
  initialScale?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function FadeIn({
  durationMs,
  initialScale = 0.96,
  style,
  children,
}: FadeInProps): ReactNode {
  const { progress } = useEntryAnimation(durationMs);
  const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [initialScale, 1] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ scale }] }]}>
      {children}
    </Animated.View>
  );
}
