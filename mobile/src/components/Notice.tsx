import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing, TONES } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  info: { tone: 'blue', icon: 'info' },
  success: { tone: 'primary', icon: 'check-circle' },
  warning: { tone: 'accent', icon: 'warning-circle' },
  error: { tone: 'error', icon: 'warning-circle' },
} as const;

interface NoticeProps {
  message: string;
  variant?: keyof typeof VARIANTS;
  /** Usually one TextButton. */
  action?: ReactNode;
}

export function Notice({ message, variant = 'info', action }: NoticeProps): ReactNode {
  const { tone, icon } = VARIANTS[variant];
  return (
    <Card tone={tone} style={styles.notice}>
      <Icon glyph={icon} size={22} color={TONES[tone].foreground} />
      <Text
        role={variant === 'error' ? 'alert' : undefined}
        variant="caption"
        style={styles.message}
      >
        {message}
      </Text>
      {action}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.md,
    borderRadius: radii.control,
  },
  message: { flex: 1 },
});
