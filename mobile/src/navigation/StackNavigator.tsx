import type { ReactNode } from 'react';
import { useReducedMotion } from '../hooks/useRuntime';
import { Stack } from './stack';
import type { StackParamList } from './types';

/** Tasks rise from the bottom and celebrations fade in. Every other screen slides in. */
const ANIMATION_BY_ROUTE: Partial<Record<keyof StackParamList, 'slide_from_bottom' | 'fade'>> = {
  Review: 'slide_from_bottom',
  SlotPicker: 'slide_from_bottom',
  Safeguarding: 'slide_from_bottom',
  TrainerNote: 'slide_from_bottom',
  TrainerApproval: 'slide_from_bottom',
  OverviewEditor: 'slide_from_bottom',
  HadithEditor: 'slide_from_bottom',
  ChapterEditor: 'slide_from_bottom',
  PracticeEditor: 'slide_from_bottom',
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
