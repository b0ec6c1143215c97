import {
  countCharacters,
  DAYS_PER_WEEK,
  MAX_REVIEW_ANSWER_LENGTH,
  MIN_REVIEW_ANSWER_LENGTH,
  REVIEW_ANSWER_COUNT,
} from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { LanternArt } from '../../components/art/LanternArt';
import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { PrivacyNote } from '../../components/PrivacyNote';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { StepHeader } from '../../components/StepHeader';
import { TextField } from '../../components/TextField';
import { useSubmitReview } from '../../hooks/api/usePath';
import { useProgramme } from '../../hooks/api/useProgramme';
import { commonCopy } from '../../i18n/common';
import { reviewCopy } from '../../i18n/week';
import type { ScreenProps } from '../../navigation/types';
import { useReviewDraft } from './useReviewDraft';

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactNode {
  const { weekNumber } = route.params;
  const { answers, saveAnswer, clearDraft } = useReviewDraft(weekNumber);
  const [stepIndex, setStepIndex] = useState(0);
  const [invalidStepIndex, setInvalidStepIndex] = useState<number | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const openWeek = useProgramme().data?.openWeek;
  const review = useSubmitReview(weekNumber);
  const prompt = reviewCopy.prompts[stepIndex];
  const answer = answers[stepIndex] ?? '';
  const missingCount = MIN_REVIEW_ANSWER_LENGTH - countCharacters(answer);
  const isLastStep = stepIndex === REVIEW_ANSWER_COUNT - 1;
  const unfinishedDayCount =
    openWeek?.week.number === weekNumber ? DAYS_PER_WEEK - openWeek.daysFinished : 0;

  function submitReview(): void {
    setIsConfirming(false);
    review.submit(answers, {
      onSuccess: () => {
        clearDraft();
        navigation.popTo('StudentTabs');
        navigation.navigate('Celebration', { weekNumber });
      },
    });
  }

  function handleContinue(): void {
    if (missingCount > 0 || countCharacters(answer) > MAX_REVIEW_ANSWER_LENGTH) {
      setInvalidStepIndex(stepIndex);
    } else if (!isLastStep) {
      setStepIndex(stepIndex + 1);
    } else if (openWeek?.week.number === weekNumber && openWeek.dayIndex < DAYS_PER_WEEK) {
      setIsConfirming(true);
    } else {
      submitReview();
    }
  }

  return (
    <Screen
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={REVIEW_ANSWER_COUNT}
          onBack={() => (stepIndex === 0 ? navigation.goBack() : setStepIndex(stepIndex - 1))}
        />
      }
      footer={
        <>
          <ErrorNotice error={review.error} />
          <PrivacyNote message={commonCopy.visibleToTrainer} />
          <Button
            label={isLastStep ? reviewCopy.submit : commonCopy.continue}
            isLoading={review.isPending}
            onPress={handleContinue}
          />
        </>
      }
    >
      {prompt && (
        <Prompt
          art={<LanternArt width={96} />}
          overline={reviewCopy.formatTitle(weekNumber)}
          {...prompt}
        />
      )}
      <TextField
        key={stepIndex}
        label={reviewCopy.answerLabel}
        multiline
        value={answer}
        onChangeText={text => saveAnswer(stepIndex, text)}
        hint={missingCount > 0 ? reviewCopy.lengthHint : reviewCopy.draftSaved}
        error={
          invalidStepIndex === stepIndex && missingCount > 0
            ? reviewCopy.formatTooShort(missingCount)
            : null
        }
        maxCharacters={MAX_REVIEW_ANSWER_LENGTH}
      />
      {isLastStep && unfinishedDayCount > 0 && (
        <Notice message={reviewCopy.formatUnfinishedDays(unfinishedDayCount)} />
      )}
      {isConfirming && (
        <ConfirmationDialog
          {...reviewCopy.earlyDialog}
          onConfirm={submitReview}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
