import { createThemedStyles, spacing } from '../../../theme';

export const useStyles = createThemedStyles(colors => ({
  summary: {
    justifyContent: 'center',
    gap: 2,
    minHeight: 48,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
  },
  pressedSummary: { backgroundColor: colors.pathBackground },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  // With large text the status wraps below the title.
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  title: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  intention: { marginLeft: 34 },
  editor: { gap: spacing.sm, paddingHorizontal: 14, paddingBottom: spacing.md },
}));
