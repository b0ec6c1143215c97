import { StyleSheet, type ViewStyle } from 'react-native';
import { spacing } from '../../theme';

export const SKELETON_BLOCKS: ViewStyle[] = [
  { width: '100%', height: 190 },
  ...Array<ViewStyle>(4).fill({ flexGrow: 1, flexBasis: '40%', height: 88 }),
  { width: '100%', height: 220 },
];

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
});
