import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

/** The question or action that follows a hadith or a seerah chapter. */
export function ReflectionCard({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Card tone="primary" style={styles.card}>
      <View style={styles.heading}>
        <Icon glyph="plant" color="primary" />
        <Text role="heading" variant="label" color="primary" style={styles.title}>
          {title}
        </Text>
      </View>
      <Text variant="reading">{text}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
