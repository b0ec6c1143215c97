import { createThemedStyles, spacing } from '../../theme';

export const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1 },
  actions: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
}));
