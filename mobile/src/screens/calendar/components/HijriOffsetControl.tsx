import type { ReactNode } from 'react';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useSetHijriOffset } from '../../../hooks/api/useUserAccount';
import { useUser } from '../../../hooks/useAccount';
import { useToday } from '../../../hooks/useRuntime';
import { calendarCopy } from '../../../i18n/calendar';
import { formatHijriDate } from '../../../utils/hijriCalendar';

/** Saves the offset to the account, and shows today's Hijri date under it. It has no heading. */
export function HijriOffsetControl(): ReactNode {
  const { hijriOffset } = useUser();
  const today = useToday();
  const setHijriOffset = useSetHijriOffset();
  return (
    <>
      <SegmentedControl
        label={calendarCopy.offsetTitle}
        options={calendarCopy.offsetOptions}
        value={hijriOffset}
        onChange={setHijriOffset}
      />
      <Text aria-live="polite" variant="caption" color="textSecondary" align="center">
        {calendarCopy.formatToday(formatHijriDate(today, hijriOffset))}
      </Text>
    </>
  );
}
