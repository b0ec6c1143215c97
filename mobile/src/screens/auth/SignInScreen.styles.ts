import { StyleSheet } from 'react-native';
import { spacing } from '../../theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: 0, paddingTop: 0, paddingBottom: spacing.lg, gap: spacing.sm },
  form: { gap: spacing.sm, paddingHorizontal: spacing.gutter },
  brand: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.md },
  tagline: { alignSelf: 'center', maxWidth: 296, marginBottom: spacing.lg },
  privacyRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.md,
  },
  privacyLink: { maxWidth: '100%' },
});
