import { createThemedStyles, radii, sizes, spacing } from '../theme';

export const useStyles = createThemedStyles(colors => ({
  pathBackground: { backgroundColor: colors.pathBackground },
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.xs,
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.surface,
    boxShadow: `0 -${sizes.border}px 0 ${colors.border}`,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  pressedTab: { opacity: 0.6 },
  indicator: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
