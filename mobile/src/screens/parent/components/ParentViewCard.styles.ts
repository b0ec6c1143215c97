import { createThemedStyles, radii, spacing } from '../../../theme';

export const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  palm: { borderRadius: radii.control, backgroundColor: colors.pathBackground },
  heading: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  name: { maxWidth: '100%' },
  progressBar: { flex: 1 },
  stats: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
