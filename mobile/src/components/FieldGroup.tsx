import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Text } from './Text';

interface FieldGroupProps {
  label: string;
  error?: string;
  children: ReactNode;
}

/** Gives controls the label and the error line that a TextField has. */
export function FieldGroup({ label, error, children }: FieldGroupProps): ReactNode {
  return (
    <View style={styles.group}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" color="error">
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
