import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  card: { zIndex: 1 },
  // Stays level with the checkbox when the label wraps.
  icon: { alignSelf: 'flex-start' },
  detail: { paddingHorizontal: 14, paddingBottom: spacing.md },
  checkboxSpace: { width: 32 },
  checkbox: {
    position: 'absolute',
    zIndex: 1,
    top: 0,
    right: 0,
    width: 62,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressedCheckbox: { transform: [{ scale: 0.9 }] },
});
