import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { useIsTextLarge } from '../../../hooks/useIsTextLarge';
import { spacing, type Tone } from '../../../theme';
import { MicrophoneArt } from '../art/MicrophoneArt';

interface IllustratedMessageProps {
  title: string;
  message: string;
  tone?: Tone;
}

export function IllustratedMessage({ title, message, tone }: IllustratedMessageProps): ReactNode {
  const isTextLarge = useIsTextLarge();
  return (
    <Card tone={tone} style={styles.card}>
      {!isTextLarge && <MicrophoneArt width={88} />}
      <View style={styles.text}>
        <Text variant="subheading">{title}</Text>
        <Text variant="caption" color="textSecondary">
          {message}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  text: { flex: 1, gap: spacing.xs },
});
