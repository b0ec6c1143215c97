import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Icon } from './Icon';
import { Text } from './Text';

/** States who can see what is written or recorded beside it. */
export function PrivacyNote({ message }: { message: string }): ReactNode {
  return (
    <View style={styles.note}>
      <Icon glyph="lock-key" size={16} />
      <Text variant="caption" color="textSecondary" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  message: { flexShrink: 1 },
});
