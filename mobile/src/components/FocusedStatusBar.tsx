import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';

/** Screens stay mounted behind the focused one, so only that one may set the status bar. */
export function FocusedStatusBar({ isLight }: { isLight: boolean }): ReactNode {
  return useIsFocused() && <StatusBar barStyle={isLight ? 'light-content' : 'dark-content'} />;
}
