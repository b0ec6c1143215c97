import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme';

interface CardHeadingProps {
  title: string;
  message: string;
  isAlert?: boolean;
}

export function CardHeading({ title, message, isAlert = false }: CardHeadingProps): ReactNode {
  useAnnouncement(isAlert ? `${title}. ${message}` : null);
  return (
    <View role={isAlert ? 'alert' : undefined} style={styles.heading}>
      <Text role="heading" variant="heading" align="center">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xs },
});
