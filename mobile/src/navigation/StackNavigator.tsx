import type { ReactNode } from 'react';
import { useReducedMotion } from '../hooks/useRuntime';
import { Stack } from './stack';
import type { StackParamList } from './types';

/** Tasks rise from the bottom and celebrations fade in. Every other screen slides in. */
const ANIMATION_BY_ROUTE: Partial<Record<keyof StackParamList, 'slide_from_bottom' | 'fade'>> = {
  Review: 'slide_from_bottom',
  Celebration: 'fade',
};

/** The first screen among `children` is the initial one. */
export function StackNavigator({ children }: { children: ReactNode }): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Stack.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        animation: isMotionReduced
          ? 'fade'
          : (ANIMATION_BY_ROUTE[route.name] ?? 'slide_from_right'),
      })}
    >
      {children}
    </Stack.Navigator>
  );
}
