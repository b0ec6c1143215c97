import {
  countCharacters,
  DAYS_PER_WEEK,
  MAX_REVIEW_ANSWER_LENGTH,
  MIN_REVIEW_ANSWER_LENGTH,
  REVIEW_ANSWER_COUNT,
} from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import { GateArt } from '../../components/art/GateArt';
import { LanternArt } from '../../components/art/LanternArt';
import { OasisArt } from '../../components/art/OasisArt';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { PrivacyNote } from '../../components/PrivacyNote';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { StepHeader } from '../../components/StepHeader';
import { SubmissionDialog } from '../../components/SubmissionDialog';
import { TextField } from '../../components/TextField';
import { useSubmitReview } from '../../hooks/api/usePath';
import { useProgramme } from '../../hooks/api/useProgramme';
import { useFormSteps } from '../../hooks/useFormSteps';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { commonCopy } from '../../i18n/common';
import { reviewCopy, weekCopy } from '../../i18n/week';
import type { ScreenProps } from '../../navigation/types';
import { findOpenWeek } from '../../utils/programme';
import { useReviewDraft } from './useReviewDraft';

/** Each drawing is 110 points high. */
const ART_BY_STEP_INDEX: Record<number, ReactNode> = {
  0: <OasisArt width={200} />,
  1: <LanternArt width={110} />,
  2: <GateArt width={130} />,
};

export function ReviewScreen({ navigation, route }: ScreenProps<'Review'>): ReactNode {
  const { weekNumber } = route.params;
  const { answers, saveAnswer, clearDraft } = useReviewDraft(weekNumber);
  const { stepIndex, isLastStep, isErrorVisible, submitStep, goToPreviousStep, markEdited } =
    useFormSteps(REVIEW_ANSWER_COUNT);
  const [isConfirming, setIsConfirming] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const programme = useProgramme().data;
  const review = useSubmitReview(weekNumber);
  const prompt = reviewCopy.prompts[stepIndex];
  const answer = answers[stepIndex] ?? '';
  const missingCount = MIN_REVIEW_ANSWER_LENGTH - countCharacters(answer);
  const isAnswerValid = missingCount <= 0 && countCharacters(answer) <= MAX_REVIEW_ANSWER_LENGTH;
  const openWeek = findOpenWeek(programme, weekNumber);
  const isEarly = openWeek !== null && openWeek.dayIndex < DAYS_PER_WEEK;
  const unfinishedDayCount = openWeek ? DAYS_PER_WEEK - openWeek.daysFinished : 0;
  const isAlreadySent = programme !== undefined && openWeek === null && !review.isPending;

  function handleAnswer(newAnswer: string): void {
    markEdited();
    saveAnswer(stepIndex, newAnswer);
  }

  function handleSuccess(): void {
    clearDraft();
    navigation.popTo('StudentTabs');
    navigation.navigate('Celebration', { weekNumber });
  }

  function handleFinish(): void {
    if (isEarly) {
      setIsConfirming(true);
    } else {
      review.submit(answers, { onSuccess: handleSuccess });
    }
  }

  const footer = isAlreadySent ? (
    <>
      <Notice message={reviewCopy.alreadySent} />
      <Button
        label={weekCopy.readReview}
        onPress={() => navigation.replace('PastReview', { weekNumber })}
      />
    </>
  ) : (
    <>
      {!isConfirming && <ErrorNotice error={review.error} />}
      <PrivacyNote message={commonCopy.visibleToTrainer} />
      <Button
        label={isLastStep ? reviewCopy.submit : commonCopy.continue}
        isLoading={review.isPending}
        onPress={() => submitStep(isAnswerValid, handleFinish)}
      />
    </>
  );

  return (
    <Screen
      key={stepIndex}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={REVIEW_ANSWER_COUNT}
          onBack={stepIndex === 0 ? () => navigation.goBack() : goToPreviousStep}
        />
      }
      footer={footer}
    >
      {prompt && (
        <Prompt
          art={ART_BY_STEP_INDEX[stepIndex]}
          overline={reviewCopy.formatTitle(weekNumber)}
          {...prompt}
        />
      )}
      {isLastStep && unfinishedDayCount > 0 && !isKeyboardVisible && (
        <Notice message={reviewCopy.formatUnfinishedDays(unfinishedDayCount)} />
      )}
      <TextField
        label={reviewCopy.answerLabel}
        multiline
        value={answer}
        onChangeText={handleAnswer}
        hint={missingCount > 0 ? reviewCopy.lengthHint : reviewCopy.draftSaved}
        error={isErrorVisible && missingCount > 0 ? reviewCopy.formatTooShort(missingCount) : null}
        maxCharacters={MAX_REVIEW_ANSWER_LENGTH}
      />
      {isConfirming && !isAlreadySent && (
        <SubmissionDialog
          {...reviewCopy.earlyDialog}
          isDestructive={false}
          submission={review}
          input={answers}
          onSuccess={handleSuccess}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
