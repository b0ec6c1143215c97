import { CHECK_IN_OPTIONS, type CheckInChoiceQuestionId } from '@faseela/domain';
import type { ReactNode } from 'react';
import { OptionCard } from '../../../components/OptionCard';
import { OptionGroup } from '../../../components/OptionGroup';
import { useServices } from '../../../hooks/useRuntime';
import { checkInCopy, formatCheckInAnswer } from '../../../i18n/onboarding';

interface CheckInOptionsProps {
  questionId: CheckInChoiceQuestionId;
  answer: string;
  onAnswer: (optionId: string) => void;
}

export function CheckInOptions({ questionId, answer, onAnswer }: CheckInOptionsProps): ReactNode {
  const { haptics } = useServices();

  function selectOption(optionId: string): void {
    haptics.playTap();
    onAnswer(optionId);
  }

  return (
    <OptionGroup label={checkInCopy.questions[questionId].title}>
      {CHECK_IN_OPTIONS[questionId].map(optionId => (
        <OptionCard
          key={optionId}
          title={formatCheckInAnswer(questionId, optionId)}
          isSelected={answer === optionId}
          onPress={() => selectOption(optionId)}
        />
      ))}
    </OptionGroup>
  );
}
