import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
  list: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.xl },
  cell: { paddingBottom: spacing.sm },
});
