import {
  CHECK_IN_QUESTION_IDS,
  countCharacters,
  isChoiceQuestion,
  MAX_CHECK_IN_ANSWER_LENGTH,
  type CheckInQuestionId,
} from '@faseela/domain';
import type { ReactNode } from 'react';
import type { CheckInAnswers } from '../../api/generated';
import { Button } from '../../components/Button';
import { ErrorNotice } from '../../components/ErrorNotice';
import { Notice } from '../../components/Notice';
import { PrivacyNote } from '../../components/PrivacyNote';
import { Prompt } from '../../components/Prompt';
import { Screen } from '../../components/Screen';
import { StepHeader } from '../../components/StepHeader';
import { TabHeader } from '../../components/TabHeader';
import { TextButton } from '../../components/TextButton';
import { TextField } from '../../components/TextField';
import { useSubmitCheckIn } from '../../hooks/api/usePath';
import { useFormSteps } from '../../hooks/useFormSteps';
import { commonCopy } from '../../i18n/common';
import { checkInCopy } from '../../i18n/onboarding';
import type { ScreenProps } from '../../navigation/types';
import { draftStore } from '../../store/draftStore';
import { CheckInOptions } from './components/CheckInOptions';
import { ART_BY_QUESTION } from './components/questionArt';

const STEP_COUNT = CHECK_IN_QUESTION_IDS.length;

function isValidAnswer(answer = ''): boolean {
  const length = countCharacters(answer);
  return length > 0 && length <= MAX_CHECK_IN_ANSWER_LENGTH;
}

/** Returns the index of the first unanswered question, or else of the last one. */
function findInitialStepIndex(answers: Partial<Record<CheckInQuestionId, string>>): number {
  const unansweredIndex = CHECK_IN_QUESTION_IDS.findIndex(id => !isValidAnswer(answers[id]));
  return unansweredIndex === -1 ? STEP_COUNT - 1 : unansweredIndex;
}

export function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>): ReactNode {
  const answers = draftStore.useSelector(state => state.checkInAnswers);
  const setDrafts = draftStore.useSetState();
  const { stepIndex, isLastStep, isErrorVisible, submitStep, goToPreviousStep, markEdited } =
    useFormSteps(STEP_COUNT, findInitialStepIndex(answers));
  const checkIn = useSubmitCheckIn();
  const isFirstStep = stepIndex === 0;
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
        isFirstStep ? (
          <TabHeader
            title={checkInCopy.title}
            subtitle={checkInCopy.formatQuestionCount(STEP_COUNT)}
          />
        ) : (
          <StepHeader stepIndex={stepIndex} stepCount={STEP_COUNT} onBack={goToPreviousStep} />
        )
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
        <CheckInOptions questionId={questionId} answer={answer} onAnswer={handleAnswer} />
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
      {isFirstStep && (
        <TextButton
          label={checkInCopy.changeRole}
          onPress={() => navigation.navigate('ChangeRole')}
        />
      )}
    </Screen>
  );
}
