import { createThemedStyles, radii, sizes, spacing } from '../../../theme';

export const useStyles = createThemedStyles(colors => ({
  header: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.lg },
  skyline: { position: 'absolute', right: spacing.lg, bottom: spacing.xs },
  dune: { position: 'absolute', left: 0, right: 0, bottom: -1, height: 20 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  greeting: { flex: 1 },
  streak: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  shortcutRow: { flexDirection: 'row', minHeight: sizes.touchTarget },
}));
