import type { ReactNode } from 'react';
import { usePracticeCompletion, usePracticeMatcher } from '../hooks/usePracticeCompletion';
import { useServices } from '../hooks/useRuntime';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import type { ToolResult } from '../utils/practiceMatching';
import { Button } from './Button';
import { FadeIn } from './FadeIn';
import { Icon } from './Icon';
import { Text } from './Text';

interface CompletionButtonProps {
  label: string;
  /** Replaces the button once there is nothing left to record or tick. */
  confirmation: string;
  hasIcon?: boolean;
  result: ToolResult;
  practiceItemId: number | undefined;
  isRecorded: boolean;
  onRecord: () => void;
}

/**
 * Finishes a library item and ticks its practice. Items recur in the plans, so the button is also
 * offered for a recorded item while it would tick a practice.
 */
export function CompletionButton({
  label,
  confirmation,
  hasIcon = true,
  result,
  practiceItemId,
  isRecorded,
  onRecord,
}: CompletionButtonProps): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();
  const listMatchingPractices = usePracticeMatcher(practiceItemId);
  const completePractices = usePracticeCompletion(practiceItemId);

  function handlePress(): void {
    onRecord();
    completePractices(result);
    haptics.playSuccess();
  }

  if (!isRecorded || listMatchingPractices(result).length > 0) {
    return <Button label={label} icon={hasIcon ? 'check' : undefined} onPress={handlePress} />;
  }
  return (
    <FadeIn style={styles.confirmation}>
      <Icon glyph="check-circle" size={22} color="primary" />
      <Text
        role="status"
        aria-live="polite"
        variant="bodyStrong"
        color="primary"
        style={styles.message}
      >
        {confirmation}
      </Text>
    </FadeIn>
  );
}

const useStyles = createThemedStyles(colors => ({
  confirmation: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    padding: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.primaryContainer,
  },
  message: { flexShrink: 1 },
}));
