import type { ReactNode } from 'react';
import { CompletionButton } from '../../../components/CompletionButton';
import { useEnqueueAction, usePracticeState } from '../../../hooks/api/usePracticeState';
import { useToday } from '../../../hooks/useRuntime';
import { hadithCopy } from '../../../i18n/hadith';

interface PractisedButtonProps {
  weekNumber: number;
  practiceItemId: number | undefined;
}

export function PractisedButton({ weekNumber, practiceItemId }: PractisedButtonProps): ReactNode {
  const today = useToday();
  const enqueueAction = useEnqueueAction();
  const isPractisedToday = usePracticeState(state =>
    state.hadithPractices.some(entry => entry.weekNumber === weekNumber && entry.date === today),
  );
  return (
    <CompletionButton
      label={hadithCopy.practised}
      confirmation={hadithCopy.practisedConfirmation}
      result={{ type: 'hadith', weekNumber }}
      practiceItemId={practiceItemId}
      isRecorded={isPractisedToday}
      onRecord={() => enqueueAction({ type: 'hadith_practice', weekNumber })}
    />
  );
}
