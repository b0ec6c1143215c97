import {
  CHECK_IN_OPTIONS,
  CHECK_IN_QUESTION_IDS,
  countCharacters,
  isChoiceQuestion,
  MAX_CHECK_IN_ANSWER_LENGTH,
} from '@faseela/domain';
import { useState, type ReactNode } from 'react';
import type { CheckInAnswers } from '../../api/generated';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { OptionCard } from '../../components/OptionCard';
import { PrivacyNote } from '../../components/PrivacyNote';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { StepHeader } from '../../components/StepHeader';
import { TextField } from '../../components/TextField';
import { useSubmitCheckIn } from '../../hooks/api/usePath';
import { useFormSteps } from '../../hooks/useFormSteps';
import { commonCopy } from '../../i18n/common';
import { checkInCopy, formatCheckInAnswer } from '../../i18n/onboarding';
import type { ScreenProps } from '../../navigation/types';
import { draftStore } from '../../store/draftStore';
import { ART_BY_QUESTION } from './components/questionArt';

const STEP_COUNT = CHECK_IN_QUESTION_IDS.length;

function isValidAnswer(answer = ''): boolean {
  const length = countCharacters(answer);
  return length > 0 && length <= MAX_CHECK_IN_ANSWER_LENGTH;
}

export function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>): ReactNode {
  const answers = draftStore.useSelector(state => state.checkInAnswers);
  const setDrafts = draftStore.useSetState();
  const { stepIndex, isLastStep, isErrorVisible, submitStep, goToPreviousStep, markEdited } =
    useFormSteps(
      STEP_COUNT,
      CHECK_IN_QUESTION_IDS.findIndex(
        (id, index) => index === STEP_COUNT - 1 || !isValidAnswer(answers[id]),
      ),
    );
  const checkIn = useSubmitCheckIn();
  const questionId = CHECK_IN_QUESTION_IDS[stepIndex] ?? CHECK_IN_QUESTION_IDS[0];
  const answer = answers[questionId] ?? '';
  const isAnswerMissing = isErrorVisible && countCharacters(answer) === 0;

  function handleAnswer(newAnswer: string): void {
    markEdited();
    setDrafts({ checkInAnswers: { ...answers, [questionId]: newAnswer } });
  }

  function submitCheckIn(): void {
    // submitStep has validated every step.
    checkIn.submit(answers as CheckInAnswers, {
      onSuccess: () => setDrafts({ checkInAnswers: {} }),
    });
  }

  return (
    <Screen
      key={questionId}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={STEP_COUNT}
          onBack={stepIndex === 0 ? () => navigation.navigate('ChangeRole') : goToPreviousStep}
        />
      }
      footer={
        <>
          {isAnswerMissing && isChoiceQuestion(questionId) && (
            <Notice variant="error" message={checkInCopy.choiceRequired} />
          )}
          <ErrorNotice error={checkIn.error} />
          <PrivacyNote message={commonCopy.visibleToTrainer} />
          <Button
            label={isLastStep ? checkInCopy.submit : commonCopy.continue}
            isLoading={checkIn.isPending}
            onPress={() => submitStep(isValidAnswer(answer), submitCheckIn)}
          />
        </>
      }
    >
      <Prompt art={ART_BY_QUESTION[questionId]} {...checkInCopy.questions[questionId]} />
      {isChoiceQuestion(questionId) ? (
        CHECK_IN_OPTIONS[questionId].map(optionId => (
          <OptionCard
            key={optionId}
            title={formatCheckInAnswer(questionId, optionId)}
            isSelected={answer === optionId}
            onPress={() => handleAnswer(optionId)}
          />
        ))
      ) : (
        <TextField
          label={checkInCopy.answerLabel}
          multiline
          value={answer}
          onChangeText={handleAnswer}
          error={isAnswerMissing ? checkInCopy.textRequired : null}
          maxCharacters={MAX_CHECK_IN_ANSWER_LENGTH}
        />
      )}
    </Screen>
  );
}
