import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  star: { alignSelf: 'center' },
  undoButton: { alignSelf: 'center', minWidth: '48%' },
});
