import { useState, type ReactNode } from 'react';
import type { LinkedStudent } from '../../../api/generated';
import { Button } from '../../../components/Button';
import { familyCopy } from '../../../i18n/family';
import { ReminderSheet } from './ReminderSheet';

export function ReminderButton({ student }: { student: LinkedStudent }): ReactNode {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={familyCopy.sendReminder}
        accessibilityLabel={familyCopy.formatSendReminder(student.displayName)}
        icon="heart"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <ReminderSheet student={student} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
