import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { TOOL_APPEARANCE } from '../../../components/toolAppearance';
import { weekCopy } from '../../../i18n/week';
import { createThemedStyles, radii, sizes, spacing } from '../../../theme';
import type { PracticeGoal } from '../../../utils/practiceMatching';

interface AlternativeButtonProps {
  goal: PracticeGoal;
  onPress: () => void;
}

/** Its top edge lies behind the preceding card, which needs a higher zIndex. */
export function AlternativeButton({ goal, onPress }: AlternativeButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.button, pressed && styles.pressedButton]}
    >
      <Icon glyph={TOOL_APPEARANCE[goal.type].icon} size={18} color="primary" />
      <Text variant="captionStrong" color="primary" style={styles.label}>
        {goal.type === 'dua' ? weekCopy.duaAlternative : weekCopy.dhikrAlternative}
      </Text>
      <Icon glyph="caret-right" size={14} color="primary" />
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: radii.card + sizes.touchTarget,
    marginTop: -radii.card,
    paddingTop: radii.card,
    paddingHorizontal: spacing.gutter,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    backgroundColor: colors.pathBackground,
  },
  pressedButton: { backgroundColor: colors.primaryContainer },
  label: { flex: 1 },
}));
