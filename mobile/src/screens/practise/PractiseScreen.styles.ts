import { StyleSheet, type ViewStyle } from 'react-native';

export const SKELETON_BLOCKS = Array<ViewStyle>(10).fill({
  flexGrow: 1,
  flexBasis: '40%',
  height: 114,
});

export const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
});
