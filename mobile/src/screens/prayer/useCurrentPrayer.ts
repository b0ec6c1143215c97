import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { usePrayerTimeOptions } from '../../hooks/usePrayerSchedule';
import { findCurrentPrayer, type CurrentPrayer } from '../../utils/currentPrayer';

export function useCurrentPrayer(): CurrentPrayer {
  const now = useNow();
  const options = usePrayerTimeOptions();
  return useMemo(() => findCurrentPrayer(now, options), [now, options]);
}
