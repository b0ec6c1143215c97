import { StyleSheet } from 'react-native';
import { fonts } from '../../theme';

export const styles = StyleSheet.create({
  arabicInput: {
    fontFamily: fonts.arabic,
    fontSize: 22,
    textAlign: 'right',
    writingDirection: 'rtl',
  },
});
