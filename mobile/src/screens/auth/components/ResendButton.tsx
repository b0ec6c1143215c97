import { useEffect, useState, type ReactNode } from 'react';
import { TextButton } from '../../../components/TextButton';
import { useServices } from '../../../hooks/useRuntime';
import { authCopy } from '../../../i18n/auth';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from its mount; give it a new `key` to restart it. */
export function ResendButton({ onPress }: { onPress: () => void }): ReactNode {
  const { clock } = useServices();
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const isWaiting = remainingSeconds > 0;

  useEffect(() => {
    if (!isWaiting) {
      return;
    }
    // Timers pause while the app is in the background, so the elapsed time is read from the clock.
    const startTime = clock.getNow().getTime();
    const interval = setInterval(
      () =>
        setRemainingSeconds(
          RESEND_DELAY_SECONDS - Math.round((clock.getNow().getTime() - startTime) / 1000),
        ),
      1000,
    );
    return () => clearInterval(interval);
  }, [clock, isWaiting]);

  return (
    <TextButton
      label={isWaiting ? authCopy.formatResendCountdown(remainingSeconds) : authCopy.resendCode}
      disabled={isWaiting}
      onPress={onPress}
    />
  );
}
