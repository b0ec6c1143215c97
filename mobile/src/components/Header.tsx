import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { commonCopy } from '../i18n/common';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface HeaderProps {
  title: string;
  /** Usually one IconButton. */
  action?: ReactNode;
}

/** The header of a pushed screen. */
export function Header({ title, action }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="caret-left" label={commonCopy.back} onPress={() => navigation.goBack()} />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingVertical: spacing.sm,
  },
  title: { flex: 1 },
  action: { minWidth: sizes.touchTarget },
});
