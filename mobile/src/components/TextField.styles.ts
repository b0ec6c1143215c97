import { createThemedStyles, fonts, radii, sizes, spacing } from '../theme';

export const MIN_MULTILINE_HEIGHT = 132;

export const useStyles = createThemedStyles(colors => ({
  field: { gap: spacing.sm },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    borderWidth: sizes.border,
    borderColor: colors.controlBorder,
    backgroundColor: colors.surface,
  },
  focusedFrame: { borderColor: colors.primary, boxShadow: `0 0 0 1px ${colors.primary}` },
  invalidFrame: { borderColor: colors.error, boxShadow: `0 0 0 1px ${colors.error}` },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    paddingHorizontal: 0,
    color: colors.textPrimary,
    fontFamily: fonts.body,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: MIN_MULTILINE_HEIGHT,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
  textRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.md },
  text: { flex: 1 },
}));
