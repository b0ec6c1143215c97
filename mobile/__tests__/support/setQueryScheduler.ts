import { notifyManager } from '@tanstack/react-query';

// Under fake timers, the default zero timeout is lost when a query settles during a press.
notifyManager.setScheduler(notify => void Promise.resolve().then(notify));
