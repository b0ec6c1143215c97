import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Avatar } from './Avatar';
import { Text } from './Text';

interface PersonHeadingProps {
  name: string;
  /** The source of the avatar's initial, where `name` is a placeholder. */
  avatarName?: string;
  detail: string;
}

export function PersonHeading({ name, avatarName = name, detail }: PersonHeadingProps): ReactNode {
  return (
    <View style={styles.heading}>
      <Avatar name={avatarName} size={68} />
      <View style={styles.text}>
        <Text role="heading" variant="heading">
          {name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {detail}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
