import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../../../theme';

export const styles = StyleSheet.create({
  detail: { paddingHorizontal: 14, paddingBottom: spacing.md },
  checkboxSpace: { width: 32 },
  checkbox: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 62,
    height: 68,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressedCheckbox: { transform: [{ scale: 0.9 }] },
  alternativeSpace: { height: sizes.touchTarget - spacing.lg },
  alternative: { position: 'absolute', left: spacing.md, bottom: sizes.raisedEdge },
});
