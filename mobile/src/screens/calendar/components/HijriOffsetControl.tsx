import type { ReactNode } from 'react';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useUpdateAccountSettings } from '../../../hooks/api/useUserAccount';
import { useUser } from '../../../hooks/useAccount';
import { useToday } from '../../../hooks/useRuntime';
import { calendarCopy } from '../../../i18n/calendar';
import { formatHijriDate } from '../../../utils/hijriCalendar';

/** Saves the offset to the account, and shows today's Hijri date under it. It has no heading. */
export function HijriOffsetControl(): ReactNode {
  const { hijriOffset } = useUser();
  const today = useToday();
  const settingsUpdate = useUpdateAccountSettings();
  return (
    <>
      <SegmentedControl
        label={calendarCopy.offsetTitle}
        options={calendarCopy.offsetOptions}
        value={hijriOffset}
        onChange={value => settingsUpdate.submit({ hijriOffset: value })}
      />
      <ErrorNotice error={settingsUpdate.error} />
      <Text aria-live="polite" variant="caption" color="textSecondary" align="center">
        {calendarCopy.formatToday(formatHijriDate(today, hijriOffset))}
      </Text>
    </>
  );
}
