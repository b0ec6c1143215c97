import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAuthState, useIsOffline } from '../hooks/useRuntime';
import { commonCopy } from '../i18n/common';
import { createThemedStyles, radii, spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineStrip(): ReactNode {
  const styles = useStyles();
  const isOffline = useIsOffline();
  const isStudent = useAuthState(state => state.user?.role === 'student');
  return (
    isOffline && (
      <View role="status" aria-live="polite" style={styles.strip}>
        <Icon glyph="cloud-slash" size={16} />
        <Text variant="badge" color="textSecondary" style={styles.message}>
          {isStudent ? commonCopy.studentOffline : commonCopy.offline}
        </Text>
      </View>
    )
  );
}

const useStyles = createThemedStyles(colors => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
    backgroundColor: colors.disabled,
  },
  message: { flexShrink: 1 },
}));
