import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  content: { justifyContent: 'center', gap: spacing.sm },
});
