import { createThemedStyles, gradients } from '../../theme';

export const useStyles = createThemedStyles(colors => ({
  // Visible only above the hero during a pull to refresh, because the content is opaque.
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    height: '45%',
    backgroundColor: gradients.night[0],
  },
  content: { paddingTop: 0, backgroundColor: colors.background },
}));
