import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  bodyInput: { minHeight: 320 },
});
