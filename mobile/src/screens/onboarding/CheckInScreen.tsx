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
import { commonCopy } from '../../i18n/common';
import { checkInCopy, formatCheckInAnswer } from '../../i18n/onboarding';
import type { ScreenProps } from '../../navigation/types';
import { draftStore } from '../../store/draftStore';
import { ART_BY_QUESTION } from './components/questionArt';

const LAST_STEP_INDEX = CHECK_IN_QUESTION_IDS.length - 1;

function isValidAnswer(answer = ''): boolean {
  const length = countCharacters(answer);
  return length > 0 && length <= MAX_CHECK_IN_ANSWER_LENGTH;
}

export function CheckInScreen({ navigation }: ScreenProps<'CheckIn'>): ReactNode {
  const answers = draftStore.useSelector(state => state.checkInAnswers);
  const setDrafts = draftStore.useSetState();
  const [stepIndex, setStepIndex] = useState(() =>
    CHECK_IN_QUESTION_IDS.findIndex(
      (id, index) => index === LAST_STEP_INDEX || !isValidAnswer(answers[id]),
    ),
  );
  const [isAnswerMissing, setIsAnswerMissing] = useState(false);
  const checkIn = useSubmitCheckIn();
  const questionId = CHECK_IN_QUESTION_IDS[stepIndex] ?? CHECK_IN_QUESTION_IDS[0];
  const answer = answers[questionId] ?? '';

  function handleAnswer(newAnswer: string): void {
    setIsAnswerMissing(false);
    setDrafts({ checkInAnswers: { ...answers, [questionId]: newAnswer } });
  }

  function handleBack(): void {
    setIsAnswerMissing(false);
    if (stepIndex === 0) {
      navigation.navigate('ChangeRole');
    } else {
      setStepIndex(stepIndex - 1);
    }
  }

  function handleContinue(): void {
    if (!isValidAnswer(answer)) {
      setIsAnswerMissing(true);
    } else if (stepIndex < LAST_STEP_INDEX) {
      setStepIndex(stepIndex + 1);
    } else {
      // Each earlier step was validated before she could leave it.
      checkIn.submit(answers as CheckInAnswers, {
        onSuccess: () => setDrafts({ checkInAnswers: {} }),
      });
    }
  }

  return (
    <Screen
      key={questionId}
      header={
        <StepHeader
          stepIndex={stepIndex}
          stepCount={CHECK_IN_QUESTION_IDS.length}
          onBack={handleBack}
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
            label={stepIndex === LAST_STEP_INDEX ? checkInCopy.submit : commonCopy.continue}
            isLoading={checkIn.isPending}
            onPress={handleContinue}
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
