import { StyleSheet, type ViewStyle } from 'react-native';
import { radii, spacing } from '../../theme';

const NODE_OFFSETS = ['27%', '14%', '27%', '53%'] as const;

export const SKELETON_BLOCKS = [
  74,
  ...NODE_OFFSETS.map((marginLeft): ViewStyle => ({
    marginLeft,
    width: 70,
    height: 64,
    borderRadius: radii.pill,
  })),
];

export const styles = StyleSheet.create({
  // The path continues under the card in the footer.
  list: { marginBottom: -spacing.xxl },
  listFooter: { height: spacing.xxl },
  skeleton: { gap: spacing.xxl, paddingTop: spacing.sm },
});
