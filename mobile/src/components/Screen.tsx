import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useRefreshControl } from '../hooks/useRefreshControl';
import { spacing, useTheme, type ColorToken } from '../theme';
import { FocusedStatusBar } from './FocusedStatusBar';
import { OfflineStrip } from './OfflineStrip';
import { ScrollArea } from './ScrollArea';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** False when `children` is a FlatList; give that list `screenContentStyle`. */
  isScrollable?: boolean;
  /** True when the header or content draws under the status bar and applies the top inset itself. */
  extendsUnderStatusBar?: boolean;
  /** For a dark header in the light theme. */
  hasLightStatusBar?: boolean;
  background?: ColorToken;
  /** Drawn over the background and behind everything else. */
  backdrop?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
}

export const screenContentStyle: ViewStyle = {
  flexGrow: 1,
  gap: spacing.md,
  paddingHorizontal: spacing.gutter,
  paddingTop: spacing.sm,
  paddingBottom: spacing.xl,
};

/** The frame of every screen: safe areas, scrolling, keyboard avoidance and the offline strip. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  extendsUnderStatusBar = false,
  hasLightStatusBar = false,
  background = 'background',
  backdrop,
  contentStyle,
  onRefresh,
  children,
}: ScreenProps): ReactNode {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);
  const frameStyle = {
    paddingTop: extendsUnderStatusBar ? 0 : insets.top,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    backgroundColor: colors[background],
  };

  return (
    <View style={[styles.fill, frameStyle]}>
      {backdrop}
      <FocusedStatusBar isLight={isDark || hasLightStatusBar} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header}
        {isScrollable ? (
          <ScrollArea
            hasFooter={Boolean(footer)}
            refreshControl={refreshControl}
            contentContainerStyle={[screenContentStyle, contentStyle]}
          >
            {children}
          </ScrollArea>
        ) : (
          <View style={[styles.fill, contentStyle]}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
        <OfflineStrip />
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: 10,
    paddingBottom: spacing.md,
  },
});
