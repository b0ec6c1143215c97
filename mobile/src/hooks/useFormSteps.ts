import { useRef, useState } from 'react';
import { useServices } from './useRuntime';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface FormSteps {
  stepIndex: number;
  isLastStep: boolean;
  /** True once submitStep was called with an invalid answer on this step. */
  isErrorVisible: boolean;
  /** Moves to the next step, or calls `onFinish` on the last one. */
  submitStep: (isAnswerValid: boolean, onFinish: () => void) => void;
  goToPreviousStep: () => void;
  /** Call it on each edit: a tap that follows an edit is never part of a double tap. */
  markEdited: () => void;
}

/** The state of a form with one question per step. A double tap submits only one step. */
export function useFormSteps(stepCount: number, initialStepIndex = 0): FormSteps {
  const { clock } = useServices();
  const [stepIndex, setStepIndex] = useState(initialStepIndex);
  const [isErrorVisible, setIsErrorVisible] = useState(false);
  const lastAdvanceTimeRef = useRef(0);
  const isLastStep = stepIndex === stepCount - 1;

  function goToStep(nextStepIndex: number): void {
    setIsErrorVisible(false);
    setStepIndex(nextStepIndex);
  }

  function submitStep(isAnswerValid: boolean, onFinish: () => void): void {
    const time = clock.getNow().getTime();
    if (Math.abs(time - lastAdvanceTimeRef.current) < DOUBLE_TAP_INTERVAL_MS) {
      return;
    }
    if (!isAnswerValid) {
      setIsErrorVisible(true);
    } else if (isLastStep) {
      onFinish();
    } else {
      lastAdvanceTimeRef.current = time;
      goToStep(stepIndex + 1);
    }
  }

  return {
    stepIndex,
    isLastStep,
    isErrorVisible,
    submitStep,
    goToPreviousStep: () => goToStep(stepIndex - 1),
    markEdited: () => {
      lastAdvanceTimeRef.current = 0;
    },
  };
}
