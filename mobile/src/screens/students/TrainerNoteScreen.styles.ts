import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  noteInput: { minHeight: 96 },
});
