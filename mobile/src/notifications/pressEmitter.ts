import type { NotificationTarget } from '../services/notifications';

type PressListener = (target: NotificationTarget) => void;

interface PressEmitter {
  emitPress: PressListener;
  watchPresses: (listener: PressListener) => () => void;
}

/** Buffers the last press while there is no listener, as during a cold start. */
export function createPressEmitter(): PressEmitter {
  let currentListener: PressListener | null = null;
  let bufferedTarget: NotificationTarget | null = null;

  function emitPress(target: NotificationTarget): void {
    bufferedTarget = currentListener ? null : target;
    currentListener?.(target);
  }

  return {
    emitPress,
    watchPresses: listener => {
      currentListener = listener;
      if (bufferedTarget) {
        emitPress(bufferedTarget);
      }
      return () => {
        currentListener = null;
      };
    },
  };
}
